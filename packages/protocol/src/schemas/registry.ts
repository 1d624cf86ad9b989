import * as z from 'zod';
import * as agents from './agents.ts';
import * as approvals from './approvals.ts';
import * as attachments from './attachments.ts';
import * as branches from './branches.ts';
import * as browser from './browser.ts';
import * as checkpoints from './checkpoints.ts';
import * as controls from './controls.ts';
import * as desktop from './desktop.ts';
import * as files from './files.ts';
import * as gitOperations from './git-operations.ts';
import * as git from './git.ts';
import * as grants from './grants.ts';
import * as handoff from './handoff.ts';
import * as memory from './memory.ts';
import * as messages from './messages.ts';
import * as pairing from './pairing.ts';
import * as projects from './projects.ts';
import * as prompts from './prompts.ts';
import * as questions from './questions.ts';
import * as sessions from './sessions.ts';
import * as tasks from './tasks.ts';
import * as terminals from './terminals.ts';
import * as turns from './turns.ts';

/** Each module exports `commands`, `events` and `snapshot`, where it has any. */
const FEATURES = [
  agents,
  approvals,
  attachments,
  branches,
  browser,
  checkpoints,
  controls,
  desktop,
  files,
  git,
  gitOperations,
  grants,
  handoff,
  memory,
  messages,
  pairing,
  projects,
  prompts,
  questions,
  sessions,
  tasks,
  terminals,
  turns,
] as const;

type Section = 'commands' | 'events' | 'snapshot';
type MergedSection<Features, Name extends Section> = Features extends readonly [
  infer First,
  ...infer Rest,
]
  ? (First extends Record<Name, infer Schemas> ? Schemas : unknown) & MergedSection<Rest, Name>
  : unknown;

function mergeSection<Name extends Section>(name: Name): MergedSection<typeof FEATURES, Name> {
  const sections = FEATURES.map((feature: Partial<Record<Section, object>>) => feature[name]);
  return Object.assign({}, ...sections) as MergedSection<typeof FEATURES, Name>;
}

export const commandDefinitions = mergeSection('commands');
export const eventSchemas = mergeSection('events');
export const snapshotSchema = z.object(mergeSection('snapshot'));

export type CommandType = keyof typeof commandDefinitions;
export type CommandInput<Type extends CommandType> = z.infer<
  (typeof commandDefinitions)[Type]['input']
>;
export type CommandResult<Type extends CommandType> = z.infer<
  (typeof commandDefinitions)[Type]['result']
>;

export type EventType = keyof typeof eventSchemas;
export type ServerEvent<Type extends EventType = EventType> = {
  [Name in Type]: { type: Name } & z.infer<(typeof eventSchemas)[Name]>;
}[Type];

/** The shared state without message history. */
export type Snapshot = z.infer<typeof snapshotSchema>;

export function isCommandType(type: string): type is CommandType {
  return Object.hasOwn(commandDefinitions, type);
}

export function isEventType(type: string): type is EventType {
  return Object.hasOwn(eventSchemas, type);
}
