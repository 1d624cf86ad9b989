import type { Dispose } from '@voice-coding/protocol';
import { startBackgroundAnnouncer } from '../announcements/background-announcer.ts';
import { startConnectionAnnouncer } from '../announcements/connection-announcer.ts';
import { startProgressAnnouncer } from '../announcements/progress-announcer.ts';
import { startReplyReader } from '../announcements/reply-reader.ts';
import { createReadoutPlayer } from '../playback/readout-player.ts';
import { correctTranscript } from '../input/vocabulary/correct-transcript.ts';
import { startVocabularyLoader } from '../vocabulary/vocabulary-loader.ts';
import { cancelTurn } from './cancel-turn.ts';
import { createConversationContext } from './conversation-context.ts';
import { startDictation } from './dictation.ts';
import { createFollowUp } from './follow-up.ts';
import { getVisibleSession } from './hosted-session.ts';
import { startMicrophone, type Microphone } from './microphone.ts';
import type { ConversationPorts } from './ports.ts';
import { createUtteranceRouter } from './utterance-router.ts';
import { startVoiceCheck } from './voice-check.ts';

/** What the user can do by touch. Everything else follows from the ports. */
export interface Conversation {
  stopSpeaking: () => void;
  /** Also stops speaking. */
  stopAgent: () => void;
  resumeReadout: () => void;
  /** Demonstrates the selected voice. */
  speakSample: () => void;
  setListeningPaused: (isPaused: boolean) => void;
  /** Opens the recognizer again, after a tap, a permission change or a download. */
  restartListening: () => void;
  dispose: Dispose;
}

export function startConversation(ports: ConversationPorts): Conversation {
  let vocabulary: readonly string[] = [];
  let isListeningPaused = false;

  function setListeningPaused(isPaused: boolean): void {
    isListeningPaused = isPaused;
    ports.updateStatus({ isListeningPaused });
  }

  const player = createReadoutPlayer(ports, (isMuted) => microphone.setMuted(isMuted));
  // Nothing may play before there is a microphone to mute.
  const releaseHold = player.hold();
  const context = createConversationContext(ports, player);
  // Several parts react to a session switch. Their readouts compete by priority once all have.
  context.observe(ports.screen.visibleSession, () => {
    const releaseSwitchHold = player.hold();
    void Promise.resolve().then(releaseSwitchHold);
  });
  const commandContext = {
    ...context,
    dictation: startDictation(context),
    followUp: createFollowUp(context),
    replyReader: startReplyReader(context),
    getActivity: startProgressAnnouncer(context),
    setListeningPaused,
  };
  const router = createUtteranceRouter(commandContext, {
    isListeningPaused: () => isListeningPaused,
    correctText: (text) => correctTranscript(text, vocabulary),
  });
  const microphone: Microphone = startMicrophone(context, router);

  startBackgroundAnnouncer(context);
  startConnectionAnnouncer(context);
  startVoiceCheck(context);
  startVocabularyLoader(context, (terms) => {
    vocabulary = terms;
    microphone.updateSettings({ vocabulary });
  });
  context.observe(ports.screen.approvalSheet, ({ shownApproval }) =>
    microphone.updateSettings({ expectsDecision: shownApproval !== null }),
  );
  context.observe(ports.settings, player.refresh);
  releaseHold();

  return {
    stopSpeaking: player.stopSpeaking,
    stopAgent() {
      player.stopSpeaking();
      const target = getVisibleSession(ports);
      if (target) void cancelTurn(context, target);
    },
    speakSample: () => context.sayAnswer(['This is how replies will sound.']),
    resumeReadout: () => player.setPaused(false),
    setListeningPaused,
    restartListening: microphone.restart,
    dispose: context.dispose,
  };
}
