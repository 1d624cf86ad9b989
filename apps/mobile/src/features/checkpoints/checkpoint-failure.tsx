import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Banner, spacing } from '../../design-system/index.ts';
import { useSessionScope } from '../../services/index.ts';

/** Says why the running turn has no checkpoint, if it has none. */
export function CheckpointFailure(): ReactNode {
  const { host, sessionId } = useSessionScope();
  const failure = useStore(host.stores.turns, (turns) => {
    const turn = turns.get(sessionId);
    return turn?.state === 'running' ? turn.checkpointFailure : null;
  });
  if (failure === null) return null;
  return <Banner tone="warning" message={failure} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { margin: spacing.sm } });
