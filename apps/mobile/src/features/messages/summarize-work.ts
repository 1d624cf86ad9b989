import { splitPath } from '../../views/files/file-names.ts';
import type { Group } from './group-messages.ts';
import { getOutcome, listPaths, type Step } from './work-steps.ts';

interface WorkSummary {
  /** Such as "Read 9 files, edited 4, ran 2 commands". */
  text: string;
  /** Such as "1 failed, 2 rejected", or empty. */
  problemText: string;
}

const ACTIONS = [
  { toolKinds: ['read'], verb: 'read', nouns: ['file', 'files'] },
  { toolKinds: ['edit', 'move'], verb: 'edited', nouns: ['file', 'files'] },
  { toolKinds: ['delete'], verb: 'deleted', nouns: ['file', 'files'] },
  { toolKinds: ['execute'], verb: 'ran', nouns: ['command', 'commands'] },
  { toolKinds: ['search'], verb: 'ran', nouns: ['search', 'searches'] },
  { toolKinds: ['fetch'], verb: 'fetched', nouns: ['page', 'pages'] },
];
const OTHER_ACTION = { toolKinds: [], verb: 'used', nouns: ['tool', 'tools'] };
const PROBLEM_OUTCOMES = ['failed', 'rejected', 'cancelled'] as const;

type Action = (typeof ACTIONS)[number];

/** A command that failed or was stopped still ran. Any other call counts only if it completed. */
function findPerformedAction(step: Step): Action | undefined {
  const { detail } = step.message;
  if (detail.kind !== 'toolCall') return undefined;
  const outcome = getOutcome(step);
  const hasRun = detail.toolKind === 'execute' && ['failed', 'stopped'].includes(outcome);
  if (outcome !== 'completed' && !hasRun) return undefined;
  return ACTIONS.find(({ toolKinds }) => toolKinds.includes(detail.toolKind)) ?? OTHER_ACTION;
}

interface Tally extends Action {
  /** Each file counts once, however many calls name it. */
  count: number;
  /** Set if the action has one subject, which is a file. */
  onlyPath: string | undefined;
}

function tallyAction(action: Action, steps: readonly Step[]): Tally {
  const pathLists = steps.filter((step) => findPerformedAction(step) === action).map(listPaths);
  const paths = [...new Set(pathLists.flat())];
  const count = paths.length + pathLists.filter(({ length }) => length === 0).length;
  return { ...action, count, onlyPath: count === 1 ? paths[0] : undefined };
}

function describeSubjects({ nouns, count, onlyPath }: Tally, previous: Tally | undefined): string {
  if (onlyPath !== undefined)
    return onlyPath === previous?.onlyPath ? 'it' : splitPath(onlyPath).fileName;
  const repeatsNoun = previous?.onlyPath === undefined && nouns[0] === previous?.nouns[0];
  return repeatsNoun ? String(count) : `${count} ${nouns[count === 1 ? 0 : 1]}`;
}

function describeActions(steps: readonly Step[]): string {
  const tallies = [...ACTIONS, OTHER_ACTION]
    .map((action) => tallyAction(action, steps))
    .filter(({ count }) => count > 0);
  const phrases = tallies.map((tally, index) => {
    const previous = tallies[index - 1];
    const subjects = describeSubjects(tally, previous);
    return tally.verb === previous?.verb ? subjects : `${tally.verb} ${subjects}`;
  });
  return phrases.join(', ').replace(/^./, (letter) => letter.toUpperCase());
}

export function summarizeWork({ steps, unresolvedSteps }: Group): WorkSummary {
  const outcomes = unresolvedSteps.map(getOutcome);
  const problems = PROBLEM_OUTCOMES.flatMap((outcome) => {
    const { length } = outcomes.filter((item) => item === outcome);
    return length > 0 ? `${length} ${outcome}` : [];
  });
  return {
    text: describeActions(steps) || (steps.length === 1 ? '1 step' : `${steps.length} steps`),
    problemText: problems.join(', '),
  };
}
