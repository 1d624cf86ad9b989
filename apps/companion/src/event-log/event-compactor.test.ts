import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFakeHost } from '../../../../dev/voice/fake-host.ts';
import { createEventCompactor } from './event-compactor.ts';

const createQueueEvent = (ids) => ({
  type: 'prompt.queue',
  sessionId: 'session',
  prompts: ids.map((id) => ({ id })),
});

test('a device that applies the compact events has each published queue', () => {
  const property = fc.property(fc.array(fc.uniqueArray(fc.nat(4))), (queues) => {
    const compactEvent = createEventCompactor();
    const { emit, stores } = createFakeHost('host');
    for (const event of queues.map(createQueueEvent)) {
      emit(compactEvent(event));
      expect(stores.promptQueues.getState().get('session').prompts).toEqual(event.prompts);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('sends each prompt once while a queue fills and drains', () => {
  const ids = Array.from({ length: 50 }, (_, index) => index);
  const queues = [...ids.map((id) => ids.slice(0, id + 1)), ...ids.map((id) => ids.slice(id + 1))];
  const events = queues.map(createQueueEvent).map(createEventCompactor());

  expect(events.flatMap(({ prompts }) => prompts)).toEqual(createQueueEvent(ids).prompts);
});
