import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createVirtualClock } from '../../../../dev/simulation/virtual-clock.ts';
import { createTestWorkspace } from '../../../../dev/test-companion/workspace.ts';
import { readPowerSource } from './power-source.ts';
import { createSleepInhibitor } from './sleep-inhibitor.ts';

const TWO_MINUTES_MS = 120_000;

test('the inhibit process follows the scope and the power source', async () => {
  const { environment, homeDirectory, installProgram, removeFiles } = createTestWorkspace();
  onTestFinished(removeFiles);
  for (const name of ['caffeinate', 'systemd-inhibit']) {
    installProgram(name, 'echo start >> "$HOME/events"; cat; echo end >> "$HOME/events"');
  }
  const readEvents = () => readFileSync(join(homeDirectory, 'events'), 'utf8').trim().split('\n');
  const clock = createVirtualClock();
  let powerSource = 'mains';
  const inhibitSleep = createSleepInhibitor(environment, clock, () => powerSource);
  async function expectEvents(...events) {
    await clock.advance(TWO_MINUTES_MS);
    await expect.poll(readEvents).toEqual(events);
  }

  inhibitSleep('onMainsPower');
  await expectEvents('start');
  powerSource = 'battery';
  await expectEvents('start', 'end');
  inhibitSleep('always');
  await expectEvents('start', 'end', 'start');
  inhibitSleep(null);
  await expectEvents('start', 'end', 'start', 'end');
});

test.each([
  [['TYPE=Battery', 'STATUS=Discharging'], 'battery'],
  [['TYPE=Battery', 'STATUS=Not charging'], 'mains'],
  [['TYPE=Battery', 'STATUS=Discharging', 'SCOPE=Device'], 'fixed'],
  [['TYPE=Mains', 'ONLINE=1'], 'fixed'],
])('a supply with %j means the source is %s', (properties, expectedSource) => {
  const { rootDirectory, removeFiles } = createTestWorkspace();
  onTestFinished(removeFiles);
  const directory = join(rootDirectory, 'power_supply');
  mkdirSync(join(directory, 'supply'), { recursive: true });
  writeFileSync(
    join(directory, 'supply/uevent'),
    properties.map((property) => `POWER_SUPPLY_${property}\n`).join(''),
  );
  expect(readPowerSource(directory)).toBe(expectedSource);
});
