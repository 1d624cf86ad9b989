/** Each of `lists` holds words that are separated by whitespace. */
export function createWordSet(...lists: string[]): ReadonlySet<string> {
  return new Set(lists.flatMap((list) => list.split(/\s+/)));
}
