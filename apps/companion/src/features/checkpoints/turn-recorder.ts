import { isAbsolute } from 'node:path';
import { CommandError, type Turn } from '@voice-coding/protocol';
import { getCommandLine, type ToolCall } from '../../agents/tool-call.ts';
import { describeError } from '../../logging/logger.ts';
import { waitWithTimeout } from '../../wait-with-timeout.ts';
import type { FeatureContext } from '../feature-context.ts';
import { toSessionPath } from '../sessions/session-path.ts';
import type { CheckpointServices } from './checkpoint-services.ts';
import type { RunningTurn } from './recording/change-recorder.ts';
import { listIrreversibleActions } from './recording/irreversible-actions.ts';
import type { TrackedDirectory } from './recording/tracked-directory.ts';
import { createTurnActivity } from './recording/turn-activity.ts';
import { createCheckpoint, type Checkpoint } from './store/checkpoint-repository.ts';
import { summarizeChanges } from './summarize-changes.ts';

/** How long a prompt, or the end of a turn, waits for its checkpoint. */
export const CHECKPOINT_TIMEOUT_MS = 10_000;
const CONSEQUENCE_TEXT = 'This turn can’t be undone, so allowed edits ask again.';
const TIMEOUT_TEXT = 'Saving the project’s files took too long.';

interface Recording extends RunningTurn {
  directory: TrackedDirectory;
}

function isParentDirectory(parent: TrackedDirectory, child: TrackedDirectory): boolean {
  return parent !== child && !isAbsolute(toSessionPath(parent.workDir, child.workDir));
}

function describeFailure(error: unknown): string {
  if (error instanceof CommandError && error.userMessage) return error.userMessage;
  return describeError(error).errorCode === 'SQLITE_FULL'
    ? 'Your desktop’s disk is full.'
    : 'The project’s files couldn’t be read.';
}

/** Scans before and after each turn. Returns a function that finds a session's running turn. */
export function recordTurns(
  { clock, eventLog, storage }: FeatureContext,
  { sessions, turns, messages, agentPool, store, getDirectory, logFailure }: CheckpointServices,
): (sessionId: string) => Recording | undefined {
  /** By `sessionId`. */
  const recordings = new Map<string, Recording>();

  function publishChange(sessionId: string): void {
    eventLog.publish({ type: 'checkpoint.changed', sessionId });
    eventLog.publish({ type: 'git.changed', sessionId });
  }

  function addRunningTurn(directory: TrackedDirectory, checkpoint: Checkpoint): Recording {
    const activity = createTurnActivity(
      directory.workDir,
      clock.now(),
      () => sessions.findSession(checkpoint.sessionId)?.status === 'awaitingApproval',
    );
    const recording: Recording = { directory, checkpoint, activity, overlappingActivities: [] };
    for (const other of recordings.values()) {
      if (
        isParentDirectory(directory, other.directory) ||
        isParentDirectory(other.directory, directory)
      ) {
        recording.overlappingActivities.push(other.activity);
        other.overlappingActivities.push(activity);
      }
    }
    directory.runningTurns.add(recording);
    return recording;
  }

  async function prepareTurn({ id, sessionId }: Turn): Promise<Pick<Turn, 'checkpointFailure'>> {
    const directory = getDirectory(sessionId);
    let checkpoint: Checkpoint | undefined;

    /** Only the first call has an effect: that of the scan, or that of its failure or timeout. */
    function startRecording(details: Partial<Checkpoint>): Checkpoint {
      if (checkpoint) return checkpoint;
      const started = createCheckpoint({ id, sessionId, kind: 'turn', ...details });
      checkpoint = started;
      if (!sessions.findSession(sessionId)) return started;
      recordings.set(sessionId, addRunningTurn(directory, started));
      try {
        store.runTransaction(() => {
          if (store.baselines.deleteTurnBaselines(sessionId)) publishChange(sessionId);
          store.checkpoints.saveCheckpoint(started);
        });
      } catch (error) {
        started.failure ??= describeFailure(error);
      }
      return started;
    }

    async function takeCheckpoint(): Promise<void> {
      if (checkpoint) return;
      const { branch, commitId } = await directory.scan();
      startRecording({ branches: [branch], commitId });
    }

    let failure = TIMEOUT_TEXT;
    try {
      directory.throwIfPastLimit();
      await waitWithTimeout(clock, CHECKPOINT_TIMEOUT_MS, directory.enqueueTask(takeCheckpoint));
    } catch (error) {
      logFailure(error);
      failure = describeFailure(error);
    }
    const cause = startRecording({ failure }).failure;
    return { checkpointFailure: cause && `${CONSEQUENCE_TEXT} ${cause}` };
  }

  /** Lets an undo name the edits that no scan can see. */
  function recordExcludedEdits({ directory, checkpoint, activity }: Recording): void {
    for (const path of activity.listEditedPaths().filter(directory.isExcluded)) {
      const change = { path, oldVersion: 'excluded', newVersion: 'excluded' } as const;
      store.checkpoints.saveChange(checkpoint.id, { ...change, origin: 'reported' });
    }
  }

  function finishRecording(recording: Recording): Promise<Turn['changes']> {
    const { directory, checkpoint } = recording;
    const { id, sessionId } = checkpoint;
    const lastPosition = Math.max(0, messages.getNextPosition(sessionId) - 1);
    return directory.enqueueTask(async () => {
      try {
        const { branch, commitId } = await directory.scan();
        // A switch between branches of the same commit, as by `git switch -c`, changes no file.
        checkpoint.branches =
          commitId === checkpoint.commitId ? [branch] : [...checkpoint.branches, branch];
        recordExcludedEdits(recording);
      } catch (error) {
        // The next start finishes the checkpoint.
        if (describeError(error).errorName === 'AbortError') throw error;
        logFailure(error);
        checkpoint.failure ??= describeFailure(error);
      } finally {
        directory.runningTurns.delete(recording);
      }
      if (!sessions.findSession(sessionId)) return null;
      if (store.finishCheckpoint({ ...checkpoint, lastPosition })) publishChange(sessionId);
      return checkpoint.failure === null
        ? summarizeChanges(store.checkpoints.listChanges(id))
        : null;
    });
  }

  async function completeTurn({ sessionId }: Turn): Promise<Pick<Turn, 'changes'>> {
    const recording = recordings.get(sessionId);
    if (!recording) return { changes: null };
    recordings.delete(sessionId);
    const isRecorded = recording.checkpoint.failure === null;
    const changes = finishRecording(recording).catch(logFailure);
    if (!isRecorded) return { changes: null };
    return { changes: (await waitWithTimeout(clock, CHECKPOINT_TIMEOUT_MS, changes)) ?? null };
  }

  function recordToolCall({ directory, checkpoint, activity }: Recording, call: ToolCall): void {
    const { sessionId, irreversibleActions } = checkpoint;
    if (!activity.recordToolCall(call)) return;
    const commandLine = getCommandLine(call);
    const hasRun = call.status !== 'running' && !turns.wasRefused(sessionId, call.id);
    if (commandLine !== undefined && hasRun) {
      const actions = listIrreversibleActions(commandLine, call.status === 'failed');
      checkpoint.irreversibleActions = [...new Set([...irreversibleActions, ...actions])];
    }
    // The shorter the interval between scans, the fewer sessions can have made a change in it.
    if (directory.runningTurns.size > 1) directory.requestScan().catch(logFailure);
    if (call.status !== 'running') eventLog.publish({ type: 'git.changed', sessionId });
  }

  for (const checkpoint of store.checkpoints.listUnfinishedCheckpoints()) {
    if (!sessions.findSession(checkpoint.sessionId)) continue;
    finishRecording(addRunningTurn(getDirectory(checkpoint.sessionId), checkpoint)).catch(
      logFailure,
    );
  }
  turns.setHooks({ prepareTurn, completeTurn });
  // After the commit, so that an unreadable file cannot fail the transaction of the updates.
  agentPool.onUpdates((session, updates) => {
    const recording = recordings.get(session.id);
    for (const update of updates) {
      if (recording && update.type === 'toolCall')
        storage.runAfterCommit(() => recordToolCall(recording, update.toolCall));
    }
  });
  eventLog.subscribe((event) => {
    if (event.type !== 'session.removed') return;
    const recording = recordings.get(event.sessionId);
    recordings.delete(event.sessionId);
    recording?.directory.runningTurns.delete(recording);
  });
  return (sessionId) => recordings.get(sessionId);
}
