import type { SleepInhibitor } from '../../power/sleep-inhibitor.ts';
import type { FeatureContext } from '../feature-context.ts';
import { listDirectories } from './list-directories.ts';
import { startSleepPrevention } from './sleep-prevention.ts';

/** Register it after the features whose snapshot sleep prevention reads. */
export function registerDesktop(context: FeatureContext, inhibitSleep?: SleepInhibitor): void {
  const { storage, commands } = context;
  storage.applyMigrations('desktop', import.meta.dirname);
  const selectKeepAwake = storage.database
    .prepare<[], number>('SELECT keep_awake FROM desktop_settings')
    .pluck();
  const updateKeepAwake = storage.database.prepare<[number]>(
    'UPDATE desktop_settings SET keep_awake = ?',
  );
  const readKeepAwake = (): boolean => selectKeepAwake.get() === 1;

  const sleepPrevention = inhibitSleep && startSleepPrevention(context, inhibitSleep);
  sleepPrevention?.setEnabled(readKeepAwake());

  commands.registerRequest('desktop.listDirectories', ({ path }) =>
    listDirectories(path, context.environment),
  );
  commands.registerRequest('desktop.getSettings', () => ({ keepAwake: readKeepAwake() }));
  commands.registerTransaction('desktop.setSettings', ({ keepAwake }) => {
    updateKeepAwake.run(Number(keepAwake));
    storage.runAfterCommit(() => sleepPrevention?.setEnabled(keepAwake));
    return {};
  });
}
