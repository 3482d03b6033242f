const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const SOURCE = ['app', 'components', 'store'];
const FEATURES = [
  'calibration',
  'dashboard',
  'heats',
  'help',
  'settings',
  'setup',
  'shell',
  'shift',
  'trend',
];

/** Lowest first. Each may import only those before it. */
const STORE_LAYERS = ['model', 'learning', 'logbook', 'formats', 'storage', 'state', 'device'].map(
  (name) => `store/${name}`,
);
const SCREEN_LAYERS = ['i18n', 'ui', 'shared'].map((name) => `components/${name}`);
const features = FEATURES.map((name) => `components/${name}`);

const zones = [
  ...STORE_LAYERS.map((target, i) => ({
    target,
    from: [...STORE_LAYERS.slice(i + 1), 'components', 'app'],
  })),
  ...SCREEN_LAYERS.map((target, i) => ({
    target,
    from: [...SCREEN_LAYERS.slice(i + 1), ...features],
  })),
  ...features.map((target) => ({ target, from: features.filter((other) => other !== target) })),
  { target: 'components/ui', from: 'store' },
  { target: 'components', from: ['app', 'store/device'] },
  { target: SOURCE, from: ['test', 'dev'] },
  { target: 'dev', from: 'test' },
];

const message = 'Hermes lacks this, so it would pass every test and fail on a tablet.';

const MISSING_METHODS = [
  'toSorted',
  'formatToParts',
  'isWellFormed',
  'toWellFormed',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
];
const MISSING_STATICS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
};
const ITERATOR_HELPER =
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
  ' > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]';

module.exports = defineConfig([
  expo,
  { ignores: ['dist/', '.expo/', 'test-results/'] },
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['*.js', '{dev,plugins,test,tools}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: SOURCE.map((folder) => `${folder}/**`),
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator', 'WebAssembly'].map((name) => ({ name, message })),
        ...['fetch', 'WebSocket', 'XMLHttpRequest'].map((name) => ({
          name,
          message: 'The app uses no network.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_METHODS.map((property) => ({ property, message })),
        ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message })),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER, message },
        { selector: "NewExpression[callee.name='TextDecoder'] > Literal[value!='utf-8']", message },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: ['lodash', 'lucide-react-native'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import the one file: Metro would bundle all of it.',
          })),
        },
      ],
    },
  },
  {
    files: ['store/**'],
    ignores: ['store/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['lodash'],
          patterns: [
            {
              group: ['expo', 'expo-*', 'react-native*', '@react-native*'],
              message: 'Only store/device talks to the platform.',
            },
          ],
        },
      ],
    },
  },
]);
