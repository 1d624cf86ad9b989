import { env, type InferenceSession, type Tensor } from 'onnxruntime-web/wasm';

/** A `threadCount` above 1 requires cross-origin isolation; the caller's bundle runs in each thread. */
export function configureRuntime(wasmBinary: Uint8Array, threadCount = 1): void {
  env.wasm.wasmBinary = wasmBinary;
  env.wasm.numThreads = threadCount;
  env.logLevel = 'error';
}

export function getOutput(outputs: InferenceSession.ReturnType, outputName: string): Tensor {
  const tensor = outputs[outputName];
  if (!tensor) throw new Error(`Model has no output named ${outputName}`);
  return tensor;
}
