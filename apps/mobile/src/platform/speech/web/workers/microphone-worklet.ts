import type { AudioFrame } from '../audio-format.ts';

// The DOM library does not declare the globals of an audio worklet.
declare const AudioWorkletProcessor: new () => { port: MessagePort };
declare function registerProcessor(name: string, processor: typeof AudioWorkletProcessor): void;

/** About 11 ms at the usual sample rates. */
const CHUNK_SAMPLE_COUNT = 512;

/** Posts the input in chunks. They are dated here, where a busy main thread cannot delay them. */
class MicrophoneProcessor extends AudioWorkletProcessor {
  readonly #samples = new Float32Array(CHUNK_SAMPLE_COUNT);
  #sampleCount = 0;

  process(inputs: Float32Array[][]): boolean {
    for (const sample of inputs[0]?.[0] ?? []) {
      this.#samples[this.#sampleCount++] = sample;
      if (this.#sampleCount < CHUNK_SAMPLE_COUNT) continue;
      this.#sampleCount = 0;
      this.port.postMessage({ samples: this.#samples, endedAt: Date.now() } satisfies AudioFrame);
    }
    return true;
  }
}

registerProcessor('microphone', MicrophoneProcessor);
