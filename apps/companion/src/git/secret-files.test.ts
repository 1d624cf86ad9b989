import { expect, test } from 'vitest';
import { isSecretPath } from './secret-files.ts';

test.each([
  '.env',
  'a/.env.local',
  '.env-local',
  'prod.env',
  '.envrc',
  'terraform.tfvars',
  'a/id_rsa',
])('classifies %s as secret', (path) => expect(isSecretPath(path)).toBe(true));

test.each([
  '.env.example',
  '.env-sample',
  'example.env',
  'src/env.ts',
  '.environment',
  'id_rsa.pub',
  'app/debug.keystore',
])('does not classify %s as secret', (path) => expect(isSecretPath(path)).toBe(false));
