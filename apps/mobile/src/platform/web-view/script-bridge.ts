import { pageDialogSchema, type PageDialog } from '@voice-coding/protocol';
import * as z from 'zod';

const messageSchema = z.union([
  z.object({ callId: z.int(), value: z.unknown() }),
  z.object({ dialog: pageDialogSchema.nullable() }),
]);

/**
 * Reports when a dialog of the main frame opens and closes. The web view shows it as a system
 * alert, for which the library has no event. A second injection changes nothing.
 */
export const DIALOG_REPORT_SCRIPT = `(() => {
  const marker = Symbol.for('voiceCoding.dialogCount');
  if (marker in window) return;
  window[marker] = 0;
  const report = (dialog) => window.ReactNativeWebView.postMessage(JSON.stringify({ dialog }));
  for (const kind of ['alert', 'confirm', 'prompt']) {
    const showDialog = window[kind];
    window[kind] = (...parameters) => {
      const [message = '', defaultText = ''] = parameters;
      report({ id: String(++window[marker]), kind, message: String(message), defaultText: String(defaultText) });
      try {
        return showDialog.apply(window, parameters);
      } finally {
        report(null);
      }
    };
  }
})(); true;`;

/** Gives `injectJavaScript` a return value. */
export interface ScriptBridge {
  evaluateScript: (expression: string) => Promise<unknown>;
  /** Takes whatever the page posts. A page can only answer a pending call or report a dialog. */
  handleMessage: (message: string) => void;
}

export function createScriptBridge(
  injectJavaScript: (script: string) => void,
  onDialogChange: (dialog: PageDialog | null) => void,
): ScriptBridge {
  const resolversByCallId = new Map<number, (value: unknown) => void>();
  let nextCallId = 0;

  return {
    evaluateScript: (expression) =>
      new Promise((resolve) => {
        const callId = nextCallId++;
        resolversByCallId.set(callId, resolve);
        // Android does not guarantee the injection before the content loads.
        injectJavaScript(
          `${DIALOG_REPORT_SCRIPT} Promise.resolve(${expression}).then((value) => window.ReactNativeWebView.postMessage(JSON.stringify({ callId: ${callId}, value }))); true;`,
        );
      }),
    handleMessage(json) {
      try {
        const message = messageSchema.parse(JSON.parse(json));
        if ('dialog' in message) {
          onDialogChange(message.dialog);
          return;
        }
        resolversByCallId.get(message.callId)?.(message.value);
        resolversByCallId.delete(message.callId);
      } catch {
        // The message is the page's own.
      }
    },
  };
}
