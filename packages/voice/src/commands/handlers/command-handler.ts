import type { ActivityReader } from '../../announcements/progress-announcer.ts';
import type { ReplyReader } from '../../announcements/reply-reader.ts';
import type { ConversationContext } from '../../conversation/conversation-context.ts';
import type { Dictation } from '../../conversation/dictation.ts';
import type { FollowUp } from '../../conversation/follow-up.ts';
import type { HostedSession } from '../../conversation/hosted-session.ts';
import type { SessionKey } from '../../conversation/ports.ts';
import type { CommandId } from '../../locales/en/command-table.ts';

export interface CommandContext extends ConversationContext {
  dictation: Dictation;
  followUp: FollowUp;
  replyReader: ReplyReader;
  getActivity: ActivityReader;
  setListeningPaused: (isPaused: boolean) => void;
}

export interface HandledUtterance {
  transcript: string;
  session: SessionKey;
  wasCommand: boolean;
}

/** The session is the one that was visible when the utterance began. */
export interface CommandRequest extends HostedSession {
  argument: string;
  startedAt: number;
  previousUtterance: HandledUtterance | null;
  /** Treats the utterance as ordinary speech, because its argument matches nothing. */
  handleAsSpeech: () => void;
}

/** A command without a handler is ordinary speech. */
export type CommandHandlers = Partial<
  Record<CommandId, (request: CommandRequest) => Promise<void> | void>
>;
