import tokenizer from 'llama-tokenizer-js';
import { normalizePeak, SAMPLE_RATE } from '../audio-format.ts';
import type { ModelFiles } from '../speech-assets.ts';
import type { TranscriptionRequest } from '../speech-models.ts';
import { END_TOKEN, findBestToken, loadMoonshine } from './moonshine.ts';
import { serializeCalls } from './onnx-runtime.ts';

/** `shouldContinue` is awaited before each inference step; false ends the transcript there. */
export type Transcriber = (
  request: TranscriptionRequest,
  shouldContinue: () => Promise<boolean>,
) => Promise<string>;

/** Higher ids are control tokens that the tokenizer does not know. */
const TEXT_TOKEN_COUNT = 32_000;
/** Limits the output when the model repeats itself. */
const MAX_TOKENS_PER_SECOND = 6.5;

export async function loadTranscriber(
  files: Pick<ModelFiles, 'encoder' | 'decoder' | 'carrier'>,
): Promise<Transcriber> {
  const startDecoding = await loadMoonshine(files.encoder, files.decoder);

  const transcribe: Transcriber = async ({ samples }, shouldContinue) => {
    if (!(await shouldContinue())) return '';
    const maxTokenCount = Math.ceil((MAX_TOKENS_PER_SECOND * samples.length) / SAMPLE_RATE) + 4;
    const tokens: number[] = [];
    let state = await startDecoding(normalizePeak(samples, 0.7), []);
    while (tokens.length < maxTokenCount && (await shouldContinue())) {
      const token = findBestToken(state.logits);
      if (token === END_TOKEN) break;
      tokens.push(token);
      state = await state.appendToken(token);
    }
    return tokenizer
      .decode(
        tokens.filter((token) => token < TEXT_TOKEN_COUNT),
        false,
      )
      .trim();
  };

  // The first run is many times slower than the rest.
  await transcribe({ samples: new Float32Array(SAMPLE_RATE), expectsDecision: false }, () =>
    Promise.resolve(true),
  );
  return serializeCalls(transcribe);
}
