import type { RestorePlan } from '@voice-coding/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, spacing, Text } from '../../design-system/index.ts';
import { formatFileCount } from '../../views/files/file-names.ts';
import { PathLabel } from '../../views/files/path-label.tsx';
import { KEPT_REASON_TEXTS } from './restore-text.ts';

const MAX_GROUP_LENGTH = 50;

interface PlannedFile {
  path: string;
  note?: string;
  outcome: 'restored' | 'deleted' | 'kept';
}

interface FileGroupProps {
  title: string;
  description?: string;
  files: PlannedFile[];
}

function FileGroup({ title, description, files }: FileGroupProps): ReactNode {
  if (files.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <View>
        <Text variant="label" color="textSecondary" isBold>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="label" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {files.slice(0, MAX_GROUP_LENGTH).map(({ path, note, outcome }) => (
        <View key={path} style={styles.file}>
          <PathLabel path={path} note={note} />
          <Text variant="label" color={outcome === 'deleted' ? 'danger' : 'textMuted'}>
            {`Will be ${outcome}`}
          </Text>
        </View>
      ))}
      {files.length > MAX_GROUP_LENGTH && (
        <Text variant="label" color="textMuted">
          {`${formatFileCount(files.length - MAX_GROUP_LENGTH)} not shown`}
        </Text>
      )}
    </View>
  );
}

export function PlanDetails({ plan }: { plan: RestorePlan }): ReactNode {
  const { restoredPaths, deletedPaths, keptFiles, irreversibleActions } = plan;
  const unexplainedPaths = new Set(plan.unexplainedPaths);
  // Deletions come first, so that a long list does not hide them.
  const files = [
    ...deletedPaths.map((path): PlannedFile => ({ path, outcome: 'deleted' })),
    ...restoredPaths.map((path): PlannedFile => ({ path, outcome: 'restored' })),
  ];
  return (
    <>
      {irreversibleActions.length > 0 && (
        <Banner
          tone="warning"
          message={`This can’t take back ${irreversibleActions.join(' or ')}.`}
        />
      )}
      <FileGroup
        title="Edited files"
        files={files.filter(({ path }) => !unexplainedPaths.has(path))}
      />
      <FileGroup
        title="Other changes"
        description="No edit by the agent explains these. A command made them, or you did."
        files={files.filter(({ path }) => unexplainedPaths.has(path))}
      />
      <FileGroup
        title="Left as they are"
        files={keptFiles.map(({ path, reason }) => ({
          path,
          note: KEPT_REASON_TEXTS[reason],
          outcome: 'kept',
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  file: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
});
