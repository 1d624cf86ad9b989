import { createClient } from '@voice-coding/client';
import { showHostNotices } from './features/connection/host-notices.ts';
import { migrateMemoryDrafts, version1MemoryDrafts } from './features/memory/memory-drafts.ts';
import { pairDesktopWindow } from './features/pairing/desktop-window-pairing.ts';
import { persistedLayouts, pruneLayoutsOnRemoval } from './navigation/layout-store.ts';
import { openSession } from './navigation/navigation.ts';
import { clearPickerCache } from './platform/attachments/file-pickers';
import type { PlatformServices } from './platform/platform-services.ts';
import { createQueryClient } from './services/commands.ts';
import { observeHosts } from './services/observe-hosts.ts';
import { persistStore } from './services/persist-store.ts';
import { createRetryingStorage } from './services/retrying-storage.ts';
import type { Services } from './services/services.ts';
import { persistedSettings } from './services/settings-store.ts';
import { startVoiceService } from './start-voice-service.ts';

/** Reads the stored state and starts what runs for the lifetime of the app. */
export async function startServices(entryServices: PlatformServices): Promise<Services> {
  const storage = createRetryingStorage(entryServices.storage, entryServices.clock);
  const platform = { ...entryServices, storage };
  const [client] = await Promise.all([
    createClient(platform),
    persistStore(persistedSettings, platform),
    persistStore(persistedLayouts, platform),
    persistStore(version1MemoryDrafts, platform),
  ]);
  await pairDesktopWindow(client);
  const voice = startVoiceService({ ...platform, client, openSession });
  const services = { ...platform, client, voice, queryClient: createQueryClient(client) };

  observeHosts(client, migrateMemoryDrafts);
  observeHosts(client, showHostNotices);
  observeHosts(client, pruneLayoutsOnRemoval);
  // The subscription must outlive the host's removal, which precedes the erasure at Unpair.
  observeHosts(client, (host) => void host.onErased(clearPickerCache));
  platform.lifecycle.onNetworkChange(client.reconnect);
  platform.lifecycle.isForeground.subscribe((isForeground) => {
    if (isForeground) client.reconnect();
  });
  return services;
}
