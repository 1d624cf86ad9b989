import type { Dispose } from '@voice-coding/protocol';
import type { ListenerEvent, Utterance } from '../input/listener-types.ts';
import type { ConversationContext } from './conversation-context.ts';
import type { SessionKey } from './ports.ts';

/** The state of the app when the user began to speak. */
interface SpeechOrigin {
  session: SessionKey | null;
  isInListeningInterval: boolean;
}

export interface SpeechHandlers {
  onUtterance: (utterance: Utterance, origin: SpeechOrigin) => void;
  /** The lock button, a call or the engine cut the utterance off. */
  onInterruption: (transcript: string, origin: SpeechOrigin) => void;
}

/** Holds playback from the onset of each utterance until it has been handled. */
export function createSpeechTracker(
  { player, screen, updateStatus }: ConversationContext,
  handlers: SpeechHandlers,
): (event: Exclude<ListenerEvent, { type: 'availability' }>) => void {
  let speech: { origin: SpeechOrigin; releaseHold: Dispose } | null = null;
  let utteranceOrigin: SpeechOrigin;

  function startSpeech(): void {
    const session = screen.visibleSession.getState();
    const isInListeningInterval = player.output.isInListeningInterval();
    speech ??= { origin: { session, isInListeningInterval }, releaseHold: player.hold() };
  }

  function endSpeech(deliver?: (origin: SpeechOrigin) => void): void {
    if (!speech) return;
    const { origin, releaseHold } = speech;
    speech = null;
    // The onset of speech that began during this recognition is delivered next, in the same tick.
    void Promise.resolve().then(releaseHold);
    deliver?.(origin);
    updateStatus({ partialTranscript: '' });
  }

  return (event) => {
    switch (event.type) {
      case 'level':
        updateStatus({ level: event.level });
        break;
      case 'partial':
        updateStatus({ partialTranscript: event.transcript });
        break;
      case 'onset':
        if (event.isActive) startSpeech();
        else endSpeech();
        break;
      case 'speechStart':
        startSpeech();
        break;
      case 'utterance':
        player.output.noteUtterance();
        endSpeech((origin) => {
          if (!event.utterance.isRemainder) utteranceOrigin = origin;
          handlers.onUtterance(event.utterance, utteranceOrigin);
        });
        break;
      case 'discarded':
        endSpeech((origin) => {
          if (event.reason === 'interrupted') handlers.onInterruption(event.transcript, origin);
        });
    }
  };
}
