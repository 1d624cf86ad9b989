import * as z from 'zod';

const replySchema = z.object({ callId: z.int(), value: z.unknown() });

/** Gives `injectJavaScript` a return value. */
export interface ScriptBridge {
  evaluateScript: (expression: string) => Promise<unknown>;
  /** Takes whatever the page posts. All that a page can do with it is to answer a pending call. */
  handleMessage: (message: string) => void;
}

export function createScriptBridge(injectJavaScript: (script: string) => void): ScriptBridge {
  const resolversByCallId = new Map<number, (value: unknown) => void>();
  let nextCallId = 0;

  return {
    evaluateScript: (expression) =>
      new Promise((resolve) => {
        const callId = nextCallId++;
        resolversByCallId.set(callId, resolve);
        injectJavaScript(
          `window.ReactNativeWebView.postMessage(JSON.stringify({ callId: ${callId}, value: ${expression} })); true;`,
        );
      }),
    handleMessage(message) {
      try {
        const { callId, value } = replySchema.parse(JSON.parse(message));
        resolversByCallId.get(callId)?.(value);
        resolversByCallId.delete(callId);
      } catch {
        // The message is the page's own.
      }
    },
  };
}
