import type { ComponentType } from 'react';
import { createLazyComponent } from '../../design-system/index.ts';
import { ChatPanel } from '../messages/chat-panel.tsx';
import type { Tab } from './session-layout.ts';

export interface PanelProps {
  /** A panel stays mounted, at its last size, while another tab or screen covers it. */
  isVisible: boolean;
}

export const TAB_LABELS: Record<Tab, string> = {
  chat: 'Chat',
  diff: 'Diff',
  terminal: 'Terminal',
  browser: 'Browser',
  memory: 'Memory',
};

export const PANEL_COMPONENTS: Record<Tab, ComponentType<PanelProps>> = {
  chat: ChatPanel,
  diff: createLazyComponent(() =>
    import('../git/diff-panel.tsx').then((module) => module.DiffPanel),
  ),
  terminal: createLazyComponent(() =>
    import('../terminals/terminal-panel.tsx').then((module) => module.TerminalPanel),
  ),
  browser: createLazyComponent(() =>
    import('../browser/browser-panel.tsx').then((module) => module.BrowserPanel),
  ),
  memory: createLazyComponent(() =>
    import('../memory/memory-panel.tsx').then((module) => module.MemoryPanel),
  ),
};
