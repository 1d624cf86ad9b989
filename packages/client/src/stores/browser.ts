import type { BrowserView } from '@voice-coding/protocol';
import { indexBy, removeItem, setItem, type CollectionDefinition } from './collection-store.ts';

export const browserViewCollection: CollectionDefinition<BrowserView> = {
  readSnapshot: (snapshot) => indexBy(snapshot.browserViews, 'sessionId'),
  applyEvent(views, event) {
    switch (event.type) {
      case 'browser.update': {
        const { type, ...view } = event;
        return setItem(views, event.sessionId, view);
      }
      case 'browser.closed':
        return removeItem(views, event.sessionId);
      default:
        return views;
    }
  },
};
