import onnxProto, { type onnx } from 'onnx-proto';

const { ModelProto, TensorProto } = onnxProto.onnx;

/** Shape inference reads smaller tensors, so they stay in the graph. */
const MIN_EXTERNAL_BYTE_COUNT = 4096;

export type GraphNode = onnx.INodeProto;

export interface Graph {
  node: GraphNode[];
  initializer: onnx.ITensorProto[];
  input: onnx.IValueInfoProto[];
  output: onnx.IValueInfoProto[];
}

export interface SerializedModel {
  graph: Uint8Array<ArrayBuffer>;
  weights: Uint8Array<ArrayBuffer>;
}

export function parseGraph(model: Uint8Array): Graph {
  return ModelProto.decode(model).graph as Graph;
}

/** Returns a branch of the `If` node that is the whole of `graph`. */
export function getBranch(graph: Graph, branchName: 'then_branch' | 'else_branch'): Graph {
  const branch = graph.node[0]?.attribute?.find(({ name }) => name === branchName)?.g;
  if (!branch) throw new Error(`The first node of graph has no attribute ${branchName}`);
  return branch as Graph;
}

export function declareFloatTensor(name: string): onnx.IValueInfoProto {
  return { name, type: { tensorType: { elemType: TensorProto.DataType.FLOAT } } };
}

/** Keeps only what computes `graph.output` from `graph.input`. Nodes are in topological order. */
function pruneGraph(graph: Graph): Graph {
  const inputNames = new Set(graph.input.map(({ name }) => name));
  const usedNames = new Set(graph.output.map(({ name }) => name));
  const nodes: GraphNode[] = [];
  for (const node of graph.node.toReversed()) {
    if (!node.output?.some((name) => usedNames.has(name) && !inputNames.has(name))) continue;
    nodes.unshift(node);
    for (const name of node.input ?? []) usedNames.add(name);
  }
  return {
    node: nodes,
    initializer: graph.initializer.filter(({ name }) => usedNames.has(name)),
    input: graph.input.filter(({ name }) => usedNames.has(name)),
    output: graph.output,
  };
}

/**
 * Stores the weights as external data at `weightsPath`. The runtime copies embedded weights twice
 * while it parses them, and WebAssembly memory never shrinks.
 */
export function serializeModel(graph: Graph, weightsPath: string): SerializedModel {
  const prunedGraph = pruneGraph(graph);
  const weights: Uint8Array[] = [];
  let offset = 0;
  const initializer = prunedGraph.initializer.map((tensor): onnx.ITensorProto => {
    const { name, dims, dataType, rawData } = tensor;
    if (!rawData || rawData.length < MIN_EXTERNAL_BYTE_COUNT) return tensor;
    const reference = { location: weightsPath, offset, length: rawData.length };
    weights.push(rawData);
    offset += rawData.length;
    return {
      name,
      dims,
      dataType,
      dataLocation: TensorProto.DataLocation.EXTERNAL,
      externalData: Object.entries(reference).map(([key, value]) => ({ key, value: `${value}` })),
    };
  });
  const model = ModelProto.encode({
    irVersion: 8,
    opsetImport: [{ version: 14 }, { domain: 'com.microsoft', version: 1 }],
    graph: { ...prunedGraph, name: weightsPath, initializer },
  });
  return { graph: new Uint8Array(model.finish()), weights: new Uint8Array(Buffer.concat(weights)) };
}
