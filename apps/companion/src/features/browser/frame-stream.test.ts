import { expect, test } from 'vitest';
import { createVirtualClock } from '../../../../../dev/simulation/virtual-clock.ts';
import { createFrameStream, QUALITY_LEVELS } from './frame-stream.ts';

/** The data of a frame is the page's version and the index of its quality level. */
function startFrameStream() {
  const clock = createVirtualClock();
  const sentFrames = [];
  let version = 0;
  let levelIndex = 1;
  const captureFrame = () => stream.addFrame({ data: `v${version} level${levelIndex}` });
  const stream = createFrameStream({
    clock,
    sendImage: ({ data }) => sentFrames.push(data),
    restartCapture() {
      levelIndex = QUALITY_LEVELS.indexOf(stream.getQualityLevel());
      captureFrame();
    },
  });
  async function deliverFrame(deliveryMs, changeCount) {
    for (let count = 0; count < changeCount; count++) {
      version++;
      captureFrame();
    }
    await clock.advance(deliveryMs);
    stream.acknowledge();
  }
  captureFrame();
  return { clock, sentFrames, deliverFrame };
}

test('lowers the quality of a changing page on a slow link, and raises it on a fast one', async () => {
  const { sentFrames, deliverFrame } = startFrameStream();
  for (const deliveryMs of [2000, 2000, 2000, 50, 400, 50, 50]) await deliverFrame(deliveryMs, 2);
  expect(sentFrames).toEqual(
    [1, 0, 0, 0, 1, 1, 2, 2].map((level, index) => `v${2 * index} level${level}`),
  );
});

test('sends a page that has stopped changing once more, at a readable quality', async () => {
  const { clock, sentFrames, deliverFrame } = startFrameStream();
  await deliverFrame(2000, 1);
  for (let count = 0; count < 3; count++) {
    await deliverFrame(2000, 0);
    await clock.advance(5000);
  }
  expect(sentFrames).toEqual(['v0 level1', 'v1 level0', 'v1 level1']);
});
