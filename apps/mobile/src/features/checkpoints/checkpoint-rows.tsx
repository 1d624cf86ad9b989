import type { RestoreTarget, TurnCheckpoint } from '@voice-coding/protocol';
import FileDiff from 'lucide-react-native/icons/file-diff';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Icon, spacing, Text } from '../../design-system/index.ts';
import { selectDiffScope } from '../../navigation/diff-navigation.ts';
import { selectTab } from '../../navigation/layout-store.ts';
import { useSessionScope } from '../../services/index.ts';
import { formatFileCount, splitPath } from '../../views/files/file-names.ts';
import type { SessionCheckpoints } from './use-checkpoints.ts';

type RequestRestore = (target: RestoreTarget) => void;

interface ChangesRowProps {
  text: string;
  isWarning?: boolean;
  children?: ReactNode;
}

function ChangesRow({ text, isWarning = false, children }: ChangesRowProps): ReactNode {
  return (
    <View role="article" aria-label="Changes" style={styles.row}>
      <View style={styles.summary}>
        <Icon
          icon={isWarning ? TriangleAlert : FileDiff}
          color={isWarning ? 'warning' : 'textMuted'}
          size={16}
        />
        <Text variant="label" color="textMuted" style={styles.text}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

function TurnRow({
  turn,
  onRestore,
}: {
  turn: TurnCheckpoint;
  onRestore: RequestRestore;
}): ReactNode {
  const { host, sessionId } = useSessionScope();
  const { turnId, restoreId, fileCount, failure } = turn;
  const isLatest = useStore(host.stores.turns, (turns) => turns.get(sessionId)?.id === turnId);
  if (failure !== null)
    return <ChangesRow isWarning text={`This turn can’t be undone. ${failure}`} />;
  if (restoreId !== null) {
    return (
      <ChangesRow text={`Changes to ${formatFileCount(fileCount)} undone`}>
        <Button
          label="Redo"
          variant="plain"
          isCompact
          onPress={() => onRestore({ type: 'redo', restoreId })}
        />
      </ChangesRow>
    );
  }

  function reviewTurn(): void {
    selectDiffScope(sessionId, 'turn');
    selectTab(sessionId, 'diff');
  }

  return (
    <ChangesRow text={`${formatFileCount(fileCount)} changed`}>
      {isLatest && <Button label="Review" variant="plain" isCompact onPress={reviewTurn} />}
      <Button
        label={isLatest ? 'Undo' : 'Undo this and later'}
        variant="plain"
        isCompact
        onPress={() => onRestore({ type: 'undo', turnId })}
      />
    </ChangesRow>
  );
}

interface CheckpointRowsProps {
  checkpoints: SessionCheckpoints;
  position: number;
  onRestore: RequestRestore;
}

/** The turn or discard that ends with the message at `position`, with the action that reverses it. */
export function CheckpointRows({
  checkpoints,
  position,
  onRestore,
}: CheckpointRowsProps): ReactNode {
  const turn = checkpoints.turns.find(({ lastPosition }) => lastPosition === position);
  const discard = checkpoints.discards.find(({ lastPosition }) => lastPosition === position);
  return (
    <>
      {turn && <TurnRow turn={turn} onRestore={onRestore} />}
      {discard && (
        <ChangesRow text={`Changes to ${splitPath(discard.path).fileName} discarded`}>
          <Button
            label="Bring back"
            variant="plain"
            isCompact
            onPress={() => onRestore({ type: 'redo', restoreId: discard.restoreId })}
          />
        </ChangesRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: spacing.md },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1, minWidth: 0 },
});
