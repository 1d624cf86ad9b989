import type { Client, Host } from '@voice-coding/client';
import type { Project } from '@voice-coding/protocol';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/index.ts';
import { observeHosts } from '../../services/observe-hosts.ts';

export interface HostProject {
  host: Host;
  project: Project;
}

function listProjects(client: Client): HostProject[] {
  return [...client.hosts.getState().values()].flatMap((host) =>
    [...host.stores.projects.getState().values()]
      .sort((left, right) => left.name.localeCompare(right.name))
      .map((project) => ({ host, project })),
  );
}

/** Returns the projects of every paired host, by host and then by name. */
export function useAllProjects(): HostProject[] {
  const { client } = useServices();
  const [projects, setProjects] = useState(() => listProjects(client));
  useEffect(() => {
    const updateProjects = (): void => setProjects(listProjects(client));
    return observeHosts(client, (host) => {
      const unsubscribe = host.stores.projects.subscribe(updateProjects);
      updateProjects();
      return () => {
        unsubscribe();
        updateProjects();
      };
    });
  }, [client]);
  return projects;
}
