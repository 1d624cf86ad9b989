import type { SessionControls } from '@voice-coding/protocol';
import type { AgentProfile } from '../../agents/agent-profile.ts';

/** The usual ids of a mode that asks, for agents that were registered with `agent add`. */
const COMMON_ASKING_MODE_IDS = ['default', 'ask', 'read-only'];

export function isAskingMode(profile: AgentProfile, modeId: string | null): boolean {
  const askingModeIds = profile.askingModeIds ?? [...COMMON_ASKING_MODE_IDS, 'plan'];
  return modeId === null || askingModeIds.includes(modeId);
}

/** Returns the mode for a new agent process: the user's selection, or else one that asks. */
export function getStartModeId(
  profile: AgentProfile,
  modes: SessionControls['modes'],
  selectedModeId: string | null | undefined,
): string | undefined {
  const isOffered = (modeId: string): boolean => modes.some(({ id }) => id === modeId);
  if (selectedModeId && isOffered(selectedModeId)) return selectedModeId;
  // A profile's mode is requested even if it is not offered, so that the start fails closed.
  return profile.askingModeIds?.[0] ?? COMMON_ASKING_MODE_IDS.find(isOffered);
}
