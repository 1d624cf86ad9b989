import { useEffect, useReducer } from 'react';
import { useServices } from './services.ts';

/** Returns the time until `deadline` as `m:ss`, or null without a deadline and after it. */
export function useCountdown(deadline: number | null): string | null {
  const { clock } = useServices();
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);
  const seconds = deadline === null ? 0 : Math.ceil((deadline - clock.now()) / 1000);
  const isRunning = seconds > 0;

  useEffect(() => {
    if (deadline === null || !isRunning) return;
    return clock.setTimeout(incrementTickCount, (deadline - clock.now()) % 1000 || 1000);
  }, [clock, deadline, isRunning, tickCount]);

  if (!isRunning) return null;
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
