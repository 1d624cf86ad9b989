import type { Dispose } from '@voice-coding/protocol';
import type { SeededRandom } from '../simulation/seeded-random.ts';
import type { VirtualClock } from '../simulation/virtual-clock.ts';
import type { Observer } from './observations.ts';
import type { SimulatedCompanion } from './simulated-companion.ts';
import type { SimulatedLink } from './simulated-link.ts';
import type { SimulatedPhone } from './simulated-phone.ts';

/** What the user and the disturbances act on during one run. */
export interface Scenario {
  random: SeededRandom;
  clock: VirtualClock;
  observe: Observer;
  onObservation: (observer: Observer) => Dispose;
  companion: SimulatedCompanion;
  link: SimulatedLink;
  phone: SimulatedPhone;
  explanations: Map<string, readonly string[]>;
  /** What the user has heard, or without audio has read, oldest first. */
  presentedTexts: string[];
  /** While true, only the agents and the link disturb the user. */
  isPhoneUndisturbed: boolean;
}

export type WeightedItems<Item> = readonly (readonly [weight: number, item: Item])[];

export function pickOne<Item>(random: SeededRandom, items: readonly Item[]): Item {
  return items[random.getInteger(items.length)] as Item;
}

/** Omits some items and multiplies the weight of others, so that some runs combine rare ones often. */
export function createPicker<Item>(random: SeededRandom, items: WeightedItems<Item>): () => Item {
  const pool = items.flatMap(([weight, item], index) => {
    const factor = index === 0 ? 1 : pickOne(random, [0, 0, 1, 1, 1, 5]);
    return Array.from({ length: weight * factor }, () => item);
  });
  return () => pickOne(random, pool);
}
