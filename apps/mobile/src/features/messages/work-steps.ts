import type { Message, MessageDetail } from '@voice-coding/protocol';

export type MessageOfKind<Kind extends MessageDetail['kind']> = Message & {
  detail: Extract<MessageDetail, { kind: Kind }>;
};

/** One row of an agent's work: a reply, a tool call with its approval, or an approval without a call. */
export interface Step {
  message: Message;
  /** For an approval without a call, `message` itself. */
  approval?: MessageOfKind<'approval'>;
}

/** `cancelled`: the approval expired, so the call did not run. `stopped`: the user stopped its run. */
export type StepOutcome =
  'waiting' | 'running' | 'completed' | 'failed' | 'stopped' | 'rejected' | 'cancelled';

const APPROVAL_OUTCOMES = {
  pending: 'waiting',
  approved: undefined,
  rejected: 'rejected',
  expired: 'cancelled',
} as const;

export function hasKind<Kind extends MessageDetail['kind']>(
  message: Message,
  kind: Kind,
): message is MessageOfKind<Kind> {
  return message.detail.kind === kind;
}

/** The approval wins, because agents report a call that was not allowed as failed. */
export function getOutcome({ message: { detail }, approval }: Step): StepOutcome {
  const approvalOutcome = approval && APPROVAL_OUTCOMES[approval.detail.state];
  if (approvalOutcome) return approvalOutcome;
  if (detail.kind !== 'toolCall') return 'completed';
  return detail.wasStopped ? 'stopped' : detail.status;
}

/** The steps that did not succeed, except each failure that a later run of the same call superseded. */
export function listUnresolvedSteps(steps: readonly Step[]): Step[] {
  const latestRunsByTitle = new Map(
    steps
      .filter((step) => hasKind(step.message, 'toolCall'))
      .filter((step) => ['completed', 'failed'].includes(getOutcome(step)))
      .map((step) => [step.message.text, step]),
  );
  return steps.filter((step) => {
    const outcome = getOutcome(step);
    if (outcome === 'failed') return latestRunsByTitle.get(step.message.text) === step;
    return outcome !== 'completed';
  });
}

const FILE_TOOL_KINDS = new Set(['read', 'edit', 'delete', 'move']);

/** The files that the call reads or changes. Only its approval lists more than the first. */
export function listPaths({ message: { detail }, approval }: Step): string[] {
  if (detail.kind !== 'toolCall' || !FILE_TOOL_KINDS.has(detail.toolKind)) return [];
  const paths = approval?.detail.files?.map(({ path }) => path);
  return paths ?? (detail.filePath === null ? [] : [detail.filePath]);
}
