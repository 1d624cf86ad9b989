import type { BrowserAction, BrowserResult } from '@voice-coding/protocol';

/** Whichever device executes a session's browser actions. */
export interface WebViewOwner {
  /** `signal` aborts when the caller has stopped waiting. */
  runAction: (action: BrowserAction, signal: AbortSignal) => Promise<BrowserResult>;
  close: () => void;
}
