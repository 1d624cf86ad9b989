import type { HostStores } from '../stores/host-stores.ts';
import { getFormDraft, setFormDraft, type Drafts, type FormKey } from './drafts.ts';

export interface CommitDraft {
  message: string;
  /** The git operation that was last requested with `message`. */
  operationId?: string;
}

export const getCommitDraftKey = (sessionId: string): FormKey => ({ sessionId, name: 'commit' });

/** Deletes a commit message when its operation succeeds, which can be long after its sheet has closed. */
export function expireCommitDrafts(drafts: Drafts, { gitOperations }: HostStores): void {
  gitOperations.subscribe((operations) => {
    for (const { id, sessionId, state } of operations.values()) {
      const key = getCommitDraftKey(sessionId);
      const draft = getFormDraft(drafts, key) as CommitDraft | undefined;
      if (state === 'succeeded' && draft?.operationId === id) setFormDraft(drafts, key, undefined);
    }
  });
}
