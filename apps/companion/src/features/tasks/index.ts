import type { FeatureContext } from '../feature-context.ts';
import type { McpService } from '../mcp/index.ts';
import type { ProjectService } from '../projects/index.ts';
import type { SessionService } from '../sessions/index.ts';
import { createTaskRepository } from './task-repository.ts';
import { createTaskService } from './task-service.ts';
import { registerTaskTools } from './task-tools.ts';

export function registerTasks(
  context: FeatureContext,
  services: { projects: ProjectService; sessions: SessionService; mcp: McpService },
): void {
  const { storage, eventLog, commands } = context;
  const repository = createTaskRepository(storage);
  const tasks = createTaskService(context, repository);
  registerTaskTools(services, repository, tasks);

  eventLog.registerSnapshot('tasks', repository.listTasks);

  commands.registerRequest('task.list', (request) => {
    const { items, nextCursor } = repository.readPage(request);
    return { tasks: items, nextCursor };
  });

  commands.registerTransaction('task.create', ({ projectId, description }) => {
    const project = services.projects.getProject(projectId);
    return { task: tasks.createTask({ projectId: project.id, description }) };
  });

  commands.registerTransaction('task.edit', (input) => ({ task: tasks.editTask(input) }));

  commands.registerTransaction('task.delete', ({ id }) => {
    repository.deleteTask(id);
    eventLog.publish({ type: 'task.removed', id });
    return {};
  });
}
