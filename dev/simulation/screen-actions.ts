import type { SimulatedDevice } from './simulated-device.ts';
import type { SimulationState } from './simulation-state.ts';

/** Toggles one session repeatedly, so that events of an ended subscription can still be in flight. */
export async function toggleSession(
  { random, sessionIds, clock }: SimulationState,
  device: SimulatedDevice,
): Promise<void> {
  const sessionId = random.pickItem(sessionIds) ?? '';
  do {
    device.getScreen().toggleSession(sessionId);
    await clock.advance(random.getInteger(50));
  } while (random.getBoolean(0.5));
}

export function expandToolCall(
  { random, sessionIds }: SimulationState,
  device: SimulatedDevice,
): void {
  const { store } = device.getHost().stores.messages.getHistory(random.pickItem(sessionIds) ?? '');
  const message = store.getState().messages.findLast(({ role }) => role === 'tool');
  if (message) device.getScreen().expandToolCall(message);
}
