export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatList(items: readonly string[], conjunction: 'and' | 'or'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.slice(-1).join('')}`;
}

/** Names at most `maxCount` items and counts the others: "a, b and 3 more". */
export function formatShortList(
  items: readonly string[],
  maxCount: number,
  totalCount = items.length,
): string {
  // "1 more" takes as long to say as the item.
  if (totalCount <= maxCount + 1) return formatList(items, 'and');
  return formatList([...items.slice(0, maxCount), `${totalCount - maxCount} more`], 'and');
}

export function describeLineCounts(counts: { linesAdded: number; linesRemoved: number }): string {
  const { linesAdded, linesRemoved } = counts;
  if (linesAdded === 0) {
    return linesRemoved === 0 ? 'no lines changed' : `${formatCount(linesRemoved, 'line')} removed`;
  }
  const added = `${formatCount(linesAdded, 'line')} added`;
  return linesRemoved === 0 ? added : `${added}, ${linesRemoved} removed`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
