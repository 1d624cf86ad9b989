import * as z from 'zod';
import { count, id } from './fields.ts';

/** `cursor` is the `nextCursor` of the previous page. */
export const pageRequest = z.object({ projectIds: z.array(id), cursor: count.optional() });
export type PageRequest = z.infer<typeof pageRequest>;

/** Absent on the last page. */
export const nextCursor = count.optional();

/** One entry per project whose items a snapshot has in part. `digest` covers all of its items. */
export const projectDigests = z.array(z.object({ projectId: id, digest: count }));
export type ProjectDigest = z.infer<typeof projectDigests>[number];
