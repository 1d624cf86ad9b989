import { mkdtempDisposableSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createFileState } from '../file-version.ts';
import { createCheckpoint } from './checkpoint-repository.ts';
import { MAX_CHECKPOINT_COUNT, openCheckpointStore } from './checkpoint-store.ts';

test('prunes the oldest checkpoints, and the contents that only they refer to', async () => {
  using directory = mkdtempDisposableSync(join(tmpdir(), 'checkpoint-store-'));
  const store = openCheckpointStore({ dataDirectory: directory.path, logger: console });
  const createState = (index) => createFileState('file', 0o644, Buffer.from(String(index)));

  for (let index = 1; index <= MAX_CHECKPOINT_COUNT + 2; index++) {
    const checkpoint = createCheckpoint({ id: String(index), sessionId: 'session', kind: 'turn' });
    const [oldState, newState] = [createState(index - 1), createState(index)];
    store.checkpoints.saveCheckpoint(checkpoint);
    [oldState, newState].forEach(store.contents.saveContent);
    store.checkpoints.saveChange(checkpoint.id, {
      path: 'a.txt',
      oldVersion: oldState.version,
      newVersion: newState.version,
      origin: 'reported',
    });
    store.finishCheckpoint({ ...checkpoint, lastPosition: index });
  }

  expect(store.checkpoints.listCheckpoints('session').at(-1).id).toBe('3');
  expect([0, 1, 2].map((index) => store.contents.findContent(createState(index).version))).toEqual([
    undefined,
    undefined,
    Buffer.from('2'),
  ]);
  await store.close();
});
