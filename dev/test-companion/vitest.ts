import { onTestFinished } from 'vitest';
import { createTestCompanion, type TestCompanion, type TestCompanionOptions } from './index.ts';

/** Creates a test companion that closes when the current test ends. */
export async function startTestCompanion(options?: TestCompanionOptions): Promise<TestCompanion> {
  const companion = await createTestCompanion(options);
  onTestFinished(companion.close);
  return companion;
}
