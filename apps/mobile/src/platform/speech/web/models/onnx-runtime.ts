import { env, type InferenceSession, type Tensor } from 'onnxruntime-web/wasm';

export function configureRuntime(wasmBinary: Uint8Array): void {
  env.wasm.wasmBinary = wasmBinary;
  // More threads need cross-origin isolation.
  env.wasm.numThreads = 1;
  env.logLevel = 'error';
}

export function getOutput(outputs: InferenceSession.ReturnType, outputName: string): Tensor {
  const tensor = outputs[outputName];
  if (!tensor) throw new Error(`Model has no output named ${outputName}`);
  return tensor;
}
