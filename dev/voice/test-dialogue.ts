import { systemClock } from '@voice-coding/protocol';
import {
  startDialogue,
  type BackgroundSupport,
  type Dialogue,
  type DialoguePorts,
  type DialogueSettings,
  type SessionNotification,
  type VoiceStatus,
} from '@voice-coding/voice';
import { onTestFinished, vi } from 'vitest';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { observeHosts } from '../../apps/mobile/src/services/observe-hosts.ts';
import {
  createScriptedSpeech,
  type ScriptedSpeech,
} from '../mobile/scripted-speech/scripted-speech.ts';
import { createFakeHost, type FakeHost } from './fake-host.ts';
import { DEFAULT_SETTINGS } from './records.ts';

const SENTENCE_DURATION_MS = 1000;
const TIME_STEP_MS = 10;

interface TestDialogue {
  dialogue: Dialogue;
  ports: DialoguePorts;
  /** Has the sessions "backend", which is visible, and "docs". */
  host: FakeHost;
  speech: ScriptedSpeech;
  settings: StoreApi<DialogueSettings>;
  /** Those that are posted and not withdrawn. */
  notifications: Set<SessionNotification>;
  getStatus: () => VoiceStatus;
  addHost: (id: string) => FakeHost;
  showSession: (sessionId: string | null) => void;
  setForeground: (isForeground: boolean) => void;
  /** Advances the clock until the utterance has been handled. */
  say: (text: string, durationMs?: number) => Promise<void>;
  /** Advances the clock until the microphone opens, and returns the sentences since the last call. */
  waitForSpokenSentences: () => Promise<string[]>;
  /** `say`, then `waitForSpokenSentences`. */
  sayAndWait: (text: string) => Promise<string[]>;
  getSentTexts: () => string[];
}

/** Runs the dialogue on the scripted engines, the real endpointer and Vitest's virtual clock. */
export async function startTestDialogue(
  initialSettings?: Partial<DialogueSettings>,
  backgroundSupport: BackgroundSupport = 'phone',
): Promise<TestDialogue> {
  vi.useFakeTimers();
  const speech = createScriptedSpeech(systemClock, backgroundSupport);
  const notifications = new Set<SessionNotification>();
  speech.configure({ sentenceDurationMs: SENTENCE_DURATION_MS });
  const hosts = createStore<ReadonlyMap<string, FakeHost>>(() => new Map());
  const isForeground = createStore(() => true);
  const settings = createStore<DialogueSettings>(() => ({
    ...DEFAULT_SETTINGS,
    ...initialSettings,
  }));

  function addHost(id: string): FakeHost {
    const addedHost = createFakeHost(id);
    hosts.setState(new Map(hosts.getState()).set(id, addedHost), true);
    return addedHost;
  }

  function showSession(sessionId: string | null): void {
    dialogue.dispatch({
      type: 'sessionShown',
      session: sessionId === null ? null : { hostId: host.id, sessionId },
    });
  }

  async function advanceUntil(isDone: () => boolean): Promise<void> {
    await vi.advanceTimersByTimeAsync(0);
    while (!isDone()) await vi.advanceTimersByTimeAsync(TIME_STEP_MS);
  }

  async function say(text: string, durationMs?: number): Promise<void> {
    let hasEnded = false;
    void speech.microphone.say(text, durationMs).then(() => (hasEnded = true));
    await advanceUntil(() => hasEnded);
  }

  async function waitForSpokenSentences(): Promise<string[]> {
    await advanceUntil(() => !dialogue.status.getState().isSpeaking);
    return speech.speaker.sentences.splice(0).map(({ text }) => text);
  }

  const host = addHost('Desk');
  host.emit({
    type: 'project.update',
    project: { id: 'project', name: 'shop', path: '/project', active: true },
  });
  host.updateSession('backend');
  host.updateSession('docs');
  const ports: DialoguePorts = {
    engines: { ...speech.engines, outputLatencyMs: 400 },
    clock: systemClock,
    hosts,
    attachToHosts: (attach) => observeHosts({ hosts }, attach),
    settings,
    isForeground,
    screen: { showSession: vi.fn(), selectTab: vi.fn(), setReviewFocus: vi.fn() },
    diffs: { parseDiff: vi.fn(), readHunks: vi.fn() },
    sendMessage(_hostId, message) {
      const result = host.outbox.send(message);
      return result.ok ? { messageId: result.entry.id } : { refusal: result.reason };
    },
    postNotification(notification) {
      notifications.add(notification);
      return () => void notifications.delete(notification);
    },
    setSpeechRate: (speechRate) => settings.setState({ speechRate }),
    getErrorText: String,
  };
  const dialogue = startDialogue(ports);
  onTestFinished(() => {
    dialogue.dispose();
    vi.useRealTimers();
  });
  showSession('backend');
  await vi.advanceTimersByTimeAsync(1000);

  return {
    dialogue,
    ports,
    host,
    speech,
    settings,
    notifications,
    addHost,
    showSession,
    say,
    waitForSpokenSentences,
    getStatus: dialogue.status.getState,
    setForeground: isForeground.setState,
    sayAndWait: (text) => say(text).then(waitForSpokenSentences),
    getSentTexts: () =>
      host.getRequests('user.message').map((input) => (input as { text: string }).text),
  };
}
