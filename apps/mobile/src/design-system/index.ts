export { Banner } from './banner.tsx';
export { BaseTextInput, type BaseTextInputProps } from './base-text-input.tsx';
export { ButtonRow } from './button-row.tsx';
export { Button } from './button.tsx';
export { Card, Divider, Section } from './card.tsx';
export { applyOpacity, type ColorName } from './colors.ts';
export { ConfirmDialog } from './confirm-dialog.tsx';
export { isMouseEvent, TAP_RECORDING_PROPS } from './double-tap.ts';
export { Drawer } from './drawer.tsx';
export { ErrorBoundary } from './error-boundary.tsx';
export { formatByteCount } from './format-byte-count.ts';
export { formatTimestamp } from './format-timestamp.ts';
export { FormSheet } from './form-sheet.tsx';
export { Header } from './header.tsx';
export { Hideable } from './hideable.tsx';
export { IconButton } from './icon-button.tsx';
export { Icon } from './icon.tsx';
export { createLazyComponent } from './lazy-component.tsx';
export { ListRow } from './list-row.tsx';
export { Logo } from './logo.tsx';
export type { MenuItem } from './menu-popover.tsx';
export { Menu } from './menu.tsx';
export { Overlay } from './overlay.tsx';
export { Pill } from './pill.tsx';
export { ProgressBar } from './progress-bar.tsx';
export { ProgressRing } from './progress-ring.tsx';
export { RadioList } from './radio-list.tsx';
export { Screen } from './screen.tsx';
export { SegmentedControl } from './segmented-control.tsx';
export { Sheet } from './sheet.tsx';
export {
  EmptyState,
  ErrorState,
  InlineState,
  LoadingState,
  type EmptyStateProps,
} from './states.tsx';
export { StatusIndicator } from './status-indicator.tsx';
export { SwipeToDelete } from './swipe-to-delete.tsx';
export { Switch } from './switch.tsx';
export { TabBar } from './tab-bar.tsx';
export { TextField } from './text-field.tsx';
export { Text } from './text.tsx';
export * from './theme.ts';
export { showToast, ToastViewport, useToastOffset } from './toast.tsx';
export { Touchable } from './touchable.tsx';
export { setTyping, useIsTyping } from './typing.ts';
export {
  estimateCharacterWidth,
  getFontScale,
  MONOSPACE_FONT_FAMILY,
  scaleWithFontSize,
  typography,
} from './typography.ts';
