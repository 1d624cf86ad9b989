import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { CommandError, MAX_FILE_CONTENT_BYTES, type ContentKind } from '@voice-coding/protocol';
import type { ProcessSupervisor } from '../../processes/index.ts';
import type { FeatureContext } from '../feature-context.ts';
import { readWorkingTree } from '../../git/working-tree.ts';
import type { SessionService } from '../sessions/index.ts';
import { createExpiringCache } from '../../expiring-cache.ts';
import { listProjectFiles } from '../../git/list-project-files.ts';
import { findProjectFile } from '../../file-system/project-path.ts';
import { indexPaths, rankPaths, type IndexedPath } from './rank-paths.ts';
import { createTextPager } from '../text-pager.ts';

/** Long enough for typing one query. */
const FILE_LIST_LIFETIME_MS = 10_000;
/** As in git, a file is binary if it has a NUL byte within this prefix. */
const BINARY_PROBE_BYTES = 8000;

async function getContentKind(realPath: string, byteCount: number): Promise<ContentKind> {
  if (byteCount > MAX_FILE_CONTENT_BYTES) return 'oversized';
  const prefix = await buffer(createReadStream(realPath, { end: BINARY_PROBE_BYTES - 1 }));
  return prefix.includes(0) ? 'binary' : 'text';
}

export function registerFiles(
  context: FeatureContext,
  { sessions, processes }: { sessions: SessionService; processes: ProcessSupervisor },
): void {
  const { commands, clock, onShutdown } = context;
  const readTextPage = createTextPager(context);
  const fileLists = createExpiringCache<IndexedPath[]>(clock, FILE_LIST_LIFETIME_MS);
  /** By directory. The keystrokes that arrive during a listing share it. */
  const runningListings = new Map<string, Promise<IndexedPath[]>>();
  onShutdown(fileLists.clear);

  async function listPaths(directory: string): Promise<IndexedPath[]> {
    const environment = await processes.getEnvironment();
    const tree = await readWorkingTree({ directory, environment });
    const paths = indexPaths(await listProjectFiles(directory, tree));
    fileLists.set(directory, paths);
    return paths;
  }

  function getListing(directory: string): Promise<IndexedPath[]> {
    const listing =
      runningListings.get(directory) ??
      listPaths(directory).finally(() => runningListings.delete(directory));
    runningListings.set(directory, listing);
    return listing;
  }

  commands.registerRequest('file.read', async ({ sessionId, path, pageIndex }) => {
    const file = findProjectFile(sessions.getSession(sessionId).workDir, path);
    if (!file) {
      throw new CommandError(
        'forbidden',
        `file.read rejected: path ${path} is outside the directory of sessionId ${sessionId}`,
        'This file is outside the project, so it can’t be opened here.',
      );
    }
    const { realPath, stats } = file;
    if (!stats?.isFile()) {
      throw new CommandError(
        'not_found',
        `file.read rejected: path ${path} is not a regular file`,
        `There is no file at ${path}.`,
      );
    }
    const contentKind = await getContentKind(realPath, stats.size);
    const page = await readTextPage(realPath, pageIndex, async () =>
      contentKind === 'text' ? new TextDecoder().decode(await readFile(realPath)) : '',
    );
    return { contentKind, byteCount: stats.size, ...page };
  });

  commands.registerRequest('file.find', async ({ sessionId, query, ...options }) => {
    const { workDir } = sessions.getSession(sessionId);
    // The finder opens with an empty query, which therefore lists the files again.
    const cachedPaths = query === '' ? undefined : fileLists.get(workDir);
    const paths = cachedPaths ?? (await getListing(workDir));
    return { paths: rankPaths(paths, query, options) };
  });
}
