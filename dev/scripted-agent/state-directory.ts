import { appendFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface ReceivedPrompt {
  receivedAt: number;
  /** The agent's own session id, which differs from the companion's. */
  conversationId: string;
  text: string;
  /** `data` is base64. */
  images: { mimeType: string; data: string }[];
  isSteering: boolean;
  workDir: string;
  modeId: string;
  modelId: string;
}

/** The client's response to an approval, a question or a tool call. */
export type StepOutcome =
  | { type: 'approval'; title: string; decision: 'approved' | 'rejected' | 'cancelled' }
  | { type: 'question'; text: string; answer: string | null }
  | { type: 'toolCall'; name: string; text: string; isError: boolean };

export interface Transcript {
  conversationId: string;
  workDir: string;
  role: 'user' | 'agent';
  text: string;
  createdAt: number;
}

export interface RecordFile<Entry> {
  append: (entry: Entry) => void;
  readAll: () => Entry[];
}

/** What the agent's processes share with each other and with the test that controls them. */
export interface AgentState {
  scripts: RecordFile<{ trigger: string; steps: object[] }>;
  prompts: RecordFile<ReceivedPrompt>;
  outcomes: RecordFile<StepOutcome>;
  processes: RecordFile<{ kind: 'agent' | 'child'; pid: number }>;
  transcripts: RecordFile<Transcript>;
  /** The latest entry decides whether `session/load` fails. */
  loadErrors: RecordFile<{ message: string; data?: object } | null>;
  getGatePath: (gate: string) => string;
}

/** One JSON value per line. An append is a single write, so concurrent processes need no lock. */
function openRecordFile<Entry>(path: string): RecordFile<Entry> {
  return {
    append: (entry) => appendFileSync(path, `${JSON.stringify(entry)}\n`),
    readAll() {
      const completeLines = existsSync(path)
        ? readFileSync(path, 'utf8').split('\n').slice(0, -1)
        : [];
      return completeLines.map((line) => JSON.parse(line) as Entry);
    },
  };
}

export function openAgentState(stateDirectory: string): AgentState {
  mkdirSync(stateDirectory, { recursive: true });
  return {
    scripts: openRecordFile(join(stateDirectory, 'scripts.jsonl')),
    prompts: openRecordFile(join(stateDirectory, 'prompts.jsonl')),
    outcomes: openRecordFile(join(stateDirectory, 'outcomes.jsonl')),
    processes: openRecordFile(join(stateDirectory, 'processes.jsonl')),
    transcripts: openRecordFile(join(stateDirectory, 'transcripts.jsonl')),
    loadErrors: openRecordFile(join(stateDirectory, 'load-errors.jsonl')),
    getGatePath: (gate) => join(stateDirectory, `${encodeURIComponent(gate)}.gate`),
  };
}
