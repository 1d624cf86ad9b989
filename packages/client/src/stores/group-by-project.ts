import type { ProjectItem } from '@voice-coding/protocol';
import type { Collection } from './collection-store.ts';

const groupsByCollection = new WeakMap<object, Map<string, ProjectItem[]>>();

/** Memoised, so that the rows of all projects share one pass over `items`. */
export function groupByProject<Item extends ProjectItem>(
  items: Collection<Item>,
): ReadonlyMap<string, Item[]> {
  let groups = groupsByCollection.get(items);
  if (!groups) {
    groups = new Map();
    for (const item of items.values()) {
      const group = groups.get(item.projectId);
      if (group) group.push(item);
      else groups.set(item.projectId, [item]);
    }
    groupsByCollection.set(items, groups);
  }
  return groups as Map<string, Item[]>;
}
