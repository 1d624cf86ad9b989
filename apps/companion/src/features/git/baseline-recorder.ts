import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { createTaskQueue, MAX_FILE_CONTENT_BYTES } from '@voice-coding/protocol';
import { describeError } from '../../logging/logger.ts';
import type { FileEdit } from '../agent-pool/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import { findProjectFile, type ProjectFile } from '../files/project-path.ts';
import type { Baseline, BaselineRepository } from './baseline-repository.ts';
import { isTurnEnd, locateSession, type GitDependencies } from './git-dependencies.ts';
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

  function readSnapshots({ sessionId, paths }: FileEdit): Snapshots {
    const { workDir } = dependencies.sessions.getSession(sessionId);
    const snapshots: Snapshots = new Map();
    for (const path of paths) {
      const file = findProjectFile(workDir, path);
      if (!file || repository.hasBaseline(sessionId, file.relativePath)) continue;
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

  async function saveBaselines(
    sessionId: string,
    before: Snapshots,
    after: Snapshots,
  ): Promise<void> {
    for (const [path, newContent] of after) {
      let content = before.get(path);
      // An agent that needs no approval can truncate or write the file before its announcement arrives.
      if (
        content === undefined ||
        content?.length === 0 ||
        isDeepStrictEqual(content, newContent)
      ) {
        content = await readCommittedContent(sessionId, path);
      }
      repository.addBaseline(sessionId, { path, content });
    }
    eventLog.publish({ type: 'git.changed', sessionId });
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
