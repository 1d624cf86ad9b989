import { CommandError } from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import { locateSession } from '../sessions/session-working-tree.ts';
import { createBaselineDiff } from './baseline-diff.ts';
import type { CheckpointServices } from './checkpoint-services.ts';

/** The commands that describe a session's ended turns and discards. */
export function registerHistoryCommands(
  { commands, clock }: FeatureContext,
  services: CheckpointServices,
): void {
  const { sessions, turns, store } = services;

  commands.registerRequest('checkpoint.list', ({ sessionId }) => {
    const checkpoints = store.checkpoints.listCheckpoints(sessions.getSession(sessionId).id);
    const { turn = [], discard = [] } = Object.groupBy(checkpoints.reverse(), ({ kind }) => kind);
    // A checkpoint is finished just before its turn gets `endedAt`.
    const durationsMs = new Map(
      turns
        .listTurns(sessionId)
        .map(({ id, startedAt, endedAt }) => [
          id,
          Math.max(0, (endedAt ?? clock.now()) - startedAt),
        ]),
    );
    return {
      turns: turn.flatMap(({ id: turnId, lastPosition, fileCount, restoreId, failure }) => {
        if (lastPosition === null || (fileCount === 0 && failure === null)) return [];
        const durationMs = durationsMs.get(turnId) ?? null;
        return { turnId, lastPosition, fileCount, durationMs, restoreId, failure };
      }),
      discards: discard.map(({ id, lastPosition }) => ({
        restoreId: id,
        lastPosition: lastPosition ?? 0,
        path: store.checkpoints.listChanges(id)[0]?.path ?? '',
      })),
    };
  });

  commands.registerRequest('checkpoint.countLines', async ({ sessionId, turnId }) => {
    const location = await locateSession(services, sessionId);
    if (!store.checkpoints.listCheckpoints(sessionId).some(({ id }) => id === turnId)) {
      throw new CommandError(
        'not_found',
        `sessionId ${sessionId} has no checkpoint with turnId ${turnId}`,
      );
    }
    const changes = store.checkpoints.listChanges(turnId);
    const baselines = changes.map(({ path, oldVersion }) => ({ path, version: oldVersion }));
    const newVersions = new Map(changes.map(({ path, newVersion }) => [path, newVersion]));
    const { files } = await createBaselineDiff(location, baselines, store.contents, (path) => {
      const version = newVersions.get(path) ?? 'absent';
      return { version, content: store.contents.findContent(version) };
    }).listChanges();
    return {
      linesAdded: files.reduce((sum, file) => sum + file.linesAdded, 0),
      linesRemoved: files.reduce((sum, file) => sum + file.linesRemoved, 0),
    };
  });
}
