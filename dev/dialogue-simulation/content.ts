// Each request, reply sentence and user message has a serial number, so a listener can identify it.
import type { Approval, Question } from '@voice-coding/protocol';
import { createApproval, createQuestionField } from '../voice/records.ts';

export const SESSION_IDS = ['backend', 'billing', 'website'];
export const OPTION_LABELS = ['SQLite', 'PostgreSQL', '2 replicas'];
export const GRANT_SHEET_PREFIX = 'grant';

export function createGrantOffers(
  letsAgentRunOwnCode: boolean,
): NonNullable<Approval['grantOffers']> {
  const offer = { scope: { kind: 'edits' }, letsAgentRunOwnCode } as const;
  return { edits: offer, command: offer };
}

export function createEditApproval(sessionId: string, serialNumber: number): Approval {
  const id = `request${serialNumber}`;
  const approval = createApproval({ id, sessionId, grantOffers: createGrantOffers(false) });
  return { ...approval, files: approval.files.map((file) => ({ ...file, path: `${id}.ts` })) };
}

export function createGrantApproval(sessionId: string, serialNumber: number): Approval {
  const id = GRANT_SHEET_PREFIX + String(serialNumber);
  return createApproval({
    id,
    sessionId,
    action: { type: 'grant' },
    grantOffers: createGrantOffers(false),
  });
}

export function createQuestion(
  sessionId: string,
  serialNumber: number,
  form: 'options' | 'twoFields' | 'freeText',
): Question {
  const id = `request${serialNumber}`;
  const fields = (form === 'twoFields' ? ['first', 'second'] : ['first']).map((name) =>
    createQuestionField({
      name,
      text: `This is ${id}. Which store comes ${name}?`,
      labels: OPTION_LABELS,
      allowsFreeText: form === 'freeText',
    }),
  );
  return { id, sessionId, fields };
}

export function createReplySentence(serialNumber: number): string {
  return `Remark ${serialNumber} has enough words in it that a few of them make a long reply. `;
}

export function listReplySentenceIds(text: string): string[] {
  return text.match(/Remark \d+/g) ?? [];
}

/** The names by which the user's own messages differ. */
export function listItemNames(text: string): string[] {
  return text.match(/item\d+/g) ?? [];
}

export function findRequestId(sentence: string): string | undefined {
  return /request ?\d+/.exec(sentence)?.[0].replace(' ', '');
}

export function findSessionId(sentence: string): string | undefined {
  return SESSION_IDS.find((label) => sentence.includes(label));
}
