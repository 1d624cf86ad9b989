// A model-written tuning corpus. Each list holds transcripts, separated by "|" or a line break.
import { expect, test } from 'vitest';
import { createQuestionField } from '../../../../dev/voice/records.ts';
import { matchAnswer } from './match-answer.ts';
import { endsWithRetraction, matchCommand } from './match-command.ts';
import { matchConfirmation } from './match-confirmation.ts';
import { matchName } from './match-name.ts';

const splitList = (list) => list.trim().split(/\s*[|\n]\s*/);

const COMMANDS = {
  repeat: `Can you repeat that? | Sorry, what? | Say that one more time, please. | Come again?
    I didn't catch that, could you say it again? | What did you just say? | Pardon?
    Sorry? | sorry I missed that say it again`,
  skip: `Skip this one. | Okay, skip that. | Next message. | Skip ahead`,
  stopTalking: `Be quiet. | Shut up! | Okay, that's enough, stop reading. | You can stop talking now.`,
  keepReading: `Continue reading. | Read the rest. | Yeah, keep on reading please | Read on.`,
  readEverything: `Read me the whole thing. | Read it all. | I want to hear the full reply. | What did I miss?`,
  speakFaster: `Talk a bit faster. | Could you speed up? | Faster, please. | You're talking too slowly.`,
  speakSlower: `Slow down a little. | Too fast, slow down. | Can you speak more slowly?`,
  stop: `Wait, stop! | Cancel. | No no no stop | Stop it, stop it! | Whoa, hold on, stop right there.
    Stop, that's wrong. | stop stop cancel | Stop immediately`,
  stopAgent: `Abort. | Stop working. | Cancel the current turn. | Stop what you're doing. | Interrupt the agent
    Stop it, stop the agent.`,
  scratch: `Oops, scratch that. | Never mind. | Actually, forget what I just said. | I take that back.
    No, cancel my last message.`,
  resumeQueue: `Resume queue. | Go ahead and run the queued messages. | Unpause the queue`,
  clearQueue: `Please clear the queue. | Drop the held messages. | Empty my queue`,
  listChanges: `So what's changed? | What did you change? | Which files were changed? | List the changes.
    What files have you touched so far? | What changes did you make in this turn?`,
  readDiff: `Read me the diff. | Can you read out the changes? | Let me hear the diff. | Red the diff.`,
  nextChange: `Next hunk. | Okay, go to the next change. | And the next change`,
  nextFile: `Next file, please. | Skip to the next file. | Read the next file`,
  readCommand: `What's the command? | Read me the full command. | Read the command again`,
  readPlan: `Read me the whole plan. | Let's hear the plan. | Read the plan out loud`,
  undo: `Undo. | Hmm, undo that please. | Can you undo the last turn? | Undo what you just did.
    Undo the changes you just made.`,
  redo: `Redo. | Actually, redo that. | Undo the undo`,
  allowEdits: `Allow all edits. | Just allow edits for this session. | Auto-approve edits. | Stop asking about edits.`,
  allowCommand: `Always allow that. | Always allow this command. | Don't ask me about this command again.`,
  askAgain: `Start asking me again. | Revoke all grants. | Ask me every time. | Stop allowing edits.`,
  planMode: `Switch to plan mode. | Go into planning mode. | Plan mode, please.`,
  status: `What's the status? | What are you doing right now? | How's it going? | Are you done yet?
    Give me a status update. | Is it still running?`,
  listAttention: `Um, what needs me? | Does anything need my attention? | Is anything waiting for me? | Who needs me?`,
  clearSession: `Clear this session. | Reset the conversation. | Let's clear the context.`,
  readBack: `Read it back to me. | What did I just say? | What did you hear? | Read the draft.`,
  send: `Okay, send it. | Send. | That's all, send the message. | Send that to the agent`,
  retry: `Retry | Try sending it again. | Resend that. | Send it again, please.`,
  startDictation: `Begin dictation. | Let me dictate. | Dictation mode. | I'd like to dictate something.`,
  cancelDictation: `Cancel the dictation. | Discard this dictation`,
  listTasks: `What are my tasks? | What's on my to-do list? | Read me the open tasks.`,
  showChat: `Go back to the chat. | Open the chat tab`,
  showDiff: `Show me the diff. | Switch to the diff tab.`,
  showTerminal: `Open the terminal. | Can I see the terminal?`,
  showBrowser: `Bring up the browser. | Browser tab`,
  showMemory: `Show me the memory tab. | Open memory`,
  pauseListening: `Stop listening for a minute. | Mute the mic. | Hang on, pause listening.`,
  resumeListening: `Start listening again. | Unmute. | Okay, I'm back, resume listening.`,
  help: `Help. | What can I say? | What are the voice commands?`,
};

const COMMANDS_WITH_ARGUMENT = [
  [
    'switchSession',
    'billing',
    `Okay, switch to billing. | Switch over to billing, please. | Take me to billing | Go back to billing.`,
  ],
  [
    'switchSession',
    'the billing session',
    `Open the billing session. | Can you jump to the billing session?`,
  ],
  [
    'createSession',
    'search',
    `Start a new session called search. | Create a session named search, please.
    New session, search. | Make a new session and call it search.`,
  ],
  [
    'openProject',
    'shop',
    `Open the shop project. | Switch to project shop. | Uh, go to the shop project`,
  ],
  [
    'addTask',
    'update the docs now',
    `Add a task: update the docs now. | Remind me to update the docs now.
    Add update the docs now to my to-do list. | New task, update the docs now | Add to my tasks update the docs now, please.`,
  ],
  [
    'addMemory',
    'we use tabs',
    `Save to memory: we use tabs. | Add to memory that we use tabs. | Remember for next time, we use tabs.`,
  ],
];

const DATABASES = { labels: ['SQLite (Recommended)', 'PostgreSQL', 'Cache in Redis'] };
const KEEP_OR_DROP = { labels: ['Keep the existing database', 'Drop it and use a fresh one'] };
const YES_OR_NO = { text: 'Shall I add tests?', labels: ['Yes', 'No'] };
const WORKER_COUNT = {
  text: 'How many workers?',
  labels: [],
  valueType: 'integer',
  allowsFreeText: true,
};

const ANSWERS = [
  [
    DATABASES,
    ['PostgreSQL'],
    `Um, option two. | The 2nd one. | Let's go with Postgres. | Number two, please. | Two.
    I think the second option. | Postgres sounds good. | I'd prefer PostgreSQL | Use Postgres, I guess. | Option B. | The middle one
    No wait, the second one. | I'm going with Postgres | Use the PostgreSQL database.`,
  ],
  [
    DATABASES,
    ['SQLite (Recommended)'],
    `The first. | SQLite is fine. | The recommended one. | I'll take the first one`,
  ],
  [DATABASES, ['Cache in Redis'], `The last one. | Redis. | Yeah, the Redis one.`],
  [
    { ...DATABASES, allowsMultiple: true },
    ['PostgreSQL', 'Cache in Redis'],
    `Two and three. | Options 2, 3 | Both Postgres and Redis, please.
    The second and the third | Everything except SQLite. | The last two | two three`,
  ],
  [{ ...KEEP_OR_DROP, allowsMultiple: true }, KEEP_OR_DROP.labels, `Both. | All of them, please.`],
  [
    KEEP_OR_DROP,
    ['Keep the existing database'],
    `Keep it. | Yes, keep the database. | The existing one.`,
  ],
  [
    YES_OR_NO,
    ['Yes'],
    `Yeah. | Sure, go ahead. | Yep, sounds good. | Okay. | Yes please | Uh-huh. | Yes, add them.`,
  ],
  [
    YES_OR_NO,
    ['No'],
    `Nope. | Nah, not now. | No thanks. | Um, I don't think so. | No, don't add tests.`,
  ],
  [WORKER_COUNT, ['4'], `Four | 4. | Let's say four. | Make it four, please. | Four workers.`],
  [{ ...DATABASES, isRequired: false }, [], `Skip. | Skip this question. | Leave it blank.`],
];

const REQUESTS = splitList(`
  Add two memory leak tests. | And two tasks are still failing. | Stop the server | Switch to TypeScript.
  Try again. | Continue. | Go on. | Keep going | Keep trying | Carry on | Start over. | Ship it | Fix that
  Revert that | Roll that back | Skip it | Delete that | Make it faster | Speed it up | What failed?
  Clear cache | git status | List tests | Next line | Next test | Read the docs | Read the file | Show chart
  Show logs | Start the agent | Stop logging | Who changed it? | Don't stop | And then stop. | Stop using any.
  Repeat that for the other files. | Repeat the test ten times. | Say hello in the banner. | Do that again.
  Skip the flaky test. | Skip this file in the linter. | Skip the tests | Can you skip the build step?
  Stop reading from stdin. | Stop talking to the old API. | Keep reading until the end of the stream.
  Read everything in the docs folder. | Read the rest of the file. | Read the whole file first.
  Speed up the build. | Slow down the animation. | Make the tests quiet. | Silence the warning.
  Cancel the subscription when it unmounts. | Cancel the timer. | Abort the rebase. | Abort the merge, please.
  Stop the agent from writing logs. | Kill the process. | Stop after the first failure. | Stop the container.
  Scratch that idea and use a map. | Never mind the warnings. | Forget the cache. | Write it from scratch.
  If it is too hard, never mind. | If the job still runs, cancel that. | Don't scratch that.
  Resume the upload. | Resume the queue worker after a crash. | Clear the queue when the user logs out.
  Empty the trash. | Drain the queue. | Clear the message queue in Redis. | Clear the session cookie.
  What changed in version two? | What changed between the releases? | Which files import the parser?
  List the changes in the changelog. | Read the diff and write a commit message. | Explain the diff.
  Next, change the title. | Next file should be the lexer. | Change the next file. | Read the command line arguments.
  Read the plan and start on step one. | Make a plan. | Plan the migration. | Add a plan mode to the editor.
  Undo your last change and try a simpler approach | Add an undo button. | Undo the rename. | Redo the layout.
  Redo that with async functions. | Allow edits to the profile page. | Allow empty values. | Always allow admins.
  Always allow this origin. | Ask me again tomorrow about the schema. | Ask the user again. | Revoke the token.
  What's the status code? | Status should be an enum. | Update the status. | Check the status of the build.
  What needs to be fixed? | What needs refactoring? | What are you doing with that variable? | Is it done in a thread?
  Switch to the main branch. | Switch to tabs instead of spaces. | Go to line forty. | Go back to the old approach.
  Switch to billing by the hour. | Open the billing module. | Open parser.ts | Open a pull request. | Move to the next step.
  Create a session store. | Create a new session for each user. | Start a new session when the token expires.
  New sessions should expire. | Open the project settings. | Open the config file in this project.
  Reset the session timeout. | Clear the chat input after sending. | Read that back from the database.
  Send that to the logger. | Send the request again with a token. | Send an email. | Retry the request three times.
  Retry on failure. | Add retry logic. | Resend the verification email. | Start the dictation service.
  Add a task queue. | Add task priorities. | Add a task to the Gradle build. | Add two tasks to the pipeline.
  Add to tasks.ts a helper. | Add a due date to tasks. | Add pagination to the task list. | Add a to-do comment here.
  List tasks by due date. | Show tasks in a table. | New task objects need an id. | Remind me how this works.
  Add memory limits. | Load the file into memory. | Save the result to memory. | Remember to run the tests.
  Added to memory usage | Remember the scroll position. | Show memory usage. | Show diff stats | Show the chat on the left.
  Open the terminal and run the tests. | Open the browser console. | Show browser errors. | Stop listening on port 3000.
  Pause the video. | Start listening for resize events. | Mute the audio by default. | Help me fix this test.
  Add a help command. | What can I delete? | Is SQLite fast enough? | Not SQLite | No Postgres. | What about Redis?
  Don't drop it. | Two tests are failing. | First run the tests. | The second test is wrong. | One more thing.
  Yes, but run the tests first. | No, use a map instead. | Okay, now add a test. | Option parsing is broken.
  Now what? | Good enough. | Much faster. | Can you help? | Put it in memory, not on disk. | Create a task, then await it.
  Add to tasks table a due date. | Add to memory cache the user object. | Add a checkbox to my task list.
  Install Postgres. | Postgres is slow. | Back up the database. | Use Postgres for the tests.
`);

test.each(Object.entries(COMMANDS))('recognizes the wordings of %s', (id, list) => {
  for (const transcript of splitList(list)) {
    expect
      .soft(matchCommand(transcript), transcript)
      .toEqual({ id, argument: '', isCertain: true });
  }
});

test.each(COMMANDS_WITH_ARGUMENT)('recognizes %s with the argument %j', (id, argument, list) => {
  for (const transcript of splitList(list)) {
    expect.soft(matchCommand(transcript), transcript).toEqual({ id, argument, isCertain: true });
  }
});

test.each(ANSWERS)('answers %j with %j', (field, values, list) => {
  for (const transcript of splitList(list)) {
    const answer = matchAnswer(createQuestionField(field), transcript);
    expect.soft(answer, transcript).toMatchObject({ values, isCertain: true });
  }
});

test('no request is a command or a retraction', () => {
  const names = ['Parser', 'Billing', 'REST API', 'Fix the login page'];
  function isCommand(transcript) {
    const command = matchCommand(transcript);
    if (command?.id !== 'switchSession' && command?.id !== 'openProject') return command !== null;
    return matchName(command.argument, names, (name) => name).items.length > 0;
  }
  expect(REQUESTS.filter(isCommand)).toEqual([]);
  expect(REQUESTS.filter(endsWithRetraction)).toEqual([]);
});

test.each([DATABASES, KEEP_OR_DROP, YES_OR_NO, WORKER_COUNT])('no request answers %j', (field) => {
  expect(REQUESTS.filter((request) => matchAnswer(createQuestionField(field), request))).toEqual(
    [],
  );
});

test('no request confirms a question', () => {
  const question = 'Clear Parser? The agent forgets the conversation.';
  expect(REQUESTS.filter((request) => matchConfirmation(request, question))).toEqual([]);
});
