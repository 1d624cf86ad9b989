import { CommandError, type Dispose, type GitOperation } from '@voice-coding/protocol';
import { GitError } from '../../git/git-runner.ts';
import type { GitLocation } from '../../git/working-tree.ts';
import { describeError } from '../../logging/logger.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { MessageService } from '../messages/index.ts';
import { createRetryingWriter } from '../retrying-writer.ts';
import type { SessionService } from '../sessions/index.ts';
import type { TurnService } from '../turns/index.ts';
import { createOperationRepository } from './operation-repository.ts';
import { OperationError, runStep, type OperationStep } from './run-step.ts';

const PROGRESS_INTERVAL_MS = 1000;
const MAX_PROGRESS_LENGTH = 200;
const OPERATION_NAMES: Record<GitOperation['kind'], string> = {
  setup: 'The set-up',
  commit: 'The commit',
  push: 'The push',
  update: 'The update',
  merge: 'The merge',
  pullRequest: 'The pull request',
};

export type OperationOutcome = Pick<GitOperation, 'text' | 'agentPrompt' | 'url'> &
  Partial<Pick<GitOperation, 'state' | 'output'>>;

export interface OperationControl {
  /** Aborts when the user cancels, the session is deleted or the companion exits. */
  signal: AbortSignal;
  /** Reports the step's progress. Rejects with an `OperationError`, or with the signal's reason. */
  runStep: (location: GitLocation, step: OperationStep) => Promise<string>;
  setTerminalId: (terminalId: string) => void;
}

export interface GitOperationService {
  /** Throws `conflict` while the session has a running operation. */
  assertIdle: (sessionId: string) => void;
  /**
   * Throws like `assertIdle`. The result never rejects. An outcome's `state` defaults to
   * `succeeded`, and `work` reports a failure by rejecting.
   */
  startOperation: (
    fields: Pick<GitOperation, 'id' | 'sessionId' | 'kind' | 'text'>,
    work: (control: OperationControl) => Promise<OperationOutcome>,
  ) => Promise<GitOperation>;
}

interface RunningOperation {
  /** With the latest progress, which is not stored. */
  operation: GitOperation;
  controller: AbortController;
  completion: Promise<unknown>;
}

interface OperationDependencies {
  sessions: SessionService;
  messages: MessageService;
  turns: TurnService;
}

function describeInterruption({ kind }: GitOperation): OperationOutcome {
  const text = `${OPERATION_NAMES[kind]} was interrupted when the desktop app stopped. Check the result before you try again.`;
  return { state: 'failed', text };
}

/** Runs a session's long git actions one at a time, and keeps the latest one's progress or outcome. */
export function registerGitOperations(
  context: FeatureContext,
  { sessions, messages, turns }: OperationDependencies,
): GitOperationService {
  const { storage, eventLog, commands, clock, logger } = context;
  const repository = createOperationRepository(storage);
  const writeWithRetry = createRetryingWriter(context);
  const runningOperations = new Map<string, RunningOperation>();
  let isShuttingDown = false;

  function publishOperation(operation: GitOperation): void {
    eventLog.publish({ type: 'gitOperation.update', sessionId: operation.sessionId, operation });
  }

  function removeOperation(sessionId: string): void {
    repository.deleteOperation(sessionId);
    eventLog.publish({ type: 'gitOperation.removed', sessionId });
  }

  function endOperation(started: GitOperation, outcome: OperationOutcome): GitOperation {
    const operation: GitOperation = { ...started, state: 'succeeded', output: '', ...outcome };
    const { sessionId, state, text, url } = operation;
    writeWithRetry(() => {
      if (!sessions.findSession(sessionId)) return;
      repository.saveOperation(operation);
      publishOperation(operation);
      const level = state === 'failed' || state === 'conflicted' ? 'error' : 'info';
      messages.addNotice(sessionId, level, url ? `${text} ${url}` : text);
      repository.listExpiredSessionIds().forEach(removeOperation);
    });
    return operation;
  }

  function describeFailure(
    error: unknown,
    { operation, controller }: RunningOperation,
  ): OperationOutcome {
    const name = OPERATION_NAMES[operation.kind];
    if (controller.signal.aborted && error === controller.signal.reason) {
      return isShuttingDown
        ? describeInterruption(operation)
        : { state: 'cancelled', text: `${name} was cancelled.` };
    }
    if (error instanceof OperationError)
      return { state: 'failed', text: error.userText, output: error.output };
    if (error instanceof CommandError && error.userMessage)
      return { state: 'failed', text: error.userMessage };
    logger.error('git operation failed', describeError(error));
    const output = error instanceof GitError ? error.output.slice(-MAX_PROGRESS_LENGTH) : '';
    return { state: 'failed', text: `${name} failed.`, output };
  }

  function assertIdle(sessionId: string): void {
    const operation = runningOperations.get(sessionId)?.operation;
    if (!operation) return;
    throw new CommandError(
      'conflict',
      `sessionId ${sessionId} has the running operationId ${operation.id}`,
      `${OPERATION_NAMES[operation.kind]} is still running. Wait for it, or cancel it.`,
    );
  }

  const startOperation: GitOperationService['startOperation'] = (fields, work) => {
    const { sessionId } = fields;
    assertIdle(sessionId);
    const { promise: completion, resolve } = Promise.withResolvers<GitOperation>();
    const running: RunningOperation = {
      operation: { ...fields, state: 'running', output: '', startedAt: clock.now() },
      controller: new AbortController(),
      completion,
    };
    const { signal } = running.controller;
    let cancelTimer: Dispose | undefined;

    function publishProgress(changes: Partial<GitOperation> = {}): void {
      cancelTimer?.();
      cancelTimer = undefined;
      publishOperation((running.operation = { ...running.operation, ...changes }));
    }

    function reportOutput(output: string): void {
      const lastLine = output.slice(output.lastIndexOf('\n') + 1).slice(0, MAX_PROGRESS_LENGTH);
      running.operation = { ...running.operation, output: lastLine };
      cancelTimer ??= clock.setTimeout(() => publishProgress(), PROGRESS_INTERVAL_MS);
    }

    repository.saveOperation(running.operation);
    runningOperations.set(sessionId, running);
    publishProgress();
    void work({
      signal,
      setTerminalId: (terminalId) => publishProgress({ terminalId }),
      runStep(location, step) {
        publishProgress({ text: step.progressText, output: '' });
        return runStep(location, step, signal, reportOutput);
      },
    })
      .catch((error: unknown) => describeFailure(error, running))
      .then((outcome) => {
        cancelTimer?.();
        runningOperations.delete(sessionId);
        resolve(endOperation(running.operation, outcome));
      });
    return completion;
  };

  function removeEndedOperation(sessionId: string, operationId?: string): void {
    const operation = repository.findOperation(sessionId);
    if (
      operation &&
      operation.state !== 'running' &&
      operation.id === (operationId ?? operation.id)
    )
      removeOperation(sessionId);
  }

  for (const operation of repository.listOperations())
    if (operation.state === 'running') endOperation(operation, describeInterruption(operation));
  // The agent would otherwise work in a directory that is half installed or half merged.
  turns.setPrerequisite((sessionId) => runningOperations.get(sessionId)?.completion);
  eventLog.registerSnapshot('gitOperations', () =>
    repository
      .listOperations()
      .map((operation) => runningOperations.get(operation.sessionId)?.operation ?? operation),
  );
  eventLog.subscribe((event) => {
    if (event.type === 'session.removed')
      runningOperations.get(event.sessionId)?.controller.abort();
    if (event.type === 'turn.start') writeWithRetry(() => removeEndedOperation(event.sessionId));
  });
  context.onShutdown(async () => {
    isShuttingDown = true;
    for (const { controller } of runningOperations.values()) controller.abort();
    await Promise.all(runningOperations.values().map(({ completion }) => completion));
  });

  commands.registerRequest('gitOperation.cancel', ({ sessionId, operationId }) => {
    const running = runningOperations.get(sessionId);
    if (running?.operation.id === operationId) running.controller.abort();
    return {};
  });

  commands.registerRequest('gitOperation.dismiss', ({ sessionId, operationId }) => {
    removeEndedOperation(sessionId, operationId);
    return {};
  });

  return { assertIdle, startOperation };
}
