import type { HostedSession } from '../../conversation/hosted-session.ts';
import { describeFile, describeFiles, describeHunk } from '../../readout/diffs/describe-changes.ts';
import { getReviewKey, listReviewedFiles, type ReviewedFile } from '../../review/review-source.ts';
import type { CommandContext, CommandHandlers } from './command-handler.ts';

const NO_CHANGES_TEXT = 'Nothing has changed.';

interface Position {
  fileIndex: number;
  hunkIndex: number;
}

interface Review {
  key: string;
  files: ReviewedFile[];
  nextChange: Position;
  nextFile: Position;
}

const START: Position = { fileIndex: 0, hunkIndex: 0 };

export function createReviewCommands(context: CommandContext): CommandHandlers {
  const { screen } = context;
  let review: Review | null = null;

  async function startReview(target: HostedSession): Promise<Review> {
    const files = await listReviewedFiles(context, target);
    review = { key: getReviewKey(target), files, nextChange: START, nextFile: START };
    return review;
  }

  async function readChange(
    currentReview: Review,
    { fileIndex, hunkIndex }: Position,
  ): Promise<void> {
    const { files } = currentReview;
    const file = files[fileIndex];
    if (!file) {
      context.sayFeedback(files.length === 0 ? NO_CHANGES_TEXT : 'That was the last file.');
      return;
    }
    const hunks = await file.readHunks();
    const hunk = hunks[hunkIndex];
    const nextFile = { fileIndex: fileIndex + 1, hunkIndex: 0 };
    const nextChange =
      hunkIndex + 1 < hunks.length ? { fileIndex, hunkIndex: hunkIndex + 1 } : nextFile;
    review = { ...currentReview, nextChange, nextFile };
    screen.setReviewFocus(file.getFocus(hunkIndex));
    context.sayAnswer([
      ...(hunkIndex === 0 ? [describeFile(file)] : []),
      ...(hunks.length > 1 ? [`Change ${hunkIndex + 1} of ${hunks.length}.`] : []),
      ...(hunk ? describeHunk(hunk) : ['There is no text to read.']),
      nextChange.fileIndex < files.length
        ? 'Say "next change" for more.'
        : 'That is the last change.',
    ]);
  }

  async function continueReview(
    target: HostedSession,
    step: 'nextChange' | 'nextFile',
  ): Promise<void> {
    const currentReview = review?.key === getReviewKey(target) ? review : await startReview(target);
    await readChange(currentReview, currentReview[step]);
  }

  context.observe(screen.visibleSession, () => {
    if (review) screen.setReviewFocus(null);
    review = null;
  });

  return {
    async listChanges(request) {
      const { files } = await startReview(request);
      context.sayAnswer(files.length === 0 ? [NO_CHANGES_TEXT] : describeFiles(files));
    },
    readDiff: async (request) => readChange(await startReview(request), START),
    nextChange: (request) => continueReview(request, 'nextChange'),
    nextFile: (request) => continueReview(request, 'nextFile'),
  };
}
