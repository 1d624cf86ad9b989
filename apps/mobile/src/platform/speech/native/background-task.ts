import type { Dispose } from '@voice-coding/protocol';
import { requireNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

/** As in `BackgroundTaskModule.kt`. */
const TASK_KEY = 'MediaSession';

/** Android only. The returned function keeps timers and the processor running until disposed. */
export function createBackgroundTaskRunner(): () => Dispose {
  const taskModule = requireNativeModule<{ start: () => void }>('BackgroundTask');
  let taskEnd = Promise.resolve();
  AppRegistry.registerHeadlessTask(TASK_KEY, () => () => taskEnd);

  return () => {
    let endTask: Dispose;
    taskEnd = new Promise((resolve) => (endTask = resolve));
    try {
      taskModule.start();
    } catch (error) {
      // Android refuses if the app has just left the foreground.
      console.error('BackgroundTask.start failed', error);
    }
    return () => endTask();
  };
}
