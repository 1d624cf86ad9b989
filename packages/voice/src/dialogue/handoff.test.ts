import { CommandError } from '@voice-coding/protocol';
import { expect, test } from 'vitest';
import { startTestDialogue } from '../../../../dev/voice/test-dialogue.ts';

test('hands the session to the desk and takes it back', async () => {
  const { host, sayAndWait } = await startTestDialogue();
  host.setResponder('handoff.start', () => ({ hasStoppedProcesses: true }));

  expect(await sayAndWait("I'll continue at my desk.")).toEqual([
    expect.stringContaining('backend is ready for the desk.'),
    expect.stringContaining('background was stopped'),
  ]);
  expect(await sayAndWait('Continue on the phone.')).toEqual(['Continuing here.']);

  for (const type of ['handoff.start', 'handoff.end'])
    expect(host.getRequests(type)).toEqual([{ sessionId: 'backend' }]);
});

test('speaks the refusal of a handoff', async () => {
  const { host, sayAndWait } = await startTestDialogue();
  host.setResponder('handoff.start', () => {
    throw new CommandError('conflict', 'The agent is still working.');
  });

  expect(await sayAndWait('Continue at the desk.')).toEqual([
    expect.stringContaining('still working'),
  ]);
});

test.each(['Continue on the desktop layout', 'Start the next session with an empty cache'])(
  'sends "%s" to the agent',
  async (text) => {
    const { sayAndWait, getSentTexts } = await startTestDialogue();
    await sayAndWait(text);
    expect(getSentTexts()).toEqual([text]);
  },
);
