const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Each layer of src/, and the layers that it may import.
const LAYERS = {
  navigation: ['screens', 'components', 'hooks', 'contexts', 'constants', 'i18n'],
  screens: ['components', 'hooks', 'contexts', 'rules', 'constants', 'i18n'],
  components: ['hooks', 'contexts', 'rules', 'constants', 'i18n'],
  hooks: ['contexts', 'rules', 'constants', 'i18n'],
  contexts: ['services'],
  services: ['rules', 'constants', 'i18n'],
  platform: ['constants', 'i18n'],
  rules: ['i18n', 'constants'],
  i18n: ['constants'],
  constants: [],
};

const layerZones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowed].map((name) => `./${name}`),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'coverage']),
  expo,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: ['./src', './App.js', './index.js', './server/src'], from: './dev' },
            { target: './src', from: './server', except: ['./protocol'] },
            { target: './server', from: './src' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    rules: {
      'no-console': 'error',
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXAttribute[name.name=/^(aria-label|label|title|text|body|hint|action|confirm)$/] > Literal',
          message: 'Words belong in src/i18n.',
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>: the barrel ships them all.' },
        { name: '@expo/vector-icons', message: 'Use Glyph: the barrel ships every icon font.' },
      ],
    },
  },
  {
    files: ['src/services/**', 'src/rules/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['date-fns'],
          patterns: [{ regex: '^@?(react|expo)', message: 'Take it from the platform handed in.' }],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', '{server,scripts,bench,e2e,test}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: { ...globals.jest, setZone: 'readonly' } } },
]);
