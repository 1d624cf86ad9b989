import type { Host } from '@voice-coding/client';
import type { Session, Turn } from '@voice-coding/protocol';
import { getReadoutSentences, type PresentedRequest } from '@voice-coding/voice';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createStyles, radius, spacing, Text } from '../../design-system/index.ts';
import { useIsConnected, useItems, useVoiceStatus } from '../../services/index.ts';
import { formatFileCount } from '../../views/files/file-names.ts';
import { useIsLastTurnUndone } from '../checkpoints/use-checkpoints.ts';
import { getSessionIndicator } from '../sessions/session-status.ts';
import { summarizeApproval, summarizeQuestion } from '../sessions/summarize-request.ts';

const MAX_RESULT_SENTENCE_COUNT = 2;

function describeRequest(request: PresentedRequest): string {
  return request.kind === 'question'
    ? summarizeQuestion(request.question)
    : summarizeApproval(request.approval);
}

function describeResult({ state, summary }: Turn): string {
  if (state === 'cancelled') return 'The agent was stopped.';
  return getReadoutSentences(summary ?? '')
    .slice(0, MAX_RESULT_SENTENCE_COUNT)
    .join(' ');
}

interface SessionSummaryProps {
  host: Host;
  session: Session;
}

/** The session's status with its open request, else the plan's current step, else the last result. */
export function SessionSummary({ host, session }: SessionSummaryProps): ReactNode {
  const styles = useStyles();
  const { label, color } = getSessionIndicator(session, useItems(host.stores.questions));
  const isConnected = useIsConnected(host);
  const requestText = useVoiceStatus(({ request }) => request && describeRequest(request));
  const isUndone = useIsLastTurnUndone(host, session.id);
  const endedTurn = useStore(host.stores.turns, (turns) => {
    const turn = turns.get(session.id);
    return turn?.state === 'running' || isUndone ? undefined : turn;
  });
  const stepText = useStore(
    host.stores.controls,
    (controls) =>
      controls.get(session.id)?.plan.find((step) => step.status === 'in_progress')?.text,
  );
  const resultText = useMemo(
    () => (isUndone ? 'The last changes were undone.' : endedTurn && describeResult(endedTurn)),
    [endedTurn, isUndone],
  );
  const text = requestText ?? (session.status === 'running' ? stepText : resultText);
  const fileCount = endedTurn?.changes?.fileCount ?? 0;
  const failedCommand = endedTurn?.failedCommands[0];

  return (
    <View role="group" aria-label="Summary" style={styles.summary}>
      <View style={styles.header}>
        <Text isBold color={isConnected ? color : 'textSecondary'}>
          {isConnected ? label : `Last known: ${label}`}
        </Text>
        {fileCount > 0 && <Text color="textSecondary">{formatFileCount(fileCount)} changed</Text>}
      </View>
      {Boolean(text) && (
        <Text variant="heading" numberOfLines={5} style={styles.text}>
          {text}
        </Text>
      )}
      {Boolean(endedTurn?.notice) && <Text color="warning">{endedTurn?.notice}</Text>}
      {failedCommand !== undefined && (
        <Text color="danger" numberOfLines={2}>
          Failed: {failedCommand}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { fontWeight: '400' },
}));
