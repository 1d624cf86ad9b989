import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../design-system/index.ts';
import { useServices } from '../../services/index.ts';

export function StorageBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const hasFailedWrites = useStore(useServices().storage.hasFailedWrites);
  const isFocused = useIsFocused();
  if (!hasFailedWrites || !isFocused) return null;
  return (
    <Banner
      tone="danger"
      message="This device can’t save"
      detail="Drafts and waiting messages will be lost if the app closes. Free some storage space."
      style={style}
    />
  );
}
