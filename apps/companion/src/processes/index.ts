import type { ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { coalesceCalls } from '../coalesce-calls.ts';
import type { EventLog } from '../event-log/event-log.ts';
import { describeError, type Logger } from '../logging/logger.ts';
import type { Storage } from '../storage/storage.ts';
import { resolveLoginEnvironment, type Environment } from './environment.ts';
import {
  findProcess,
  readBootId,
  readProcessTable,
  TREE_TAG_VARIABLE,
  type ProcessIdentity,
} from './process-table.ts';
import { selectTreeMembers, terminateTrees, type TreeRecord } from './terminate-trees.ts';
import { createTreeRepository } from './tree-repository.ts';
import { startWatchdog } from './watchdog.ts';

/** A process and all its descendants. */
export interface ProcessTree {
  /** Spawn the root with this environment: the login shell's, plus the tag of the tree. */
  environment: Environment;
  /** `pid` is a child of the companion. */
  attachRoot: (pid: number) => void;
  listMembers: () => Promise<ProcessIdentity[]>;
  /** Call it also after the root has exited, to end the remaining descendants. Never rejects. */
  terminate: () => Promise<void>;
}

export interface ProcessSupervisor {
  /** The environment of the user's login shell, resolved on first use. */
  getEnvironment: () => Promise<Environment>;
  /** The tree ends at the latest when its session is removed or the companion exits or is killed. */
  createProcessTree: (sessionId: string | null) => Promise<ProcessTree>;
  terminateSessionTrees: (sessionId: string) => Promise<void>;
}

interface SupervisorDependencies {
  storage: Storage;
  eventLog: EventLog;
  logger: Logger;
  environment: Environment;
  onShutdown: (callback: () => Promise<void>) => void;
}

export function registerProcesses(dependencies: SupervisorDependencies): ProcessSupervisor {
  const { storage, eventLog, logger, environment, onShutdown } = dependencies;
  storage.applyMigrations('processes', import.meta.dirname);
  const repository = createTreeRepository(storage.database);
  const sessionIdsByTree = new Map<ProcessTree, string | null>();
  // Tags must differ between all companions of a machine, which a seeded source would not ensure.
  const runId = randomUUID();
  let loginEnvironment: Promise<Environment> | undefined;
  let supervision: Promise<string> | undefined;
  let watchdog: ChildProcess | undefined;

  const getEnvironment = (): Promise<Environment> =>
    (loginEnvironment ??= resolveLoginEnvironment(environment));
  // Trees that end together share each scan, whose cost grows with the number of trees.
  const readTable = coalesceCalls(() => readProcessTable(environment));
  const logFailure = (error: unknown): void =>
    logger.error('process supervision failed', describeError(error));

  /** Ends what a previous run left, in case its watchdog was killed too. Resolves to the boot id. */
  async function startSupervision(): Promise<string> {
    const bootId = await readBootId();
    await terminateTrees(repository.listTrees(bootId), readTable)
      .then(repository.deleteAllTrees)
      .catch(logFailure);
    watchdog = startWatchdog(storage.database.name, runId, environment).on('error', logFailure);
    return bootId;
  }

  async function identifyRoot(record: TreeRecord, pid: number): Promise<void> {
    const entry = await findProcess(pid, environment);
    if (entry?.parentPid !== process.pid) return;
    record.root = entry;
    repository.saveRoot(record.tag, entry);
  }

  async function createProcessTree(sessionId: string | null): Promise<ProcessTree> {
    supervision ??= startSupervision();
    const [bootId, baseEnvironment] = await Promise.all([supervision, getEnvironment()]);
    const record: TreeRecord = { tag: randomUUID(), root: null };
    repository.insertTree(record.tag, runId, bootId);
    let identification = Promise.resolve();
    let termination: Promise<void> | undefined;
    const tree: ProcessTree = {
      environment: { ...baseEnvironment, [TREE_TAG_VARIABLE]: record.tag },
      attachRoot(pid) {
        identification = identifyRoot(record, pid).catch(logFailure);
      },
      async listMembers() {
        await identification;
        return selectTreeMembers(await readTable(), [record.tag], record.root ? [record.root] : []);
      },
      terminate: () =>
        (termination ??= identification
          .then(() => terminateTrees([record], readTable))
          .then(() => repository.deleteTree(record.tag))
          .catch(logFailure)
          .finally(() => sessionIdsByTree.delete(tree))),
    };
    sessionIdsByTree.set(tree, sessionId);
    return tree;
  }

  async function terminateSessionTrees(sessionId: string): Promise<void> {
    const trees = sessionIdsByTree
      .keys()
      .filter((tree) => sessionIdsByTree.get(tree) === sessionId);
    await Promise.all(trees.map((tree) => tree.terminate()));
  }

  if (repository.hasTrees()) supervision = startSupervision();
  eventLog.subscribe((event) => {
    if (event.type === 'session.removed') void terminateSessionTrees(event.sessionId);
  });
  onShutdown(async () => {
    await supervision;
    await Promise.all(sessionIdsByTree.keys().map((tree) => tree.terminate()));
    watchdog?.kill();
  });

  return { getEnvironment, createProcessTree, terminateSessionTrees };
}
