import { InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import { getOutput } from './onnx-runtime.ts';

const START_TOKEN = 1;
export const END_TOKEN = 2;
const CACHE_INPUT_PREFIX = 'past_key_values';
const HEAD_COUNT = 8;
const HEAD_SIZE = 36;

type Cache = Record<string, Tensor>;

/** The decoder after a sequence of tokens. It is immutable, so a search can branch from it. */
export interface DecoderState {
  /** Unnormalised scores of the next token. */
  logits: Float32Array;
  appendToken: (token: number) => Promise<DecoderState>;
}

/**
 * Encodes `samples` and forces the decoder through `prefixTokens`. The states along `draftTokens`,
 * a guess at what follows, come from the same run, at a fifth of the cost of a run for each.
 */
export type StartDecoding = (
  samples: Float32Array,
  prefixTokens: number[],
  draftTokens?: number[],
) => Promise<DecoderState>;

export async function loadMoonshine(
  encoderModel: Uint8Array,
  decoderModel: Uint8Array,
): Promise<StartDecoding> {
  const encoder = await InferenceSession.create(encoderModel);
  const decoder = await InferenceSession.create(decoderModel, {
    // Dequantizes the output projection once, instead of for each token.
    extra: { session: { disable_quant_qdq: '1' } },
  });
  const cacheNames = decoder.inputNames.filter((name) => name.startsWith(CACHE_INPUT_PREFIX));
  const emptyCache = Object.fromEntries(
    cacheNames.map((name) => [name, new Tensor(new Float32Array(), [0, HEAD_COUNT, 1, HEAD_SIZE])]),
  );

  async function runDecoder(
    audio: Tensor,
    tokens: number[],
    draftTokens: number[],
    cache?: Cache,
  ): Promise<DecoderState> {
    const inputTokens = [...tokens, ...draftTokens];
    const outputs = await decoder.run({
      input_ids: new Tensor('int64', inputTokens, [1, inputTokens.length]),
      encoder_hidden_states: audio,
      use_cache_branch: new Tensor('bool', [cache !== undefined]),
      ...(cache ?? emptyCache),
    });
    const logits = getOutput(outputs, 'logits').data as Float32Array;
    const vocabularySize = logits.length / inputTokens.length;

    function getCacheTensor(name: string, droppedTokenCount: number): Tensor {
      const tensor = getOutput(outputs, name.replace(CACHE_INPUT_PREFIX, 'present'));
      // Only the first run outputs the cross-attention cache.
      if (name.includes('.encoder.')) return cache?.[name] ?? tensor;
      return droppedTokenCount === 0 ? tensor : dropCachedTokens(tensor, droppedTokenCount);
    }

    function createState(remainingDraft: number[]): DecoderState {
      const nextStates: Partial<Record<number, Promise<DecoderState>>> = {};
      const endIndex = logits.length - remainingDraft.length * vocabularySize;

      async function computeNextState(token: number): Promise<DecoderState> {
        if (token === remainingDraft[0]) return createState(remainingDraft.slice(1));
        const tensors = cacheNames.map(
          (name) => [name, getCacheTensor(name, remainingDraft.length)] as const,
        );
        return runDecoder(audio, [token], [], Object.fromEntries(tensors));
      }

      return {
        logits: logits.subarray(endIndex - vocabularySize, endIndex),
        appendToken: (token) => (nextStates[token] ??= computeNextState(token)),
      };
    }

    return createState(draftTokens);
  }

  return async (samples, prefixTokens, draftTokens = []) => {
    const outputs = await encoder.run({ input_values: new Tensor(samples, [1, samples.length]) });
    const audio = getOutput(outputs, 'last_hidden_state');
    return runDecoder(audio, [START_TOKEN, ...prefixTokens], draftTokens);
  };
}

/** Shortens the third axis of a self-attention cache of the shape [1, head, token, channel]. */
function dropCachedTokens({ data, size }: Tensor, droppedTokenCount: number): Tensor {
  const headLength = size / HEAD_COUNT;
  const keptLength = headLength - droppedTokenCount * HEAD_SIZE;
  const keptData = new Float32Array(HEAD_COUNT * keptLength);
  for (let headIndex = 0; headIndex < HEAD_COUNT; headIndex++) {
    const head = (data as Float32Array).subarray(headIndex * headLength);
    keptData.set(head.subarray(0, keptLength), headIndex * keptLength);
  }
  return new Tensor(keptData, [1, HEAD_COUNT, keptLength / HEAD_SIZE, HEAD_SIZE]);
}

/** The value that turns a logit into a log-probability when subtracted from it. */
export function getLogNormalizer(logits: Float32Array): number {
  let totalWeight = 0;
  for (const logit of logits) totalWeight += Math.exp(logit);
  return Math.log(totalWeight);
}

/** The log-probability that the next token is one of `tokens`. */
export function getLogProbability(logits: Float32Array, tokens: readonly number[]): number {
  const weight = tokens.reduce((sum, token) => sum + Math.exp(logits[token] ?? -Infinity), 0);
  return Math.log(weight) - getLogNormalizer(logits);
}

export function excludeNextTokens(state: DecoderState, tokens: readonly number[]): DecoderState {
  const logits = state.logits.slice();
  for (const token of tokens) logits[token] = -Infinity;
  return { ...state, logits };
}
