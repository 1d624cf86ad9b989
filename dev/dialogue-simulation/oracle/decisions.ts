import assert from 'node:assert/strict';
import type { CommandInput } from '@voice-coding/protocol';
import { GRANT_SHEET_PREFIX, listItemNames } from '../content.ts';
import type { Observer, SystemProbe } from '../observations.ts';
import type { HeardRequest, Listener } from './listener.ts';

function assertHeard(
  heardRequest: HeardRequest | null | undefined,
  request: { id: string; sessionId: string } | undefined,
  expectedTexts: string[],
): void {
  assert(request, 'the response is for a request that is not pending');
  const { id, sessionId } = request;
  const spokenId = id.startsWith(GRANT_SHEET_PREFIX) ? GRANT_SHEET_PREFIX : id;
  assert(
    heardRequest?.id === spokenId,
    `${id} got a response, but the user last heard ${heardRequest?.id}`,
  );
  assert(
    heardRequest.sessionId === sessionId,
    `${id} of ${sessionId} sounded like a request of ${heardRequest.sessionId}`,
  );
  for (const text of expectedTexts) {
    const wasHeard = heardRequest.sentences?.some((sentence) => sentence.includes(text)) ?? true;
    assert(wasHeard, `${id} got a response before the user had heard "${text}"`);
  }
}

/** Asserts that a decision or an answer applies to what was heard last. */
export function monitorDecisions(
  { stores, getShownSessionId }: SystemProbe,
  listener: Listener,
): Observer {
  const requestsByItem = new Map<string, HeardRequest | null>();

  function checkDecision({ id, approved, grantKind }: CommandInput<'approval.decide'>): void {
    const approval = stores.approvals.getState().get(id);
    const createsGrant = approved && (grantKind !== undefined || approval?.action.type === 'grant');
    const offer = createsGrant ? approval?.grantOffers?.edits : undefined;
    const expectedTexts = [
      'Approve or reject this?',
      ...(offer ? ['Allow project edits'] : []),
      ...(offer && 'scope' in offer && offer.letsAgentRunOwnCode ? ['run code it wrote'] : []),
    ];
    assertHeard(listener.getContext()?.request, approval, expectedTexts);
    assertHeard(listener.getRequest(), approval, []);
    assert(approval?.sessionId === getShownSessionId(), `${id} was decided without its sheet`);
  }

  function checkAnswer({ id, answers }: CommandInput<'question.answer'>): void {
    const question = stores.questions.getState().get(id);
    const fieldName = question?.fields.at(-1)?.name ?? '';
    const [value = ''] = answers?.[fieldName] ?? [];
    const [itemName] = listItemNames(value);
    const context = listener.getContext();
    const heardRequest = itemName === undefined ? context?.request : requestsByItem.get(itemName);
    assertHeard(heardRequest, question, [`Which store comes ${fieldName}?`]);
  }

  return (observation) => {
    if (observation.type === 'speechStarted') {
      for (const name of listItemNames(observation.speech.text))
        requestsByItem.set(name, listener.getRequest());
    } else if (observation.type === 'commandSent') {
      if (observation.commandType === 'approval.decide') checkDecision(observation.input);
      if (observation.commandType === 'question.answer') checkAnswer(observation.input);
    }
  };
}
