import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { render, screen, userEvent } from '@testing-library/react-native';
import { createPlatformServices } from '../../apps/mobile/src/platform/platform-services.ts';
import { createRootComponent } from '../../apps/mobile/src/root-component.tsx';
import { createScriptedSpeech } from '../../dev/mobile/scripted-speech/scripted-speech.ts';
import { createMemoryStorage } from '../../dev/network/test-client.ts';

let companionProcess, companion;

beforeAll(async () => {
  companionProcess = fork(join(__dirname, 'companion-process.ts'), { execArgv: [] });
  [companion] = await once(companionProcess, 'message');
});

afterAll(async () => {
  companionProcess.disconnect();
  await once(companionProcess, 'exit');
});

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

test('pairs, approves an edit and opens every screen against the real companion', async () => {
  const platform = createPlatformServices();
  const RootComponent = createRootComponent({
    ...platform,
    storage: createMemoryStorage(),
    secretStorage: createMemoryStorage(),
    speech: createScriptedSpeech(platform.clock).engines,
  });
  await render(<RootComponent />);
  // Socket events update the stores at any time, so they cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  await enterText('Desktop address', `127.0.0.1:${companion.port}`);
  await enterText('PIN', companion.pin);
  await pressControl('button', 'Pair');

  await pressControl('button', 'Settings');
  expect(await screen.findByRole('switch', { name: 'Chime' })).toBeChecked();
  await pressControl('button', 'Back');
  await pressControl('button', 'Search');
  expect(await screen.findByRole('heading', { name: 'Search' })).toBeOnTheScreen();
  await pressControl('button', 'Back');

  await pressControl('button', /^duration-parser/);
  await pressControl('button', 'Tasks');
  expect(await screen.findByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
  await pressControl('button', 'Back');
  await pressControl('button', 'New session');
  await enterText('Label', 'Parser');
  await pressControl('button', 'Create');

  await enterText('Message', 'fix the parser');
  await pressControl('button', 'Send');
  await pressControl('button', 'Approve');
  expect(await screen.findAllByText('The parser is fixed.')).not.toHaveLength(0);
  expect(readFileSync(join(companion.projectDirectory, 'src/parser.ts'), 'utf8')).toContain(
    'seconds +=',
  );

  await pressControl('tab', 'Diff');
  expect(await screen.findAllByText(/parser\.ts/)).not.toHaveLength(0);
  await pressControl('tab', 'Memory');
  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
  await pressControl('tab', 'Browser');
  expect(await screen.findByLabelText('Address')).toBeOnTheScreen();
  await pressControl('tab', 'Terminal');
  expect(await screen.findByText('No terminals yet')).toBeOnTheScreen();

  await pressControl('button', 'Voice view');
  await pressControl('button', 'What you can say');
  expect(await screen.findByRole('heading', { name: 'What you can say' })).toBeOnTheScreen();
});
