import type { Agent } from '@voice-coding/protocol';
import { useCommand, useSessionScope } from '../../services/index.ts';
import { showTerminal, useSessionTerminals } from './terminal-selection.ts';

/** Returns a function that starts and shows a shell, or the CLI of `agent`, under an unused label. */
export function useLaunchTerminal(): (agent?: Agent) => void {
  const { host, sessionId } = useSessionScope();
  const usedLabels = new Set(useSessionTerminals().terminals.map(({ label }) => label));
  const launch = useCommand(host, 'terminal.launch', {
    onSuccess: ({ terminal }) => showTerminal(terminal),
  });

  return (agent) => {
    if (launch.isPending) return;
    const name = agent?.name ?? 'Shell';
    let label = name;
    for (let ordinal = 2; usedLabels.has(label); ordinal++) label = `${name} ${ordinal}`;
    launch.mutate({ sessionId, label, agentId: agent?.id });
  };
}
