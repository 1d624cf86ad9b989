import { CommandError } from '@voice-coding/protocol';
import { describe, expect, test, vi } from 'vitest';
import { parseUnifiedDiff } from '../../../../apps/mobile/src/features/git/diff/parse-unified-diff.ts';
import { startTestConversation } from '../../../../dev/voice/test-conversation.ts';

describe('readout commands', () => {
  test('"repeat that" repeats the last reply at the new rate', async () => {
    const { host, speech, say, hearSentences, sayAndHear } = await startTestConversation();
    host.finishTurn('backend', 'One. Two.');
    await hearSentences();
    expect(await sayAndHear('Speak slower.')).toEqual(['Slower.']);
    await say('Repeat that.');
    expect(speech.speaker.sentences[0].rate).toBe(0.8);
    expect(await hearSentences()).toEqual(['One.', 'Two.']);
  });
});

describe('agent commands', () => {
  test('"stop" cancels the turn only when no readout has just ended', async () => {
    const { host, hearSentences, sayAndHear } = await startTestConversation();
    host.updateSession('backend', { status: 'running' });
    host.streamReply('backend', 'Deleting the tests.');
    await hearSentences();
    expect(await sayAndHear('Stop.')).toEqual([expect.stringContaining('"stop the agent"')]);
    expect(host.getRequests('session.cancel')).toEqual([]);
    expect(await sayAndHear('Stop.')).toEqual(['The agent has stopped.']);
    expect(host.getRequests('session.cancel')).toEqual([{ sessionId: 'backend' }]);
  });

  test('"stop the agent" says when the desktop is unreachable', async () => {
    const { host, hearSentences, sayAndHear } = await startTestConversation();
    host.setConnected(false);
    await hearSentences();
    expect(await sayAndHear('Stop the agent.')).toEqual([
      expect.stringContaining('offline'),
      'The agent may still be running.',
    ]);
  });

  test('"scratch that" withdraws a queued message, and otherwise cancels its turn', async () => {
    const { host, sayAndHear } = await startTestConversation();
    const prompts = [{ id: 'queued', text: 'x', imageRef: null, spoken: true }];
    host.emit({ type: 'prompt.queue', sessionId: 'backend', prompts });
    host.setResponder('prompt.withdraw', () => ({ wasQueued: true }));
    expect(await sayAndHear('Scratch that.')).toEqual(['Message withdrawn.']);
    expect(host.getRequests('prompt.withdraw')).toEqual([
      { sessionId: 'backend', messageId: 'queued' },
    ]);
    expect(host.getRequests('session.cancel')).toEqual([]);
    host.emit({ type: 'prompt.queue', sessionId: 'backend', prompts: [] });
    expect(await sayAndHear('Scratch that.')).toEqual(['The agent has stopped.']);
  });

  test('"scratch that" withdraws a message from the offline outbox', async () => {
    const { host, say, getSentTexts } = await startTestConversation();
    host.setConnected(false);
    for (const text of ['Keep this', 'Drop this', 'Scratch that']) await say(text);
    host.setConnected(true);
    expect(getSentTexts()).toEqual(['Keep this']);
  });

  test('"scratch that" at the end of an utterance discards only that utterance', async () => {
    const { host, sayAndHear, getSentTexts } = await startTestConversation();
    expect(await sayAndHear('Delete everything, scratch that.')).toEqual(['Discarded.']);
    expect(await sayAndHear('Add to memory use tabs, scratch that.')).toEqual(['Discarded.']);
    expect(host.getRequests('memory.append')).toEqual([]);
    expect(getSentTexts()).toEqual([]);
    expect(host.getRequests('session.cancel')).toEqual([]);
  });
});

describe('message commands', () => {
  test('"read that back" and "send that" recover words that were mistaken for a command', async () => {
    const { sayAndHear, getSentTexts } = await startTestConversation();
    await sayAndHear('Show memory.');
    expect(await sayAndHear('Read that back.')).toEqual(['I heard: Show memory.']);
    await sayAndHear('Send that.');
    expect(await sayAndHear('Send that.')).toEqual(['There is nothing to send.']);
    expect(getSentTexts()).toEqual(['Show memory.']);
  });

  test('"retry sending" resends an undelivered message, which was announced once', async () => {
    const { host, sayAndHear, getSentTexts } = await startTestConversation();
    host.setResponder('user.message', () => Promise.reject(new CommandError('timeout', 'no ack')));
    expect(await sayAndHear('First')).toEqual([expect.stringContaining('not delivered')]);
    expect(await sayAndHear('Second')).toEqual([]);
    host.setResponder('user.message', () => ({ isQueued: false }));
    expect(await sayAndHear('Retry sending.')).toEqual(['Sending again.']);
    expect(getSentTexts()).toEqual(['First', 'Second', 'First', 'Second']);
  });

  test('"retry sending" resends an interrupted prompt', async () => {
    const { host, sayAndHear } = await startTestConversation();
    const prompt = { id: 'prompt', role: 'user', detail: { kind: 'prompt', isInterrupted: true } };
    host.setResponder('message.list', () => ({ messages: [prompt, { role: 'system' }] }));
    await sayAndHear('Retry sending.');
    expect(host.getRequests('prompt.retry')).toEqual([
      { sessionId: 'backend', messageId: 'prompt' },
    ]);
  });
});

describe('session commands', () => {
  test('"status" and "what needs me" report the visible session and all hosts', async () => {
    const { host, addHost, hearSentences, sayAndHear } = await startTestConversation();
    expect(await sayAndHear('What needs me?')).toEqual(['Nothing needs you.']);
    const laptop = addHost('Laptop');
    host.updateSession('backend', { status: 'running', branch: 'main', linesAdded: 3 });
    host.finishTurn('docs', 'Done.');
    laptop.updateSession('site');
    laptop.requestApproval('site');
    laptop.setConnected(false);
    await hearSentences();
    expect(await sayAndHear('Status.')).toEqual([
      'backend is working: thinking.',
      'On branch main: 3 lines added.',
    ]);
    expect(await sayAndHear('What needs me?')).toEqual([
      'site is waiting for an approval.',
      'docs has an unread result.',
      'Laptop is unreachable, so there may be more.',
    ]);
  });

  test('"switch to" matches by sound, asks back, and leaves an unknown name to the agent', async () => {
    const { host, ports, sayAndHear, getSentTexts } = await startTestConversation();
    host.updateSession('API tests');
    host.updateSession('UI tests');
    expect(await sayAndHear('Switch to the docks session.')).toEqual(['Switched to docs.']);
    expect(await sayAndHear('Switch to tests.')).toEqual([
      'Which one?',
      'Option 1: API tests in shop.',
      'Option 2: UI tests in shop.',
    ]);
    await sayAndHear('Option two.');
    await sayAndHear('Switch to TypeScript.');
    expect(ports.screen.visibleSession.getState().sessionId).toBe('UI tests');
    expect(getSentTexts()).toEqual(['Switch to TypeScript.']);
  });

  test('"switch to" summarizes an unread result that arrived before the app started', async () => {
    const { host, sayAndHear } = await startTestConversation();
    host.updateSession('nightly', { status: 'finished', statusText: 'All green.', unread: true });
    expect(await sayAndHear('Switch to nightly.')).toEqual([
      'Switched to nightly.',
      'nightly finished: All green.',
    ]);
  });

  test('"new session called" and "open project" open a session', async () => {
    const { host, ports, sayAndHear } = await startTestConversation();
    host.emit({
      type: 'project.update',
      project: { id: 'blog', name: 'my-blog', path: '/blog', active: false },
    });
    host.setResponder('session.create', ({ projectId, label }) => {
      host.updateSession(label, { projectId, updatedAt: 1 });
      return { session: host.stores.sessions.getState().get(label) };
    });
    expect(await sayAndHear('New session called Search.')).toEqual(['Started the session Search.']);
    expect(await sayAndHear('Open project my blog.')).toContain(
      'my-blog has no sessions. Start one?',
    );
    await sayAndHear('Yes.');
    expect(ports.screen.visibleSession.getState().sessionId).toBe('my-blog');
    expect(await sayAndHear('Open project shop.')).toEqual(['Switched to Search in shop.']);
  });

  test.each([
    ['Yes.', 0, ['/clear']],
    ['No.', 0, []],
    ['Run the tests.', 0, ['Run the tests.']],
    ['Yes.', 20_000, ['Yes.']],
  ])('"clear session", then %j after %i ms, sends %j', async (answer, delayMs, expected) => {
    const { sayAndHear, getSentTexts } = await startTestConversation();
    await sayAndHear('Clear session.');
    await vi.advanceTimersByTimeAsync(delayMs);
    await sayAndHear(answer);
    expect(getSentTexts()).toEqual(expected);
  });
});

describe('review commands', () => {
  test('review a pending approval, which can then be decided', async () => {
    const { host, ports, hearSentences, sayAndHear } = await startTestConversation();
    ports.diffs.parseDiff.mockImplementation(parseUnifiedDiff);
    host.requestApproval('backend');
    await hearSentences();
    expect(await sayAndHear('Read the diff.')).toEqual([
      'parser.ts: 1 line added, 1 removed.',
      'In parseHeader, timeout 30 becomes 60.',
      'That is the last change.',
    ]);
    expect(ports.screen.setReviewFocus).toHaveBeenLastCalledWith({
      approvalId: 'approval-1',
      fileIndex: 0,
      hunkIndex: 0,
    });
    expect(await sayAndHear('Approve.')).toEqual(['Approved.']);
  });

  test('step through the working tree when the session has edited nothing itself', async () => {
    const { host, ports, sayAndHear } = await startTestConversation();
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
    expect(await sayAndHear('What changed?')).toEqual([
      '2 files changed.',
      'a.ts: 3 lines added.',
      'b.ts: 3 lines added.',
    ]);
    expect(await sayAndHear('Next change.')).toContain('At line 10, adds 1 line: run.');
    expect(await sayAndHear('Next change.')).toContain('At line 20, adds 1 line: run.');
    expect(await sayAndHear('Next file.')).toContain('b.ts: 3 lines added.');
    expect(ports.screen.setReviewFocus).toHaveBeenLastCalledWith({
      sessionId: 'backend',
      scope: 'workingTree',
      path: 'b.ts',
      hunkIndex: 0,
    });
    expect(await sayAndHear('Next file.')).toEqual(['That was the last file.']);
  });
});

test('task and memory commands are confirmed aloud', async () => {
  const { host, sayAndHear } = await startTestConversation();
  host.setResponder('task.create', (input) =>
    host.emit({ type: 'task.update', task: { id: 'task', state: 'open', ...input } }),
  );
  expect(await sayAndHear('Add to tasks fix parser dot spec dot t s.')).toEqual([
    'Added the task: fix parser.spec.ts.',
  ]);
  expect(await sayAndHear('List tasks.')).toEqual(['1 open task.', '1: fix parser.spec.ts']);
  expect(await sayAndHear('Add to memory, use tabs.')).toEqual(['Added to memory: use tabs.']);
  expect(host.getRequests('memory.append')).toEqual([
    { projectId: 'project', sessionId: 'backend', text: 'use tabs' },
  ]);
});

test.each(['chat', 'diff', 'terminal', 'browser', 'memory'])(
  '"show %s" selects the tab',
  async (tab) => {
    const { ports, say } = await startTestConversation();
    await say(`Show ${tab}.`);
    expect(ports.screen.selectTab).toHaveBeenCalledExactlyOnceWith('backend', tab);
  },
);

test('"pause listening" ignores everything but "resume listening"', async () => {
  const { host, sayAndHear, getSentTexts } = await startTestConversation();
  host.requestApproval('backend');
  await sayAndHear('Pause listening.');
  for (const text of ['approve', 'stop the agent', 'Hello there'])
    expect(await sayAndHear(text)).toEqual([]);
  expect(await sayAndHear('Resume listening.')).toEqual(['Listening.']);
  await sayAndHear('Go on');
  expect(getSentTexts()).toEqual(['Go on']);
  expect(host.getRequests('approval.decide')).toEqual([]);
});

test('"voice help" speaks the commands that apply now', async () => {
  const { host, hearSentences, sayAndHear } = await startTestConversation();
  const idleHelp = (await sayAndHear('Voice help.')).join(' ');
  expect(idleHelp).toContain('what needs me');
  expect(idleHelp).not.toMatch(/approve|stop the agent|read the diff/);
  host.requestApproval('backend');
  await hearSentences();
  expect((await sayAndHear('Voice help.')).join(' ')).toMatch(
    /approve.*stop the agent.*read the diff/,
  );
});

test('with commands off, phrases go to the agent and approvals still work', async () => {
  const { host, settings, say, getSentTexts } = await startTestConversation();
  settings.setState({ voiceCommands: false });
  await say('Stop the agent.');
  host.requestApproval('backend');
  await say('Approve.');
  expect(getSentTexts()).toEqual(['Stop the agent.']);
  expect(host.getRequests('approval.decide')).toHaveLength(1);
});
