import { MAX_DISPLAYED_LINE_LENGTH, type TextPage } from '@voice-coding/protocol';
import type { FeatureContext } from './feature-context.ts';
import { createExpiringCache } from '../expiring-cache.ts';

/** In UTF-16 code units. Opening and parsing one page must not delay speech on a phone. */
const PAGE_LENGTH = 32 * 1024;
const CACHE_LIFETIME_MS = 60_000;
/** Leaves room for a diff marker, and for one character that tells the app that there is more. */
const MAX_LINE_LENGTH = MAX_DISPLAYED_LINE_LENGTH + 2;

/** The first page always calls `readText`. Later pages of the same `key` reuse its result. */
export type ReadTextPage = (
  key: string,
  pageIndex: number,
  readText: () => Promise<string>,
) => Promise<TextPage>;

/** Splits `text` after the first line ending that follows each `PAGE_LENGTH`. */
function splitPages(text: string): string[] {
  const pages: string[] = [];
  for (let start = 0; start < text.length;) {
    const end = text.indexOf('\n', start + PAGE_LENGTH) + 1 || text.length;
    pages.push(text.slice(start, end));
    start = end;
  }
  return pages;
}

function splitLines(page: string): string[] {
  const lines = page.split(/\r?\n/);
  if (lines.at(-1) === '') lines.pop();
  return lines.map((line) => line.slice(0, MAX_LINE_LENGTH));
}

export function createTextPager({ clock, onShutdown }: FeatureContext): ReadTextPage {
  const cache = createExpiringCache<string[]>(clock, CACHE_LIFETIME_MS);
  onShutdown(cache.clear);

  return async (key, pageIndex, readText) => {
    let pages = pageIndex > 0 ? cache.get(key) : undefined;
    if (!pages) {
      pages = splitPages(await readText());
      if (pages.length > 1) cache.set(key, pages);
    }
    return { lines: splitLines(pages[pageIndex] ?? ''), pageCount: pages.length };
  };
}
