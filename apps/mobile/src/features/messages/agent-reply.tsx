import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design-system/index.ts';
import { useSessionScope, useThrottledStore } from '../../services/index.ts';
import { Markdown } from '../../views/markdown/markdown.tsx';
import { SearchMatch, type SearchFocus } from './search-match.tsx';
import type { MessageOfKind } from './work-steps.ts';

interface AgentReplyProps {
  /** Its text is outdated while it streams. */
  message: MessageOfKind<'reply'>;
  focus: SearchFocus | undefined;
}

export function AgentReply({ message, focus }: AgentReplyProps): ReactNode {
  const { host, sessionId } = useSessionScope();
  const isStreaming = !message.detail.isComplete;
  const streamedText = useThrottledStore(
    host.stores.messages.getHistory(sessionId).store,
    ({ messages }) => (isStreaming ? messages.findLast(({ id }) => id === message.id)?.text : null),
  );
  const search = focus && {
    terms: focus.terms,
    renderMatch: (block: ReactNode, offsetFraction: number) => (
      <SearchMatch focus={focus} offsetFraction={offsetFraction}>
        {block}
      </SearchMatch>
    ),
  };
  return (
    <View role="article" aria-label="Agent" style={styles.reply}>
      <Markdown text={streamedText ?? message.text} isStreaming={isStreaming} search={search} />
    </View>
  );
}

const styles = StyleSheet.create({ reply: { paddingVertical: spacing.xs } });
