import type { Approval } from '@voice-coding/protocol';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';
import { Button, ButtonRow, Sheet, spacing } from '../../design-system/index.ts';
import {
  showErrorToast,
  useAcceptsInput,
  useCommand,
  useIsConnected,
  useItems,
  useServices,
  useSessionScope,
  useVoiceStatus,
} from '../../services/index.ts';
import { GrantControl } from '../grants/grant-control.tsx';
import { ApprovalDetails } from './approval-details.tsx';
import { RequestStatus } from './request-status.tsx';
import { useIsRequestShown } from './request-visibility.ts';
import { useOutcomeToast } from './use-outcome-toast.ts';

const TITLES: Record<Approval['action']['type'], string> = {
  files: 'Approve this edit?',
  plan: 'Approve this plan?',
  grant: 'Approve this permission?',
  command: 'Approve this command?',
  tool: 'Approve this action?',
};

function getTitle({ action, files }: Approval): string {
  const isEdit = files.every(({ operation }) => operation === 'edit' || operation === 'create');
  return isEdit ? TITLES[action.type] : 'Approve this change?';
}

interface ApprovalProps {
  approval: Approval;
  /** How many more approvals of the session wait behind this one. */
  remainingCount: number;
}

/** Shows the session's oldest pending approval. */
export function ApprovalSheet(): ReactNode {
  const { host, sessionId } = useSessionScope();
  const [approval, ...laterApprovals] = useItems(
    host.stores.approvals,
    (item) => item.sessionId === sessionId,
  );
  if (!approval) return null;
  return (
    <PendingApproval key={approval.id} approval={approval} remainingCount={laterApprovals.length} />
  );
}

function PendingApproval(props: ApprovalProps): ReactNode {
  const { id } = props.approval;
  useOutcomeToast(id);
  return useIsRequestShown(id) && <DecisionSheet {...props} />;
}

function DecisionSheet({ approval, remainingCount }: ApprovalProps): ReactNode {
  const { host } = useSessionScope();
  const { dispatch } = useServices().voice;
  const approvalId = approval.id;
  const grantKind = useVoiceStatus(({ request }) =>
    request?.kind === 'approval' ? request.grantKind : null,
  );
  const acceptsInput = useAcceptsInput();
  const isConnected = useIsConnected(host);
  const decide = useCommand(host, 'approval.decide', {
    onError(error) {
      // Otherwise another decision came first, and `useOutcomeToast` has said so.
      if (host.stores.approvals.getState().has(approvalId)) showErrorToast(error);
    },
  });

  function dismissSheet(): void {
    if (acceptsInput) dispatch({ type: 'requestDismissed' });
  }

  function getButtonProps(approved: boolean): Omit<ComponentProps<typeof Button>, 'label'> {
    return {
      style: { paddingHorizontal: spacing.md },
      disabled: !acceptsInput || !isConnected || decide.isPending,
      isLoading: decide.isPending && decide.variables.approved === approved,
      onPress: () =>
        decide.mutate({ id: approvalId, approved, ...(approved && grantKind && { grantKind }) }),
    };
  }

  const footer = (
    <>
      <GrantControl
        approval={approval}
        grantKind={grantKind}
        onChange={(kind) => dispatch({ type: 'grantSelected', grantKind: kind })}
      />
      <RequestStatus remainingCount={remainingCount} voiceHint="Say “approve” or “reject”." />
      <ButtonRow>
        <Button label="Reject" icon={X} variant="danger" {...getButtonProps(false)} />
        <Button label="Approve" icon={Check} variant="primary" {...getButtonProps(true)} />
      </ButtonRow>
    </>
  );
  return (
    <Sheet
      title={getTitle(approval)}
      isLarge
      isScrollable={false}
      footer={footer}
      onClose={dismissSheet}
    >
      <ApprovalDetails approval={approval} />
    </Sheet>
  );
}
