const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

// Imports point down this list.
const LAYERS = [
  'app',
  'views',
  'components',
  'hooks',
  'store',
  'services',
  'db',
  'device',
  'catalog',
  'constants',
  'utils',
];
const SCREEN_LAYERS = ['app', 'views', 'components'];
const FREE_OF_REACT = ['services', 'db', 'catalog'];
const TESTS = ['**/*.test.js', 'testing/**', 'e2e/**', 'bench/**'];

const folder = (name) => `^(@/|(\\.\\./)+)${name}(/|$)`;

function importRules(layer, index) {
  const patterns = LAYERS.slice(0, index).map((above) => ({
    regex: folder(above),
    message: `${layer}/ sits below ${above}/.`,
  }));
  if (SCREEN_LAYERS.includes(layer)) {
    patterns.push({
      regex: folder('(services|db)'),
      allowTypeImports: true,
      message: 'Screens reach data through hooks/.',
    });
  }
  if (FREE_OF_REACT.includes(layer)) {
    patterns.push({
      regex: '^(react|react-native|expo-.*)$',
      message: `${layer}/ is free of React and reaches the phone through device/.`,
    });
  }
  const paths = [
    {
      name: 'react-native',
      importNames: ['Alert', 'Modal', 'InteractionManager'],
      message: 'Use components/overlay, which the PIN lock covers.',
    },
    {
      name: '@expo/vector-icons',
      message: 'The root ships every icon font. Import Ionicons alone.',
    },
  ];
  return {
    files: [`${layer}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
}

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
].map((entry) => ({ ...entry, message: 'Phones do not have this.' }));

module.exports = defineConfig([
  { ignores: ['dist/', 'dist-native/', '.expo/', 'ios/', 'android/', 'test-results/'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: ':matches(ArrayExpression, Property) > CallExpression[callee.name="useRef"]',
          message: 'React’s compiler would memoise this hook away. Give it a statement of its own.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_ON_HERMES,
        { property: 'localeCompare', message: 'Very slow on Hermes. Use orderKey.' },
      ],
    },
  },
  { rules: { 'import/no-named-as-default-member': 'off' } },
  ...LAYERS.map(importRules),
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.browser } } },
]);
