import { InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import { getOutput } from './onnx-runtime.ts';

const START_TOKEN = 1;
export const END_TOKEN = 2;
const CACHE_INPUT_PREFIX = 'past_key_values';

/** The decoder after a sequence of tokens. It is immutable, so a search can branch from it. */
export interface DecoderState {
  /** Unnormalised scores of the next token. */
  logits: Float32Array;
  appendToken: (token: number) => Promise<DecoderState>;
}

/** Encodes `samples` and forces the decoder through `prefixTokens`. */
export type StartDecoding = (
  samples: Float32Array,
  prefixTokens: number[],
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
    cacheNames.map((name) => [name, new Tensor(new Float32Array(), [0, 8, 1, 36])]),
  );

  async function runDecoder(
    audio: Tensor,
    tokens: number[],
    cache?: Record<string, Tensor>,
  ): Promise<DecoderState> {
    const outputs = await decoder.run({
      input_ids: new Tensor('int64', tokens, [1, tokens.length]),
      encoder_hidden_states: audio,
      use_cache_branch: new Tensor('bool', [cache !== undefined]),
      ...(cache ?? emptyCache),
    });
    const nextCache = { ...cache };
    for (const name of cacheNames) {
      // Only the first run outputs the cross-attention cache.
      if (cache && name.includes('.encoder.')) continue;
      nextCache[name] = getOutput(outputs, name.replace(CACHE_INPUT_PREFIX, 'present'));
    }
    const logits = getOutput(outputs, 'logits').data as Float32Array;
    const nextStates: Partial<Record<number, Promise<DecoderState>>> = {};
    return {
      logits: logits.subarray(-logits.length / tokens.length),
      appendToken: (token) => (nextStates[token] ??= runDecoder(audio, [token], nextCache)),
    };
  }

  return async (samples, prefixTokens) => {
    const outputs = await encoder.run({ input_values: new Tensor(samples, [1, samples.length]) });
    return runDecoder(getOutput(outputs, 'last_hidden_state'), [START_TOKEN, ...prefixTokens]);
  };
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
