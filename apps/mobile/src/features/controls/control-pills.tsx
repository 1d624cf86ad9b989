import type { SessionControls } from '@voice-coding/protocol';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu, Pill, spacing, type MenuItem } from '../../design-system/index.ts';
import { useCommand, useCommandQuery, useSession, useSessionScope } from '../../services/index.ts';
import { useGrantMenuItems } from '../grants/use-grant-menu-items.ts';
import { useControls } from './use-controls.ts';

type Choices = SessionControls['modes'];

const APPEARANCES = {
  asking: { icon: ShieldCheck },
  granted: { icon: CheckCheck, color: 'accent' },
  notAsking: { icon: ShieldOff, color: 'warning' },
} as const;

function getChoiceName(choices: Choices, choiceId: string | null): string | null {
  return choices.find(({ id }) => id === choiceId)?.name ?? choiceId;
}

function createMenuItems(
  choices: Choices,
  selectedId: string | null,
  onSelect: (choiceId: string) => void,
): MenuItem[] {
  return choices.map(({ id, name, description }) => ({
    label: name,
    description,
    isSelected: id === selectedId,
    onSelect: () => onSelect(id),
  }));
}

/** Only the agent's pill shrinks, so that whatever lets it act without asking stays readable. */
export function ControlPills(): ReactNode {
  return (
    <View style={styles.pills}>
      <ModePill />
      <View style={styles.agent}>
        <AgentPill />
      </View>
    </View>
  );
}

/** Shows and changes what the agent may do without asking: its mode and the session's grants. */
function ModePill(): ReactNode {
  const { host, sessionId } = useSessionScope();
  const { modes = [], modeId = null, asksBeforeActing = true } = useControls() ?? {};
  const setMode = useCommand(host, 'controls.setMode');
  const grantItems = useGrantMenuItems();
  const hasGrants = grantItems.length > 0;
  const modeName = getChoiceName(modes, modeId) ?? (!asksBeforeActing && 'May not ask');
  const label = [modeName, hasGrants && `${grantItems.length} allowed`].filter(Boolean).join(' · ');
  if (label === '') return null;

  const askingAppearance = hasGrants ? APPEARANCES.granted : APPEARANCES.asking;
  const appearance = asksBeforeActing ? askingAppearance : APPEARANCES.notAsking;
  if (modes.length === 0 && !hasGrants) return <Pill label={label} {...appearance} />;
  const modeItems = createMenuItems(modes, modeId, (id) =>
    setMode.mutate({ sessionId, modeId: id }),
  );
  return (
    <View style={styles.mode}>
      <Menu
        label="Mode"
        items={[...grantItems, ...modeItems]}
        renderTrigger={(openMenu) => (
          <Pill
            label={label}
            accessibilityLabel={`Mode: ${label}${asksBeforeActing ? '' : ', acts without asking'}`}
            onPress={openMenu}
            {...appearance}
          />
        )}
      />
    </View>
  );
}

function AgentPill(): ReactNode {
  const { host, sessionId } = useSessionScope();
  const { agentId } = useSession();
  const { models = [], modelId = null } = useControls() ?? {};
  const agents = useCommandQuery(host, 'agent.list', {}).data?.agents;
  const setModel = useCommand(host, 'controls.setModel');
  const agentName = agents?.find(({ id }) => id === agentId)?.name;
  const label = [agentName, getChoiceName(models, modelId)].filter(Boolean).join(' · ');
  if (models.length === 0) return label !== '' && <Pill label={label} />;
  return (
    <Menu
      label="Model"
      items={createMenuItems(models, modelId, (id) => setModel.mutate({ sessionId, modelId: id }))}
      renderTrigger={(openMenu) => (
        <Pill
          label={label}
          accessibilityLabel={`Model: ${label}`}
          trailingIcon={ChevronDown}
          onPress={openMenu}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  pills: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  mode: { maxWidth: '70%' },
  agent: { flexShrink: 1 },
});
