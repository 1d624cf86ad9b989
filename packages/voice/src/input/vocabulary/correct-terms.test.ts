import { expect, test } from 'vitest';
import { correctTranscript } from './correct-transcript.ts';

test.each([
  ['Get status', 'git status'],
  ['Run get status and then get push.', 'Run git status and then git push.'],
  ['You should get rebase onto main', 'You should git rebase onto main'],
  ['Please get push origin main', 'Please git push origin main'],
  ['Run pie test with coverage', 'Run pytest with coverage'],
  ['Upgrade numb pie and run my pie.', 'Upgrade NumPy and run mypy.'],
  ['Move from sequel light to post gress', 'Move from SQLite to Postgres'],
  ['Put engine X in front of the A P I', 'Put Nginx in front of the API'],
  ['Run N P M install', 'Run npm install'],
  ['Add a U U I D', 'Add a UUID'],
  ['Convert the web hook to type script', 'Convert the webhook to TypeScript'],
  ['Log the Jason response', 'Log the JSON response'],
  ['Update the read me.', 'Update the README.'],
  ['Add the dot env file to dot get ignore.', 'Add the .env file to .gitignore.'],
  ['Return it as Jason', 'Return it as JSON'],
  ['Clear the cash and use a sink a weight', 'Clear the cache and use async await'],
  ['Use my sequel on local host', 'Use MySQL on localhost'],
  ['Use red is for the next J S app', 'Use Redis for the Next.js app'],
  ['Deploy the doctor file with cube control', 'Deploy the Dockerfile with kubectl'],
])('corrects the terms in %j', (transcript, expected) => {
  expect(correctTranscript(transcript, [])).toBe(expected);
  expect(correctTranscript(expected, [])).toBe(expected);
});

test.each([
  'Get status updates from the server.',
  'Users get push notifications and we get pull requests.',
  'How do I get status?',
  'Ask Jason to read me the log.',
  'Can Jason file a bug?',
  'Use state machines for my pie chart.',
  'Of course errors cost cash.',
  'Turn off middleware and check out the sequel.',
  'Add a sync button.',
  'Type script name in the box.',
  'The local host of the event.',
  'Log in as Jason and clear the cash balance.',
  'The red is too dark.',
  'Open src/web-socket.ts and web-hook.md',
  'Spell it r a p i d',
  'The happie tester',
])('leaves the prose %j unchanged', (transcript) => {
  expect(correctTranscript(transcript, [])).toBe(transcript);
});

test('prefers a project name to a term', () => {
  expect(correctTranscript('Run get status function', ['getStatus'])).toBe(
    'Run getStatus function',
  );
  expect(correctTranscript('Push web dash socket', ['web-socket'])).toBe('Push web-socket');
});
