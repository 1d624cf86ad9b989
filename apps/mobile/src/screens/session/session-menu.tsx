import BellRing from 'lucide-react-native/icons/bell-ring';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Monitor from 'lucide-react-native/icons/monitor';
import PanelTop from 'lucide-react-native/icons/panel-top';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Menu, showToast, type MenuItem } from '../../design-system/index.ts';
import { selectTab, updateLayout, useSessionLayout } from '../../navigation/layout-store.ts';
import { openSession } from '../../navigation/navigation.ts';
import { useCommand, useServices, useSessionScope } from '../../services/index.ts';
import { updateSettings } from '../../services/settings-store.ts';

const LAYOUT_OPTIONS = [
  { layout: 'single', label: 'Single', icon: PanelTop },
  { layout: 'split2', label: 'Side by side', icon: Columns2 },
  { layout: 'split3', label: 'Three panels', icon: Columns3 },
] as const;

function useLayoutItems(): MenuItem[] {
  const { sessionId } = useSessionScope();
  const currentLayout = useSessionLayout(sessionId).layout;
  return LAYOUT_OPTIONS.map(({ layout, ...item }) => ({
    ...item,
    isSelected: layout === currentLayout,
    onSelect: () =>
      updateLayout(sessionId, (state) => ({ ...state, layout, maximizedPanel: null })),
  }));
}

function useActionItems(): MenuItem[] {
  const { voice } = useServices();
  const { host, sessionId } = useSessionScope();
  const isMicrophoneOn = useStore(voice.settings, ({ microphone }) => microphone);
  const handoffStart = useCommand(host, 'handoff.start', {
    onSuccess: ({ handoff }) => selectTab(handoff.sessionId, 'chat'),
  });

  function openNextSession(): void {
    const nextSession = voice.findNextSession();
    if (nextSession) openSession(nextSession);
    else showToast('No other session needs you.');
  }

  return [
    { label: 'Next session that needs you', icon: BellRing, onSelect: openNextSession },
    {
      label: 'Continue at the desk',
      icon: Monitor,
      onSelect: () => handoffStart.mutate({ sessionId }),
    },
    {
      label: isMicrophoneOn ? 'Turn off the microphone' : 'Turn on the microphone',
      icon: isMicrophoneOn ? MicOff : Mic,
      onSelect: () => updateSettings({ microphone: !isMicrophoneOn }),
    },
  ];
}

/** With `isCompact`, the layout switch is a group of this menu instead of a button of its own. */
export function SessionMenu({ isCompact }: { isCompact: boolean }): ReactNode {
  const actionItems = useActionItems();
  const layoutItems = useLayoutItems();
  const groupItems = isCompact ? layoutItems.map((item) => ({ ...item, group: 'Layout' })) : [];
  return (
    <>
      {!isCompact && <Menu label="Layout" icon={Columns2} items={layoutItems} />}
      <Menu label="More actions" items={[...actionItems, ...groupItems]} />
    </>
  );
}
