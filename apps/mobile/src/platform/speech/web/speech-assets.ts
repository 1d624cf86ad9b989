/** Written by `scripts/build-speech-assets.ts` and served with the web app. */
export const SPEECH_ASSET_PATH = '/speech/';
export const MODEL_MANIFEST_NAME = 'models.json';
/** The name by which a graph refers to its external weights. */
export const WEIGHTS_PATH = 'weights';

export type ModelFileName =
  | 'runtime'
  | 'silero'
  | `${'encoder' | 'decoder'}${'Graph' | 'Weights'}`
  | `${'male' | 'female'}Carrier`
  | 'femaleCarrierSuffix';

export type ModelFiles = Record<ModelFileName, Uint8Array<ArrayBuffer>>;

/** A byte range of a model file. `path` contains a hash of the content. */
export interface ModelChunk {
  path: string;
  byteCount: number;
}

export type ModelManifest = Record<ModelFileName, ModelChunk[]>;
