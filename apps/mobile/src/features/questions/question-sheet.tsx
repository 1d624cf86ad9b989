import type { Question } from '@voice-coding/protocol';
import type { ReactNode } from 'react';
import { Button, ButtonRow, Sheet } from '../../design-system/index.ts';
import {
  useAcceptsInput,
  useCommand,
  useDraft,
  useIsConnected,
  useItems,
  useServices,
  useSessionScope,
} from '../../services/index.ts';
import { RequestStatus } from '../approvals/request-status.tsx';
import { useIsRequestShown } from '../approvals/request-visibility.ts';
import { QuestionFieldInput, type FieldAnswer } from './question-field-input.tsx';

/** By field name. */
type Answers = ReadonlyMap<string, FieldAnswer>;

const EMPTY_ANSWER: FieldAnswer = { selectedValues: [], freeText: '' };

interface QuestionProps {
  question: Question;
  /** How many more questions of the session wait behind this one. */
  remainingCount: number;
}

/** Shows the session's oldest open question. */
export function QuestionSheet(): ReactNode {
  const { host, sessionId } = useSessionScope();
  const [question, ...laterQuestions] = useItems(
    host.stores.questions,
    (item) => item.sessionId === sessionId,
  );
  if (!question) return null;
  return (
    <OpenQuestion key={question.id} question={question} remainingCount={laterQuestions.length} />
  );
}

/** The session has one draft of answers, which the next question replaces. */
function OpenQuestion(props: QuestionProps): ReactNode {
  const { host, sessionId } = useSessionScope();
  const questionId = props.question.id;
  const [draft, setDraft] = useDraft<{ questionId: string; entries: [string, FieldAnswer][] }>(
    host,
    { sessionId, name: 'answers' },
  );
  const answers = new Map(draft?.questionId === questionId ? draft.entries : []);
  const setAnswers = (newAnswers: Answers): void =>
    setDraft(newAnswers.size > 0 ? { questionId, entries: [...newAnswers] } : undefined);
  if (!useIsRequestShown(questionId)) return null;
  return <AnswerSheet {...props} answers={answers} onChange={setAnswers} />;
}

interface AnswerSheetProps extends QuestionProps {
  answers: Answers;
  onChange: (answers: Answers) => void;
}

function AnswerSheet({ question, remainingCount, answers, onChange }: AnswerSheetProps): ReactNode {
  const { host } = useSessionScope();
  const { voice } = useServices();
  const { id, fields } = question;
  const acceptsInput = useAcceptsInput();
  const isConnected = useIsConnected(host);
  const answer = useCommand(host, 'question.answer', { onSuccess: () => onChange(new Map()) });
  const canAnswer = acceptsInput && isConnected && !answer.isPending;

  function getValues(fieldName: string): string[] {
    const { selectedValues, freeText } = answers.get(fieldName) ?? EMPTY_ANSWER;
    return freeText.trim() === '' ? selectedValues : [...selectedValues, freeText.trim()];
  }

  function sendAnswers(): void {
    const entries = fields.map(({ name }) => [name, getValues(name)] as const);
    answer.mutate({ id, answers: Object.fromEntries(entries) });
  }

  function dismissSheet(): void {
    if (acceptsInput) voice.dispatch({ type: 'requestDismissed' });
  }

  const unansweredFields = fields.filter(({ name }) => getValues(name).length === 0);
  const isComplete =
    unansweredFields.length < fields.length &&
    !unansweredFields.some(({ isRequired }) => isRequired);
  const footer = (
    <>
      <RequestStatus remainingCount={remainingCount} voiceHint="Say your answer." />
      <ButtonRow>
        <Button
          label="Skip"
          disabled={!canAnswer}
          onPress={() => answer.mutate({ id, answers: null })}
        />
        <Button
          label="Answer"
          variant="primary"
          disabled={!canAnswer || !isComplete}
          onPress={sendAnswers}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title="The agent has a question" footer={footer} onClose={dismissSheet}>
      {fields.map((field) => (
        <QuestionFieldInput
          key={field.name}
          field={field}
          answer={answers.get(field.name) ?? EMPTY_ANSWER}
          onChange={(fieldAnswer) => onChange(new Map(answers).set(field.name, fieldAnswer))}
        />
      ))}
    </Sheet>
  );
}
