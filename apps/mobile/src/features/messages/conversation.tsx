import MessageSquare from 'lucide-react-native/icons/message-square';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Banner, EmptyState, LoadingState, spacing } from '../../design-system/index.ts';
import { openSystemBrowser } from '../../platform/system-browser.ts';
import { getErrorText, showErrorToast, useSessionScope } from '../../services/index.ts';
import { OpenLinkContext } from '../../views/markdown/inline-text.tsx';
import type { LinkTarget } from '../../views/markdown/link-target.ts';
import { openFile } from '../files/file-viewer-store.ts';
import { MessageList } from './message-list.tsx';

/** The session's messages, or the reason that there are none. */
export function Conversation(): ReactNode {
  const { host, sessionId } = useSessionScope();
  const history = host.stores.messages.getHistory(sessionId);
  // A layout effect sends the request one frame earlier.
  useLayoutEffect(() => host.stores.messages.openHistory(sessionId), [host, sessionId]);

  const hasMessages = useStore(history.store, ({ messages }) => messages.length > 0);
  const isSynchronized = useStore(history.store, (state) => state.isSynchronized);
  const error = useStore(history.store, (state) => (state.isSynchronized ? null : state.error));
  const isConnecting = useStore(host.connection, ({ status }) => status === 'connecting');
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

  function renderContent(): ReactNode {
    // The list reads its initial scroll position from the first page, when it mounts.
    if (hasRows) {
      return <MessageList key={String(hasMessages)} history={history} />;
    }
    if (isSynchronized) {
      const message = 'Say what you want done, or type it below.\nType / for commands.';
      return <EmptyState icon={MessageSquare} title="No messages yet" message={message} />;
    }
    if (!error || isConnecting) return <LoadingState label="Loading messages…" />;
    const message = 'Anything you send now is delivered as soon as your desktop is reachable.';
    return <EmptyState icon={WifiOff} title="Messages are on your desktop" message={message} />;
  }

  return (
    <OpenLinkContext value={openLink}>
      {error && error.code !== 'offline' && (
        <Banner
          tone="danger"
          message="Couldn’t load the messages"
          detail={getErrorText(error)}
          actions={[{ label: 'Try again', onPress: () => void history.synchronize() }]}
          style={styles.banner}
        />
      )}
      {renderContent()}
    </OpenLinkContext>
  );
}

const styles = StyleSheet.create({ banner: { margin: spacing.sm } });
