import type { Approval } from '@voice-coding/protocol';
import { describeCommand } from '@voice-coding/voice';
import Folder from 'lucide-react-native/icons/folder';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, createStyles, Icon, radius, spacing, Text } from '../../design-system/index.ts';

interface CommandDetailsProps {
  approval: Approval;
  /** All of the command was parsed. */
  isComplete: boolean;
}

/** The description that is also spoken, above the verbatim command. */
export function CommandDetails({ approval, isComplete }: CommandDetailsProps): ReactNode {
  const styles = useStyles();
  const description = useMemo(() => describeCommand(approval).join(',\n'), [approval]);
  return (
    <>
      {description !== '' && (
        <Text>{`${description.charAt(0).toUpperCase()}${description.slice(1)}`}</Text>
      )}
      {description !== '' && !isComplete && (
        <Banner tone="warning" message="It may do more than that. Read the whole command." />
      )}
      <VerbatimText text={approval.command ?? approval.title} />
      <View style={styles.directory}>
        <Icon icon={Folder} label="Working directory" color="textMuted" size={16} />
        <Text selectable variant="code" color="textMuted" style={styles.directoryPath}>
          {approval.workDir}
        </Text>
      </View>
    </>
  );
}

/** Wraps, so that no part of `text` is hidden beyond the edge. */
export function VerbatimText({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text selectable variant="code" style={styles.verbatimText}>
      {text}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  verbatimText: { padding: spacing.md, borderRadius: radius.inset, backgroundColor: colors.inset },
  directory: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  directoryPath: { flex: 1, minWidth: 0 },
}));
