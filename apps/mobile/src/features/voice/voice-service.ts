import { sendMessage, type Client, type Host } from '@voice-coding/client';
import { CommandError } from '@voice-coding/protocol';
import {
  startDialogue,
  type Dialogue,
  type DialogueSettings,
  type ReviewFocus,
} from '@voice-coding/voice';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { visibleSessionStore, type SessionKey } from '../../navigation/visible-session.ts';
import { getErrorText } from '../../services/error-text.ts';
import { observeHosts } from '../../services/observe-hosts.ts';
import type { PlatformServices } from '../../services/services.ts';
import { reviewPositionStore } from '../approvals/review-position.ts';
import { focusDiffHunk } from '../git/diff-navigation.ts';
import { parseUnifiedDiff } from '../git/diff/parse-unified-diff.ts';
import { readFileHunks } from '../git/read-file-hunks.ts';
import { selectTab } from '../panels/layout-store.ts';
import { describeRefusal } from '../prompts/describe-refusal.ts';
import { settingsStore, updateSettings } from '../settings/settings-store.ts';

export interface VoiceService extends Dialogue {
  /** The stored settings, with the defaults that depend on the device's role. */
  settings: StoreApi<DialogueSettings>;
}

interface VoiceServiceOptions extends Pick<
  PlatformServices,
  'clock' | 'lifecycle' | 'notifier' | 'speech'
> {
  client: Client;
  openSession: (session: SessionKey) => void;
}

/** `microphone` and `readouts` default to false for role `desktop`. */
function resolveSettings(client: Client): DialogueSettings {
  const settings = settingsStore.getState();
  const hosts = [...client.hosts.getState().values()];
  const isOnByDefault = hosts.every((host) => host.record.getState().role !== 'desktop');
  const microphone = settings.microphone ?? isOnByDefault;
  return { ...settings, microphone, readouts: settings.readouts ?? (isOnByDefault || microphone) };
}

function setReviewFocus(focus: ReviewFocus | null): void {
  reviewPositionStore.setState(focus && 'approvalId' in focus ? focus : null, true);
  focusDiffHunk(focus && 'path' in focus ? focus : null);
}

/** Binds the dialogue's ports to the client and to the app's stores. */
export function startVoiceService(options: VoiceServiceOptions): VoiceService {
  const { client, clock, lifecycle, openSession } = options;
  const settings = createStore(() => resolveSettings(client));

  function getHost(hostId: string): Host {
    const host = client.hosts.getState().get(hostId);
    if (!host) throw new CommandError('offline', `hostId ${hostId} is not paired`);
    return host;
  }

  const dialogue = startDialogue({
    engines: options.speech,
    clock,
    hosts: client.hosts,
    attachToHosts: (attach) => observeHosts(client, attach),
    settings,
    isForeground: lifecycle.isForeground,
    screen: { showSession: openSession, selectTab, setReviewFocus },
    diffs: {
      parseDiff: parseUnifiedDiff,
      readHunks: ({ hostId, sessionId }, scope, file) =>
        readFileHunks(getHost(hostId).channel, sessionId, scope, file),
    },
    sendMessage(hostId, message) {
      const result = sendMessage(getHost(hostId), message);
      return result.ok
        ? { messageId: result.entry.id }
        : { refusal: describeRefusal(result.reason) };
    },
    postNotification: options.notifier.post,
    setSpeechRate: (speechRate) => updateSettings({ speechRate }),
    getErrorText,
  });
  const subscriptions = [
    ...[settingsStore, client.hosts].map((store) =>
      store.subscribe(() => settings.setState(resolveSettings(client))),
    ),
    visibleSessionStore.subscribe((session) =>
      dialogue.dispatch({ type: 'sessionShown', session }),
    ),
  ];

  return {
    ...dialogue,
    settings,
    dispose() {
      for (const dispose of [...subscriptions, dialogue.dispose]) dispose();
    },
  };
}
