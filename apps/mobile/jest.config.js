import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** `watchPlugins` and `passWithNoTests` are not valid inside `projects`. */
function createProject({ watchPlugins, passWithNoTests, ...preset }) {
  const [babelJest, babelOptions] = preset.transform[SCRIPT_PATTERN];
  // Jest runs CommonJS, and Expo's Babel preset leaves `import()` to Metro.
  const transformer = [
    babelJest,
    { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
  ];
  return {
    ...preset,
    rootDir: '../..',
    roots: ['apps/mobile/src', 'e2e/native'],
    testMatch: ['**/*.native.test.{ts,tsx}'],
    setupFilesAfterEnv: ['@shopify/flash-list/jestSetup', './e2e/native/jest-setup.ts'],
    transform: { ...preset.transform, [SCRIPT_PATTERN]: transformer, '\\.mjs$': transformer },
    // Many dependencies ship only ES modules, so all but the toolchain and React are transformed.
    transformIgnorePatterns: [
      '/node_modules/(@babel|@react-native/babel-preset|react|react-reconciler)/',
      '\\.cjs$',
    ],
  };
}

export default {
  projects: [iosPreset, androidPreset].map(createProject),
  testTimeout: 300_000,
  // The app has no shutdown: it keeps reconnecting until its process ends.
  forceExit: true,
};
