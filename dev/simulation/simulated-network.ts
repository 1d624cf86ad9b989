import type { SocketFactory } from '@voice-coding/client';
import type { Companion } from '@voice-coding/companion';
import type { Clock } from '@voice-coding/protocol';
import { createMemoryLink, type Delivery, type MemoryLink } from '../network/memory-link.ts';
import type { SeededRandom } from './seeded-random.ts';

const MAX_USUAL_DELAY_MS = 150;
/** Longer than the ack timeout. */
const MAX_STALL_MS = 15_000;

export interface SimulatedNetwork {
  openSocket: SocketFactory;
  /** The links whose client socket is open. */
  links: Set<MemoryLink>;
  /** The probability of each fault, per message: stalled, dropped, duplicated, corrupted. */
  faultRate: number;
}

/** Changes one digit, in a number or in Base64, so that the text remains JSON. */
function corruptJson(json: string, random: SeededRandom): string {
  const index = random.getInteger(json.length);
  return (
    json.slice(0, index) + json.slice(index).replace(/\d/, (digit) => (digit === '1' ? '2' : '1'))
  );
}

export function createSimulatedNetwork(
  clock: Clock,
  random: SeededRandom,
  getCompanion: () => Companion | undefined,
): SimulatedNetwork {
  const network: SimulatedNetwork = { openSocket, links: new Set(), faultRate: 0 };
  const hasFault = (): boolean => random.getBoolean(network.faultRate);

  function planDeliveries(json: string): Delivery[] {
    if (hasFault()) return [];
    return Array.from({ length: hasFault() ? 2 : 1 }, () => ({
      json: hasFault() ? corruptJson(json, random) : json,
      delayMs: random.getInteger(hasFault() ? MAX_STALL_MS : MAX_USUAL_DELAY_MS),
    }));
  }

  function openSocket(): MemoryLink['clientSocket'] {
    const link = createMemoryLink(clock, planDeliveries);
    const companion = getCompanion();
    if (companion) companion.transport.acceptSocket(link.companionSocket, { allowsToken: false });
    else link.companionSocket.close();
    network.links.add(link);
    link.clientSocket.onClose(() => network.links.delete(link));
    return link.clientSocket;
  }

  return network;
}
