import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { groupMessages, listPositions } from './group-messages.ts';
import { summarizeWork } from './summarize-work.ts';

const prompt = (text = 'Go') => ({ text, detail: { kind: 'prompt' } });
const reply = (text) => ({ text, detail: { kind: 'reply', isComplete: true } });
const notice = (text) => ({ text, detail: { kind: 'notice', level: 'info' } });
const call = (toolKind, text, status = 'completed') => ({
  text,
  detail: { kind: 'toolCall', toolKind, status, filePath: toolKind === 'execute' ? null : text },
});
/** Belongs to the message before it. */
const approval = (state, files) => ({
  text: 'Approve',
  detail: { kind: 'approval', state, files },
});
const edit = (path) => [call('edit', path), approval('approved')];

function createMessages(drafts) {
  return drafts.flat(2).map(({ text, detail }, position) => ({
    id: `message-${position}`,
    position,
    text,
    detail: { ...detail, toolCallId: `message-${position - 1}` },
  }));
}

function createRows(messages, input) {
  return groupMessages({
    messages,
    hasOlder: false,
    hasNewer: false,
    checkpointPositions: new Set(),
    runningPosition: Infinity,
    expandedPositions: new Set(),
    openedCallIds: new Set(),
    ...input,
  });
}

function formatRow(row) {
  if (row.type === 'step') return row.message.text;
  if (row.type === 'changes') return '(changes)';
  const { text, problemText } = summarizeWork(row);
  return `[${[text, problemText, row.isPartial && 'partial'].filter(Boolean).join('; ')}]`;
}

const formatRows = (drafts, input) => createRows(createMessages(drafts), input).map(formatRow);

const TEN_EDITS = [
  prompt(),
  reply('Reading.'),
  ['a.ts', 'b.ts', 'a.ts'].map((path) => call('read', path)),
  Array.from({ length: 10 }, (_, index) => [reply(`Step ${index}.`), ...edit(`${index % 4}.ts`)]),
  call('execute', 'npm test'),
  reply('Done.'),
];

describe('a finished turn', () => {
  test('collapses its calls and the sentences between them, and counts each file once', () => {
    expect(formatRows(TEN_EDITS, { checkpointPositions: new Set([36]) })).toEqual([
      'Go',
      '[Read 2 files, edited 4, ran 1 command]',
      'Done.',
      '(changes)',
    ]);
  });

  test('expands around a position, with one row per call and none per approval', () => {
    const rows = formatRows(TEN_EDITS, { expandedPositions: new Set([7]) });
    expect(rows).toHaveLength(28);
    expect(rows).not.toContain('Approve');
  });

  test('keeps a rejected edit visible, and does not count it as edited', () => {
    const drafts = [
      edit('a.ts'),
      call('edit', 'b.ts', 'failed'),
      approval('rejected'),
      reply('Ok'),
    ];
    expect(formatRows(drafts)).toEqual(['[Edited a.ts; 1 rejected]', 'b.ts', 'Ok']);
  });

  test('counts the commands whose latest run failed, and shows the last of them', () => {
    const drafts = [
      call('execute', 'lint', 'failed'),
      call('execute', 'lint', 'failed'),
      call('execute', 'test', 'failed'),
      call('execute', 'test'),
      call('search', 'grep'),
    ];
    expect(formatRows(drafts)).toEqual(['[Ran 4 commands, 1 search; 1 failed]', 'lint']);
  });

  test('does not count a failure that a run in a later group superseded', () => {
    const failure = call('execute', 'test', 'failed');
    const drafts = [failure, edit('a.ts'), reply('Again'), call('execute', 'test')];
    expect(formatRows(drafts)).toEqual(['[Edited a.ts, ran 1 command]', 'Again', 'test']);
  });

  test('names a single file once', () => {
    expect(formatRows([call('read', 'src/a.ts'), edit('src/a.ts')])).toEqual([
      '[Read a.ts, edited it]',
    ]);
  });

  test('counts each file of a call that edits several', () => {
    const files = [{ path: 'a.ts' }, { path: 'b.ts' }];
    const drafts = [call('edit', 'a.ts'), approval('approved', files), edit('c.ts')];
    expect(formatRows(drafts)).toEqual(['[Edited 3 files]']);
  });

  test('keeps its last replies when calls follow them', () => {
    const drafts = [edit('a.ts'), edit('b.ts'), reply('One'), reply('Two'), call('other', 'Todo')];
    expect(formatRows(drafts)).toEqual(['[Edited 2 files]', 'One', 'Two', 'Todo']);
  });

  test('keeps a call whose output is open', () => {
    const openedCallIds = new Set(['message-3']);
    expect(formatRows(TEN_EDITS, { openedCallIds }).slice(2)).toEqual(['b.ts', 'Done.']);
  });

  test('keeps its final reply when a turn without a prompt follows', () => {
    const drafts = [reply('Started'), edit('a.ts'), edit('b.ts'), reply('Passed')];
    expect(formatRows(drafts, { latestTurnPosition: 1 })).toEqual([
      'Started',
      '[Edited 2 files]',
      'Passed',
    ]);
  });
});

test('a running turn shows its replies, its unfinished calls and its latest call', () => {
  const drafts = [
    [reply('Reading.'), call('read', 'a.ts'), call('read', 'b.ts'), reply(' '), reply('Editing.')],
    [call('execute', 'serve', 'running'), edit('a.ts'), edit('b.ts')],
  ];
  expect(formatRows(drafts, { runningPosition: 0 })).toEqual([
    'Reading.',
    '[Read 2 files]',
    'Editing.',
    '[Edited 2 files]',
    'serve',
    'b.ts',
  ]);
});

test('a turn that continues beyond the loaded messages is marked as partial', () => {
  const messages = createMessages(TEN_EDITS);
  expect(createRows(messages.slice(31), { hasOlder: true }).map(formatRow)).toEqual([
    '[Edited 1.ts, ran 1 command; partial]',
    'Done.',
  ]);
  expect(createRows(messages.slice(0, 5), { hasNewer: true }).map(formatRow)).toEqual([
    'Go',
    'Reading.',
    '[Read 2 files; partial]',
  ]);
});

test('the first row keeps its key when an older page extends it, at any page boundary', () => {
  const messages = createMessages([TEN_EDITS, TEN_EDITS]);
  const keys = createRows(messages).map(({ key }) => key);
  for (let start = 1; start < messages.length; start++) {
    const [firstRow] = createRows(messages.slice(start), { hasOlder: true });
    expect(keys, `start ${start}`).toContain(firstRow.key);
  }
});

test('the group of a running turn keeps its key when a call extends it', () => {
  const messages = createMessages(['a.ts', 'b.ts', 'c.ts'].map((path) => call('read', path)));
  const getKey = (length) => createRows(messages.slice(0, length), { runningPosition: 0 })[0].key;
  expect(getKey(3)).toBe(getKey(2));
});

test('any window has ordered rows with unique keys, and shows any position once it is expanded', () => {
  const draft = fc.constantFrom(
    ...[[prompt()], [notice('Stopped')], [reply('Text')], [call('read', 'a.ts')], edit('b.ts')],
    [call('execute', 'test', 'failed'), approval('rejected')],
  );
  const drafts = fc.array(draft, { maxLength: 30, size: 'max' });
  const property = fc.property(drafts, fc.nat(10), fc.nat(50), (items, start, runningPosition) => {
    const messages = createMessages(items).slice(start);
    for (const { position } of messages) {
      const rows = createRows(messages, {
        runningPosition,
        expandedPositions: new Set([position]),
      });
      const positions = rows.map((row) => row.position);
      expect(positions).toEqual(positions.toSorted((first, second) => first - second));
      expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
      expect(rows.filter(({ type }) => type === 'step').flatMap(listPositions)).toContain(position);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});
