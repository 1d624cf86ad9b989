import { MAX_REPLAY_LENGTH, systemRandomSource } from '@voice-coding/protocol';
import { expect, test } from 'vitest';
import { createVirtualClock } from '../../../../dev/simulation/virtual-clock.ts';
import { createEventFeed } from './event-feed.ts';
import { STATS_DELAY_MS } from './event-filter.ts';
import { createEventLog } from './event-log.ts';

const createChunk = (sessionId, text = 'text') => ({ type: 'agent.message', sessionId, text });
const createTurnEnd = (sessionId) => ({ type: 'turn.end', sessionId });
const createStats = (sessionId, linesAdded) => ({ type: 'stats', sessionId, linesAdded });
const createToolUpdate = (sessionId, output) => ({
  type: 'message.update',
  sessionId,
  message: { detail: { kind: 'toolCall', output } },
});

function setUpFeed() {
  const clock = createVirtualClock();
  const eventLog = createEventLog({ runAfterCommit: (callback) => callback() });
  const feed = createEventFeed(eventLog, clock, systemRandomSource);
  let logEpoch = null;

  /** Resumes before the first event. */
  function connect(sessionIds) {
    const payloads = [];
    const resume = { logEpoch, afterSeq: 0, sessionIds };
    return { payloads, ...feed.subscribe(resume, ({ json }) => payloads.push(JSON.parse(json))) };
  }

  [{ logEpoch }] = connect([]).payloads;
  return { clock, connect, publishEvents: (...events) => events.forEach(eventLog.publish) };
}

test('sends only the streams of sessionIds, without tool output, live and in a replay', () => {
  const { connect, publishEvents } = setUpFeed();
  const { payloads } = connect(['a']);
  for (const sessionId of ['a', 'b']) {
    publishEvents(createChunk(sessionId), createToolUpdate(sessionId, 'output'));
    publishEvents({ type: 'git.changed', sessionId }, createTurnEnd(sessionId));
  }

  expect(payloads).toMatchObject([
    createChunk('a'),
    createToolUpdate('a', ''),
    { type: 'git.changed', sessionId: 'a' },
    createTurnEnd('a'),
    createTurnEnd('b'),
  ]);
  expect(connect(['a']).payloads).toEqual(payloads);
});

test('starts an added stream with message.gap, and ends a removed one', () => {
  const { connect, publishEvents } = setUpFeed();
  const { payloads, setSessionIds } = connect(['a', 'b']);
  setSessionIds(['b', 'c']);
  publishEvents(createChunk('a'), createChunk('b'), createChunk('c'));

  expect(payloads).toMatchObject([
    { type: 'message.gap', sessionId: 'c' },
    createChunk('b'),
    createChunk('c'),
  ]);
});

test('replaces a long stream in a replay with a message.gap that precedes turn.end', () => {
  const { connect, publishEvents } = setUpFeed();
  publishEvents(
    createChunk('a', 'x'.repeat(MAX_REPLAY_LENGTH)),
    createTurnEnd('a'),
    createChunk('b'),
  );

  expect(connect(['a', 'b']).payloads).toMatchObject([
    { type: 'message.gap', sessionId: 'a' },
    createTurnEnd('a'),
    createChunk('b'),
  ]);
});

test('sends a snapshot instead of a replay that exceeds MAX_REPLAY_LENGTH', () => {
  const { connect, publishEvents } = setUpFeed();
  publishEvents({
    type: 'session.status',
    sessionId: 'a',
    statusText: 'x'.repeat(MAX_REPLAY_LENGTH),
  });

  expect(connect([]).payloads).toMatchObject([{ type: 'snapshot', lastSeq: 1 }]);
});

test('combines the stats of unsubscribed sessions, and keeps eventSeq increasing', async () => {
  const { clock, connect, publishEvents } = setUpFeed();
  const { payloads, setSessionIds } = connect(['a']);
  publishEvents(createStats('b', 1), createStats('c', 2), createStats('b', 3), createChunk('b'));
  expect(payloads).toEqual([]);
  await clock.advance(STATS_DELAY_MS);
  expect(payloads.splice(0)).toMatchObject([createStats('c', 2), createStats('b', 3)]);

  publishEvents(createStats('b', 4), createStats('a', 5), createStats('b', 6));
  expect(payloads.splice(0)).toMatchObject([createStats('b', 4), createStats('a', 5)]);
  setSessionIds(['b']);
  expect(payloads).toMatchObject([createStats('b', 6), { type: 'message.gap' }]);
});
