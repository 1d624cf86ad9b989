import type { Dispose } from '@voice-coding/protocol';
import type { ListenerEvent, Utterance } from '../endpointing/listener-types.ts';
import type { ConversationContext } from './conversation-context.ts';
import type { SessionKey } from './ports.ts';

/** The state of the app when the user began to speak. */
export interface SpeechOrigin {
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
  /** Oldest first: the next utterance can begin while the previous one is being recognised. */
  let speech: { origin: SpeechOrigin; isConfirmed: boolean; releaseHold: Dispose }[] = [];

  function setOnset(isActive: boolean): void {
    const candidate = speech.find(({ isConfirmed }) => !isConfirmed);
    if (isActive && !candidate) {
      const origin = {
        session: screen.visibleSession.getState(),
        isInListeningInterval: player.output.isInListeningInterval(),
      };
      speech.push({ origin, isConfirmed: false, releaseHold: player.hold() });
    } else if (!isActive && candidate) {
      speech = speech.filter((item) => item !== candidate);
      candidate.releaseHold();
    }
  }

  function endSpeech(deliver: (origin: SpeechOrigin) => void): void {
    const endedSpeech = speech.shift();
    if (!endedSpeech) return;
    deliver(endedSpeech.origin);
    updateStatus({ partialTranscript: '' });
    endedSpeech.releaseHold();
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
        setOnset(event.isActive);
        break;
      case 'speechStart':
        setOnset(true);
        speech = speech.map((item) => ({ ...item, isConfirmed: true }));
        break;
      case 'utterance':
        endSpeech((origin) => handlers.onUtterance(event.utterance, origin));
        break;
      case 'discarded':
        endSpeech((origin) => {
          if (event.reason === 'interrupted') handlers.onInterruption(event.transcript, origin);
        });
    }
  };
}
