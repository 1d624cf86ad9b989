import type { Approval, ChangedFile, DiffScope } from '@voice-coding/protocol';
import {
  findOldestItem,
  getSessionKey,
  type HostedSession,
} from '../conversation/hosted-session.ts';
import type { ConversationPorts, ReviewFocus } from '../conversation/ports.ts';
import type { ReviewFile, ReviewHunk } from '../readout/diffs/review-types.ts';

export interface ReviewedFile extends ReviewFile {
  readHunks: () => Promise<readonly ReviewHunk[]>;
  getFocus: (hunkIndex: number) => ReviewFocus;
}

function findPendingEdit({ host, session }: HostedSession): Approval | undefined {
  const approval = findOldestItem(host.stores.approvals, session.id);
  return approval?.diff ? approval : undefined;
}

/** Changes when a review of `target` would cover other changes than before. */
export function getReviewKey(target: HostedSession): string {
  const { id, linesAdded, linesRemoved } = target.session;
  return findPendingEdit(target)?.id ?? `${id}:${linesAdded}:${linesRemoved}`;
}

/** The session's own edits, or else the working tree, which includes what its commands changed. */
async function listChanges({
  host,
  session,
}: HostedSession): Promise<{ scope: DiffScope; files: ChangedFile[] }> {
  const listFiles = async (scope: DiffScope): ReturnType<typeof listChanges> => ({
    scope,
    ...(await host.channel.request('git.changes', { sessionId: session.id, scope })),
  });
  const sessionChanges = await listFiles('session');
  const isRepository = session.branch !== '';
  return sessionChanges.files.length === 0 && isRepository
    ? listFiles('workingTree')
    : sessionChanges;
}

/** The files of the pending edit if there is one, and otherwise the session's changed files. */
export async function listReviewedFiles(
  { diffs }: ConversationPorts,
  target: HostedSession,
): Promise<ReviewedFile[]> {
  const approval = findPendingEdit(target);
  if (approval) {
    return diffs.parseDiff(approval.diff).map(({ hunks, ...file }, fileIndex) => ({
      ...file,
      readHunks: () => Promise.resolve(hunks),
      getFocus: (hunkIndex) => ({ approvalId: approval.id, fileIndex, hunkIndex }),
    }));
  }
  const { scope, files } = await listChanges(target);
  return files.map((file) => ({
    ...file,
    readHunks: () => diffs.readHunks(getSessionKey(target), scope, file),
    getFocus: (hunkIndex) => ({ sessionId: target.session.id, scope, path: file.path, hunkIndex }),
  }));
}
