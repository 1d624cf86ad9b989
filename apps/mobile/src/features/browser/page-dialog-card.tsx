import type { PageDialog } from '@voice-coding/protocol';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  applyOpacity,
  Button,
  ButtonRow,
  Card,
  createStyles,
  scaleWithFontSize,
  spacing,
  Text,
  TextField,
} from '../../design-system/index.ts';
import { useCommand, useIsConnected, useSessionScope } from '../../services/index.ts';

const LABELS: Record<PageDialog['kind'], { title: string; accept: string; dismiss?: string }> = {
  alert: { title: 'The page says', accept: 'OK' },
  confirm: { title: 'The page asks', accept: 'OK', dismiss: 'Cancel' },
  prompt: { title: 'The page asks', accept: 'OK', dismiss: 'Cancel' },
  beforeunload: { title: 'Leave this page?', accept: 'Leave', dismiss: 'Stay' },
};

/**
 * A dialog of the desktop's page. It is no sheet, so that a page can neither pose as the app nor
 * block it, and it takes no focus, so that a key meant for the page answers nothing.
 */
export function PageDialogCard({ dialog }: { dialog: PageDialog }): ReactNode {
  const styles = useStyles();
  const { host, sessionId } = useSessionScope();
  const isConnected = useIsConnected(host);
  // `defaultText` can be truncated, so only an edited text is sent.
  const [text, setText] = useState<string>();
  const run = useCommand(host, 'browser.run');
  const isDisabled = !isConnected || run.isPending;
  const labels = LABELS[dialog.kind];
  const message =
    dialog.kind === 'beforeunload' ? 'Changes that you made may not be saved.' : dialog.message;

  function answerDialog(accept: boolean): void {
    if (isDisabled) return;
    run.mutate({ sessionId, action: { name: 'answerDialog', dialogId: dialog.id, accept, text } });
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      contentContainerStyle={styles.content}
    >
      <Card role="group" aria-label={labels.title} style={styles.card}>
        <View role="alert" style={styles.message}>
          <Text variant="label" color="textSecondary" isBold>
            {labels.title}
          </Text>
          <ScrollView nestedScrollEnabled tabIndex={0}>
            <Text selectable>{message}</Text>
          </ScrollView>
        </View>
        <View style={styles.controls}>
          {dialog.kind === 'prompt' && (
            <TextField
              label="Answer for the page"
              isLabelHidden
              autoCapitalize="none"
              value={text ?? dialog.defaultText}
              onChangeText={setText}
              onSubmitEditing={() => answerDialog(true)}
              containerStyle={styles.field}
            />
          )}
          <View style={styles.buttons}>
            <ButtonRow>
              {labels.dismiss && (
                <Button
                  label={labels.dismiss}
                  disabled={isDisabled}
                  onPress={() => answerDialog(false)}
                />
              )}
              <Button
                label={labels.accept}
                variant="primary"
                disabled={isDisabled}
                onPress={() => answerDialog(true)}
              />
            </ButtonRow>
          </View>
        </View>
      </Card>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: applyOpacity(colors.background, 0.7) },
  // The message scrolls, so that the buttons stay in view. Below `minHeight`, the card scrolls too.
  content: {
    height: '100%',
    minHeight: scaleWithFontSize(200, 2),
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
  },
  card: { flexShrink: 1, gap: spacing.md, width: '100%', maxWidth: 720, padding: spacing.md },
  message: { flexShrink: 1, gap: spacing.xs },
  // One row in a wide panel, which can be as low as a phone in landscape.
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  field: { flexGrow: 100, flexShrink: 1, flexBasis: 200 },
  buttons: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
}));
