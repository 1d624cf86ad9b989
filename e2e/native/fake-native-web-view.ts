import { createElement, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

const METHOD_NAMES = ['goBack', 'goForward', 'reload', 'injectJavaScript'];

/** Loads nothing. Its host element has the props that it received, and its method calls as `calls`. */
export function WebView({ ref, ...props }: { ref: Ref<object> }): ReactNode {
  const [calls] = useState<string[]>([]);
  useImperativeHandle(
    ref,
    () =>
      Object.fromEntries(
        METHOD_NAMES.map((name) => [name, (script?: string) => calls.push(script ?? name)]),
      ),
    [calls],
  );
  return createElement('WebView', { ...props, calls, testID: 'web-view' });
}
