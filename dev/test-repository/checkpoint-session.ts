import type {
  ChangedFile,
  DiffScope,
  RestorePlan,
  RestoreResult,
  RestoreTarget,
  ServerEvent,
  Session,
  Turn,
} from '@voice-coding/protocol';
import type { Step } from '../scripted-agent/script.ts';
import type { TestCompanion } from '../test-companion/index.ts';

const PAUSE_TEXT = 'Paused.';

/** Runs scripted turns, approves all of their requests, and restores their checkpoints. */
export interface CheckpointSession {
  sessionId: string;
  runTurn: (...steps: Step[]) => Promise<Turn>;
  /** Resolves after `steps`, with a function that runs `remainingSteps` and ends the turn. */
  startTurn: (steps?: Step[], remainingSteps?: Step[]) => Promise<() => Promise<Turn>>;
  /** `target` defaults to an undo of the latest turn. */
  planRestore: (target?: RestoreTarget) => Promise<RestorePlan>;
  executePlan: (plan: RestorePlan) => Promise<RestoreResult>;
  restoreFiles: (target?: RestoreTarget) => Promise<RestoreResult>;
  listChanges: (scope: DiffScope) => Promise<ChangedFile[]>;
}

export function createCheckpointSession(
  { request, agent, getCompanion }: TestCompanion,
  { id: sessionId }: Session,
): CheckpointSession {
  function waitForEvent<Value>(selectValue: (event: ServerEvent) => Value | false): Promise<Value> {
    return new Promise((resolve) => {
      const unsubscribe = getCompanion().eventLog.subscribe((event) => {
        const value = 'sessionId' in event && event.sessionId === sessionId && selectValue(event);
        if (value === false) return;
        unsubscribe();
        resolve(value);
      });
    });
  }

  async function sendScript(steps: Step[]): Promise<{ turnEnd: Promise<Turn> }> {
    const turnEnd = waitForEvent((event) => {
      if (event.type === 'approval.request')
        void request('approval.decide', { id: event.approval.id, approved: true });
      return event.type === 'turn.end' && event.turn;
    });
    const text = `Make the change ${sessionId.slice(0, 8)}`;
    agent.setScript(text, steps);
    await request('user.message', { sessionId, text });
    return { turnEnd };
  }

  const session: CheckpointSession = {
    sessionId,
    runTurn: async (...steps) => (await sendScript(steps)).turnEnd,
    async startTurn(steps = [], remainingSteps = []) {
      const pause = waitForEvent(
        (event) => event.type === 'agent.message' && event.text === PAUSE_TEXT,
      );
      const pauseSteps: Step[] = [
        { type: 'reply', text: PAUSE_TEXT },
        { type: 'wait', gate: sessionId },
      ];
      const { turnEnd } = await sendScript([...steps, ...pauseSteps, ...remainingSteps]);
      await pause;
      return () => {
        agent.releaseGate(sessionId);
        return turnEnd;
      };
    },
    planRestore: async (target = { type: 'undo' }) =>
      (await request('checkpoint.plan', { sessionId, target })).plan,
    executePlan: ({ id: planId }) => request('checkpoint.restore', { sessionId, planId }),
    restoreFiles: async (target) => session.executePlan(await session.planRestore(target)),
    listChanges: async (scope) => (await request('git.changes', { sessionId, scope })).files,
  };
  return session;
}

export const createCommandStep = (command: string): Step => ({ type: 'command', command });

/** Without `oldText`, `newText` is the whole file. */
export function createEditStep(path: string, newText: string, oldText?: string): Step {
  return { type: 'edit', path, oldText, newText };
}
