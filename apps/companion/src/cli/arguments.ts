import { existsSync, statSync } from 'node:fs';
import { homedir } from 'node:os';
import { resolve } from 'node:path';
import { InvalidArgumentError } from 'commander';

const MAX_PORT = 65_535;

/** Resolves against the directory in which the user typed the command, which `npm run` leaves. */
export function resolveUserPath(path: string): string {
  if (path === '') throw new InvalidArgumentError('Expected a path.');
  return resolve(process.env.INIT_CWD ?? '', path.replace(/^~(?=$|[/\\])/, homedir));
}

/** Makes `argument` absolute if it is the path of an existing file. A bare word such as `acp` is not a path. */
export function resolveFileArgument(argument: string): string {
  if (!/[./\\]/.test(argument)) return argument;
  const path = resolveUserPath(argument);
  return existsSync(path) && statSync(path).isFile() ? path : argument;
}

export function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= MAX_PORT) return Number(text);
  throw new InvalidArgumentError(`Expected an integer from 0 to ${MAX_PORT}.`);
}

export function parsePublicOrigin(text: string): string {
  const url = URL.parse(text);
  if (url?.protocol === 'https:' && url.href === `${url.origin}/`) return url.origin;
  throw new InvalidArgumentError(
    'Expected an https:// address without a path, such as https://desk.example.',
  );
}

/** Returns the one item whose id or name is `reference`. `noun` is the subcommand that lists them. */
export function selectItem<Item extends { id: string; name: string }>(
  items: Item[],
  reference: string,
  noun: string,
): Item {
  const matches = items.filter(
    ({ id, name }) => id === reference || name.toLowerCase() === reference.toLowerCase(),
  );
  const [match] = matches;
  if (!match) throw new Error(`No ${noun} matches "${reference}". "${noun} list" shows them all.`);
  if (matches.length === 1) return match;
  const ids = matches.map(({ id }) => id).join(', ');
  throw new Error(`"${reference}" matches more than one ${noun}. Use one of these ids: ${ids}`);
}
