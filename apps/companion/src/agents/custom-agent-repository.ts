import type { Storage } from '../storage/storage.ts';
import type { AgentProfile } from './agent-profile.ts';

export interface CustomAgentRepository {
  listProfiles: () => AgentProfile[];
  saveProfile: (profile: AgentProfile) => void;
  deleteProfile: (agentId: string) => void;
}

type AgentRow = Record<'id' | 'name' | 'command' | 'args', string>;

export function createCustomAgentRepository(storage: Storage): CustomAgentRepository {
  storage.applyMigrations('agents', import.meta.dirname);
  const { database } = storage;
  const selectAll = database.prepare<[], AgentRow>('SELECT * FROM custom_agents ORDER BY rowid');
  const replace = database.prepare<AgentRow>(
    'REPLACE INTO custom_agents VALUES (:id, :name, :command, :args)',
  );
  const deleteById = database.prepare<[string]>('DELETE FROM custom_agents WHERE id = ?');

  return {
    listProfiles: () =>
      selectAll.all().map((row) => ({ ...row, args: JSON.parse(row.args) as string[] })),
    saveProfile: ({ id, name, command, args }) =>
      void replace.run({ id, name, command, args: JSON.stringify(args) }),
    deleteProfile: (agentId) => void deleteById.run(agentId),
  };
}
