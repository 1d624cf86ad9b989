import type { Approval } from '@voice-coding/protocol';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { spacing, Text } from '../../design-system/index.ts';
import { DiffView } from '../../views/diff/diff-view.tsx';
import { Markdown } from '../../views/markdown/markdown.tsx';
import { CommandDetails, VerbatimText } from './approval-details-command.tsx';
import { FileDetails } from './approval-details-files.tsx';
import { reviewPositionStore } from './review-position.ts';

/** The content of a `Sheet` that does not scroll itself. */
export function ApprovalDetails({ approval }: { approval: Approval }): ReactNode {
  const { id, diff } = approval;
  const reviewPosition = useStore(reviewPositionStore, (position) =>
    position?.approvalId === id ? position : null,
  );
  return (
    <>
      <ScrollView
        tabIndex={0}
        style={diff === '' ? styles.summary : styles.summaryAboveDiff}
        contentContainerStyle={styles.summaryContent}
      >
        <ActionDetails key={id} approval={approval} />
      </ScrollView>
      {diff !== '' && <DiffView diff={diff} focus={reviewPosition} />}
    </>
  );
}

function ActionDetails({ approval }: { approval: Approval }): ReactNode {
  const { action, title, command } = approval;
  switch (action.type) {
    case 'files':
      return <FileDetails approval={approval} />;
    case 'command':
      return <CommandDetails approval={approval} isComplete={action.parsedCommand.isComplete} />;
    case 'plan':
      return <Markdown text={action.markdown} isStreaming={false} />;
    case 'tool':
    case 'grant':
      return (
        <>
          <Text color="textSecondary">{title}</Text>
          {command !== null && <VerbatimText text={command} />}
        </>
      );
  }
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0 },
  summaryAboveDiff: { flexGrow: 0, flexShrink: 0, maxHeight: 180 },
  summaryContent: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
