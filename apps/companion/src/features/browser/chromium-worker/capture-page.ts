import { systemClock, type PageImage } from '@voice-coding/protocol';
import type { Page } from 'playwright-core';
import { waitWithTimeout } from '../../../wait-with-timeout.ts';
import { startFrameCapture } from './frame-capture.ts';

const JPEG_QUALITY = 85;
/** A screenshot waits for fonts and for a pending navigation, and fails while one commits. */
const SCREENSHOT_TIMEOUT_MS = 3000;
/** Chromium sends no frame before a page's first paint, which a pending stylesheet blocks. */
const FRAME_TIMEOUT_MS = 5000;

/** Returns a new screenshot of `page`, or else its last rendered frame, if there is one. */
export function capturePage(page: Page): Promise<PageImage | undefined> {
  return takeScreenshot(page).catch((error: unknown) => {
    if (page.isClosed()) throw error;
    return captureLastFrame(page);
  });
}

async function takeScreenshot(page: Page): Promise<PageImage> {
  const { width, height } = page.viewportSize() ?? { width: 1, height: 1 };
  const jpeg = await page.screenshot({
    type: 'jpeg',
    quality: JPEG_QUALITY,
    timeout: SCREENSHOT_TIMEOUT_MS,
  });
  return { width, height, data: jpeg.toString('base64') };
}

function captureLastFrame(page: Page): Promise<PageImage | undefined> {
  const { promise, resolve } = Promise.withResolvers<PageImage>();
  const stopCapture = startFrameCapture(page, { quality: JPEG_QUALITY }, resolve);
  return waitWithTimeout(systemClock, FRAME_TIMEOUT_MS, promise).finally(stopCapture);
}
