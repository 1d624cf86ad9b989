import { builtinModules } from 'node:module';
import { join } from 'node:path';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';
import { noDirectoryCycle } from './dev/eslint/no-directory-cycle.ts';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const APP_FILES = ['apps/mobile/src/**/*.{ts,tsx}'];
const PLATFORM_FILES = ['apps/mobile/index.ts', 'apps/mobile/src/platform/**/*.{ts,tsx}'];

const OUTSIDE_WORKSPACE = {
  regex: '^(\\.\\./)+(apps|packages|dev|e2e|benchmarks|[^/]+/src)/',
  message: 'Import another workspace by its package name; stand-ins arrive as arguments.',
};

const NOT_IN_COMPANION = {
  regex: '^@voice-coding/(?!protocol($|/))',
  message: 'Of the workspaces, the companion imports only protocol.',
};

const NOT_IN_APP = {
  regex: `^(@voice-coding/(?!(client|protocol|voice)($|/))|node:|(${builtinModules.join('|')})$)`,
  message: 'The app imports no Node module, and no workspace but client, protocol and voice.',
};

/** A native module counts as a device API unless it is listed here as a user interface library. */
const DEVICE_MODULES = {
  regex:
    '^(expo-(?!constants|router|status-bar)|react-native-(?!safe-area-context|screens|svg)|idb-keyval|onnxruntime-web)',
  message: 'Device APIs belong in src/platform.',
};

const DEVICE_EXPORTS = {
  regex: '^react-native$',
  importNames: ['AppState', 'Linking', 'NativeModules', 'PermissionsAndroid', 'Share', 'Vibration'],
  message: DEVICE_MODULES.message,
};

const DEVICE_GLOBALS = [
  'AudioContext',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'speechSynthesis',
  'window',
];

const AGENT_NAME = '/claude|codex|gemini|opencode/i';
const AGENT_NAME_IN_TEXT = {
  selector: `:matches(Literal, JSXText)[value=${AGENT_NAME}], TemplateElement[value.raw=${AGENT_NAME}]`,
  message: 'An agent is named only in its profile.',
};

/** Of two calls that match a file, the later one applies. */
function restrictImports(files, modulePatterns, restrictedSyntax = [AGENT_NAME_IN_TEXT]) {
  const patterns = [OUTSIDE_WORKSPACE, ...modulePatterns];
  // `no-restricted-imports` ignores `import()`. A selector's regex cannot contain a plain slash.
  const dynamicImports = patterns.map(({ regex, message }) => ({
    selector: `ImportExpression[source.value=/${regex.replaceAll('/', '\\x2F')}/]`,
    message,
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns }],
      'no-restricted-syntax': ['error', ...dynamicImports, ...restrictedSyntax],
    },
  };
}

function allowOnly(...packageNames) {
  return {
    regex: `^(?!\\.|(${packageNames.join('|')})($|/))`,
    message: `This package may import only ${packageNames.join(', ')}.`,
  };
}

export default defineConfig(
  globalIgnores([
    '**/{dist,.expo,.cache,test-results}/',
    'apps/mobile/{android,ios}/',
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
  {
    files: ['{packages/voice/src,apps/mobile/src/platform/speech}/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'clock', property: 'now', message: 'Speech is timed by getMonotonicTime.' },
      ],
    },
  },

  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    plugins: { local: { rules: { 'no-directory-cycle': noDirectoryCycle } } },
    rules: {
      'local/no-directory-cycle': [
        'error',
        { aliases: { '@/': join(import.meta.dirname, 'apps/mobile/src') } },
      ],
    },
  },
  restrictImports(
    ['packages/protocol/src/**/*.ts'],
    [allowOnly('zod', 'fflate', 'tweetnacl', '@noble', '@scure')],
  ),
  restrictImports(
    ['packages/client/src/**/*.ts'],
    [allowOnly('@voice-coding/protocol', 'socket.io-client', 'zustand/vanilla')],
  ),
  restrictImports(
    ['packages/voice/src/**/*.ts'],
    [
      allowOnly('@voice-coding/protocol', 'markdown-it', 'zustand/vanilla'),
      {
        regex: '^@voice-coding/protocol',
        allowTypeImports: true,
        message: 'Import only its types.',
      },
    ],
  ),
  restrictImports(['apps/companion/{bin.js,src/**/*.ts}'], [NOT_IN_COMPANION]),
  restrictImports(['apps/companion/src/agents/profiles/*.ts'], [NOT_IN_COMPANION], []),
  restrictImports(APP_FILES, [NOT_IN_APP, DEVICE_MODULES, DEVICE_EXPORTS]),
  restrictImports(PLATFORM_FILES, [NOT_IN_APP]),
  // Only ECMAScript's globals are defined in these packages, so this rejects Node's and the DOM's.
  { files: ['packages/*/src/**/*.ts'], ignores: TEST_FILES, rules: { 'no-undef': 'error' } },
  {
    files: APP_FILES,
    ignores: [...PLATFORM_FILES, ...TEST_FILES],
    rules: {
      'no-restricted-globals': [
        'error',
        ...DEVICE_GLOBALS.map((name) => ({ name, message: DEVICE_MODULES.message })),
      ],
    },
  },

  {
    // These files are outside the `tsc` projects, so they have no type information.
    files: [...TEST_FILES, '**/*.{js,cjs,mjs}', '*.config.ts'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
);
