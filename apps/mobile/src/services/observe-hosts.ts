import type { Dispose } from '@voice-coding/protocol';
import type { StoreApi } from 'zustand/vanilla';

/** Calls `attach` for every current and future host, and disposes its result when the host is removed. */
export function observeHosts<Host>(
  client: { hosts: StoreApi<ReadonlyMap<string, Host>> },
  attach: (host: Host) => Dispose | undefined,
): Dispose {
  const attachments = new Map<Host, Dispose | undefined>();

  function synchronizeAttachments(hosts: Host[]): void {
    for (const [host, dispose] of attachments) {
      if (hosts.includes(host)) continue;
      attachments.delete(host);
      dispose?.();
    }
    for (const host of hosts) if (!attachments.has(host)) attachments.set(host, attach(host));
  }

  synchronizeAttachments([...client.hosts.getState().values()]);
  const unsubscribe = client.hosts.subscribe((hosts) =>
    synchronizeAttachments([...hosts.values()]),
  );
  return () => {
    unsubscribe();
    synchronizeAttachments([]);
  };
}
