import { mkdtempSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Environment } from '@voice-coding/companion';
import { onTestFinished } from 'vitest';
import type { TestCompanion } from '../../dev/test-companion/index.ts';
import { openSession, type SessionDriver } from '../../dev/test-companion/session-driver.ts';
import { startTestCompanion } from '../../dev/test-companion/vitest.ts';
import { startMockModel, type MockModel } from './mock-model.ts';
import type { AgentSetup } from './setups/agent-setup.ts';

export const ORIGINAL_TEXT = Array.from({ length: 30 }, (_, index) => `line ${index + 1};\n`).join(
  '',
);

export interface AgentSession {
  model: MockModel;
  companion: TestCompanion;
  session: SessionDriver;
  /** All that the agent's CLI may inherit. */
  environment: Environment;

  /** Sends a prompt that the model answers with an edit of line 20 of `notes.txt`. */
  requestEdit: () => Promise<unknown>;
  readNotes: () => string;
}

/** Opens a session of a real agent that has a temporary home directory and the mock model. */
export async function startAgentSession(setup: AgentSetup): Promise<AgentSession> {
  const homeDirectory = realpathSync(mkdtempSync(join(tmpdir(), 'agent-home-')));
  onTestFinished(() => rm(homeDirectory, { recursive: true, force: true }));
  const model = await startMockModel(setup);
  onTestFinished(model.stop);
  const environment = model.createEnvironment(homeDirectory);
  const companion = await startTestCompanion({ environment });
  const notesPath = join(companion.projectDirectory, 'notes.txt');
  writeFileSync(notesPath, ORIGINAL_TEXT);
  const session = await openSession(companion, { agentId: setup.agentId });

  return {
    model,
    companion,
    session,
    environment,
    requestEdit() {
      model.enqueueResponses(setup.editFile(notesPath, 'line 20;', 'edited;'));
      return session.sendMessage('edit the notes');
    },
    readNotes: () => readFileSync(notesPath, 'utf8'),
  };
}
