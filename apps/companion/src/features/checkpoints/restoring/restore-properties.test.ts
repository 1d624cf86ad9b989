import {
  chmodSync,
  cpSync,
  lstatSync,
  mkdirSync,
  renameSync,
  rmSync,
  symlinkSync,
  unlinkSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCommandStep } from '../../../../../../dev/test-repository/checkpoint-session.ts';
import { readTree } from '../../../../../../dev/test-repository/read-tree.ts';
import { startCheckpointTest } from '../../../../../../dev/test-repository/vitest.ts';

const PROPERTY_OPTIONS = { seed: 13, numRuns: 30, endOnFailure: true };

// Few names, so that operations often replace a file by a directory or a link, and the reverse.
const name = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom('a', 'b') },
  fc.constantFrom('-r f', 'é\n"\'', ':(glob)*[\\', '...'),
);
const segments = fc.array(name, { minLength: 1, maxLength: 3 });
const operation = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      segments,
      content: fc.oneof(fc.uint8Array({ maxLength: 8 }), fc.constantFrom('a\r\nb\n', 'a\nb\r\n')),
      mode: fc.constantFrom(0o600, 0o644, 0o755, 0o444),
    }),
  },
  fc.record({
    segments,
    linkTarget: fc.constantFrom('a', 'missing', '../outside', '../../outside'),
  }),
  fc.record({ segments, mode: fc.constantFrom(0o700, 0o755, 0o775) }),
  fc.record({ segments }),
);
const operations = fc.array(operation, { minLength: 2, maxLength: 8 });

/** Writes a file, link or directory, or deletes the path. It replaces what is in the way. */
function applyOperation(directory, { segments, content, linkTarget, mode }) {
  const ensureDirectory = (path) => {
    if (lstatSync(path, { throwIfNoEntry: false })?.isDirectory()) return path;
    removePath(path);
    mkdirSync(path);
    return path;
  };
  const path = segments.reduce(
    (parent, segment) => join(ensureDirectory(parent), segment),
    directory,
  );
  if (content === undefined && mode) ensureDirectory(path);
  else removePath(path);
  if (linkTarget) symlinkSync(linkTarget, path);
  if (content !== undefined) writeFileSync(path, content);
  if (mode) chmodSync(path, mode);
}

function removePath(path) {
  const stats = lstatSync(path, { throwIfNoEntry: false });
  if (stats?.isDirectory()) rmSync(path, { recursive: true });
  else if (stats) unlinkSync(path);
}

async function startPropertyTest() {
  const { companion, repository, openSession } = await startCheckpointTest();
  const directory = companion.projectDirectory;
  repository.commitFiles({ '.gitattributes': '* text=auto eol=crlf\n', '../outside/a': 'outside' });
  const outsideTree = readTree(repository.getPath('../outside'));
  const applyOperations = (list) => list.forEach((item) => applyOperation(directory, item));
  let turnCount = 0;
  return {
    session: await openSession(),
    openSession,
    applyOperations,
    /** Always changes the file `counter`, so that there is something to undo. */
    async runTurn(session, list) {
      const endTurn = await session.startTurn();
      applyOperations(list);
      repository.writeFiles({ [`counter-${session.sessionId}`]: String(++turnCount) });
      await endTurn();
    },
    readProjectTree() {
      expect(readTree(repository.getPath('../outside'))).toEqual(outsideTree);
      return readTree(directory);
    },
  };
}

test('undo and redo restore every byte, permission, link and directory', async () => {
  const { session, applyOperations, runTurn, readProjectTree } = await startPropertyTest();
  await fc.assert(
    fc.asyncProperty(operations, operations, async (userOperations, turnOperations) => {
      applyOperations(userOperations);
      const initialTree = readProjectTree();
      await runTurn(session, turnOperations);
      const changedTree = readProjectTree();

      expect((await session.restoreFiles()).keptFiles).toEqual([]);
      expect(readProjectTree()).toEqual(initialTree);
      await session.restoreFiles({ type: 'redo' });
      expect(readProjectTree()).toEqual(changedTree);
    }),
    PROPERTY_OPTIONS,
  );
});

test('undo changes only the files that it names, and none that the user or another session wrote', async () => {
  const { session, openSession, applyOperations, runTurn, readProjectTree } =
    await startPropertyTest();
  const otherSession = await openSession();
  const laterOperations = fc.array(operation, { maxLength: 2 });
  const selectFile = (entry) => (entry?.startsWith('directory') ? undefined : entry);
  await fc.assert(
    fc.asyncProperty(
      operations,
      fc.tuple(laterOperations, laterOperations, laterOperations),
      async (turnOperations, [userOperations, otherOperations, operationsAfterPlan]) => {
        const initialTree = readProjectTree();
        await runTurn(session, turnOperations);
        const turnTree = readProjectTree();
        applyOperations(userOperations);
        await runTurn(otherSession, otherOperations);
        const plan = await session.planRestore();
        applyOperations(operationsAfterPlan);
        const laterTree = readProjectTree();

        const { restoredPaths, deletedPaths } = await session.executePlan(plan);
        const finalTree = readProjectTree();
        const changedPaths = [...new Set([...laterTree.keys(), ...finalTree.keys()])].filter(
          (path) => selectFile(laterTree.get(path)) !== selectFile(finalTree.get(path)),
        );
        expect(new Set(changedPaths)).toEqual(new Set([...restoredPaths, ...deletedPaths]));
        expect(plan.restoredPaths).toEqual(expect.arrayContaining(restoredPaths));
        expect(plan.deletedPaths).toEqual(expect.arrayContaining(deletedPaths));
        for (const path of changedPaths) {
          expect([selectFile(turnTree.get(path)), undefined]).toContain(
            selectFile(laterTree.get(path)),
          );
          expect(selectFile(finalTree.get(path))).toBe(selectFile(initialTree.get(path)));
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('after a crash at any step of an undo, both the undo and its reversal can be completed', async () => {
  const { companion, repository, openSession } = await startCheckpointTest();
  const { projectDirectory, dataDirectory, rootDirectory } = companion;
  const directory = repository.getPath('small');
  repository.writeFiles({ 'small/file': 'old', 'small/directory/a': 'old', 'small/edited': 'old' });
  const session = await openSession(directory);
  const initialTree = readTree(directory);
  await session.runTurn(
    createCommandStep('rm -r file directory; mkdir file; echo new | tee file/a directory edited'),
  );
  const changedTree = readTree(directory);
  const readTreeWithoutTemporaryFile = () =>
    new Map([...readTree(directory)].filter(([path]) => !path.includes('.restore-')));

  // A copy of the files between two iterations of the event loop is what `kill -9` would leave.
  const crashStates = [];
  const sources = Object.entries({ project: projectDirectory, data: dataDirectory });
  const filter = (path) => !lstatSync(path).isSocket() && !path.includes('lock');
  const plan = await session.planRestore();
  let isRestoring = true;
  const restore = session.executePlan(plan).finally(() => (isRestoring = false));
  for (let previousTree = changedTree; isRestoring; await setImmediate()) {
    const tree = readTreeWithoutTemporaryFile();
    if (isDeepStrictEqual(tree, previousTree)) continue;
    previousTree = tree;
    const crashState = join(rootDirectory, `crash-${crashStates.length}`);
    for (const [name, source] of sources)
      cpSync(source, join(crashState, name), { recursive: true, filter });
    crashStates.push(crashState);
  }
  await restore;
  expect(crashStates.length).toBeGreaterThan(3);

  for (const crashState of crashStates) {
    await companion.stop();
    for (const [name, source] of sources) {
      rmSync(source, { recursive: true });
      renameSync(join(crashState, name), source);
    }
    await companion.start();
    await session.restoreFiles({ type: 'redo' });
    expect(readTreeWithoutTemporaryFile()).toEqual(changedTree);
    await session.restoreFiles();
    expect(readTreeWithoutTemporaryFile()).toEqual(initialTree);
  }
});
