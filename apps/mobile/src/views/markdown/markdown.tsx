import { memo, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, Divider, spacing, Text } from '../../design-system/index.ts';
import { CodeBlock } from './code-block.tsx';
import { findMatchingBlock } from './find-match.ts';
import { InlineText } from './inline-text.tsx';
import { createIncrementalParser, type MarkdownBlock } from './markdown-blocks.ts';
import { MarkdownTable } from './markdown-table.tsx';

/** A chunk renders and lays out only the last group of a long reply. */
const BLOCKS_PER_GROUP = 32;

interface MarkdownProps {
  text: string;
  isStreaming: boolean;
  /** `renderMatch` wraps the block that best matches `terms`. See `TextMatch` for `offsetFraction`. */
  search?: {
    terms: readonly string[];
    renderMatch: (block: ReactNode, offsetFraction: number) => ReactNode;
  };
}

/** `text` may only grow. Give the component a new `key` for another text. */
export function Markdown({ text, isStreaming, search }: MarkdownProps): ReactNode {
  const styles = useStyles();
  const [parseBlocks] = useState(createIncrementalParser);
  const blocks = useMemo(() => parseBlocks(text, isStreaming), [parseBlocks, text, isStreaming]);
  const match = search && findMatchingBlock(blocks, search.terms);
  return (
    <View style={styles.blocks}>
      <BlockGroups blocks={blocks.slice(0, match?.index)} />
      {match && search.renderMatch(<Block block={match.block} />, match.offsetFraction)}
      {match && <BlockGroups blocks={blocks.slice(match.index + 1)} />}
    </View>
  );
}

function BlockGroups({ blocks }: { blocks: readonly MarkdownBlock[] }): ReactNode {
  return Array.from({ length: Math.ceil(blocks.length / BLOCKS_PER_GROUP) }, (_, index) => (
    <BlockGroup
      key={index}
      blocks={blocks.slice(index * BLOCKS_PER_GROUP, (index + 1) * BLOCKS_PER_GROUP)}
    />
  ));
}

const BlockGroup = memo(
  BlockList,
  (previous, next) =>
    previous.blocks.length === next.blocks.length &&
    previous.blocks.every((block, index) => block === next.blocks[index]),
);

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
