import type { AgentProfile } from '@voice-coding/companion';
import { getScriptedAgentCommand } from './controller.ts';

export function createDemoAgentProfile(stateDirectory: string): AgentProfile {
  return {
    id: 'demo',
    name: 'Demo agent',
    askingModeIds: ['default'],
    ...getScriptedAgentCommand(stateDirectory),
  };
}
