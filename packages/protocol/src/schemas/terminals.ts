import * as z from 'zod';
import { MAX_MESSAGE_TEXT_BYTES } from '../limits.ts';
import { defineCommand } from './define-command.ts';
import { count, id, label } from './fields.ts';

/** A subscriber acknowledges output whenever it has rendered this many UTF-16 code units. */
export const TERMINAL_ACKNOWLEDGE_LENGTH = 16 * 1024;

const terminal = z.object({
  id,
  sessionId: id,
  label: z.string(),
  state: z.enum(['running', 'exited']),
  exitCode: z.int().nullable(),
});
export type Terminal = z.infer<typeof terminal>;

const terminalSize = z.object({
  columnCount: z.int().min(2).max(1000),
  rowCount: z.int().min(1).max(300),
});
export type TerminalSize = z.infer<typeof terminalSize>;

const terminalOutput = z.discriminatedUnion('kind', [
  /** Replaces everything that the subscriber shows. */
  z.object({
    kind: z.literal('screen'),
    data: z.string(),
    size: terminalSize,
    hasOlderLines: z.boolean(),
  }),
  z.object({ kind: z.literal('data'), data: z.string() }),
  z.object({ kind: z.literal('resize'), size: terminalSize }),
]);
export type TerminalOutput = z.infer<typeof terminalOutput>;

const terminalKey = { sessionId: id, terminalId: id };
export type TerminalKey = Record<keyof typeof terminalKey, string>;

export const commands = {
  /** Starts the user's shell, or the interactive CLI of `agentId`. */
  'terminal.launch': defineCommand({ sessionId: id, label, agentId: id.optional() }, { terminal }),
  'terminal.rename': defineCommand({ ...terminalKey, label }, {}),
  'terminal.close': defineCommand(terminalKey, {}),
  'terminal.input': defineCommand(
    { ...terminalKey, data: z.string().max(MAX_MESSAGE_TEXT_BYTES) },
    {},
  ),
  'terminal.resize': defineCommand({ ...terminalKey, size: terminalSize }, {}),
  /** Sends a `screen` output on this connection, then the output that follows it. */
  'terminal.subscribe': defineCommand({ ...terminalKey, includesOlderLines: z.boolean() }, {}),
  'terminal.unsubscribe': defineCommand(terminalKey, {}),
  /** Flow control: the subscriber has rendered `dataLength` more UTF-16 code units. */
  'terminal.acknowledge': defineCommand({ ...terminalKey, dataLength: count }, {}),
};

export const events = {
  'terminal.update': z.object({ sessionId: id, terminal }),
  'terminal.removed': z.object(terminalKey),
  'terminal.output': z.object({ ...terminalKey, output: terminalOutput }),
};

export const snapshot = { terminals: z.array(terminal) };
