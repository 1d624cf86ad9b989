import { mkdirSync, mkdtempSync, realpathSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import type { Environment } from '@voice-coding/companion';
import { createAgentController, type AgentController } from '../scripted-agent/controller.ts';
import { createSampleRepository } from '../scripted-agent/sample-repository.ts';

/** The temporary files of one test companion. */
export interface TestWorkspace {
  /** Contains the other directories. A test may add its own files. */
  rootDirectory: string;
  homeDirectory: string;
  dataDirectory: string;
  /** The sample git repository. */
  projectDirectory: string;
  agentStateDirectory: string;
  /** An allow-list, so that no spawned agent can find the developer's credentials. */
  environment: Environment;
  /** Replies "You said: …" to a prompt without a script. */
  agent: AgentController;
  /** Adds a POSIX shell script as the first program of that name on `PATH`. */
  installProgram: (name: string, script: string) => void;
  removeFiles: () => Promise<void>;
}

export function createTestWorkspace(): TestWorkspace {
  const rootDirectory = realpathSync.native(mkdtempSync(join(tmpdir(), 'companion-test-')));
  const homeDirectory = join(rootDirectory, 'home');
  const projectDirectory = join(homeDirectory, 'duration-parser');
  const agentStateDirectory = join(rootDirectory, 'agent');
  const programDirectory = join(rootDirectory, 'programs');
  mkdirSync(homeDirectory);
  mkdirSync(programDirectory);
  createSampleRepository(projectDirectory);
  const agent = createAgentController(agentStateDirectory);
  agent.setScript('', [{ type: 'echo' }]);

  return {
    rootDirectory,
    homeDirectory,
    dataDirectory: join(rootDirectory, 'data'),
    projectDirectory,
    agentStateDirectory,
    environment: {
      PATH: [programDirectory, process.env.PATH].join(delimiter),
      HOME: homeDirectory,
      USERPROFILE: homeDirectory,
      LANG: 'C.UTF-8',
    },
    agent,
    installProgram: (name, script) =>
      writeFileSync(join(programDirectory, name), `#!/bin/sh\n${script}\n`, { mode: 0o755 }),
    removeFiles: () => rm(rootDirectory, { recursive: true, force: true, maxRetries: 5 }),
  };
}
