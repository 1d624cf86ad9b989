import { expect, test } from 'vitest';
import { computePanelGrid } from './panel-grid.ts';

test('stacks the second and third panel when only two columns fit', () => {
  expect(computePanelGrid(3, 820).bounds).toEqual([
    { left: '0%', top: '0%', width: '50%', height: '100%' },
    { left: '50%', top: '0%', width: '50%', height: '50%' },
    { left: '50%', top: '50%', width: '50%', height: '50%' },
  ]);
});

test.each([
  [1, 320, 1],
  [1, 1920, 1],
  [2, 390, 1],
  [2, 768, 2],
  [3, 390, 1],
  [3, 1144, 3],
])('%i panels in a width of %i use %i columns', (panelCount, width, expectedColumnCount) => {
  const { bounds } = computePanelGrid(panelCount, width);
  expect(new Set(bounds.map(({ left }) => left)).size).toBe(expectedColumnCount);
});
