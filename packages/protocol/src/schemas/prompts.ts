import * as z from 'zod';
import { attachment, attachmentSummary } from './attachments.ts';
import { defineCommand } from './define-command.ts';
import { count, id } from './fields.ts';

/** A user message that waits for the running turn. It keeps its `id` when it enters the history. */
const queuedPrompt = z.object({
  id,
  text: z.string(),
  imageRef: id.nullable(),
  attachments: z.array(attachmentSummary).optional(),
  spoken: z.boolean(),
  /** It is delivered only after `queue.resume` or `prompt.sendNow`. Other messages overtake it. */
  isHeld: z.boolean(),
});
export type QueuedPrompt = z.infer<typeof queuedPrompt>;

const promptQueue = z.object({ sessionId: id, prompts: z.array(queuedPrompt) });
export type PromptQueue = z.infer<typeof promptQueue>;

const promptKey = { sessionId: id, messageId: id };

export const commands = {
  /** The text `/clear` resets the session instead of reaching the agent. */
  'user.message': defineCommand(
    {
      sessionId: id,
      text: z.string(),
      /** They travel in the same command, so that they commit together with the text. */
      attachments: z.array(attachment).optional(),
      /** The `imageRef` of the message if it has an image or a drawing. Defaults to the `commandId`. */
      imageRef: id.optional(),
      spoken: z.boolean().optional(),
      /** Delivered as steering where the agent supports it, otherwise queued next. */
      isContinuation: z.boolean().optional(),
      /** The approval that was pending while this was spoken. The message waits for its decision. */
      pendingApprovalId: id.optional(),
      /** How long a delayed or repeated message has waited. It is held if it predates a restore. */
      ageMs: z.number().optional(),
    },
    { messageId: id, isQueued: z.boolean() },
  ),
  'prompt.edit': defineCommand({ ...promptKey, text: z.string() }, {}),
  /** Keeps the message, and those behind it, in the queue while this device edits it. */
  'prompt.lock': defineCommand(promptKey, {}),
  'prompt.unlock': defineCommand(promptKey, {}),
  'prompt.withdraw': defineCommand(promptKey, {
    wasQueued: z.boolean(),
    /** The running turn that already has the message. */
    runningTurnId: id.nullable(),
  }),
  'prompt.sendNow': defineCommand(promptKey, {}),
  'prompt.retry': defineCommand(promptKey, {}),
  'queue.resume': defineCommand({ sessionId: id }, { resumedCount: count }),
  /** Removes every queued message, held or not. */
  'queue.clear': defineCommand({ sessionId: id }, { removedCount: count }),
  /** With `turnId`, it stops no other turn. */
  'session.cancel': defineCommand(
    { sessionId: id, turnId: id.optional() },
    { wasRunning: z.boolean() },
  ),
};

export const events = {
  'prompt.queue': promptQueue,
  /** Replaces `deleteCount` prompts of the queue, from `index` on, with `prompts`. */
  'prompt.splice': promptQueue.extend({ index: count, deleteCount: count }),
};

export const snapshot = { promptQueues: z.array(promptQueue) };
