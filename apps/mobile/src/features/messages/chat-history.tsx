import MessageSquare from 'lucide-react-native/icons/message-square';
import { useCallback, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../design-system/index.ts';
import { openSystemBrowser } from '../../platform/system-browser.ts';
import { showErrorToast, useSessionScope } from '../../services/index.ts';
import { OpenLinkContext } from '../../views/markdown/inline-text.tsx';
import type { LinkTarget } from '../../views/markdown/link-target.ts';
import { RefreshErrorBanner } from '../connection/refresh-error-banner.tsx';
import { ScreenState } from '../connection/screen-state.tsx';
import { openFile } from '../files/file-viewer-store.ts';
import { MessageList } from './message-list.tsx';

const EMPTY_STATE = {
  icon: MessageSquare,
  title: 'No messages yet',
  message: 'Say what you want done, or type it below.\nType / for commands.',
};

/** The session's messages, or the reason that there are none. */
export function ChatHistory(): ReactNode {
  const { host, sessionId } = useSessionScope();
  const history = host.stores.messages.getHistory(sessionId);
  // A layout effect sends the request one frame earlier.
  useLayoutEffect(() => host.stores.messages.openHistory(sessionId), [host, sessionId]);

  const hasMessages = useStore(history.store, ({ messages }) => messages.length > 0);
  const isSynchronized = useStore(history.store, (state) => state.isSynchronized);
  const error = useStore(history.store, (state) => (state.isSynchronized ? null : state.error));
  const hasRows = useStore(
    host.outbox.entries,
    (entries) => hasMessages || entries.some((entry) => entry.sessionId === sessionId),
  );

  const openLink = useCallback(
    (target: LinkTarget) => {
      if (target.kind === 'url') openSystemBrowser(target.url).catch(showErrorToast);
      else openFile({ sessionId, path: target.path, lineNumber: target.lineNumber });
    },
    [sessionId],
  );

  const query = { isSuccess: isSynchronized, error, refetch: history.synchronize };
  if (!hasRows) {
    return (
      <ScreenState
        host={host}
        query={query}
        loadingLabel="Loading messages…"
        errorTitle="Couldn’t load the messages"
        empty={EMPTY_STATE}
      />
    );
  }
  return (
    <OpenLinkContext value={openLink}>
      <RefreshErrorBanner query={query} style={styles.banner} />
      {/* `jumpTo` empties the history, and the list reads its initial position when it mounts. */}
      <MessageList key={String(hasMessages)} history={history} />
    </OpenLinkContext>
  );
}

const styles = StyleSheet.create({ banner: { margin: spacing.sm } });
