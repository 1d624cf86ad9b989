import type { SessionControls } from '@voice-coding/protocol';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu, Pill, spacing, type MenuItem } from '../../design-system/index.ts';
import { useCommand, useCommandQuery, useSession, useSessionScope } from '../../services/index.ts';
import { GrantsPill } from '../grants/grants-pill.tsx';
import { useControls } from './use-controls.ts';

type Choices = SessionControls['modes'];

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
      <GrantsPill />
      <View style={styles.agent}>
        <AgentPill />
      </View>
    </View>
  );
}

function ModePill(): ReactNode {
  const { host, sessionId } = useSessionScope();
  const { modes = [], modeId = null, asksBeforeActing = true } = useControls() ?? {};
  const setMode = useCommand(host, 'controls.setMode');
  const label = getChoiceName(modes, modeId);
  if (label === null) {
    return !asksBeforeActing && <Pill label="May not ask" icon={ShieldOff} color="warning" />;
  }
  return (
    <View style={styles.mode}>
      <Menu
        label="Mode"
        items={createMenuItems(modes, modeId, (id) => setMode.mutate({ sessionId, modeId: id }))}
        renderTrigger={(openMenu) => (
          <Pill
            label={label}
            accessibilityLabel={`Mode: ${label}${asksBeforeActing ? '' : ', acts without asking'}`}
            icon={asksBeforeActing ? ShieldCheck : ShieldOff}
            color={asksBeforeActing ? undefined : 'warning'}
            onPress={openMenu}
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
