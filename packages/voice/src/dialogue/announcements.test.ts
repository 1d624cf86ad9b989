import { describe, expect, test, vi } from 'vitest';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';

describe('background sessions', () => {
  const SUMMARY = ['docs finished: I rewrote the guide.', 'All links work.'];

  test.each([
    [{}, ['chime'], SUMMARY],
    [{ chime: false }, [], SUMMARY],
    [{ summaries: false }, ['chime'], []],
  ])('announces a finish with the settings %j', async (changes, sounds, sentences) => {
    const { host, speech, settings, waitForSpokenSentences } = await startTestDialogue();
    settings.setState(changes);
    host.finishTurn('docs', '## Summary\nI rewrote the **guide**. All links work. One is slow.');
    expect(await waitForSpokenSentences()).toEqual(sentences);
    expect(speech.speaker.sounds).toEqual(sounds);
  });

  test('announces an approval, a question and an error once each, on any host', async () => {
    const { host, addHost, waitForSpokenSentences } = await startTestDialogue();
    const laptop = addHost('Laptop');
    laptop.updateSession('site');
    laptop.updateSession('deploy');
    host.requestApproval('docs');
    host.requestApproval('docs');
    laptop.askQuestion('site', {});
    laptop.endTurn('deploy', { state: 'failed', summary: 'Sign in first.' });
    laptop.updateSession('deploy', { tokensIn: 1 });
    expect(await waitForSpokenSentences()).toEqual([
      'docs is waiting for an approval.',
      'site has a question.',
      'deploy failed: Sign in first.',
    ]);
  });

  test('names the project and the host of a session whose label another host has', async () => {
    const { addHost, waitForSpokenSentences } = await startTestDialogue();
    const laptop = addHost('Laptop');
    const project = { id: 'project', name: 'blog', path: '/blog', active: true };
    laptop.emit({ type: 'project.update', project });
    laptop.updateSession('laptop-docs', { label: 'Docs' });
    laptop.askQuestion('laptop-docs', {});
    expect(await waitForSpokenSentences()).toEqual(['Docs in blog on Laptop has a question.']);
  });

  test('drops the announcement of an approval that another device has decided', async () => {
    const { host, waitForSpokenSentences } = await startTestDialogue();
    host.streamReply('backend', 'One.');
    host.requestApproval('docs');
    host.resolveApproval('approval-1', { state: 'approved' });
    expect(await waitForSpokenSentences()).toEqual(['One.']);
  });

  test('says what needs the user on return to the foreground', async () => {
    const { host, setForeground, waitForSpokenSentences } = await startTestDialogue();
    setForeground(false);
    host.finishTurn('docs', 'Done.');
    host.setConnected(false);
    host.setConnected(true);
    expect(await waitForSpokenSentences()).toEqual([]);
    setForeground(true);
    expect(await waitForSpokenSentences()).toEqual(['docs has an unread result.']);
  });
});

describe('history', () => {
  test('stays silent for sessions that are already finished when they first appear', async () => {
    const { host, speech, showSession, waitForSpokenSentences } = await startTestDialogue();
    host.updateSession('old', { status: 'finished', statusText: 'Done.', unread: true });
    showSession('old');
    expect(await waitForSpokenSentences()).toEqual([]);
    expect(speech.speaker.sounds).toEqual([]);
  });

  test('reads no event twice', async () => {
    const { host, waitForSpokenSentences } = await startTestDialogue({ briefReadouts: false });
    const events = [];
    const unsubscribe = host.channel.onEvent((event) => events.push(event));
    host.streamReply('backend', 'Part 1.');
    host.streamReply('backend', 'Part 2. ', { isComplete: false });
    unsubscribe();
    events.forEach(host.emit);
    host.streamReply('backend', 'Part 3.');
    expect(await waitForSpokenSentences()).toEqual(['Part 1.', 'Part 2.', 'Part 3.']);
  });

  test('continues a streamed reply after a gap in its events', async () => {
    const { host, waitForSpokenSentences } = await startTestDialogue();
    host.streamReply('backend', 'One. ', { isComplete: false });
    host.dropEvents(() => host.streamReply('backend', 'Two. ', { isComplete: false }));
    host.streamReply('backend', 'Three.');
    expect(await waitForSpokenSentences()).toEqual(['One.', 'Two.', 'Three.']);
  });

  test("summarizes the focused session's result if its messages cannot be loaded", async () => {
    const { host, showSession, waitForSpokenSentences } = await startTestDialogue();
    host.setResponder('message.list', () => Promise.reject(new Error('message.list fails')));
    showSession('docs');
    host.finishTurn('docs', 'It works.');
    expect(await waitForSpokenSentences()).toEqual(['docs finished: It works.']);
  });
});

test('says what the agent is doing after 20 s of silence, then at growing intervals', async () => {
  const { host, speech } = await startTestDialogue();
  host.startTurn('backend');
  host.addToolCall('backend', '`npm test`');
  const announcementSeconds = [];
  for (let second = 1; second <= 400; second++) {
    if (second === 200) host.endTurn('backend');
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
    const { host, waitForSpokenSentences } = await startTestDialogue();
    host.setConnected(false);
    expect(await waitForSpokenSentences()).toEqual(['Lost the connection to the desktop.']);
    host.setConnected(false);
    host.setConnected(true);
    expect(await waitForSpokenSentences()).toEqual(['Connected to the desktop again.']);
  });

  test('speaks a return that comes while the loss is being spoken', async () => {
    const { host, waitForSpokenSentences } = await startTestDialogue();
    host.setConnected(false);
    await vi.advanceTimersByTimeAsync(900);
    host.setConnected(true);
    expect(await waitForSpokenSentences()).toEqual([
      'Lost the connection to the desktop.',
      'Connected to the desktop again.',
    ]);
  });

  test('stays silent when a wake replaces the socket that a sleep has dropped', async () => {
    const { host, setForeground, waitForSpokenSentences } = await startTestDialogue();
    setForeground(false);
    host.setConnected(false);
    await waitForSpokenSentences();
    setForeground(true);
    host.connection.setState({ status: 'connecting' }, true);
    await vi.advanceTimersByTimeAsync(300);
    host.setConnected(true);
    expect(await waitForSpokenSentences()).toEqual([]);
  });

  test('speaks a loss that outlasts the wake', async () => {
    const { host, setForeground, waitForSpokenSentences } = await startTestDialogue();
    setForeground(false);
    host.setConnected(false);
    setForeground(true);
    await vi.advanceTimersByTimeAsync(5000);
    expect(await waitForSpokenSentences()).toEqual(['Lost the connection to the desktop.']);
  });
});
