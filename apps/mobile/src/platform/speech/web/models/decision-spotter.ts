import type { DecoderState } from './moonshine.ts';
import { capitalizePhrase, scorePhrase, type PhraseScore } from './phrase-scoring.ts';

/** A decision word must score higher than each phrase that sounds like it and that users may say. */
const DECISIONS = [
  {
    word: 'approve',
    competitors: [
      'I approve',
      'approval',
      'improve',
      'prove',
      'remove',
      'a group',
      'group',
      'reject',
    ],
  },
  { word: 'reject', competitors: ['eject', 'inject', 'object', 'project'] },
];

// Scores are log-probabilities.
/** Limits the effect of one context in which the model has not heard the word at all. */
const SCORE_FLOOR = -12;
const MIN_MEAN_SCORE = -6;
const MIN_BEST_SCORE = -2.5;
/** Below it, more syllables follow the word, as in "approve what". */
const MIN_MEAN_END_SCORE = -0.5;

/** The decoder at the start of one utterance: on its own, and after each carrier phrase. */
interface DecodingContexts {
  isolated: DecoderState;
  afterCarriers: DecoderState[];
}

/** Resolves with the decision word that is the whole utterance, or null. */
export async function spotDecision(contexts: DecodingContexts): Promise<string | null> {
  for (const { word, competitors } of DECISIONS) {
    if (await matchesWord(contexts, word, competitors)) return word;
  }
  return null;
}

async function matchesWord(
  contexts: DecodingContexts,
  word: string,
  competitors: string[],
): Promise<boolean> {
  const scores = await scoreInAllContexts(contexts, word);
  const meanScore = getMean(scores, 'score');
  if (meanScore < MIN_MEAN_SCORE || getMean(scores, 'endScore') < MIN_MEAN_END_SCORE) return false;
  if (scores.every(({ score }) => score < MIN_BEST_SCORE)) return false;
  for (const competitor of competitors) {
    if (getMean(await scoreInAllContexts(contexts, competitor), 'score') >= meanScore) return false;
  }
  return true;
}

async function scoreInAllContexts(
  contexts: DecodingContexts,
  phrase: string,
): Promise<PhraseScore[]> {
  const scores = [await scorePhrase(contexts.isolated, capitalizePhrase(phrase), SCORE_FLOOR)];
  for (const state of contexts.afterCarriers) {
    scores.push(await scorePhrase(state, phrase, SCORE_FLOOR));
  }
  return scores;
}

function getMean(scores: PhraseScore[], key: keyof PhraseScore): number {
  return scores.reduce((sum, phraseScore) => sum + phraseScore[key], 0) / scores.length;
}
