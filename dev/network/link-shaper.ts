export interface LinkShape {
  roundTripMs: number;
  /** Of each direction. */
  bitsPerSecond: number;
}

/** Returns the delay until a packet of `byteCount` bytes, sent now, has arrived. */
export type LinkShaper = (byteCount: number) => number;

export const MOBILE_LINK: LinkShape = { roundTripMs: 150, bitsPerSecond: 400_000 };

/** Models one direction of a link with an unbounded buffer, as in a mobile network. */
export function createLinkShaper(shape: LinkShape, getTimeMs: () => number): LinkShaper {
  let busyUntil = 0;
  return (byteCount) => {
    const now = getTimeMs();
    busyUntil = Math.max(busyUntil, now) + (byteCount * 8 * 1000) / shape.bitsPerSecond;
    return busyUntil + shape.roundTripMs / 2 - now;
  };
}
