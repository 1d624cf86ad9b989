import type { RestoreTarget, TurnCheckpoint } from '@voice-coding/protocol';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, createStyles, Icon, radius, spacing, Text } from '../../design-system/index.ts';
import { showTurnDiff } from '../../navigation/diff-navigation.ts';
import { useCommandQuery, useSessionScope } from '../../services/index.ts';
import { LineCounts } from '../../views/diff/file-summary.tsx';
import { formatFileCount, splitPath } from '../../views/files/file-names.ts';
import { formatDuration } from './format-duration.ts';
import type { SessionCheckpoints } from './use-checkpoints.ts';

type RequestRestore = (target: RestoreTarget) => void;

interface ChangesRowProps {
  text: string;
  /** A second line. */
  details?: ReactNode;
  children: ReactNode;
}

function ChangesRow({ text, details, children }: ChangesRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="article" aria-label="Changes" style={styles.row}>
      <View style={styles.summary}>
        <Text variant="label" isBold>
          {text}
        </Text>
        {Boolean(details) && <View style={styles.details}>{details}</View>}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

function FailureRow({ failure }: { failure: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role="article" aria-label="Changes" style={styles.failure}>
      <Icon icon={TriangleAlert} color="warning" size={16} />
      <Text variant="label" color="textMuted" style={styles.failureText}>
        {`This turn can’t be undone. ${failure}`}
      </Text>
    </View>
  );
}

function TurnFigures({ turn: { turnId, durationMs } }: { turn: TurnCheckpoint }): ReactNode {
  const { host, sessionId } = useSessionScope();
  const { data: lineCounts } = useCommandQuery(
    host,
    'checkpoint.countLines',
    { sessionId, turnId },
    { staleTime: ({ state }) => (state.data ? 'static' : 0) },
  );
  return (
    <>
      {lineCounts && <LineCounts {...lineCounts} />}
      {durationMs !== null && (
        <Text variant="label" color="textMuted">
          {`in ${formatDuration(durationMs)}`}
        </Text>
      )}
    </>
  );
}

function TurnRow({
  turn,
  hasLaterChanges,
  onRestore,
}: {
  turn: TurnCheckpoint;
  hasLaterChanges: boolean;
  onRestore: RequestRestore;
}): ReactNode {
  const { host, sessionId } = useSessionScope();
  const { turnId, restoreId, fileCount, failure } = turn;
  const isLatest = useStore(host.stores.turns, (turns) => turns.get(sessionId)?.id === turnId);
  if (failure !== null) return <FailureRow failure={failure} />;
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

  return (
    <ChangesRow
      text={`${formatFileCount(fileCount)} changed`}
      details={<TurnFigures turn={turn} />}
    >
      {isLatest && (
        <Button label="Review" variant="plain" isCompact onPress={() => showTurnDiff(sessionId)} />
      )}
      <Button
        label={hasLaterChanges ? 'Undo this and later' : 'Undo'}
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
export const CheckpointRows = memo(function CheckpointRows({
  checkpoints,
  position,
  onRestore,
}: CheckpointRowsProps): ReactNode {
  const turn = checkpoints.turns.find(({ lastPosition }) => lastPosition === position);
  const hasLaterChanges = checkpoints.turns.some(
    ({ lastPosition, restoreId }) => lastPosition > position && restoreId === null,
  );
  const discard = checkpoints.discards.find(({ lastPosition }) => lastPosition === position);
  return (
    <>
      {turn && <TurnRow turn={turn} hasLaterChanges={hasLaterChanges} onRestore={onRestore} />}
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
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.panel,
  },
  summary: { flexGrow: 1, flexShrink: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.sm,
  },
  failureText: { flexShrink: 1 },
}));
