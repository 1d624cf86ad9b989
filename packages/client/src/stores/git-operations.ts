import type { GitOperation } from '@voice-coding/protocol';
import { indexBy, removeItem, setItem, type CollectionDefinition } from './collection-store.ts';

export const gitOperationCollection: CollectionDefinition<GitOperation> = {
  readSnapshot: (snapshot) => indexBy(snapshot.gitOperations, 'sessionId'),
  applyEvent(operations, event) {
    switch (event.type) {
      case 'gitOperation.update':
        return setItem(operations, event.sessionId, event.operation);
      case 'gitOperation.removed':
      case 'session.removed':
        return removeItem(operations, event.sessionId);
      default:
        return operations;
    }
  },
};
