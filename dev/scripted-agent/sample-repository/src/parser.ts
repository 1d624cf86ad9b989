const SECONDS_PER_UNIT: Record<string, number> = {
  s: 1,
  m: 60,
  h: 3600,
};

/** Converts a duration such as `1h30m` to seconds. */
export function parseDuration(text: string): number {
  let seconds = 0;
  for (const [, amount, unit] of text.matchAll(/(\d+)([a-z])/g)) {
    seconds = Number(amount) * SECONDS_PER_UNIT[unit];
  }
  return seconds;
}
