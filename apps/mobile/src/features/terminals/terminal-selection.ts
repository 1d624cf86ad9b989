import type { Terminal } from '@voice-coding/protocol';
import { create } from 'zustand';
import { selectTab } from '../../navigation/layout-store.ts';
import { useItems, useSessionScope } from '../../services/index.ts';

const useSelectedIdBySessionId = create<Record<string, string>>(() => ({}));

export function showTerminal({ id, sessionId }: Terminal): void {
  useSelectedIdBySessionId.setState({ [sessionId]: id });
  selectTab(sessionId, 'terminal');
}

export function useSessionTerminals(): { terminals: Terminal[]; selectedTerminal?: Terminal } {
  const { host, sessionId } = useSessionScope();
  const terminals = useItems(host.stores.terminals, (terminal) => terminal.sessionId === sessionId);
  const selectedId = useSelectedIdBySessionId((selectedIds) => selectedIds[sessionId]);
  return {
    terminals,
    selectedTerminal: terminals.find(({ id }) => id === selectedId) ?? terminals.at(-1),
  };
}
