import type { Question } from '@voice-coding/protocol';
import { indexBy, removeItem, setItem, type CollectionDefinition } from './collection-store.ts';

export const questionCollection: CollectionDefinition<Question> = {
  readSnapshot: (snapshot) => indexBy(snapshot.questions, 'id'),
  applyEvent(questions, event) {
    switch (event.type) {
      case 'question.request':
        return setItem(questions, event.question.id, event.question);
      case 'question.resolved':
        return removeItem(questions, event.id);
      default:
        return questions;
    }
  },
};
