import * as z from 'zod';
import { MAX_MESSAGE_PAGE_LENGTH } from '../limits.ts';
import { approvalFile, approvalState, expiryReason } from './approvals.ts';
import { attachmentSummary } from './attachments.ts';
import { defineCommand } from './define-command.ts';
import { count, id, timestamp } from './fields.ts';
import { grantScope } from './grants.ts';
import { nextCursor } from './paging.ts';

const messageDetail = z.discriminatedUnion('kind', [
  /** Role `user`. An interrupted prompt is sent again only by `prompt.retry`. */
  z.object({
    kind: z.literal('prompt'),
    isInterrupted: z.boolean(),
    attachments: z.array(attachmentSummary).optional(),
  }),
  /** Role `agent`. */
  z.object({ kind: z.literal('reply'), isComplete: z.boolean() }),
  /** Role `tool`. `text` is the title of the call. */
  z.object({
    kind: z.literal('toolCall'),
    /** ACP tool kind, such as `read`, `edit` or `execute`. */
    toolKind: z.string(),
    status: z.enum(['running', 'completed', 'failed']),
    /** The call is `failed` only because the user stopped the turn while it ran. */
    wasStopped: z.literal(true).optional(),
    filePath: z.string().nullable(),
    /** The end of the output. Empty where it is omitted; `toolOutput.subscribe` loads it. */
    output: z.string(),
  }),
  /** Role `system`. `text` is the approval's title. */
  z.object({
    kind: z.literal('approval'),
    approvalId: id,
    state: approvalState,
    expiryReason: expiryReason.optional(),
    decidedByGrant: grantScope.optional(),
    toolCallId: id.optional(),
    files: z
      .array(approvalFile.pick({ path: true, linesAdded: true, linesRemoved: true }))
      .optional(),
  }),
  /** Role `system`. */
  z.object({
    kind: z.literal('notice'),
    level: z.enum(['info', 'error']),
    /** The parts of `text` if it records the answers to a question. A skipped field has `null`. */
    answers: z.array(z.object({ question: z.string(), answer: z.string().nullable() })).optional(),
  }),
]);
export type MessageDetail = z.infer<typeof messageDetail>;

const message = z.object({
  /** For a user message, the `commandId` of its `user.message` command. */
  id,
  sessionId: id,
  /** Increases with each message of the session. */
  position: count,
  role: z.enum(['user', 'agent', 'tool', 'system']),
  text: z.string(),
  imageRef: id.nullable(),
  /** The text came from speech recognition. */
  spoken: z.boolean(),
  createdAt: timestamp,
  detail: messageDetail,
});
export type Message = z.infer<typeof message>;

const searchResult = message
  .pick({ id: true, sessionId: true, position: true, role: true, createdAt: true })
  .extend({ excerpt: z.array(z.object({ text: z.string(), isMatch: z.boolean() })) });
export type MessageSearchResult = z.infer<typeof searchResult>;

const toolCallKey = { sessionId: id, messageId: id };

export const commands = {
  /** Returns the latest `limit` messages before `beforePosition`, oldest first. */
  'message.list': defineCommand(
    {
      sessionId: id,
      beforePosition: count.optional(),
      limit: z.int().min(1).max(MAX_MESSAGE_PAGE_LENGTH),
      omit: z.enum(['toolOutput', 'toolCalls']).optional(),
    },
    { messages: z.array(message), hasOlder: z.boolean() },
  ),
  /** Newest first. `cursor` is the `nextCursor` of the previous page. */
  'message.search': defineCommand(
    { query: z.string().max(500), cursor: count.optional() },
    { results: z.array(searchResult), nextCursor },
  ),
  /** Sends the whole output and then its changes, as `toolOutput.update`, until the socket closes. */
  'toolOutput.subscribe': defineCommand(toolCallKey, {}),
  'toolOutput.unsubscribe': defineCommand(toolCallKey, {}),
};

export const events = {
  /** The session's stream starts here. Its earlier messages must be loaded with `message.list`. */
  'message.gap': z.object({ sessionId: id }),
  /** `text` replaces the output. With `isDelta` it is appended, and `truncateToolOutput` applies. */
  'toolOutput.update': z.object({ ...toolCallKey, text: z.string(), isDelta: z.boolean() }),
  /** Inserts or replaces a user, tool or system message. A change of tool output alone sends none. */
  'message.update': z.object({ sessionId: id, message }),
  /** Appends `text` to an agent message at `offset`, in UTF-16 code units. Offset 0 starts the message. */
  'agent.message': z.object({
    sessionId: id,
    messageId: id,
    position: count,
    createdAt: timestamp,
    offset: count,
    text: z.string(),
    isComplete: z.boolean(),
  }),
};
