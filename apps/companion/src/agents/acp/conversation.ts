import type { ContentBlock } from '@agentclientprotocol/sdk';
import type { Dispose, RandomSource } from '@voice-coding/protocol';
import { waitWithTimeout } from '../../wait-with-timeout.ts';
import { PLANNING_MODE_ID } from '../agent-profile.ts';
import type { ToolCall } from '../tool-call.ts';
import { createAgentActivity } from './agent-activity.ts';
import { connectAgent, type AgentConnectionOptions } from './agent-connection.ts';
import type { ControlsPatch } from './agent-controls.ts';
import { createAcpClient, type ClientHandlers } from './client-handlers.ts';
import { setUpConversation, type SetupOptions } from './conversation-setup.ts';
import { listConversations } from './list-conversations.ts';
import { runPromptTurn, type PromptResult } from './prompt-turn.ts';
import { createUpdateDecoder, isMessageUpdate, type AgentUpdate } from './update-decoder.ts';

const START_INPUT_TIMEOUT_MS = 5000;
/** An agent stores its output up to this long after it has sent it. */
const WRITE_DELAY_MS = 500;

/** One ACP session in its own agent process. */
export interface Conversation {
  id: string;
  initialControls: ControlsPatch;
  isResumable: boolean;
  supportsSteering: boolean;
  closeSignal: AbortSignal;
  sendPrompt: (prompt: ContentBlock[], signal: AbortSignal) => Promise<PromptResult>;
  /** Adds `prompt` to the running turn. Resolves to false if the agent did not take it. */
  steerTurn: (prompt: ContentBlock[]) => Promise<boolean>;
  setMode: (modeId: string) => Promise<unknown>;
  setModel: (modelId: string) => Promise<unknown>;
  /**
   * Resolves to when the stored conversation last changed, if that was after this process's last
   * output. The cause can be a turn in the user's CLI, or no more than a new title.
   */
  findForeignWriteTime: () => Promise<number | undefined>;
  /** Calls `listener` once, after `timeoutMs` without a turn or any output. */
  onIdle: (timeoutMs: number, listener: () => void) => Dispose;
}

interface ConversationOptions extends AgentConnectionOptions, SetupOptions {
  random: RandomSource;
  handlers: ClientHandlers;
}

/** Messages are history then, and no prompt runs in a mode that is reported before the setup ends. */
const appliesWhileLoading = (update: AgentUpdate): boolean =>
  update.type === 'context' || (update.type === 'controls' && !update.controls.modeId);

/** Resolves to the conversation and to the messages that the agent replayed while it was loading. */
export async function openConversation(
  options: ConversationOptions,
): Promise<{ conversation: Conversation; history: AgentUpdate[] }> {
  const { profile, workDir, clock, random, handlers } = options;
  const decoder = createUpdateDecoder(profile, workDir, random);
  const activity = createAgentActivity(clock);
  const history: AgentUpdate[] = [];
  let phase: 'loading' | 'idle' | 'prompting' = 'loading';
  /** On the wall clock, as the times that the agent reports. */
  let ownWriteTime = 0;

  function enterIdlePhase(): void {
    phase = 'idle';
    ownWriteTime = clock.now();
  }

  function applyUpdates(updates: AgentUpdate[]): void {
    activity.recordActivity();
    if (phase === 'loading') history.push(...updates);
    if (phase === 'idle' && updates.some(isMessageUpdate)) ownWriteTime = clock.now();
    handlers.applyUpdates(phase === 'loading' ? updates.filter(appliesWhileLoading) : updates);
  }

  function waitForInput(toolCall: ToolCall): Promise<ToolCall['input'] | undefined> {
    return waitWithTimeout(clock, START_INPUT_TIMEOUT_MS, decoder.waitForStartInput(toolCall));
  }

  const requestPermission: ClientHandlers['requestPermission'] = async (toolCall, signal) => {
    const normalizedCall = await profile.normalizeRequest?.(toolCall, () => waitForInput(toolCall));
    return handlers.requestPermission(normalizedCall ?? toolCall, signal);
  };

  const connection = await connectAgent(
    options,
    createAcpClient(decoder, {
      applyUpdates,
      requestPermission: (toolCall, sdkSignal) =>
        activity.trackRequest(sdkSignal, (signal) => requestPermission(toolCall, signal)),
      askQuestion: (request, sdkSignal) =>
        activity.trackRequest(sdkSignal, (signal) => handlers.askQuestion(request, signal)),
    }),
  );
  const { capabilities, supportsSteering, closeSignal, request } = connection;
  const { conversationId: sessionId, settings } = await setUpConversation(connection, options);
  enterIdlePhase();
  decoder.releaseToolCalls();

  const turnContext = { profile, clock, connection, conversationId: sessionId, activity, decoder };
  const { modeConfigId, modelConfigId } = settings;
  const setOption = (configId: string, value: string): Promise<unknown> =>
    request('session/set_config_option', { sessionId, configId, value });
  const setAgentMode = (modeId: string): Promise<unknown> =>
    modeConfigId
      ? setOption(modeConfigId, modeId)
      : request('session/set_mode', { sessionId, modeId });

  async function setMode(modeId: string): Promise<unknown> {
    const { planningOption, askingModeIds: [askingModeId = modeId] = [] } = profile;
    if (!planningOption) return setAgentMode(modeId);
    const isPlanning = modeId === PLANNING_MODE_ID;
    await setAgentMode(isPlanning ? askingModeId : modeId);
    const { configId, onValue, offValue } = planningOption;
    return setOption(configId, isPlanning ? onValue : offValue);
  }

  async function findForeignWriteTime(): Promise<number | undefined> {
    if (profile.locksConversation) return undefined;
    const conversations = await listConversations(connection, workDir);
    const updatedAt = conversations?.find(({ id }) => id === sessionId)?.updatedAt;
    const isForeign = updatedAt && phase === 'idle' && updatedAt > ownWriteTime + WRITE_DELAY_MS;
    return isForeign ? updatedAt : undefined;
  }

  const conversation: Conversation = {
    id: sessionId,
    initialControls: settings.controls,
    isResumable: Boolean(capabilities.sessionCapabilities?.resume ?? capabilities.loadSession),
    supportsSteering,
    closeSignal,
    sendPrompt(prompt, signal) {
      phase = 'prompting';
      return runPromptTurn(turnContext, prompt, signal).finally(enterIdlePhase);
    },
    async steerTurn(prompt) {
      // Without `idleBehavior`, an agent whose turn has just ended starts one that no request awaits.
      const _meta = { steering: { idleBehavior: 'promptRequired' } };
      const { outcome } = await request<{ outcome?: string }>('_session/steering', {
        sessionId,
        prompt,
        _meta,
      });
      return outcome !== 'promptRequired' && outcome !== 'failed';
    },
    setMode,
    findForeignWriteTime,
    setModel: (modelId) =>
      modelConfigId
        ? setOption(modelConfigId, modelId)
        : request('session/set_model', { sessionId, modelId }),
    onIdle: (timeoutMs, listener) =>
      activity.onInactive(timeoutMs, () => phase === 'prompting', listener),
  };
  return { conversation, history: history.splice(0) };
}
