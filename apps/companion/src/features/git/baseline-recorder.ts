import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { createTaskQueue, MAX_FILE_CONTENT_BYTES } from '@voice-coding/protocol';
import { describeError } from '../../logging/logger.ts';
import type { FileEdit } from '../agent-pool/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import { findProjectFile, type ProjectFile } from '../files/project-path.ts';
import type { Baseline, BaselineRepository } from './baseline-repository.ts';
import { isTurnEnd, locateSession, type GitDependencies } from './git-dependencies.ts';
import { mergeEdit } from './merge-edit.ts';
import { readWorkingTree } from './working-tree.ts';

/** File contents by relative path. */
type Snapshots = Map<string, Baseline['content']>;

/** Returns `undefined` for what cannot be compared. */
function readContent({ realPath, stats }: ProjectFile): Baseline['content'] | undefined {
  if (!stats) return null;
  return stats.isFile() && stats.size <= MAX_FILE_CONTENT_BYTES
    ? readFileSync(realPath)
    : undefined;
}

/** Reads each file when an agent announces an edit, and stores that content once the edit has completed. */
export function recordBaselines(
  { eventLog, logger, onShutdown }: FeatureContext,
  dependencies: GitDependencies,
  repository: BaselineRepository,
): void {
  /** By `sessionId` and then by `toolCallId`. */
  const pendingEdits = new Map<string, Map<string, Snapshots>>();
  const writeQueue = createTaskQueue();
  const logFailure = (error: unknown): void =>
    logger.warn('recording a baseline failed', describeError(error));

  function isSibling(sessionId: string, otherId: string): boolean {
    const { findSession } = dependencies.sessions;
    return (
      otherId !== sessionId && findSession(otherId)?.workDir === findSession(sessionId)?.workDir
    );
  }

  function readSnapshots({ sessionId, paths }: FileEdit): Snapshots {
    const { workDir } = dependencies.sessions.getSession(sessionId);
    const snapshots: Snapshots = new Map();
    for (const path of paths) {
      const file = findProjectFile(workDir, path);
      if (!file) continue;
      const content = readContent(file);
      if (content !== undefined) snapshots.set(file.relativePath, content);
    }
    return snapshots;
  }

  async function readCommittedContent(sessionId: string, path: string): Promise<Buffer | null> {
    const tree = await readWorkingTree(await locateSession(dependencies, sessionId), [path]);
    const text = await tree
      ?.git(['cat-file', '--filters', `HEAD:./${path}`])
      .catch(() => undefined);
    return text === undefined ? null : Buffer.from(text);
  }

  /** Applies another session's edit to the baseline of `sessionId`, which omits it from that diff. */
  async function excludeEdit(
    sessionId: string,
    path: string,
    edit: Record<'before' | 'after', Buffer>,
  ): Promise<void> {
    const target = repository.findBaseline(sessionId, path)?.content;
    if (!target) return;
    const content = await mergeEdit(
      { target, ...edit },
      await dependencies.processes.getEnvironment(),
    );
    repository.saveBaseline(sessionId, { path, content });
    eventLog.publish({ type: 'git.changed', sessionId });
  }

  async function saveBaselines(
    sessionId: string,
    before: Snapshots,
    after: Snapshots,
  ): Promise<void> {
    for (const [path, newContent] of after) {
      const oldContent = before.get(path);
      // An agent that needs no approval can truncate or write the file before its announcement arrives.
      const isLate =
        oldContent === undefined ||
        oldContent?.length === 0 ||
        isDeepStrictEqual(oldContent, newContent);
      const editorIds = repository.listSessionIds(path);
      if (!editorIds.includes(sessionId)) {
        const content = isLate ? await readCommittedContent(sessionId, path) : oldContent;
        repository.saveBaseline(sessionId, { path, content });
      }
      if (isLate || !oldContent || !newContent) continue;
      for (const editorId of editorIds.filter((id) => isSibling(sessionId, id)))
        await excludeEdit(editorId, path, { before: oldContent, after: newContent }).catch(
          logFailure,
        );
    }
    eventLog.publish({ type: 'git.changed', sessionId });
  }

  /** An edit that another session has announced but not yet applied starts from `current`. */
  function refreshPendingEdits(sessionId: string, current: Snapshots): void {
    for (const [otherId, edits] of pendingEdits) {
      if (!isSibling(sessionId, otherId)) continue;
      for (const snapshots of edits.values())
        for (const [path, content] of current)
          if (snapshots.has(path)) snapshots.set(path, content);
    }
  }

  function handleEdit(edit: FileEdit): void {
    const { sessionId, toolCallId, status } = edit;
    const sessionEdits = pendingEdits.get(sessionId) ?? new Map<string, Snapshots>();
    const before = sessionEdits.get(toolCallId) ?? new Map<never, never>();
    sessionEdits.delete(toolCallId);
    if (status === 'failed') return;
    const current = readSnapshots(edit);
    if (status === 'running') {
      pendingEdits.set(sessionId, sessionEdits.set(toolCallId, new Map([...current, ...before])));
    } else {
      refreshPendingEdits(sessionId, current);
      writeQueue.enqueueTask(() => saveBaselines(sessionId, before, current)).catch(logFailure);
    }
  }

  dependencies.agentPool.onFileEdit((edit) => {
    // An unreadable file must not fail the transaction that stores the agent's update.
    try {
      handleEdit(edit);
    } catch (error) {
      logFailure(error);
    }
  });
  eventLog.subscribe((event) => {
    if (event.type === 'session.removed' || isTurnEnd(event)) pendingEdits.delete(event.sessionId);
  });
  onShutdown(writeQueue.waitForTasks);
}
