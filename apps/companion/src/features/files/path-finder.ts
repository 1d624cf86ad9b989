import { createExpiringCache } from '../../expiring-cache.ts';
import { listProjectFiles } from '../../git/list-project-files.ts';
import { readWorkingTree } from '../../git/working-tree.ts';
import type { ProcessSupervisor } from '../../processes/index.ts';
import { waitWithTimeout } from '../../wait-with-timeout.ts';
import type { FeatureContext } from '../feature-context.ts';
import { indexPaths, rankPaths, type IndexedPath, type RankingOptions } from './rank-paths.ts';

/** Long enough for typing one query. */
const MAX_FRESH_AGE_MS = 10_000;
const LISTING_LIFETIME_MS = 10 * 60_000;
/** If a refresh takes longer, as in a large repository, the stale listing answers. */
const REFRESH_TIMEOUT_MS = 150;

interface Listing {
  paths: IndexedPath[];
  /** Monotonic. */
  listedAt: number;
}

type FindPaths = (directory: string, query: string, options: RankingOptions) => Promise<string[]>;

export function createPathFinder(
  { clock, onShutdown }: FeatureContext,
  processes: ProcessSupervisor,
): FindPaths {
  const listings = createExpiringCache<Listing>(clock, LISTING_LIFETIME_MS);
  /** By directory. The queries that arrive during a refresh share it. */
  const refreshes = new Map<string, Promise<Listing>>();
  let isShutDown = false;
  onShutdown(() => {
    isShutDown = true;
    listings.clear();
  });

  async function readListing(directory: string): Promise<Listing> {
    const environment = await processes.getEnvironment();
    const tree = await readWorkingTree({ directory, environment });
    const paths = indexPaths(await listProjectFiles(directory, tree));
    const listing = { paths, listedAt: clock.getMonotonicTime() };
    if (!isShutDown) listings.set(directory, listing);
    return listing;
  }

  function refreshListing(directory: string): Promise<Listing> {
    const refresh =
      refreshes.get(directory) ?? readListing(directory).finally(() => refreshes.delete(directory));
    refreshes.set(directory, refresh);
    return refresh;
  }

  async function getListing(directory: string, query: string): Promise<Listing> {
    const cached = listings.get(directory);
    // The finder and a mention start with an empty query, which therefore lists the files again.
    if (!cached || query === '') return refreshListing(directory);
    if (clock.getMonotonicTime() - cached.listedAt < MAX_FRESH_AGE_MS) return cached;
    return (await waitWithTimeout(clock, REFRESH_TIMEOUT_MS, refreshListing(directory))) ?? cached;
  }

  return async (directory, query, options) =>
    rankPaths((await getListing(directory, query)).paths, query, options);
}
