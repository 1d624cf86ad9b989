import { sendMessage, type Client, type Host } from '@voice-coding/client';
import { CommandError } from '@voice-coding/protocol';
import {
  INITIAL_CONVERSATION_STATUS,
  startConversation,
  type Conversation,
  type ConversationSettings,
  type ConversationStatus,
  type ReviewFocus,
} from '@voice-coding/voice';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { visibleSessionStore, type SessionKey } from '../../navigation/visible-session.ts';
import { getErrorText } from '../../services/error-text.ts';
import { observeHosts } from '../../services/observe-hosts.ts';
import type { PlatformServices } from '../../services/services.ts';
import { deferThrottledRenders } from '../../services/use-throttled-store.ts';
import {
  approvalSheetStore,
  openApprovalSheet,
  setReviewPosition,
} from '../approvals/approval-sheet-store.ts';
import { focusDiffHunk } from '../git/diff-navigation.ts';
import { parseUnifiedDiff } from '../git/diff/parse-unified-diff.ts';
import { readFileHunks } from '../git/read-file-hunks.ts';
import { selectTab } from '../panels/layout-store.ts';
import { describeRefusal } from '../prompts/describe-refusal.ts';
import {
  MAX_SPEECH_RATE,
  MIN_SPEECH_RATE,
  settingsStore,
  updateSettings,
} from '../settings/settings-store.ts';

/** A reply that arrives within this time is read before its prompt is rendered, which takes 15 ms. */
const IMMEDIATE_REPLY_MS = 50;

export interface VoiceService extends Conversation {
  status: StoreApi<ConversationStatus>;
  /** The stored settings, with the defaults that depend on the device's role. */
  settings: StoreApi<ConversationSettings>;
}

interface VoiceServiceOptions extends Pick<PlatformServices, 'clock' | 'lifecycle' | 'speech'> {
  client: Client;
  openSession: (session: SessionKey) => void;
}

/** The desktop window starts silent, so that an empty office does not talk to the agent. */
function resolveSettings(client: Client): ConversationSettings {
  const settings = settingsStore.getState();
  const hosts = [...client.hosts.getState().values()];
  const isOnByDefault = hosts.every((host) => host.record.getState().role !== 'desktop');
  const microphone = settings.microphone ?? isOnByDefault;
  return { ...settings, microphone, readouts: settings.readouts ?? (isOnByDefault || microphone) };
}

function setReviewFocus(focus: ReviewFocus | null): void {
  setReviewPosition(focus && 'approvalId' in focus ? focus : null);
  focusDiffHunk(focus && 'path' in focus ? focus : null);
  if (focus && 'approvalId' in focus) openApprovalSheet();
}

function setSpeechRate(rate: number): void {
  const clampedRate = Math.min(MAX_SPEECH_RATE, Math.max(MIN_SPEECH_RATE, rate));
  updateSettings({ speechRate: Number(clampedRate.toFixed(1)) });
}

/** Binds the conversation's ports to the client and to the app's stores. */
export function startVoiceService(options: VoiceServiceOptions): VoiceService {
  const { client, clock, lifecycle, openSession } = options;
  const status = createStore(() => INITIAL_CONVERSATION_STATUS);
  const settings = createStore(() => resolveSettings(client));
  const subscriptions = [settingsStore, client.hosts].map((store) =>
    store.subscribe(() => settings.setState(resolveSettings(client))),
  );

  function getHost(hostId: string): Host {
    const host = client.hosts.getState().get(hostId);
    if (!host) throw new CommandError('offline', `hostId ${hostId} is not paired`);
    return host;
  }

  const conversation = startConversation({
    engines: options.speech,
    clock,
    hosts: client.hosts,
    attachToHosts: (attach) => observeHosts(client, attach),
    settings,
    screen: {
      isForeground: lifecycle.isForeground,
      visibleSession: visibleSessionStore,
      approvalSheet: approvalSheetStore,
      openSession,
      openApprovalSheet,
      selectTab,
      setReviewFocus,
    },
    diffs: {
      parseDiff: parseUnifiedDiff,
      readHunks: ({ hostId, sessionId }, scope, file) =>
        readFileHunks(getHost(hostId).channel, sessionId, scope, file),
    },
    sendMessage(hostId, message) {
      deferThrottledRenders(IMMEDIATE_REPLY_MS);
      const result = sendMessage(getHost(hostId), message);
      return result.ok ? null : describeRefusal(result.reason);
    },
    setSpeechRate,
    getErrorText,
    updateStatus: status.setState,
  });

  return {
    ...conversation,
    status,
    settings,
    dispose() {
      for (const dispose of [...subscriptions, conversation.dispose]) dispose();
    },
  };
}
