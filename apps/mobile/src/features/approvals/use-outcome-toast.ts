import { useEffect } from 'react';
import { showToast } from '../../design-system/index.ts';
import { useSessionScope } from '../../services/index.ts';
import { describeOutcome, type ApprovalOutcome } from './approval-text.ts';

/** Explains the end of the approval `approvalId`, unless this device decided it. */
export function useOutcomeToast(approvalId: string): void {
  const { host } = useSessionScope();
  useEffect(() => {
    function explainOutcome(outcome: ApprovalOutcome): void {
      const text = describeOutcome(outcome, host.record.getState().deviceId);
      if (text) showToast(text, outcome.state === 'expired' ? 'warning' : 'info');
    }

    const unsubscribeFromEvents = host.channel.onEvent((event) => {
      if (event.type === 'approval.resolved' && event.id === approvalId) explainOutcome(event);
    });
    // A snapshot omits a resolved approval without saying how it ended.
    const unsubscribeFromSnapshots = host.channel.onSnapshot(({ approvals }) => {
      if (approvals.some(({ id }) => id === approvalId)) return;
      host.channel.request('approval.get', { id: approvalId }).then(
        ({ approval }) => explainOutcome(approval),
        () => showToast('This request is no longer waiting for you.'),
      );
    });
    return () => {
      unsubscribeFromEvents();
      unsubscribeFromSnapshots();
    };
  }, [host, approvalId]);
}
