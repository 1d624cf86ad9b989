import type { QuestionField } from '@voice-coding/protocol';
import { getSpokenWords } from '../locales/en/spoken-words.ts';
import { formatList } from '../locales/en/format.ts';
import { getReadoutSentences } from '../readout/markdown/sentence-stream.ts';
import { describeOptions, isOptionLabel, matchOptions } from '../intents/option-matching.ts';

function getLabels({ options }: QuestionField): string[] {
  return options.map(({ label }) => label);
}

function isSkipped(field: QuestionField, transcript: string): boolean {
  return !field.isRequired && getSpokenWords(transcript).join(' ') === 'skip';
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
  return isOptionLabel(transcript, getLabels(field)) || isSkipped(field, transcript);
}

/** Returns option values or free text, no value for a skipped field, or null for no answer. */
export function matchFieldAnswer(field: QuestionField, transcript: string): string[] | null {
  const values = matchOptions(transcript, getLabels(field)).flatMap(
    (index) => field.options[index]?.value ?? [],
  );
  if (values.length === 1 || (values.length > 1 && field.allowsMultiple)) return values;
  if (isSkipped(field, transcript)) return [];
  const isUnknownOption =
    field.options.length > 0 && /^option \w+$/.test(getSpokenWords(transcript).join(' '));
  return field.allowsFreeText && !isUnknownOption ? [transcript] : null;
}

/** Repeats the chosen labels, since they may have been matched by sound. */
export function describeAnswer({ options }: QuestionField, values: readonly string[]): string {
  if (values.length === 0) return 'Skipped.';
  const labels = options.filter(({ value }) => values.includes(value)).map(({ label }) => label);
  return labels.length === 0 ? 'Answered.' : `You chose ${formatList(labels, 'and')}.`;
}
