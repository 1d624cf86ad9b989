import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, spacing, Text } from '../../design-system/index.ts';
import { useIsConnected, useSessionScope } from '../../services/index.ts';
import { VoiceIndicator } from '../voice/voice-indicator.tsx';

interface RequestStatusProps {
  remainingCount: number;
  /** How to answer by voice. */
  voiceHint: string;
}

/** Repeats, in a sheet that waits for an answer, the states that the sheet covers. */
export function RequestStatus({ remainingCount, voiceHint }: RequestStatusProps): ReactNode {
  const isConnected = useIsConnected(useSessionScope().host);
  return (
    <>
      <VoiceIndicator listeningHint={voiceHint} style={styles.indicator} />
      {!isConnected && (
        <Banner tone="warning" message="You can answer once your desktop is connected again." />
      )}
      {remainingCount > 0 && (
        <Text variant="caption" color="textMuted" isCentered>
          {remainingCount} more after this one
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ indicator: { marginBottom: spacing.xs } });
