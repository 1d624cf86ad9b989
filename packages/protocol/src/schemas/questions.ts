import * as z from 'zod';
import { defineCommand } from './define-command.ts';
import { id } from './fields.ts';

const questionField = z.object({
  name: z.string(),
  text: z.string(),
  options: z.array(
    z.object({ value: z.string(), label: z.string(), description: z.string().nullable() }),
  ),
  allowsMultiple: z.boolean(),
  allowsFreeText: z.boolean(),
  /** What a free-text answer must be. A number is sent in decimal digits. */
  valueType: z.enum(['text', 'integer', 'number']),
  isRequired: z.boolean(),
});
export type QuestionField = z.infer<typeof questionField>;

const question = z.object({ id, sessionId: id, fields: z.array(questionField) });
export type Question = z.infer<typeof question>;

export const commands = {
  /** `answers` maps field names to option values or free text; `null` declines the question. */
  'question.answer': defineCommand(
    { id, answers: z.record(z.string(), z.array(z.string())).nullable() },
    {},
  ),
};

export const events = {
  'question.request': z.object({ sessionId: id, question }),
  'question.resolved': z.object({ sessionId: id, id }),
};

/** Open questions only, oldest first. */
export const snapshot = { questions: z.array(question) };
