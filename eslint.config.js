const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

// A layer imports only the layers after it. Layers in one inner array do not import each other.
const LAYERS = [
  ['app'],
  ['features', 'tasks'],
  ['components'],
  ['state'],
  ['services'],
  ['database'],
  ['ports'],
  ['domain'],
];
const LAYER_NAMES = LAYERS.flat();
const REACT_LAYERS = ['app', 'features', 'components', 'state'];

const REACT_PACKAGES = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*', '@tanstack/*'];
const ADAPTER_PACKAGES = [
  'expo-auth-session',
  'expo-constants',
  'expo-crypto',
  'expo-file-system',
  'expo-iap',
  'expo-image-manipulator',
  'expo-network',
  'expo-secure-store',
  'expo-sqlite',
  'expo-web-browser',
];

function restrictImports(layerName, forbiddenLayerNames, forbiddenPackages) {
  return {
    files: [`src/${layerName}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths:
            layerName === 'ui'
              ? []
              : [
                  {
                    name: 'react-native',
                    importNames: ['Alert', 'Button', 'Modal', 'Switch', 'Text', 'TextInput'],
                    message: 'Use the design system in src/ui.',
                  },
                ],
          patterns: [
            { regex: '^zod$', message: 'Import zod/v3: Metro bundles all 570 kB of version 4, locales included.' },
            {
              regex: `^(@/|(\\.\\./)+)(${forbiddenLayerNames.join('|')})/`,
              message: `src/${layerName} must not import this layer. See docs/architecture.md.`,
            },
            { regex: '^(@test/|(\\.\\./)+(dev|test)/)', message: 'Production code must not import dev/ or test/.' },
            ...forbiddenPackages.map((name) => ({
              regex: `^${name.replace('*', '.*')}(/|$)`,
              message: `src/${layerName} must reach this package through a port or a React layer.`,
            })),
          ],
        },
      ],
    },
  };
}

function restrictLayer(layerName) {
  const allowedNames = LAYERS.slice(LAYERS.findIndex((names) => names.includes(layerName)) + 1).flat();
  // A feature reaches its own files by relative path, so its own layer is forbidden too.
  const forbiddenNames = LAYER_NAMES.filter(
    (name) => !allowedNames.includes(name) && (name !== layerName || name === 'features'),
  );
  return REACT_LAYERS.includes(layerName)
    ? restrictImports(layerName, [...forbiddenNames, 'adapters', 'modules'], ADAPTER_PACKAGES)
    : restrictImports(layerName, [...forbiddenNames, 'adapters', 'modules', 'ui'], REACT_PACKAGES);
}

const featureZones = require('node:fs')
  .readdirSync(`${__dirname}/src/features`)
  .map((name) => ({ target: `./src/features/${name}`, from: './src/features', except: [`./${name}`] }));

const HERMES_MESSAGE = 'Hermes does not implement this.';

module.exports = defineConfig([
  globalIgnores(['android', 'dist', '**/.expo', 'test-results']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // tsc and Jest resolve every import already, and these rules parse each imported package to do it again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: featureZones }],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
      'no-restricted-properties': [
        'error',
        { object: 'Platform', property: 'OS', message: 'src/ targets Android only. Preview code belongs in dev/.' },
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'throwIfAborted', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'AbortSignal', property: 'any', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': ['error', { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE }],
    },
  },
  {
    files: ['**/*.test.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.name="waitFor"] MemberExpression[property.name="toBeNull"] Identifier[name=/^queryBy/]',
          message: 'Use not.toBeOnTheScreen(): on each retry, toBeNull() takes seconds to print the element.',
        },
      ],
    },
  },
  ...LAYER_NAMES.map(restrictLayer),
  restrictImports('ui', [...LAYER_NAMES, 'adapters', 'modules'], ADAPTER_PACKAGES),
  restrictImports('adapters', [...LAYER_NAMES.filter((name) => !['ports', 'domain'].includes(name)), 'ui'], []),
]);
