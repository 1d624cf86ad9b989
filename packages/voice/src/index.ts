export type * from './endpointing/listener-types.ts';
export type * from './engines/speech-engines.ts';
export type * from './engines/speech-recognizer.ts';
export type * from './engines/speech-synthesizer.ts';
