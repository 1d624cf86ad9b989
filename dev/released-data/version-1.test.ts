import { getFormDraft } from '@voice-coding/client';
import { commandDefinitions, MAX_PIN_ATTEMPTS } from '@voice-coding/protocol';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import {
  getMemoryFormKey,
  migrateMemoryDrafts,
  version1MemoryDrafts,
} from '../../apps/mobile/src/features/memory/memory-drafts.ts';
import { persistedLayouts } from '../../apps/mobile/src/navigation/layout-store.ts';
import { persistStore } from '../../apps/mobile/src/services/persist-store.ts';
import { persistedSettings } from '../../apps/mobile/src/services/settings-store.ts';
import { createTestClient, waitForStatus, waitUntilConnected } from '../network/test-client.ts';
import { getScriptedAgentCommand } from '../scripted-agent/controller.ts';
import { LOOPBACK_HOST } from '../test-companion/driver.ts';
import { createSessionDriver } from '../test-companion/session-driver.ts';
import { startTestCompanion } from '../test-companion/vitest.ts';
import { openFixture } from './fixture.ts';

/** The sessions that had a running turn when the database was dumped. */
const INTERRUPTED_LABELS = ['Pending', 'Streaming'];
const STORED_PIN_FAILURE_COUNT = 2;

let companion, fixture, expected;

beforeEach(async () => {
  companion = await startTestCompanion();
  fixture = openFixture('version-1', companion);
  expected = fixture.readJson('expected.json');
  await companion.stop();
  fixture.restoreDesktopData();
  await companion.start();
});

const listItems = (store) => [...store.getState().values()];
const toDrawings = (image) => [{ kind: 'drawing', ...image }];
const getSessionId = (label) => expected.sessions.find((session) => session.label === label).id;
const isInterrupted = (sessionId) => INTERRUPTED_LABELS.map(getSessionId).includes(sessionId);

/** Throws if a migrated record lacks a field that the current schema requires. */
async function requestValidResult(type, input) {
  return commandDefinitions[type].result.parse(await companion.request(type, input));
}

/** Resolves before any network I/O, so the stores hold only what the device had stored. */
async function startDevice(fileName = 'phone.json') {
  const client = await createTestClient(fixture.createDeviceStorage(fileName));
  onTestFinished(client.close);
  return { client, host: listItems(client.hosts)[0] };
}

/** Uses a new pairing, because the stored phone would send its outbox. */
async function openStoredSession(label) {
  return createSessionDriver((await companion.pairClient()).host, getSessionId(label));
}

async function expectPromptWithImage(text, { pageUrl, ...image }) {
  await expect
    .poll(() => companion.agent.getPrompts().find((prompt) => prompt.text.includes(text)))
    .toMatchObject({ text: expect.stringContaining(pageUrl), images: [image] });
}

/** Applies the changes that start-up makes to a message of an interrupted turn. */
function interruptMessage(message) {
  const { detail } = message;
  const changesByKind = {
    prompt: { isInterrupted: true },
    reply: { isComplete: true },
    toolCall: { status: 'failed' },
    approval: { state: 'expired' },
  };
  return { ...message, detail: { ...detail, ...changesByKind[detail.kind] } };
}

async function submitWrongPin(client) {
  const pin = (await companion.createPin()) === '000000' ? '111111' : '000000';
  return (await client.pair({ host: LOOPBACK_HOST, port: companion.port }, { pin })).failure;
}

describe('desktop data', () => {
  test.for([1, 2])('the stored pairing receives every collection at start %i', async (count) => {
    if (count > 1) await companion.restart();
    const { host } = await startDevice();
    for (const { id } of host.outbox.entries.getState()) host.outbox.discard(id);
    await waitUntilConnected(host);

    for (const name of [
      'projects',
      'tasks',
      'controls',
      'customAgents',
      'devices',
      'promptQueues',
    ]) {
      expect(listItems(host.stores[name]), name).toMatchObject(expected[name]);
    }
    const interruptedStatus = {
      status: 'error',
      statusText: expect.stringContaining('interrupted'),
      lastMessageAt: expect.any(Number),
      updatedAt: expect.any(Number),
    };
    expect(listItems(host.stores.sessions)).toMatchObject(
      expected.sessions.map((session) =>
        isInterrupted(session.id) ? { ...session, ...interruptedStatus } : session,
      ),
    );
    expect(listItems(host.stores.approvals)).toEqual([]);
    expect(companion.agent.getPrompts()).toEqual([]);
  });

  test('lists every message', async () => {
    for (const { id: sessionId, label } of expected.sessions) {
      const result = await requestValidResult('message.list', { sessionId, limit: 100 });
      const storedMessages = expected.messages.filter((message) => message.sessionId === sessionId);
      expect(result.messages, label).toMatchObject(
        isInterrupted(sessionId)
          ? [...storedMessages.map(interruptMessage), { detail: { kind: 'notice' } }]
          : storedMessages,
      );
      for (const { imageRef, detail } of result.messages) {
        expect(detail.attachments).toEqual(imageRef ? [{ kind: 'drawing' }] : undefined);
      }
    }
  });

  test('returns every approval, and expires the pending ones', async () => {
    const expiry = { state: 'expired', expiryReason: 'companionRestarted' };
    for (const { decidedAt, ...approval } of expected.approvals) {
      const result = await requestValidResult('approval.get', { id: approval.id });
      expect(result.approval).toMatchObject({
        ...approval,
        ...(approval.state === 'pending' ? expiry : { decidedAt }),
      });
    }
  });

  test('returns the same session diffs, search results, settings and memory version', async () => {
    for (const { type, input, result } of expected.responses) {
      // Version 1 left Markdown delimiters in an excerpt.
      if (type === 'message.search')
        for (const part of result.results.flatMap(({ excerpt }) => excerpt))
          part.text = part.text.replaceAll('**', '');
      expect(await requestValidResult(type, input), type).toMatchObject(result);
    }
  });

  test('returns the journalled outcome of a repeated command', async () => {
    const { host } = await startDevice();
    await waitUntilConnected(host);
    const repeatCommand = ({ type, input, commandId }) =>
      host.channel.request(type, input, { commandId });
    for (const command of expected.commands) {
      expect(await repeatCommand(command), command.type).toMatchObject(command.result);
    }
    await expect(repeatCommand(expected.interruptedCommand)).rejects.toMatchObject({
      code: 'interrupted',
    });
  });

  test.for([
    ['Decided', 'Raise the cart limit; Clean up', { modeId: 'default', modelId: 'thorough' }],
    ['Worktree', 'Lower the tax rate', { modeId: 'acceptEdits', modelId: 'fast' }],
    ['Imported', 'Explain the cart', {}],
    ['Pending', 'Prepare the release; and sign the tag', {}],
    ['Empty', 'nothing', {}],
  ])('session %s takes a new prompt in its conversation', async ([label, history, selection]) => {
    companion.agent.setScript('Recall', [{ type: 'recall' }]);
    const session = await openStoredSession(label);
    expect(await session.runTurn('Recall')).toContain(`I remember: ${history}`);
    const { workDir } = session.getSession();
    expect(companion.agent.getPrompts()).toMatchObject([{ workDir, ...selection }]);
  });

  test('starts a custom agent with its stored command and arguments', async () => {
    const { command, args } = getScriptedAgentCommand(companion.agentStateDirectory);
    const commandLine = [command, ...args].map((argument) => `"${argument}"`).join(' ');
    companion.installProgram(
      'team-agent',
      `[ "$1,$2" = "--acp,two words" ] && exec ${commandLine}`,
    );
    const session = await openStoredSession('Custom agent');
    expect(await session.runTurn('Continue')).toBe('You said: Continue');
  });

  test.for([
    ['Failed', 'Move this button'],
    ['Streaming', 'Document the legacy module'],
  ])('retries the interrupted prompt of session %s with its image', async ([label, text]) => {
    const { id, sessionId } = expected.messages.find((message) => message.text === text);
    const session = await openStoredSession(label);
    await session.request('prompt.retry', { sessionId, messageId: id });
    await expectPromptWithImage(text, expected.imagesByPromptText[text]);
  });

  test('delivers the queued prompts and the note for the agent after queue.resume', async () => {
    await companion.request('queue.resume', { sessionId: getSessionId('Streaming') });
    const text = 'Then match this drawing';
    await expectPromptWithImage(text, expected.imagesByPromptText[text]);
    const receivedText = companion.agent.getPromptTexts().join('\n');
    expect(receivedText).toMatch(/Then update the changelog.*Then match this drawing/s);
    expect(receivedText).toContain('Your edit was not applied');
  });

  test('retains the modified worktree of a deleted session', async () => {
    const { id, workDir } = expected.sessions.find(({ hasWorktree }) => hasWorktree);
    expect(await companion.request('session.delete', { sessionId: id })).toMatchObject({
      retainedWorktreePath: workDir,
    });
  });

  test('keeps the count of failed PIN attempts', async () => {
    expect(await submitWrongPin(await createTestClient())).toMatchObject({
      remainingAttempts: MAX_PIN_ATTEMPTS - STORED_PIN_FAILURE_COUNT - 1,
    });
  });
});

describe('device data', () => {
  test('restores the host record, cache, outbox, drafts and attachments offline', async () => {
    const { host } = await startDevice();
    const { record, outbox, drafts, attachments } = expected.phone;
    expect(host.connection.getState().status).not.toBe('connected');
    expect(host.record.getState()).toMatchObject(record);
    expect(host.outbox.entries.getState()).toMatchObject(
      outbox.map(({ image, ...entry }) =>
        image ? { ...entry, attachments: toDrawings(image) } : entry,
      ),
    );
    expect([...host.drafts.texts.getState()]).toEqual(drafts);
    expect([...host.attachments.lists.getState()]).toMatchObject(
      attachments.map(([sessionId, image]) => [sessionId, toDrawings(image)]),
    );
    const cache = fixture.readJson('phone.json').documents[`host.${host.id}.cache`].value;
    for (const [name, items] of Object.entries(cache)) {
      expect(listItems(host.stores[name]), name).toMatchObject(items);
    }
  });

  test('delivers each queued outbox entry once, and keeps the refused one', async () => {
    const { host } = await startDevice();
    const [refusedEntry, , offlineEntry] = expected.phone.outbox;
    await expectPromptWithImage(offlineEntry.text, offlineEntry.image);
    expect(companion.agent.getPrompts()).toHaveLength(1);
    await expect.poll(host.outbox.entries.getState).toMatchObject([refusedEntry]);
  });

  test.for(
    Object.entries({
      settings: persistedSettings,
      layouts: persistedLayouts,
    }),
  )('restores %s', async ([name, persistedStore]) => {
    const { storage } = fixture.createDeviceStorage('phone.json');
    await persistStore(persistedStore, { storage, logWarning: console.warn });
    expect(persistedStore.store.getState()).toMatchObject(expected.phone[name]);
  });

  test("moves the memory drafts to their host's drafts", async () => {
    const { storage } = fixture.createDeviceStorage('phone.json');
    await persistStore(version1MemoryDrafts, { storage, logWarning: console.warn });
    const { host } = await startDevice();
    migrateMemoryDrafts(host);

    const [[key, draft]] = Object.entries(expected.phone.memoryDrafts);
    expect(getFormDraft(host.drafts, getMemoryFormKey(key.replace(`${host.id}:`, '')))).toEqual(
      draft,
    );
    await expect.poll(() => storage.getItem('memoryDrafts')).toBe('{"version":1,"state":{}}');
  });

  test('a revoked device stays revoked, and keeps its own count of failed PIN attempts', async () => {
    // A successful pairing resets the companion's count.
    await companion.pairClient();
    const { client, host } = await startDevice('revoked-phone.json');
    await waitForStatus(host, 'revoked');
    expect(await submitWrongPin(client)).toMatchObject({
      remainingAttempts: MAX_PIN_ATTEMPTS - STORED_PIN_FAILURE_COUNT - 1,
    });
  });
});
