import type { ReactNode } from 'react';
import { ErrorState, LoadingState, Sheet } from '../../design-system/index.ts';
import { getErrorText, useCommandQuery, useSessionScope } from '../../services/index.ts';
import { ApprovalDetails } from './approval-details.tsx';

export interface PastApproval {
  approvalId: string;
  /** Its state, as the sheet's title. */
  stateText: string;
}

export function PastApprovalSheet({
  approvalId,
  stateText,
  onClose,
}: PastApproval & { onClose: () => void }): ReactNode {
  const { host } = useSessionScope();
  const { data, error, refetch } = useCommandQuery(host, 'approval.get', { id: approvalId });
  return (
    <Sheet title={stateText} isLarge isScrollable={false} onClose={onClose}>
      {data && <ApprovalDetails approval={data.approval} />}
      {!data && error && (
        <ErrorState message={getErrorText(error)} onRetry={() => void refetch()} />
      )}
      {!data && !error && <LoadingState label="Loading…" />}
    </Sheet>
  );
}
