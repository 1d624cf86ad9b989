/** A name as it is written, or a run of transcript words that may be one. */
export interface Spelling {
  /** Letters and digits, in lower case. */
  key: string;
  /** The punctuation before each offset of `key`. */
  separators: Map<number, string>;
}

/** Names by `Spelling.key`. */
export type NameIndex = ReadonlyMap<string, readonly string[]>;

const SEPARATOR = /[./_-]/g;
const COMPOUND_NAME = /[./_-]|[a-z\d][A-Z]|[A-Z]{2}[a-z]/;

export function getSpelling(name: string): Spelling {
  const spelling: Spelling = { key: '', separators: new Map() };
  for (const part of name.toLowerCase().split(/([./_-])/)) appendPart(spelling, part);
  return spelling;
}

/** The lower-case words of a file, branch or symbol name. */
export function splitName(name: string): string[] {
  const words = name.match(/[A-Z]?[a-z]+|[A-Z]+(?![a-z])|\d+/g) ?? [];
  return words.map((word) => word.toLowerCase());
}

export function isSeparator(part: string): boolean {
  return part.length === 1 && './_-'.includes(part);
}

export function appendPart(spelling: Spelling, part: string): void {
  const { key, separators } = spelling;
  if (isSeparator(part)) separators.set(key.length, (separators.get(key.length) ?? '') + part);
  else spelling.key += part;
}

function createNameIndex(vocabulary: readonly string[]): NameIndex {
  const index = new Map<string, string[]>();
  for (const entry of vocabulary) {
    // A path is also known by each of its suffixes, down to the file name.
    let start = 0;
    do {
      const name = entry.slice(start);
      start = entry.indexOf('/', start) + 1;
      if (!COMPOUND_NAME.test(name)) continue;
      const key = name.toLowerCase().replace(SEPARATOR, '');
      const names = index.get(key);
      if (!names) index.set(key, [name]);
      else if (!names.includes(name)) names.push(name);
    } while (start > 0);
  }
  return index;
}

const indexCache = new WeakMap<readonly string[], NameIndex>();

/** The index is built once per array, so `vocabulary` must not be mutated afterwards. */
export function getNameIndex(vocabulary: readonly string[]): NameIndex {
  const index = indexCache.get(vocabulary) ?? createNameIndex(vocabulary);
  indexCache.set(vocabulary, index);
  return index;
}
