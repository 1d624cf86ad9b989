import type { ChangedFile, DiffScope } from '@voice-coding/protocol';
import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Rows2 from 'lucide-react-native/icons/rows-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, createStyles, IconButton, spacing, Text } from '../../design-system/index.ts';
import type { SourceLine } from '../../views/code/code-line.tsx';
import type { HunkPosition } from '../../views/diff/diff-rows.ts';
import { LineCounts } from '../../views/diff/file-summary.tsx';
import { formatFileCount } from '../../views/files/file-names.ts';
import { ChangedFileList } from './changed-file-list.tsx';
import { useFileExpansion } from './use-file-expansion.ts';

interface ChangeReviewProps {
  scope: DiffScope;
  files: ChangedFile[];
  focus: HunkPosition | null;
  /** There is room for two columns of code. */
  isWide: boolean;
  onPressLine: (line: SourceLine) => void;
  onDiscard: ((file: ChangedFile) => void) | undefined;
  /** The next step for these changes. Absent outside a repository. */
  action: { label: string; onPress: () => void } | undefined;
}

export function ChangeReview({
  scope,
  files,
  focus,
  isWide,
  onPressLine,
  onDiscard,
  action,
}: ChangeReviewProps): ReactNode {
  const styles = useStyles();
  const expansion = useFileExpansion(files, focus?.path);
  const [prefersSideBySide, setPrefersSideBySide] = useState(true);
  const hasExpandedFile = files.some((file) => expansion.isExpanded(file.path));
  return (
    <>
      <ChangedFileList
        scope={scope}
        files={files}
        layout={isWide && prefersSideBySide ? 'sideBySide' : 'unified'}
        expansion={expansion}
        focus={focus}
        onPressLine={onPressLine}
        onDiscard={onDiscard}
      />
      <View style={styles.bar}>
        <View style={styles.totals}>
          <Text variant="label" color="textSecondary">
            {formatFileCount(files.length)}
          </Text>
          <LineCounts
            linesAdded={files.reduce((sum, file) => sum + file.linesAdded, 0)}
            linesRemoved={files.reduce((sum, file) => sum + file.linesRemoved, 0)}
          />
        </View>
        {isWide && (
          <IconButton
            label={prefersSideBySide ? 'Show unified diff' : 'Show side-by-side diff'}
            icon={prefersSideBySide ? Rows2 : Columns2}
            onPress={() => setPrefersSideBySide(!prefersSideBySide)}
          />
        )}
        <IconButton
          label={hasExpandedFile ? 'Collapse all files' : 'Expand all files'}
          icon={hasExpandedFile ? ChevronsDownUp : ChevronsUpDown}
          onPress={() => expansion.setAllExpanded(!hasExpandedFile)}
        />
        {action && <Button {...action} isCompact />}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  totals: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
}));
