import { router } from 'expo-router';
import { selectTab } from '../../navigation/layout-store.ts';
import { openProjects } from '../../navigation/navigation.ts';
import { TAB_LABELS, TABS, type Tab } from '../../navigation/session-layout.ts';
import { visibleSessionStore } from '../../navigation/visible-session.ts';
import type { Shortcut } from '../../platform/keyboard-shortcuts.ts';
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
