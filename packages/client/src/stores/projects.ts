import type { Project } from '@voice-coding/protocol';
import { indexBy, removeItem, setItem, type CollectionDefinition } from './collection-store.ts';

export const projectCollection: CollectionDefinition<Project> = {
  readSnapshot: (snapshot) => indexBy(snapshot.projects, 'id'),
  applyEvent(projects, event) {
    switch (event.type) {
      case 'project.update':
        return setItem(projects, event.project.id, event.project);
      case 'project.removed':
        return removeItem(projects, event.projectId);
      default:
        return projects;
    }
  },
};
