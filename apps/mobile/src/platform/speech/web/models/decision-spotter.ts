import type { ApprovalDecision, RecognitionResult } from '@voice-coding/voice';
import { searchHypotheses, type SearchResult } from './beam-search.ts';
import type { CarrierPhrase } from './carrier-phrases.ts';
import { endsInVoicelessFricative } from './final-voicing.ts';
import { canReplaceTranscript, getMargin } from './hypothesis-comparison.ts';
import type { StartDecoding } from './moonshine.ts';
import { encodeText, normalizeText } from './tokenizer.ts';

const DECISION_WORDS: ApprovalDecision[] = ['approve', 'reject'];

// Margins are those of `getMargin`.
const MIN_CERTAIN_MEAN_MARGIN = 0.6;
const MIN_UNCERTAIN_MEAN_MARGIN = -1;
/** Limits the effect of a carrier phrase in which the model has not heard the utterance at all. */
const MARGIN_FLOOR = -2;
/** A word that is this clear on its own needs no carrier phrase. "Reject" usually is. */
const MIN_CERTAIN_ISOLATED_MARGIN = 4;
/** The model hears "approve" as up to this many words: "I pray with". */
const MAX_MISHEARD_WORD_COUNT = 3;
const MAX_SLOT_TOKEN_COUNT = 8;
const PRUNING_MARGIN = 5;

interface DecisionSpotterOptions {
  startDecoding: StartDecoding;
  carrierPhrases: CarrierPhrase[];
  shouldContinue: () => Promise<boolean>;
}

/**
 * Resolves with the decision word that is the whole of `samples`, or null. The word competes with
 * whatever else a search finds, in each carrier phrase. `isolated` is the search without one.
 */
export async function spotDecision(
  samples: Float32Array,
  isolated: SearchResult,
  options: DecisionSpotterOptions,
): Promise<RecognitionResult | null> {
  const { normalizedText } = isolated.best;
  if (normalizedText.split(' ').length > MAX_MISHEARD_WORD_COUNT) return null;
  const words = DECISION_WORDS.filter((word) => canReplaceTranscript(normalizedText, word));
  const clearWord = words.find(
    (word) => getPhraseMargin(isolated, word) >= MIN_CERTAIN_ISOLATED_MARGIN,
  );
  const best = clearWord
    ? { word: clearWord, margin: Infinity }
    : await compareInCarrierPhrases(samples, words, options);
  if (!best || best.margin < MIN_UNCERTAIN_MEAN_MARGIN) return null;
  const hasWrongEnding = best.word === 'approve' && endsInVoicelessFricative(samples);
  return {
    transcript: best.word,
    isUncertain: best.margin < MIN_CERTAIN_MEAN_MARGIN || hasWrongEnding,
  };
}

/** Resolves with the one of `words` that has the highest mean margin. */
async function compareInCarrierPhrases(
  samples: Float32Array,
  words: ApprovalDecision[],
  { startDecoding, carrierPhrases, shouldContinue }: DecisionSpotterOptions,
): Promise<{ word: ApprovalDecision; margin: number } | undefined> {
  let candidates = words.map((word) => ({ word, margin: 0 }));
  for (const [carrierIndex, { prefix, suffix, insertUtterance }] of carrierPhrases.entries()) {
    if (candidates.length === 0 || !(await shouldContinue())) return undefined;
    const getSentence = (word: string): string => normalizeText(`${prefix} ${word} ${suffix}`);
    const prefixTokens = encodeText(prefix);
    const search = await searchHypotheses(
      await startDecoding(insertUtterance(samples), prefixTokens),
      {
        prefixTokens,
        maxTokenCount: prefixTokens.length + MAX_SLOT_TOKEN_COUNT,
        pruningMargin: PRUNING_MARGIN,
        requiresText: true,
        expectedPhrases: candidates.map(({ word }) => getSentence(word)),
        getBonus: () => 0,
        shouldContinue,
      },
    );
    candidates = candidates.flatMap(({ word, margin: meanMargin }) => {
      const margin = Math.max(MARGIN_FLOOR, getPhraseMargin(search, getSentence(word)));
      // Other short speech ends here, in time for the end of its turn.
      if (carrierIndex === 0 && margin === MARGIN_FLOOR) return [];
      return { word, margin: meanMargin + margin / carrierPhrases.length };
    });
  }
  return candidates.sort((first, second) => second.margin - first.margin)[0];
}

function getPhraseMargin(search: SearchResult, phrase: string): number {
  return getMargin(search, ({ normalizedText }) => normalizedText === phrase);
}
