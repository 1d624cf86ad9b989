import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { CommandError, createTaskQueue, type MemoryTarget } from '@voice-coding/protocol';
import type { AgentService } from '../../agents/index.ts';
import { assertDirectoryExists } from '../../file-system/assert-directory.ts';
import type { FeatureContext } from '../feature-context.ts';
import type { ProjectService } from '../projects/index.ts';
import type { SessionService } from '../sessions/index.ts';
import {
  assertMemorySize,
  readMemoryFile,
  writeMemoryFile,
  type StoredMemory,
} from './memory-file.ts';
import { createMemorySubscriber, type MemoryLocation } from './memory-subscriptions.ts';
import { toEditorText } from './text-format.ts';

interface MemoryDependencies {
  projects: ProjectService;
  sessions: SessionService;
  agents: AgentService;
}

/** Without a session or a name, selects the first memory file that exists in the project. */
async function locateMemoryFile(
  { projects, sessions, agents }: MemoryDependencies,
  { projectId, sessionId, fileName }: MemoryTarget,
): Promise<MemoryLocation> {
  const project = projects.getProject(projectId);
  const session = sessionId === undefined ? undefined : sessions.getSession(sessionId);
  if (session && session.projectId !== projectId) {
    throw new CommandError(
      'invalid_input',
      `sessionId ${session.id} is not in projectId ${projectId}`,
    );
  }
  const directory = session?.workDir ?? project.path;
  assertDirectoryExists(directory);
  const nameLists = await Promise.all(
    agents.listProfiles().map(({ id }) => agents.listMemoryFileNames(id, directory)),
  );
  const allowedNames = [...new Set(nameLists.flat())];
  fileName ??= session
    ? ((await agents.listMemoryFileNames(session.agentId, directory))[0] ?? '')
    : (allowedNames.find((name) => existsSync(join(directory, name))) ?? allowedNames[0] ?? '');
  if (!allowedNames.includes(fileName)) {
    throw new CommandError(
      'invalid_input',
      `fileName ${fileName} is not one of ${allowedNames.join(', ')}`,
    );
  }
  return { projectId, directory, fileName };
}

const formatItem = (text: string): string => `- ${toEditorText(text)}`;

/** Returns `undefined` if `memoryText` has no item that is exactly `itemText`. */
function removeLastItem(memoryText: string, itemText: string): string | undefined {
  const item = `${formatItem(itemText)}\n`;
  const offset = `\n${memoryText}\n`.lastIndexOf(`\n${item}`);
  return offset < 0
    ? undefined
    : memoryText.slice(0, offset) + memoryText.slice(offset + item.length);
}

export function registerMemory({ commands }: FeatureContext, services: MemoryDependencies): void {
  const subscribeToChanges = createMemorySubscriber();
  const updateQueue = createTaskQueue();

  /** Updates run one at a time, so that each one sees what the previous one wrote. `undefined` writes nothing. */
  function updateMemoryFile(
    input: MemoryTarget & { text: string },
    getNewText: (currentText: string, memory: StoredMemory) => string | undefined,
  ): Promise<{ memoryVersion: number }> {
    return updateQueue.enqueueTask(async () => {
      const { directory, fileName } = await locateMemoryFile(services, input);
      assertMemorySize(fileName, Buffer.byteLength(input.text));
      const memory = await readMemoryFile(directory, fileName);
      const newText = getNewText(toEditorText(memory.fileText), memory);
      if (newText === undefined) return { memoryVersion: memory.memoryVersion };
      return { memoryVersion: await writeMemoryFile(memory, newText) };
    });
  }

  commands.registerRequest('memory.read', async (target, { device }) => {
    const location = await locateMemoryFile(services, target);
    if (device) subscribeToChanges(device.connection, location);
    const { directory, fileName } = location;
    const { fileText, memoryVersion } = await readMemoryFile(directory, fileName);
    return { fileName, memoryText: toEditorText(fileText), memoryVersion };
  });

  commands.registerEffect('memory.save', (input, { device }) =>
    updateMemoryFile(input, (_currentText, { fileName, memoryVersion }) => {
      const { projectId, text, baseVersion } = input;
      if (baseVersion === memoryVersion) return text;
      device?.connection.sendEvent({ type: 'memory.conflict', projectId, fileName, memoryVersion });
      throw new CommandError(
        'conflict',
        `memory.save rejected: baseVersion ${baseVersion} does not match memoryVersion ${memoryVersion}`,
        'This file changed on your desktop.',
      );
    }),
  );

  commands.registerEffect('memory.append', (input) =>
    updateMemoryFile(input, (currentText) => {
      const separator = currentText === '' || currentText.endsWith('\n') ? '' : '\n';
      return `${currentText}${separator}${formatItem(input.text)}\n`;
    }),
  );

  commands.registerEffect('memory.removeItem', async (input) => {
    let wasRemoved = false;
    await updateMemoryFile(input, (currentText) => {
      const newText = removeLastItem(currentText, input.text);
      wasRemoved = newText !== undefined;
      return newText;
    });
    return { wasRemoved };
  });
}
