import { BRANCH_PHRASES } from '../locales/en/dialogue/branches.ts';
import type { ReadoutPart } from '../output/readout-queue.ts';
import { sendCommand } from './effects.ts';
import type { DialogueEvent } from './events.ts';
import { isFocused } from './focus.ts';
import { askConfirmation } from './follow-up.ts';
import type { HostedSession } from './hosts.ts';
import { queueReadout, sayFeedback } from './readout-actions.ts';
import type { Action, DialogueState } from './state.ts';

/** The part of "status" about work that has not reached the base or a remote. */
export function describeBranchStatus({ host, session }: HostedSession): string[] {
  const { baseBranch = '', unmergedCommitCount = 0, unpushedCommitCount = 0 } = session;
  const operation = host.gitOperations.get(session.id);
  return [
    unmergedCommitCount > 0 && BRANCH_PHRASES.unmerged(unmergedCommitCount, baseBranch),
    unpushedCommitCount > 0 && BRANCH_PHRASES.unpushed(unpushedCommitCount),
    operation?.state === 'running' && operation.text,
  ].filter((sentence) => sentence !== false);
}

/** A question that the user did not ask for must not take an answer that is meant for another. */
function canAskQuestion({
  environment,
  request,
  followUp,
  dictation,
  audio,
}: DialogueState): boolean {
  return (
    environment.isForeground &&
    request === null &&
    followUp.name === 'none' &&
    dictation.name === 'off' &&
    audio.owner.name !== 'user'
  );
}

/** Says how each git operation has ended, and offers a conflict to the agent. */
export function announceGitOperations(event: DialogueEvent, state: DialogueState): Action[] {
  if (event.type !== 'gitOperationEnded') return [];
  const { hostId, sessionId, session } = event.target;
  const { state: operationState, text, agentPrompt } = event.operation;
  const key = `gitOperation:${sessionId}`;
  const sounds: ReadoutPart[] = operationState === 'failed' ? [{ soundName: 'failed' }] : [];
  if (!isFocused(state, sessionId) && state.environment.isForeground) {
    const parts = [...sounds, BRANCH_PHRASES.sessionOutcome(session.label, text)];
    return [queueReadout({ kind: 'background', key, namedSessionId: sessionId, parts })];
  }
  if (agentPrompt === undefined || !canAskQuestion(state))
    return [queueReadout({ kind: 'outcome', key, sessionId, parts: [...sounds, text] })];
  const sendPrompt = sendCommand(hostId, 'user.message', { sessionId, text: agentPrompt }, () => [
    sayFeedback(BRANCH_PHRASES.conflictSent),
  ]);
  return [
    askConfirmation([text, BRANCH_PHRASES.conflictOffer], { sessionId, onYes: [sendPrompt] }),
  ];
}
