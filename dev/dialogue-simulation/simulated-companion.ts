import {
  CommandError,
  type Clock,
  type CommandInput,
  type ServerEvent,
} from '@voice-coding/protocol';
import { createEventFeed, type EventFeed } from '../../apps/companion/src/event-log/event-feed.ts';
import { createEventLog, type EventLog } from '../../apps/companion/src/event-log/event-log.ts';
import type { Storage } from '../../apps/companion/src/storage/storage.ts';
import type { SeededRandom } from '../simulation/seeded-random.ts';
import { createSession } from '../voice/records.ts';
import { createGrantApproval, SESSION_IDS } from './content.ts';
import type { Command } from './observations.ts';
import {
  createSimulatedSession,
  type SessionRecords,
  type SimulatedSession,
} from './simulated-session.ts';

const RESTORE_RESULT = { restoredPaths: ['a.ts'], deletedPaths: ['b.ts'], keptFiles: [] };
/** One session with this `workDir` fills a snapshot's share of recent sessions. */
const LONG_WORK_DIR = '/project'.repeat(1024);

/** An in-memory model of the commands that the dialogue sends. `dev/simulation` tests the real one. */
export interface SimulatedCompanion {
  sessions: ReadonlyMap<string, SimulatedSession>;
  feed: EventFeed;
  createSerialNumber: () => number;
  /** Throws a `CommandError`. */
  executeCommand: (command: Command, commandId: string) => unknown;
  removeSession: (sessionId: string) => void;
}

function createInMemoryEventLog(listRecords: () => SessionRecords[]): EventLog {
  const eventLog = createEventLog({ runAfterCommit: (callback) => callback() } as Storage);
  const { registerSnapshot } = eventLog;
  registerSnapshot('sessions', () => listRecords().map(({ session }) => session));
  registerSnapshot('turns', (sessionIds) =>
    listRecords().flatMap(({ turn }) => (turn && sessionIds?.includes(turn.sessionId) ? turn : [])),
  );
  registerSnapshot('approvals', () => listRecords().flatMap(({ approvals }) => approvals));
  registerSnapshot('questions', () => listRecords().flatMap(({ questions }) => questions));
  registerSnapshot('promptQueues', () =>
    listRecords().flatMap(({ session, prompts }) =>
      prompts.length > 0 ? { sessionId: session.id, prompts } : [],
    ),
  );
  return eventLog;
}

export function createSimulatedCompanion(clock: Clock, random: SeededRandom): SimulatedCompanion {
  const workDir = random.getBoolean(0.4) ? LONG_WORK_DIR : '/project';
  const sessions = new Map(
    SESSION_IDS.map((id) => [
      id,
      createSimulatedSession({ ...createSession(id), workDir }, clock, publishEvent),
    ]),
  );
  const listRecords = (): SessionRecords[] => [...sessions.values()].map(({ records }) => records);
  const eventLog = createInMemoryEventLog(listRecords);
  const approvalStates = new Map<string, string>();
  const messageResults = new Map<string, unknown>();
  let lastSerialNumber = 0;
  const createSerialNumber = (): number => ++lastSerialNumber;

  function publishEvent(event: ServerEvent): void {
    if (event.type === 'approval.resolved') approvalStates.set(event.id, event.state);
    eventLog.publish(event);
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
      case 'session.get':
        return { session: session.records.session, turn: turn ?? undefined };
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
    feed: createEventFeed(eventLog, clock, random),
    createSerialNumber,
    executeCommand(command, commandId) {
      const { commandType, input } = command;
      if (commandType === 'approval.decide') return decideApproval(input);
      if (commandType === 'question.answer') return answerQuestion(input.id);
      if (commandType === 'task.create') return { task: { id: commandId } };
      if (commandType === 'session.list')
        return { sessions: listRecords().map(({ session }) => session) };
      if (!('sessionId' in input)) return {};
      const session = sessions.get(input.sessionId ?? '');
      if (!session) throw new CommandError('not_found', `sessionId ${input.sessionId} is unknown`);
      return executeSessionCommand(command, commandId, session);
    },
    removeSession(sessionId) {
      sessions.get(sessionId)?.endTurn('cancelled');
      sessions.delete(sessionId);
      eventLog.publish({ type: 'session.removed', sessionId });
    },
  };
}
