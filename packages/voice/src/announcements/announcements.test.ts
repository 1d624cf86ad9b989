import { describe, expect, test, vi } from 'vitest';
import { startTestConversation } from '../../../../dev/voice/test-conversation.ts';

describe('background sessions', () => {
  const SUMMARY = ['docs finished: I rewrote the guide.', 'All links work.'];

  test.each([
    [{}, ['chime'], SUMMARY],
    [{ chime: false }, [], SUMMARY],
    [{ summaries: false }, ['chime'], []],
  ])('announces a finish with the settings %j', async (changes, sounds, sentences) => {
    const { host, speech, settings, hearSentences } = await startTestConversation();
    settings.setState(changes);
    host.finishTurn('docs', '## Summary\nI rewrote the **guide**. All links work. One is slow.');
    expect(await hearSentences()).toEqual(sentences);
    expect(speech.speaker.sounds).toEqual(sounds);
  });

  test('announces an approval, a question and an error once each, on any host', async () => {
    const { host, addHost, hearSentences } = await startTestConversation();
    const laptop = addHost('Laptop');
    laptop.updateSession('site');
    laptop.updateSession('deploy');
    host.requestApproval('docs');
    host.requestApproval('docs');
    laptop.askQuestion('site', {});
    laptop.updateSession('deploy', { status: 'error', statusText: 'Sign in first.', unread: true });
    laptop.updateSession('deploy', { tokensIn: 1 });
    expect(await hearSentences()).toEqual([
      'docs is waiting for an approval.',
      'site has a question.',
      'deploy failed: Sign in first.',
    ]);
  });

  test('drops the announcement of an approval that another device has decided', async () => {
    const { host, hearSentences } = await startTestConversation();
    host.streamReply('backend', 'One.');
    host.requestApproval('docs');
    host.resolveApproval('approval-1', { state: 'approved' });
    expect(await hearSentences()).toEqual(['One.']);
  });

  test('says what needs the user on return to the foreground', async () => {
    const { host, setForeground, hearSentences } = await startTestConversation();
    setForeground(false);
    host.finishTurn('docs', 'Done.');
    host.setConnected(false);
    host.setConnected(true);
    expect(await hearSentences()).toEqual([]);
    setForeground(true);
    expect(await hearSentences()).toEqual(['docs has an unread result.']);
  });
});

describe('history', () => {
  test('H1: stays silent for sessions that are already finished when they first appear', async () => {
    const { host, speech, showSession, hearSentences } = await startTestConversation();
    host.updateSession('old', { status: 'finished', statusText: 'Done.', unread: true });
    showSession('old');
    expect(await hearSentences()).toEqual([]);
    expect(speech.speaker.sounds).toEqual([]);
  });

  test('C1: reads no event twice', async () => {
    const { host, hearSentences } = await startTestConversation();
    const events = [];
    const unsubscribe = host.channel.onEvent((event) => events.push(event));
    host.streamReply('backend', 'Part 1.');
    host.streamReply('backend', 'Part 2. ', { isComplete: false });
    unsubscribe();
    events.forEach(host.emit);
    host.streamReply('backend', 'Part 3.');
    expect(await hearSentences()).toEqual(['Part 1.', 'Part 2.', 'Part 3.']);
  });

  test("summarizes the visible session's final reply if its events were missed", async () => {
    const { host, hearSentences } = await startTestConversation();
    host.updateSession('backend', { status: 'finished', statusText: 'It works.', unread: true });
    expect(await hearSentences()).toEqual(['backend finished: It works.']);
  });
});

test('says what the agent is doing after 20 s of silence, then at growing intervals', async () => {
  const { host, speech } = await startTestConversation();
  const detail = { kind: 'toolCall', toolKind: 'execute', status: 'running', filePath: null };
  host.updateSession('backend', { status: 'running' });
  host.emit({
    type: 'message.update',
    sessionId: 'backend',
    message: { role: 'tool', text: '`npm test`', detail },
  });
  const announcementSeconds = [];
  for (let second = 1; second <= 400; second++) {
    if (second === 200) host.updateSession('backend', { status: 'idle' });
    await vi.advanceTimersByTimeAsync(1000);
    for (const { text } of speech.speaker.sentences.splice(0)) {
      expect(text).toBe('Still working: running npm test.');
      announcementSeconds.push(second);
    }
  }
  expect(announcementSeconds).toEqual([20, 62, 143]);
});

describe('connection', () => {
  test('speaks a loss and the return once each', async () => {
    const { host, hearSentences } = await startTestConversation();
    host.setConnected(false);
    expect(await hearSentences()).toEqual(['Lost the connection to the desktop.']);
    host.setConnected(false);
    host.setConnected(true);
    expect(await hearSentences()).toEqual(['Connected to the desktop again.']);
  });

  test('speaks a return that comes while the loss is being spoken', async () => {
    const { host, hearSentences } = await startTestConversation();
    host.setConnected(false);
    await vi.advanceTimersByTimeAsync(900);
    host.setConnected(true);
    expect(await hearSentences()).toEqual([
      'Lost the connection to the desktop.',
      'Connected to the desktop again.',
    ]);
  });

  test('stays silent when a wake replaces the socket that a sleep has dropped', async () => {
    const { host, setForeground, hearSentences } = await startTestConversation();
    setForeground(false);
    host.setConnected(false);
    await hearSentences();
    setForeground(true);
    host.connection.setState({ status: 'connecting' }, true);
    await vi.advanceTimersByTimeAsync(300);
    host.setConnected(true);
    expect(await hearSentences()).toEqual([]);
  });

  test('speaks a loss that outlasts the wake', async () => {
    const { host, setForeground, hearSentences } = await startTestConversation();
    setForeground(false);
    host.setConnected(false);
    setForeground(true);
    await vi.advanceTimersByTimeAsync(5000);
    expect(await hearSentences()).toEqual(['Lost the connection to the desktop.']);
  });
});
