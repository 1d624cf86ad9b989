import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { PassThrough } from 'node:stream';
import type { AgentLauncher } from '@voice-coding/companion';
import type { Clock } from '@voice-coding/protocol';
import type { SeededRandom } from './seeded-random.ts';

const MAX_STEP_DELAY_MS = 400;
const PERMISSION_OPTIONS = [
  { optionId: 'allow', name: 'Allow', kind: 'allow_once' },
  { optionId: 'reject', name: 'Reject', kind: 'reject_once' },
];

interface IncomingMessage {
  id: number | string;
  method?: string;
  params?: { prompt?: { text: string }[] };
  result?: { outcome: { optionId?: string } };
}

/** ACP agents that run on the virtual clock, and what they did across all restarts. */
export interface SimulatedAgents {
  launchAgent: AgentLauncher;
  prompts: { sessionId: string | null; text: string }[];
  /** Each edit has its own file name. */
  editedFileNames: string[];
}

export function createSimulatedAgents(clock: Clock, random: SeededRandom): SimulatedAgents {
  const prompts: SimulatedAgents['prompts'] = [];
  const editedFileNames: string[] = [];
  let requestCount = 0;

  const waitForStep = (): Promise<void> =>
    new Promise((resolve) => clock.setTimeout(resolve, random.getInteger(MAX_STEP_DELAY_MS)));

  const launchAgent: AgentLauncher = ({ sessionId, workDir }) => {
    const [stdin, stdout] = [new PassThrough(), new PassThrough()];
    const exit = Promise.withResolvers<{ exitCode: number; signal: null; errorOutput: string }>();
    let permission = Promise.withResolvers<boolean>();

    function writeMessage(message: object): void {
      if (stdout.writable) stdout.write(`${JSON.stringify({ jsonrpc: '2.0', ...message })}\n`);
    }

    async function proposeEdit(): Promise<void> {
      const fileName = `edit-${++requestCount}.txt`;
      const diff = { type: 'diff', path: join(workDir, fileName), oldText: null, newText: 'text' };
      const toolCall = { toolCallId: fileName, title: 'Edit', kind: 'edit', content: [diff] };
      const params = { sessionId, toolCall, options: PERMISSION_OPTIONS };
      permission = Promise.withResolvers();
      writeMessage({ id: fileName, method: 'session/request_permission', params });
      if (await permission.promise) editedFileNames.push(fileName);
    }

    async function runTurn(id: IncomingMessage['id']): Promise<void> {
      for (const text of ['One. ', 'Two. ', 'Three.']) {
        await waitForStep();
        const update = { sessionUpdate: 'agent_message_chunk', content: { type: 'text', text } };
        writeMessage({ method: 'session/update', params: { sessionId, update } });
        if (random.getBoolean(0.2)) await proposeEdit();
      }
      writeMessage({ id, result: { stopReason: 'end_turn' } });
    }

    createInterface({ input: stdin }).on('line', (line) => {
      const { id, method, params, result } = JSON.parse(line) as IncomingMessage;
      if (method === 'initialize') writeMessage({ id, result: { protocolVersion: 1 } });
      if (method === 'session/new') writeMessage({ id, result: { sessionId } });
      if (method === 'session/prompt') {
        prompts.push({ sessionId, text: params?.prompt?.[0]?.text ?? '' });
        void runTurn(id);
      }
      if (!method) permission.resolve(result?.outcome.optionId === 'allow');
    });

    function terminate(): Promise<void> {
      stdout.end();
      exit.resolve({ exitCode: 0, signal: null, errorOutput: '' });
      return Promise.resolve();
    }

    return Promise.resolve({ stdin, stdout, exited: exit.promise, terminate });
  };

  return { launchAgent, prompts, editedFileNames };
}
