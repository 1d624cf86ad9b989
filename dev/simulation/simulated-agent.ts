import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { PassThrough } from 'node:stream';
import type { AgentLauncher } from '@voice-coding/companion';
import { MAX_STREAM_REPLAY_LENGTH, type Clock } from '@voice-coding/protocol';
import type { SeededRandom } from './seeded-random.ts';

const MAX_STEP_DELAY_MS = 400;
const USAGE_LIMIT_ERROR = { code: -32603, message: 'Usage limit reached' };
const PERMISSION_OPTIONS = [
  { optionId: 'allow', name: 'Allow', kind: 'allow_once' },
  { optionId: 'reject', name: 'Reject', kind: 'reject_once' },
];

interface IncomingMessage {
  id: number | string;
  method?: string;
  params?: { prompt?: { text: string }[] };
  result?: { outcome?: { optionId?: string }; action?: string };
}

interface ReceivedPrompt {
  sessionId: string | null;
  text: string;
}

interface AgentTurn {
  isCancelled: boolean;
  unusedSteering: ReceivedPrompt[];
}

/** ACP agents that run on the virtual clock, and what they did across all restarts. */
export interface SimulatedAgents {
  launchAgent: AgentLauncher;
  prompts: ReceivedPrompt[];
  /** Each edit has its own file name. */
  editedFileNames: string[];
  answeredQuestions: string[];
}

export function createSimulatedAgents(clock: Clock, random: SeededRandom): SimulatedAgents {
  const prompts: SimulatedAgents['prompts'] = [];
  const editedFileNames: string[] = [];
  const answeredQuestions: string[] = [];
  let requestCount = 0;

  const waitForStep = (): Promise<void> =>
    new Promise((resolve) => clock.setTimeout(resolve, random.getInteger(MAX_STEP_DELAY_MS)));

  const launchAgent: AgentLauncher = ({ sessionId, workDir }) => {
    const [stdin, stdout] = [new PassThrough(), new PassThrough()];
    const exit = Promise.withResolvers<{ exitCode: number; signal: null; errorOutput: string }>();
    const supportsSteering = random.getBoolean(0.6);
    /** Such an agent also discards the steering that it has not used. */
    const cancelsAtRejection = random.getBoolean(0.3);
    let response = Promise.withResolvers<IncomingMessage['result']>();
    let runningTurn: AgentTurn | undefined;

    function writeMessage(message: object): void {
      if (stdout.writable) stdout.write(`${JSON.stringify({ jsonrpc: '2.0', ...message })}\n`);
    }

    const sendUpdate = (update: object): void =>
      writeMessage({ method: 'session/update', params: { sessionId, update } });
    const sendText = (text: string): void =>
      sendUpdate({ sessionUpdate: 'agent_message_chunk', content: { type: 'text', text } });

    function sendRequest(method: string, params: object): Promise<IncomingMessage['result']> {
      response = Promise.withResolvers();
      writeMessage({ id: requestCount, method, params: { sessionId, ...params } });
      return response.promise;
    }

    /** Speech during an approval arrives as one message with a line for each utterance. */
    function recordPrompt(params: IncomingMessage['params']): ReceivedPrompt[] {
      const lines = params?.prompt?.[0]?.text.split('\n') ?? [];
      const receivedPrompts = lines.map((text) => ({ sessionId, text }));
      prompts.push(...receivedPrompts);
      return receivedPrompts;
    }

    async function proposeEdit(turn: AgentTurn): Promise<void> {
      const fileName = `edit-${++requestCount}.txt`;
      const diff = { type: 'diff', path: join(workDir, fileName), oldText: null, newText: 'text' };
      const toolCall = { toolCallId: fileName, title: 'Edit', kind: 'edit', content: [diff] };
      const params = { toolCall, options: PERMISSION_OPTIONS };
      const isApproved =
        (await sendRequest('session/request_permission', params))?.outcome?.optionId === 'allow';
      if (isApproved) editedFileNames.push(fileName);
      await waitForStep();
      if (isApproved) {
        turn.unusedSteering = [];
        sendUpdate({
          sessionUpdate: 'tool_call_update',
          toolCallId: fileName,
          status: 'completed',
        });
      } else if (cancelsAtRejection) {
        for (const prompt of turn.unusedSteering) prompts.splice(prompts.indexOf(prompt), 1);
        turn.isCancelled = true;
      }
    }

    /** Its output can exceed `MAX_TOOL_OUTPUT_LENGTH`. */
    async function runCommand(turn: AgentTurn): Promise<void> {
      const toolCallId = `command-${++requestCount}`;
      const call = { sessionUpdate: 'tool_call_update', toolCallId, title: 'Build' };
      for (let index = 0; index < 4; index++) {
        const data = `step ${index}\n`.repeat(random.getInteger(800));
        sendUpdate({ ...call, _meta: { terminal_output_delta: { data } } });
        await waitForStep();
      }
      turn.unusedSteering = [];
      sendUpdate({ ...call, status: 'completed' });
    }

    async function askQuestion(): Promise<void> {
      const message = `Question ${++requestCount}?`;
      const requestedSchema = { type: 'object', properties: { answer: { type: 'string' } } };
      const result = await sendRequest('elicitation/create', {
        mode: 'form',
        message,
        requestedSchema,
      });
      if (result?.action === 'accept') answeredQuestions.push(message);
    }

    async function runTurn(id: IncomingMessage['id']): Promise<void> {
      const turn: AgentTurn = { isCancelled: false, unusedSteering: [] };
      runningTurn = turn;
      const firstLength = random.getBoolean(0.1) ? MAX_STREAM_REPLAY_LENGTH : 0;
      for (const text of ['One. '.padEnd(firstLength, 'More. '), 'Two. ', 'Three.']) {
        await waitForStep();
        sendText(text);
        if (random.getBoolean(0.2)) await proposeEdit(turn);
        else if (random.getBoolean(0.05)) await askQuestion();
        else if (random.getBoolean(0.15)) await runCommand(turn);
        if (turn.isCancelled) break;
      }
      runningTurn = undefined;
      const result = { stopReason: turn.isCancelled ? 'cancelled' : 'end_turn' };
      writeMessage(random.getBoolean(0.05) ? { id, error: USAGE_LIMIT_ERROR } : { id, result });
      if (random.getBoolean(0.05)) await waitForStep().then(() => sendText('The build passed.'));
    }

    createInterface({ input: stdin }).on('line', (line) => {
      const { id, method, params, result } = JSON.parse(line) as IncomingMessage;
      const _meta = { steering: { supported: supportsSteering } };
      if (method === 'initialize') writeMessage({ id, result: { protocolVersion: 1, _meta } });
      if (method === 'session/new') writeMessage({ id, result: { sessionId } });
      if (method === 'session/cancel' && runningTurn) runningTurn.isCancelled = true;
      if (method === 'session/prompt') {
        recordPrompt(params);
        void runTurn(id);
      }
      if (method === '_session/steering') {
        runningTurn?.unusedSteering.push(...recordPrompt(params));
        writeMessage({ id, result: { outcome: runningTurn ? 'injected' : 'promptRequired' } });
      }
      if (!method) response.resolve(result);
    });

    function terminate(): Promise<void> {
      stdout.end();
      exit.resolve({ exitCode: 0, signal: null, errorOutput: '' });
      return Promise.resolve();
    }

    return Promise.resolve({ stdin, stdout, exited: exit.promise, terminate });
  };

  return { launchAgent, prompts, editedFileNames, answeredQuestions };
}
