import { memo, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, Divider, spacing, Text } from '../../design-system/index.ts';
import { CodeBlock } from './code-block.tsx';
import { InlineText } from './inline-text.tsx';
import { createIncrementalParser, type MarkdownBlock } from './markdown-blocks.ts';
import { MarkdownTable } from './markdown-table.tsx';

/** `text` may only grow. Give the component a new `key` for another text. */
export function Markdown({ text }: { text: string }): ReactNode {
  const [parseBlocks] = useState(createIncrementalParser);
  const blocks = useMemo(() => parseBlocks(text), [parseBlocks, text]);
  return <BlockList blocks={blocks} />;
}

function BlockList({ blocks }: { blocks: readonly MarkdownBlock[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </View>
  );
}

const Block = memo(function Block({ block }: { block: MarkdownBlock }): ReactNode {
  const styles = useStyles();
  switch (block.kind) {
    case 'paragraph':
      return <InlineText spans={block.spans} />;
    case 'heading':
      return (
        <InlineText
          role="heading"
          aria-level={2}
          spans={block.spans}
          variant={block.level === 1 ? 'heading' : 'body'}
          isBold
        />
      );
    case 'code':
      return <CodeBlock text={block.text} language={block.language} />;
    case 'table':
      return <MarkdownTable rows={block.rows} />;
    case 'rule':
      return <Divider />;
    case 'quote':
      return (
        <View style={styles.quote}>
          <BlockList blocks={block.blocks} />
        </View>
      );
    case 'listItem':
      return (
        <View style={styles.listItem}>
          <Text color="textMuted" isCentered style={styles.marker}>
            {block.ordinal === null ? '•' : `${block.ordinal}.`}
          </Text>
          <BlockList blocks={block.blocks} />
        </View>
      );
  }
});

const useStyles = createStyles(({ colors }) => ({
  blocks: { flexShrink: 1, gap: spacing.sm },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 2, borderColor: colors.border },
  listItem: { flexDirection: 'row', gap: spacing.xs },
  marker: { flexShrink: 0, minWidth: spacing.lg },
}));
