import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join } from 'node:path';
import * as z from 'zod';
import type { Environment } from '../../processes/environment.ts';

/** The CLI records each answer under the end of the key. */
const KEY_SUFFIX_LENGTH = 20;

const keySuffixes = z.array(z.string()).default([]);
const stateSchema = z.object({
  customApiKeyResponses: z.object({ approved: keySuffixes, rejected: keySuffixes }).optional(),
  oauthAccount: z.unknown().optional(),
  primaryApiKey: z.unknown().optional(),
});

/** Resolves to `undefined` for a file that exists and cannot be understood. */
async function readState(path: string): Promise<z.infer<typeof stateSchema> | undefined> {
  if (!existsSync(path)) return {};
  return readFile(path, 'utf8')
    .then((text) => stateSchema.parse(JSON.parse(text)))
    .catch(() => undefined);
}

/** The user's answer to the CLI's question about `apiKey`. Without another sign-in, only the key can be billed. */
export async function readApiKeyConsent(
  apiKey: string,
  { HOME = homedir(), CLAUDE_CONFIG_DIR, CLAUDE_CODE_OAUTH_TOKEN }: Environment,
): Promise<boolean | undefined> {
  const state = await readState(join(CLAUDE_CONFIG_DIR ?? HOME, '.claude.json'));
  if (!state) return undefined;
  const keySuffix = apiKey.trim().slice(-KEY_SUFFIX_LENGTH);
  if (state.customApiKeyResponses?.approved.includes(keySuffix)) return true;
  if (state.customApiKeyResponses?.rejected.includes(keySuffix)) return false;
  const hasOtherSignIn =
    [state.oauthAccount, state.primaryApiKey, CLAUDE_CODE_OAUTH_TOKEN].some(Boolean) ||
    existsSync(join(CLAUDE_CONFIG_DIR ?? join(HOME, '.claude'), '.credentials.json'));
  return hasOtherSignIn ? undefined : true;
}
