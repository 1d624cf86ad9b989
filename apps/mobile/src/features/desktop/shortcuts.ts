import { router } from 'expo-router';
import { openProjects } from '../../navigation/navigation.ts';
import { visibleSessionStore } from '../../navigation/visible-session.ts';
import type { Shortcut } from '../../platform/keyboard-shortcuts.ts';
import { selectTab } from '../panels/layout-store.ts';
import { TAB_LABELS } from '../panels/panel-registry.ts';
import { TABS, type Tab } from '../panels/session-layout.ts';
import { openDesktop } from './desktop-navigation.ts';

function showTab(tab: Tab): void {
  const session = visibleSessionStore.getState();
  if (session) selectTab(session.sessionId, tab);
}

export const SHORTCUTS: Shortcut[] = [
  { key: 'P', label: 'Projects', run: openProjects },
  { key: 'K', label: 'Search messages', run: () => router.navigate('/search') },
  { key: 'O', label: 'Open project folder', run: () => openDesktop('project') },
  { key: 'D', label: 'Pair a device', run: () => openDesktop('pair') },
  { key: '.', label: 'Desktop', run: openDesktop },
  { key: ',', label: 'Settings', run: () => router.navigate('/settings') },
  ...TABS.map((tab, index) => ({
    key: String(index + 1),
    label: `${TAB_LABELS[tab]} tab`,
    run: () => showTab(tab),
  })),
];
