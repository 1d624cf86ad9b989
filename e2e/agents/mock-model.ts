import { existsSync, mkdirSync, symlinkSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { LLMock, type ChatCompletionRequest, type FixtureResponse } from '@copilotkit/aimock';
import type { Environment } from '@voice-coding/companion';
import type { AgentSetup } from './setups/agent-setup.ts';

/** The only programs of this machine that an agent finds, so that no installed agent is picked up. */
const SYSTEM_PROGRAMS = ['bash', 'cat', 'env', 'git', 'ls', 'sh', 'touch', 'uname', 'which'];
const USAGE = { input_tokens: 100, output_tokens: 20 };

export interface MockModel {
  /** Answers the agent's next requests in order. A promise delays its answer. Then each answer is "Done." */
  enqueueResponses: (...responses: (FixtureResponse | Promise<FixtureResponse>)[]) => void;
  /** The raw bodies of the agent's requests, without auxiliary ones. */
  requestBodies: string[];
  /** Configures the agent in the temporary `homeDirectory` and returns the companion's whole environment. */
  createEnvironment: (homeDirectory: string) => Environment;
  stop: () => Promise<void>;
}

function createSearchPath(homeDirectory: string): string {
  const programDirectory = join(homeDirectory, 'bin');
  mkdirSync(programDirectory, { recursive: true });
  symlinkSync(process.execPath, join(programDirectory, 'node'));
  for (const name of SYSTEM_PROGRAMS) {
    const paths = process.env.PATH?.split(delimiter).map((directory) => join(directory, name));
    const path = paths?.find(existsSync);
    if (path) symlinkSync(path, join(programDirectory, name));
  }
  return [join(import.meta.dirname, 'node_modules/.bin'), programDirectory].join(delimiter);
}

/** Starts a model server on loopback for the agent of `setup`. */
export async function startMockModel(setup: AgentSetup): Promise<MockModel> {
  const server = new LLMock({ host: '127.0.0.1', port: 0, responsesTools: 'extended' });
  const responses: (FixtureResponse | Promise<FixtureResponse>)[] = [];
  const requestBodies: string[] = [];
  const isTurnRequest = ({ tools = [] }: ChatCompletionRequest): boolean =>
    tools.some((tool) => tool.function.name === setup.shellToolName);

  server.on({ predicate: isTurnRequest }, async (_request, sent) => {
    requestBodies.push(sent?.raw ?? '');
    return { ...((await responses.shift()) ?? { content: 'Done.' }), usage: USAGE };
  });
  server.on({ predicate: () => true }, { content: 'Auxiliary response' });
  const url = await server.start();

  return {
    enqueueResponses: (...newResponses) => void responses.push(...newResponses),
    requestBodies,
    createEnvironment: (homeDirectory) => ({
      PATH: createSearchPath(homeDirectory),
      HOME: homeDirectory,
      ...setup.configureAgent(homeDirectory, url),
    }),
    stop: () => server.stop(),
  };
}
