import type { Dispose } from '@voice-coding/protocol';
import { FIXED_COMMAND_PHRASES } from '../intents/match-command.ts';
import type { UtteranceListener } from '../input/listener-types.ts';
import { createUtteranceListener } from '../input/utterance-listener.ts';
import type { RecognizerAvailability } from '../input/speech-recognizer.ts';
import { canReplyQuickly } from '../quick-replies/can-reply-quickly.ts';
import { classifyTurnEnd } from '../intents/turn-end.ts';
import type { ConversationContext } from './conversation-context.ts';
import { createSpeechTracker, type SpeechHandlers } from './speech-tracker.ts';

export interface Microphone extends Pick<UtteranceListener, 'setMuted' | 'updateSettings'> {
  /** Opens the recognizer again, after a tap, a permission change or a download. */
  restart: () => void;
}

/** Listens while a session is visible. The background, a call or an alarm suspends playback too. */
export function startMicrophone(
  context: ConversationContext,
  handlers: SpeechHandlers,
): Microphone {
  const { engines, clock, player, screen, settings, updateStatus } = context;
  const handleSpeechEvent = createSpeechTracker(context, handlers);
  let isOpen = false;
  let releaseSuspension: Dispose | undefined;
  let releaseBackground: Dispose | undefined;
  let releaseScreen: Dispose | undefined;

  function setAvailability(availability: RecognizerAvailability | null): void {
    const previousReleases = [releaseSuspension, releaseScreen];
    const status = availability?.status;
    const isSuspended = status === 'suspended' || status === 'needsGesture';
    releaseSuspension = isSuspended ? player.hold({ interrupts: true }) : undefined;
    releaseScreen = status === 'ready' ? engines.keepScreenAwake() : undefined;
    for (const release of previousReleases) release?.();
    updateStatus({ availability });
  }

  const { language, vadSensitivity: sensitivity } = settings.getState();
  const listener = createUtteranceListener({
    recognizer: engines.recognizer,
    clock,
    settings: {
      language,
      sensitivity,
      vocabulary: [],
      expectsDecision: false,
      canEndEarly: (transcript) =>
        canReplyQuickly(context) && classifyTurnEnd(transcript) === 'complete',
    },
    onEvent: (event) =>
      event.type === 'availability'
        ? setAvailability(event.availability)
        : handleSpeechEvent(event),
  });

  function setOpen(shouldOpen: boolean): void {
    if (shouldOpen === isOpen) return;
    isOpen = shouldOpen;
    if (isOpen) {
      listener.start();
    } else {
      listener.stop();
      setAvailability(null);
    }
  }

  function reconcileListener(): void {
    setOpen(
      settings.getState().microphone &&
        screen.isForeground.getState() &&
        screen.visibleSession.getState() !== null,
    );
  }

  context.observe(screen.isForeground, (isForeground) => {
    const wasListening = releaseScreen !== undefined;
    const release = releaseBackground;
    releaseBackground = isForeground ? undefined : player.hold({ interrupts: true });
    reconcileListener();
    release?.();
    if (wasListening && !isForeground && settings.getState().readouts) {
      player.output.play({ soundName: 'paused' });
    }
  });
  context.observe(screen.visibleSession, reconcileListener);
  context.observe(settings, ({ language, vadSensitivity, voiceCommands, quickReplies }) => {
    const expectedPhrases = voiceCommands ? FIXED_COMMAND_PHRASES : undefined;
    listener.updateSettings({
      language,
      sensitivity: vadSensitivity,
      expectedPhrases,
      prefersSpeed: quickReplies,
    });
    reconcileListener();
  });
  context.onDispose(() => {
    player.hold({ interrupts: true });
    setOpen(false);
  });

  return {
    setMuted: listener.setMuted,
    updateSettings: listener.updateSettings,
    restart() {
      if (isOpen) listener.start();
    },
  };
}
