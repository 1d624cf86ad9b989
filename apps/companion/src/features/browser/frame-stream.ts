import type { Clock, Dispose, PageImage } from '@voice-coding/protocol';

/** Best first. `scale` is in image pixels per CSS pixel. Each level has about a third of the previous size. */
export const QUALITY_LEVELS = [
  { quality: 70, scale: 2 },
  { quality: 50, scale: 1 },
  { quality: 35, scale: 0.6 },
] as const;
export type QualityLevel = (typeof QUALITY_LEVELS)[number];

/** From sending a frame to its acknowledgement. */
const SLOW_DELIVERY_MS = 600;
const FAST_DELIVERY_MS = SLOW_DELIVERY_MS / 3;
/** A page without a new frame for this long is sent again at the best level. */
const IDLE_PAGE_MS = 1000;

interface FrameStreamOptions {
  clock: Clock;
  sendImage: (image: PageImage) => void;
  /** Restarts the capture, which yields a new frame. */
  setQualityLevel: (level: QualityLevel) => void;
}

/** Sends one subscriber the latest frame per acknowledgement, at a quality that its link can carry. */
export interface FrameStream {
  addFrame: (image: PageImage) => void;
  acknowledge: () => void;
  dispose: Dispose;
}

export function createFrameStream({
  clock,
  sendImage,
  setQualityLevel,
}: FrameStreamOptions): FrameStream {
  let latestImage: PageImage | undefined;
  let pendingFrame: { image: PageImage; sentAt: number } | undefined;
  let levelIndex = 0;
  let cancelIdleTimer: Dispose | undefined;

  function sendFrame(image: PageImage): void {
    pendingFrame = { image, sentAt: clock.getMonotonicTime() };
    sendImage(image);
  }

  /** Returns false if `index` is the current level or out of range. */
  function selectLevel(index: number): boolean {
    const level = QUALITY_LEVELS[index];
    if (!level || index === levelIndex) return false;
    levelIndex = index;
    setQualityLevel(level);
    return true;
  }

  return {
    addFrame(image) {
      if (image.data === latestImage?.data) return;
      latestImage = image;
      cancelIdleTimer?.();
      if (!pendingFrame) sendFrame(image);
    },
    acknowledge() {
      if (!pendingFrame || !latestImage) return;
      const { image, sentAt } = pendingFrame;
      pendingFrame = undefined;
      if (image === latestImage) {
        cancelIdleTimer = clock.setTimeout(() => selectLevel(0), IDLE_PAGE_MS);
        return;
      }
      const deliveryMs = clock.getMonotonicTime() - sentAt;
      const levelStep =
        Number(deliveryMs > SLOW_DELIVERY_MS) - Number(deliveryMs < FAST_DELIVERY_MS);
      if (!selectLevel(levelIndex + levelStep)) sendFrame(latestImage);
    },
    dispose: () => cancelIdleTimer?.(),
  };
}
