import X from 'lucide-react-native/icons/x';
import type { MenuItem } from '../../design-system/index.ts';
import { useCommand, useItems, useSessionScope } from '../../services/index.ts';
import { formatScope } from './grant-text.ts';

/** Returns one item per grant of the session. Selecting it revokes the grant. */
export function useGrantMenuItems(): MenuItem[] {
  const { host, sessionId } = useSessionScope();
  const grants = useItems(host.stores.grants, (grant) => grant.sessionId === sessionId);
  const revoke = useCommand(host, 'grant.revoke');
  return grants.map(({ id, scope }) => ({
    group: 'Allowed without asking',
    label: scope.kind === 'edits' ? 'Edits' : formatScope(scope),
    description: 'Tap to be asked again',
    icon: X,
    onSelect: () => revoke.mutate({ sessionId, grantId: id }),
  }));
}
