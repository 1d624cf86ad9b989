import type { ApprovalDecision, RecognitionResult } from '@voice-coding/voice';
import { searchHypotheses, type SearchResult } from './beam-search.ts';
import type { CarrierPhrase } from './carrier-phrases.ts';
import { canReplaceTranscript, getMargin } from './hypothesis-comparison.ts';
import type { StartDecoding } from './moonshine.ts';
import { encodeText, normalizeText } from './tokenizer.ts';
import { classifyWordEnding } from './word-ending.ts';

const DECISION_WORDS: ApprovalDecision[] = ['approve', 'reject'];

// Margins are those of `getMargin`.
const MIN_CERTAIN_MEAN_MARGIN = 0.6;
/** A mean margin this high after two carrier phrases saves the time of the third. */
const MIN_CONCLUSIVE_MEAN_MARGIN = 1.5;
/** In any one carrier phrase, since the model may ignore a voice that differs from the carrier's. */
const MIN_UNCERTAIN_MARGIN = -1;
/** Limits the effect of a carrier phrase in which the model has not heard the utterance at all. */
const MARGIN_FLOOR = -2;
/** Other short speech ends after the first carrier phrase, in time for the end of its turn. */
const MIN_FIRST_MARGIN = -4;
/** A word that is this clear on its own needs no carrier phrase. "Reject" usually is. */
const MIN_CERTAIN_ISOLATED_MARGIN = 4;
/**
 * In any one carrier phrase. For a rare word such as "prune", the model spreads its probability over
 * many spellings, so an unlikely "approve" can lead each of them.
 */
const MIN_CERTAIN_LOG_PROBABILITY = -1.2;
/** The model hears "approve" as up to this many words: "I pray with". */
const MAX_MISHEARD_WORD_COUNT = 3;
const MAX_SLOT_TOKEN_COUNT = 8;
const PRUNING_MARGIN = 5;

interface Candidate {
  word: ApprovalDecision;
  /** One for each carrier phrase so far. */
  margins: number[];
  maxLogProbability: number;
}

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
  if (clearWord) {
    return { transcript: clearWord, isUncertain: hasDoubtfulEnding(clearWord, samples) };
  }
  const best = await compareInCarrierPhrases(samples, words, options);
  if (!best || Math.max(...best.margins) < MIN_UNCERTAIN_MARGIN) return null;
  const isUncertain =
    !isCertain(best, MIN_CERTAIN_MEAN_MARGIN) || hasDoubtfulEnding(best.word, samples);
  return { transcript: best.word, isUncertain };
}

/** Independent of the margin, which is as high for "a proof" when reverberation masks its "f". */
function hasDoubtfulEnding(word: ApprovalDecision, samples: Float32Array): boolean {
  return word === 'approve' && classifyWordEnding(samples) !== 'voicedFricative';
}

/** Resolves with the one of `words` that has the highest mean margin. */
async function compareInCarrierPhrases(
  samples: Float32Array,
  words: ApprovalDecision[],
  { startDecoding, carrierPhrases, shouldContinue }: DecisionSpotterOptions,
): Promise<Candidate | undefined> {
  let candidates = words.map((word): Candidate => ({
    word,
    margins: [],
    maxLogProbability: -Infinity,
  }));
  for (const { prefix, suffix, insertUtterance } of carrierPhrases) {
    if (!candidates.some(needsMoreEvidence)) break;
    if (!(await shouldContinue())) return undefined;
    const getSentence = (word: string): string => normalizeText(`${prefix} ${word} ${suffix}`);
    const prefixTokens = encodeText(prefix);
    const decoder = await startDecoding(insertUtterance(samples), prefixTokens);
    const search = await searchHypotheses(decoder, {
      prefixTokens,
      maxTokenCount: prefixTokens.length + MAX_SLOT_TOKEN_COUNT,
      pruningMargin: PRUNING_MARGIN,
      requiresText: true,
      expectedPhrases: candidates.map(({ word }) => getSentence(word)),
      getBonus: () => 0,
      shouldContinue,
    });
    candidates = candidates.flatMap(({ word, margins, maxLogProbability }) => {
      const sentence = getSentence(word);
      const margin = getPhraseMargin(search, sentence);
      if (margins.length === 0 && margin < MIN_FIRST_MARGIN) return [];
      const match = search.alternatives.find(({ normalizedText }) => normalizedText === sentence);
      return {
        word,
        margins: [...margins, Math.max(MARGIN_FLOOR, margin)],
        maxLogProbability: Math.max(maxLogProbability, match?.logProbability ?? -Infinity),
      };
    });
  }
  return candidates.sort((first, second) => getMeanMargin(second) - getMeanMargin(first))[0];
}

function isCertain(candidate: Candidate, minMeanMargin: number): boolean {
  return (
    candidate.margins[0] !== MARGIN_FLOOR &&
    getMeanMargin(candidate) >= minMeanMargin &&
    candidate.maxLogProbability >= MIN_CERTAIN_LOG_PROBABILITY
  );
}

/** Two carrier phrases decide, unless the word leads in them only narrowly. */
function needsMoreEvidence(candidate: Candidate): boolean {
  if (candidate.margins.length < 2) return true;
  return getMeanMargin(candidate) >= 0 && !isCertain(candidate, MIN_CONCLUSIVE_MEAN_MARGIN);
}

function getMeanMargin({ margins }: Candidate): number {
  return margins.reduce((sum, margin) => sum + margin / margins.length, 0);
}

function getPhraseMargin(search: SearchResult, phrase: string): number {
  return getMargin(search, ({ normalizedText }) => normalizedText === phrase);
}
