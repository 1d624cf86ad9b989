import { PLAN_PATTERNS, PLAN_PHRASES } from '../../locales/en/readout/approvals.ts';
import { PLANNED_CONSEQUENCE } from '../../locales/en/readout/consequences.ts';
import { parseMarkdown } from '../markdown/markdown-parser.ts';
import { endsWithTerminator } from '../markdown/sentence-boundary.ts';
import { getReadoutSentences } from '../markdown/sentence-stream.ts';
import { summarizeMarkdown } from '../summary.ts';

const MAX_STEP_COUNT = 15;
const MAX_SUMMARY_SENTENCE_COUNT = 3;

/** A heading, or the first paragraph of a top-level list item. */
interface OutlineEntry {
  /** `h1` to `h6`, or `li`. */
  tag: string;
  markdown: string;
  /** It is in a section that gives reasons or results. */
  isBackground: boolean;
}

const removeEmphasis = (markdown: string): string => markdown.replace(/^[*_]+/, '');

function parseOutline(markdown: string): OutlineEntry[] {
  const tokens = parseMarkdown(markdown);
  const entries: OutlineEntry[] = [];
  let isBackground = false;
  for (const [index, { type, content, level }] of tokens.entries()) {
    if (type !== 'inline') continue;
    const [firstLine = ''] = content.split('\n', 1);
    const parent = tokens[index - 1];
    const isHeading = level === 1 && parent?.type === 'heading_open';
    // Agents also start a section with a bold label, such as `**Benefits**:`.
    if (isHeading || (level === 1 && firstLine.startsWith('**')))
      isBackground =
        parent?.tag !== 'h1' && PLAN_PATTERNS.backgroundHeading.test(removeEmphasis(firstLine));
    const isTopLevelItem = level === 3 && tokens[index - 2]?.type === 'list_item_open';
    if (isHeading) entries.push({ tag: parent.tag, markdown: firstLine, isBackground });
    else if (isTopLevelItem) entries.push({ tag: 'li', markdown: content, isBackground });
  }
  return entries;
}

/** Steps are the numbered headings, or else the list items, or else the other headings. */
function selectSteps(entries: OutlineEntry[]): OutlineEntry[] {
  const candidates = entries.filter(({ isBackground }) => !isBackground);
  const headings = candidates.filter(({ tag }) => tag !== 'li');
  const numberedHeadings = headings.filter(isNumbered);
  if (numberedHeadings.length > 0) return numberedHeadings;
  return headings.length < candidates.length
    ? candidates.filter(({ tag }) => tag === 'li')
    : headings;
}

function isNumbered({ markdown }: OutlineEntry): boolean {
  return PLAN_PATTERNS.stepNumber.test(removeEmphasis(markdown));
}

const normalizeSentence = (sentence: string): string =>
  sentence
    .replace(PLAN_PATTERNS.lineReference, '')
    .replace(PLAN_PATTERNS.stepNumber, '')
    .replace(/[.:]$/, '');

const terminateSentence = (text: string): string => (endsWithTerminator(text) ? text : `${text}.`);

function readEntry({ tag, markdown }: OutlineEntry): string {
  const source = `${tag === 'li' ? '-' : '#'} ${markdown.replace(PLAN_PATTERNS.lineReference, '')}`;
  return getReadoutSentences(source).map(normalizeSentence).find(Boolean) ?? '';
}

/** Returns those of `planSentences` that delete or publish something, unless they are announced. */
function listConsequences(planSentences: string[], announcedTexts: string[]): string[] {
  const announcement = announcedTexts.join(' ');
  return planSentences
    .map(normalizeSentence)
    .filter((text) => PLANNED_CONSEQUENCE.test(text) && !announcement.includes(text))
    .map(terminateSentence);
}

/** Returns the title, the first sentence of each step, and each other deletion or publication. */
export function describeAgentPlan(markdown: string, sessionLabel: string | null): string[] {
  const entries = parseOutline(markdown);
  const [first] = entries;
  const hasTitle = first && first.tag !== 'li' && !first.isBackground && !isNumbered(first);
  const title = hasTitle ? readEntry(first).replace(PLAN_PATTERNS.titlePrefix, '') : '';
  const steps = selectSteps(entries.slice(hasTitle ? 1 : 0));
  const sentences =
    steps.length === 0
      ? summarizeMarkdown(markdown, MAX_SUMMARY_SENTENCE_COUNT)
      : steps.slice(0, MAX_STEP_COUNT).map(readEntry).filter(Boolean).map(terminateSentence);
  const planSentences = getReadoutSentences(markdown);
  const consequences = listConsequences(planSentences, [title, ...sentences]);
  const hasMore =
    planSentences.length > sentences.length + consequences.length + (hasTitle ? 1 : 0);
  return [
    PLAN_PHRASES.title(sessionLabel, title),
    ...sentences,
    ...(steps.length > MAX_STEP_COUNT
      ? [PLAN_PHRASES.omittedSteps(steps.length - MAX_STEP_COUNT)]
      : []),
    ...(consequences.length > 0 ? [PLAN_PHRASES.consequences, ...consequences] : []),
    ...(hasMore ? [PLAN_PHRASES.hint] : []),
  ];
}
