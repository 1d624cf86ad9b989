import type { SessionControls } from '@voice-coding/protocol';
import { indexBy, removeItem, setItem, type CollectionDefinition } from './collection-store.ts';

export const controlsCollection: CollectionDefinition<SessionControls> = {
  readSnapshot: (snapshot) => indexBy(snapshot.controls, 'sessionId'),
  applyEvent(controls, event) {
    switch (event.type) {
      case 'controls.update': {
        const { type, ...sessionControls } = event;
        return setItem(controls, event.sessionId, sessionControls);
      }
      case 'session.removed':
        return removeItem(controls, event.sessionId);
      default:
        return controls;
    }
  },
};
