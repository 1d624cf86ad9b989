import type { ModePurpose, SessionControls } from '@voice-coding/protocol';
import { PLANNING_MODE_ID, type AgentProfile } from '../../agents/agent-profile.ts';

type Modes = SessionControls['modes'];

/** The usual ids of a mode that asks, for agents that were registered with `agent add`. */
const COMMON_ASKING_MODE_IDS = ['default', 'ask', 'read-only'];

/** Without a mode, only an agent whose profile lists asking modes is known to ask. */
export function isAskingMode({ askingModeIds }: AgentProfile, modeId: string | null): boolean {
  if (modeId === null) return askingModeIds !== undefined;
  return modeId === PLANNING_MODE_ID || (askingModeIds ?? COMMON_ASKING_MODE_IDS).includes(modeId);
}

/** Returns the mode in which the agent works outside planning: the user's selection, or else one that asks. */
export function getWorkingModeId(
  profile: AgentProfile,
  modes: Modes,
  selectedModeId?: string | null,
): string | undefined {
  const isOffered = (modeId: string): boolean => modes.some(({ id }) => id === modeId);
  if (selectedModeId && isOffered(selectedModeId)) return selectedModeId;
  // A profile's mode is requested even if it is not offered, so that the start fails closed.
  return profile.askingModeIds?.[0] ?? COMMON_ASKING_MODE_IDS.find(isOffered);
}

export function findMode(
  profile: AgentProfile,
  modes: Modes,
  purpose: ModePurpose,
): Modes[number] | undefined {
  const modeId = purpose === 'planning' ? PLANNING_MODE_ID : getWorkingModeId(profile, modes);
  return modes.find(({ id }) => id === modeId);
}
