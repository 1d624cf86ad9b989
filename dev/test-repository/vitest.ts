import type { Session } from '@voice-coding/protocol';
import type { TestCompanion } from '../test-companion/index.ts';
import { startTestCompanion } from '../test-companion/vitest.ts';
import { createRepositoryDriver, type RepositoryDriver } from './index.ts';

interface RepositoryTest {
  companion: TestCompanion;
  /** The sample project. */
  repository: RepositoryDriver;
  /** Adds `directory`, by default the sample project, as a project with one session. */
  openSession: (directory?: string) => Promise<Session>;
}

export async function startRepositoryTest(): Promise<RepositoryTest> {
  const companion = await startTestCompanion();
  return {
    companion,
    repository: createRepositoryDriver(companion.projectDirectory),
    async openSession(directory = companion.projectDirectory) {
      const { project } = await companion.request('project.add', { path: directory });
      return companion.createSession('Review', { projectId: project.id });
    },
  };
}
