import { CHUNK_BYTES } from '../limits.ts';
import type { SerializedPayload } from './payloads.ts';

/** Leaves room for the batch's own JSON, so that a batch of ASCII text needs one frame. */
const MAX_BATCH_LENGTH = CHUNK_BYTES - 64;

export interface PayloadQueue {
  push: (payload: SerializedPayload) => void;
  /** Removes the first payload, combined into a `batch` with as many of the next as fit one frame. */
  takeBatch: () => SerializedPayload | undefined;
  /** In UTF-16 code units of JSON. */
  getLength: () => number;
}

export function createPayloadQueue(): PayloadQueue {
  const batches: { payloads: SerializedPayload[]; length: number }[] = [];
  let totalLength = 0;

  return {
    push(payload) {
      const length = payload.json.length + ','.length;
      const lastBatch = batches[batches.length - 1];
      if (lastBatch && lastBatch.length + length <= MAX_BATCH_LENGTH) {
        lastBatch.payloads.push(payload);
        lastBatch.length += length;
      } else {
        batches.push({ payloads: [payload], length });
      }
      totalLength += length;
    },
    takeBatch() {
      const batch = batches.shift();
      if (!batch) return undefined;
      totalLength -= batch.length;
      if (batch.payloads.length === 1) return batch.payloads[0];
      const items = batch.payloads.map(({ json }) => json).join(',');
      return { type: 'batch', json: `{"type":"batch","payloads":[${items}]}` };
    },
    getLength: () => totalLength,
  };
}
