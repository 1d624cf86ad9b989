import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { useCommandQuery, useSessionScope } from '../../services/index.ts';
import { findPathMention, insertPath } from './path-mention.ts';

const SUGGESTION_COUNT = 12;

export interface PathCompletion {
  /** Empty unless the caret is in a mention. */
  paths: string[];
  activeIndex: number;
  selectPath: (path: string) => void;
  /** Returns whether the suggestions have used `key`. */
  handleKey: (key: string) => boolean;
  inputProps: Pick<TextInputProps, 'selection' | 'onSelectionChange'>;
}

/** Completes the `@` mention at the caret with the paths of the session's directory. */
export function usePathCompletion(text: string, setText: (text: string) => void): PathCompletion {
  const { host, sessionId } = useSessionScope();
  const [caretIndex, setCaretIndex] = useState<number | null>(null);
  /** The result of the latest completion, until the input reports a selection. */
  const [insertion, setInsertion] = useState<ReturnType<typeof insertPath> | null>(null);
  /** It applies only while the input has this `text`. */
  const [navigation, setNavigation] = useState({ text, activeIndex: 0, isDismissed: false });
  const { activeIndex, isDismissed } =
    navigation.text === text ? navigation : { activeIndex: 0, isDismissed: false };

  const mention =
    caretIndex === null || isDismissed
      ? null
      : findPathMention(text, Math.min(caretIndex, text.length));
  const query = mention?.query ?? '';
  const { data, isPlaceholderData, refetch } = useCommandQuery(
    host,
    'file.find',
    { sessionId, query, includesDirectories: true, limit: SUGGESTION_COUNT },
    { enabled: mention !== null, placeholderData: keepPreviousData, gcTime: 0 },
  );
  const omitQuery = (found: string[] = []): string[] =>
    found.filter((path) => path !== query || !path.endsWith('/'));
  const paths = mention ? omitQuery(data?.paths) : [];

  function selectPath(path: string | undefined): void {
    if (!mention || path === undefined) return;
    const result = insertPath(text, mention, path);
    setText(result.text);
    setCaretIndex(result.caretIndex);
    setInsertion(result);
  }

  /** The displayed paths can still belong to an earlier keystroke. */
  async function selectActivePath(): Promise<void> {
    const result = isPlaceholderData ? (await refetch({ cancelRefetch: false })).data : data;
    const hasTextChanged = host.drafts.texts.getState().get(sessionId) !== text;
    if (!hasTextChanged) selectPath(omitQuery(result?.paths)[activeIndex]);
  }

  function handleKey(key: string): boolean {
    if (paths.length === 0) return false;
    if (key === 'Enter' || key === 'Tab') {
      void selectActivePath();
    } else if (key === 'ArrowDown' || key === 'ArrowUp') {
      const offset = key === 'ArrowDown' ? 1 : paths.length - 1;
      setNavigation({ text, activeIndex: (activeIndex + offset) % paths.length, isDismissed });
    } else if (key === 'Escape') {
      setNavigation({ text, activeIndex, isDismissed: true });
    } else {
      return false;
    }
    return true;
  }

  return {
    paths,
    activeIndex,
    selectPath,
    handleKey,
    inputProps: {
      selection:
        insertion?.text === text
          ? { start: insertion.caretIndex, end: insertion.caretIndex }
          : undefined,
      onSelectionChange({ nativeEvent: { selection } }) {
        setInsertion(null);
        setCaretIndex(selection.start === selection.end ? selection.end : null);
      },
    },
  };
}
