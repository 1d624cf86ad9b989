// Runs Playwright, whose import would block the main thread's event loop for several hundred
// milliseconds. Each message is the port of a new view, or `null` to close Chromium.
import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import { launchChromium, type ChromiumOptions } from './launch-chromium.ts';
import { serveView } from './serve-view.ts';
import { runInBackground } from './run-in-background.ts';

const context = await launchChromium(workerData as ChromiumOptions);

/** Ends only this thread, which closes the ports of its views. */
function exitThread(): never {
  process.exit();
}

context.once('close', exitThread);
context.on('dialog', (dialog) => {
  // A window that has not loaded a document yet belongs to no view, and would block its opener.
  if (!dialog.page()) runInBackground(dialog.dismiss());
});

parentPort?.on('message', (port: MessagePort | null) => {
  if (port) serveView(context, port).catch(() => port.close());
  // The `close` event precedes the end of the process, which still writes its profile.
  else void context.off('close', exitThread).close().finally(exitThread);
});
parentPort?.postMessage('launched');
