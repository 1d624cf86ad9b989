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
  /** Sessions with an unanswered mode request, which the agent can confirm by reporting that mode. */
  const switchingSessionIds = new Set<string>();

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

  async function setMode(
    sessionId: string,
    conversation: Conversation,
    modeId: string,
  ): Promise<void> {
    switchingSessionIds.add(sessionId);
    try {
      await conversation.setMode(modeId);
      saveSelection(sessionId, { modeId });
    } finally {
      switchingSessionIds.delete(sessionId);
    }
  }

  /** Only the user can select a mode that acts without asking, so the agent's own switch is undone. */
  async function restoreAskingMode({ id: sessionId, agentId }: Session): Promise<void> {
    const conversation = await agentPool.getConversation(sessionId);
    const profile = agents.getProfile(agentId);
    const { modes, asksBeforeActing } = getControls(sessionId);
    if (asksBeforeActing || switchingSessionIds.has(sessionId)) return;
    if (!isAskingMode(profile, repository.findSelection(sessionId)?.modeId ?? null)) return;
    const askingModeId = getStartModeId(profile, modes, null);
    if (!askingModeId) return;
    await setMode(sessionId, conversation, askingModeId).catch(() => {
      if (!conversation.closeSignal.aborted) agentPool.stopAgent(sessionId);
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
    for (const update of updates) {
      if (update.type !== 'controls') continue;
      applyPatch(session, update.controls);
      // A rejection means that the agent did not start, which the next prompt reports.
      if (update.controls.modeId) restoreAskingMode(session).catch(() => undefined);
    }
  });

  commands.registerEffect('controls.setMode', async ({ sessionId, modeId }) => {
    const conversation = await agentPool.getConversation(sessionId);
    assertOffered(getControls(sessionId).modes, 'modeId', modeId);
    await setMode(sessionId, conversation, modeId);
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
