import { parseMarkdown } from '@voice-coding/voice';
import { useEffect } from 'react';
import { useServices } from '../../services/index.ts';

/** Lets the calling screen paint first. */
const PRELOAD_DELAY_MS = 100;

/** Using an export evaluates its module, and the first parse compiles the parser's patterns. */
function preloadParser(): void {
  parseMarkdown('**Text** with `code`.\n\n- https://example.com');
}

/** Evaluates the Markdown parser before the user opens a session. */
export function usePreloadMarkdownParser(): void {
  const { clock } = useServices();
  useEffect(() => clock.setTimeout(preloadParser, PRELOAD_DELAY_MS), [clock]);
}
