import type { RestoreTarget } from '@voice-coding/protocol';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  Banner,
  createStyles,
  getFontScale,
  IconButton,
  SegmentedControl,
  spacing,
} from '../../design-system/index.ts';
import {
  diffFocusStore,
  diffScopeStore,
  selectDiffScope,
} from '../../navigation/diff-navigation.ts';
import type { PanelProps } from '../../navigation/session-layout.ts';
import { useSessionScope } from '../../services/index.ts';
import type { SourceLine } from '../../views/code/code-line.tsx';
import { formatFileCount } from '../../views/files/file-names.ts';
import { DiscardBanner } from '../checkpoints/discard-banner.tsx';
import { RestoreSheet } from '../checkpoints/restore-sheet.tsx';
import { RefreshErrorBanner } from '../connection/refresh-error-banner.tsx';
import { ScreenState } from '../connection/screen-state.tsx';
import { FileFinderSheet } from '../files/file-finder-sheet.tsx';
import { LineCommentSheet } from '../files/line-comment-sheet.tsx';
import { BranchSheet } from './branch-sheet.tsx';
import { ChangeReview } from './change-review.tsx';
import { CommitSheet } from './commit-sheet.tsx';
import { useChangedFiles } from './use-changed-files.ts';

const MIN_SIDE_BY_SIDE_WIDTH = 800;
/** For three full scope labels at the default font size. */
const MIN_FULL_LABELS_WIDTH = 360;

const SCOPE_OPTIONS = [
  { value: 'workingTree', label: 'Working tree' },
  { value: 'session', label: 'This session' },
  { value: 'turn', label: 'This turn' },
] as const;

/** Four full labels do not fit on a phone. */
const SHORT_SCOPE_OPTIONS = [
  { value: 'workingTree', label: 'Working' },
  { value: 'branch', label: 'Branch' },
  { value: 'session', label: 'Session' },
  { value: 'turn', label: 'Turn' },
] as const;

const EMPTY_STATE_TEXTS = {
  workingTree: {
    title: 'No uncommitted changes',
    message: 'Ask the agent for a change, then review it here.',
  },
  branch: {
    title: 'Nothing to merge',
    message: 'The base branch has everything that this branch has.',
  },
  session: {
    title: 'No edits in this session',
    message: 'Files appear here as this session’s agent changes them.',
  },
  turn: {
    title: 'No changes in this turn',
    message: 'What the agent changes after your latest message appears here.',
  },
};

export function DiffPanel({ isVisible }: PanelProps): ReactNode {
  const styles = useStyles();
  const { host, sessionId } = useSessionScope();
  const isRepository = useStore(host.stores.sessions, (sessions) =>
    Boolean(sessions.get(sessionId)?.branch),
  );
  const hasBase = useStore(host.stores.sessions, (sessions) =>
    Boolean(sessions.get(sessionId)?.baseBranch),
  );
  const selectedScope = useStore(diffScopeStore, (scopes) => scopes[sessionId] ?? 'workingTree');
  const [restoreTarget, setRestoreTarget] = useState<RestoreTarget | null>(null);
  const [restoreId, setRestoreId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'finder' | 'commit' | 'branch' | null>(null);
  const [commentedLine, setCommentedLine] = useState<SourceLine | null>(null);
  const [isWide, setIsWide] = useState(false);
  const [isNarrow, setIsNarrow] = useState(false);

  const focus = useStore(diffFocusStore, (value) =>
    value?.sessionId === sessionId ? value : null,
  );
  const isAvailable = { workingTree: isRepository, branch: hasBase, session: true, turn: true };
  const defaultScope = isRepository ? 'workingTree' : 'session';
  const scope = isAvailable[selectedScope] ? selectedScope : defaultScope;
  const query = useChangedFiles(scope, isVisible);
  const changes = query.data;
  const scopeOptions = hasBase || isNarrow ? SHORT_SCOPE_OPTIONS : SCOPE_OPTIONS;
  const openBranchSheet = (): void => setOpenSheet('branch');
  const closeSheet = (): void => setOpenSheet(null);

  function renderChanges(): ReactNode {
    if (!changes || changes.files.length === 0) {
      const branchAction = { label: 'Update or push…', onPress: openBranchSheet };
      const empty = {
        icon: FileCheck,
        ...EMPTY_STATE_TEXTS[scope],
        action: scope === 'branch' ? branchAction : undefined,
      };
      return (
        <ScreenState host={host} query={query} loadingLabel="Reading changes…" empty={empty} />
      );
    }
    const action =
      scope === 'branch'
        ? { label: 'Merge or push…', onPress: openBranchSheet }
        : { label: 'Commit…', onPress: () => setOpenSheet('commit') };
    return (
      <ChangeReview
        key={scope}
        files={changes.files}
        scope={scope}
        focus={focus?.scope === scope ? focus : null}
        isWide={isWide}
        onPressLine={setCommentedLine}
        onDiscard={
          scope === 'branch'
            ? undefined
            : ({ path, oldPath }) => setRestoreTarget({ type: 'discard', scope, path, oldPath })
        }
        action={isRepository ? action : undefined}
      />
    );
  }

  return (
    <View
      style={styles.panel}
      onLayout={({ nativeEvent: { layout } }) => {
        setIsWide(layout.width >= MIN_SIDE_BY_SIDE_WIDTH);
        setIsNarrow(layout.width < MIN_FULL_LABELS_WIDTH * getFontScale());
      }}
    >
      <View style={styles.toolbar}>
        <SegmentedControl
          label="Changes to show"
          options={scopeOptions.filter(({ value }) => isAvailable[value])}
          value={scope}
          onChange={(value) => selectDiffScope(sessionId, value)}
          style={styles.scopes}
        />
        <IconButton label="Find a file" icon={FileSearch} onPress={() => setOpenSheet('finder')} />
      </View>
      {restoreId !== null && (
        <DiscardBanner
          restoreId={restoreId}
          onRedo={() => setRestoreTarget({ type: 'redo', restoreId })}
          onDismiss={() => setRestoreId(null)}
        />
      )}
      {changes && changes.omittedFileCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatFileCount(changes.omittedFileCount)} not shown`}
          detail="Add generated folders, such as node_modules, to .gitignore."
          style={styles.banner}
        />
      )}
      {Boolean(changes?.files.length) && <RefreshErrorBanner query={query} style={styles.banner} />}
      {renderChanges()}
      {restoreTarget && (
        <RestoreSheet
          target={restoreTarget}
          onRestored={setRestoreId}
          onClose={() => setRestoreTarget(null)}
        />
      )}
      {commentedLine && (
        <LineCommentSheet line={commentedLine} onClose={() => setCommentedLine(null)} />
      )}
      {openSheet === 'finder' && <FileFinderSheet onClose={closeSheet} />}
      {openSheet === 'branch' && <BranchSheet onClose={closeSheet} />}
      {openSheet === 'commit' && (
        <CommitSheet suggestedFiles={changes?.files ?? []} onClose={closeSheet} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { flex: 1 },
  banner: { margin: spacing.sm },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingRight: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  scopes: { flex: 1, maxWidth: 400 },
}));
