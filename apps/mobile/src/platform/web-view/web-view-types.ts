import type { Dispose, PageInput, PageTracker, WebViewDriver } from '@voice-coding/protocol';
import type { ReactNode } from 'react';

export interface DeviceWebViewProps {
  /** Holds the first address, and receives the navigation state. */
  tracker: PageTracker;
  /** While true, the page can make no sound: Android mutes it, and iOS unloads it. */
  isMediaPaused: boolean;
  /** Rendered while the page is unloaded. */
  placeholder?: ReactNode;
  /** Called once the view can be driven. The result is called when the view goes away. */
  attachDriver: (driver: WebViewDriver) => Dispose;
}

export interface PageInputSurfaceProps {
  /** CSS pixels of the page per point of this surface. */
  pageScale: number;
  onInput: (input: PageInput) => void;
  children: ReactNode;
}
