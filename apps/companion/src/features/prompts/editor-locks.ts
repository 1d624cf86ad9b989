import type { Dispose } from '@voice-coding/protocol';
import type { Caller } from '../../transport/command-registry.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { PromptKey } from './prompt-repository.ts';

/** A lock outlasts its connection by this long, so that it survives a change of network. */
export const LOCK_GRACE_PERIOD_MS = 60_000;

/** The queued prompts that are open in an editor. Locks are not stored: a restart holds every queue. */
export interface EditorLocks {
  isLocked: (messageId: string) => boolean;
  /** Replaces the caller's earlier lock on the prompt. */
  acquireLock: (key: PromptKey, caller: Caller) => void;
  releaseLock: (key: PromptKey, caller: Caller) => void;
}

const getLockId = ({ messageId }: PromptKey, { role, device }: Caller): string =>
  `${device?.id ?? role} ${messageId}`;

export function createEditorLocks(
  { clock, onShutdown }: FeatureContext,
  onReleased: (sessionId: string) => void,
): EditorLocks {
  const locks = new Map<string, PromptKey & { dispose: Dispose }>();

  function releaseLock(key: PromptKey, caller: Caller): void {
    const lockId = getLockId(key, caller);
    const lock = locks.get(lockId);
    if (!lock) return;
    lock.dispose();
    locks.delete(lockId);
    onReleased(lock.sessionId);
  }

  onShutdown(() => locks.forEach((lock) => lock.dispose()));

  return {
    isLocked: (messageId) => locks.values().some((lock) => lock.messageId === messageId),
    releaseLock,
    acquireLock(key, caller) {
      const lockId = getLockId(key, caller);
      const resources = new DisposableStack();
      const startGracePeriod = (): void =>
        resources.defer(clock.setTimeout(() => releaseLock(key, caller), LOCK_GRACE_PERIOD_MS));
      locks.get(lockId)?.dispose();
      locks.set(lockId, { ...key, dispose: () => resources.dispose() });
      if (caller.device) resources.defer(caller.device.connection.onClose(startGracePeriod));
      else startGracePeriod();
    },
  };
}
