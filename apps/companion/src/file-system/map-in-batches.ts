const BATCH_LENGTH = 256;

/** Starting thousands of file system calls at once would block the event loop and delay disk syncs. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += BATCH_LENGTH)
    results.push(...(await Promise.all(items.slice(index, index + BATCH_LENGTH).map(mapItem))));
  return results;
}
