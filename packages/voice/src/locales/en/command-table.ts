/** When "voice help" mentions a group of commands. */
export type HelpTopic = 'always' | 'readout' | 'turn' | 'changes' | 'approval';

interface CommandDefinition {
  id: string;
  /** A final word in capitals is the argument. */
  phrase: string;
  description: string;
}

interface CommandGroup {
  title: string;
  topic: HelpTopic | null;
  commands: readonly CommandDefinition[];
}

/** The one source of command ids, the spoken help, the help screen and the manual. */
export const COMMAND_GROUPS = [
  {
    title: 'Readout',
    topic: 'readout',
    commands: [
      {
        id: 'repeat',
        phrase: 'repeat that',
        description: 'Reads the last readout again.',
      },
      { id: 'skip', phrase: 'skip', description: 'Skips to the next message.' },
      {
        id: 'stopTalking',
        phrase: 'stop talking',
        description: 'Drops everything that is waiting to be read.',
      },
      { id: 'keepReading', phrase: 'keep reading', description: 'Continues a paused readout.' },
      {
        id: 'readEverything',
        phrase: 'read everything',
        description:
          'Reads all that the agent wrote in its last turn. Say it again for the turn before.',
      },
      { id: 'speakFaster', phrase: 'speak faster', description: 'Raises the speech rate.' },
      { id: 'speakSlower', phrase: 'speak slower', description: 'Lowers the speech rate.' },
    ],
  },
  {
    title: 'Agent',
    topic: 'turn',
    commands: [
      {
        id: 'stop',
        phrase: 'stop',
        description:
          'Within 3 seconds of a readout, drops the rest of it. Otherwise stops the agent.',
      },
      {
        id: 'stopAgent',
        phrase: 'stop the agent',
        description: 'Cancels what the agent is doing.',
      },
      {
        id: 'scratch',
        phrase: 'scratch that',
        description:
          'Takes back your last message, task or memory line. At the end of a sentence, discards that.',
      },
      {
        id: 'resumeQueue',
        phrase: 'resume the queue',
        description: 'Runs the messages that are held after a stop or a failure.',
      },
      {
        id: 'clearQueue',
        phrase: 'clear the queue',
        description: 'Removes the waiting and held messages.',
      },
    ],
  },
  {
    title: 'Review',
    topic: 'changes',
    commands: [
      {
        id: 'listChanges',
        phrase: 'what changed',
        description: "Lists the files of the pending edit, or else the session's changed files.",
      },
      {
        id: 'readDiff',
        phrase: 'read the diff',
        description: 'Reads the first change, or else a pending command or plan.',
      },
      { id: 'nextChange', phrase: 'next change', description: 'Reads the next change.' },
      {
        id: 'nextFile',
        phrase: 'next file',
        description: 'Reads the first change of the next file.',
      },
      {
        id: 'undo',
        phrase: 'undo that',
        description: "Takes back the last turn's file changes, after you confirm.",
      },
      {
        id: 'redo',
        phrase: 'redo that',
        description: 'Reverses the last undo, after you confirm.',
      },
    ],
  },
  {
    title: 'Requests',
    topic: 'approval',
    commands: [
      {
        id: 'readCommand',
        phrase: 'read the command',
        description: 'Reads the pending command word for word.',
      },
      { id: 'readPlan', phrase: 'read the plan', description: 'Reads all of the pending plan.' },
      {
        id: 'allowEdits',
        phrase: 'allow edits',
        description:
          "Lets this session edit the project's files without asking, after you approve.",
      },
      {
        id: 'allowCommand',
        phrase: 'always allow this',
        description: 'Lets this session run the pending command without asking, after you approve.',
      },
    ],
  },
  {
    title: 'Permissions',
    topic: 'always',
    commands: [
      {
        id: 'askAgain',
        phrase: 'ask me again',
        description: 'Makes this session ask before every edit and command again.',
      },
      {
        id: 'planMode',
        phrase: 'plan mode',
        description: 'Makes the agent plan before it changes anything.',
      },
    ],
  },
  {
    title: 'Sessions',
    topic: 'always',
    commands: [
      { id: 'status', phrase: 'status', description: 'Says what this session is doing.' },
      {
        id: 'listAttention',
        phrase: 'what needs me',
        description:
          'Lists the requests, errors, held messages and unread results on all desktops.',
      },
      {
        id: 'nextSession',
        phrase: 'next session',
        description: 'Opens the next session that needs you.',
      },
      { id: 'switchSession', phrase: 'switch to NAME', description: 'Opens that session.' },
      {
        id: 'createSession',
        phrase: 'new session called NAME',
        description: 'Starts a session in this project.',
      },
      {
        id: 'openProject',
        phrase: 'open project NAME',
        description: "Opens that project's latest session.",
      },
      {
        id: 'clearSession',
        phrase: 'clear session',
        description: "Resets the agent's context, after you confirm.",
      },
    ],
  },
  {
    title: 'Desk',
    topic: null,
    commands: [
      {
        id: 'startHandoff',
        phrase: 'continue at the desk',
        description: 'Releases the agent and shows the command that resumes it in its own CLI.',
      },
      {
        id: 'endHandoff',
        phrase: 'continue on the phone',
        description: "Takes the conversation back, with the desk's turns.",
      },
    ],
  },
  {
    title: 'Branches',
    topic: null,
    commands: [
      {
        id: 'createWorktree',
        phrase: 'new worktree called NAME',
        description: 'Starts a session on a branch and in a folder of its own.',
      },
      {
        id: 'mergeSession',
        phrase: 'merge this session',
        description:
          "Commits the session's changes and merges them into its base, after you confirm.",
      },
      {
        id: 'updateFromBase',
        phrase: 'update from base',
        description: "Merges the base into the session's branch, after you confirm.",
      },
      {
        id: 'pushBranch',
        phrase: 'push this branch',
        description: 'Pushes the branch, or its base once it is merged, after you confirm.',
      },
      {
        id: 'openPullRequest',
        phrase: 'pull request for this session',
        description: 'Pushes the branch and opens a pull request, after you confirm.',
      },
    ],
  },
  {
    title: 'Messages',
    topic: 'always',
    commands: [
      {
        id: 'readBack',
        phrase: 'read that back',
        description: 'Says what was recognized last, or during dictation the draft.',
      },
      {
        id: 'send',
        phrase: 'send that',
        description: 'Sends the draft, or else words that were mistaken for a command.',
      },
      {
        id: 'retry',
        phrase: 'retry sending',
        description: 'Resends an undelivered or interrupted message.',
      },
      {
        id: 'startDictation',
        phrase: 'start dictation',
        description: 'Collects your speech in the draft, across pauses, until you send it.',
      },
      {
        id: 'cancelDictation',
        phrase: 'cancel dictation',
        description: 'Ends dictation and sends nothing.',
      },
    ],
  },
  {
    title: 'Tasks and memory',
    topic: 'always',
    commands: [
      { id: 'addTask', phrase: 'add to tasks TEXT', description: 'Adds a task to this project.' },
      { id: 'listTasks', phrase: 'list tasks', description: 'Reads the open tasks.' },
      {
        id: 'addMemory',
        phrase: 'add to memory TEXT',
        description: "Adds a line to the agent's memory file.",
      },
    ],
  },
  {
    title: 'Tabs',
    topic: null,
    commands: [
      { id: 'showChat', phrase: 'show chat', description: 'Selects the Chat tab.' },
      { id: 'showDiff', phrase: 'show diff', description: 'Selects the Diff tab.' },
      { id: 'showTerminal', phrase: 'show terminal', description: 'Selects the Terminal tab.' },
      { id: 'showBrowser', phrase: 'show browser', description: 'Selects the Browser tab.' },
      { id: 'showMemory', phrase: 'show memory', description: 'Selects the Memory tab.' },
    ],
  },
  {
    title: 'Listening',
    topic: 'always',
    commands: [
      {
        id: 'pauseListening',
        phrase: 'pause listening',
        description: 'Ignores all speech until you resume.',
      },
      { id: 'resumeListening', phrase: 'resume listening', description: 'Ends the pause.' },
      { id: 'help', phrase: 'voice help', description: 'Speaks the commands that apply now.' },
    ],
  },
] as const satisfies readonly CommandGroup[];

export type CommandId = (typeof COMMAND_GROUPS)[number]['commands'][number]['id'];

export const COMMANDS = COMMAND_GROUPS.flatMap<CommandDefinition & { id: CommandId }>(
  (group) => group.commands,
);
