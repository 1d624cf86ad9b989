import { InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import { freeBytes, WEIGHTS_PATH, type ModelFiles } from '../speech-assets.ts';
import { getOutput } from './onnx-runtime.ts';

const START_TOKEN = 1;
export const END_TOKEN = 2;
const HEAD_COUNT = 8;
const HEAD_SIZE = 52;

/** The self-attention cache of a sequence: the first `tokenCount` tokens of one row of `outputs`. */
interface CacheReference {
  outputs: InferenceSession.ReturnType;
  batchIndex: number;
  tokenCount: number;
}

/** The decoder after a sequence of tokens. It is immutable, so a search can branch from it. */
export interface DecoderState {
  /** Unnormalized scores of the next token. */
  logits: Float32Array;
  cache: CacheReference;
}

export interface DecoderStep {
  state: DecoderState;
  token: number;
}

export interface Decoder {
  /** The state after the first `tokenCount` of the forced tokens. */
  getForcedState: (tokenCount: number) => DecoderState;
  /** Runs `steps`, whose states have equal lengths, as one batch: four cost 1.4 times one. */
  appendTokens: (steps: DecoderStep[]) => Promise<DecoderState[]>;
}

/** Encodes `samples` and decodes `forcedTokens` in one run, at an eighth of the cost of one each. */
export type StartDecoding = (samples: Float32Array, forcedTokens: number[]) => Promise<Decoder>;

const EMPTY_CACHE: CacheReference = { outputs: {}, batchIndex: 0, tokenCount: 0 };

/** Takes the graphs that `scripts/convert-moonshine.ts` writes, and frees their weights. */
export async function loadMoonshine(
  files: Pick<ModelFiles, `${'encoder' | 'decoder'}${'Graph' | 'Weights'}`>,
): Promise<StartDecoding> {
  const decoder = await createSession(files.decoderGraph, files.decoderWeights);
  const encoder = await createSession(files.encoderGraph, files.encoderWeights);
  const cacheNames = decoder.inputNames.filter((name) => name.includes('.decoder.'));

  return async (samples, forcedTokens) => {
    const audio = await encoder.run({ input_values: new Tensor(samples, [1, samples.length]) });

    /** `tokens` has one row for each of `caches`. Returns the state after `tokens[index]`. */
    async function runDecoder(
      tokens: number[],
      caches: CacheReference[],
    ): Promise<(index: number) => DecoderState> {
      const rowLength = tokens.length / caches.length;
      const cachedTokenCount = caches[0]?.tokenCount ?? 0;
      const outputs = await decoder.run({
        input_ids: new Tensor('int64', tokens, [caches.length, rowLength]),
        ...audio,
        ...Object.fromEntries(
          cacheNames.map((name) => [name, stackCaches(caches, name, cachedTokenCount)]),
        ),
      });
      const logits = getOutput(outputs, 'logits').data as Float32Array;
      const vocabularySize = logits.length / tokens.length;
      return (index) => ({
        logits: logits.subarray(index * vocabularySize, (index + 1) * vocabularySize),
        cache: {
          outputs,
          batchIndex: Math.floor(index / rowLength),
          tokenCount: cachedTokenCount + (index % rowLength) + 1,
        },
      });
    }

    const getForcedState = await runDecoder([START_TOKEN, ...forcedTokens], [EMPTY_CACHE]);
    const forcedOutputs = getForcedState(0).cache.outputs;
    const isForced = ({ state: { cache }, token }: DecoderStep): boolean =>
      cache.outputs === forcedOutputs && token === forcedTokens[cache.tokenCount - 1];

    return {
      getForcedState,
      async appendTokens(steps) {
        if (steps.every(isForced))
          return steps.map(({ state }) => getForcedState(state.cache.tokenCount));
        const getNextState = await runDecoder(
          steps.map(({ token }) => token),
          steps.map(({ state }) => state.cache),
        );
        return steps.map((_step, index) => getNextState(index));
      },
    };
  };
}

async function createSession(
  graph: Uint8Array,
  weights: Uint8Array<ArrayBuffer>,
): Promise<InferenceSession> {
  const externalData = [{ path: WEIGHTS_PATH, data: weights }];
  const session = await InferenceSession.create(graph, { externalData });
  freeBytes(weights);
  return session;
}

/** Builds the decoder's input `inputName`, of the shape [batch, head, token, channel]. */
function stackCaches(caches: CacheReference[], inputName: string, tokenCount: number): Tensor {
  const headLength = tokenCount * HEAD_SIZE;
  const data = new Float32Array(caches.length * HEAD_COUNT * headLength);
  caches.forEach(({ outputs, batchIndex }, rowIndex) => {
    if (tokenCount === 0) return;
    const source = getOutput(outputs, inputName.replace('past_key_values', 'present'));
    const sourceHeadLength = (source.dims[2] ?? 0) * HEAD_SIZE;
    for (let headIndex = 0; headIndex < HEAD_COUNT; headIndex++) {
      const offset = (batchIndex * HEAD_COUNT + headIndex) * sourceHeadLength;
      const head = (source.data as Float32Array).subarray(offset, offset + headLength);
      data.set(head, (rowIndex * HEAD_COUNT + headIndex) * headLength);
    }
  });
  return new Tensor(data, [caches.length, HEAD_COUNT, tokenCount, HEAD_SIZE]);
}
