import type { BranchAction, BranchPlan, Session } from '@voice-coding/protocol';
import { BRANCH_PHRASES, WORKTREE_PHRASES } from '../locales/en/dialogue/branches.ts';
import { FOLLOW_UP_PHRASES } from '../locales/en/dialogue/requests.ts';
import { formatShortList } from '../locales/en/format.ts';
import { createPathVerbalizer } from '../readout/file-names.ts';
import { verbalizeCommand } from '../readout/spoken-code.ts';
import type { CommandHandler, CommandHandlers } from './commands.ts';
import { sendCommand } from './effects.ts';
import { askConfirmation } from './follow-up.ts';
import { isConnected, type SessionKey } from './hosts.ts';
import { queueSessionReadout } from './live-readouts.ts';
import { sayFeedback } from './readout-actions.ts';
import type { Action } from './state.ts';

const MAX_NAMED_FILE_COUNT = 3;

function describeBranchPlan(plan: BranchPlan, { label, branch }: Session): string[] {
  const { action, uncommittedPaths, uncommittedFileCount } = plan;
  const question = BRANCH_PHRASES.question(plan, label, branch);
  if (uncommittedFileCount === 0) return [question];
  if (action === 'push') return [question, BRANCH_PHRASES.leavesOut(uncommittedFileCount)];
  const names = uncommittedPaths.map(createPathVerbalizer(uncommittedPaths));
  const list = formatShortList(names, MAX_NAMED_FILE_COUNT, uncommittedFileCount);
  return [question, BRANCH_PHRASES.commitsFirst(list)];
}

/** A command whose ack was lost with the connection may have run. */
function createFailureHandler(
  key: SessionKey,
  unknownText: string,
): (errorText: string) => Action[] {
  return (errorText) => [
    queueSessionReadout(key, { kind: 'feedback' }, ({ host }) => [
      { soundName: 'failed' },
      isConnected(host) ? errorText : unknownText,
    ]),
  ];
}

/** Says nothing if the operation ends first, since its outcome is then spoken. */
function announceProgress(key: SessionKey): Action {
  return queueSessionReadout(key, { kind: 'feedback' }, ({ host }) => {
    const operation = host.gitOperations.get(key.sessionId);
    return operation?.state === 'running' ? [operation.text] : [];
  });
}

/** Says what would happen, and starts exactly that after a "yes". */
function createBranchCommand(action: BranchAction): CommandHandler {
  return (target) => {
    const { hostId, sessionId, session } = target;
    return [
      sendCommand(hostId, 'branch.plan', { sessionId, action }, ({ plan }) => {
        const start = sendCommand(
          hostId,
          'branch.start',
          { sessionId, action, revision: plan.revision },
          () => [announceProgress(target)],
          createFailureHandler(target, BRANCH_PHRASES.unknownStart),
        );
        return [askConfirmation(describeBranchPlan(plan, session), { sessionId, onYes: [start] })];
      }),
    ];
  };
}

/** Either answer about the set-up command holds for the project's later worktrees. */
const createWorktree: CommandHandler = (target, _state, { argument: label }) => {
  const { hostId, sessionId } = target;
  const { projectId } = target.session;
  const createSession = (setupCommand?: string): Action[] => [
    sayFeedback(WORKTREE_PHRASES.creating),
    sendCommand(
      hostId,
      'session.create',
      { projectId, label, useWorktree: true, setupCommand },
      ({ session }) => {
        const key = { hostId, sessionId: session.id };
        const confirmation = WORKTREE_PHRASES.created(session.label);
        return [{ type: 'switchRequested', session: key, confirmation }, announceProgress(key)];
      },
      createFailureHandler(target, WORKTREE_PHRASES.unknownCreation),
    ),
  ];
  return [
    sendCommand(hostId, 'worktree.getSetup', { projectId }, ({ command, isConfirmed }) =>
      isConfirmed || command === ''
        ? createSession()
        : [
            askConfirmation([WORKTREE_PHRASES.confirmSetup(verbalizeCommand(command))], {
              sessionId,
              onYes: createSession(command),
              onNo: createSession(''),
              onDismiss: [sayFeedback(FOLLOW_UP_PHRASES.cancelled)],
            }),
          ],
    ),
  ];
};

export const BRANCH_COMMANDS = {
  createWorktree,
  mergeSession: createBranchCommand('merge'),
  updateFromBase: createBranchCommand('update'),
  pushBranch: createBranchCommand('push'),
  openPullRequest: createBranchCommand('pullRequest'),
} satisfies CommandHandlers;
