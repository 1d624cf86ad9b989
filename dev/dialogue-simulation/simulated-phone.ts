import type { Dispose } from '@voice-coding/protocol';
import {
  createPlayback,
  startDialogue,
  type DialogueSettings,
  type MediaButton,
  type Playback,
  type PlaybackResult,
  type SessionNotification,
} from '@voice-coding/voice';
import { createStore } from 'zustand/vanilla';
import {
  createScriptedMedia,
  type ScriptedMedia,
} from '../mobile/scripted-speech/scripted-media.ts';
import type { SeededRandom } from '../simulation/seeded-random.ts';
import type { VirtualClock } from '../simulation/virtual-clock.ts';
import { createHostClient, type HostClient } from '../voice/host-client.ts';
import { DEFAULT_SETTINGS } from '../voice/records.ts';
import type { Observer, Tap, SystemProbe } from './observations.ts';
import type { SimulatedLink } from './simulated-link.ts';
import { createSimulatedMicrophone, type SimulatedMicrophone } from './simulated-microphone.ts';

const HOST_ID = 'desk';
const SOUND_DURATION_MS = 200;
const OUTPUT_LATENCY_MS = 300;
/** Longer than the timeout of any sentence. */
const HANG_DURATION_MS = 60_000;

export type SynthesisFault = 'failed' | 'stopped' | 'hang';

/** The real dialogue, stores and outbox, with a speaker, a microphone and a screen. */
export interface SimulatedPhone extends Pick<
  SystemProbe,
  'getSettings' | 'hasSpokenOutput' | 'getDeviceState' | 'getShownSessionId'
> {
  host: HostClient;
  microphone: SimulatedMicrophone;
  media: ScriptedMedia;
  pressButton: (button: MediaButton) => void;
  openNotification: (notification: SessionNotification) => void;
  showSession: (sessionId: string | null) => void;
  tap: (tap: Tap) => void;
  setForeground: (isForeground: boolean) => void;
  updateSettings: (changes: Partial<DialogueSettings>) => void;
  /** Each of `faults` applies to one of the next sentences. */
  setSynthesisFaults: (faults: SynthesisFault[]) => void;
}

export function startSimulatedPhone(
  { channel, connection }: SimulatedLink,
  clock: VirtualClock,
  random: SeededRandom,
  observe: Observer,
): SimulatedPhone {
  const host = createHostClient({ id: HOST_ID, channel, connection }, clock, random);
  const microphone = createSimulatedMicrophone(clock, observe, {
    isPlaying: () => isPlaying,
    hasEcho: random.getBoolean(0.5),
  });
  const media = createScriptedMedia('phone');
  const notifications = new Set<SessionNotification>();
  const isForeground = createStore(() => true);
  const settings = createStore<DialogueSettings>(() => ({
    ...DEFAULT_SETTINGS,
    readouts: random.getBoolean(0.88),
    briefReadouts: random.getBoolean(0.6),
    quickReplies: random.getBoolean(0.3),
    voiceInterruption: random.getBoolean(0.5),
    backgroundRunning: random.getBoolean(0.6),
    speaksOnLoudspeaker: random.getBoolean(0.2),
  }));
  const hasVoice = random.getBoolean(0.96);
  const sentenceDurationMs = random.pickItem([500, 1200, 1200, 5000, 9000]) ?? 0;
  const hasSpokenOutput = (): boolean => hasVoice && settings.getState().readouts;
  let isPlaying = false;
  let isOpeningNotification = false;
  let synthesisFaults: SynthesisFault[] = [];
  let shownSessionId: string | null = null;
  let closeSession: Dispose | undefined;

  function startPlayback(text: string, result: PlaybackResult, durationMs: number): Playback {
    isPlaying = true;
    observe({ type: 'playbackStarted', text });
    return createPlayback((settle) => {
      const cancelTimer = clock.setTimeout(() => {
        isPlaying = false;
        observe({ type: 'playbackEnded', text, result });
        settle(result);
      }, durationMs);
      return () => {
        cancelTimer();
        isPlaying = false;
        observe({ type: 'playbackEnded', text, result: 'stopped' });
      };
    });
  }

  function speakSentence(text: string): Playback {
    if (!hasVoice)
      return createPlayback((settle) => clock.setTimeout(() => settle('noOfflineVoice'), 0));
    const fault = synthesisFaults.shift();
    if (fault === 'hang') return startPlayback(text, 'failed', HANG_DURATION_MS);
    return startPlayback(
      text,
      fault ?? 'completed',
      Math.min(sentenceDurationMs, 4000 + text.length * 100),
    );
  }

  function setShownSession(sessionId: string | null, cause: 'touch' | 'voice' | 'deletion'): void {
    if (sessionId === shownSessionId) return;
    shownSessionId = sessionId;
    observe({ type: 'sessionShown', sessionId, cause });
    closeSession?.();
    closeSession = sessionId === null ? undefined : host.stores.openSession(sessionId);
  }

  function discardMessage(messageId: string): void {
    observe({ type: 'messageDiscarded', messageId });
    host.outbox.discard(messageId);
  }

  host.stores.sessions.subscribe((sessions) => {
    if (shownSessionId !== null && !sessions.has(shownSessionId)) setShownSession(null, 'deletion');
  });
  const observedHost = { ...host, outbox: { ...host.outbox, discard: discardMessage } };
  const dialogue = startDialogue({
    engines: {
      recognizer: microphone.recognizer,
      synthesizer: {
        speak: speakSentence,
        listVoices: (language) =>
          Promise.resolve(hasVoice ? [{ id: 'voice', name: 'Voice', language }] : []),
      },
      soundPlayer: { play: (name) => startPlayback(`<${name}>`, 'completed', SOUND_DURATION_MS) },
      media,
      outputLatencyMs: OUTPUT_LATENCY_MS,
      keepScreenAwake: () => () => undefined,
    },
    clock,
    settings,
    isForeground,
    hosts: createStore(() => new Map([[HOST_ID, observedHost]])),
    attachToHosts: (attach) => attach(observedHost),
    screen: {
      showSession: ({ sessionId }) =>
        setShownSession(sessionId, isOpeningNotification ? 'touch' : 'voice'),
      selectTab: () => undefined,
      setReviewFocus: () => undefined,
    },
    diffs: { parseDiff: () => [], readHunks: () => Promise.resolve([]) },
    sendMessage(_hostId, message) {
      const result = host.outbox.send(message);
      if (!result.ok) return { refusal: 'The outbox is full.' };
      const messageId = result.entry.id;
      observe({
        type: 'messageSubmitted',
        sessionId: message.sessionId,
        text: message.text,
        messageId,
      });
      return { messageId };
    },
    postNotification(notification) {
      notifications.add(notification);
      observe({
        type: 'deviceChanged',
        change: `notification ${notification.title}: ${notification.body}`,
      });
      return () => void notifications.delete(notification);
    },
    setSpeechRate: (speechRate) => settings.setState({ speechRate }),
    getErrorText: () => 'That failed.',
  });

  let lastScreenText = '';
  function readScreen(): void {
    const { request, followUpQuestion: question } = dialogue.status.getState();
    const requestId = request && !request.isDismissed ? request.id : null;
    const screenText = hasSpokenOutput() ? '' : `${requestId} ${question}`;
    if (screenText !== '' && screenText !== lastScreenText)
      observe({ type: 'screenRead', requestId, question });
    lastScreenText = screenText;
  }
  dialogue.status.subscribe(readScreen);
  settings.subscribe(readScreen);

  return {
    host,
    microphone,
    media,
    hasSpokenOutput,
    getDeviceState: () => ({
      isForeground: isForeground.getState(),
      isCapturing: microphone.isCapturing(),
      audioRoute: media.getAudioRoute(),
      notifications: [...notifications],
    }),
    pressButton(button) {
      if (media.hasSession()) observe({ type: 'buttonPressed', button });
      media.pressButton(button);
    },
    openNotification({ session }) {
      observe({ type: 'tapped', tap: 'notificationOpened' });
      isOpeningNotification = true;
      dialogue.dispatch({ type: 'notificationOpened', session });
      isOpeningNotification = false;
    },
    getSettings: settings.getState,
    getShownSessionId: () => shownSessionId,
    showSession(sessionId) {
      setShownSession(sessionId, 'touch');
      dialogue.dispatch({
        type: 'sessionShown',
        session: sessionId === null ? null : { hostId: HOST_ID, sessionId },
      });
    },
    tap(tap) {
      observe({ type: 'tapped', tap });
      dialogue.dispatch({ type: tap });
    },
    setForeground(value) {
      if (value === isForeground.getState()) return;
      observe({ type: 'deviceChanged', change: value ? 'foreground' : 'background' });
      isForeground.setState(value);
    },
    updateSettings(changes) {
      observe({ type: 'deviceChanged', change: JSON.stringify(changes) });
      settings.setState(changes);
    },
    setSynthesisFaults(faults) {
      synthesisFaults = faults;
    },
  };
}
