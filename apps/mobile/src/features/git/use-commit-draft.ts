import { getCommitDraftKey, type CommitDraft } from '@voice-coding/client';
import { useDraft, useSessionScope } from '../../services/index.ts';

interface CommitMessageField {
  message: string;
  setMessage: (message: string) => void;
  /** The message is deleted when that operation succeeds, also if its sheet has closed. */
  markSubmitted: (operationId: string) => void;
}

export function useCommitDraft(): CommitMessageField {
  const { host, sessionId } = useSessionScope();
  const [draft, setDraft] = useDraft<CommitDraft>(host, getCommitDraftKey(sessionId));
  const message = draft?.message ?? '';
  return {
    message,
    setMessage: (text) => setDraft(text === '' ? undefined : { message: text }),
    markSubmitted: (operationId) => setDraft({ message, operationId }),
  };
}
