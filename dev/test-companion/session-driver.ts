import type { Host } from '@voice-coding/client';
import {
  MAX_MESSAGE_PAGE_LENGTH,
  type Approval,
  type CommandInput,
  type CommandResult,
  type Message,
  type Question,
  type Session,
  type SessionControls,
  type SessionStatus,
  type Turn,
} from '@voice-coding/protocol';
import type { CompanionDriver } from './driver.ts';

/** Operates one session through a real paired client. `waitFor…` functions observe its stores. */
export interface SessionDriver {
  sessionId: string;
  host: Host;
  request: Host['channel']['request'];
  sendMessage: (
    text: string,
    input?: Partial<CommandInput<'user.message'>>,
  ) => Promise<CommandResult<'user.message'>>;
  /** Resolves to the start of the agent's final reply. */
  runTurn: (text: string, input?: Partial<CommandInput<'user.message'>>) => Promise<string | null>;
  /** Rejects if the status becomes `error` instead. */
  waitForStatus: (status: SessionStatus) => Promise<Session>;
  waitForApproval: () => Promise<Approval>;
  waitForQuestion: () => Promise<Question>;
  /** Waits for the next approval and decides it. */
  decideApproval: (
    approved: boolean,
    grantKind?: CommandInput<'approval.decide'>['grantKind'],
  ) => Promise<Approval>;
  getSession: () => Session | undefined;
  /** The latest turn. */
  getTurn: () => Turn | undefined;
  getControls: () => SessionControls | undefined;
  getQueuedTexts: () => string[];
  listMessages: () => Promise<Message[]>;
  /** Resolves when the client holds the state of the restarted companion. */
  reconnect: () => Promise<void>;
}

interface Store<State> {
  getState: () => State;
  subscribe: (listener: () => void) => () => void;
}

function waitForValue<State, Value>(
  store: Store<State>,
  selectValue: (state: State) => Value | undefined,
): Promise<Value> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(): void {
      const value = selectValue(store.getState());
      if (value === undefined) return;
      unsubscribe();
      resolve(value);
    }
    checkState();
  });
}

export function createSessionDriver(host: Host, sessionId: string): SessionDriver {
  const {
    stores,
    channel: { request },
  } = host;
  const findOwnItem = <Item extends { sessionId: string }>(
    items: ReadonlyMap<string, Item>,
  ): Item | undefined => items.values().find((item) => item.sessionId === sessionId);

  host.channel.subscribeToSession(sessionId);

  const driver: SessionDriver = {
    sessionId,
    host,
    request,
    sendMessage: (text, input) => request('user.message', { ...input, sessionId, text }),
    async runTurn(text, input) {
      await driver.sendMessage(text, input);
      return (await driver.waitForStatus('finished')).statusText;
    },
    async waitForStatus(status) {
      const session = await waitForValue(stores.sessions, (sessions) => {
        const candidate = sessions.get(sessionId);
        return candidate?.status === status || candidate?.status === 'error'
          ? candidate
          : undefined;
      });
      if (session.status === status) return session;
      throw new Error(`expected status ${status}, received error: ${session.statusText ?? ''}`);
    },
    waitForApproval: () => waitForValue(stores.approvals, findOwnItem),
    waitForQuestion: () => waitForValue(stores.questions, findOwnItem),
    async decideApproval(approved, grantKind) {
      const approval = await driver.waitForApproval();
      await request('approval.decide', { id: approval.id, approved, grantKind });
      return approval;
    },
    getSession: () => stores.sessions.getState().get(sessionId),
    getTurn: () => stores.turns.getState().get(sessionId),
    getControls: () => stores.controls.getState().get(sessionId),
    getQueuedTexts: () =>
      stores.promptQueues
        .getState()
        .get(sessionId)
        ?.prompts.map(({ text }) => text) ?? [],
    listMessages: async () =>
      (await request('message.list', { sessionId, limit: MAX_MESSAGE_PAGE_LENGTH })).messages,
    async reconnect() {
      host.reconnect();
      await waitForValue(host.connection, ({ status }) => status === 'connected' || undefined);
    },
  };
  return driver;
}

/** Creates a session and pairs a new client for it. */
export async function openSession(
  companion: CompanionDriver,
  input: Partial<CommandInput<'session.create'>> = {},
): Promise<SessionDriver> {
  const session = await companion.createSession(input.label, input);
  return createSessionDriver((await companion.pairClient()).host, session.id);
}
