import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** Modules that reach the device. The app imports them only in `src/platform`. */
const DEVICE_MODULES =
  '^(expo-(audio|clipboard|keep-awake|network|secure-store|speech|speech-recognition|sqlite)|idb-keyval|onnxruntime-web|react-native-(view-shot|webview))($|/)';

const OUTSIDE_WORKSPACE = {
  regex: '^(\\.\\./)+(apps|packages|dev|e2e|benchmarks)/|^(\\.\\./)+[^/]+/src/',
  message: 'Import another workspace by its package name; stand-ins arrive as arguments.',
};

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns: [OUTSIDE_WORKSPACE, ...patterns] }] },
  };
}

function allowOnly(...packageNames) {
  return {
    regex: `^(?!\\.|(${packageNames.join('|')})($|/))`,
    message: `This package may import only ${packageNames.join(', ')}.`,
  };
}

const NOT_IN_APP = { group: ['@voice-coding/companion', 'node:*'] };

export default defineConfig(
  globalIgnores([
    '**/{dist,.expo,.cache,test-results}/',
    'apps/mobile/{android,ios,public/speech}/',
    'dev/scripted-agent/sample-repository/',
  ]),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  tseslint.configs.stylisticTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['{apps,dev}/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },

  restrictImports(
    ['packages/protocol/src/**/*.ts'],
    [allowOnly('zod', 'tweetnacl', '@noble', '@scure')],
  ),
  restrictImports(
    ['packages/client/src/**/*.ts'],
    [allowOnly('@voice-coding/protocol', 'socket.io-client', 'zustand/vanilla')],
  ),
  restrictImports(
    ['packages/voice/src/**/*.ts'],
    [
      allowOnly('@voice-coding/protocol', 'markdown-it'),
      { group: ['@voice-coding/protocol'], allowTypeImports: true },
    ],
  ),
  restrictImports(
    ['apps/companion/src/**/*.ts'],
    [{ group: ['@voice-coding/*', '!@voice-coding/protocol'] }],
  ),
  restrictImports(['apps/mobile/src/platform/**/*.{ts,tsx}'], [NOT_IN_APP]),
  restrictImports(
    ['apps/mobile/src/**/*.{ts,tsx}'],
    [NOT_IN_APP, { regex: DEVICE_MODULES, message: 'Device APIs belong in src/platform.' }],
    ['apps/mobile/src/platform/**'],
  ),

  {
    // These files are outside the `tsc` projects, so they have no type information.
    files: [...TEST_FILES, '**/*.{js,cjs,mjs}', '*.config.ts'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
);
