import type {
  ChangedFile,
  CommandInput,
  CommandResult,
  CommandType,
  DiffScope,
} from '@voice-coding/protocol';
import type { ReadoutPart } from '../output/readout-queue.ts';
import type { SynthesisOptions } from '../output/speech-synthesizer.ts';
import type { ReviewHunk } from '../readout/diffs/review-types.ts';
import type { SessionKey } from './hosts.ts';
import { sayError } from './readout-actions.ts';
import type { Action } from './state.ts';

export type TabName = 'chat' | 'diff' | 'terminal' | 'browser' | 'memory';

/** The hunk that a spoken review is reading. */
export type ReviewFocus =
  | { approvalId: string; fileIndex: number; hunkIndex: number }
  | { sessionId: string; scope: DiffScope; path: string; hunkIndex: number };

/** Pure functions that map the outcome of an effect to the actions that follow it. */
export interface Continuation<Result> {
  onResult: (result: Result) => Action[];
  onError: (errorText: string) => Action[];
}

export type Effect =
  | { effect: 'play'; part: ReadoutPart; options: SynthesisOptions }
  | { effect: 'stopPlayback' }
  | ({
      effect: 'sendCommand';
      hostId: string;
      commandType: CommandType;
      input: CommandInput<CommandType>;
    } & Continuation<never>)
  /** Its result is the id of the message, once that is in the outbox. */
  | ({
      effect: 'sendMessage';
      hostId: string;
      message: CommandInput<'user.message'>;
    } & Continuation<string>)
  | { effect: 'retryMessage' | 'discardMessage'; hostId: string; messageId: string }
  | { effect: 'updateDraft'; session: SessionKey; getText: (draft: string) => string }
  | ({
      effect: 'readHunks';
      session: SessionKey;
      scope: DiffScope;
      file: ChangedFile;
    } & Continuation<ReviewHunk[]>)
  | { effect: 'showSession'; session: SessionKey }
  | { effect: 'selectTab'; sessionId: string; tab: TabName }
  | { effect: 'setReviewFocus'; focus: ReviewFocus | null }
  | { effect: 'setSpeechRate'; rate: number };

/** By default, a failure is spoken. */
export function sendCommand<Type extends CommandType>(
  hostId: string,
  commandType: Type,
  input: CommandInput<Type>,
  onResult: (result: CommandResult<Type>) => Action[],
  onError = (errorText: string): Action[] => [sayError(errorText)],
): Effect {
  return { effect: 'sendCommand', hostId, commandType, input, onResult, onError };
}

export function appendToDraft(session: SessionKey, text: string): Effect {
  const getText = (draft: string): string =>
    draft + (/\S$/.test(draft.slice(-1)) ? ' ' : '') + text;
  return { effect: 'updateDraft', session, getText };
}

export function replaceDraft(session: SessionKey, text: string): Effect {
  return { effect: 'updateDraft', session, getText: () => text };
}

/** Leaves a draft that no longer ends with `text`. */
export function removeFromDraft(session: SessionKey, text: string): Effect {
  const getText = (draft: string): string =>
    draft.endsWith(text) ? draft.slice(0, -text.length).trimEnd() : draft;
  return { effect: 'updateDraft', session, getText };
}
