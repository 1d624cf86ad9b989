import type { ChangedFile, DiffScope } from '@voice-coding/protocol';
import { REVIEW_PHRASES } from '../locales/en/dialogue/readouts.ts';
import { describeApprovalInFull } from '../readout/approvals/approval-announcement.ts';
import { describeFile, describeFiles, describeHunk } from '../readout/diffs/describe-changes.ts';
import type { ReviewFile, ReviewHunk } from '../readout/diffs/review-types.ts';
import type { CommandHandler, CommandHandlers } from './commands.ts';
import { sendCommand } from './effects.ts';
import { findOldestApproval, type HostedSession } from './hosts.ts';
import { queueSessionReadout } from './live-readouts.ts';
import { createAnswerRequest, sayError, sayFeedback } from './readout-actions.ts';
import type { Action, DialogueState, Reducer } from './state.ts';

interface Position {
  fileIndex: number;
  hunkIndex: number;
}

type ReviewSource =
  | { approvalId: string; files: (ReviewFile & { hunks: ReviewHunk[] })[] }
  | { scope: DiffScope; files: ChangedFile[] };

export interface Review {
  key: string;
  source: ReviewSource;
  nextChange: Position;
  nextFile: Position;
}

export type ReviewState = Review | null;

const START: Position = { fileIndex: 0, hunkIndex: 0 };

export const reduceReview: Reducer<ReviewState> = (review, event) => {
  if (event.type === 'reviewAdvanced') return [event.review];
  return event.type === 'focusChanged' && review
    ? [null, { effect: 'setReviewFocus', focus: null }]
    : [review];
};

/** Changes when a review of `target` would cover other changes than before. */
function getReviewKey(target: HostedSession): string {
  const { id, linesAdded, linesRemoved } = target.session;
  return findOldestApproval(target)?.id ?? `${id}:${linesAdded}:${linesRemoved}`;
}

/** Reviews the pending edit, or else the session's own changes, or else the working tree. */
function startReview(
  target: HostedSession,
  state: DialogueState,
  onStart: (review: Review) => Action[],
): Action[] {
  const { hostId, sessionId, session } = target;

  function useSource(source: ReviewSource): Action[] {
    const review = { key: getReviewKey(target), source, nextChange: START, nextFile: START };
    return [{ type: 'reviewAdvanced', review }, ...onStart(review)];
  }

  function listChanges(scope: DiffScope): Action {
    return sendCommand(hostId, 'git.changes', { sessionId, scope }, ({ files }) =>
      files.length === 0 && scope === 'session' && session.branch !== ''
        ? [listChanges('workingTree')]
        : useSource({ scope, files }),
    );
  }

  const approval = findOldestApproval(target);
  return approval?.diff
    ? useSource({ approvalId: approval.id, files: state.environment.parseDiff(approval.diff) })
    : [listChanges('session')];
}

/** What describes a pending approval ends with it, since it would sound like the next one. */
function sayReview(target: HostedSession, sentences: readonly string[]): Action {
  const approvalId = findOldestApproval(target)?.id;
  return queueSessionReadout(target, createAnswerRequest(target), ({ host }) =>
    approvalId === undefined || host.approvals.has(approvalId) ? sentences : [],
  );
}

function readChange(target: HostedSession, review: Review, position: Position): Action[] {
  const { source } = review;
  const { fileIndex, hunkIndex } = position;

  function readHunk(file: ReviewFile, hunks: readonly ReviewHunk[]): Action[] {
    const hunk = hunks[hunkIndex];
    const nextFile = { fileIndex: fileIndex + 1, hunkIndex: 0 };
    const nextChange =
      hunkIndex + 1 < hunks.length ? { fileIndex, hunkIndex: hunkIndex + 1 } : nextFile;
    const focus =
      'scope' in source
        ? { sessionId: target.sessionId, scope: source.scope, path: file.path, hunkIndex }
        : { approvalId: source.approvalId, ...position };
    return [
      { type: 'reviewAdvanced', review: { ...review, nextChange, nextFile } },
      { effect: 'setReviewFocus', focus },
      sayReview(target, [
        ...(hunkIndex === 0 ? [describeFile(file)] : []),
        ...(hunks.length > 1 ? [REVIEW_PHRASES.changeNumber(hunkIndex + 1, hunks.length)] : []),
        ...(hunk ? describeHunk(hunk) : [REVIEW_PHRASES.noText]),
        nextChange.fileIndex < source.files.length
          ? REVIEW_PHRASES.moreChanges
          : REVIEW_PHRASES.lastChange,
      ]),
    ];
  }

  const end = sayFeedback(
    source.files.length === 0 ? REVIEW_PHRASES.noChanges : REVIEW_PHRASES.lastFile,
  );
  if ('approvalId' in source) {
    const file = source.files[fileIndex];
    return file ? [...readHunk(file, file.hunks), { type: 'requestReopened' }] : [end];
  }
  const file = source.files[fileIndex];
  if (!file) return [end];
  return [
    {
      effect: 'readHunks',
      session: target,
      scope: source.scope,
      file,
      onResult: (hunks) => readHunk(file, hunks),
      onError: (errorText) => [sayError(errorText)],
    },
  ];
}

const readPendingRequest: CommandHandler = (target) => {
  const approval = findOldestApproval(target);
  return [
    approval
      ? sayReview(target, describeApprovalInFull(approval))
      : sayFeedback(REVIEW_PHRASES.noRequest),
  ];
};

/** A pending request without a diff is read itself, since other changes would sound like its own. */
function createReviewCommand(handleCommand: CommandHandler): CommandHandler {
  return (target, ...context) =>
    (findOldestApproval(target)?.diff === '' ? readPendingRequest : handleCommand)(
      target,
      ...context,
    );
}

function createStepCommand(step: 'nextChange' | 'nextFile'): CommandHandler {
  return createReviewCommand((target, state) => {
    const readNext = (review: Review): Action[] => readChange(target, review, review[step]);
    return state.review?.key === getReviewKey(target)
      ? readNext(state.review)
      : startReview(target, state, readNext);
  });
}

export const REVIEW_COMMANDS = {
  listChanges: (target, state) =>
    startReview(target, state, ({ source: { files } }) => [
      sayReview(target, files.length === 0 ? [REVIEW_PHRASES.noChanges] : describeFiles(files)),
    ]),
  readDiff: createReviewCommand((target, state) =>
    startReview(target, state, (review) => readChange(target, review, START)),
  ),
  nextChange: createStepCommand('nextChange'),
  nextFile: createStepCommand('nextFile'),
  readCommand: readPendingRequest,
  readPlan: readPendingRequest,
} satisfies CommandHandlers;
