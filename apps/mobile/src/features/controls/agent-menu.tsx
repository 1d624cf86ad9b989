import type { SessionControls } from '@voice-coding/protocol';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { Menu, Pill, type MenuItem } from '../../design-system/index.ts';
import { useCommand, useCommandQuery, useSession, useSessionScope } from '../../services/index.ts';
import { useGrantMenuItems } from '../grants/use-grant-menu-items.ts';
import { useControls } from './use-controls.ts';

type Choices = SessionControls['modes'];

const APPEARANCES = {
  asking: { icon: ShieldCheck },
  granted: { icon: CheckCheck, color: 'accent' },
  notAsking: { icon: ShieldOff, color: 'warning' },
} as const;

function createMenuItems(
  group: string,
  choices: Choices,
  selectedId: string | null,
  onSelect: (choiceId: string) => void,
): MenuItem[] {
  return choices.map(({ id, name, description }) => ({
    group,
    label: name,
    description,
    isSelected: id === selectedId,
    onSelect: () => onSelect(id),
  }));
}

/**
 * Shows what the agent may do without asking, and changes its grants, mode and model. With
 * `isCompact`, the label is only the number of grants.
 */
export function AgentMenu({ isCompact }: { isCompact: boolean }): ReactNode {
  const { host, sessionId } = useSessionScope();
  const { agentId } = useSession();
  const controls = useControls();
  const agents = useCommandQuery(host, 'agent.list', {}).data?.agents;
  const setMode = useCommand(host, 'controls.setMode');
  const setModel = useCommand(host, 'controls.setModel');
  const grantItems = useGrantMenuItems();
  if (!controls) return null;

  const { modes, modeId, models, modelId, asksBeforeActing } = controls;
  const agentName = agents?.find(({ id }) => id === agentId)?.name ?? 'Agent';
  const fallbackName = asksBeforeActing ? 'Asks first' : 'May not ask';
  const modeName = modes.find(({ id }) => id === modeId)?.name ?? modeId ?? fallbackName;
  const hasGrants = grantItems.length > 0;
  const label = hasGrants ? `${modeName} · ${grantItems.length} allowed` : modeName;
  const compactLabel = hasGrants ? String(grantItems.length) : '';
  const askingAppearance = hasGrants ? APPEARANCES.granted : APPEARANCES.asking;

  const modeGroup = `${agentName} mode`;
  const modeItems = createMenuItems(modeGroup, modes, modeId, (id) =>
    setMode.mutate({ sessionId, modeId: id }),
  );
  const fixedMode = {
    group: modeGroup,
    label: modeName,
    isSelected: true,
    onSelect: () => undefined,
  };
  const modelItems = createMenuItems('Model', models, modelId, (id) =>
    setModel.mutate({ sessionId, modelId: id }),
  );
  return (
    <Menu
      label="Mode and model"
      items={[...(modes.length > 0 ? modeItems : [fixedMode]), ...modelItems, ...grantItems]}
      renderTrigger={(openMenu) => (
        <Pill
          label={isCompact ? compactLabel : label}
          accessibilityLabel={`Mode: ${label}${asksBeforeActing ? '' : ', acts without asking'}`}
          onPress={openMenu}
          {...(asksBeforeActing ? askingAppearance : APPEARANCES.notAsking)}
        />
      )}
    />
  );
}
