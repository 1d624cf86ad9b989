import { useEffect } from 'react';
import { create } from 'zustand';
import type { Token } from './code-spans.ts';

type Tokenizer = (path: string, text: string) => Token[];

const useTokenizerStore = create<{ tokenizeLine: Tokenizer; isRequested: boolean }>(() => ({
  tokenizeLine: (_path, text) => [{ text, kind: 'plain' }],
  isRequested: false,
}));

function loadTokenizer(): void {
  if (useTokenizerStore.getState().isRequested) return;
  useTokenizerStore.setState({ isRequested: true });
  import('./tokenize-line.ts').then(
    ({ tokenizeLine }) => useTokenizerStore.setState({ tokenizeLine }),
    () => useTokenizerStore.setState({ isRequested: false }),
  );
}

/** Code is plain text until the grammars, which load on first use, have arrived. */
export function useTokenizer(): Tokenizer {
  useEffect(() => loadTokenizer(), []);
  return useTokenizerStore((state) => state.tokenizeLine);
}
