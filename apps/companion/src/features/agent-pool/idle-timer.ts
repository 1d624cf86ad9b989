import type { Clock, Dispose } from '@voice-coding/protocol';
import type { Conversation } from '../../agents/acp/conversation.ts';
import type { AgentProcess } from '../../agents/agent-launcher.ts';
import type { AgentProfile } from '../../agents/agent-profile.ts';

const IDLE_TIMEOUT_MS = 30 * 60_000;
/** The user's CLI cannot resume a locked conversation until the agent has stopped. */
const LOCKING_IDLE_TIMEOUT_MS = 2 * 60_000;
const MAX_BACKGROUND_DURATION_MS = 12 * 60 * 60_000;
/** An agent also runs short programs of its own after a turn, such as git. */
const MIN_BACKGROUND_DURATION_MS = 3000;

export interface IdleTimer {
  /** A process that starts before this resolves can count as part of the agent. */
  initialScan: Promise<unknown>;
  /** Whether the agent has a lasting descendant that it did not have when its conversation was opened. */
  hasBackgroundProcess: () => Promise<boolean>;
  restart: () => void;
  cancel: Dispose;
}

/** Calls `onTimeout` when the agent has been idle. A background process postpones that. */
export function startIdleTimer(
  clock: Clock,
  profile: AgentProfile,
  { listProcesses }: AgentProcess,
  conversation: Conversation,
  onTimeout: (hasBackgroundProcess: boolean) => void,
): IdleTimer {
  const timeoutMs = profile.locksConversation ? LOCKING_IDLE_TIMEOUT_MS : IDLE_TIMEOUT_MS;
  const listProcessIds = async (): Promise<number[]> =>
    (await listProcesses?.().catch(() => []))?.map(({ pid }) => pid) ?? [];
  const initialIds = listProcessIds();
  let cancelTimeout: Dispose | undefined;

  async function hasBackgroundProcess(): Promise<boolean> {
    const [knownIds, currentIds] = await Promise.all([initialIds, listProcessIds()]);
    const newIds = currentIds.filter((pid) => !knownIds.includes(pid));
    if (newIds.length === 0) return false;
    await new Promise<void>((resolve) => clock.setTimeout(resolve, MIN_BACKGROUND_DURATION_MS));
    return (await listProcessIds()).some((pid) => newIds.includes(pid));
  }

  function cancel(): void {
    cancelTimeout?.();
    cancelTimeout = undefined;
  }

  function scheduleTimeout(backgroundDeadline: number): void {
    cancel();
    const ownCancellation = conversation.onIdle(timeoutMs, () => {
      void hasBackgroundProcess().then((isBusy) => {
        // The agent can be needed again during the scan.
        if (cancelTimeout !== ownCancellation) return;
        if (isBusy && clock.getMonotonicTime() < backgroundDeadline)
          scheduleTimeout(backgroundDeadline);
        else onTimeout(isBusy);
      });
    });
    cancelTimeout = ownCancellation;
  }

  const restart = (): void =>
    scheduleTimeout(clock.getMonotonicTime() + MAX_BACKGROUND_DURATION_MS);
  restart();
  return { initialScan: initialIds, hasBackgroundProcess, restart, cancel };
}
