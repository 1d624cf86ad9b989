import * as z from 'zod';
import type { ScriptedTurn } from '../turn.ts';

interface QuestionOptions {
  text: string;
  /** Without options, the answer is free text. */
  options?: string[];
  allowsMultiple?: boolean;
}

const acceptedResponseSchema = z.object({
  action: z.literal('accept'),
  content: z.object({ answer: z.string().or(z.array(z.string())) }),
});

/** Returns the answer (several are joined by commas), or `null` if the user declined. */
export async function askQuestion(
  turn: ScriptedTurn,
  { text, options, allowsMultiple }: QuestionOptions,
): Promise<string | null> {
  const choices = options?.map((option) => ({ const: option, title: option }));
  const field = allowsMultiple
    ? { type: 'array', items: { anyOf: choices } }
    : { type: 'string', oneOf: choices };
  const response = await turn.client.request(
    'elicitation/create',
    {
      sessionId: turn.conversation.id,
      mode: 'form',
      message: text,
      requestedSchema: { type: 'object', properties: { answer: field }, required: ['answer'] },
    },
    { cancellationSignal: turn.signal },
  );
  const { data } = acceptedResponseSchema.safeParse(response);
  const answer = data ? [data.content.answer].flat().join(', ') : null;
  turn.state.outcomes.append({ type: 'question', text, answer });
  return answer;
}
