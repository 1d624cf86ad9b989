import { join } from 'node:path';

export const REPOSITORY_DIRECTORY = join(import.meta.dirname, '../../../..');

/** An Expo project. Paths are relative to the repository. */
export interface WebProject {
  directory: string;
  /** Everything that the build depends on. */
  sourcePaths: readonly string[];
  /** Node scripts that add files to the web root, which is their first argument. */
  assetScripts: readonly string[];
}

export const PRODUCTION_WEB_PROJECT: WebProject = {
  directory: 'apps/mobile',
  sourcePaths: ['apps/mobile', 'packages', 'patches', 'package-lock.json'],
  assetScripts: ['apps/mobile/scripts/build-speech-assets.ts'],
};
