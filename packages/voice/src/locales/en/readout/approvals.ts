import type { ApprovalFile } from '@voice-coding/protocol';
import { capitalize, formatCount, formatList } from '../format.ts';

const WARNINGS: Record<NonNullable<ApprovalFile['warning']>, string> = {
  outsideProject: 'is outside the project',
  gitDirectory: 'is inside the dot git directory',
  agentSettings: "is part of an agent's settings",
};

/** An `action` is a clause in the imperative, such as "delete a.ts". */
export const APPROVAL_PHRASES = {
  request: (sessionLabel: string | null, action: string): string =>
    sessionLabel === null ? `${capitalize(action)}.` : `${sessionLabel} wants to ${action}.`,
  furtherRequest: (action: string): string => `Also ${action}.`,

  delete: (names: string): string => `delete ${names}`,
  rename: (pairs: readonly (readonly [string, string])[]): string =>
    `rename ${formatList(
      pairs.map((pair) => pair.join(' to ')),
      'and',
    )}`,
  create: (names: string): string => `create ${names}`,
  edit: (names: string): string => `edit ${names}`,
  runVerbatim: (command: string): string => `run: ${command}`,
  useTool: (title: string, input: string | undefined): string =>
    input === undefined ? `use ${title}` : `use ${title}, with: ${input}`,

  pathCaution: (paths: readonly string[], warning: keyof typeof WARNINGS): string =>
    `Caution: ${formatList(paths, 'or')} ${WARNINGS[warning]}.`,
  overwriteCaution: (names: string): string => `Caution: this overwrites ${names}.`,
  unknownChangeCaution: (names: string): string =>
    `Caution: the change to ${names} cannot be shown, and could remove all content.`,
  incompleteCaution: ['Caution: it may do more than that.', '"Read the command" has all of it.'],
};

export const PLAN_PHRASES = {
  title(sessionLabel: string | null, title: string): string {
    const subject = sessionLabel === null ? 'Plan' : `${sessionLabel} has a plan`;
    return title === '' ? `${subject}.` : `${subject}: ${title}.`;
  },
  omittedSteps: (stepCount: number): string => `And ${formatCount(stepCount, 'more step')}.`,
  consequences: 'This includes:',
  hint: '"Read the plan" has more.',
};

export const PLAN_PATTERNS = {
  titlePrefix: /^(?:implementation )?plan(?:\s*[:–—-]\s*| to | for |$)/i,
  stepNumber: /^(?:(?:step|phase|stage|part|task) \d+\b\s*[.:)–—-]?|\d+[.)])\s*/i,
  /** The heading of a section that gives reasons or results instead of steps. */
  backgroundHeading:
    /^(?:(?:current|expected|key|known|open) )?(?:root cause|issue|problem|context|background|overview|goal|benefit|outcome|result|success criteria|question|note|what stays|finding|assumption|alternative)s?\b/i,
  lineReference: /\s\((?:(?:after|before|around|at) )?lines? [~\d][^()]*\)/gi,
};
