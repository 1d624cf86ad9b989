import CheckCheck from 'lucide-react-native/icons/check-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Menu, Pill, type MenuItem } from '../../design-system/index.ts';
import { useCommand, useItems, useSessionScope } from '../../services/index.ts';
import { formatScope } from './grant-text.ts';

/** Counts the session's grants. Its menu lists them, and a tap revokes one. */
export function GrantsPill(): ReactNode {
  const { host, sessionId } = useSessionScope();
  const grants = useItems(host.stores.grants, (grant) => grant.sessionId === sessionId);
  const revoke = useCommand(host, 'grant.revoke');
  if (grants.length === 0) return null;

  const items: MenuItem[] = grants.map(({ id, scope }) => ({
    group: 'Allowed without asking',
    label: scope.kind === 'edits' ? 'Edits' : formatScope(scope),
    description: 'Tap to ask again',
    icon: X,
    onSelect: () => revoke.mutate({ sessionId, grantId: id }),
  }));
  if (grants.length > 1) {
    items.push({ label: 'Ask again for all', onSelect: () => revoke.mutate({ sessionId }) });
  }
  return (
    <View>
      <Menu
        label="Allowed without asking"
        items={items}
        renderTrigger={(openMenu) => (
          <Pill
            label={`${grants.length} allowed`}
            accessibilityLabel={`${grants.length} allowed: ${grants.map(({ scope }) => formatScope(scope)).join(', ')}`}
            icon={CheckCheck}
            color="accent"
            onPress={openMenu}
          />
        )}
      />
    </View>
  );
}
