const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

// Each layer lists the layers that it may import, besides itself.
const ALLOWED_IMPORTS = {
  app: ['screens', 'lib/domain'],
  screens: [
    'hooks',
    'components',
    'constants',
    'lib/stores',
    'lib/services',
    'lib/domain',
    'types',
  ],
  hooks: ['constants', 'lib/stores', 'lib/services', 'lib/domain', 'types'],
  components: ['constants', 'lib/domain', 'types'],
  'lib/stores': ['constants', 'lib/storage', 'lib/services', 'lib/domain', 'types'],
  'lib/storage': ['lib/services', 'lib/domain', 'types'],
  'lib/services': ['components', 'constants', 'lib/domain', 'types', 'modules'],
  'lib/domain': ['types'],
  constants: ['lib/domain', 'types'],
  types: [],
  backend: ['lib/domain', 'types'],
};
const LAYERS = [...Object.keys(ALLOWED_IMPORTS), 'modules', 'dev', 'tests'];

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import the submodule to keep the bundle small.',
  }),
);
const REAL_SERVICE_IMPORTS = {
  regex: '\\.real$',
  message: 'Only an entry point imports a real service implementation.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(@?react|@?expo|firebase|zustand|i18next)',
  message: 'lib/domain and types import no React, Expo or Firebase.',
};

function createLayerConfig([layer, allowedLayers]) {
  const forbiddenLayers = LAYERS.filter((name) => name !== layer && !allowedLayers.includes(name));
  const patterns = [
    {
      regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.join('|')})/`,
      message: `${layer} may import only: ${allowedLayers.join(', ') || 'itself'}.`,
    },
    REAL_SERVICE_IMPORTS,
    ...(['lib/domain', 'types'].includes(layer) ? [FRAMEWORK_IMPORTS] : []),
  ];
  return {
    files: [`${layer}/**/*.{ts,tsx}`],
    ignores: [...TEST_FILES, 'backend/index.ts'],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] },
  };
}

const MISSING_IN_HERMES = 'Hermes lacks this built-in.';
const ITERATOR_HELPERS = 'map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'dev/.data', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    // The type checker covers these, and they parse every imported package.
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
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'backend/**', 'dev/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['Temporal', 'FinalizationRegistry', 'Iterator'].map((name) => ({
          name,
          message: MISSING_IN_HERMES,
        })),
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        ...[
          'Object.groupBy',
          'Map.groupBy',
          'Array.fromAsync',
          'Intl.PluralRules',
          'Intl.RelativeTimeFormat',
          'Intl.ListFormat',
          'Intl.Segmenter',
        ].map((name) => {
          const [object, property] = name.split('.');
          return { object, property, message: MISSING_IN_HERMES };
        }),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]`,
          message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
        },
      ],
    },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(createLayerConfig),
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
