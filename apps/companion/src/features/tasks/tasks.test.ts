import { expect, test } from 'vitest';
import { startTestCompanion } from '../../../../../dev/test-companion/vitest.ts';

const listTasks = (host) => [...host.stores.tasks.getState().values()];

test('keeps description and resolution apart, on every device and across a restart', async () => {
  const companion = await startTestCompanion();
  const { host } = await companion.pairClient();
  const projectId = companion.project.id;
  const { task } = await host.channel.request('task.create', {
    projectId,
    description: ' Add days ',
  });
  expect(task).toMatchObject({ description: 'Add days', resolution: null, state: 'open' });

  await companion.request('task.edit', { id: task.id, resolution: 'Added d', state: 'resolved' });
  await host.channel.request('task.edit', { id: task.id, description: 'Support days' });
  const expectedTasks = [{ description: 'Support days', resolution: 'Added d', state: 'resolved' }];
  expect(listTasks(host)).toMatchObject(expectedTasks);

  await companion.restart();
  const { host: secondHost } = await companion.pairClient();
  expect(listTasks(secondHost)).toMatchObject(expectedTasks);
  await companion.request('project.remove', { projectId });
  await expect.poll(() => listTasks(secondHost)).toEqual([]);
});

test('refuses a blank description and an unknown project', async () => {
  const { request, project } = await startTestCompanion();
  await expect(
    request('task.create', { projectId: project.id, description: ' ' }),
  ).rejects.toMatchObject({ cause: { code: 'invalid_input' } });
  await expect(
    request('task.create', { projectId: 'unknown', description: 'Add days' }),
  ).rejects.toMatchObject({ cause: { code: 'not_found' } });
});

test('an agent lists, creates and resolves the tasks of its own project only', async () => {
  const { request, agent, project, homeDirectory, createSession } = await startTestCompanion();
  const { project: otherProject } = await request('project.add', { path: homeDirectory });
  const { task } = await request('task.create', { projectId: project.id, description: 'Add days' });
  const { task: otherTask } = await request('task.create', {
    projectId: otherProject.id,
    description: 'Private',
  });
  agent.setScript('tasks', [
    { type: 'mcpTool', name: 'create_task', input: { description: 'Add weeks' } },
    { type: 'mcpTool', name: 'resolve_task', input: { id: task.id, resolution: 'Added d' } },
    { type: 'mcpTool', name: 'resolve_task', input: { id: otherTask.id, resolution: 'Done' } },
    { type: 'mcpTool', name: 'list_tasks' },
  ]);
  await request('user.message', { sessionId: (await createSession()).id, text: 'tasks' });

  await expect.poll(agent.getOutcomes).toHaveLength(4);
  const outcomes = agent.getOutcomes();
  expect(outcomes.map((outcome) => outcome.isError)).toEqual([false, false, true, false]);
  expect(JSON.parse(outcomes[3].text)).toMatchObject([
    { id: task.id, description: 'Add days', resolution: 'Added d', state: 'resolved' },
    { description: 'Add weeks', resolution: null, state: 'open' },
  ]);
});
