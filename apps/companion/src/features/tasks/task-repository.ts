import type { Task } from '@voice-coding/protocol';
import type { Storage } from '../../storage/storage.ts';
import { createPageReader, type PageReader } from '../projects/page-reader.ts';

const COLUMNS =
  'id, project_id AS projectId, description, resolution, state, updated_at AS updatedAt';
const SELECT_TASKS = `SELECT ${COLUMNS} FROM tasks`;

export interface TaskRepository {
  /** Oldest first. */
  listTasks: () => Task[];
  listProjectTasks: (projectId: string) => Task[];
  readPage: PageReader<Task>;
  findTask: (taskId: string) => Task | undefined;
  saveTask: (task: Task) => void;
  deleteTask: (taskId: string) => void;
}

export function createTaskRepository(storage: Storage): TaskRepository {
  storage.applyMigrations('tasks', import.meta.dirname);
  const { database } = storage;
  const selectAll = database.prepare<[], Task>(`${SELECT_TASKS} ORDER BY rowid`);
  const selectByProject = database.prepare<[string], Task>(
    `${SELECT_TASKS} WHERE project_id = ? ORDER BY rowid`,
  );
  const selectById = database.prepare<[string], Task>(`${SELECT_TASKS} WHERE id = ?`);
  const upsert = database.prepare<Task>(
    `INSERT INTO tasks (id, project_id, description, resolution, state, updated_at)
     VALUES (:id, :projectId, :description, :resolution, :state, :updatedAt)
     ON CONFLICT (id) DO UPDATE SET description = :description, resolution = :resolution,
       state = :state, updated_at = :updatedAt`,
  );
  const deleteById = database.prepare<[string]>('DELETE FROM tasks WHERE id = ?');

  return {
    listTasks: () => selectAll.all(),
    listProjectTasks: (projectId) => selectByProject.all(projectId),
    readPage: createPageReader(database, 'tasks', COLUMNS),
    findTask: (taskId) => selectById.get(taskId),
    saveTask: (task) => void upsert.run(task),
    deleteTask: (taskId) => void deleteById.run(taskId),
  };
}
