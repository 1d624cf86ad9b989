import { OPTION_LABELS, SESSION_IDS } from './content.ts';
import type { UserSpeech } from './observations.ts';
import { pickOne, type Scenario, type WeightedItems } from './scenario.ts';

export type SpeechFactory = (scenario: Scenario) => UserSpeech;

/** `ITEM` in a text becomes a name that occurs once in the run. */
export function definePhrase(
  meaning: string | null,
  texts = [`${meaning}.`],
  fields?: Partial<UserSpeech>,
): SpeechFactory {
  return ({ random, companion }) => {
    const text = pickOne(random, texts).replace(
      'ITEM',
      () => `item${companion.createSerialNumber()}`,
    );
    const [textBeforePause, remainder] = text.split(' | ');
    return {
      meaning,
      text: text.replace(' | ', ' '),
      ...(remainder && { textBeforePause }),
      ...fields,
    };
  };
}

const APPROVE = definePhrase('approve', ['Approve.', 'approve']);
const REJECT = definePhrase('reject');
const YES = definePhrase('yes', ['Yes.', 'Yeah.']);
const NO = definePhrase('no');
const ALLOW_EDITS = definePhrase('allow edits');
const SCRATCH = definePhrase('scratch that');
const NEAR_MISS = definePhrase(null, [
  'Approve it.',
  "Don't approve.",
  'Approved.',
  'Improve.',
  'Reject ITEM.',
]);
export const ANSWERS = [
  ...OPTION_LABELS.slice(0, 2).map((label, index) =>
    definePhrase(label, [`${label}.`, `Option ${index + 1}.`, `Let's go with ${label}.`]),
  ),
  definePhrase('PostgreSQL', ['Two.'], { isAmbiguous: true }),
];

export const REQUEST = definePhrase(null, [
  'Fix the test for ITEM.',
  'Stop the ITEM server when the tests end.',
  'Clear the queue of ITEM after each batch.',
  'Switch to tabs in ITEM.',
  'Undo the rename of ITEM in the parser.',
  'Is SQLite fast enough for ITEM?',
  'Fix the test for ITEM | stop the agent.',
  'Fix the test for ITEM | approve.',
]);
export const UNFINISHED_REQUEST = definePhrase(
  null,
  ['Rename ITEM and', 'For ITEM it is too early to'],
  {
    isUnfinished: true,
  },
);
const STOP_AGENT = definePhrase('stop the agent');

export const UTTERANCES: WeightedItems<SpeechFactory> = [
  [12, REQUEST],
  [6, APPROVE],
  [2, REJECT],
  [2, NEAR_MISS],
  [4, UNFINISHED_REQUEST],
  [3, YES],
  [1, NO],
  ...ANSWERS.map((answer) => [1, answer] as const),
  ...SESSION_IDS.map((label) => [1, definePhrase(`switch to ${label}`)] as const),
  [1, definePhrase('switch to website', ['Switch to web sight.'], { isAmbiguous: true })],
  [1, definePhrase('clear the queue', ['Clear the cue.'], { isAmbiguous: true })],
  [1, definePhrase('add to tasks', ['Add to tasks, update ITEM.'])],
  [2, ALLOW_EDITS],
  [3, SCRATCH],
  [2, STOP_AGENT],
  [1, definePhrase(null, ['Wait!', 'Let me think.'])],
  [2, definePhrase('undo that')],
  [2, definePhrase('what needs me')],
  ...[
    'always allow this',
    'ask me again',
    'clear session',
    'clear the queue',
    'keep reading',
    'read everything',
    'read the command',
    'repeat that',
    'resume the queue',
    'retry sending',
    'send that',
    'skip',
    'status',
    'stop',
    'stop talking',
  ].map((phrase) => [1, definePhrase(phrase)] as const),
];

/** What a user is likely to say after a sentence of either side. */
export const RESPONSES: readonly (readonly [pattern: RegExp, responses: SpeechFactory[]])[] = [
  [
    /approve or reject/i,
    [
      APPROVE,
      APPROVE,
      APPROVE,
      APPROVE,
      REJECT,
      NEAR_MISS,
      ALLOW_EDITS,
      ALLOW_EDITS,
      UNFINISHED_REQUEST,
    ],
  ],
  [/Yes or no/, [YES, YES, YES, YES, NO, APPROVE]],
  [/^Option|^Which store|^This is request/, [...ANSWERS, REQUEST]],
  [/is waiting for|has a question|finished|failed/, [APPROVE, APPROVE, YES, ...ANSWERS]],
  [/on hold|when you are ready/, [definePhrase('resume the queue'), REQUEST]],
  [/^undo that/, [YES, REQUEST]],
  [/ (and|to)$/, [APPROVE, REQUEST, STOP_AGENT, SCRATCH]],
];
