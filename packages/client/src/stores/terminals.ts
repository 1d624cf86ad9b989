import type { Terminal } from '@voice-coding/protocol';
import { indexBy, removeItem, setItem, type CollectionDefinition } from './collection-store.ts';

export const terminalCollection: CollectionDefinition<Terminal> = {
  readSnapshot: (snapshot) => indexBy(snapshot.terminals, 'id'),
  applyEvent(terminals, event) {
    switch (event.type) {
      case 'terminal.update':
        return setItem(terminals, event.terminal.id, event.terminal);
      case 'terminal.removed':
        return removeItem(terminals, event.terminalId);
      default:
        return terminals;
    }
  },
};
