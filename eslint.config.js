const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'store', 'services', 'domain'];
const SUPPORT_DIRECTORIES = ['lib', 'constants', 'types', 'utils', 'modules', 'plugins', 'scripts'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./${upperLayer}`),
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));

const releaseZone = {
  target: [...LAYERS, ...SUPPORT_DIRECTORIES, 'index.ts'].map((path) => `./${path}`),
  from: ['./dev', './test'],
  message: 'Only dev/ and tests import from dev/ or test/.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'android/', 'ios/', 'assets/'] },
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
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
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
      'no-restricted-properties': [
        'error',
        ...['throwIfAborted', 'reason'].map((property) => ({
          property,
          message: "React Native's AbortSignal has only `aborted` and the `abort` event.",
        })),
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass an implementation in from an entry point.' },
      ],
    },
  },
  {
    files: ['**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^@?(react|expo|zustand)', message: 'domain/ is pure TypeScript.' }],
        },
      ],
    },
  },
]);
