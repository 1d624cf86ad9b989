import { systemClock } from '@voice-coding/protocol';
import {
  INITIAL_CONVERSATION_STATUS,
  startConversation,
  type Conversation,
  type ConversationSettings,
  type ConversationStatus,
} from '@voice-coding/voice';
import { onTestFinished, vi } from 'vitest';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { observeHosts } from '../../apps/mobile/src/services/observe-hosts.ts';
import type { ConversationPorts, SessionKey } from '../../packages/voice/src/conversation/ports.ts';
import {
  createScriptedSpeech,
  type ScriptedSpeech,
} from '../mobile/scripted-speech/scripted-speech.ts';
import { createFakeHost, type FakeHost } from './fake-host.ts';

const SENTENCE_DURATION_MS = 1000;
const TIME_STEP_MS = 10;

type SheetState = ReturnType<ConversationPorts['screen']['approvalSheet']['getState']>;

interface TestConversation {
  conversation: Conversation;
  ports: ConversationPorts;
  /** Has the sessions "backend", which is visible, and "docs". */
  host: FakeHost;
  speech: ScriptedSpeech;
  settings: StoreApi<ConversationSettings>;
  getStatus: () => ConversationStatus;
  addHost: (id: string) => FakeHost;
  showSession: (sessionId: string | null) => void;
  setForeground: (isForeground: boolean) => void;
  dismissSheet: () => void;
  /** Advances the clock until the utterance has been handled. */
  say: (text: string, durationMs?: number) => Promise<void>;
  /** Advances the clock until the microphone opens, and returns the sentences since the last call. */
  hearSentences: () => Promise<string[]>;
  /** `say`, then `hearSentences`. */
  sayAndHear: (text: string) => Promise<string[]>;
  getSentTexts: () => string[];
}

/** Runs the conversation on the scripted engines, the real endpointer and Vitest's virtual clock. */
export async function startTestConversation(): Promise<TestConversation> {
  vi.useFakeTimers();
  const speech = createScriptedSpeech(systemClock);
  speech.configure({ sentenceDurationMs: SENTENCE_DURATION_MS });
  const status = createStore(() => INITIAL_CONVERSATION_STATUS);
  const hosts = createStore<ReadonlyMap<string, FakeHost>>(() => new Map());
  const isForeground = createStore(() => true);
  const visibleSession = createStore<SessionKey | null>(() => null);
  const approvalSheet = createStore<SheetState>(() => ({ shownApproval: null }));
  const settings = createStore<ConversationSettings>(() => ({
    microphone: true,
    readouts: true,
    voiceCommands: true,
    quickReplies: false,
    summaries: true,
    chime: true,
    vadSensitivity: 'medium',
    speechRate: 1,
    language: 'en-US',
    voiceId: null,
  }));

  function addHost(id: string): FakeHost {
    const addedHost = createFakeHost(id);
    hosts.setState(new Map(hosts.getState()).set(id, addedHost), true);
    return addedHost;
  }

  function updateSheet(): void {
    const session = visibleSession.getState();
    const approvals = [...host.stores.approvals.getState().values()];
    const approvalId = approvals.find(({ sessionId }) => sessionId === session?.sessionId)?.id;
    if (approvalId === approvalSheet.getState().shownApproval?.approvalId) return;
    const shownApproval =
      session && approvalId ? { ...session, approvalId, shownAt: Date.now() } : null;
    approvalSheet.setState({ shownApproval });
  }

  function showSession(sessionId: string | null): void {
    visibleSession.setState(sessionId === null ? null : { hostId: host.id, sessionId }, true);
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

  async function hearSentences(): Promise<string[]> {
    await advanceUntil(() => !status.getState().isSpeaking);
    return speech.speaker.sentences.splice(0).map(({ text }) => text);
  }

  const host = addHost('Desk');
  host.emit({
    type: 'project.update',
    project: { id: 'project', name: 'shop', path: '/project', active: true },
  });
  host.updateSession('backend');
  host.updateSession('docs');
  const ports: ConversationPorts = {
    engines: { ...speech.engines, outputLatencyMs: 400 },
    clock: systemClock,
    hosts,
    attachToHosts: (attach) => observeHosts({ hosts }, attach),
    settings,
    screen: {
      isForeground,
      visibleSession,
      approvalSheet,
      openSession: (session) => visibleSession.setState(session, true),
      openApprovalSheet: updateSheet,
      selectTab: vi.fn(),
      setReviewFocus: vi.fn(),
    },
    diffs: { parseDiff: vi.fn(), readHunks: vi.fn() },
    sendMessage(_hostId, message) {
      const result = host.outbox.send(message);
      return result.ok ? null : result.reason;
    },
    setSpeechRate: (speechRate) => settings.setState({ speechRate }),
    getErrorText: String,
    updateStatus: status.setState,
  };
  const conversation = startConversation(ports);
  onTestFinished(() => {
    conversation.dispose();
    vi.useRealTimers();
  });
  host.stores.approvals.subscribe(updateSheet);
  visibleSession.subscribe(updateSheet);
  showSession('backend');
  await vi.advanceTimersByTimeAsync(1000);

  return {
    conversation,
    ports,
    host,
    speech,
    settings,
    addHost,
    showSession,
    say,
    hearSentences,
    getStatus: status.getState,
    setForeground: isForeground.setState,
    dismissSheet: () => approvalSheet.setState({ shownApproval: null }),
    sayAndHear: (text) => say(text).then(hearSentences),
    getSentTexts: () =>
      host.getRequests('user.message').map((input) => (input as { text: string }).text),
  };
}
