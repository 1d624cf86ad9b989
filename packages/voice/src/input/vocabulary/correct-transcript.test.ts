import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { correctTranscript } from './correct-transcript.ts';

const VOCABULARY = [
  'src/parser.spec.ts',
  'src/parser.ts',
  'package.json',
  'README.md',
  '.env',
  'pkg/__init__.py',
  'user-service.ts',
  'feature/login-page',
  'parseHeader',
  'getUserById',
  'userService',
  'TypeError',
  'MAX_RETRY_COUNT',
  'runTheTests',
  'useCases',
  'api-v2.yaml',
  'built-in',
  'signIn',
  'main',
  'main.go',
  'loadConfig',
  'load_config',
  'shouldNotBeNull',
  'createUser',
];

test.each([
  ['Open parser dot spec dot t s', 'Open parser.spec.ts'],
  ['Open Parser dot spec dot TS.', 'Open parser.spec.ts.'],
  ['Is parser.spec dot ts green?', 'Is parser.spec.ts green?'],
  [
    'Compare src slash parser dot t s and readme dot m d, please',
    'Compare src/parser.ts and README.md, please',
  ],
  ['Open Parser, dot spec, dot T.S.', 'Open parser.spec.ts.'],
  ['Update Readme.md', 'Update README.md'],
  ['Open package dot Jason and upgrade', 'Open package.json and upgrade'],
  ['Add it to the dot env file', 'Add it to the .env file'],
  ['Edit init dot pie', 'Edit __init__.py'],
  ['Read user service dot t s', 'Read user-service.ts'],
  ['Read A P I dash V two dot yaml', 'Read api-v2.yaml'],
  ['Check out feature slash login page', 'Check out feature/login-page'],
  ['Raise max underscore retry underscore count', 'Raise MAX_RETRY_COUNT'],
  ['Add a timeout in parse header', 'Add a timeout in parseHeader'],
  ['The parse header function is slow', 'The parseHeader function is slow'],
  ['Why is get user by ID slow?', 'Why is getUserById slow?'],
  ['Look at parse header', 'Look at parseHeader'],
  ['Open source slash parser dot speck dot t s', 'Open src/parser.spec.ts'],
  ['Rename load underscore config', 'Rename load_config'],
])('corrects %j', (transcript, expected) => {
  expect(correctTranscript(transcript, VOCABULARY)).toBe(expected);
});

test.each([
  'Fix the type error in the user service.',
  'Run the tests and list a couple of use cases.',
  'Users cannot sign in.  Built-in checks fail!',
  'Merge it into main. Go ahead.',
  'The result should not be null.',
  'Invite people instead of create user accounts.',
  'Put a red dot next to the slash.',
  'Open parser dot spec dot t s x',
  'Open old dot parser dot t s',
  'The load config function is ambiguous',
  '',
])('leaves %j unchanged', (transcript) => {
  expect(correctTranscript(transcript, VOCABULARY)).toBe(transcript);
});

test('leaves any text unchanged without a vocabulary', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => correctTranscript(text, []) === text),
    { seed: 1 },
  );
});

test('finds one of 20,000 names', () => {
  const vocabulary = Array.from({ length: 20_000 }, (_, index) => `src/pages/page${index}.tsx`);
  expect(correctTranscript('Open page 19999 dot t s x', vocabulary)).toBe('Open page19999.tsx');
});
