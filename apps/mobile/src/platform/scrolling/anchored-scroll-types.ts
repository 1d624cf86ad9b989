import type { ComponentRef, ReactNode, Ref } from 'react';
import type { View } from 'react-native';

/** Scrolling down to within this distance of the end resumes following. */
export const RESUME_DISTANCE = 48;
export const ROUNDING_TOLERANCE = 2;
/** `reveal` leaves this fraction of the viewport above its target. */
export const REVEAL_FRACTION = 0.3;

export interface Viewport {
  height: number;
  distanceToStart: number;
  distanceToEnd: number;
  /** Of the user's latest scroll. */
  direction: 'up' | 'down' | null;
  /** The view stays at its end as the content grows. */
  isFollowing: boolean;
}

export interface AnchoredScrollHandle {
  followEnd: () => void;
  /** Following resumes by itself if the next change of the content leaves the view at its end. */
  stopFollowing: () => void;
  /** Scrolls to the point at `heightFraction` of the height of `target`, a descendant. */
  reveal: (target: ComponentRef<typeof View>, heightFraction: number) => void;
  /** Call it after the rows have changed. It calls `onViewportChange`, unless the view is hidden or not laid out yet. */
  reportViewport: () => void;
}

export interface AnchoredScrollViewProps {
  ref: Ref<AnchoredScrollHandle>;
  startsAtEnd: boolean;
  /** False while more content follows the last row. */
  canFollow: boolean;
  onViewportChange: (viewport: Viewport) => void;
  /** One view for the header, one for each row, and one for the footer. */
  children: ReactNode;
}
