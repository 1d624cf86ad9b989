import type { Host } from '@voice-coding/client';
import type { Dispose, Snapshot } from '@voice-coding/protocol';
import { showToast } from '../../design-system/index.ts';

/** Announces each device and agent that gains access to the host, also while this device is away. */
export function showHostNotices({ channel, record, stores }: Host): Dispose {
  // The stores already hold a snapshot when its listeners run.
  let knownDevices = stores.devices.getState();
  let knownAgents = stores.customAgents.getState();

  function announceAdditions(devices: Snapshot['devices'], agents: Snapshot['customAgents']): void {
    const { name: hostName, deviceId } = record.getState();
    const sentences = [
      ...devices
        .filter(({ id }) => id !== deviceId)
        .map(({ name }) => `“${name}” was paired with ${hostName}.`),
      ...agents.map(({ name }) => `The agent “${name}” was added on ${hostName}.`),
    ];
    // Nothing in the first snapshot after pairing is new.
    if (knownDevices.size > 0 && sentences.length > 0) showToast(sentences.join(' '));
    knownDevices = stores.devices.getState();
    knownAgents = stores.customAgents.getState();
  }

  const subscriptions = [
    channel.onEvent((event) => {
      if (event.type === 'device.paired') announceAdditions([event.device], []);
      if (event.type === 'agent.added') announceAdditions([], [event.agent]);
    }),
    channel.onSnapshot(({ devices, customAgents }) =>
      announceAdditions(
        devices.filter(({ id }) => !knownDevices.has(id)),
        customAgents.filter(({ id }) => !knownAgents.has(id)),
      ),
    ),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
