const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Each layer may import only from those after it.
const LAYERS = ['app', 'src/components', 'src/hooks', 'src/context', 'src/services', 'src/lib'];
const SHIPPED = ['app', 'src', 'adapters', 'functions', 'plugins'];

const zones = [
  ...LAYERS.slice(1).map((target, above) => ({
    target,
    from: LAYERS.slice(0, above + 1),
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  { target: SHIPPED, from: ['dev', 'test'], message: 'Nothing that ships may import from dev/ or test/.' },
];

const paths = [{ name: 'date-fns', message: 'Metro would bundle all of it: import date-fns/<function>.' }];

const impure = [
  'react',
  'react-*',
  '@react-*/*',
  'expo',
  'expo-*',
  '@expo/*',
  'firebase',
  'firebase-*',
  '@firebase/*',
];

module.exports = defineConfig([
  globalIgnores(['.cache', '.expo', 'dist', 'functions/lib']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      // TypeScript checks these, and they parse every imported package to do it again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['src/**'], rules: { 'no-restricted-imports': ['error', { paths }] } },
  {
    files: ['src/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths, patterns: [{ group: impure, message: 'lib is pure rules.' }] },
      ],
    },
  },
  {
    files: ['test/**', 'plugins/**', '*.config.js', 'functions/*.*js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
