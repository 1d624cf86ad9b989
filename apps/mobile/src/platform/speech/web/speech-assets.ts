/** Written by `scripts/build-speech-assets.ts` and served with the web app. */
export const SPEECH_ASSET_PATH = '/speech/';
export const MODEL_MANIFEST_NAME = 'models.json';
/** The name by which a graph refers to its external weights. */
export const WEIGHTS_PATH = 'weights';

export type CarrierFileName = `${'thenClickOn' | 'clickOnThe' | 'button' | 'andThenSelect'}Carrier`;

type ModelFileName =
  'runtime' | 'silero' | `${'encoder' | 'decoder'}${'Graph' | 'Weights'}` | CarrierFileName;

export type ModelFiles = Record<ModelFileName, Uint8Array<ArrayBuffer>>;

/** A byte range of a model file. `path` contains a hash of the content. */
export interface ModelChunk {
  path: string;
  byteCount: number;
}

export type ModelManifest = Record<ModelFileName, ModelChunk[]>;

/** Detaches the buffer of `bytes`. An idle worker may not collect it for minutes. */
export function freeBytes(bytes: Uint8Array<ArrayBuffer>): void {
  bytes.buffer.transfer(0);
}
