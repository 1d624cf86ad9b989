import type { QuestionField } from '@voice-coding/protocol';
import { formatList } from '../locales/en/format.ts';
import { getReadoutSentences } from '../readout/markdown/sentence-stream.ts';
import { matchAnswer } from '../intents/match-answer.ts';

export function describeOptions(labels: readonly string[]): string[] {
  return labels.map((label, index) => `Option ${index + 1}: ${label.replace(/\.$/, '')}.`);
}

export function describeField(field: QuestionField): string[] {
  const labels = field.options.map(({ label, description }) =>
    getReadoutSentences(description ? `${label}, ${description}` : label).join(' '),
  );
  return [
    ...getReadoutSentences(field.text),
    ...describeOptions(labels),
    ...(field.allowsMultiple ? ['You can name several.'] : []),
  ];
}

/** An exact answer takes precedence over a command with the same words, such as "stop". */
export function isExactAnswer(field: QuestionField, transcript: string): boolean {
  return matchAnswer(field, transcript)?.isExact ?? false;
}

/** Returns option values or free text, no value for a skipped field, or null for no answer. */
export function matchFieldAnswer(field: QuestionField, transcript: string): string[] | null {
  return matchAnswer(field, transcript)?.values ?? null;
}

/** Repeats the chosen labels, since they may have been matched by sound. */
export function describeAnswer({ options }: QuestionField, values: readonly string[]): string {
  if (values.length === 0) return 'Skipped.';
  const labels = options.filter(({ value }) => values.includes(value)).map(({ label }) => label);
  return labels.length === 0 ? 'Answered.' : `You chose ${formatList(labels, 'and')}.`;
}
