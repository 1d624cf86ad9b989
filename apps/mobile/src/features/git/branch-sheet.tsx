import type { BranchAction } from '@voice-coding/protocol';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import GitBranch from 'lucide-react-native/icons/git-branch';
import GitMerge from 'lucide-react-native/icons/git-merge';
import GitPullRequest from 'lucide-react-native/icons/git-pull-request';
import { Fragment, useState, type ReactNode } from 'react';
import { Card, Divider, ListRow, Sheet } from '../../design-system/index.ts';
import { useCommandQuery, useSession, useSessionScope } from '../../services/index.ts';
import { ScreenState } from '../connection/screen-state.tsx';
import { BranchPlanSheet } from './branch-plan-sheet.tsx';
import { ACTION_LABELS, describeAction } from './branch-text.ts';

const ACTION_ICONS: Record<BranchAction, LucideIcon> = {
  merge: GitMerge,
  update: ArrowDownToLine,
  push: ArrowUpFromLine,
  pullRequest: GitPullRequest,
};

const NO_ACTIONS = {
  icon: GitBranch,
  title: 'Nowhere to merge or push',
  message: 'This needs a branch with a base, such as that of a worktree session, or a remote.',
};

/** Lists what can be done with the session's branch, and then confirms the selected action. */
export function BranchSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { host, sessionId } = useSessionScope();
  const session = useSession();
  const [selectedAction, setSelectedAction] = useState<BranchAction>();
  const query = useCommandQuery(host, 'branch.listActions', { sessionId });

  function renderActions(): ReactNode {
    if (!query.isSuccess || query.data.actions.length === 0)
      return (
        <ScreenState
          host={host}
          query={query}
          loadingLabel="Reading the branch…"
          empty={NO_ACTIONS}
        />
      );
    return (
      <Card>
        {query.data.actions.map((action, index) => (
          <Fragment key={action}>
            {index > 0 && <Divider />}
            <ListRow
              title={ACTION_LABELS[action]}
              subtitle={describeAction(action, session)}
              icon={ACTION_ICONS[action]}
              onPress={() => setSelectedAction(action)}
            />
          </Fragment>
        ))}
      </Card>
    );
  }

  return selectedAction ? (
    <BranchPlanSheet action={selectedAction} onClose={onClose} />
  ) : (
    <Sheet title={session.branch} onClose={onClose}>
      {renderActions()}
    </Sheet>
  );
}
