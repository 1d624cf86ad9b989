import { sendMessage, type Client, type Host } from '@voice-coding/client';
import { CommandError } from '@voice-coding/protocol';
import { startDialogue, type DialogueSettings, type ReviewFocus } from '@voice-coding/voice';
import { createStore } from 'zustand/vanilla';
import { reviewPositionStore } from './features/approvals/review-position.ts';
import { readFileHunks } from './features/git/read-file-hunks.ts';
import { describeSpeechRefusal } from './features/prompts/describe-refusal.ts';
import { focusDiffHunk } from './navigation/diff-navigation.ts';
import { selectTab } from './navigation/layout-store.ts';
import { visibleSessionStore, type SessionKey } from './navigation/visible-session.ts';
import type { PlatformServices } from './platform/platform-services.ts';
import { getErrorText } from './services/error-text.ts';
import { observeHosts } from './services/observe-hosts.ts';
import type { VoiceService } from './services/services.ts';
import { settingsStore, updateSettings } from './services/settings-store.ts';
import { parseUnifiedDiff } from './views/diff/parse-unified-diff.ts';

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
        : { refusal: describeSpeechRefusal(result.reason) };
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
