import type { CreateElicitationResponse } from '@agentclientprotocol/sdk';
import {
  CommandError,
  createUuid,
  type Question,
  type QuestionField,
} from '@voice-coding/protocol';
import type { AgentPool } from '../agent-pool/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { MessageService } from '../messages/index.ts';
import type { SessionService } from '../sessions/index.ts';
import { encodeAnswers, parseForm, type FormField } from './question-form.ts';

interface OpenQuestion {
  question: Question;
  formFields: FormField[];
  respond: (response: CreateElicitationResponse) => void;
}

interface QuestionDependencies {
  sessions: SessionService;
  agentPool: AgentPool;
  messages: MessageService;
}

/** Returns `null` for a skipped field. */
function formatAnswer({ options }: QuestionField, values: string[] = []): string | null {
  const labels = values.map(
    (value) => options.find((option) => option.value === value)?.label ?? value,
  );
  return labels.length > 0 ? labels.join(', ') : null;
}

/** Questions are not stored, because none outlives the agent process that asked it. */
export function registerQuestions(
  { storage, eventLog, commands, random }: FeatureContext,
  { sessions, agentPool, messages }: QuestionDependencies,
): void {
  const openQuestions = new Map<string, OpenQuestion>();

  function closeQuestion({ id, sessionId }: Question, response: CreateElicitationResponse): void {
    openQuestions.get(id)?.respond(response);
    if (openQuestions.delete(id)) eventLog.publish({ type: 'question.resolved', sessionId, id });
  }

  function saveAnswers({ id, sessionId, fields }: Question, values: Map<string, string[]>): void {
    const answers = fields.map((field) => ({
      question: field.text,
      answer: formatAnswer(field, values.get(field.name)),
    }));
    const text = answers
      .flatMap(({ question, answer }) => [
        question,
        answer === null ? 'Not answered' : `Answer: ${answer}`,
      ])
      .join('\n');
    const detail = { kind: 'notice', level: 'info', answers } as const;
    messages.saveMessage({ id, sessionId, role: 'system', text, detail });
  }

  eventLog.registerSnapshot('questions', () =>
    Array.from(openQuestions.values(), ({ question }) => question),
  );
  agentPool.setHooks({
    async askQuestion({ id: sessionId }, request, signal) {
      const formFields = parseForm(request);
      if (signal.aborted || formFields.length === 0) return { action: 'cancel' };
      const question = {
        id: createUuid(random),
        sessionId,
        fields: formFields.map(({ field }) => field),
      };
      storage.runTransaction(() => {
        messages.completeReply(sessionId);
        sessions.recordActivity(sessionId, { type: 'questionAsked' });
      });
      const response = await new Promise<CreateElicitationResponse>((respond) => {
        openQuestions.set(question.id, { question, formFields, respond });
        signal.addEventListener('abort', () => closeQuestion(question, { action: 'cancel' }));
        eventLog.publish({ type: 'question.request', sessionId, question });
      });
      // An answer reaches the agent only once it is on disk.
      if (response.action !== 'cancel') await storage.syncToDisk();
      return response;
    },
  });

  commands.registerTransaction('question.answer', (input) => {
    const openQuestion = openQuestions.get(input.id);
    if (!openQuestion) {
      throw new CommandError(
        'conflict',
        `question.answer rejected: question ${input.id} is not open`,
        'This question was already answered or withdrawn.',
      );
    }
    const { question, formFields } = openQuestion;
    const answers = new Map(Object.entries(input.answers ?? {}));
    const response = input.answers
      ? { action: 'accept', content: encodeAnswers(formFields, answers) }
      : { action: 'decline' };
    saveAnswers(question, answers);
    storage.runAfterCommit(() => closeQuestion(question, response));
    return {};
  });
}
