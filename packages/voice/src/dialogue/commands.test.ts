import { CommandError } from '@voice-coding/protocol';
import { describe, expect, test, vi } from 'vitest';
import { parseUnifiedDiff } from '../../../../apps/mobile/src/views/diff/parse-unified-diff.ts';
import { createCommandFields, createTurn } from '../../../../dev/voice/records.ts';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';

describe('readout commands', () => {
  test('"repeat that" repeats the last reply at the new rate', async () => {
    const { host, speech, say, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
    host.finishTurn('backend', 'One. Two.');
    await waitForSpokenSentences();
    expect(await sayAndWait('Speak slower.')).toEqual(['Slower.']);
    await say('Repeat that.');
    expect(speech.speaker.sentences[0].rate).toBe(0.8);
    expect(await waitForSpokenSentences()).toEqual(['One.', 'Two.']);
  });
});

describe('agent commands', () => {
  test('"stop" cancels the turn only when no readout has just ended', async () => {
    const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
    host.startTurn('backend');
    host.streamReply('backend', 'Deleting the tests.');
    await waitForSpokenSentences();
    expect(await sayAndWait('Stop.')).toEqual([expect.stringContaining('"stop the agent"')]);
    expect(host.getRequests('session.cancel')).toEqual([]);
    expect(await sayAndWait('Stop.')).toEqual(['The agent has stopped.']);
    expect(host.getRequests('session.cancel')).toEqual([{ sessionId: 'backend' }]);
  });

  test('"stop the agent" says when the desktop is unreachable', async () => {
    const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
    host.setConnected(false);
    await waitForSpokenSentences();
    expect(await sayAndWait('Stop the agent.')).toEqual([
      expect.stringContaining('offline'),
      'The agent may still be running.',
    ]);
  });

  test('says that the agent has stopped only after its turn has ended, and what is held', async () => {
    const { host, sayAndWait, waitForSpokenSentences } = await startTestDialogue();
    host.startTurn('backend');
    host.setResponder('session.cancel', () => ({ wasRunning: true }));
    host.setResponder('queue.resume', () => ({ resumedCount: 1 }));
    expect(await sayAndWait('Wait, stop!')).toEqual([]);
    host.endTurn('backend', { state: 'cancelled' });
    host.emit({ type: 'prompt.queue', sessionId: 'backend', prompts: [{ id: 'a', isHeld: true }] });
    expect(await waitForSpokenSentences()).toEqual([
      'The agent has stopped.',
      '1 message on hold.',
      expect.stringContaining('"resume the queue"'),
    ]);
    expect(await sayAndWait('Resume the queue.')).toEqual(['Resumed 1 message.']);
  });

  test.each([
    [{ wasQueued: true, runningTurnId: null }, /withdrawn/, []],
    [{ wasQueued: false, runningTurnId: 'turn' }, /has stopped/, [{ turnId: 'turn' }]],
    [{ wasQueued: false, runningTurnId: null }, /already dealt/, []],
  ])('"scratch that" after the withdrawal result %j', async (result, pattern, cancellations) => {
    const { host, say, sayAndWait } = await startTestDialogue();
    host.startTurn('backend');
    host.setResponder('prompt.withdraw', () => result);
    await say('Delete the tests');
    expect(await sayAndWait('Scratch that.')).toEqual([expect.stringMatching(pattern)]);
    expect(await sayAndWait('Scratch that.')).toEqual(['There is nothing to take back.']);
    expect(host.getRequests('session.cancel')).toMatchObject(cancellations);
  });

  test('"scratch that" withdraws a message from the offline outbox', async () => {
    const { host, say, getSentTexts } = await startTestDialogue();
    host.setConnected(false);
    for (const text of ['Keep this', 'Drop this', 'Scratch that']) await say(text);
    host.setConnected(true);
    expect(getSentTexts()).toEqual(['Keep this']);
  });

  test('"scratch that" does not claim to withdraw a message that left before a disconnection', async () => {
    const { host, say, sayAndWait } = await startTestDialogue();
    const ack = Promise.withResolvers();
    host.setResponder('user.message', () => ack.promise);
    await say('Delete the tests');
    host.setConnected(false);
    ack.reject(new CommandError('offline', 'the socket closed'));
    expect((await sayAndWait('Scratch that.')).at(-1)).toBe(
      'The agent may already have that message.',
    );
  });

  test('"scratch that" takes back the last message, not a task that was acknowledged after it', async () => {
    const { host, say } = await startTestDialogue();
    const ack = Promise.withResolvers();
    host.setResponder('task.create', () => ack.promise);
    await say('Add to tasks, upgrade the linter.');
    await vi.advanceTimersByTimeAsync(2000);
    await say('Delete the tests');
    ack.resolve({ task: { id: 'task' } });
    await say('Scratch that.');
    expect(host.getRequests('task.delete')).toEqual([]);
    expect(host.getRequests('prompt.withdraw')).toHaveLength(1);
  });

  test('"scratch that" at the end of an utterance discards only that utterance', async () => {
    const { host, sayAndWait, getSentTexts } = await startTestDialogue();
    expect(await sayAndWait('Delete everything, scratch that.')).toEqual(['Discarded.']);
    expect(await sayAndWait('Add to memory use tabs, scratch that.')).toEqual(['Discarded.']);
    expect(host.getRequests('memory.append')).toEqual([]);
    expect(getSentTexts()).toEqual([]);
    expect(host.getRequests('session.cancel')).toEqual([]);
  });
});

describe('message commands', () => {
  test('"read that back" and "send that" recover words that were mistaken for a command', async () => {
    const { sayAndWait, getSentTexts } = await startTestDialogue();
    await sayAndWait('Show memory.');
    expect(await sayAndWait('Read that back.')).toEqual(['I heard: Show memory.']);
    await sayAndWait('Send that.');
    expect(await sayAndWait('Send that.')).toEqual(['There is nothing to send.']);
    expect(getSentTexts()).toEqual(['Show memory.']);
  });

  test('"retry sending" resends an undelivered message, which was announced once', async () => {
    const { host, speech, sayAndWait, getSentTexts } = await startTestDialogue();
    host.setResponder('user.message', () => Promise.reject(new CommandError('timeout', 'no ack')));
    expect(await sayAndWait('First')).toEqual([expect.stringContaining('not delivered')]);
    expect(await sayAndWait('Second')).toEqual([]);
    expect(speech.speaker.sounds).toEqual(['failed', 'failed']);
    host.setResponder('user.message', () => ({ isQueued: false }));
    expect(await sayAndWait('Retry sending.')).toEqual(['Sending again.']);
    expect(getSentTexts()).toEqual(['First', 'Second', 'First', 'Second']);
  });

  test('"retry sending" resends an interrupted prompt', async () => {
    const { host, sayAndWait } = await startTestDialogue();
    const prompt = {
      id: 'prompt',
      position: 0,
      role: 'user',
      detail: { kind: 'prompt', isInterrupted: true },
    };
    host.setResponder('message.list', () => ({ messages: [prompt, { role: 'system' }] }));
    await sayAndWait('Retry sending.');
    expect(host.getRequests('prompt.retry')).toEqual([
      { sessionId: 'backend', messageId: 'prompt' },
    ]);
  });
});

describe('session commands', () => {
  test('"status" and "what needs me" report the visible session and all hosts', async () => {
    const { host, addHost, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
    expect(await sayAndWait('What needs me?')).toEqual(['Nothing needs you.']);
    const laptop = addHost('Laptop');
    host.startTurn('backend');
    host.updateSession('backend', { branch: 'main', linesAdded: 3 });
    host.finishTurn('docs', 'Done.');
    laptop.updateSession('site');
    laptop.requestApproval('site');
    laptop.setConnected(false);
    await waitForSpokenSentences();
    expect(await sayAndWait('Status.')).toEqual([
      'backend is working: thinking.',
      'On branch main: 3 lines added.',
    ]);
    expect(await sayAndWait('What needs me?')).toEqual([
      'site is waiting for an approval.',
      'docs has an unread result.',
      'Laptop is unreachable, so there may be more.',
    ]);
  });

  test('"switch to" matches by sound, asks back, and leaves an unknown name to the agent', async () => {
    const { host, getStatus, sayAndWait, getSentTexts } = await startTestDialogue();
    host.updateSession('API tests');
    host.updateSession('UI tests');
    expect(await sayAndWait('Switch to the docks session.')).toContain('Switch to docs in shop?');
    expect(await sayAndWait('Yes.')).toEqual(['Switched to docs.']);
    expect(await sayAndWait('Switch to tests.')).toEqual([
      'Which one?',
      'Option 1: API tests in shop.',
      'Option 2: UI tests in shop.',
    ]);
    await sayAndWait('Option two.');
    await sayAndWait('Switch to TypeScript.');
    expect(getStatus().focus.session.sessionId).toBe('UI tests');
    expect(getSentTexts()).toEqual(['Switch to TypeScript.']);
  });

  test('"switch to" reads an unread result that arrived before the app started', async () => {
    const { host, sayAndWait } = await startTestDialogue();
    const turn = { ...createTurn('nightly', 0), state: 'finished', endedAt: 0 };
    host.dropEvents(() => host.streamReply('nightly', 'All green.'));
    host.emit({ type: 'turn.end', sessionId: 'nightly', turn });
    host.updateSession('nightly', { status: 'finished', unread: true });
    expect(await sayAndWait('Switch to nightly.')).toEqual(['Switched to nightly.', 'All green.']);
  });

  test('sends a doubtful command to the agent after "no"', async () => {
    const { getStatus, sayAndWait, getSentTexts } = await startTestDialogue();
    await sayAndWait('Switch to docks.');
    await sayAndWait('No.');
    expect(getStatus().focus.session.sessionId).toBe('backend');
    expect(getSentTexts()).toEqual(['Switch to docks.']);
  });

  test('"new session called" and "open project" open a session', async () => {
    const { host, getStatus, sayAndWait } = await startTestDialogue();
    host.emit({
      type: 'project.update',
      project: { id: 'blog', name: 'my-blog', path: '/blog', active: false },
    });
    host.setResponder('session.create', ({ projectId, label }) => {
      host.updateSession(label, { projectId, updatedAt: 1 });
      return { session: host.stores.sessions.getState().get(label) };
    });
    expect(await sayAndWait('New session called Search.')).toEqual(['Started the session Search.']);
    expect(await sayAndWait('Open project my blog.')).toContain(
      'my-blog has no sessions. Start one?',
    );
    await sayAndWait('Yes.');
    expect(getStatus().focus.session.sessionId).toBe('my-blog');
    expect(await sayAndWait('Open project shop.')).toEqual(['Switched to Search in shop.']);
  });

  test.each([
    ['Yes.', 0, ['/clear']],
    ['Yes, clear it.', 0, ['/clear']],
    ['No.', 0, []],
    ['Run the tests.', 0, ['Run the tests.']],
    ['Yes.', 20_000, ['Yes.']],
  ])('"clear session", then %j after %i ms, sends %j', async (answer, delayMs, expected) => {
    const { sayAndWait, getSentTexts } = await startTestDialogue();
    await sayAndWait('Clear session.');
    await vi.advanceTimersByTimeAsync(delayMs);
    await sayAndWait(answer);
    expect(getSentTexts()).toEqual(expected);
  });
});

describe('review commands', () => {
  test('review a pending approval, which can then be decided', async () => {
    const { host, ports, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
    ports.diffs.parseDiff.mockImplementation(parseUnifiedDiff);
    host.requestApproval('backend');
    await waitForSpokenSentences();
    expect(await sayAndWait('Read the diff.')).toEqual([
      'parser.ts: 1 line added, 1 removed.',
      'In parseHeader, timeout 30 becomes 60.',
      'That is the last change.',
    ]);
    expect(ports.screen.setReviewFocus).toHaveBeenLastCalledWith({
      approvalId: 'approval-1',
      fileIndex: 0,
      hunkIndex: 0,
    });
    expect(await sayAndWait('Approve.')).toEqual(['Approved.']);
  });

  test('"read the diff" reads a pending command, and no unrelated change', async () => {
    const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
    host.requestApproval('backend', createCommandFields('rm -rf src'));
    await waitForSpokenSentences();
    expect(await sayAndWait('Read the diff.')).toEqual(['rm dash rf src']);
    expect(host.getRequests('git.changes')).toEqual([]);
  });

  test('step through the working tree when the session has edited nothing itself', async () => {
    const { host, ports, sayAndWait } = await startTestDialogue();
    const files = ['a.ts', 'b.ts'].map((path) => ({
      path,
      status: 'modified',
      linesAdded: 3,
      linesRemoved: 0,
    }));
    host.updateSession('backend', { branch: 'main' });
    host.setResponder('git.changes', ({ scope }) => ({ files: scope === 'session' ? [] : files }));
    ports.diffs.readHunks.mockResolvedValue(
      [10, 20, 30].map((newLineNumber) => ({
        heading: '',
        lines: [{ kind: 'added', text: 'run();', newLineNumber }],
      })),
    );
    expect(await sayAndWait('What changed?')).toEqual([
      '2 files changed.',
      'a.ts: 3 lines added.',
      'b.ts: 3 lines added.',
    ]);
    expect(await sayAndWait('Next change.')).toContain('At line 10, adds 1 line: run.');
    expect(await sayAndWait('Next change.')).toContain('At line 20, adds 1 line: run.');
    expect(await sayAndWait('Next file.')).toContain('b.ts: 3 lines added.');
    expect(ports.screen.setReviewFocus).toHaveBeenLastCalledWith({
      sessionId: 'backend',
      scope: 'workingTree',
      path: 'b.ts',
      hunkIndex: 0,
    });
    expect(await sayAndWait('Next file.')).toEqual(['That was the last file.']);
  });
});

describe('task and memory commands', () => {
  async function startWithTasks() {
    const testDialogue = await startTestDialogue();
    const { host, say, waitForSpokenSentences } = testDialogue;
    host.setResponder('memory.removeItem', () => ({ wasRemoved: true }));
    host.setResponder('task.create', (input) => {
      const task = { id: 'task', state: 'open', ...input };
      host.emit({ type: 'task.update', task });
      return { task };
    });
    async function sayAndPause(text) {
      await say(text);
      await vi.advanceTimersByTimeAsync(1200);
      return waitForSpokenSentences();
    }
    return { ...testDialogue, sayAndPause };
  }

  test('are confirmed aloud', async () => {
    const { host, sayAndWait, sayAndPause } = await startWithTasks();
    expect(await sayAndPause('Add to tasks fix parser dot spec dot t s.')).toEqual([
      'Added the task: fix parser.spec.ts.',
    ]);
    expect(await sayAndWait('List tasks.')).toEqual(['1 open task.', '1: fix parser.spec.ts']);
    expect(await sayAndPause('Add to memory, use tabs.')).toEqual(['Added to memory: use tabs.']);
    expect(host.getRequests('memory.append')).toEqual([
      { projectId: 'project', sessionId: 'backend', text: 'use tabs' },
    ]);
  });

  test('include the words after a pause', async () => {
    const { say, sayAndPause, getSentTexts } = await startWithTasks();
    await say('Add to tasks, remove the parser.');
    expect(await sayAndPause('and its tests.')).toEqual([
      'Added the task: remove the parser and its tests.',
    ]);
    expect(getSentTexts()).toEqual([]);
  });

  test('are taken back by "scratch that", which leaves the turn running', async () => {
    const { host, sayAndWait, sayAndPause } = await startWithTasks();
    host.startTurn('backend');
    await sayAndPause('Add to tasks, upgrade the linter.');
    expect(await sayAndWait('Scratch that.')).toEqual(['Task removed.']);
    await sayAndPause('Add to memory, use tabs.');
    expect(await sayAndWait('Scratch that.')).toEqual(['Removed from memory.']);
    expect(host.getRequests('task.delete')).toEqual([{ id: 'task' }]);
    expect(host.getRequests('memory.removeItem')).toMatchObject([{ text: 'use tabs' }]);
    expect(host.getRequests('session.cancel')).toEqual([]);
  });
});

test.each(['chat', 'diff', 'terminal', 'browser', 'memory'])(
  '"show %s" selects the tab',
  async (tab) => {
    const { ports, say } = await startTestDialogue();
    await say(`Show ${tab}.`);
    expect(ports.screen.selectTab).toHaveBeenCalledExactlyOnceWith('backend', tab);
  },
);

test('"pause listening" ignores everything but "resume listening"', async () => {
  const { host, sayAndWait, getSentTexts } = await startTestDialogue();
  host.requestApproval('backend');
  await sayAndWait('Pause listening.');
  for (const text of ['approve', 'stop the agent', 'Hello there'])
    expect(await sayAndWait(text)).toEqual([]);
  expect(await sayAndWait('Resume listening.')).toEqual(['Listening.']);
  await sayAndWait('Go on');
  expect(getSentTexts()).toEqual(['Go on']);
  expect(host.getRequests('approval.decide')).toEqual([]);
});

test('"voice help" speaks the commands that apply now', async () => {
  const { host, waitForSpokenSentences, sayAndWait } = await startTestDialogue();
  const idleHelp = (await sayAndWait('Voice help.')).join(' ');
  expect(idleHelp).toContain('what needs me');
  expect(idleHelp).not.toMatch(/approve|stop the agent|read the diff/);
  host.startTurn('backend');
  host.requestApproval('backend');
  await waitForSpokenSentences();
  expect((await sayAndWait('Voice help.')).join(' ')).toMatch(
    /approve.*stop the agent.*read the diff/,
  );
});

test('with commands off, phrases go to the agent and approvals still work', async () => {
  const { host, settings, say, getSentTexts } = await startTestDialogue();
  settings.setState({ voiceCommands: false });
  await say('Stop the agent.');
  host.requestApproval('backend');
  await say('Approve.');
  expect(getSentTexts()).toEqual(['Stop the agent.']);
  expect(host.getRequests('approval.decide')).toHaveLength(1);
});
