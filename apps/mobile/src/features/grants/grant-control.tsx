import type { Approval, GrantScope } from '@voice-coding/protocol';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Switch, Text } from '../../design-system/index.ts';
import { formatScope, SCOPE_LIMITS } from './grant-text.ts';

const OWN_CODE_WARNING = 'With both edits and commands allowed, the agent can run code it wrote.';

interface GrantControlProps {
  approval: Approval;
  /** The `grantKind` that approving will send. */
  grantKind: GrantScope['kind'] | null;
  onChange: (grantKind: GrantScope['kind'] | null) => void;
}

/** Widens a pending approval to a grant and states its scope, or says why there can be none. */
export function GrantControl({ approval, grantKind, onChange }: GrantControlProps): ReactNode {
  const { action, grantOffers } = approval;
  const offer = grantOffers?.[action.type === 'command' ? 'command' : 'edits'];
  if (!offer || action.type === 'plan' || action.type === 'tool') return null;
  if ('refusal' in offer) {
    return (
      <Text variant="label" color="textMuted">
        {offer.refusal}
      </Text>
    );
  }
  const { scope, letsAgentRunOwnCode } = offer;
  const limits = SCOPE_LIMITS[scope.kind];
  const description = letsAgentRunOwnCode ? `${limits} ${OWN_CODE_WARNING}` : limits;
  if (action.type === 'grant') return <Text color="textSecondary">{description}</Text>;
  return (
    <Switch
      label={`Always allow ${formatScope(scope)}`}
      description={grantKind === null ? undefined : description}
      value={grantKind !== null}
      onChange={(isOn) => onChange(isOn ? scope.kind : null)}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: 0, paddingVertical: 0 },
});
