import { mkdirSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { isDirectoryTrusted } from './gemini-settings.ts';

test.each([
  [{}, {}, false],
  [{}, { security: { folderTrust: { enabled: false } } }, true],
  [{ work: 'TRUST_FOLDER' }, {}, true],
  [{ 'work/other': 'TRUST_PARENT' }, {}, true],
  [{ 'work/ap': 'TRUST_FOLDER' }, {}, false],
  [{ work: 'TRUST_FOLDER', 'work/app': 'DO_NOT_TRUST' }, {}, false],
])(
  'with the rules %j and settings %j, trust in work/app is %s',
  async (rules, settings, isTrusted) => {
    const HOME = realpathSync(mkdtempSync(join(tmpdir(), 'gemini-home-')));
    onTestFinished(() => rmSync(HOME, { recursive: true }));
    for (const path of ['.gemini', 'work/app']) mkdirSync(join(HOME, path), { recursive: true });
    const entries = Object.entries(rules).map(([path, level]) => [join(HOME, path), level]);
    writeFileSync(
      join(HOME, '.gemini/trustedFolders.json'),
      JSON.stringify(Object.fromEntries(entries)),
    );
    writeFileSync(join(HOME, '.gemini/settings.json'), JSON.stringify(settings));

    expect(await isDirectoryTrusted(join(HOME, 'work/app'), { HOME })).toBe(isTrusted);
  },
);
