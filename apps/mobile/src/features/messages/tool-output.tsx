import { subscribeToToolOutput, type ToolOutputState } from '@voice-coding/client';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, Text } from '../../design-system/index.ts';
import { getErrorText, useSessionScope } from '../../services/index.ts';
import { CodeBlock } from '../../views/markdown/code-block.tsx';

interface ToolOutputProps {
  messageId: string;
  /** Replaces an empty output. */
  emptyText: string | null;
}

/** The output of one tool call, which is transferred only while this is mounted. */
export function ToolOutput({ messageId, emptyText }: ToolOutputProps): ReactNode {
  const { host, sessionId } = useSessionScope();
  const [state, setState] = useState<ToolOutputState>();
  useEffect(
    () => subscribeToToolOutput(host.channel, { sessionId, messageId }, setState),
    [host, sessionId, messageId],
  );

  if (!state) return <Caption text="Loading output…" />;
  if ('error' in state) {
    const isOffline = state.error.code === 'offline';
    const offlineText = 'The output loads when your desktop is reachable.';
    return <Caption text={isOffline ? offlineText : getErrorText(state.error)} />;
  }
  if (state.output !== '') return <CodeBlock text={state.output} />;
  return emptyText !== null && <Caption text={emptyText} />;
}

function Caption({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="textMuted" style={styles.caption}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { paddingLeft: spacing.xl },
});
