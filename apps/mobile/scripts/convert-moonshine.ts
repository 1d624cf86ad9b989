import { WEIGHTS_PATH } from '../src/platform/speech/web/speech-assets.ts';
import {
  declareFloatTensor,
  getBranch,
  parseGraph,
  serializeModel,
  type GraphNode,
  type SerializedModel,
} from './onnx-graph.ts';

const EMBEDDING = 'model.decoder.embed_tokens.weight';
const CROSS_ATTENTION_CACHE = /^past_key_values\.\d+\.encoder\./;

/** The published projection needs the embedding as 32-bit floats. */
const QUANTIZED_OUTPUT_PROJECTION: GraphNode = {
  domain: 'com.microsoft',
  opType: 'DynamicQuantizeMatMul',
  input: [
    '/model/decoder/norm/Mul_output_0',
    `${EMBEDDING}_transposed_quantized`,
    `${EMBEDDING}_merged_0_scale`,
    `${EMBEDDING}_merged_0_zero_point`,
  ],
  output: ['logits'],
};

/**
 * The published decoder has one branch for the first token and one for the rest, and the runtime
 * keeps a copy of all weights for each. This keeps the second branch only, and moves what the first
 * adds, the keys and values of cross-attention, into the encoder. No weight changes.
 */
export function convertMoonshine(
  encoderModel: Uint8Array,
  decoderModel: Uint8Array,
): Record<'encoder' | 'decoder', SerializedModel> {
  const encoder = parseGraph(encoderModel);
  const decoder = parseGraph(decoderModel);
  const firstStep = getBranch(decoder, 'else_branch');
  const laterStep = getBranch(decoder, 'then_branch');
  const cacheNames = decoder.input
    .map(({ name }) => name ?? '')
    .filter((name) => CROSS_ATTENTION_CACHE.test(name));

  const encoderGraph = {
    node: [
      ...encoder.node,
      createAlias('last_hidden_state', 'encoder_hidden_states'),
      // The keys and values read only the batch size from the shape of the tokens' tensors.
      ...firstStep.node.map((node) =>
        node.opType === 'Shape' ? { ...node, input: ['encoder_hidden_states'] } : node,
      ),
      ...cacheNames.map((name) => createAlias(name.replace('past_key_values', 'present'), name)),
    ],
    initializer: [...encoder.initializer, ...decoder.initializer],
    input: encoder.input,
    output: cacheNames.map(declareFloatTensor),
  };
  const decoderGraph = {
    node: laterStep.node.map((node) =>
      node.output?.includes('logits') ? QUANTIZED_OUTPUT_PROJECTION : node,
    ),
    initializer: decoder.initializer,
    input: decoder.input,
    output: decoder.output.filter(({ name }) => !name?.includes('.encoder.')),
  };
  return {
    encoder: serializeModel(encoderGraph, WEIGHTS_PATH),
    decoder: serializeModel(decoderGraph, WEIGHTS_PATH),
  };
}

function createAlias(tensorName: string, alias: string): GraphNode {
  return { opType: 'Identity', input: [tensorName], output: [alias] };
}
