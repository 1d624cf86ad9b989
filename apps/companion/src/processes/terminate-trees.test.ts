import { expect, test } from 'vitest';
import { parsePsOutput } from './process-table.ts';
import { selectTreeMembers } from './terminate-trees.ts';

test('selects the root, tagged orphans and their descendants, and no process with a reused pid', () => {
  const table = [
    { pid: 10, parentPid: 1, startTime: 100 },
    { pid: 11, parentPid: 10, startTime: 101 },
    { pid: 12, parentPid: 1, startTime: 102, treeTag: 'own' },
    { pid: 13, parentPid: 12, startTime: 103 },
    { pid: 20, parentPid: 1, startTime: 500 },
    { pid: 21, parentPid: 10, startTime: 50 },
    { pid: 22, parentPid: 1, startTime: 104, treeTag: 'other' },
  ];
  const roots = [
    { pid: 10, startTime: 100 },
    { pid: 20, startTime: 100 },
  ];

  const pids = selectTreeMembers(table, ['own'], roots).map(({ pid }) => pid);

  expect(pids.toSorted()).toEqual([10, 11, 12, 13]);
});

test('parses the output of BSD ps and omits zombies', () => {
  const output = [
    '    1     0 Ss   Mon Jan  4 08:00:00 2027     /sbin/launchd',
    '  812     1 S+   Thu Jan 14 09:30:05 2027     node a.js HOME=/Users/a VOICE_CODING_PROCESS_TREE=ab-12 X=1',
    '  813   812 Z    Thu Jan 14 09:30:06 2027     <defunct>',
  ].join('\n');

  expect(parsePsOutput(output)).toEqual([
    { pid: 1, parentPid: 0, startTime: Date.UTC(2027, 0, 4, 8), treeTag: undefined },
    { pid: 812, parentPid: 1, startTime: Date.UTC(2027, 0, 14, 9, 30, 5), treeTag: 'ab-12' },
  ]);
});
