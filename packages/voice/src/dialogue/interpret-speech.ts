import { correctTranscript } from '../input/vocabulary/correct-transcript.ts';
import { matchApprovalDecision } from '../intents/approval-decision.ts';
import {
  endsWithRetraction,
  findTextBeforeSend,
  matchCommand,
  type CommandMatch,
} from '../intents/match-command.ts';
import type { CommandId } from '../locales/en/command-table.ts';
import type { Speech } from './audio.ts';
import { findOtherApprovalSession } from './background-sessions.ts';
import type { IntentEvent } from './events.ts';
import { matchFollowUpAnswer } from './follow-up.ts';
import type { HostedSession } from './hosts.ts';
import { interpretInterruption } from './interruptions.ts';
import { hasUnknownName } from './navigation-commands.ts';
import { matchPresentedAnswer } from './spoken-question.ts';
import type { DialogueState } from './state.ts';

const DICTATION_COMMAND_IDS: readonly CommandId[] = [
  'send',
  'readBack',
  'scratch',
  'cancelDictation',
];
const SCRATCH_COMMAND: CommandMatch = { id: 'scratch', argument: '', isCertain: true };

function matchAvailableCommand(transcript: string, state: DialogueState): CommandMatch | null {
  const command = matchCommand(transcript);
  if (!command) return null;
  const isAvailable =
    state.dictation.name === 'dictating'
      ? DICTATION_COMMAND_IDS.includes(command.id)
      : state.environment.settings.voiceCommands && !hasUnknownName(command, state);
  return isAvailable ? command : null;
}

/** For words that are neither a command nor a decision: an answer, or else a message. */
export function interpretText(
  speech: Speech,
  target: HostedSession,
  state: DialogueState,
): IntentEvent {
  const text = correctTranscript(speech.transcript, state.vocabulary);
  const canAnswer = !speech.isRemainder && state.dictation.name !== 'dictating';
  const answer = canAnswer ? matchPresentedAnswer({ ...speech, transcript: text }, state) : null;
  return answer
    ? { type: 'answerSpoken', speech, target, answer }
    : { type: 'messageSpoken', speech, target, text };
}

/** Dictated words are text, apart from a last sentence that is clearly "send that". */
function interpretDictation(
  speech: Speech,
  target: HostedSession,
  state: DialogueState,
): IntentEvent {
  const text = speech.isUncertain ? null : findTextBeforeSend(speech.transcript);
  if (text === null) return interpretText(speech, target, state);
  const argument = correctTranscript(text, state.vocabulary);
  return {
    type: 'commandSpoken',
    // A clipped start does not affect the last sentence.
    speech: { ...speech, isStartClipped: false },
    target,
    command: { id: 'send', argument, isCertain: true },
  };
}

/** Decides what `speech`, which began while `target` had the focus, means in `state`. */
export function interpretSpeech(
  speech: Speech,
  target: HostedSession,
  state: DialogueState,
): IntentEvent {
  const { transcript, origin } = speech;
  const { followUp, dictation, lastUtterance } = state;
  const { voiceCommands } = state.environment.settings;
  const intent = { speech, target };
  const textIntent = interpretText(speech, target, state);

  // The rest of a sent request is neither a command nor a decision, but it can retract the request.
  if (speech.isRemainder) {
    return voiceCommands && endsWithRetraction(`${lastUtterance.text ?? ''} ${transcript}`)
      ? { ...intent, type: 'commandSpoken', command: SCRATCH_COMMAND }
      : textIntent;
  }

  const command = matchAvailableCommand(transcript, state);
  const actions =
    followUp.name !== 'none' && command?.id === 'repeat'
      ? [{ type: 'followUpAsked', followUp: followUp.followUp } as const]
      : matchFollowUpAnswer(speech, followUp);
  if (actions) return { ...intent, type: 'followUpAnswered', actions };
  if (textIntent.type === 'answerSpoken' && textIntent.answer.isExact) return textIntent;
  if (voiceCommands && endsWithRetraction(transcript))
    return { ...intent, type: 'retractionSpoken' };
  if (command) return { ...intent, type: 'commandSpoken', command };

  if (dictation.name === 'dictating') return interpretDictation(speech, target, state);
  const decision = matchApprovalDecision(transcript);
  if (!decision) {
    const mayInterrupt = voiceCommands && textIntent.type === 'messageSpoken';
    return mayInterrupt ? interpretInterruption(textIntent) : textIntent;
  }
  const refersToApproval =
    origin.approvalId !== null || findOtherApprovalSession(state) !== undefined;
  return refersToApproval ? { ...intent, type: 'decisionSpoken', decision } : textIntent;
}
