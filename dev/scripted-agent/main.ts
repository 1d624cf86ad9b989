import { Readable, Writable } from 'node:stream';
import { ndJsonStream } from '@agentclientprotocol/sdk';
import { createScriptedAgent } from './agent.ts';
import { openAgentState } from './state-directory.ts';

const [stateDirectory] = process.argv.slice(2);
if (!stateDirectory) throw new Error('usage: node main.ts STATE_DIRECTORY');

const state = openAgentState(stateDirectory);
state.processes.append({ kind: 'agent', pid: process.pid });
const stream = ndJsonStream(
  Writable.toWeb(process.stdout),
  Readable.toWeb(process.stdin) as ReadableStream<Uint8Array>,
);
await createScriptedAgent(state).connect(stream).closed;
process.exit();
