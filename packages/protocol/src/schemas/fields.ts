import * as z from 'zod';
import { MAX_LABEL_LENGTH } from '../limits.ts';

export const id = z.string().min(1).max(128);
export const label = z.string().trim().min(1).max(MAX_LABEL_LENGTH);
export const count = z.int().nonnegative();
/** Milliseconds since the Unix epoch. */
export const timestamp = z.int().nonnegative();
