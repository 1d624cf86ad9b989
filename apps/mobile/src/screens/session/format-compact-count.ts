const UNIT_SUFFIXES = ['', 'k', 'M', 'B'];

/** Formats 1234 as `1.2k`. Hermes on iOS lacks the compact notation of `Intl.NumberFormat`. */
export function formatCompactCount(count: number, unitIndex = 0): string {
  const roundedCount = Number(count.toFixed(count < 100 ? 1 : 0));
  return roundedCount >= 1000 && unitIndex < UNIT_SUFFIXES.length - 1
    ? formatCompactCount(count / 1000, unitIndex + 1)
    : `${roundedCount}${UNIT_SUFFIXES[unitIndex] ?? ''}`;
}
