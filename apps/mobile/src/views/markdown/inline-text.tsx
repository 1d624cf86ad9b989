import { createContext, use, type ComponentProps, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import {
  applyOpacity,
  createStyles,
  MONOSPACE_FONT_FAMILY,
  Text,
  typography,
} from '../../design-system/index.ts';
import type { LinkTarget } from './link-target.ts';
import type { MarkdownSpan } from './markdown-spans.ts';

export const OpenLinkContext = createContext<((target: LinkTarget) => void) | null>(null);

interface InlineTextProps extends ComponentProps<typeof Text> {
  spans: readonly MarkdownSpan[];
}

export function InlineText({ spans, ...textProps }: InlineTextProps): ReactNode {
  const styles = useStyles();
  const openLink = use(OpenLinkContext);
  return (
    <Text selectable {...textProps}>
      {spans.map(({ text, marks, target }, index) =>
        marks.length === 0 && !target ? (
          text
        ) : (
          <NativeText
            key={index}
            {...(target && openLink && createLinkProps(() => openLink(target)))}
            style={[marks.map((mark) => styles[mark]), target && styles.link]}
          >
            {text}
          </NativeText>
        ),
      )}
    </Text>
  );
}

function createLinkProps(onPress: () => void): object {
  // Browsers activate a link with Enter only when it has an `href`.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    onPress();
  }
  return { role: 'link', onPress, onKeyDown };
}

const useStyles = createStyles(({ colors }) => ({
  strong: { fontWeight: '600' },
  em: { fontStyle: 'italic' },
  s: { textDecorationLine: 'line-through' },
  code: {
    borderRadius: 3,
    backgroundColor: applyOpacity(colors.textMuted, 0.14),
    fontFamily: MONOSPACE_FONT_FAMILY,
    fontSize: typography.label.fontSize,
  },
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
