import type { CreateElicitationRequest, ElicitationContentValue } from '@agentclientprotocol/sdk';
import { CommandError, type QuestionField } from '@voice-coding/protocol';
import * as z from 'zod';

const BOOLEAN_OPTIONS = [
  { value: 'true', label: 'Yes', description: null },
  { value: 'false', label: 'No', description: null },
];

const titledOptions = z.array(
  z.object({ const: z.string(), title: z.string(), description: z.string().nullish() }),
);
const choicesSchema = z.object({
  enum: z.array(z.string()).nullish(),
  oneOf: titledOptions.nullish(),
  anyOf: titledOptions.nullish(),
});
const propertySchema = choicesSchema.extend({
  type: z.string(),
  title: z.string().nullish(),
  description: z.string().nullish(),
  items: choicesSchema.nullish(),
});
type Property = z.infer<typeof propertySchema>;

const formSchema = z.object({
  requestedSchema: z.object({
    properties: z.record(z.string(), propertySchema),
    required: z.array(z.string()).nullish(),
  }),
});

/** A field as the app shows it, with what is needed to encode its answer. */
export interface FormField {
  field: QuestionField;
  isBoolean: boolean;
  /** The property that receives an answer which is not one of the options. */
  freeTextName?: string;
}

function getOptions(property: Property): QuestionField['options'] {
  if (property.type === 'boolean') return BOOLEAN_OPTIONS;
  const choices = property.items ?? property;
  return (
    (choices.oneOf ?? choices.anyOf)?.map((option) => ({
      value: option.const,
      label: option.title,
      description: option.description ?? null,
    })) ??
    choices.enum?.map((value) => ({ value, label: value, description: null })) ??
    []
  );
}

/** Agents put the question in the form's message, or in the property's title or description. */
function getQuestionText(
  { title, description }: Property,
  message: string,
  isOnlyField: boolean,
): string {
  const labels = [description, title].filter((label) => label !== null && label !== undefined);
  const candidates = isOnlyField ? [message, ...labels] : labels;
  return candidates.find((text) => /[?？]/.test(text)) ?? candidates[0] ?? message;
}

/** Converts an elicitation form to fields. Returns none for a request that is not a form. */
export function parseForm(request: CreateElicitationRequest): FormField[] {
  const schema = formSchema.safeParse(request).data?.requestedSchema;
  const properties = Object.entries(schema?.properties ?? {}).map(([name, property]) => ({
    ...property,
    name,
    options: getOptions(property),
    isRequired: schema?.required?.includes(name) ?? false,
  }));
  // Agents express "or type your own answer" as an optional text property named after the choice.
  const freeTextNames = new Map(
    properties.flatMap(({ name, options }, index) => {
      const next = properties[index + 1];
      const isOptionalText =
        next?.type === 'string' && next.options.length === 0 && !next.isRequired;
      return options.length > 0 && isOptionalText && next.name.startsWith(`${name}_`)
        ? [[name, next.name]]
        : [];
    }),
  );
  const hiddenNames = new Set(freeTextNames.values());

  return properties
    .filter(({ name }) => !hiddenNames.has(name))
    .map((property, _index, { length: fieldCount }) => {
      const { name, type, options, isRequired } = property;
      const field: QuestionField = {
        name,
        text: getQuestionText(property, request.message, fieldCount === 1),
        options,
        allowsMultiple: type === 'array',
        allowsFreeText: options.length === 0 || freeTextNames.has(name),
        valueType: type === 'integer' || type === 'number' ? type : 'text',
        isRequired,
      };
      return { field, isBoolean: type === 'boolean', freeTextName: freeTextNames.get(name) };
    });
}

function rejectAnswer({ name }: QuestionField, cause: string, userMessage: string): never {
  throw new CommandError(
    'invalid_input',
    `question.answer rejected: field ${name} ${cause}`,
    userMessage,
  );
}

function encodeValue({ field, isBoolean }: FormField, values: string[]): ElicitationContentValue {
  const { valueType } = field;
  if (field.allowsMultiple) return values;
  if (values.length > 1) rejectAnswer(field, 'takes one value', 'Choose only one option.');
  const [value = ''] = values;
  if (isBoolean) return value === 'true';
  if (valueType === 'text') return value;
  const number = Number(value);
  if (valueType === 'number' ? Number.isFinite(number) : Number.isInteger(number)) return number;
  return rejectAnswer(
    field,
    `takes a value of type ${valueType}`,
    `Answer with a ${valueType === 'integer' ? 'whole ' : ''}number.`,
  );
}

/** Converts the app's answers to the content of an accepted elicitation. Throws `invalid_input`. */
export function encodeAnswers(
  formFields: FormField[],
  answers: ReadonlyMap<string, string[]>,
): Record<string, ElicitationContentValue> {
  const entries: [string, ElicitationContentValue][] = [];
  for (const formField of formFields) {
    const { field, freeTextName } = formField;
    const values = answers.get(field.name)?.filter((value) => value.trim() !== '') ?? [];
    const { choices = [], texts = [] } = Object.groupBy(values, (value) =>
      field.options.some((option) => option.value === value) ? 'choices' : 'texts',
    );
    if (field.isRequired && values.length === 0)
      rejectAnswer(field, 'is required', 'This question needs an answer.');
    if (!field.allowsFreeText && texts.length > 0) {
      rejectAnswer(field, 'takes only its options', 'Choose one of the options.');
    }
    const ownValues = freeTextName ? choices : values;
    if (ownValues.length > 0) entries.push([field.name, encodeValue(formField, ownValues)]);
    if (freeTextName && texts.length > 0) entries.push([freeTextName, texts.join(', ')]);
  }
  return Object.fromEntries(entries);
}
