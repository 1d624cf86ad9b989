import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createReplayBuffer } from './replay-buffer.ts';

test('returns all events after afterSeq if they fit maxLength, and otherwise null', async () => {
  const event = fc.record({ json: fc.string({ minLength: 1 }) });
  await fc.assert(
    fc.property(fc.array(event), fc.nat(40), fc.nat(12), (events, maxLength, afterSeq) => {
      const buffer = createReplayBuffer(maxLength);
      events.forEach(buffer.append);

      const missedEvents = events.slice(afterSeq);
      const missedLength = missedEvents.map(({ json }) => json).join('').length;
      const isReplayable = afterSeq <= events.length && missedLength <= maxLength;
      expect(buffer.readAfter(afterSeq)).toEqual(isReplayable ? missedEvents : null);
    }),
    { seed: 1, numRuns: 500 },
  );
});
