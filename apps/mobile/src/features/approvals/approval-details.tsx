import type { Approval } from '@voice-coding/protocol';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner, createStyles, Icon, radius, spacing, Text } from '../../design-system/index.ts';
import { DiffView } from '../git/diff/diff-view.tsx';
import { reviewPositionStore } from './review-position.ts';
import { WARNING_TEXTS } from './approval-text.ts';

/** The content of a `Sheet` that does not scroll itself. */
export function ApprovalDetails({ approval }: { approval: Approval }): ReactNode {
  const styles = useStyles();
  const { id, title, files, diff, command, workDir } = approval;
  const reviewPosition = useStore(reviewPositionStore, (position) =>
    position?.approvalId === id ? position : null,
  );
  return (
    <>
      <ScrollView
        tabIndex={0}
        style={diff === '' ? styles.summary : styles.summaryAboveDiff}
        contentContainerStyle={styles.summaryContent}
      >
        {title !== command && <Text color="textSecondary">{title}</Text>}
        {Object.entries(WARNING_TEXTS).map(([warning, message]) => {
          const paths = files.filter((file) => file.warning === warning).map(({ path }) => path);
          if (paths.length === 0) return null;
          return (
            <Banner key={warning} tone="warning" message={message} detail={paths.join('\n')} />
          );
        })}
        {diff === '' &&
          files.map(({ path }) => (
            <Text key={path} selectable variant="code">
              {path}
            </Text>
          ))}
        {command !== null && (
          <>
            {/* It wraps, so that no part of the command is hidden beyond the edge. */}
            <Text selectable variant="code" style={styles.command}>
              {command}
            </Text>
            <View style={styles.directory}>
              <Icon icon={Folder} label="Working directory" color="textMuted" size={16} />
              <Text selectable variant="code" color="textMuted" style={styles.directoryPath}>
                {workDir}
              </Text>
            </View>
          </>
        )}
      </ScrollView>
      {diff !== '' && <DiffView diff={diff} focus={reviewPosition} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: { flexGrow: 0 },
  summaryAboveDiff: { flexGrow: 0, flexShrink: 0, maxHeight: 180 },
  summaryContent: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  command: { padding: spacing.md, borderRadius: radius.inset, backgroundColor: colors.inset },
  directory: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  directoryPath: { flex: 1, minWidth: 0 },
}));
