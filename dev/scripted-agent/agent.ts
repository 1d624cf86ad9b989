import { randomUUID } from 'node:crypto';
import * as acp from '@agentclientprotocol/sdk';
import {
  createConversation,
  getConfigOptions,
  getControls,
  listScriptedConversations,
  readTranscript,
  SLASH_COMMANDS,
  type ScriptedConversation,
} from './conversation.ts';
import { recordPrompt, runTurn } from './prompts.ts';
import type { AgentState } from './state-directory.ts';

const INITIALIZE_RESPONSE: acp.InitializeResponse = {
  protocolVersion: acp.PROTOCOL_VERSION,
  agentInfo: { name: 'demo-agent', title: 'Demo agent', version: '1.0.0' },
  agentCapabilities: {
    loadSession: true,
    promptCapabilities: { image: true },
    mcpCapabilities: { http: true },
    sessionCapabilities: { list: {} },
  },
  _meta: { steering: { supported: true } },
};

export function createScriptedAgent(state: AgentState): acp.AgentApp {
  const conversations = new Map<string, ScriptedConversation>();
  const runningTurns = new Map<string, AbortController>();

  function getConversation(sessionId: string): ScriptedConversation {
    const conversation = conversations.get(sessionId);
    if (!conversation) throw acp.RequestError.sessionNotFound(sessionId);
    return conversation;
  }

  function openConversation(
    conversation: ScriptedConversation,
    client: acp.AgentContext,
  ): acp.NewSessionResponse {
    const sessionId = conversation.id;
    conversations.set(sessionId, conversation);
    // Real agents announce their commands after the response that carries the session id.
    setImmediate(() => {
      void client.notify('session/update', {
        sessionId,
        update: { sessionUpdate: 'available_commands_update', availableCommands: SLASH_COMMANDS },
      });
    });
    return { sessionId, ...getControls(conversation) };
  }

  return acp
    .agent({ name: 'demo-agent' })
    .onRequest('initialize', () => INITIALIZE_RESPONSE)
    .onRequest('session/new', ({ params, client }) =>
      openConversation(createConversation(randomUUID(), params), client),
    )
    .onRequest('session/list', ({ params }) => ({
      sessions: listScriptedConversations(state, params.cwd),
    }))
    .onRequest('session/load', async ({ params, client }) => {
      const { sessionId } = params;
      const loadError = state.loadErrors.readAll().at(-1);
      if (loadError) throw acp.RequestError.internalError(loadError.data, loadError.message);
      const transcript = readTranscript(state, sessionId);
      if (transcript.length === 0) throw acp.RequestError.sessionNotFound(sessionId);
      for (const { role, text } of transcript) {
        await client.notify('session/update', {
          sessionId,
          update: {
            sessionUpdate: `${role}_message_chunk`,
            messageId: randomUUID(),
            content: { type: 'text', text },
          },
        });
      }
      return openConversation(createConversation(sessionId, params), client);
    })
    .onRequest('session/set_mode', ({ params }) => {
      getConversation(params.sessionId).modeId = params.modeId;
      return {};
    })
    .onRequest('session/set_config_option', ({ params }) => {
      const conversation = getConversation(params.sessionId);
      if (params.configId !== 'model') throw acp.RequestError.invalidParams(params);
      conversation.modelId = String(params.value);
      return { configOptions: getConfigOptions(conversation) };
    })
    .onRequest('session/prompt', ({ params: { sessionId, prompt }, client }) => {
      const conversation = getConversation(sessionId);
      const promptText = recordPrompt(state, conversation, prompt, { isSteering: false });
      const cancellation = new AbortController();
      runningTurns.set(sessionId, cancellation);
      return runTurn(
        { state, conversation, promptText, signal: cancellation.signal },
        client,
      ).finally(() => runningTurns.delete(sessionId));
    })
    .onRequest(
      '_session/steering',
      (params) => params as acp.PromptRequest,
      ({ params: { sessionId, prompt } }) => {
        if (!runningTurns.has(sessionId)) return { outcome: 'promptRequired' };
        recordPrompt(state, getConversation(sessionId), prompt, { isSteering: true });
        return { outcome: 'injected' };
      },
    )
    .onNotification('session/cancel', ({ params }) => runningTurns.get(params.sessionId)?.abort());
}
