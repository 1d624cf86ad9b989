import {
  CommandError,
  type CommandInput,
  type ServerEvent,
  type Snapshot,
} from '@voice-coding/protocol';
import { createGrantApproval, SESSION_IDS } from './content.ts';
import type { Command } from './observations.ts';
import { createSimulatedSession, type SimulatedSession } from './simulated-session.ts';

const RESTORE_RESULT = { restoredPaths: ['a.ts'], deletedPaths: ['b.ts'], keptFiles: [] };

/** An in-memory model of the commands that the dialogue sends. `dev/simulation` tests the real one. */
export interface SimulatedCompanion {
  sessions: ReadonlyMap<string, SimulatedSession>;
  createSerialNumber: () => number;
  /** Throws a `CommandError`. */
  executeCommand: (command: Command, commandId: string) => unknown;
  getSnapshot: () => Snapshot;
  removeSession: (sessionId: string) => void;
}

export function createSimulatedCompanion(
  publish: (event: ServerEvent) => void,
): SimulatedCompanion {
  const sessions = new Map(SESSION_IDS.map((id) => [id, createSimulatedSession(id, publishEvent)]));
  const approvalStates = new Map<string, string>();
  const messageResults = new Map<string, unknown>();
  let lastSerialNumber = 0;
  const createSerialNumber = (): number => ++lastSerialNumber;

  function publishEvent(event: ServerEvent): void {
    if (event.type === 'approval.resolved') approvalStates.set(event.id, event.state);
    publish(event);
  }

  function decideApproval({ id, approved }: CommandInput<'approval.decide'>): unknown {
    for (const session of sessions.values()) {
      const approval = session.records.approvals.find((item) => item.id === id);
      if (approval) session.resolveApproval(approval, approved ? 'approved' : 'rejected');
    }
    return { state: approvalStates.get(id) };
  }

  function answerQuestion(id: string): unknown {
    for (const session of sessions.values()) {
      const question = session.records.questions.find((item) => item.id === id);
      if (!question) continue;
      session.resolveQuestion(question);
      return {};
    }
    throw new CommandError('not_found', `question ${id} is not open`);
  }

  function executeSessionCommand(
    { commandType, input }: Command,
    commandId: string,
    session: SimulatedSession,
  ): unknown {
    const { turn, messages, prompts, approvals } = session.records;
    const wasRunning = session.isRunning();
    switch (commandType) {
      case 'user.message':
        if (!messageResults.has(commandId)) {
          messageResults.set(commandId, { messageId: commandId, isQueued: wasRunning });
          if (input.text !== '/clear') session.submitPrompt(commandId, input.text, true);
        }
        return messageResults.get(commandId);
      case 'message.list': {
        const olderMessages = messages.slice(0, input.beforePosition);
        const page = olderMessages.slice(-input.limit);
        return { messages: page, hasOlder: page.length < olderMessages.length };
      }
      case 'session.cancel':
        if (input.turnId !== undefined && input.turnId !== turn?.id) return { wasRunning: false };
        session.endTurn('cancelled');
        return { wasRunning };
      case 'prompt.withdraw': {
        const isMatch = ({ id }: { id: string }): boolean => id === input.messageId;
        const isInTurn = turn && wasRunning && messages.slice(turn.firstPosition).some(isMatch);
        session.setQueue(prompts.filter((prompt) => !isMatch(prompt)));
        return { wasQueued: prompts.some(isMatch), runningTurnId: isInTurn ? turn.id : null };
      }
      case 'queue.resume':
        session.setQueue(prompts.map((prompt) => ({ ...prompt, isHeld: false })));
        return { resumedCount: prompts.filter(({ isHeld }) => isHeld).length };
      case 'queue.clear':
        session.setQueue([]);
        return { removedCount: prompts.length };
      case 'grant.request':
        if (!approvals.some(({ action }) => action.type === 'grant')) {
          session.requestApproval(createGrantApproval(session.id, createSerialNumber()));
        }
        return { isGranted: false };
      case 'checkpoint.plan':
        return {
          plan: { ...RESTORE_RESULT, id: 'plan', unexplainedPaths: [], irreversibleActions: [] },
        };
      case 'checkpoint.restore':
        return RESTORE_RESULT;
      case 'git.vocabulary':
        return { terms: [] };
      default:
        return {};
    }
  }

  return {
    sessions,
    createSerialNumber,
    executeCommand(command, commandId) {
      const { commandType, input } = command;
      if (commandType === 'approval.decide') return decideApproval(input);
      if (commandType === 'question.answer') return answerQuestion(input.id);
      if (commandType === 'task.create') return { task: { id: commandId } };
      if (!('sessionId' in input)) return {};
      const session = sessions.get(input.sessionId ?? '');
      if (!session) throw new CommandError('not_found', `sessionId ${input.sessionId} is unknown`);
      return executeSessionCommand(command, commandId, session);
    },
    getSnapshot() {
      const records = [...sessions.values()].map((session) => session.records);
      return {
        projects: [],
        sessions: records.map(({ session }) => session),
        turns: records.flatMap(({ turn }) => turn ?? []),
        approvals: records.flatMap(({ approvals }) => approvals),
        questions: records.flatMap(({ questions }) => questions),
        promptQueues: records.map(({ session, prompts }) => ({ sessionId: session.id, prompts })),
        browserViews: [],
        handoffs: [],
        controls: [],
        customAgents: [],
        devices: [],
        grants: [],
        tasks: [],
        terminals: [],
        sessionDigests: [],
        taskDigests: [],
      };
    },
    removeSession(sessionId) {
      sessions.get(sessionId)?.endTurn('cancelled');
      sessions.delete(sessionId);
      publish({ type: 'session.removed', sessionId });
    },
  };
}
