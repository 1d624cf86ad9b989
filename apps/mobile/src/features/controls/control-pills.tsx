import type { SessionControls } from '@voice-coding/protocol';
import Bot from 'lucide-react-native/icons/bot';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Menu, Pill, spacing } from '../../design-system/index.ts';
import { useCommand, useCommandQuery, useSession, useSessionScope } from '../../services/index.ts';
import { useControls } from './use-controls.ts';

/** The mode comes first, so that one that acts without asking never scrolls out of view. */
export function ControlPills(): ReactNode {
  const { host, sessionId } = useSessionScope();
  const { agentId } = useSession();
  const controls = useControls();
  const agents = useCommandQuery(host, 'agent.list', {}).data?.agents;
  const setMode = useCommand(host, 'controls.setMode');
  const setModel = useCommand(host, 'controls.setModel');
  const agentName = agents?.find(({ id }) => id === agentId)?.name;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.pills}
    >
      {controls && (
        <ChoicePill
          title={controls.asksBeforeActing ? 'Mode' : 'Mode, acts without asking'}
          icon={controls.asksBeforeActing ? ShieldCheck : ShieldOff}
          color={controls.asksBeforeActing ? undefined : 'warning'}
          choices={controls.modes}
          selectedId={controls.modeId}
          onSelect={(modeId) => setMode.mutate({ sessionId, modeId })}
        />
      )}
      {controls && (
        <ChoicePill
          title="Model"
          trailingIcon={ChevronDown}
          choices={controls.models}
          selectedId={controls.modelId}
          onSelect={(modelId) => setModel.mutate({ sessionId, modelId })}
        />
      )}
      {agentName !== undefined && <Pill label={agentName} icon={Bot} color="textMuted" />}
    </ScrollView>
  );
}

interface ChoicePillProps extends Pick<
  ComponentProps<typeof Pill>,
  'icon' | 'trailingIcon' | 'color'
> {
  title: string;
  choices: SessionControls['modes'];
  selectedId: string | null;
  onSelect: (choiceId: string) => void;
}

function ChoicePill({
  title,
  choices,
  selectedId,
  onSelect,
  ...pillProps
}: ChoicePillProps): ReactNode {
  if (choices.length === 0) return null;
  const label = choices.find(({ id }) => id === selectedId)?.name ?? selectedId ?? 'Default';
  return (
    <Menu
      label={title}
      items={choices.map(({ id, name, description }) => ({
        label: name,
        description,
        isSelected: id === selectedId,
        onSelect: () => onSelect(id),
      }))}
      renderTrigger={(openMenu) => (
        <Pill
          {...pillProps}
          label={label}
          accessibilityLabel={`${title}: ${label}`}
          onPress={openMenu}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ pills: { alignItems: 'center', gap: spacing.xs } });
