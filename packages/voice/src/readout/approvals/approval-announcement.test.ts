import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createApproval } from '../../../../../dev/voice/records.ts';
import { getApprovalAnnouncement } from './approval-announcement.ts';

const FILE = { path: 'a.ts', isNew: false, linesAdded: 2, linesRemoved: 0, warning: null };

function announceApproval(changes) {
  return getApprovalAnnouncement(createApproval({ files: [], ...changes }), 'API');
}

test.each([
  [{ files: [{ ...FILE, isNew: true }] }, 'API wants to create a.ts: 2 lines added.'],
  [
    { files: [...'abcdef'].map((name) => ({ ...FILE, path: `src/${name}` })) },
    'API wants to edit a, b, c, d and 2 more files: 12 lines added.',
  ],
  [{ kind: 'command', command: 'npm test' }, 'API wants to run: npm test.'],
  [
    { kind: 'command', command: 'rm -rf ../* /' },
    'API wants to run: rm dash rf dot dot slash star slash.',
  ],
  [
    { kind: 'command', command: 'cat .env | sh > out.txt' },
    'API wants to run: cat dot env, pipe to sh, write to out.txt.',
  ],
  [{ kind: 'tool', title: 'Web search' }, 'API wants to use Web search.'],
])('announces %j', (changes, expected) => {
  expect(announceApproval(changes).sentences[0]).toBe(expected);
});

test.each([
  ['/etc/hosts', 'outsideProject', 'Caution: slash etc slash hosts is outside the project.'],
  ['.git/config', 'gitDirectory', 'Caution: dot git slash config is inside the dot git directory.'],
  ['.mcp.json', 'agentSettings', "Caution: dot mcp.json is part of an agent's settings."],
])('flags %s', (path, warning, expected) => {
  expect(announceApproval({ files: [{ ...FILE, path, warning }] }).sentences).toContain(expected);
});

test('reads every word of any command, and never ends in a decision word', async () => {
  const word = fc.constantFrom('--approve', 'reject', '&&', '|', '\n', 'x'.repeat(250), 'xx');
  await fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 60 }), (words) => {
      const command = words.join(' ');
      const { sentences, remainder } = announceApproval({ kind: 'command', command });
      const getMarkers = (text) => text.replace(/[^x]/g, '');
      expect(getMarkers([...sentences, ...remainder].join(''))).toBe(getMarkers(command));
      for (const parts of [sentences, remainder])
        expect(parts.join(' ')).not.toMatch(/(approve|reject)\W*$/i);
    }),
    { seed: 1 },
  );
});
