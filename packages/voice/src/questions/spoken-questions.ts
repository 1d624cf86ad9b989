import type { Question, QuestionField } from '@voice-coding/protocol';
import type { ConversationContext } from '../conversation/conversation-context.ts';
import {
  findOldestItem,
  getVisibleSession,
  type HostedSession,
} from '../conversation/hosted-session.ts';
import type { Utterance } from '../input/listener-types.ts';
import { hasId } from '../playback/readout-queue.ts';
import {
  describeAnswer,
  describeField,
  isExactAnswer,
  matchFieldAnswer,
} from './question-field.ts';

const READOUT_ID = 'question';

interface OpenQuestion extends HostedSession {
  question: Question;
  /** Of the fields before the current one, by name. */
  answers: [string, string[]][];
  /** When the current field had been read. `Infinity` before that, and while answers are sent. */
  askedAt: number;
}

export interface SpokenQuestions {
  isExactAnswer: (utterance: Utterance) => boolean;
  /** Returns false if `utterance` answers nothing. */
  handleAnswer: (utterance: Utterance) => boolean;
  /** Tells the user that `utterance` went to the agent and answered nothing. */
  sayReminder: (utterance: Utterance) => void;
}

/** Reads the visible session's oldest question, one field at a time. */
export function startSpokenQuestions(context: ConversationContext): SpokenQuestions {
  const { clock, player } = context;
  let current: OpenQuestion | null = null;

  function askField(item: OpenQuestion, field: QuestionField): void {
    const introduction =
      item.answers.length === 0 ? `${item.session.label} asks:` : 'Next question:';
    player.enqueue({
      id: READOUT_ID,
      priority: 'attention',
      sessionId: item.session.id,
      parts: [introduction, ...describeField(field)],
      expectsAnswer: true,
      onEnd: () => (item.askedAt = clock.now()),
    });
  }

  /** A long list of options can also be answered in its listening interval. */
  function getAskedField({ startedAt }: Utterance): QuestionField | undefined {
    const readout = player.getQueue().find(hasId(READOUT_ID));
    const isPartlyRead = readout !== undefined && readout.nextIndex > 1;
    if (!current || (startedAt < current.askedAt && !isPartlyRead)) return undefined;
    return current.question.fields[current.answers.length];
  }

  async function sendAnswers(item: OpenQuestion, confirmation: string): Promise<void> {
    const releaseHold = player.hold();
    try {
      const answers = Object.fromEntries(item.answers);
      await item.host.channel.request('question.answer', { id: item.question.id, answers });
      context.sayFeedback(confirmation);
    } catch (error) {
      item.answers.pop();
      item.askedAt = clock.now();
      context.sayError(error);
    } finally {
      releaseHold();
    }
  }

  function reconcileQuestion(): void {
    const target = getVisibleSession(context);
    const question = target && findOldestItem(target.host.stores.questions, target.session.id);
    if (question?.id === current?.question.id) return;
    current = target && question ? { ...target, question, answers: [], askedAt: Infinity } : null;
    player.remove(hasId(READOUT_ID));
    if (current && question?.fields[0]) askField(current, question.fields[0]);
  }

  context.observe(context.screen.visibleSession, reconcileQuestion);
  context.observeHosts((host) => [host.stores.questions.subscribe(reconcileQuestion)]);

  return {
    isExactAnswer(utterance) {
      const field = getAskedField(utterance);
      return field !== undefined && isExactAnswer(field, utterance.transcript);
    },
    handleAnswer(utterance) {
      const field = getAskedField(utterance);
      const values = field && matchFieldAnswer(field, utterance.transcript);
      if (!current || !values) return false;
      current.answers.push([field.name, values]);
      current.askedAt = Infinity;
      const confirmation = describeAnswer(field, values);
      const nextField = current.question.fields[current.answers.length];
      if (nextField) {
        context.sayFeedback(confirmation);
        askField(current, nextField);
      } else {
        void sendAnswers(current, confirmation);
      }
      return true;
    },
    sayReminder(utterance) {
      if (getAskedField(utterance)) context.sayFeedback('The question is still waiting.');
    },
  };
}
