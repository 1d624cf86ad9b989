import { commandDefinitions, type Task } from '@voice-coding/protocol';
import * as z from 'zod';
import type { McpService } from '../mcp/index.ts';
import type { SessionService } from '../sessions/index.ts';
import type { TaskRepository } from './task-repository.ts';
import type { TaskService } from './task-service.ts';

const taskText = commandDefinitions['task.create'].input.shape.description;

function formatTasks(value: Task | Task[]): string {
  return JSON.stringify(value, ['id', 'description', 'resolution', 'state']);
}

/** Gives each agent the tasks of its session's project, and no others. */
export function registerTaskTools(
  { mcp, sessions }: { mcp: McpService; sessions: SessionService },
  repository: TaskRepository,
  tasks: TaskService,
): void {
  const getProjectId = (sessionId: string): string => sessions.getSession(sessionId).projectId;

  mcp.registerTool({
    name: 'list_tasks',
    description: "Lists this project's tasks, which the user sees on their phone, oldest first.",
    input: { state: z.enum(['open', 'resolved']).optional().describe('Omit it to list all tasks') },
    isReadOnly: true,
    run({ state }, { sessionId }) {
      const projectTasks = repository.listProjectTasks(getProjectId(sessionId));
      return formatTasks(projectTasks.filter((task) => !state || task.state === state));
    },
  });

  mcp.registerTool({
    name: 'create_task',
    description:
      "Adds a task to this project's list. Use it for follow-up work, not for the steps of the current request.",
    input: { description: taskText.describe('What needs to be done') },
    run: ({ description }, { sessionId }) =>
      formatTasks(tasks.createTask({ projectId: getProjectId(sessionId), description })),
  });

  mcp.registerTool({
    name: 'resolve_task',
    description: "Marks one of this project's tasks as resolved. Its description stays unchanged.",
    input: {
      id: z.string().describe('The id from list_tasks or create_task'),
      resolution: taskText.describe('What was done, in one or two sentences'),
    },
    run: (input, { sessionId }) =>
      formatTasks(tasks.editTask({ ...input, state: 'resolved' }, getProjectId(sessionId))),
  });
}
