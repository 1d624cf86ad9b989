import { concatenateSamples, normalizePeak, SAMPLE_RATE } from '../audio-format.ts';
import type { TranscriptionRequest } from '../speech-models.ts';
import { searchHypotheses, type SearchResult } from './beam-search.ts';
import type { Decoder, StartDecoding } from './moonshine.ts';
import { findLikelyTokens } from './token-probabilities.ts';
import { decodeTokens, encodeText } from './tokenizer.ts';
import { createBonusFunction } from './word-bonuses.ts';

/** Limits the output when the model repeats itself. */
const MAX_TOKENS_PER_SECOND = 8;
/** A draft token stands only if no other token is within `draftMargin` of it. */
const STANDARD_SEARCH = { pruningMargin: 4, draftMargin: 2 };
const FAST_SEARCH = { pruningMargin: 2, draftMargin: 0 };
/** Seconds of silence around the audio. The model drops or invents words at the edges of its input. */
const SHORT_UTTERANCE_PADDING = { before: 0.1, after: 0.2 };
const STANDARD_PADDING = { before: 0, after: 0.4 };

/** `expectedPhrases` are normalized. */
export async function searchTranscript(
  startDecoding: StartDecoding,
  request: TranscriptionRequest,
  expectedPhrases: string[],
  shouldContinue: () => Promise<boolean>,
): Promise<SearchResult> {
  const { samples, isShortUtterance, isClearSpeech, confirmedText } = request;
  const { vocabulary, prefersSpeed } = request.hints;
  const { pruningMargin, draftMargin } =
    prefersSpeed && !isShortUtterance ? FAST_SEARCH : STANDARD_SEARCH;
  // The audio of a draft may end inside its last word.
  const draftText = removeLastWord(request.draftText);
  const forcedTokens = encodeText(draftText.startsWith(confirmedText) ? draftText : confirmedText);
  const padding = isShortUtterance ? SHORT_UTTERANCE_PADDING : STANDARD_PADDING;
  const paddedSamples = concatenateSamples([
    new Float32Array(padding.before * SAMPLE_RATE),
    normalizePeak(samples),
    new Float32Array(padding.after * SAMPLE_RATE),
  ]);
  const decoder = await startDecoding(paddedSamples, forcedTokens);
  const confirmedTokenCount = encodeText(confirmedText).length;
  const prefixTokens = verifyDraft(decoder, forcedTokens, confirmedTokenCount, draftMargin);
  return searchHypotheses(decoder, {
    prefixTokens,
    maxTokenCount: Math.ceil((MAX_TOKENS_PER_SECOND * samples.length) / SAMPLE_RATE) + 4,
    pruningMargin,
    requiresText: isClearSpeech && prefixTokens.length === 0,
    expectedPhrases,
    getBonus: createBonusFunction({ vocabulary, expectedPhrases, isShortUtterance }),
    shouldContinue,
  });
}

/** Returns the leading words of `tokens` that are confirmed or have no competitor, except the last. */
function verifyDraft(
  decoder: Decoder,
  tokens: number[],
  confirmedTokenCount: number,
  margin: number,
): number[] {
  const mismatchIndex = tokens.findIndex(
    (token, index) =>
      index >= confirmedTokenCount &&
      findLikelyTokens(decoder.getForcedState(index).logits, margin, index === 0).some(
        (likely) => likely.token !== token,
      ),
  );
  const verifiedText = decodeTokens(mismatchIndex === -1 ? tokens : tokens.slice(0, mismatchIndex));
  const verifiedTokenCount = encodeText(removeLastWord(verifiedText)).length;
  return tokens.slice(0, Math.max(confirmedTokenCount, verifiedTokenCount));
}

function removeLastWord(text: string): string {
  return text.split(' ').slice(0, -1).join(' ');
}
