import type { AgentProfile } from '@voice-coding/companion';
import { getScriptedAgentCommand } from './controller.ts';

export function createDemoAgentProfile(stateDirectory: string): AgentProfile {
  return {
    id: 'demo',
    name: 'Demo agent',
    // No such program exists. It gives the handoff a command to show.
    resumeCommand: ['demo-agent', '--resume'],
    askingModeIds: ['default'],
    ...getScriptedAgentCommand(stateDirectory),
  };
}
