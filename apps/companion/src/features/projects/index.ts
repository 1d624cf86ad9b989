import { basename } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { CommandError, createUuid, type Project } from '@voice-coding/protocol';
import type { FeatureContext } from '../feature-context.ts';
import { createProjectRepository } from './project-repository.ts';
import { qualifyNames } from './qualify-names.ts';
import { resolveDirectory } from './resolve-directory.ts';

type SessionDeleter = (projectId: string) => Promise<void>;

export interface ProjectService {
  /** Throws `not_found`. */
  getProject: (projectId: string) => Project;
  /** `deleter` deletes a project's sessions before its removal. */
  setSessionDeleter: (deleter: SessionDeleter) => void;
}

export function registerProjects({
  storage,
  eventLog,
  commands,
  random,
  environment,
}: FeatureContext): ProjectService {
  const repository = createProjectRepository(storage);
  let deleteSessions: SessionDeleter | undefined;

  function getProject(projectId: string): Project {
    const project = repository.findProject(projectId);
    if (!project) throw new CommandError('not_found', `projectId ${projectId} does not exist`);
    return project;
  }

  const listProjects = (): Project[] => qualifyNames(repository.listProjects());

  /** Publishes each project that `write` changes, which includes the names that it qualifies. */
  function updateProjects(write: () => void): Project[] {
    const previousProjects = new Map(listProjects().map((project) => [project.id, project]));
    write();
    const projects = listProjects();
    for (const project of projects) {
      if (!isDeepStrictEqual(project, previousProjects.get(project.id)))
        eventLog.publish({ type: 'project.update', project });
    }
    return projects;
  }

  function saveProject(project: Project): Project {
    const projects = updateProjects(() => repository.saveProject(project));
    return projects.find(({ id }) => id === project.id) ?? project;
  }

  eventLog.registerSnapshot('projects', listProjects);
  commands.registerRequest('project.list', () => ({ projects: listProjects() }));

  commands.registerTransaction('project.add', (input) => {
    const path = resolveDirectory(input.path, environment);
    const existingProject = repository.listProjects().find((project) => project.path === path);
    const id = existingProject?.id ?? createUuid(random);
    return { project: saveProject({ id, name: basename(path) || path, path, active: true }) };
  });

  commands.registerTransaction('project.setActive', ({ projectId, active }) => {
    saveProject({ ...getProject(projectId), active });
    return {};
  });

  commands.registerEffect('project.remove', async ({ projectId }) => {
    await deleteSessions?.(getProject(projectId).id);
    updateProjects(() => repository.deleteProject(projectId));
    eventLog.publish({ type: 'project.removed', projectId });
    return {};
  });

  return { getProject, setSessionDeleter: (deleter) => void (deleteSessions = deleter) };
}
