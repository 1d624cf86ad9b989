import type { FeatureContext } from '../../feature-context.ts';
import { startMessageIndexer } from './message-indexer.ts';
import { toSearchText } from './search-text.ts';
import { createSearchWorker } from './search-worker.ts';

/** Finds the newest messages that contain every term of a query. */
export function registerMessageSearch(context: FeatureContext): void {
  const scheduleIndexing = startMessageIndexer(context);
  const searchMessages = createSearchWorker(context);

  context.commands.registerRequest('message.search', async ({ query, cursor }) => {
    const terms = toSearchText(query)
      .matchAll(/"([^"\0]+)"|[^\s\0]+/g)
      .map(([word, phrase]) => phrase ?? word);
    const uniqueTerms = [...new Set(terms)];
    if (uniqueTerms.length === 0) return { results: [] };
    scheduleIndexing();
    return searchMessages({ terms: uniqueTerms, cursor });
  });
}
