import { resolve } from 'node:path';
import { truncateToolOutput } from '@voice-coding/protocol';
import * as z from 'zod';
import { unwrapShell } from '../shell/unwrap-shell.ts';

/** `oldText` is the whole file, a fragment of it, or empty when `newText` is the whole file. */
export interface ReportedChange {
  path: string;
  oldText: string;
  newText: string;
  /** The agent's own label, such as `add`, `update` or `delete`. */
  kind: string | null;
}

/** The state of one ACP tool call after all its updates so far. Paths are absolute. */
export interface ToolCall {
  /** Unique across sessions, unlike the agent's `toolCallId`. */
  id: string;
  title: string;
  kind: string;
  status: 'running' | 'completed' | 'failed';
  paths: string[];
  changes: ReportedChange[];
  input: Record<string, unknown>;
  output: string;
}

const contentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('content'), content: z.object({ text: z.string().optional() }) }),
  z.object({
    type: z.literal('diff'),
    path: z.string(),
    oldText: z.string().nullish(),
    newText: z.string(),
    _meta: makeOptional(z.object({ kind: z.string() })),
  }),
]);

/** As in ACP's own schemas, a malformed optional value counts as absent. */
function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodCatch<z.ZodOptional<z.ZodNullable<Schema>>> {
  return schema.nullish().catch(null);
}

export const toolCallUpdateSchema = z.object({
  toolCallId: z.string(),
  title: makeOptional(z.string()),
  kind: makeOptional(z.string()),
  status: makeOptional(z.string()),
  content: makeOptional(z.array(makeOptional(contentSchema))),
  locations: makeOptional(z.array(makeOptional(z.object({ path: z.string() })))),
  rawInput: makeOptional(z.record(z.string(), z.unknown())),
  rawOutput: z.unknown().optional(),
  _meta: makeOptional(
    z.object({ terminal_output_delta: z.object({ data: z.string() }).optional() }),
  ),
});
export type ToolCallUpdate = z.infer<typeof toolCallUpdateSchema>;

export function createToolCall(id: string): ToolCall {
  return {
    id,
    title: 'Tool call',
    kind: 'other',
    status: 'running',
    paths: [],
    changes: [],
    input: {},
    output: '',
  };
}

export function isFileEdit({ kind, changes }: ToolCall): boolean {
  return changes.length > 0 || ['edit', 'delete', 'move'].includes(kind);
}

function quoteArgument(argument: unknown): string {
  const text = String(argument);
  return /^[\w@%+=:,./-]+$/.test(text) ? text : `'${text.replaceAll("'", String.raw`'\''`)}'`;
}

/** Returns `undefined` unless the call runs a command. The title is a last resort, since agents shorten it. */
export function getCommandLine({ kind, title, input }: ToolCall): string | undefined {
  if (kind !== 'execute') return undefined;
  const commandLine = Array.isArray(input.command)
    ? input.command.map(quoteArgument).join(' ')
    : [input.command, input.cmd].find((value) => typeof value === 'string');
  if (Object.keys(input).length === 0) return unwrapShell(title);
  return commandLine && unwrapShell(commandLine);
}

export function mergeToolCall(
  toolCall: ToolCall,
  update: ToolCallUpdate,
  workDir: string,
): ToolCall {
  const content = update.content ?? [];
  const changes = content
    .filter((item) => item?.type === 'diff')
    .map(({ path, oldText, newText, _meta }) => ({
      path: resolve(workDir, path),
      oldText: oldText ?? '',
      newText,
      kind: _meta?.kind ?? null,
    }));
  const paths = [...(update.locations ?? []), ...changes].flatMap((location) =>
    location ? resolve(workDir, location.path) : [],
  );
  const text = content
    .flatMap((item) => (item?.type === 'content' ? (item.content.text ?? []) : []))
    .join('\n')
    // Output is displayed literally, so a Markdown fence around all of it is removed.
    .replace(/^(`{3,})\w*\n(.*)\n\1\n?$/s, '$2');
  const outputDelta = update._meta?.terminal_output_delta?.data ?? '';
  return {
    id: toolCall.id,
    title: update.title ?? toolCall.title,
    kind: update.kind ?? toolCall.kind,
    status:
      update.status === 'completed' || update.status === 'failed' ? update.status : toolCall.status,
    paths: [...new Set([...toolCall.paths, ...paths])],
    changes: changes.length > 0 ? changes : toolCall.changes,
    input: update.rawInput ?? toolCall.input,
    output: truncateToolOutput(text || toolCall.output + outputDelta),
  };
}
