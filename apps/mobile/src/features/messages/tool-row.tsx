import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Shield from 'lucide-react-native/icons/shield';
import Terminal from 'lucide-react-native/icons/terminal';
import Trash from 'lucide-react-native/icons/trash';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  Pill,
  radius,
  spacing,
  StatusIndicator,
  Text,
  Touchable,
} from '../../design-system/index.ts';
import { LineCounts } from '../../views/diff/file-summary.tsx';
import { splitPath } from '../../views/files/file-names.ts';
import { ApprovalBadge } from '../approvals/approval-badge.tsx';
import type { PastApproval } from '../approvals/past-approval-sheet.tsx';
import { openFile } from '../files/file-viewer-store.ts';
import { ToolOutput } from './tool-output.tsx';
import { getOutcome, listPaths, type MessageOfKind, type Step } from './work-steps.ts';

const ICONS_BY_TOOL_KIND = new Map<string, LucideIcon>([
  ['read', FileText],
  ['edit', Pencil],
  ['move', Pencil],
  ['delete', Trash],
  ['search', Search],
  ['execute', Terminal],
  ['fetch', Globe],
  ['switch_mode', ListChecks],
]);

export interface StepRowProps extends Step {
  /** Shows the output of a tool call. */
  isOpened: boolean;
  onToggle: (messageId: string) => void;
  onOpenApproval: (approval: PastApproval) => void;
}

interface ToolRowProps extends StepRowProps {
  message: MessageOfKind<'toolCall'>;
}

export function ToolRow({ isOpened, onToggle, onOpenApproval, ...step }: ToolRowProps): ReactNode {
  const { message, approval } = step;
  const { id, sessionId, text: title, detail } = message;
  const outcome = getOutcome(step);
  const paths = listPaths(step);
  const files = outcome === 'completed' ? (approval?.detail.files ?? []) : [];
  const linesAdded = files.reduce((sum, file) => sum + file.linesAdded, 0);
  const linesRemoved = files.reduce((sum, file) => sum + file.linesRemoved, 0);
  // The name contains the visible text in its order, so that voice control finds the row by it.
  const label = [
    title,
    ...(paths.length > 0 ? describePaths(paths) : []),
    linesAdded > 0 && `+${linesAdded}`,
    linesRemoved > 0 && `−${linesRemoved}`,
    outcome !== 'completed' && outcome,
  ]
    .filter(Boolean)
    .join(', ');
  const titleVariant = detail.toolKind === 'execute' ? 'code' : 'label';
  return (
    <View role="article" aria-label="Tool">
      <View style={styles.row}>
        <Touchable
          label={label}
          aria-expanded={isOpened}
          onPress={() => onToggle(id)}
          style={styles.call}
        >
          <Icon
            icon={ICONS_BY_TOOL_KIND.get(detail.toolKind) ?? Wrench}
            color="textMuted"
            size={16}
          />
          {paths.length > 0 ? (
            <FileLabel paths={paths} />
          ) : (
            <Text
              variant={titleVariant}
              color="textSecondary"
              numberOfLines={isOpened ? undefined : 1}
              style={styles.remainder}
            >
              {title}
            </Text>
          )}
          <LineCounts linesAdded={linesAdded} linesRemoved={linesRemoved} />
          <View>
            {outcome === 'running' && <StatusIndicator label="Running" color="accent" />}
            {outcome === 'failed' && <StatusIndicator label="Failed" color="danger" />}
            {outcome === 'stopped' && <StatusIndicator label="Stopped" color="textMuted" />}
          </View>
        </Touchable>
        {approval && (
          <ApprovalBadge {...approval.detail} title={approval.text} onOpen={onOpenApproval} />
        )}
      </View>
      {isOpened && (
        <View style={styles.details}>
          <ToolOutput messageId={id} emptyText={paths.length === 0 ? 'No output' : null} />
          {paths.map((path) => (
            <View key={path} style={styles.row}>
              <Pill
                label={`Open ${path}`}
                icon={FileText}
                color="accent"
                onPress={() => openFile({ sessionId, path })}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

function describePaths([path = '', ...otherPaths]: string[]): [name: string, directory: string] {
  const { directory, fileName } = splitPath(path);
  if (otherPaths.length > 0) return [`${fileName} and ${otherPaths.length} more`, ''];
  return [fileName, directory && `${directory}/`];
}

/** The directory gets only the width that the name leaves. */
function FileLabel({ paths }: { paths: string[] }): ReactNode {
  const [name, directory] = describePaths(paths);
  return (
    <View style={[styles.remainder, styles.file]}>
      <Text variant="label" color="textSecondary" style={styles.fileName}>
        {name}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.remainder}>
        {directory}
      </Text>
    </View>
  );
}

/** An approval that no tool call asked for, such as a grant. */
export function ApprovalRow({ approval, onOpenApproval }: Required<StepRowProps>): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.call}>
        <Icon icon={Shield} color="textMuted" size={16} />
        <Text variant="label" color="textSecondary" numberOfLines={2} style={styles.remainder}>
          {approval.text}
        </Text>
      </View>
      <ApprovalBadge {...approval.detail} title={approval.text} onOpen={onOpenApproval} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  call: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.inset,
  },
  file: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  fileName: { flexShrink: 1 },
  remainder: { flex: 1 },
  details: { paddingBottom: spacing.sm },
});
