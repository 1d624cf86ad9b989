import { createUuid, type RandomSource } from '@voice-coding/protocol';
import * as z from 'zod';
import type { AgentProfile } from '../agent-profile.ts';
import {
  createToolCall,
  mergeToolCall,
  toolCallUpdateSchema,
  type ToolCall,
  type ToolCallUpdate,
} from '../tool-call.ts';
import { decodeControlsUpdate, type ControlsPatch } from './agent-controls.ts';

interface ToolCallChange {
  type: 'toolCall';
  toolCall: ToolCall;
  startsMessage: boolean;
}

/** Without `startsMessage`, an update continues the preceding text or changes an earlier tool call. */
type MessageUpdate =
  { type: 'text'; role: 'user' | 'agent'; text: string; startsMessage: boolean } | ToolCallChange;

export type AgentUpdate =
  | MessageUpdate
  | { type: 'controls'; controls: ControlsPatch }
  | { type: 'context'; usedPercent: number };

export const isMessageUpdate = (update: AgentUpdate): update is MessageUpdate =>
  update.type === 'text' || update.type === 'toolCall';

export interface UpdateDecoder {
  /** Validates `session/update` parameters, drops unused ones and coalesces adjacent ones. */
  decodeUpdates: (notifications: unknown[]) => AgentUpdate[];
  updateToolCall: (update: ToolCallUpdate) => ToolCallChange;
  /** Resolves to the input of the first `in_progress` update of `toolCall`, which may never arrive. */
  waitForStartInput: (toolCall: ToolCall) => Promise<ToolCall['input']>;
  hasRunningToolCall: () => boolean;
  releaseToolCalls: () => void;
}

/** The unvalidated parameters of `session/update`. `sessionUpdate` selects the schema. */
type RawNotification = { update?: { sessionUpdate?: unknown } | null } | null | undefined;

const chunkSchema = z.object({
  content: z.object({ text: z.string().optional() }),
  messageId: z.string().nullish(),
});

/** `used` and `size` are token counts of the model's context window. */
const contextUpdateSchema = z
  .object({ used: z.number().nonnegative(), size: z.number().positive() })
  .transform(({ used, size }): AgentUpdate => ({
    type: 'context',
    usedPercent: Math.min(100, Math.round((100 * used) / size)),
  }));

function appendUpdate(updates: AgentUpdate[], update: AgentUpdate): void {
  const last = updates.at(-1);
  if (
    update.type === 'text' &&
    last?.type === 'text' &&
    last.role === update.role &&
    !update.startsMessage
  ) {
    last.text += update.text;
  } else if (
    update.type === 'toolCall' &&
    last?.type === 'toolCall' &&
    last.toolCall.id === update.toolCall.id
  ) {
    last.toolCall = update.toolCall;
  } else {
    updates.push(update);
  }
}

export function createUpdateDecoder(
  profile: AgentProfile,
  workDir: string,
  random: RandomSource,
): UpdateDecoder {
  const toolCalls = new Map<string, ToolCall>();
  const startInputs = new Map<string, PromiseWithResolvers<ToolCall['input']>>();
  // Ids with a common prefix are adjacent in an index, so a batch of them changes few pages.
  const idPrefix = createUuid(random);
  let toolCallCount = 0;
  let lastMessageId: string | undefined;

  function getStartInput({ id }: ToolCall): PromiseWithResolvers<ToolCall['input']> {
    const startInput = startInputs.get(id) ?? Promise.withResolvers();
    startInputs.set(id, startInput);
    return startInput;
  }

  function updateToolCall(update: ToolCallUpdate): ToolCallChange {
    const previous = toolCalls.get(update.toolCallId);
    const merged = mergeToolCall(
      previous ?? createToolCall(`${idPrefix}-${toolCallCount++}`),
      update,
      workDir,
    );
    const isCommandEnd = merged.kind === 'execute' && update.status === 'completed';
    const toolCall = isCommandEnd
      ? { ...merged, ...profile.readCommandResult?.(merged.output, update.rawOutput) }
      : merged;
    toolCalls.set(update.toolCallId, toolCall);
    if (update.status === 'in_progress' && update.rawInput)
      getStartInput(toolCall).resolve(update.rawInput);
    return { type: 'toolCall', toolCall, startsMessage: !previous };
  }

  function decodeChunk(role: 'user' | 'agent', update: unknown): AgentUpdate | undefined {
    const chunk = chunkSchema.safeParse(update).data;
    if (!chunk?.content.text) return undefined;
    const text = profile.normalizeChunk?.(chunk.content.text) ?? chunk.content.text;
    if (text === '') return undefined;
    const messageId = chunk.messageId ?? lastMessageId;
    const startsMessage = messageId !== lastMessageId;
    lastMessageId = messageId;
    return { type: 'text', role, text, startsMessage };
  }

  function decodeToolCall(update: unknown): AgentUpdate | undefined {
    const { data } = toolCallUpdateSchema.safeParse(update);
    // Without a title, an update of a call from an earlier turn has nothing to display.
    if (!data || (!data.title && !toolCalls.has(data.toolCallId))) return undefined;
    return updateToolCall(data);
  }

  function decodeUpdate(notification: RawNotification): AgentUpdate | undefined {
    const update = notification?.update;
    const kind = update?.sessionUpdate;
    if (typeof kind !== 'string') return undefined;
    if (kind === 'agent_message_chunk') return decodeChunk('agent', update);
    if (kind === 'user_message_chunk') return decodeChunk('user', update);
    if (kind === 'tool_call' || kind === 'tool_call_update') return decodeToolCall(update);
    if (kind === 'usage_update') return contextUpdateSchema.safeParse(update).data;
    const controls = decodeControlsUpdate(profile, kind, update);
    return controls && { type: 'controls', controls };
  }

  return {
    decodeUpdates(notifications) {
      const updates: AgentUpdate[] = [];
      for (const notification of notifications) {
        const update = decodeUpdate(notification as RawNotification);
        if (update) appendUpdate(updates, update);
      }
      return updates;
    },
    updateToolCall,
    waitForStartInput: (toolCall) => getStartInput(toolCall).promise,
    hasRunningToolCall: () => toolCalls.values().some(({ status }) => status === 'running'),
    releaseToolCalls() {
      toolCalls.clear();
      startInputs.clear();
    },
  };
}
