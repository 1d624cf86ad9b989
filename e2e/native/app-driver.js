// JavaScript, because the `e2e` TypeScript project cannot compile the app's components.
/* global __dirname */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { render, screen, userEvent } from '@testing-library/react-native';
import { createElement } from 'react';
import { createPlatformServices } from '../../apps/mobile/src/platform/platform-services.ts';
import { createRootComponent } from '../../apps/mobile/src/root-component.tsx';
import { createMemoryStorage } from '../../dev/network/test-client.ts';

async function receiveMessage(child) {
  return (await once(child, 'message'))[0];
}

export async function startCompanionProcess() {
  const child = fork(join(__dirname, 'companion-process.ts'), { execArgv: [] });
  return {
    ...(await receiveMessage(child)),
    /** Resolves to the agent's prompts. */
    sendMessage(message) {
      child.send(message);
      return receiveMessage(child);
    },
    stop() {
      child.disconnect();
      return once(child, 'exit');
    },
  };
}

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function launchAndPair(companion, speech) {
  const RootComponent = createRootComponent({
    ...createPlatformServices(),
    storage: createMemoryStorage(),
    secretStorage: createMemoryStorage(),
    speech,
  });
  await render(createElement(RootComponent));
  // Socket events update the stores at any time, so they cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  await enterText('Desktop address', `127.0.0.1:${companion.port}`);
  await enterText('PIN', companion.pin);
  await pressControl('button', 'Pair');
}

export async function createSession() {
  await pressControl('button', 'New session');
  await enterText('Label', 'Parser');
  await pressControl('button', 'Create');
}
