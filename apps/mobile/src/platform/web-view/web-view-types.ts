import type { Dispose, PageInput, PageTracker, WebViewDriver } from '@voice-coding/protocol';
import type { ReactNode } from 'react';

export interface DeviceWebViewProps {
  /** Holds the first address, and receives the navigation state. */
  tracker: PageTracker;
  isMediaPaused: boolean;
  /** Called once the view can be driven. The result is called when the view goes away. */
  attachDriver: (driver: WebViewDriver) => Dispose;
}

export interface PageInputSurfaceProps {
  /** CSS pixels of the page per point of this surface. */
  pageScale: number;
  onInput: (input: PageInput) => void;
  children: ReactNode;
}
