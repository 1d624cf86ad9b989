import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { mapInBatches } from '../file-system/map-in-batches.ts';
import { readStats } from '../file-system/project-path.ts';

/** Each pattern matches whole segments at the end of a path. */
const SECRET_PATH_PATTERNS = [
  String.raw`\.env(?:rc|[._-][^/]*)?|[^/]+\.env`,
  String.raw`id_(?:rsa|dsa|ecdsa|ed25519)(?:_sk)?`,
  String.raw`[^/]+\.(?:p12|pfx|jks|keystore|ppk|kdbx|tfvars(?:\.json)?|tfstate(?:\.backup)?)`,
  String.raw`\.(?:netrc|pgpass|pypirc|htpasswd|git-credentials|dev\.vars)`,
  String.raw`\.?(?:credentials|secrets|client_secret[^/]*)\.(?:json|ya?ml|toml)`,
  String.raw`\.aws/credentials|\.docker/config\.json|\.kube/config|config/master\.key`,
];
const SECRET_PATH = new RegExp(`(?:^|/)(?:${SECRET_PATH_PATTERNS.join('|')})$`, 'i');
/** Templates, and Android's debug keystore, whose password is public. */
const PUBLIC_PATH =
  /(?:^|[/._-])(?:example|sample|template)(?:\.env|\.tfvars)?$|(?:^|\/)debug\.keystore$/i;

/** For files whose name does not tell: a `.pem` file may be a certificate, and `.npmrc` is usually shared. */
const SECRET_CONTENT_PATTERNS = [
  // A private key with its body, also inside a JSON string, as in a service account's file.
  /-----BEGIN [A-Z ]{0,20}PRIVATE KEY(?: BLOCK)?-----[^]{0,200}?[A-Za-z\d+/]{60}/,
  // A registry credential of npm, unless it is a reference to a variable.
  /^(?:\/\/\S+:)?_(?:authToken|auth|password) ?= ?["']?[\w+/-]{16}/m,
];
const MAX_INSPECTED_BYTES = 64 * 1024;

/** Whether files with the name of `path` usually contain credentials. */
export function isSecretPath(path: string): boolean {
  return SECRET_PATH.test(path) && !PUBLIC_PATH.test(path);
}

async function hasSecretContent(absolutePath: string): Promise<boolean> {
  const stats = readStats(absolutePath);
  if (!stats?.isFile() || stats.size > MAX_INSPECTED_BYTES) return false;
  const content = await readFile(absolutePath, 'latin1');
  return SECRET_CONTENT_PATTERNS.some((pattern) => pattern.test(content));
}

/** Returns those of `paths`, relative to `directory`, whose name or content indicates credentials. */
export async function selectSecretFiles(directory: string, paths: string[]): Promise<string[]> {
  const isSecret = await mapInBatches(
    paths,
    async (path) => isSecretPath(path) || hasSecretContent(join(directory, path)),
  );
  return paths.filter((_path, index) => isSecret[index]);
}
