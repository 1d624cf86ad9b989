const SIX_DAYS_MS = 6 * 24 * 60 * 60 * 1000;

/** Returns the time of day for today, the weekday within a week, and otherwise the date. */
export function formatTimestamp(timestamp: number, now: number): string {
  const date = new Date(timestamp);
  const today = new Date(now);
  if (date.toDateString() === today.toDateString()) {
    return date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  }
  if (now - timestamp < SIX_DAYS_MS) return date.toLocaleDateString(undefined, { weekday: 'long' });
  const year = date.getFullYear() === today.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(undefined, { year, month: 'short', day: 'numeric' });
}
