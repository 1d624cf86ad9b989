import * as z from 'zod';

export const TABS = ['chat', 'diff', 'terminal', 'browser', 'memory'] as const;
export type Tab = (typeof TABS)[number];

const PANEL_INDEXES = { single: [0], split2: [0, 1], split3: [0, 1, 2] } as const;
export type PanelIndex = 0 | 1 | 2;

const tabSchema = z.enum(TABS);

export const sessionLayoutSchema = z.object({
  layout: z.enum(['single', 'split2', 'split3']),
  /** By panel index. The tabs are distinct, because each tab's content is mounted once. */
  tabs: z.tuple([tabSchema, tabSchema, tabSchema]),
  maximizedPanel: z.literal([0, 1, 2]).nullable(),
});
export type SessionLayout = z.infer<typeof sessionLayoutSchema>;

export const DEFAULT_LAYOUT: SessionLayout = {
  layout: 'single',
  tabs: ['chat', 'diff', 'terminal'],
  maximizedPanel: null,
};

export function getPanelCount({ layout }: SessionLayout): number {
  return PANEL_INDEXES[layout].length;
}

export function getVisiblePanels({ layout, maximizedPanel }: SessionLayout): readonly PanelIndex[] {
  return maximizedPanel === null ? PANEL_INDEXES[layout] : [maximizedPanel];
}

/** If another panel has `tab`, the two panels exchange their tabs. */
export function assignTab(state: SessionLayout, panelIndex: PanelIndex, tab: Tab): SessionLayout {
  const tabs: SessionLayout['tabs'] = [...state.tabs];
  const previousIndex = tabs.indexOf(tab);
  if (previousIndex !== -1) tabs[previousIndex] = tabs[panelIndex];
  tabs[panelIndex] = tab;
  return { ...state, tabs };
}

/** Makes `tab` visible. It replaces Chat only when no other panel is visible. */
export function revealTab(state: SessionLayout, tab: Tab): SessionLayout {
  const visiblePanels = getVisiblePanels(state);
  if (visiblePanels.some((index) => state.tabs[index] === tab)) return state;
  const panelIndex = visiblePanels.findLast((index) => state.tabs[index] !== 'chat');
  return assignTab(state, panelIndex ?? state.maximizedPanel ?? 0, tab);
}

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
