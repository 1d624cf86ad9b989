import { isDeepStrictEqual } from 'node:util';
import { CommandError, type Session, type SessionControls } from '@voice-coding/protocol';
import type { ControlsPatch } from '../../agents/acp/agent-controls.ts';
import type { Conversation } from '../../agents/acp/conversation.ts';
import type { AgentService } from '../../agents/index.ts';
import type { AgentPool } from '../agent-pool/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { SessionService } from '../sessions/index.ts';
import {
  createControlsRepository,
  type Selection,
  type StoredControls,
} from './controls-repository.ts';
import { getStartModeId, isAskingMode } from './mode-policy.ts';

const INITIAL_CONTROLS: Omit<StoredControls, 'sessionId'> = {
  modes: [],
  modeId: null,
  asksBeforeActing: true,
  models: [],
  modelId: null,
  plan: [],
  supportsSteering: false,
};

export interface ControlsService {
  getControls: (sessionId: string) => SessionControls;
}

interface ControlsDependencies {
  sessions: SessionService;
  agents: AgentService;
  agentPool: AgentPool;
}

function assertOffered(choices: { id: string }[], parameterName: string, choiceId: string): void {
  if (choices.some(({ id }) => id === choiceId)) return;
  throw new CommandError(
    'invalid_input',
    `${parameterName} ${choiceId} is not offered by the agent`,
    'The agent no longer offers that choice.',
  );
}

export function registerControls(
  { storage, eventLog, commands }: FeatureContext,
  { sessions, agents, agentPool }: ControlsDependencies,
): ControlsService {
  const repository = createControlsRepository(storage);
  // Each agent process reports these again. Stored for every session, they would dominate the snapshot.
  const slashCommandsBySession = new Map<string, SessionControls['slashCommands']>();

  const addSlashCommands = (controls: StoredControls): SessionControls => ({
    ...controls,
    slashCommands: slashCommandsBySession.get(controls.sessionId) ?? [],
  });
  const getControls = (sessionId: string): SessionControls =>
    addSlashCommands(repository.findControls(sessionId) ?? { sessionId, ...INITIAL_CONTROLS });

  function applyPatch(session: Session, patch: ControlsPatch): void {
    const previousControls = getControls(session.id);
    const controls = { ...previousControls, ...patch };
    if (isDeepStrictEqual(controls, previousControls)) return;
    if (controls.modeId !== previousControls.modeId) {
      controls.asksBeforeActing = isAskingMode(agents.getProfile(session.agentId), controls.modeId);
    }
    const { slashCommands, ...storedControls } = controls;
    repository.saveControls(storedControls);
    slashCommandsBySession.set(session.id, slashCommands);
    eventLog.publish({ type: 'controls.update', ...controls });
  }

  function saveSelection(sessionId: string, selection: Partial<Selection>): void {
    storage.runTransaction(() => {
      applyPatch(sessions.getSession(sessionId), selection);
      repository.saveSelection(sessionId, selection);
    });
  }

  /** Devices never see the agent's initial mode, which no prompt runs in. */
  async function prepareConversation(session: Session, conversation: Conversation): Promise<void> {
    const { modes = [], modeId = null, models = [], modelId = null } = conversation.initialControls;
    const selection = repository.findSelection(session.id);
    const startModelId = models.find(({ id }) => id === selection?.modelId)?.id ?? modelId;
    const startModeId =
      getStartModeId(agents.getProfile(session.agentId), modes, selection?.modeId) ?? modeId;
    if (startModelId && startModelId !== modelId) await conversation.setModel(startModelId);
    if (startModeId && startModeId !== modeId) await conversation.setMode(startModeId);
    const { supportsSteering } = conversation;
    applyPatch(session, {
      modes,
      modeId: startModeId,
      models,
      modelId: startModelId,
      supportsSteering,
    });
  }

  eventLog.registerSnapshot('controls', () => repository.listControls().map(addSlashCommands));
  eventLog.subscribe((event) => {
    if (event.type === 'session.removed') slashCommandsBySession.delete(event.sessionId);
    if (event.type === 'session.cleared')
      applyPatch(sessions.getSession(event.sessionId), { plan: [] });
  });
  agentPool.setHooks({ prepareConversation });
  agentPool.onUpdates((session, updates) => {
    for (const update of updates)
      if (update.type === 'controls') applyPatch(session, update.controls);
  });

  commands.registerEffect('controls.setMode', async ({ sessionId, modeId }) => {
    const conversation = await agentPool.getConversation(sessionId);
    assertOffered(getControls(sessionId).modes, 'modeId', modeId);
    await conversation.setMode(modeId);
    saveSelection(sessionId, { modeId });
    return {};
  });

  commands.registerEffect('controls.setModel', async ({ sessionId, modelId }) => {
    const conversation = await agentPool.getConversation(sessionId);
    assertOffered(getControls(sessionId).models, 'modelId', modelId);
    await conversation.setModel(modelId);
    saveSelection(sessionId, { modelId });
    return {};
  });

  return { getControls };
}
