import type { Approval } from '@voice-coding/protocol';
import { indexBy, removeItem, setItem, type CollectionDefinition } from './collection-store.ts';

export const approvalCollection: CollectionDefinition<Approval> = {
  readSnapshot: (snapshot) => indexBy(snapshot.approvals, 'id'),
  applyEvent(approvals, event) {
    switch (event.type) {
      case 'approval.request':
        return setItem(approvals, event.approval.id, event.approval);
      case 'approval.resolved':
        return removeItem(approvals, event.id);
      case 'grant.offers': {
        const { approvalId, grantOffers } = event;
        const approval = approvals.get(approvalId);
        return approval ? setItem(approvals, approvalId, { ...approval, grantOffers }) : approvals;
      }
      default:
        return approvals;
    }
  },
};
