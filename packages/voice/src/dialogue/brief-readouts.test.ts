import { describe, expect, test, vi } from 'vitest';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';

/** Ten words each. */
const SENTENCES = Array.from(
  { length: 9 },
  (_, index) => `Part ${index} of this report has exactly ten short words.`,
);
const CHANGES = { fileCount: 4, deletedPaths: ['src/old.ts'], deletedFileCount: 1 };

function narrateSteps(host, sessionId, ...texts) {
  for (const text of texts) {
    host.streamReply(sessionId, text);
    host.addToolCall(sessionId, 'ls');
  }
}

describe('brief readouts', () => {
  test.each([
    [true, ['First.', 'Final.']],
    [false, ['First.', 'Narration.', 'Final.']],
  ])('with briefReadouts %j, a turn reads %j', async (briefReadouts, expected) => {
    const { host, waitForSpokenSentences } = await startTestDialogue({ briefReadouts });
    narrateSteps(host, 'backend', 'First.', 'Narration.');
    host.finishTurn('backend', 'Final.');
    expect(await waitForSpokenSentences()).toEqual(expected);
  });

  test('read the latest narration before a request, and as the progress line', async () => {
    const { host, waitForSpokenSentences } = await startTestDialogue();
    narrateSteps(host, 'backend', 'First.', 'Skipped.', 'Progress.');
    await vi.advanceTimersByTimeAsync(22_000);
    narrateSteps(host, 'backend', 'Skipped too.', 'This drops the table.');
    host.requestApproval('backend');
    expect((await waitForSpokenSentences()).slice(0, -2)).toEqual([
      'First.',
      'Progress.',
      'This drops the table.',
    ]);
  });

  test('abridge the report of a change, keep its question and add the facts', async () => {
    const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
    narrateSteps(host, 'backend', 'First.');
    host.finishTurn('backend', `${SENTENCES.join(' ')} Shall I commit?`, {
      changes: CHANGES,
      failedCommands: ['npm test'],
    });
    const sentences = await waitForSpokenSentences();
    expect(sentences.slice(1, 9)).toEqual([
      ...SENTENCES.slice(0, 6),
      'Shall I commit?',
      'Say "keep reading" for more.',
    ]);
    expect(sentences.slice(9).join(' ')).toMatch(/^4 files changed\..*old\.ts.*npm test failed\.$/);
    expect(await sayAndWait('Speak faster.')).toEqual(['Faster.']);
    expect(await sayAndWait('Keep reading.')).toEqual([...SENTENCES.slice(6), 'Shall I commit?']);
  });

  test('read the whole final reply of a turn that changed no file', async () => {
    const { host, waitForSpokenSentences } = await startTestDialogue();
    narrateSteps(host, 'backend', 'First.');
    host.finishTurn('backend', SENTENCES.join(' '));
    expect(await waitForSpokenSentences()).toEqual(['First.', ...SENTENCES]);
  });
});

describe('"read everything"', () => {
  test('reads the skipped narration, across pages, and then the turn before', async () => {
    const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
    host.finishTurn('backend', 'Earlier.');
    narrateSteps(host, 'backend', 'First.', 'Narration.');
    for (let index = 0; index < 450; index++) host.addToolCall('backend', 'ls');
    host.finishTurn('backend', 'Final.');
    await waitForSpokenSentences();
    expect(await sayAndWait('Read everything.')).toEqual(['First.', 'Narration.', 'Final.']);
    expect(await sayAndWait('Read everything.')).toEqual(['The turn before that:', 'Earlier.']);
    expect(await sayAndWait('Read everything.')).toEqual(['There is nothing more to read.']);
  });

  test('reads every turn that ran while another session had the focus', async () => {
    const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
    host.finishTurn('docs', 'There are three security holes.');
    host.finishTurn('docs', 'Which shall I fix?');
    await waitForSpokenSentences();
    await sayAndWait('Switch to docs.');
    expect(await sayAndWait('Read everything.')).toEqual([
      'There are three security holes.',
      'Which shall I fix?',
    ]);
  });
});

test('"read everything" reads the same turn again if it was not heard to its end', async () => {
  const { dialogue, host, say, sayAndWait, waitForSpokenSentences } = await startTestDialogue();
  host.finishTurn('backend', 'One. Two.');
  await say('Read everything.');
  dialogue.dispatch({ type: 'stopSpeakingPressed' });
  await waitForSpokenSentences();
  expect(await sayAndWait('Read everything.')).toEqual(['One.', 'Two.']);
});

test("adds a background turn's deletions and failed commands to its summary", async () => {
  const { host, waitForSpokenSentences } = await startTestDialogue();
  const changes = { fileCount: 2, deletedPaths: ['old.ts'], deletedFileCount: 1 };
  host.finishTurn('docs', 'All done.', { changes, failedCommands: ['npm test'] });
  expect(await waitForSpokenSentences()).toEqual([
    'docs finished: All done.',
    expect.stringContaining('old.ts'),
    'npm test failed.',
  ]);
});
