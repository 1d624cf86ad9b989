import type { ComponentType } from 'react';
import { createLazyComponent } from '../../design-system/index.ts';
import type { PanelProps, Tab } from '../../navigation/session-layout.ts';
import { ChatPanel } from './chat-panel.tsx';

export const PANEL_COMPONENTS: Record<Tab, ComponentType<PanelProps>> = {
  chat: ChatPanel,
  diff: createLazyComponent(() =>
    import('../../features/git/diff-panel.tsx').then((module) => module.DiffPanel),
  ),
  terminal: createLazyComponent(() =>
    import('../../features/terminals/terminal-panel.tsx').then((module) => module.TerminalPanel),
  ),
  browser: createLazyComponent(() =>
    import('../../features/browser/browser-panel.tsx').then((module) => module.BrowserPanel),
  ),
  memory: createLazyComponent(() =>
    import('../../features/memory/memory-panel.tsx').then((module) => module.MemoryPanel),
  ),
};
