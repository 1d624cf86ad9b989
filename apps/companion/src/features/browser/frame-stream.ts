import type { Clock, Dispose, PageImage } from '@voice-coding/protocol';

interface QualityLevel {
  /** Of the JPEG encoder. */
  quality: number;
  /** Image pixels per CSS pixel. */
  scale: number;
}

/** Keeps text readable. */
const DEFAULT_LEVEL: QualityLevel = { quality: 50, scale: 1 };
/** Each has about four times the bytes of the previous one. */
export const QUALITY_LEVELS = [
  { quality: 30, scale: 0.5 },
  DEFAULT_LEVEL,
  { quality: 70, scale: 2 },
];
const DEFAULT_LEVEL_INDEX = QUALITY_LEVELS.indexOf(DEFAULT_LEVEL);

/** From sending a frame to its acknowledgement. */
const SLOW_DELIVERY_MS = 600;
const FAST_DELIVERY_MS = SLOW_DELIVERY_MS / 3;
/** A page without a new frame for this long returns to at least `DEFAULT_LEVEL`. */
const IDLE_PAGE_MS = 1000;

interface FrameStreamOptions {
  clock: Clock;
  sendImage: (image: PageImage) => void;
  /** Applies `getQualityLevel`, and yields a new frame. */
  restartCapture: () => void;
}

/** Sends one subscriber the latest frame per acknowledgement, at a quality that its link can carry. */
export interface FrameStream {
  addFrame: (image: PageImage) => void;
  acknowledge: () => void;
  getQualityLevel: () => QualityLevel;
  dispose: Dispose;
}

export function createFrameStream({
  clock,
  sendImage,
  restartCapture,
}: FrameStreamOptions): FrameStream {
  let latestImage: PageImage | undefined;
  let pendingFrame: { image: PageImage; sentAt: number } | undefined;
  let levelIndex = DEFAULT_LEVEL_INDEX;
  let cancelIdleTimer: Dispose | undefined;

  function sendFrame(image: PageImage): void {
    pendingFrame = { image, sentAt: clock.getMonotonicTime() };
    sendImage(image);
  }

  function selectLevel(index: number): void {
    levelIndex = index;
    restartCapture();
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
      const deliveryMs = clock.getMonotonicTime() - sentAt;
      const hasSkippedFrames = image !== latestImage;
      if (deliveryMs < FAST_DELIVERY_MS && levelIndex < QUALITY_LEVELS.length - 1) {
        selectLevel(levelIndex + 1);
      } else if (hasSkippedFrames && deliveryMs > SLOW_DELIVERY_MS && levelIndex > 0) {
        selectLevel(levelIndex - 1);
      } else if (hasSkippedFrames) {
        sendFrame(latestImage);
      } else if (levelIndex < DEFAULT_LEVEL_INDEX) {
        cancelIdleTimer = clock.setTimeout(() => selectLevel(DEFAULT_LEVEL_INDEX), IDLE_PAGE_MS);
      }
    },
    getQualityLevel: () => QUALITY_LEVELS[levelIndex] ?? DEFAULT_LEVEL,
    dispose: () => cancelIdleTimer?.(),
  };
}
