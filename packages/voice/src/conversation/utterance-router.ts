import { startSpokenApprovals } from '../approvals/spoken-approvals.ts';
import type { CommandContext, HandledUtterance } from '../commands/handlers/command-handler.ts';
import { createCommandHandlers } from '../commands/handlers/index.ts';
import { endsWithRetraction, matchCommand, type CommandMatch } from '../intents/match-command.ts';
import type { Utterance } from '../input/listener-types.ts';
import { startSpokenQuestions } from '../questions/spoken-questions.ts';
import { appendToDraft } from './dictation.ts';
import type { Action } from './follow-up.ts';
import { findSession, getSessionKey, type HostedSession } from './hosted-session.ts';
import type { SpeechHandlers } from './speech-tracker.ts';

interface RouterOptions {
  isListeningPaused: () => boolean;
  correctText: (text: string) => string;
}

/** Decides what an utterance is: a decision, an answer, a command or a message for the agent. */
export function createUtteranceRouter(
  context: CommandContext,
  { isListeningPaused, correctText }: RouterOptions,
): SpeechHandlers {
  const { dictation, followUp, player, settings } = context;
  const approvals = startSpokenApprovals(context);
  const questions = startSpokenQuestions(context);
  const commandHandlers = createCommandHandlers(context);
  let lastUtterance: HandledUtterance | null = null;

  async function runAction(action: Action): Promise<void> {
    try {
      await action();
    } catch (error) {
      context.sayError(error);
    }
  }

  function handleSpeech(target: HostedSession, spokenUtterance: Utterance): void {
    const transcript = correctText(spokenUtterance.transcript);
    const utterance = { ...spokenUtterance, transcript };
    lastUtterance = { transcript, session: getSessionKey(target), wasCommand: false };
    if (questions.handleAnswer(utterance) || !dictation.sendUtterance(target, utterance)) return;
    approvals.sayReminder(target, transcript);
    questions.sayReminder(utterance);
  }

  function handleCommand(
    target: HostedSession,
    utterance: Utterance,
    { id, argument, isCertain }: CommandMatch,
  ): void {
    const handler = commandHandlers[id];
    if (!handler || !isCertain) {
      handleSpeech(target, utterance);
      return;
    }
    const request = {
      ...target,
      argument: id === 'addTask' || id === 'addMemory' ? correctText(argument) : argument,
      startedAt: utterance.startedAt,
      previousUtterance: lastUtterance,
      handleAsSpeech: () => handleSpeech(target, utterance),
    };
    if (id !== 'readBack' && id !== 'send') {
      const transcript = correctText(utterance.transcript);
      lastUtterance = { transcript, session: getSessionKey(target), wasCommand: true };
    }
    void runAction(() => handler(request));
  }

  function routeUtterance(target: HostedSession, utterance: Utterance): void {
    const { transcript } = utterance;
    const allowsCommands = settings.getState().voiceCommands && !questions.isExactAnswer(utterance);
    const command = allowsCommands ? matchCommand(transcript) : null;
    const followUpAction = followUp.takeAction(utterance);
    if (followUpAction) {
      void runAction(followUpAction);
    } else if (allowsCommands && endsWithRetraction(transcript)) {
      lastUtterance = { transcript, session: getSessionKey(target), wasCommand: true };
      context.sayFeedback('Discarded.');
    } else if (command) {
      handleCommand(target, utterance, command);
    } else if (approvals.handleDecision(utterance)) {
      lastUtterance = { transcript, session: getSessionKey(target), wasCommand: false };
    } else {
      handleSpeech(target, utterance);
    }
  }

  /** The rest of a sent request is neither a command nor a decision, but it can retract the request. */
  function routeRemainder(target: HostedSession, utterance: Utterance): void {
    const wholeTranscript = `${lastUtterance?.transcript ?? ''} ${utterance.transcript}`;
    if (settings.getState().voiceCommands && endsWithRetraction(wholeTranscript)) {
      handleCommand(target, utterance, { id: 'scratch', argument: '', isCertain: true });
    } else {
      handleSpeech(target, utterance);
    }
  }

  return {
    onUtterance(utterance, origin) {
      const target = findSession(context, origin.session);
      if (!target) return;
      if (isListeningPaused()) {
        const command = utterance.isRemainder ? null : matchCommand(utterance.transcript);
        if (command?.id === 'resumeListening') handleCommand(target, utterance, command);
        return;
      }
      if (origin.isInListeningInterval) player.setPaused(true);
      if (utterance.isRemainder) routeRemainder(target, utterance);
      else routeUtterance(target, utterance);
    },
    onInterruption(transcript, origin) {
      const target = findSession(context, origin.session);
      if (target && transcript !== '' && !isListeningPaused())
        appendToDraft(target, correctText(transcript));
    },
  };
}
