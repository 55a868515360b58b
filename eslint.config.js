const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx,mjs}', 'tests/**', 'e2e/**'];

/** The layers of `src` that each layer must not import. */
const FORBIDDEN_LAYERS = {
  app: [],
  features: ['app', 'features'],
  data: ['app', 'features', 'ui'],
  ui: ['app', 'features', 'data', 'content', 'storage'],
  i18n: ['app', 'features', 'data', 'storage', 'ui'],
  storage: ['app', 'features', 'data', 'ui', 'i18n'],
  content: ['app', 'features', 'data', 'storage', 'platform', 'ui', 'i18n'],
  platform: ['app', 'features', 'data', 'content', 'storage', 'ui', 'i18n'],
};

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|tests)/|^node:',
  message: 'The app must build without dev/, tests/ and Node modules.',
};
const DEVICE_IMPORTS = {
  regex:
    '^expo-(?!router|status-bar)|^react-native-(image-picker|pdf-renderer)|datetimepicker|platform/native',
  message: 'Reach device modules through useServices().',
};
const ICON_ROOT_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the package root bundles every icon.',
};
const SERVICE_IMPORTS = {
  name: 'react-native',
  importNames: ['Alert', 'AppState', 'Linking', 'Modal', 'Share'],
  message: 'Use the matching service from useServices(), or a modal route.',
};
const RAW_COMPONENT_IMPORTS = {
  name: 'react-native',
  importNames: ['Pressable', 'Text', 'TextInput', 'TouchableOpacity', 'Image'],
  message: 'Use Touchable, Text or TextField from @/ui, or the ImageView service.',
};

function restrictImports(directory, layer, { paths, patterns }) {
  const layerPatterns = FORBIDDEN_LAYERS[layer].map((name) => ({
    regex: `^(@/|(\\.\\./)+)${name}/`,
    message: `src/${layer} must not import src/${name}.`,
  }));
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths, patterns: [DEVELOPMENT_IMPORTS, ...layerPatterns, ...patterns] },
      ],
    },
  };
}

function restrictLayerImports(layer) {
  const paths = [ICON_ROOT_IMPORT, SERVICE_IMPORTS];
  if (layer !== 'ui') paths.push(RAW_COMPONENT_IMPORTS);
  return restrictImports(layer, layer, { paths, patterns: [DEVICE_IMPORTS] });
}

const featureZones = require('node:fs')
  .readdirSync(`${__dirname}/src/features`)
  .map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'A feature reaches another by its route.',
  }));

module.exports = defineConfig(
  globalIgnores(['android', 'ios', '**/dist', '**/.expo', 'src/storage/migrations']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-deprecated': [
        'error',
        // The types mark the standard x and y attributes of SVG shapes as deprecated transforms.
        { allow: ['x', 'y'] },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: featureZones }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app uses no network.',
        })),
        { name: '__DEV__', message: 'Only an entry point selects an implementation.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.property.name="transaction"] > :function[async=true]',
          message: 'An async transaction callback commits at its first await.',
        },
      ],
    },
  },
  Object.keys(FORBIDDEN_LAYERS).map(restrictLayerImports),
  restrictImports('platform/native', 'platform', { paths: [], patterns: [] }),
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['e2e/**'],
    languageOptions: {
      globals: Object.fromEntries(
        ['afterEach', 'beforeEach', 'describe', 'expect', 'test'].map((name) => [name, 'readonly']),
      ),
    },
  },
  prettierConfig,
);
