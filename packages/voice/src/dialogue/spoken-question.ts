import type { QuestionField } from '@voice-coding/protocol';
import { matchAnswer, type AnswerMatch } from '../intents/match-answer.ts';
import { REQUEST_PHRASES } from '../locales/en/dialogue/requests.ts';
import { hasKey } from '../output/readout-queue.ts';
import { getReadoutSentences } from '../readout/markdown/sentence-stream.ts';
import { listAnswerLabels } from '../readout/question-field.ts';
import { isUnreliableTranscript, type Speech } from './audio.ts';
import { sendCommand } from './effects.ts';
import type { EventOf } from './events.ts';
import { askConfirmation } from './follow-up.ts';
import { sayError, sayFeedback } from './readout-actions.ts';
import { announceRequest, ANNOUNCEMENT_KEY, cancelAnnouncement } from './request-announcement.ts';
import type { PresentedQuestion } from './request.ts';
import type { Action, DialogueState, Reducer, Transition } from './state.ts';

/** A long list of options can be answered in a listening interval, once its question has been read. */
function wasAskedBefore(
  speech: Speech,
  { phase }: PresentedQuestion,
  field: QuestionField,
  state: DialogueState,
): boolean {
  if (phase.name === 'heard') return speech.startedAt >= phase.heardAt;
  const announcement = state.readouts.queue.find(hasKey(ANNOUNCEMENT_KEY));
  if (!announcement || announcement.hasFailed) return false;
  // One sentence introduces the question.
  return announcement.nextIndex > getReadoutSentences(field.text).length;
}

/** Free text counts only for a question that the user has heard; otherwise it is a message. */
export function matchPresentedAnswer(speech: Speech, state: DialogueState): AnswerMatch | null {
  const { request } = state;
  if (request?.kind !== 'question') return null;
  const field = request.question.fields[request.answers.length];
  if (!field) return null;
  const answer = matchAnswer(field, speech.transcript);
  if (wasAskedBefore(speech, request, field, state)) return answer;
  return request.phase.name === 'unheard' && answer?.kind !== 'freeText' ? answer : null;
}

function describeAnswer(field: QuestionField, values: string[]): string {
  if (values.length === 0) return REQUEST_PHRASES.skipped;
  const labels = listAnswerLabels(field, values);
  return labels.length === 0 ? REQUEST_PHRASES.answered : REQUEST_PHRASES.chosen(labels);
}

/** Asks the next field, or sends all answers after the last one. */
function applyAnswer(
  request: PresentedQuestion,
  field: QuestionField,
  values: string[],
  state: DialogueState,
): Transition<PresentedQuestion> {
  const { hostId, id, question } = request;
  const answers = [...request.answers, values];
  const confirmation = sayFeedback(describeAnswer(field, values));
  if (answers.length < question.fields.length) {
    return [
      ...announceRequest({ ...request, answers }, state),
      confirmation,
      { type: 'inputRecorded', input: { kind: 'response', requestId: id } },
    ];
  }
  const entries = question.fields.map(({ name }, index) => [name, answers[index] ?? []] as const);
  const settlement: Action = { type: 'responseSettled', requestId: id };
  return [
    { ...request, phase: { name: 'sending' } },
    cancelAnnouncement(),
    { type: 'inputRecorded', input: { kind: 'final' } },
    sendCommand(
      hostId,
      'question.answer',
      { id, answers: Object.fromEntries(entries) },
      () => [settlement, confirmation],
      (errorText) => [settlement, sayError(errorText)],
    ),
  ];
}

function handleAnswer(
  request: PresentedQuestion,
  field: QuestionField,
  { answer, speech }: EventOf<'answerSpoken'>,
  state: DialogueState,
): Transition<PresentedQuestion> {
  const { values, kind, isCertain } = answer;
  if (isCertain && (kind === 'freeText' || !isUnreliableTranscript(speech))) {
    return applyAnswer(request, field, values, state);
  }
  return [
    request,
    askConfirmation(
      [
        kind === 'freeText'
          ? REQUEST_PHRASES.confirmFreeText
          : REQUEST_PHRASES.confirmAnswer(listAnswerLabels(field, values)),
      ],
      {
        onYes: [{ type: 'answerConfirmed', requestId: request.id, values }],
        onNo: [{ type: 'announcementRequested' }],
      },
    ),
  ];
}

/** Collects the spoken answers to the presented question, one field at a time. */
export const reduceSpokenQuestion: Reducer<PresentedQuestion> = (request, event, state) => {
  const { answers } = request;
  const field = request.question.fields[answers.length];
  if (!field) return [request];
  const isAnswer = event.type === 'answerSpoken' || event.type === 'answerConfirmed';
  if (isAnswer && request.phase.name === 'unheard') {
    return [...announceRequest(request, state), sayError(REQUEST_PHRASES.notAnswered)];
  }
  switch (event.type) {
    case 'answerSpoken':
      return handleAnswer(request, field, event, state);
    case 'answerConfirmed':
      return applyAnswer(request, field, event.values, state);
    case 'responseRetracted':
      return announceRequest({ ...request, answers: answers.slice(0, -1) }, state);
    default:
      return [request];
  }
};
