import { expect, test } from 'vitest';
import { summarizeReply } from './summarize-reply.ts';

test.each([
  [
    'Perfect! 🎉\n\n## Summary\n\nI fixed **`a.ts`**.\n```ts\nx\n```\n- [Docs](https://a.dev)',
    'I fixed a.ts. Docs',
  ],
  ['Done!', 'Done!'],
  ['Wrapped it in <Suspense>,\nin src/**/*.ts.', 'Wrapped it in <Suspense>, in src/**/*.ts.'],
])('%j is summarized as %j', (markdown, expectedText) => {
  expect(summarizeReply(markdown)).toBe(expectedText);
});
