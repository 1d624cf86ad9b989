import { expect, test, vi } from 'vitest';
import { createVirtualClock } from '../../../../dev/simulation/virtual-clock.ts';
import { retryAfterLocalNetworkAlert } from './local-network.ts';

const listeners = vi.hoisted(() => new Set());
vi.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  AppState: {
    addEventListener(_name, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  },
}));

const setAppState = (state) => listeners.forEach((listener) => listener(state));

function startConnection() {
  const clock = createVirtualClock();
  const connect = vi.fn().mockResolvedValueOnce('unreachable').mockResolvedValue('paired');
  const result = retryAfterLocalNetworkAlert(clock, connect, (value) => value === 'unreachable');
  return { clock, connect, result };
}

test('a connection that fails behind the alert is repeated when the alert closes', async () => {
  const { clock, connect, result } = startConnection();
  await clock.advance(100);
  setAppState('inactive');
  await clock.advance(60_000);
  expect(connect).toHaveBeenCalledTimes(1);

  setAppState('active');
  expect(await result).toBe('paired');
});

test('a failure without an alert is not repeated', async () => {
  const { clock, result } = startConnection();
  await clock.advance(0);
  await clock.advance(1000);
  expect(await result).toBe('unreachable');
  expect(listeners.size).toBe(0);
});
