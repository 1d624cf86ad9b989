import { systemClock } from '@voice-coding/protocol';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createScriptedRecognizer } from '../../../../dev/mobile/scripted-speech/scripted-recognizer.ts';
import { FRAME_TIMEOUT_MS, TRANSCRIPT_TIMEOUT_MS } from './supervise-recognizer.ts';
import { createUtteranceListener } from './utterance-listener.ts';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

const advanceTime = (durationMs) => vi.advanceTimersByTimeAsync(durationMs);

/** `wrapCapture` replaces `startCapture`, and receives the scripted one as its first argument. */
async function startListener(wrapCapture = (startCapture, ...rest) => startCapture(...rest)) {
  const { recognizer, microphone } = createScriptedRecognizer(systemClock);
  const events = [];
  const onEvent = vi.fn((event) => events.push(event));
  const open = vi.fn(recognizer.open);
  const listener = createUtteranceListener({
    recognizer: { open, startCapture: (...rest) => wrapCapture(recognizer.startCapture, ...rest) },
    clock: systemClock,
    settings: { language: 'en-US', sensitivity: 'medium', vocabulary: [], expectsDecision: false },
    onEvent,
  });
  listener.start();
  await advanceTime(0);
  const getSummary = () =>
    events
      .filter(({ type }) => !['level', 'onset', 'partial'].includes(type))
      .map((e) => e.utterance?.transcript ?? e.reason ?? e.availability?.status ?? e.type);
  const say = async (text, durationMs = 400) => {
    void microphone.say(text, durationMs);
    await advanceTime(durationMs + 1000);
  };
  return { listener, microphone, events, onEvent, open, getSummary, say };
}

test('reports the onset, partial transcripts and the utterance', async () => {
  const { events, say } = await startListener();
  await say('run the tests', 900);
  expect(events.filter(({ type }) => type !== 'level')).toEqual([
    { type: 'availability', availability: { status: 'ready' } },
    { type: 'onset', isActive: true },
    { type: 'speechStart', startedAt: 100 },
    ...['run', 'run the', 'run the tests'].map((transcript) => ({ type: 'partial', transcript })),
    {
      type: 'utterance',
      utterance: {
        transcript: 'run the tests',
        startedAt: 100,
        endedAt: 1000,
        isStartClipped: false,
        isUncertain: false,
      },
    },
  ]);
});

test('passes on that the recognizer is uncertain', async () => {
  const { microphone, events } = await startListener();
  void microphone.sayUnclearly('approve');
  await advanceTime(1400);
  expect(events.flatMap(({ utterance }) => utterance ?? [])).toMatchObject([
    { transcript: 'approve', isUncertain: true },
  ]);
});

test('withdraws the onset of a burst under 200 ms', async () => {
  const { events, getSummary, say } = await startListener();
  await say('', 100);
  expect(events.flatMap(({ isActive }) => isActive ?? [])).toEqual([true, false]);
  expect(getSummary()).toEqual(['ready']);
});

test.each(['', ' . ', 'Um.', 'uh, hmm…', 'Oh!'])('discards %j as noise', async (text) => {
  const { getSummary, say } = await startListener();
  await say(text);
  expect(getSummary()).toEqual(['ready', 'speechStart', 'noise']);
});

test.each(['Um, stop.', 'umbrella', 'Uh-huh.', '测试'])('keeps %j', async (text) => {
  const { getSummary, say } = await startListener();
  await say(text);
  expect(getSummary().at(-1)).toBe(text);
});

test('reports the words so far when stopped during speech', async () => {
  const { listener, microphone, events } = await startListener();
  void microphone.say('delete the old files', 2000);
  await advanceTime(1700);
  listener.stop();
  expect(events).toContainEqual({
    type: 'discarded',
    reason: 'interrupted',
    transcript: 'delete the old',
  });
  await advanceTime(1);
  expect(vi.getTimerCount()).toBe(0);
});

test('ignores a result that arrives after muting', async () => {
  const { listener, microphone, getSummary, say } = await startListener();
  listener.setMuted(true);
  expect(microphone.getCaptureHints()).toBeNull();
  listener.setMuted(false);
  microphone.emitLateTranscript('approve');
  await advanceTime(2000);
  await say('next');
  expect(getSummary()).toEqual(['ready', 'speechStart', 'next']);
});

test('applies new hints at once in silence, and after the utterance during speech', async () => {
  const { listener, microphone, getSummary } = await startListener();
  listener.updateSettings({ vocabulary: ['parseHeader'] });
  expect(microphone.getCaptureHints().vocabulary).toEqual(['parseHeader']);

  void microphone.say('rename the module', 1000);
  await advanceTime(150);
  listener.updateSettings({ expectsDecision: true });
  expect(microphone.getCaptureHints().expectsDecision).toBe(false);
  await advanceTime(2000);
  expect(microphone.getCaptureHints().expectsDecision).toBe(true);
  expect(getSummary()).toEqual(['ready', 'speechStart', 'rename the module']);
});

test('keeps utterances in order when recognition is slower than the next utterance', async () => {
  const delaysMs = [5000, 0];
  const { getSummary, onEvent, say } = await startListener((startCapture, ...rest) => {
    const capture = startCapture(...rest);
    const delayTranscript = (text) =>
      new Promise((resolve) => setTimeout(resolve, delaysMs.shift(), text));
    return { ...capture, finish: (speech) => capture.finish(speech).then(delayTranscript) };
  });
  await say('one');
  await say('two');
  await advanceTime(5000);
  expect(getSummary()).toEqual(['ready', 'speechStart', 'one', 'speechStart', 'two']);
  expect(onEvent.mock.calls.filter(([event]) => event.utterance)).toMatchObject([
    [{ utterance: { transcript: 'one' } }, { hasNext: true }],
    [{ utterance: { transcript: 'two' } }, { hasNext: false }],
  ]);
});

test.each([
  [200, ['run the tests again']],
  [600, ['run the tests', 'speechStart', 'again']],
])('keeps a word that is recognized %i ms into an early end', async (delayMs, expectedSummary) => {
  const { listener, getSummary, say } = await startListener((startCapture, hints, emit) =>
    startCapture(hints, (event) =>
      event.transcript?.endsWith('again') ? setTimeout(emit, delayMs, event) : emit(event),
    ),
  );
  listener.updateSettings({ canEndEarly: () => true });
  await say('run the tests again');
  expect(getSummary()).toEqual(['ready', 'speechStart', ...expectedSummary]);
});

test('does not deliver again when the recognizer revises words after an early end', async () => {
  let emitEvent;
  const { listener, microphone, getSummary } = await startListener((startCapture, hints, emit) =>
    startCapture(hints, (emitEvent = emit)),
  );
  listener.updateSettings({ canEndEarly: () => true });
  void microphone.say('fix the tight air', 400);
  await advanceTime(1100);
  emitEvent({ type: 'transcript', transcript: 'fix the TypeScript error' });
  await advanceTime(2000);
  expect(getSummary()).toEqual(['ready', 'speechStart', 'fix the tight air']);
});

test('does not end early on the outdated transcript of a batch engine', async () => {
  let isCurrent = false;
  const { listener, microphone, getSummary } = await startListener((startCapture, ...rest) => ({
    ...startCapture(...rest),
    isTranscriptCurrent: () => isCurrent,
  }));
  listener.updateSettings({ canEndEarly: () => true });
  void microphone.say('run the tests', 400);
  await advanceTime(1100);
  expect(getSummary().at(-1)).toBe('speechStart');
  isCurrent = true;
  await advanceTime(50);
  expect(getSummary().at(-1)).toBe('run the tests');
});

test('stays suspended for the duration of a call, with backoff, then resumes', async () => {
  let isInCall = false;
  const { microphone, open, getSummary, say } = await startListener((startCapture, hints, emit) => {
    if (isInCall) setTimeout(emit, 10, { type: 'failure' });
    return startCapture(hints, emit);
  });
  isInCall = true;
  microphone.failCapture();
  await advanceTime(60_000);
  expect(getSummary()).toEqual(['ready', 'suspended']);
  expect(open.mock.calls.length).toBeLessThan(25);

  isInCall = false;
  await advanceTime(5000);
  await say('continue');
  expect(getSummary()).toEqual(['ready', 'suspended', 'ready', 'speechStart', 'continue']);
});

test('reports each change of the suspension cause', async () => {
  const { microphone, events } = await startListener();
  for (const cause of ['failure', 'interruption', 'failure']) {
    microphone.setAvailability({ status: 'suspended', cause });
    await advanceTime(10_000);
  }
  expect(events.flatMap(({ availability }) => availability?.cause ?? [])).toEqual([
    'failure',
    'interruption',
    'failure',
  ]);
});

test('reports a download that resumes after a failure once it makes progress', async () => {
  const { microphone, getSummary } = await startListener();
  microphone.failCapture();
  microphone.setAvailability({ status: 'loading', progress: 0 });
  await advanceTime(1000);
  expect(getSummary()).toEqual(['ready', 'suspended']);
  microphone.setAvailability({ status: 'loading', progress: 0.5 });
  microphone.setAvailability({ status: 'ready' });
  expect(getSummary()).toEqual(['ready', 'suspended', 'loading', 'ready']);
});

test('reopens a recognizer whose frames stop', async () => {
  let isHung = false;
  const { open, getSummary, say } = await startListener((startCapture, hints, emit) =>
    startCapture(hints, (event) => isHung || emit(event)),
  );
  await advanceTime(100);
  isHung = true;
  await advanceTime(FRAME_TIMEOUT_MS);
  isHung = false;
  await advanceTime(500);
  await say('hello');
  expect(open).toHaveBeenCalledTimes(2);
  expect(getSummary()).toEqual(['ready', 'suspended', 'ready', 'speechStart', 'hello']);
});

test('keeps the partial transcript when the final one never arrives', async () => {
  const { events, open, say } = await startListener((startCapture, ...rest) => {
    const capture = startCapture(...rest);
    const finish = () => capture.finish().then(() => Promise.withResolvers().promise);
    return { ...capture, finish };
  });
  await say('run the tests');
  await advanceTime(TRANSCRIPT_TIMEOUT_MS + 1000);
  expect(events).toContainEqual({
    type: 'discarded',
    reason: 'interrupted',
    transcript: 'run the tests',
  });
  expect(open).toHaveBeenCalledTimes(2);
});
