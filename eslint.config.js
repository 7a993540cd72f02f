const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of `src/`, top first. A module imports only from its own layer and those below. */
const SOURCE_LAYERS = [
  ['components'],
  ['hooks', 'theme'],
  ['actions'],
  ['state'],
  ['services'],
  ['recording'],
  ['catalogue'],
  ['audio'],
  ['synth'],
  ['storage'],
  ['settings'],
  ['utils'],
];
const SHIPPED_FILES = ['index.ts', '{app,constants,src}/**/*.{ts,tsx}'];
const REACT_FREE_FILES = ['src/{actions,state,recording,catalogue,audio,synth,storage,utils}/**'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'test/**'];

const TOOLING_IMPORTS = {
  regex: '^(node:|@/(dev|test|bench|scripts|server)/)',
  message: 'Shipped code must not import Node modules or development tooling.',
};
const REACT_IMPORTS = {
  regex: '^(react|react-native|expo.*)$',
  message: 'This layer must run without React Native. Pass the dependency in through Services.',
};
const MISSING_HERMES_METHODS = ['toSorted', 'throwIfAborted'];

const layerZones = SOURCE_LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: SOURCE_LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  message: 'Imports under src/ must point to a lower layer.',
}));

module.exports = defineConfig([
  globalIgnores(['**/.expo', 'dev/dist', 'server/public', 'test-results', 'ios', 'android']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS] }],
      'no-restricted-globals': ['error', 'WebAssembly', 'Buffer', 'document', 'window'],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_METHODS.map((property) => ({ property, message: 'Hermes lacks it.' })),
        { object: 'Alert', property: 'alert', message: 'Use the dialog store.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "NewExpression[callee.name='TextDecoder'][arguments.length>0]",
          message: 'TextDecoder supports only UTF-8 on Hermes.',
        },
      ],
    },
  },
  {
    files: REACT_FREE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, REACT_IMPORTS] }],
    },
  },
]);
