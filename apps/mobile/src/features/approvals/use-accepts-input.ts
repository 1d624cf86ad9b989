import { useEffect, useState } from 'react';
import { useServices } from '../../services/index.ts';

/** Longer than the time that a person needs to abort a tap once the screen has changed. */
const INPUT_DELAY_MS = 600;

/** False at first, so that a tap meant for what a sheet has just covered does not act on the sheet. */
export function useAcceptsInput(): boolean {
  const { clock } = useServices();
  const [acceptsInput, setAcceptsInput] = useState(false);
  useEffect(() => clock.setTimeout(() => setAcceptsInput(true), INPUT_DELAY_MS), [clock]);
  return acceptsInput;
}
