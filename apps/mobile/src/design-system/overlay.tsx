import type { ReactNode } from 'react';
import {
  Modal,
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type PointerEvent,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { KeyboardAvoidingArea } from '../platform/keyboard';
import { recordPointerType, registerTap } from './double-tap.ts';
import { ToastViewport } from './toast.tsx';
import { useEscapeKey } from './use-escape-key.ts';

interface OverlayProps {
  /** The accessible name of the dialog. */
  label: string;
  /** Called for Escape, Android's back button and a press on the backdrop. */
  onClose?: () => void;
  isDimmed?: boolean;
  /** Positions `children` in the window. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal layer over the whole window. The overlay that mounted last is on top. */
export function Overlay({
  label,
  onClose,
  isDimmed = true,
  style,
  children,
}: OverlayProps): ReactNode {
  const requestClose = (): void => onClose?.();
  useEscapeKey(requestClose);

  function handleBackdropPress(event: GestureResponderEvent | PointerEvent): void {
    if (!registerTap(event).isRepeat) requestClose();
  }

  // A `Pressable` backdrop would receive the dialog's initial keyboard focus.
  const backdropProps: ViewProps =
    Platform.OS === 'web'
      ? { onPointerDown: recordPointerType, onClick: handleBackdropPress }
      : { onStartShouldSetResponder: () => true, onResponderRelease: handleBackdropPress };
  const content = (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <View {...backdropProps} style={[StyleSheet.absoluteFill, isDimmed && styles.dimmed]} />
      <KeyboardAvoidingArea>
        <View style={[styles.content, style]}>{children}</View>
      </KeyboardAvoidingArea>
      <ToastViewport />
    </View>
  );

  // iOS presents one `Modal` per view controller, so an approval could not open over a menu.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={Platform.OS === 'web' ? undefined : requestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  dimmed: { backgroundColor: 'rgba(5, 8, 10, 0.6)' },
  content: { flex: 1, pointerEvents: 'box-none' },
});
