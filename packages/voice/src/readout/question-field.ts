import type { QuestionField } from '@voice-coding/protocol';
import { OPTION_PHRASES } from '../locales/en/dialogue/requests.ts';
import { getReadoutSentences } from './markdown/sentence-stream.ts';

export function describeOptions(labels: readonly string[]): string[] {
  return labels.map((label, index) => OPTION_PHRASES.option(index + 1, label.replace(/\.$/, '')));
}

export function describeField(field: QuestionField): string[] {
  const labels = field.options.map(({ label, description }) =>
    getReadoutSentences(description ? `${label}, ${description}` : label).join(' '),
  );
  return [
    ...getReadoutSentences(field.text),
    ...describeOptions(labels),
    ...(field.allowsMultiple ? [OPTION_PHRASES.allowsMultiple] : []),
  ];
}

/** The labels of the selected options, or the number. Empty for free text. */
export function listAnswerLabels(
  { options, valueType }: QuestionField,
  values: string[],
): string[] {
  if (options.length === 0) return valueType === 'text' ? [] : values;
  return options.filter(({ value }) => values.includes(value)).map(({ label }) => label);
}
