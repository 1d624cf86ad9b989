import { CommandError, createEmitter, MAX_MESSAGE_PAGE_LENGTH } from '@voice-coding/protocol';
import * as fc from 'fast-check';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { PAGE_LENGTH } from './message-history.ts';
import { createMessageStore } from './message-store.ts';
import { MAX_WINDOW_LENGTH } from './message-window.ts';

const sessionId = 'session';

/** A host whose events, page reads and acks each advance only when the test says so. */
function createFakeHost(initialMessageCount = 0) {
  const [events, snapshots, connections] = [createEmitter(), createEmitter(), createEmitter()];
  const messages = [];
  const pendingEvents = [];
  const pendingRequests = [];
  const pendingAcks = [];
  let isConnected = true;
  let subscriberCount = 0;

  const store = createMessageStore({
    request: (_type, input) =>
      new Promise((resolve, reject) => {
        if (isConnected) pendingRequests.push({ input, resolve, reject });
        else reject(new CommandError('offline', 'message.list rejected: not connected'));
      }),
    onEvent: events.subscribe,
    onSnapshot: snapshots.subscribe,
    onConnected: connections.subscribe,
    subscribeToSession() {
      if (subscriberCount++ === 0) publishEvent({ type: 'message.gap', sessionId });
      return () => subscriberCount--;
    },
  });

  function publishEvent(event) {
    if (subscriberCount > 0) pendingEvents.push(event);
  }
  function createMessage(role, detail) {
    const position = messages.length;
    const fields = { text: '', imageRef: null, spoken: false, createdAt: position };
    return { id: `message-${position}`, sessionId, position, role, detail, ...fields };
  }
  function saveMessage(message) {
    messages[message.position] = message;
    publishEvent({ type: 'message.update', sessionId, message });
  }

  const host = {
    store,
    messages,
    pendingEvents,
    pendingRequests,
    history: store.getHistory(sessionId),
    getState: () => host.history.store.getState(),
    addNotice: () => saveMessage(createMessage('system', { kind: 'notice', level: 'info' })),
    updateNotice(indexFromEnd) {
      const notice = messages.filter(({ role }) => role === 'system').at(-1 - indexFromEnd);
      if (notice) saveMessage({ ...notice, text: `${notice.text}+` });
    },
    streamChunk(text, isComplete = false) {
      const reply =
        messages.findLast(({ detail }) => detail.isComplete === false) ?? createMessage('agent');
      const { id: messageId, position, createdAt } = reply;
      const detail = { kind: 'reply', isComplete };
      messages[position] = { ...reply, text: reply.text + text, detail };
      const chunk = { messageId, position, createdAt, offset: reply.text.length, text, isComplete };
      publishEvent({ type: 'agent.message', sessionId, ...chunk });
    },
    emitEvent: (event) => events.emit(event, { isReplay: false }),
    deliverEvent() {
      if (isConnected && pendingEvents.length > 0) host.emitEvent(pendingEvents.shift());
    },
    readPage() {
      const request = pendingRequests.shift();
      if (!request) return;
      const { beforePosition, limit } = request.input;
      const candidates = messages.slice(0, beforePosition);
      const page = { messages: candidates.slice(-limit), hasOlder: candidates.length > limit };
      pendingAcks.push({ ...request, page });
    },
    deliverAck() {
      const ack = pendingAcks.shift();
      ack?.resolve(ack.page);
    },
    disconnect() {
      isConnected = false;
      for (const { reject } of [...pendingRequests.splice(0), ...pendingAcks.splice(0)]) {
        reject(new CommandError('offline', 'message.list failed: socket closed'));
      }
    },
    async connect({ hasSnapshot }) {
      await flushPromises();
      isConnected = true;
      if (hasSnapshot) {
        pendingEvents.length = 0;
        snapshots.emit({});
      }
      connections.emit();
    },
    async settle() {
      do {
        while (isConnected && pendingEvents.length > 0) host.deliverEvent();
        host.readPage();
        host.deliverAck();
        await flushPromises();
      } while (pendingRequests.length + pendingAcks.length > 0);
    },
  };
  for (let index = 0; index < initialMessageCount; index++) host.addNotice();
  pendingEvents.length = 0;
  return host;
}

async function openSession(messageCount) {
  const host = createFakeHost(messageCount);
  const closeHistory = host.store.openHistory(sessionId);
  await host.settle();
  return { host, closeHistory };
}

test('loads the latest page, then older pages on request', async () => {
  const { host } = await openSession(PAGE_LENGTH + 5);
  expect(host.getState()).toMatchObject({ messages: host.messages.slice(5), hasOlder: true });

  void host.history.loadOlder();
  await host.settle();
  expect(host.getState()).toMatchObject({ messages: host.messages, hasOlder: false });
});

test('a chunk replaces only its own message', async () => {
  const { host } = await openSession(2);
  host.streamChunk('Hello');
  await host.settle();
  const previousMessages = host.getState().messages;

  host.streamChunk(', world', true);
  await host.settle();
  const changedMessages = host
    .getState()
    .messages.filter((message) => !previousMessages.includes(message));
  expect(changedMessages).toMatchObject([{ text: 'Hello, world', detail: { isComplete: true } }]);
});

test('holds at most MAX_WINDOW_LENGTH messages while streaming and while paging', async () => {
  const { host } = await openSession(0);
  for (let index = 0; index < 2 * MAX_WINDOW_LENGTH; index++) host.addNotice();
  await host.settle();
  expect(host.getState().messages).toEqual(host.messages.slice(-MAX_WINDOW_LENGTH));

  void host.history.loadOlder();
  await host.settle();
  expect(host.getState()).toMatchObject({
    messages: host.messages.slice(-MAX_WINDOW_LENGTH - PAGE_LENGTH, -PAGE_LENGTH),
    hasNewer: true,
  });
});

test('keeps the oldest messages on request, and leaves later ones to paging', async () => {
  const { host } = await openSession(0);
  host.history.keepOldest();
  for (let index = 0; index <= MAX_MESSAGE_PAGE_LENGTH; index++) host.addNotice();
  await host.settle();
  expect(host.getState()).toMatchObject({ messages: host.messages.slice(0, -1), hasNewer: true });

  void host.history.loadNewer();
  await host.settle();
  expect(host.getState()).toMatchObject({
    messages: host.messages.slice(-MAX_WINDOW_LENGTH),
    hasNewer: false,
  });
});

test.each([
  { length: PAGE_LENGTH, missedCount: 1, expectedLength: PAGE_LENGTH + 1 },
  { length: 700, missedCount: 1, expectedLength: 701 },
  { length: 700, missedCount: 2 * PAGE_LENGTH, expectedLength: 700 },
  { length: MAX_MESSAGE_PAGE_LENGTH, missedCount: 1, expectedLength: MAX_MESSAGE_PAGE_LENGTH },
])(
  'keeps and reloads a window of $length that is being read, after $missedCount missed messages',
  async ({ length, missedCount, expectedLength }) => {
    const { host } = await openSession(0);
    host.history.keepOldest();
    for (let index = 0; index < length; index++) host.addNotice();
    await host.settle();
    host.disconnect();
    host.updateNotice(length - 1);
    for (let index = 0; index < missedCount; index++) host.addNotice();
    await host.connect({ hasSnapshot: true });
    await host.settle();

    expect(host.getState()).toMatchObject({
      messages: host.messages.slice(0, expectedLength),
      hasNewer: expectedLength < length + missedCount,
      isSynchronized: true,
    });
  },
);

test('opens at a position, also when that was requested offline, and pages to the end', async () => {
  const host = createFakeHost(200);
  host.disconnect();
  void host.history.jumpTo(60);
  host.store.openHistory(sessionId);
  await host.settle();
  expect(host.getState().error).toMatchObject({ code: 'offline' });

  await host.connect({ hasSnapshot: true });
  await host.settle();
  expect(host.getState()).toMatchObject({ hasOlder: true, hasNewer: true, error: null });
  expect(host.getState().messages[PAGE_LENGTH / 2].position).toBe(60);

  while (host.getState().hasNewer) {
    void host.history.loadNewer();
    await host.settle();
  }
  expect(host.getState().messages).toEqual(host.messages.slice(60 - PAGE_LENGTH / 2));
});

test('keeps the messages readable while it reloads after a snapshot', async () => {
  const { host } = await openSession(3);
  host.disconnect();
  host.addNotice();
  await host.connect({ hasSnapshot: true });
  expect(host.getState().messages).toHaveLength(3);

  await host.settle();
  expect(host.getState().messages).toEqual(host.messages);
});

test('reloads when a chunk starts past the end of its text', async () => {
  const { host } = await openSession(0);
  for (const text of ['one ', 'two ', 'three']) host.streamChunk(text);
  host.pendingEvents.splice(1, 1);
  await host.settle();
  expect(host.getState().messages).toMatchObject([{ text: 'one two three' }]);
});

test('synchronizes a long window with its latest page, and then reloads the older messages', async () => {
  const { host } = await openSession(0);
  for (let index = 0; index < 3 * PAGE_LENGTH; index++) host.addNotice();
  await host.settle();
  host.disconnect();
  host.updateNotice(2 * PAGE_LENGTH);
  host.addNotice();
  await host.connect({ hasSnapshot: true });
  expect(host.pendingRequests).toMatchObject([{ input: { limit: PAGE_LENGTH } }]);

  host.readPage();
  host.deliverAck();
  await flushPromises();
  expect(host.getState().isSynchronized).toBe(true);
  expect(host.getState().messages).toHaveLength(host.messages.length);

  await host.settle();
  expect(host.getState().messages).toEqual(host.messages);
});

test('reopens a history with its cached messages, unsynchronized until the page arrives', async () => {
  const { host, closeHistory } = await openSession(1);
  closeHistory();
  host.addNotice();
  host.store.openHistory(sessionId);
  expect(host.getState()).toMatchObject({ messages: [host.messages[0]], isSynchronized: false });

  await host.settle();
  expect(host.getState()).toMatchObject({ messages: host.messages, isSynchronized: true });
});

test('does not apply an event of an earlier subscription to a newer page', async () => {
  const { host, closeHistory } = await openSession(1);
  host.updateNotice(0);
  closeHistory();
  host.updateNotice(0);
  host.store.openHistory(sessionId);

  await host.settle();
  expect(host.getState().messages).toMatchObject([{ text: '++' }]);
});

test('routes events by sessionId and releases a removed session', async () => {
  const { host } = await openSession(1);
  const message = { ...host.messages[0], sessionId: 'other', text: 'other text' };
  host.emitEvent({ type: 'message.update', sessionId: 'other', message });
  expect(host.getState().messages).toEqual(host.messages);

  host.emitEvent({ type: 'session.removed', sessionId });
  expect(host.getState().messages).toEqual([]);
});

test('converges on the host for any interleaving of pages, events, reopening and reconnects', async () => {
  const step = fc.oneof(
    fc.tuple(fc.constantFrom('addNotice', 'deliverEvent', 'readPage', 'deliverAck', 'reopen')),
    fc.tuple(fc.constantFrom('deliverEvent', 'readPage', 'deliverAck', 'settle', 'disconnect')),
    fc.tuple(fc.constant('streamChunk'), fc.string({ maxLength: 4 }), fc.boolean()),
    fc.tuple(fc.constant('updateNotice'), fc.nat(2 * PAGE_LENGTH)),
    fc.tuple(fc.constant('connect'), fc.record({ hasSnapshot: fc.boolean() })),
    fc.tuple(fc.constantFrom('loadOlder', 'loadNewer', 'jumpTo'), fc.option(fc.nat(150))),
  );
  const steps = fc.array(step, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(fc.nat(150), steps, async (messageCount, sequence) => {
    const host = createFakeHost(messageCount);
    let closeHistory = host.store.openHistory(sessionId);
    host.reopen = () => {
      closeHistory();
      closeHistory = host.store.openHistory(sessionId);
    };
    for (const [name, ...values] of sequence) {
      if (name in host) await host[name](...values);
      else void host.history[name](...values);
    }
    await host.connect({ hasSnapshot: false });
    await host.settle();

    const { messages, hasOlder, hasNewer, isSynchronized } = host.getState();
    const startIndex = messages[0]?.position ?? 0;
    const endIndex = hasNewer ? startIndex + messages.length : undefined;
    expect(messages).toEqual(host.messages.slice(startIndex, endIndex));
    expect(hasOlder).toBe(startIndex > 0);
    expect(isSynchronized).toBe(true);
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
