import type { AgentContext, ContentBlock, PromptResponse } from '@agentclientprotocol/sdk';
import { appendTranscript, type ScriptedConversation } from './conversation.ts';
import { runDemo } from './demo/index.ts';
import { findScript, runSteps } from './script.ts';
import type { AgentState } from './state-directory.ts';
import type { ScriptedTurn } from './turn.ts';

const DEFAULT_USAGE = { inputTokens: 100, outputTokens: 20 };

/** Returns the prompt's text. */
export function recordPrompt(
  state: AgentState,
  conversation: ScriptedConversation,
  blocks: ContentBlock[],
  { isSteering }: { isSteering: boolean },
): string {
  const text = blocks.flatMap((block) => (block.type === 'text' ? block.text : [])).join('\n');
  const images = blocks.flatMap((block) =>
    block.type === 'image' ? { mimeType: block.mimeType, data: block.data } : [],
  );
  const { id: conversationId, workDir, modeId, modelId } = conversation;
  state.prompts.append({
    conversationId,
    text,
    images,
    isSteering,
    workDir,
    modeId,
    modelId,
    receivedAt: Date.now(),
  });
  appendTranscript(state, conversation, 'user', text);
  return text;
}

export async function runTurn(
  fields: Pick<ScriptedTurn, 'state' | 'conversation' | 'promptText' | 'signal'>,
  client: AgentContext,
): Promise<PromptResponse & { usage: object }> {
  const { conversation, signal } = fields;
  const turn: ScriptedTurn = {
    ...fields,
    client,
    usage: DEFAULT_USAGE,
    sendUpdate(update) {
      signal.throwIfAborted();
      return client.notify('session/update', { sessionId: conversation.id, update });
    },
  };
  try {
    const steps = findScript(turn);
    await (steps ? runSteps(turn, steps) : runDemo(turn));
  } catch (error) {
    if (!signal.aborted) throw error;
  }
  return {
    stopReason: signal.aborted ? 'cancelled' : 'end_turn',
    usage: { ...turn.usage, totalTokens: turn.usage.inputTokens + turn.usage.outputTokens },
  };
}
