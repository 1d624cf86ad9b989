import type { Host } from '@voice-coding/client';
import type { Dispose } from '@voice-coding/protocol';
import { showToast } from '../../design-system/index.ts';

/** Announces the events that give someone or something new access to the host. */
export function showHostNotices(host: Host): Dispose {
  return host.channel.onEvent((event) => {
    const { name: hostName, deviceId } = host.record.getState();
    if (event.type === 'device.paired' && event.device.id !== deviceId) {
      showToast(`“${event.device.name}” was paired with ${hostName}.`);
    } else if (event.type === 'agent.added') {
      showToast(`The agent “${event.agent.name}” was added on ${hostName}.`);
    }
  });
}
