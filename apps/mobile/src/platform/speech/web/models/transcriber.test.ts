import { FIXED_COMMAND_PHRASES, matchApprovalDecision } from '@voice-coding/voice';
import { expect, test } from 'vitest';
import { createSilence, readClip } from '../../../../../../../dev/speech/clips.ts';
import { loadNodeSpeechModels } from '../../../../../../../dev/speech/node-speech-models.ts';
import { concatenateSamples } from '../audio-format.ts';

const models = await loadNodeSpeechModels();

function transcribeClip(clipName, hints, overrides) {
  const request = {
    samples: concatenateSamples([createSilence(200), readClip(clipName)]),
    hints: {
      vocabulary: [],
      expectsDecision: false,
      expectedPhrases: FIXED_COMMAND_PHRASES,
      ...hints,
    },
    isShortUtterance: true,
    isClearSpeech: true,
    confirmedText: '',
    draftText: '',
    ...overrides,
  };
  return models.transcribe(request, new AbortController().signal);
}

test.each(['approve', 'reject'])('is certain of a clear "%s"', async (word) => {
  const result = await transcribeClip(word, { expectsDecision: true });
  expect(result).toEqual({ transcript: word, isUncertain: false });
});

test.each(['a-probe', 'a-proof', 'a-prune', 'approved'])(
  'gives no certain decision for %s',
  async (clipName) => {
    const result = await transcribeClip(clipName, { expectsDecision: true });
    expect(result.transcript).not.toBe('');
    expect(result.isUncertain ? null : matchApprovalDecision(result.transcript)).toBeNull();
  },
);

test.each([
  ['dont-approve', /^don't approve/i],
  ['approve-it', /^approved? it/i],
  ['stop-the-server', /^stop the server/i],
  ['guess', /^guess/i],
])('does not replace %s with an expected phrase', async (clipName, expectedPattern) => {
  const hints = { expectsDecision: true, expectsConfirmation: true };
  expect((await transcribeClip(clipName, hints)).transcript).toMatch(expectedPattern);
});

test('is uncertain of a decision word that it did not expect', async () => {
  const { transcript, isUncertain } = await transcribeClip('reject');
  expect([matchApprovalDecision(transcript), isUncertain]).toEqual(['reject', true]);
});

test('is certain of a clear "yes"', async () => {
  const result = await transcribeClip('yes', { expectsConfirmation: true });
  expect(result).toEqual({ transcript: expect.stringMatching(/^yes\W?$/i), isUncertain: false });
});

test.each(['', 'Fix the type error in the you', 'Fix those tiger errands in a'])(
  'prefers a term of the lexicon, with the draft %j',
  async (draftText) => {
    const overrides = { isShortUtterance: false, draftText };
    const result = await transcribeClip('fix-the-type-error-in-the-user-service', {}, overrides);
    expect(result.transcript).toBe('Fix the type error in the user service.');
  },
);

test.each([0, 1000])('gives no text for %d ms of silence', async (durationMs) => {
  const overrides = { samples: createSilence(durationMs), isClearSpeech: false };
  const result = await transcribeClip('yes', { expectsDecision: true }, overrides);
  expect(result.transcript).toBe('');
});
