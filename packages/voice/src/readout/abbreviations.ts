import { MARKDOWN_PHRASES } from '../locales/en/readout/markdown.ts';
import { createPathVerbalizer } from './file-names.ts';

const URL_PATTERN =
  /\b(?:[a-z][a-z\d+]{1,15}:\/\/(?:[^\s/@]{1,200}@)?(?:www\.)?|www\.)([\w.-]*\w)(?:[^\s<>"]*[\w/=#])?/gi;
const OPAQUE_VALUE = /[!-~]{200,}/g;

const SPOKEN_HASH_LENGTH = 7;
/** A UUID, or a run of hexadecimal digits. */
const HASH = /\b[\da-f]{8}(?:(?:-[\da-f]{4}){3}-[\da-f]{12}|[\da-f]{2,})\b/g;

/** Bounded, because `FILE_PATH` is not linear. */
const PATH_CANDIDATE = /[\w\u00c0-\u024f.~@*$[\]/-]{1,200}/gu;
/** Directories and a file name with an extension, before any periods of the sentence. */
const FILE_PATH = /^([^*]*\/[^/*]*\.[a-z][a-z\d]{0,9})\.*$/i;
/** `a.ts/b.ts` and `React/Next.js` list alternatives. */
const ALTERNATIVES = /^[^/.]+\.[a-z]{1,4}\/|^[A-Z][^/]*\/[A-Z][a-z]*\.js$/;

/** Replaces what is unintelligible as speech: URLs, and encoded or minified data. */
export function describeUnreadableText(text: string): string {
  return text
    .replace(URL_PATTERN, (_url, host: string) => MARKDOWN_PHRASES.link(host))
    .replace(OPAQUE_VALUE, MARKDOWN_PHRASES.longValue);
}

export function abbreviateHashes(text: string): string {
  return text.replace(HASH, (hash) =>
    /\d/.test(hash) && /[a-f]/.test(hash) ? hash.slice(0, SPOKEN_HASH_LENGTH) : hash,
  );
}

function findFilePath(candidate: string): string | undefined {
  const path = candidate.includes('/') ? FILE_PATH.exec(candidate)?.[1] : undefined;
  return path === undefined || ALTERNATIVES.test(path) ? undefined : path;
}

/** Speaks each file path in `sentence` by its file name. */
export function abbreviatePaths(sentence: string): string {
  if (!sentence.includes('/')) return sentence;
  const paths = sentence.match(PATH_CANDIDATE)?.flatMap((text) => findFilePath(text) ?? []);
  const verbalizePath = createPathVerbalizer(paths ?? []);
  return sentence.replace(PATH_CANDIDATE, (candidate) => {
    const path = findFilePath(candidate);
    return path === undefined ? candidate : verbalizePath(path) + candidate.slice(path.length);
  });
}
