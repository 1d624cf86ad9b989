import type { Session } from './schemas/sessions.ts';
import type { Task } from './schemas/tasks.ts';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

export interface ProjectItem {
  id: string;
  projectId: string;
  updatedAt: number;
}

/** Every change of a session changes one of these. */
export const SESSION_DIGEST_FIELDS = [
  'id',
  'updatedAt',
  'label',
  'status',
  'unread',
  'branch',
  'linesAdded',
  'linesRemoved',
  'tokensIn',
  'tokensOut',
  'contextPercent',
] as const satisfies (keyof Session)[];

export const TASK_DIGEST_FIELDS = ['id', 'updatedAt', 'state'] as const satisfies (keyof Task)[];

/** By `projectId`: 32-bit FNV-1a over the UTF-16 code units of each item's `fields` as a JSON array. */
export function computeDigests<Item extends ProjectItem>(
  items: Iterable<Item>,
  fields: readonly (keyof Item)[],
): Map<string, number> {
  const digests = new Map<string, number>();
  for (const item of items) {
    const json = JSON.stringify(fields.map((field) => item[field]));
    let digest = digests.get(item.projectId) ?? FNV_OFFSET_BASIS;
    for (let index = 0; index < json.length; index++)
      digest = Math.imul(digest ^ json.charCodeAt(index), FNV_PRIME);
    digests.set(item.projectId, digest >>> 0);
  }
  return digests;
}
