import { expect, test, vi } from 'vitest';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';

const REPLY = 'One. Two. Three. Four. Five. Six.';
const PAUSE_HINT = 'Say "keep reading" to continue.';

/** Returns during "Four.", when the gate has warmed up. The agent is still working. */
async function startReadout({ echoDb = null, ...settings } = {}) {
  const context = await startTestDialogue({ voiceInterruption: true, ...settings });
  const { host, speech, getStatus } = context;
  speech.microphone.setEcho(() => (getStatus().sentence === '' ? null : echoDb));
  host.streamReply('backend', REPLY);
  await vi.advanceTimersByTimeAsync(3200);
  speech.speaker.sentences.length = 0;
  return context;
}

test.each([null, -35])(
  '"stop" ends the readout and not the agent, at echoDb %s',
  async (echoDb) => {
    const { host, getStatus, speech, waitForSpokenSentences } = await startReadout({ echoDb });
    void speech.microphone.say('stop');
    await vi.advanceTimersByTimeAsync(200);
    expect(getStatus().isSpeaking).toBe(false);
    await vi.advanceTimersByTimeAsync(1500);
    expect(await waitForSpokenSentences()).toEqual([
      'Say "stop the agent" to cancel its work too.',
    ]);
    expect(host.getRequests('session.cancel')).toEqual([]);
  },
);

test('the sentence resumes after noise', async () => {
  const { sayAndWait } = await startReadout();
  expect(await sayAndWait('')).toEqual(['Four.', 'Five.', 'Six.']);
});

test.each(['run the tests', 'stop the agent', 'approve'])(
  'a short "%s" only pauses the readout',
  async (text) => {
    const { host, sayAndWait, getSentTexts } = await startReadout();
    expect(await sayAndWait(text)).toEqual([PAUSE_HINT]);
    expect([...getSentTexts(), ...host.getRequests('session.cancel')]).toEqual([]);
    expect(await sayAndWait('keep reading')).toEqual(['Four.', 'Five.', 'Six.']);
  },
);

test('longer speech is sent if there is no echo', async () => {
  const { say, getSentTexts, getStatus } = await startReadout();
  await say('use a map instead', 1500);
  expect(getSentTexts()).toEqual(['use a map instead']);
  expect(getStatus().hasPausedReadout).toBe(true);
});

test('a longer command is confirmed, since its first word may have been blocked', async () => {
  const { host, say, waitForSpokenSentences } = await startReadout();
  await say('stop the agent', 1500);
  expect((await waitForSpokenSentences())[0]).toMatch(/^Did you mean/);
  expect(host.getRequests('session.cancel')).toEqual([]);
});

test('longer speech goes to the draft if there is echo', async () => {
  const { host, say, getSentTexts, waitForSpokenSentences } = await startReadout({ echoDb: -35 });
  await say('use a map instead', 1500);
  expect(await waitForSpokenSentences()).toEqual([
    'What you were saying is in the draft.',
    PAUSE_HINT,
  ]);
  expect(getSentTexts()).toEqual([]);
  expect(host.drafts.texts.getState().get('backend')).toBe('use a map instead');
});

test('the echo alone pauses nothing', async () => {
  const { waitForSpokenSentences } = await startReadout({ echoDb: -10 });
  expect(await waitForSpokenSentences()).toEqual(['Five.', 'Six.']);
});

test('an echo that becomes louder restarts one sentence twice, and is then learned', async () => {
  const { speech, getStatus } = await startReadout({ echoDb: -40 });
  speech.microphone.setEcho(() => (getStatus().sentence === '' ? null : -15));
  await vi.advanceTimersByTimeAsync(15_000);
  const sentences = speech.speaker.sentences.map(({ text }) => text);
  expect(sentences).toEqual(['Four.', 'Four.', 'Five.', 'Six.']);
});

test.each([
  ['with the setting off', ({ settings }) => settings.setState({ voiceInterruption: false })],
  ['on a phone’s loudspeaker', ({ speech }) => speech.media.setAudioRoute('loudspeaker')],
  ['while an approval waits', ({ host }) => host.requestApproval('backend')],
  ['while a question waits', ({ host }) => host.askQuestion('backend', { labels: ['A', 'B'] })],
])('the microphone stays muted %s', async (_name, changeState) => {
  const context = await startReadout();
  expect(context.speech.microphone.getCaptureHints()).not.toBeNull();
  changeState(context);
  while (context.getStatus().isSpeaking) {
    expect(context.speech.microphone.getCaptureHints()).toBeNull();
    await vi.advanceTimersByTimeAsync(100);
  }
});
