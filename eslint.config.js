const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each layer may import only the layers after it. */
const LAYERS = ['bootstrap', 'app', 'components', 'hooks', 'stores', 'libs', 'constants'];
const NON_PRODUCT_DIRECTORIES = ['dev', 'e2e', '__tests__', 'scripts', 'bench', 'server'];

const NATIVE_PACKAGES = [
  '@maplibre/maplibre-react-native',
  '@react-native-community/datetimepicker',
  'expo-document-picker',
  'expo-image-picker',
  'expo-location',
  'expo-secure-store',
  'expo-sqlite',
  'react-native-mmkv',
];

function restrictImports(directory, forbiddenDirectories, forbiddenPackages) {
  const patterns = [
    {
      regex: `^(@|(\\.\\./)*\\.\\.)/(${forbiddenDirectories.join('|')})/`,
      message: `${directory}/ must not import from ${forbiddenDirectories.join(', ')}.`,
    },
    ...forbiddenPackages.map((name) => ({
      group: [name],
      message: 'Only adapters/native imports it.',
    })),
  ];
  return {
    files: [`${directory}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server',
    'dist',
    'android',
    'ios',
    '**/.expo',
    'dev/preview/public',
    'libs/api/generated',
  ]),
  expoConfig,
  {
    // tsc checks these for source files, and several times faster.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  ...LAYERS.map((layer, index) =>
    restrictImports(
      layer,
      [...LAYERS.slice(0, index), 'adapters', ...NON_PRODUCT_DIRECTORIES],
      NATIVE_PACKAGES,
    ),
  ),
  restrictImports('adapters', ['bootstrap', 'app', 'stores', ...NON_PRODUCT_DIRECTORIES], []),
]);
