import { useEffect, useId, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Banner, type Tone } from './banner.tsx';
import { HEADER_HEIGHT } from './header.tsx';
import { spacing } from './theme.ts';

const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 70;

interface ToastState {
  toast: { message: string; tone: Tone } | null;
  /** In mount order. Only the last viewport is above every overlay. */
  viewportIds: string[];
  /** From the top of the safe area. */
  offset: number;
}

const useToastStore = create<ToastState>(() => ({
  toast: null,
  viewportIds: [],
  offset: HEADER_HEIGHT,
}));

/** Shows a transient message above everything else, replacing the previous one. */
export function showToast(message: string, tone: Tone = 'info'): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/** Positions toasts `offset` below the top of the safe area, instead of below a `Header`. */
export function useToastOffset(offset: number | undefined): void {
  useEffect(() => {
    if (offset === undefined) return;
    useToastStore.setState({ offset });
    return () => useToastStore.setState({ offset: HEADER_HEIGHT });
  }, [offset]);
}

export function ToastViewport(): ReactNode {
  const viewportId = useId();
  const insets = useSafeAreaInsets();
  const offset = useToastStore((state) => state.offset);
  const toast = useToastStore((state) =>
    state.viewportIds.at(-1) === viewportId ? state.toast : null,
  );

  useEffect(() => {
    useToastStore.setState(({ viewportIds }) => ({ viewportIds: [...viewportIds, viewportId] }));
    return () => {
      useToastStore.setState(({ viewportIds }) => ({
        viewportIds: viewportIds.filter((id) => id !== viewportId),
      }));
    };
  }, [viewportId]);

  useEffect(() => {
    if (!toast) return;
    const durationMs = Math.max(MIN_DURATION_MS, toast.message.length * DURATION_PER_CHARACTER_MS);
    const timer = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.viewport, { top: insets.top + offset }]}>
      <Banner {...toast} onDismiss={dismissToast} style={styles.toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { width: '100%', maxWidth: 480 },
});
