import BellRing from 'lucide-react-native/icons/bell-ring';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactNode } from 'react';
import { Menu, showToast } from '../../design-system/index.ts';
import { selectTab } from '../../navigation/layout-store.ts';
import { openSession } from '../../navigation/navigation.ts';
import { useCommand, useServices, useSessionScope } from '../../services/index.ts';

export function SessionMenu(): ReactNode {
  const { voice } = useServices();
  const { host, sessionId } = useSessionScope();
  const handoffStart = useCommand(host, 'handoff.start', {
    onSuccess: ({ handoff }) => selectTab(handoff.sessionId, 'chat'),
  });

  function openNextSession(): void {
    const nextSession = voice.findNextSession();
    if (nextSession) openSession(nextSession);
    else showToast('No other session needs you.');
  }

  const items = [
    { label: 'Next session that needs you', icon: BellRing, onSelect: openNextSession },
    {
      label: 'Continue at the desk',
      icon: Monitor,
      onSelect: () => handoffStart.mutate({ sessionId }),
    },
  ];
  return <Menu label="More actions" items={items} />;
}
