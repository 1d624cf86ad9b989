import { expect, test, vi } from 'vitest';
import { createPageInputQueue } from './page-input-queue.ts';

const createScroll = (deltaY) => ({ kind: 'scroll', x: 0, y: 0, deltaX: 0, deltaY });
const createMove = (x) => ({ kind: 'pointerMove', x, y: 0 });
const ENTER = { kind: 'key', key: 'Enter' };

test('merges adjacent waiting moves and scrolls, and keeps the order', async () => {
  const sendInput = vi.fn().mockResolvedValue({});
  const inputs = [
    createMove(1),
    createMove(2),
    createMove(3),
    createScroll(5),
    createScroll(7),
    ENTER,
    ENTER,
  ];
  expect(await Promise.all(inputs.map(createPageInputQueue(sendInput)))).not.toContain(false);
  expect(sendInput.mock.calls.flat()).toEqual([
    createMove(1),
    createMove(3),
    createScroll(12),
    ENTER,
    ENTER,
  ]);
});

test('drops the waiting inputs after a failure, and sends later ones', async () => {
  const sendInput = vi.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue({});
  const enqueueInput = createPageInputQueue(sendInput);
  expect(await Promise.all([createMove(1), ENTER].map(enqueueInput))).toEqual([false, false]);
  expect(await enqueueInput(createMove(2))).toBe(true);
  expect(sendInput.mock.calls.flat()).toEqual([createMove(1), createMove(2)]);
});
