import type { BrowserAction, BrowserResult } from '@voice-coding/protocol';

/** Whichever device executes a session's browser actions. */
export interface WebViewOwner {
  runAction: (action: BrowserAction) => Promise<BrowserResult>;
  close: () => void;
}
