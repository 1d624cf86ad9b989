export interface FileTarget {
  kind: 'file';
  path: string;
  lineNumber?: number;
}
export type LinkTarget = FileTarget | { kind: 'url'; url: string };

const MAX_PATH_LENGTH = 400;
const HTTP_URL = /^https?:\/\//i;
/** A path with an extension, then an optional `:12`, `:12:5`, `:12-20` or `#L12`. */
const FILE_REFERENCE =
  /^(?!\/\/)([^\s:#?*<>|"'`=,;{}$]+\.([a-z][a-z\d]{0,9}))(?:(?::|#L)(\d+)(?:[:-]L?\d+)?)?$/i;
/** Without a directory, only these distinguish `parser.ts` from `console.log`. */
const SOURCE_EXTENSION =
  /^(c|cc|cpp|cs|css|go|h|hpp|html|java|json|kt|md|php|py|rb|rs|scss|sh|sql|svelte|swift|toml|txt|vue|xml|ya?ml|[cm]?[jt]sx?)$/;

export function parseFileReference(text: string): FileTarget | null {
  const match = text.length <= MAX_PATH_LENGTH ? FILE_REFERENCE.exec(text) : null;
  if (!match) return null;
  const [, path = '', extension = '', line] = match;
  if (!path.includes('/') && !SOURCE_EXTENSION.test(extension)) return null;
  return { kind: 'file', path, lineNumber: line ? Number(line) : undefined };
}

/** Any scheme but http and https yields `null`. */
export function parseLinkTarget(href: string): LinkTarget | null {
  if (HTTP_URL.test(href)) return { kind: 'url', url: href };
  const file = parseFileReference(href);
  try {
    return file && { ...file, path: decodeURI(file.path) };
  } catch {
    return null;
  }
}
