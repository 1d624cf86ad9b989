import { isDeepStrictEqual } from 'node:util';
import { CommandError, type Session, type SessionControls } from '@voice-coding/protocol';
import type { ControlsPatch } from '../../agents/acp/agent-controls.ts';
import type { Conversation } from '../../agents/acp/conversation.ts';
import { PLANNING_MODE_ID } from '../../agents/agent-profile.ts';
import type { AgentService } from '../../agents/index.ts';
import type { AgentPool } from '../agent-pool/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { MessageService } from '../messages/index.ts';
import type { SessionService } from '../sessions/index.ts';
import {
  createControlsRepository,
  type Selection,
  type StoredControls,
} from './controls-repository.ts';
import { findMode, getWorkingModeId, isAskingMode } from './mode-policy.ts';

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
  messages: MessageService;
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
  { storage, restoreState, eventLog, commands }: FeatureContext,
  { sessions, agents, agentPool, messages }: ControlsDependencies,
): ControlsService {
  const repository = createControlsRepository(storage);
  // A backup may have a mode that does not ask, which the user has left since.
  if (restoreState.isFirstStart) repository.resetModes();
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
    if (patch.modeId !== undefined) {
      controls.asksBeforeActing = isAskingMode(agents.getProfile(session.agentId), patch.modeId);
    }
    if (isDeepStrictEqual(controls, previousControls)) return;
    const { slashCommands, ...storedControls } = controls;
    repository.saveControls(storedControls);
    slashCommandsBySession.set(session.id, slashCommands);
    eventLog.publish({ type: 'controls.update', ...controls });
  }

  function saveSelection(sessionId: string, selection: Partial<Selection>): void {
    storage.runTransaction(() => {
      applyPatch(sessions.getSession(sessionId), selection);
      // Planning is temporary, so the stored selection remains the mode that follows it.
      if (selection.modeId !== PLANNING_MODE_ID) repository.saveSelection(sessionId, selection);
    });
  }

  /** Devices never see the agent's initial mode, which no prompt runs in. */
  async function prepareConversation(session: Session, conversation: Conversation): Promise<void> {
    const { modes = [], modeId = null, models = [], modelId = null } = conversation.initialControls;
    const selection = repository.findSelection(session.id);
    const startModelId = models.find(({ id }) => id === selection?.modelId)?.id ?? modelId;
    const profile = agents.getProfile(session.agentId);
    const wasPlanning = getControls(session.id).modeId === PLANNING_MODE_ID;
    const planningMode = wasPlanning ? findMode(profile, modes, 'planning') : undefined;
    const startModeId =
      planningMode?.id ?? getWorkingModeId(profile, modes, selection?.modeId) ?? modeId;
    if (startModelId && startModelId !== modelId) await conversation.setModel(startModelId);
    if (startModeId && startModeId !== modeId) await conversation.setMode(startModeId);
    const { supportsSteering } = conversation;
    applyPatch(session, {
      modes,
      modeId: startModeId,
      models,
      modelId: startModelId,
      supportsSteering,
      ...(profile.hasPartialTokenCounts && { hasPartialTokenCounts: true }),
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

  /**
   * Follows a mode switch that the agent made by itself. The end of planning returns to the user's
   * selection. A switch from an asking selection to a mode that does not ask is undone.
   */
  async function reconcileMode(
    { id: sessionId, agentId }: Session,
    wasPlanning: boolean,
  ): Promise<void> {
    const conversation = await agentPool.getConversation(sessionId);
    const profile = agents.getProfile(agentId);
    const { modes, modeId, asksBeforeActing } = getControls(sessionId);
    const selectedModeId = repository.findSelection(sessionId)?.modeId;
    const workingModeId = getWorkingModeId(profile, modes, selectedModeId);
    if (!workingModeId || modeId === PLANNING_MODE_ID || switchingSessionIds.has(sessionId)) return;
    const hasStoppedAsking = !asksBeforeActing && isAskingMode(profile, workingModeId);
    try {
      if (modeId !== workingModeId && (wasPlanning || hasStoppedAsking)) {
        await setMode(sessionId, conversation, workingModeId);
      }
    } catch {
      if (!conversation.closeSignal.aborted) agentPool.stopAgent(sessionId);
      return;
    }
    if (!wasPlanning) return;
    const modeName = modes.find(({ id }) => id === workingModeId)?.name ?? workingModeId;
    storage.runTransaction(() =>
      messages.addNotice(sessionId, 'info', `Planning has ended. The mode is now ${modeName}.`),
    );
  }

  eventLog.registerSnapshot('controls', (sessionIds) => {
    const selectedControls = sessionIds?.flatMap((id) => repository.findControls(id) ?? []);
    return (selectedControls ?? repository.listControls()).map(addSlashCommands);
  });
  eventLog.subscribe((event) => {
    if (event.type === 'session.removed') slashCommandsBySession.delete(event.sessionId);
    if (event.type === 'session.cleared')
      applyPatch(sessions.getSession(event.sessionId), { plan: [] });
  });
  agentPool.setHooks({ prepareConversation });
  agentPool.onUpdates((session, updates) => {
    for (const update of updates) {
      if (update.type !== 'controls') continue;
      const wasPlanning = getControls(session.id).modeId === PLANNING_MODE_ID;
      applyPatch(session, update.controls);
      // A rejection means that the agent did not start, which the next prompt reports.
      if (update.controls.modeId) reconcileMode(session, wasPlanning).catch(() => undefined);
    }
  });

  commands.registerEffect('controls.setMode', async ({ sessionId, modeId }) => {
    const conversation = await agentPool.getConversation(sessionId);
    assertOffered(getControls(sessionId).modes, 'modeId', modeId);
    await setMode(sessionId, conversation, modeId);
    return {};
  });

  commands.registerEffect('controls.selectMode', async ({ sessionId, purpose }) => {
    const conversation = await agentPool.getConversation(sessionId);
    const profile = agents.getProfile(sessions.getSession(sessionId).agentId);
    const mode = findMode(profile, getControls(sessionId).modes, purpose);
    if (mode) await setMode(sessionId, conversation, mode.id);
    return { modeName: mode?.name ?? null };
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
