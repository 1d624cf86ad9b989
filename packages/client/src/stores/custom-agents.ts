import type { Snapshot } from '@voice-coding/protocol';
import { indexBy, removeItem, setItem, type CollectionDefinition } from './collection-store.ts';

export type CustomAgent = Snapshot['customAgents'][number];

export const customAgentCollection: CollectionDefinition<CustomAgent> = {
  readSnapshot: (snapshot) => indexBy(snapshot.customAgents, 'id'),
  applyEvent(agents, event) {
    switch (event.type) {
      case 'agent.added':
        return setItem(agents, event.agent.id, event.agent);
      case 'agent.removed':
        return removeItem(agents, event.agentId);
      default:
        return agents;
    }
  },
};
