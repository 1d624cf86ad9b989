import type { Dispose } from '@voice-coding/protocol';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

export function keepScreenAwake(): Dispose {
  const tag = `voice-${++lockCount}`;
  // Android refuses the lock while the app has no activity; listening works without it.
  const ignoreRefusal = (): void => undefined;
  const activation = activateKeepAwakeAsync(tag).catch(ignoreRefusal);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
}
