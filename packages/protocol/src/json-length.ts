/** The leading `items`, up to and including the one at which their JSON reaches `maxLength`. */
export function takeByJsonLength<Item>(
  items: Iterable<Item>,
  maxLength: number,
): { items: Item[]; hasMore: boolean } {
  const takenItems: Item[] = [];
  let length = 0;
  for (const item of items) {
    if (length >= maxLength) return { items: takenItems, hasMore: true };
    takenItems.push(item);
    length += JSON.stringify(item).length;
  }
  return { items: takenItems, hasMore: false };
}
