import { useEffect, useState } from 'react';
import { useServices } from './services.ts';

/** Longer than the time that a person needs to abort a tap once the screen has changed. */
const INPUT_DELAY_MS = 600;

/** False at first, so that a tap meant for what the caller has just covered or replaced does not act on it. */
export function useAcceptsInput(): boolean {
  const { clock } = useServices();
  const [acceptsInput, setAcceptsInput] = useState(false);
  useEffect(() => clock.setTimeout(() => setAcceptsInput(true), INPUT_DELAY_MS), [clock]);
  return acceptsInput;
}
