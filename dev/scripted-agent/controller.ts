import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { appendTranscript } from './conversation.ts';
import type { Step } from './script.ts';
import {
  openAgentState,
  type AgentState,
  type ReceivedPrompt,
  type StepOutcome,
} from './state-directory.ts';
import { DEFAULT_GATE } from './steps/wait.ts';

/** Directs and observes every scripted agent process that shares one state directory. */
export interface AgentController {
  /** A prompt that contains `trigger`, ignoring case, runs `steps`. The latest matching script wins. */
  setScript: (trigger: string, steps: Step[]) => void;
  /** Ends the current or next `wait` step on `gate`. */
  releaseGate: (gate?: string) => void;
  getPrompts: () => ReceivedPrompt[];
  getPromptTexts: () => string[];
  getOutcomes: () => StepOutcome[];
  /** Includes processes that have exited. */
  getProcessIds: (kind: 'agent' | 'child') => number[];
  /** Stores a conversation as if it had been started in the agent's own CLI. Returns its id. */
  addConversation: (workDir: string, promptText: string, replyText: string) => string;
  /** Adds a turn from the agent's own CLI to the conversation of the latest prompt, dated a minute ahead. */
  addDeskTurn: (promptText: string, replyText: string) => void;
  setLoadError: AgentState['loadErrors']['append'];
}

export function getScriptedAgentCommand(stateDirectory: string): {
  command: string;
  args: string[];
} {
  return {
    command: process.execPath,
    args: [join(import.meta.dirname, 'main.ts'), stateDirectory],
  };
}

export function createAgentController(stateDirectory: string): AgentController {
  const state = openAgentState(stateDirectory);
  return {
    setScript: (trigger, steps) => state.scripts.append({ trigger, steps }),
    releaseGate: (gate = DEFAULT_GATE) => writeFileSync(state.getGatePath(gate), ''),
    getPrompts: state.prompts.readAll,
    getPromptTexts: () => state.prompts.readAll().map(({ text }) => text),
    getOutcomes: state.outcomes.readAll,
    getProcessIds: (kind) =>
      state.processes.readAll().flatMap((entry) => (entry.kind === kind ? entry.pid : [])),
    addConversation(workDir, promptText, replyText) {
      const conversation = { id: randomUUID(), workDir };
      appendTranscript(state, conversation, 'user', promptText);
      appendTranscript(state, conversation, 'agent', replyText);
      return conversation.id;
    },
    addDeskTurn(promptText, replyText) {
      const { conversationId = '', workDir = '' } = state.prompts.readAll().at(-1) ?? {};
      const fields = { conversationId, workDir, createdAt: Date.now() + 60_000 };
      state.transcripts.append({ ...fields, role: 'user', text: promptText });
      state.transcripts.append({ ...fields, role: 'agent', text: replyText });
    },
    setLoadError: state.loadErrors.append,
  };
}
