import { getDefaultConfig } from 'expo/metro-config';

const config = getDefaultConfig(import.meta.dirname);

// The first screen needs half of the bundle. With inline requires, a module is evaluated at the
// first use of an export, so only a bare `import 'name'` runs a side effect at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

export default config;
