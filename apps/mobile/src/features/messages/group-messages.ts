import type { Message } from '@voice-coding/protocol';
import {
  getOutcome,
  hasKind,
  listUnresolvedSteps,
  type MessageOfKind,
  type Step,
} from './work-steps.ts';

/** A summary that replaced a single call would save no row. */
const MIN_GROUP_CALL_COUNT = 2;

/** `position` never decreases from one row to the next. `key` survives changes of the other rows. */
export type Row = { key: string; position: number } & (
  | ({ type: 'step'; isNested: boolean } & Step)
  | ({ type: 'group' } & Group)
  /** The checkpoints that end at `position`. */
  | { type: 'changes' }
);

export interface Group {
  steps: readonly Step[];
  /** Those of `steps` that did not succeed and were not run again. */
  unresolvedSteps: readonly Step[];
  isExpanded: boolean;
  /** It can continue beyond the loaded messages. */
  isPartial: boolean;
}

export interface GroupingInput {
  messages: readonly Message[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** The `lastPosition` of each checkpoint. */
  checkpointPositions: ReadonlySet<number>;
  /** The `firstPosition` of the latest turn, which need not start with a prompt. */
  latestTurnPosition: number | undefined;
  /** The work from this position on is shown as in progress. */
  runningPosition: number;
  /** A group is expanded if it contains one of these. */
  expandedPositions: ReadonlySet<number>;
  /** The calls whose output the user has opened. They stay visible below a collapsed group. */
  openedCallIds: ReadonlySet<string>;
}

/** The agent's consecutive steps, with no prompt, notice or end of a turn between them. */
interface Segment {
  steps: Step[];
  unresolvedSteps: Step[];
  isCutAtStart: boolean;
  isCutAtEnd: boolean;
}

const isReply = ({ message }: Step): boolean => hasKind(message, 'reply');
const isUnfinished = (step: Step): boolean => ['waiting', 'running'].includes(getOutcome(step));

export function listPositions({ message, approval }: Step): number[] {
  return approval ? [message.position, approval.position] : [message.position];
}

function createStepRow(step: Step, isNested = false): Row {
  const { id: key, position } = step.message;
  return { type: 'step', key, position, isNested, ...step };
}

/** Collapses `steps`, a slice of `segment`, to a summary. Unfinished calls and `featuredStep` stay below it. */
function collapseSteps(
  steps: Step[],
  segment: Segment,
  { runningPosition, expandedPositions, openedCallIds }: GroupingInput,
  featuredStep: Step | undefined,
): Row[] {
  const [firstStep, lastStep] = [steps[0], steps.at(-1)];
  if (!firstStep || !lastStep) return [];
  const canGrowAtStart = segment.isCutAtStart && firstStep === segment.steps[0];
  const canGrowAtEnd =
    lastStep === segment.steps.at(-1) &&
    (segment.isCutAtEnd || lastStep.message.position >= runningPosition);
  // The first row anchors the scroll position while an older page loads, so it must keep its key.
  const callCount = steps.filter((step) => !isReply(step)).length;
  if (callCount < (canGrowAtStart ? 1 : MIN_GROUP_CALL_COUNT))
    return steps.map((step) => createStepRow(step));
  const key = `group-${(canGrowAtEnd ? firstStep : lastStep).message.id}`;
  const { position } = firstStep.message;
  const unresolvedSteps = steps.filter((step) => segment.unresolvedSteps.includes(step));
  const isExpanded = steps.flatMap(listPositions).some((item) => expandedPositions.has(item));
  const isPartial = segment.isCutAtEnd || canGrowAtStart;
  const visibleSteps = steps.filter(
    (step) =>
      isExpanded ||
      isUnfinished(step) ||
      openedCallIds.has(step.message.id) ||
      step === featuredStep,
  );
  return [
    { type: 'group', key, position, steps, unresolvedSteps, isExpanded, isPartial },
    ...visibleSteps.map((step) => createStepRow(step, true)),
  ];
}

/** Every reply stays. Each run of calls collapses, except for the latest call. */
function groupRunningWork(segment: Segment, input: GroupingInput): Row[] {
  const runs: Step[][] = [];
  for (const step of segment.steps) {
    const run = runs.at(-1);
    if (run && !isReply(step) && !run.some(isReply)) run.push(step);
    else runs.push([step]);
  }
  return runs.flatMap((run) => collapseSteps(run, segment, input, segment.steps.at(-1)));
}

/** The last run of replies stays. All before it collapses, and so do any calls after it. */
function groupFinishedWork(segment: Segment, input: GroupingInput): Row[] {
  const { steps } = segment;
  const replyEnd = steps.findLastIndex(isReply) + 1;
  const replyStart = steps.slice(0, replyEnd).findLastIndex((step) => !isReply(step)) + 1;
  const unresolvedStep = segment.unresolvedSteps.at(-1);
  return [
    ...collapseSteps(steps.slice(0, replyStart), segment, input, unresolvedStep),
    ...steps.slice(replyStart, replyEnd).map((step) => createStepRow(step)),
    ...collapseSteps(steps.slice(replyEnd), segment, input, unresolvedStep),
  ];
}

/** Returns the latest approval of each loaded tool call, by the call's id. */
function indexApprovals(messages: readonly Message[]): Map<string, MessageOfKind<'approval'>> {
  const messageIds = new Set(messages.map(({ id }) => id));
  const approvals = new Map<string, MessageOfKind<'approval'>>();
  for (const message of messages.filter((item) => hasKind(item, 'approval'))) {
    const { toolCallId } = message.detail;
    if (toolCallId !== undefined && messageIds.has(toolCallId)) approvals.set(toolCallId, message);
  }
  return approvals;
}

/** Turns a window of messages into the rows of the chat. */
export function groupMessages(input: GroupingInput): Row[] {
  const approvals = indexApprovals(input.messages);
  const mergedApprovals = new Set<Message>(approvals.values());
  const rows: Row[] = [];
  let steps: Step[] = [];
  let isCutAtStart = input.hasOlder;

  function endSegment(isCutAtEnd = false): void {
    const segment = {
      steps,
      unresolvedSteps: listUnresolvedSteps(steps),
      isCutAtStart,
      isCutAtEnd,
    };
    const isRunning = steps.some(({ message }) => message.position >= input.runningPosition);
    rows.push(...(isRunning ? groupRunningWork : groupFinishedWork)(segment, input));
    steps = [];
    isCutAtStart = false;
  }

  for (const message of input.messages) {
    const { id, position, text } = message;
    if (position === input.latestTurnPosition) endSegment();
    if (hasKind(message, 'prompt') || hasKind(message, 'notice')) {
      endSegment();
      rows.push(createStepRow({ message }));
    } else if (hasKind(message, 'approval')) {
      if (!mergedApprovals.has(message)) steps.push({ message, approval: message });
    } else if (hasKind(message, 'toolCall') || /\S/.test(text)) {
      steps.push({ message, approval: approvals.get(id) });
    }
    if (input.checkpointPositions.has(position)) {
      endSegment();
      rows.push({ type: 'changes', key: `changes-${position}`, position });
    }
  }
  endSegment(input.hasNewer);
  return rows;
}
