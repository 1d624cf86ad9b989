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
  inputs.forEach(createPageInputQueue(sendInput));
  await expect
    .poll(() => sendInput.mock.calls.flat())
    .toEqual([createMove(1), createMove(3), createScroll(12), ENTER, ENTER]);
});

test('drops the waiting inputs after a failure, and sends later ones', async () => {
  const sendInput = vi.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue({});
  const enqueueInput = createPageInputQueue(sendInput);
  enqueueInput(createMove(1));
  enqueueInput(ENTER);
  await new Promise((resolve) => setImmediate(resolve));
  enqueueInput(createMove(2));
  expect(sendInput.mock.calls.flat()).toEqual([createMove(1), createMove(2)]);
});
