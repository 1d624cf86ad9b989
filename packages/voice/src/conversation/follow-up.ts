import type { Utterance } from '../input/listener-types.ts';
import { matchConfirmation } from '../intents/match-confirmation.ts';
import { matchOptions } from '../intents/match-options.ts';
import { describeOptions } from '../questions/question-field.ts';
import type { ConversationContext } from './conversation-context.ts';

const ANSWER_TIMEOUT_MS = 15_000;

export type Action = () => Promise<void> | void;
/** Returns null if `transcript` is no answer. */
type AnswerMatcher = (transcript: string) => Action | null;

/** Questions from the app itself. Only the next utterance can answer one. */
export interface FollowUp {
  confirmAction: (question: string, action: Action) => void;
  /** Asks which one is meant, unless `items` has only one. */
  selectItem: <Item>(
    items: Item[],
    describe: (item: Item) => string,
    onSelect: (item: Item) => void,
  ) => void;
  /** Ends the open question, and returns the action that `utterance` selects. */
  takeAction: (utterance: Utterance) => Action | null;
}

export function createFollowUp(context: ConversationContext): FollowUp {
  let question: { matchAnswer: AnswerMatcher; askedAt: number } | null = null;
  context.observe(context.screen.visibleSession, () => (question = null));

  function askQuestion(sentences: readonly string[], matchAnswer: AnswerMatcher): void {
    context.player.enqueue({
      priority: 'feedback',
      parts: sentences,
      expectsAnswer: true,
      onEnd: () => (question = { matchAnswer, askedAt: context.clock.now() }),
    });
  }

  return {
    confirmAction(text, action) {
      askQuestion([text, 'Yes or no?'], (transcript) => {
        const answer = matchConfirmation(transcript, text);
        if (answer === 'yes') return action;
        return answer === 'no' ? () => context.sayFeedback('Cancelled.') : null;
      });
    },
    selectItem(items, describe, onSelect) {
      if (items.length === 1) {
        items.forEach((item) => onSelect(item));
        return;
      }
      const labels = items.map(describe);
      askQuestion(['Which one?', ...describeOptions(labels)], (transcript) => {
        const [item, ...otherItems] = (matchOptions(transcript, labels)?.indexes ?? []).map(
          (index) => items[index],
        );
        return item === undefined || otherItems.length > 0 ? null : () => onSelect(item);
      });
    },
    takeAction({ transcript, startedAt }) {
      if (!question || startedAt < question.askedAt) return null;
      const { matchAnswer, askedAt } = question;
      question = null;
      return startedAt - askedAt <= ANSWER_TIMEOUT_MS ? matchAnswer(transcript) : null;
    },
  };
}
