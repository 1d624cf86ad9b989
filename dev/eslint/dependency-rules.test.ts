import { join } from 'node:path';
import { ESLint } from 'eslint';
import tseslint from 'typescript-eslint';
import { expect, test } from 'vitest';

// The linted files do not exist, so no TypeScript project has their types.
const eslint = new ESLint({
  cwd: join(import.meta.dirname, '../..'),
  overrideConfig: tseslint.configs.disableTypeChecked,
});

async function listViolations(filePath, source) {
  const [{ messages, fatalErrorCount }] = await eslint.lintText(source, { filePath });
  expect(fatalErrorCount).toBe(0);
  return messages.filter(({ ruleId }) => /^(local\/|no-restricted-|no-undef)/.test(ruleId));
}

test.each([
  ['packages/protocol/src/a.ts', 'node:crypto'],
  ['packages/client/src/a.ts', 'zustand'],
  ['packages/voice/src/a.ts', '@voice-coding/protocol'],
  ['packages/voice/src/a.ts', '../../client/src/index.ts'],
  ['packages/voice/src/intents/a.ts', '../dialogue/state.ts'],
  ['packages/voice/src/locales/en/a.ts', '../../readout/a.ts'],
  ['packages/voice/src/dialogue/a.ts', '../runtime/ports.ts'],
  ['packages/voice/src/output/a.ts', '../index.ts'],
  ['apps/companion/src/a.ts', '@voice-coding/client'],
  ['apps/companion/src/storage/a.ts', '../features/feature-context.ts'],
  ['dev/a.ts', '../e2e/fixtures/chromium.ts'],
  ['apps/companion/src/agents/profiles/a.ts', '../../../../../dev/scripted-agent/profile.ts'],
  ['apps/companion/bin.js', '../../dev/main.ts'],
  ['apps/mobile/index.ts', '../../dev/mobile/index.ts'],
  ['apps/mobile/src/a.tsx', '@voice-coding/scripted-mobile'],
  ['apps/mobile/src/a.tsx', 'expo-camera'],
  ['apps/mobile/src/platform/a.ts', '@voice-coding/companion'],
  ['apps/mobile/src/platform/a.ts', 'fs'],
])('%s cannot import %s, statically or dynamically', async (filePath, specifier) => {
  expect(await listViolations(filePath, `import { a } from '${specifier}';`)).not.toEqual([]);
  expect(await listViolations(filePath, `await import('${specifier}');`)).not.toEqual([]);
});

test.each([
  ['packages/protocol/src/a.ts', 'Buffer.alloc(1);'],
  ['packages/client/src/a.ts', 'localStorage.clear();'],
  ['apps/companion/src/a.ts', "export const agentId = 'claude';"],
  ['apps/mobile/src/a.tsx', 'navigator.vibrate(1);'],
  ['apps/mobile/src/a.tsx', "import { AppState } from 'react-native';"],
])('%s cannot contain %s', async (filePath, source) => {
  expect(await listViolations(filePath, source)).not.toEqual([]);
});

test.each([
  ['packages/voice/src/a.ts', "import type { Clock } from '@voice-coding/protocol';"],
  ['apps/companion/src/a.test.ts', "import { createClient } from '@voice-coding/client';"],
  ['apps/companion/src/agents/profiles/a.ts', "export const agentId = 'claude';"],
  ['apps/mobile/src/platform/a.ts', "import 'expo-camera'; navigator.vibrate(1);"],
])('%s can contain %s', async (filePath, source) => {
  expect(await listViolations(filePath, source)).toEqual([]);
});
