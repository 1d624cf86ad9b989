import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card, spacing, Text, Touchable } from '../../design-system/index.ts';
import { useControls } from '../controls/use-controls.ts';

const CLEAR_COMMAND = { name: 'clear', description: 'Start a fresh context and keep the history' };

interface SlashSuggestionsProps {
  draft: string;
  onSelect: (draft: string) => void;
}

export function SlashSuggestions({ draft, onSelect }: SlashSuggestionsProps): ReactNode {
  const agentCommands = useControls()?.slashCommands ?? [];
  const query = /^\/(\S*)$/.exec(draft)?.[1]?.toLowerCase();
  if (query === undefined) return null;

  const commands = [
    CLEAR_COMMAND,
    ...agentCommands.filter(({ name }) => name !== CLEAR_COMMAND.name),
  ].filter(({ name }) => name.toLowerCase().includes(query));
  if (commands.length === 0) return null;
  return (
    <Card role="group" aria-label="Commands">
      <ScrollView keyboardShouldPersistTaps="always" nestedScrollEnabled style={styles.scroller}>
        {commands.map(({ name, description }) => (
          <Touchable
            key={name}
            label={`/${name}, ${description}`}
            onPress={() => onSelect(`/${name} `)}
            style={styles.command}
          >
            <Text variant="code" isBold numberOfLines={1}>
              /{name}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {description}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  scroller: { maxHeight: 156 },
  command: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, outlineOffset: -2 },
});
