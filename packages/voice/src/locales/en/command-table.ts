/** When "voice help" mentions a group of commands. */
export type HelpTopic = 'always' | 'readout' | 'turn' | 'changes' | 'question';

interface CommandDefinition {
  /** A final word in capitals is the argument. */
  phrase: string;
  /** Other wordings that people use, or that recognizers write. */
  aliases?: readonly string[];
  description: string;
}

interface CommandGroup {
  title: string;
  topic: HelpTopic | null;
  commands: readonly CommandDefinition[];
}

/** The one source of command matching, the spoken help, the help screen and the manual. */
export const COMMAND_GROUPS = [
  {
    title: 'Readout',
    topic: 'readout',
    commands: [
      {
        phrase: 'repeat that',
        aliases: ['say that again'],
        description: 'Reads the last readout again.',
      },
      { phrase: 'skip', description: 'Skips to the next message.' },
      { phrase: 'stop talking', description: 'Drops everything that is waiting to be read.' },
      { phrase: 'keep reading', description: 'Continues a paused readout.' },
      { phrase: 'speak faster', description: 'Raises the speech rate.' },
      { phrase: 'speak slower', description: 'Lowers the speech rate.' },
    ],
  },
  {
    title: 'Agent',
    topic: 'turn',
    commands: [
      {
        phrase: 'stop',
        description:
          'Within 3 seconds of a readout, drops the rest of it. Otherwise stops the agent.',
      },
      { phrase: 'stop the agent', description: 'Cancels what the agent is doing.' },
      {
        phrase: 'scratch that',
        description:
          'Takes back your last message, or stops its turn. At the end of a sentence, discards the sentence.',
      },
    ],
  },
  {
    title: 'Questions',
    topic: 'question',
    commands: [
      {
        phrase: 'option NUMBER',
        description: "Answers the agent's question. The option's label works too.",
      },
    ],
  },
  {
    title: 'Review',
    topic: 'changes',
    commands: [
      {
        phrase: 'what changed',
        aliases: ['whats changed', 'what has changed'],
        description: "Lists the files of the pending edit, or else the session's changed files.",
      },
      { phrase: 'read the diff', description: 'Reads the first change.' },
      { phrase: 'next change', description: 'Reads the next change.' },
      { phrase: 'next file', description: 'Reads the first change of the next file.' },
    ],
  },
  {
    title: 'Sessions',
    topic: 'always',
    commands: [
      { phrase: 'status', description: 'Says what this session is doing.' },
      {
        phrase: 'what needs me',
        description: 'Lists the approvals, questions, errors and unread results on all desktops.',
      },
      { phrase: 'switch to NAME', description: 'Opens that session.' },
      {
        phrase: 'new session called NAME',
        aliases: ['new session named NAME'],
        description: 'Starts a session in this project.',
      },
      { phrase: 'open project NAME', description: "Opens that project's latest session." },
      { phrase: 'clear session', description: "Resets the agent's context, after you confirm." },
    ],
  },
  {
    title: 'Messages',
    topic: 'always',
    commands: [
      { phrase: 'read that back', description: 'Says what was recognized last.' },
      {
        phrase: 'send that',
        description: 'Sends the draft, or else words that were mistaken for a command.',
      },
      { phrase: 'retry sending', description: 'Resends an undelivered or interrupted message.' },
    ],
  },
  {
    title: 'Tasks and memory',
    topic: 'always',
    commands: [
      { phrase: 'add to tasks TEXT', description: 'Adds a task to this project.' },
      { phrase: 'list tasks', description: 'Reads the open tasks.' },
      { phrase: 'add to memory TEXT', description: "Adds a line to the agent's memory file." },
    ],
  },
  {
    title: 'Tabs',
    topic: null,
    commands: [
      { phrase: 'show chat', description: 'Selects the Chat tab.' },
      { phrase: 'show diff', description: 'Selects the Diff tab.' },
      { phrase: 'show terminal', description: 'Selects the Terminal tab.' },
      { phrase: 'show browser', description: 'Selects the Browser tab.' },
      { phrase: 'show memory', description: 'Selects the Memory tab.' },
    ],
  },
  {
    title: 'Listening',
    topic: 'always',
    commands: [
      { phrase: 'pause listening', description: 'Ignores all speech until you resume.' },
      { phrase: 'resume listening', description: 'Ends the pause.' },
      { phrase: 'voice help', description: 'Speaks the commands that apply now.' },
    ],
  },
] as const satisfies readonly CommandGroup[];

export type CommandGroupTitle = (typeof COMMAND_GROUPS)[number]['title'];
export type CommandPhrase<Title extends CommandGroupTitle = CommandGroupTitle> = Extract<
  (typeof COMMAND_GROUPS)[number],
  { title: Title }
>['commands'][number]['phrase'];

export const COMMANDS = COMMAND_GROUPS.flatMap<CommandDefinition & { phrase: CommandPhrase }>(
  (group) => group.commands,
);
