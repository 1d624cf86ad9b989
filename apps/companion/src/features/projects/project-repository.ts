import type { Project } from '@voice-coding/protocol';
import type { Storage } from '../../storage/storage.ts';

export interface ProjectRepository {
  listProjects: () => Project[];
  findProject: (projectId: string) => Project | undefined;
  saveProject: (project: Project) => void;
  deleteProject: (projectId: string) => void;
}

type ProjectRow = Omit<Project, 'active'> & { active: number };

function toProject(row: ProjectRow): Project {
  return { ...row, active: row.active === 1 };
}

export function createProjectRepository(storage: Storage): ProjectRepository {
  storage.applyMigrations('projects', import.meta.dirname);
  const { database } = storage;
  const selectAll = database.prepare<[], ProjectRow>('SELECT * FROM projects ORDER BY rowid');
  const selectById = database.prepare<[string], ProjectRow>('SELECT * FROM projects WHERE id = ?');
  const upsert = database.prepare<ProjectRow>(
    `INSERT INTO projects (id, name, path, active) VALUES (:id, :name, :path, :active)
     ON CONFLICT (id) DO UPDATE SET active = :active`,
  );
  const deleteById = database.prepare<[string]>('DELETE FROM projects WHERE id = ?');

  return {
    listProjects: () => selectAll.all().map(toProject),
    findProject(projectId) {
      const row = selectById.get(projectId);
      return row && toProject(row);
    },
    saveProject: (project) => void upsert.run({ ...project, active: Number(project.active) }),
    deleteProject: (projectId) => void deleteById.run(projectId),
  };
}
