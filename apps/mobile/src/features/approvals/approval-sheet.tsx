import type { Approval } from '@voice-coding/protocol';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, ButtonRow, Sheet } from '../../design-system/index.ts';
import {
  showErrorToast,
  useCommand,
  useIsConnected,
  useItems,
  useServices,
  useSessionScope,
} from '../../services/index.ts';
import { ApprovalDetails } from './approval-details.tsx';
import { approvalSheetStore, openApprovalSheet } from './approval-sheet-store.ts';
import { RequestStatus } from './request-status.tsx';
import { useAcceptsInput } from './use-accepts-input.ts';
import { useOutcomeToast } from './use-outcome-toast.ts';

const TITLES: Record<Approval['kind'], string> = {
  edit: 'Approve this edit?',
  command: 'Approve this command?',
  tool: 'Approve this action?',
};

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
  // A dismissal lasts until the user leaves the session.
  useEffect(() => openApprovalSheet, []);
  if (!approval) return null;
  return (
    <PendingApproval key={approval.id} approval={approval} remainingCount={laterApprovals.length} />
  );
}

function PendingApproval(props: ApprovalProps): ReactNode {
  const { id } = props.approval;
  useOutcomeToast(id);
  const isDismissed = useStore(approvalSheetStore, (state) => state.dismissedApprovalId === id);
  return !isDismissed && <DecisionSheet {...props} />;
}

function DecisionSheet({ approval, remainingCount }: ApprovalProps): ReactNode {
  const { host, sessionId } = useSessionScope();
  const { clock } = useServices();
  const { id: approvalId, kind } = approval;
  const acceptsInput = useAcceptsInput();
  const isConnected = useIsConnected(host);
  const decide = useCommand(host, 'approval.decide', {
    onError(error) {
      // Otherwise another decision came first, and `useOutcomeToast` has said so.
      if (host.stores.approvals.getState().has(approvalId)) showErrorToast(error);
    },
  });

  useEffect(() => {
    const shownApproval = { hostId: host.id, sessionId, approvalId, shownAt: clock.now() };
    approvalSheetStore.setState({ shownApproval });
    return () => approvalSheetStore.setState({ shownApproval: null });
  }, [host, sessionId, approvalId, clock]);

  function dismissSheet(): void {
    if (acceptsInput) approvalSheetStore.setState({ dismissedApprovalId: approvalId });
  }

  function getButtonProps(approved: boolean): Omit<ComponentProps<typeof Button>, 'label'> {
    return {
      disabled: !acceptsInput || !isConnected || decide.isPending,
      isLoading: decide.isPending && decide.variables.approved === approved,
      onPress: () => decide.mutate({ id: approvalId, approved }),
    };
  }

  const footer = (
    <>
      <RequestStatus remainingCount={remainingCount} voiceHint="Say “approve” or “reject”." />
      <ButtonRow>
        <Button label="Reject" icon={X} variant="danger" {...getButtonProps(false)} />
        <Button label="Approve" icon={Check} variant="primary" {...getButtonProps(true)} />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title={TITLES[kind]} isLarge isScrollable={false} footer={footer} onClose={dismissSheet}>
      <ApprovalDetails approval={approval} />
    </Sheet>
  );
}
