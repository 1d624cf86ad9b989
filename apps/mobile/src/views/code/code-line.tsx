import { MAX_DISPLAYED_LINE_LENGTH } from '@voice-coding/protocol';
import { memo, useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import {
  applyOpacity,
  createStyles,
  spacing,
  Touchable,
  typography,
} from '../../design-system/index.ts';
import { getCodeSpans } from './code-spans.ts';
import { findChangedRanges } from './find-changed-ranges.ts';
import { useTokenStyles } from './use-token-styles.ts';
import { useTokenizer } from './use-tokenizer.ts';

/** A line over the limit is generated code, whose start is enough to recognize it. */
const PREVIEW_LENGTH = 80;
const MIN_DIGIT_COUNT = 2;
const NO_BREAK_SPACE = '\u00A0';
const TAB = '    ';
const MARKERS = { context: NO_BREAK_SPACE, added: '+', removed: '−' };
const LINE_LABELS = { context: 'Line', added: 'Added line', removed: 'Removed line' };

export interface SourceLine {
  path: string;
  /** For a removed line, its number in the old file. */
  lineNumber: number;
  kind: 'context' | 'added' | 'removed';
  text: string;
}

interface CodeLineProps extends SourceLine {
  /** The width of the gutter, which the lines of one file share. */
  digitCount: number;
  /** Replaces `lineNumber` in the gutter, for the old side of an unchanged line. */
  gutterNumber?: number;
  /** The other side of a changed line. The words that differ from it are highlighted. */
  counterpartText?: string;
  onPress?: (line: SourceLine) => void;
}

function truncateLine(text: string): string {
  return text.length > MAX_DISPLAYED_LINE_LENGTH ? text.slice(0, PREVIEW_LENGTH) : text;
}

function splitIndent(text: string): { indent: string; code: string } {
  const code = text.replace(/^[ \t]+/, '');
  return { indent: text.slice(0, text.length - code.length), code };
}

/** Wraps at its own indentation instead of scrolling sideways, so that a narrow panel hides nothing. */
export const CodeLine = memo(function CodeLine({
  digitCount,
  gutterNumber,
  counterpartText,
  onPress,
  ...line
}: CodeLineProps): ReactNode {
  const { path, lineNumber, kind } = line;
  const styles = useStyles();
  const tokenStyles = useTokenStyles();
  const tokenizeLine = useTokenizer();
  // Holds the text instead of a flag, because the list reuses this component for other lines.
  const [expandedText, setExpandedText] = useState<string>();
  const text = expandedText === line.text ? line.text : truncateLine(line.text);
  const { indent, code } = splitIndent(text);
  const counterpart =
    kind === 'context' || counterpartText === undefined
      ? undefined
      : splitIndent(truncateLine(counterpartText));
  const changedRanges =
    kind !== 'context' && counterpart ? findChangedRanges(kind, code, counterpart.code) : [];
  const isReindented = counterpart?.code === code && counterpart.indent !== indent;
  const changedStyle = kind === 'added' ? styles.addedWords : styles.removedWords;

  const content = (
    <>
      <Text style={[styles.gutter, kind !== 'context' && styles.changedGutter]}>
        {String(gutterNumber ?? lineNumber).padStart(
          Math.max(digitCount, MIN_DIGIT_COUNT),
          NO_BREAK_SPACE,
        ) +
          NO_BREAK_SPACE +
          MARKERS[kind]}
      </Text>
      {indent !== '' && (
        <Text numberOfLines={1} style={[styles.indent, isReindented && changedStyle]}>
          {indent.replaceAll('\t', TAB).replaceAll(' ', NO_BREAK_SPACE)}
        </Text>
      )}
      <Text style={styles.code}>
        {getCodeSpans(tokenizeLine(path, code), changedRanges).map((span, index) => {
          const style = span.isChanged
            ? changedStyle
            : span.kind !== 'plain' && tokenStyles[span.kind];
          return style ? (
            <Text key={index} style={style}>
              {span.text}
            </Text>
          ) : (
            span.text
          );
        })}
        {text !== line.text && (
          <Text style={styles.notice}>
            {'\n… Long line truncated '}
            {/* The lines of an approval take no comments, and arrive complete. */}
            {!onPress && (
              <Text role="button" onPress={() => setExpandedText(line.text)} style={styles.link}>
                Show all
              </Text>
            )}
          </Text>
        )}
      </Text>
    </>
  );
  const lineStyle = [styles.line, kind !== 'context' && styles[kind]];
  if (!onPress) return <View style={lineStyle}>{content}</View>;
  return (
    <Touchable
      label={`${LINE_LABELS[kind]} ${gutterNumber ?? lineNumber}: ${text.trim()}`}
      accessibilityHint="Writes a comment to the agent"
      onPress={() => onPress(line)}
      style={lineStyle}
    >
      {content}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  line: {
    flexGrow: 1,
    minHeight: 0,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    outlineOffset: -2,
  },
  added: { backgroundColor: applyOpacity(colors.success, 0.12) },
  removed: { backgroundColor: applyOpacity(colors.danger, 0.12) },
  gutter: {
    ...typography.code,
    marginRight: spacing.sm,
    color: colors.textMuted,
    userSelect: 'none',
  },
  changedGutter: { color: colors.textSecondary },
  // The limit leaves room for deeply nested code. The color hides the ellipsis that it causes.
  indent: { ...typography.code, flexShrink: 0, maxWidth: '50%', color: 'transparent' },
  code: { ...typography.code, flex: 1, minWidth: 0, color: colors.text, writingDirection: 'ltr' },
  // Over the line's tint, these add up to 36%.
  addedWords: { backgroundColor: applyOpacity(colors.success, 0.27) },
  removedWords: { backgroundColor: applyOpacity(colors.danger, 0.27) },
  link: { color: colors.accent, textDecorationLine: 'underline' },
  notice: { color: colors.warning, fontWeight: '600' },
}));
