import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createMemoryStorage } from '../../../../dev/network/test-client.ts';
import { persistStore } from './persist-store.ts';
import { persistedSettings, settingsStore } from './settings-store.ts';

async function loadSettings(storage) {
  const store = createStore(settingsStore.getInitialState);
  const logWarning = vi.fn();
  await persistStore({ ...persistedSettings, store }, { storage, logWarning });
  return { store, logWarning };
}

test('restores the changes of two windows at the next start', async () => {
  const storage = createMemoryStorage();
  const [first, second] = [await loadSettings(storage), await loadSettings(storage)];
  const readSettings = async () => (await loadSettings(storage)).store.getState();
  first.store.setState({ speechRate: 1.5 });
  await expect.poll(readSettings).toMatchObject({ speechRate: 1.5 });
  second.store.setState({ chime: false });

  await expect.poll(readSettings).toMatchObject({ speechRate: 1.5, chime: false });
});

test('supplies the defaults of fields that the stored document lacks', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('settings', '{"version":1,"state":{"chime":false}}');

  const { store } = await loadSettings(storage);

  expect(store.getState()).toEqual({ ...settingsStore.getInitialState(), chime: false });
});

test.each(['{', '{"version":1,"state":{"speechRate":9}}'])(
  'starts with the defaults when the stored text is %s',
  async (text) => {
    const storage = createMemoryStorage();
    await storage.setItem('settings', text);

    const { store, logWarning } = await loadSettings(storage);

    expect(store.getState()).toEqual(settingsStore.getInitialState());
    expect(logWarning).toHaveBeenCalledWith(expect.stringContaining('storageKey "settings"'));
  },
);
