import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { assignTab, DEFAULT_LAYOUT, getVisiblePanels, revealTab, TABS } from './session-layout.ts';

const getVisibleTabs = (state) => getVisiblePanels(state).map((index) => state.tabs[index]);

test('no sequence of assignments puts one tab in two panels', () => {
  const assignment = fc.tuple(fc.constantFrom(0, 1, 2), fc.constantFrom(...TABS));
  const property = fc.property(fc.array(assignment), (assignments) => {
    let state = DEFAULT_LAYOUT;
    for (const [panelIndex, tab] of assignments) {
      state = assignTab(state, panelIndex, tab);
      expect(state.tabs[panelIndex]).toBe(tab);
      expect(new Set(state.tabs).size).toBe(3);
    }
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [{ layout: 'single' }, 'diff', ['diff']],
  [{ layout: 'split2' }, 'diff', ['chat', 'diff']],
  [{ layout: 'split2' }, 'terminal', ['chat', 'terminal']],
  [{ layout: 'split2', tabs: ['diff', 'chat', 'terminal'] }, 'memory', ['memory', 'chat']],
  [{ layout: 'split3', maximizedPanel: 1 }, 'chat', ['chat']],
])('revealTab in %o with %s shows %o', (changes, tab, expectedTabs) => {
  expect(getVisibleTabs(revealTab({ ...DEFAULT_LAYOUT, ...changes }, tab))).toEqual(expectedTabs);
});
