const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TESTS = ['**/__tests__/**', '**/test-utils/**'];

// What each layer may import: other layers whole, or single files of them.
const everywhere = ['domain', 'validation', 'navigation/routes'];
const look = ['theme', 'i18n', 'device/ui'];
const beneathApplication = ['sync', 'db', 'device'];
const mobileLayers = {
  navigation: ['screens', 'components', 'application', ...look, ...beneathApplication],
  screens: ['components', 'application', ...look],
  components: look,
  theme: ['device/ui/direction'],
  i18n: [],
  application: beneathApplication,
  sync: ['device'],
  db: ['device'],
  device: [],
  domain: [],
  validation: [],
};

const serverLayers = {
  http: ['application', 'db', 'files', 'sms'],
  realtime: ['application', 'db', 'files', 'sms'],
  application: ['db', 'files', 'pdf', 'sms'],
  db: [],
  files: [],
  pdf: [],
  sms: [],
};

const noPlatform = {
  regex: '^(react-native|expo-modules-core)$',
  importNames: ['Platform'],
  message: 'Platform differences belong in a device adapter.',
};
const noBarePressable = {
  regex: '^react-native$',
  importNamePattern: '^(Pressable|Button|Touchable\\w+)$',
  message: 'Use Touchable, which takes a double tap as one.',
};
const pure = {
  regex: '^(node:|react$|react-native|@react-native|expo|@expo/)',
  message: 'This code is pure: it runs alike on a phone, in a browser and on the server.',
};
const noOtherApp = {
  regex: '^@complaints/(server|mobile)|^(\\.\\./)+(apps|server|mobile|data)/',
  message: 'The apps share only @complaints/contracts.',
};

const restrict = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [noOtherApp, ...patterns] }] },
});

function layerRules(source, layers, { common = [], extra = () => [] } = {}) {
  return Object.entries(layers).map(([layer, own]) => {
    const allowed = [layer, ...own, ...common].join('|');
    const restricted = [...Object.keys(layers), 'App', 'test-utils'].join('|');
    const arrows = {
      regex: `^(\\.\\./)+(?!(${allowed})(/|\\.|$))(${restricted})(/|\\.|$)`,
      message: `${layer} may import only: ${[...own, ...common].join(', ') || 'itself'}.`,
    };
    return restrict([`${source}/${layer}/**`], [arrows, ...extra(layer)]);
  });
}

// Node and browsers have these, so only a phone would show that its engine does not.
const notInHermes = 'Hermes, which runs the app on phones, lacks this.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'Iterator', 'Buffer'].map((name) => ({ name, message: notInHermes })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      'Array.fromAsync',
      'Intl.DisplayNames',
      'Intl.ListFormat',
      'Intl.Locale',
      'Intl.PluralRules',
      'Intl.RelativeTimeFormat',
      'Intl.Segmenter',
      'Map.groupBy',
      'Object.groupBy',
      'globalThis.crypto',
      'toSorted',
    ].map((name) => {
      const [property, object] = name.split('.').reverse();
      return { ...(object && { object }), property, message: notInHermes };
    }),
  ],
};
const noIteratorHelpers = {
  selector:
    'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    '[object.callee.object.name!="Object"][property.name!="next"]',
  message: `${notInHermes} Spread the iterator into an array first.`,
};

const mobileExtras = { device: [], domain: [pure], validation: [pure] };

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/coverage', '**/.expo', 'apps/mobile/{android,generated,ios}']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: true },
      // Following imports into libraries is slow, and their cycles are not ours.
      'import/ignore': ['node_modules'],
    },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    // A schema and its type share one name; TypeScript itself reports a real clash.
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-redeclare': 'off' },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    // Hooks are React's; Playwright's fixtures also have a function named `use`.
    ignores: ['apps/mobile/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-env-var-destructuring': 'off',
      'expo/no-dynamic-env-var': 'off',
    },
  },
  {
    // Jest's mocks, and an app reopened after a kill, are loaded with require.
    files: TESTS,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrict(['data/contracts/src/**'], [pure]),
  restrict(['apps/mobile/*.{ts,tsx}'], [noPlatform]),
  layerRules('apps/server/src', serverLayers),
  layerRules('apps/mobile/src', mobileLayers, {
    common: everywhere,
    extra: (layer) => mobileExtras[layer] ?? [noPlatform],
  }),
  {
    files: ['apps/mobile/src/**/*.tsx'],
    ignores: ['apps/mobile/src/components/layout.tsx', ...TESTS],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [noBarePressable] }],
    },
  },
  {
    files: ['apps/mobile/{App.tsx,index.ts,src/**}', 'data/contracts/src/**'],
    ignores: ['**/*.web.*', ...TESTS],
    rules: { ...hermesRules, 'no-restricted-syntax': ['error', noIteratorHelpers] },
  },
  {
    files: ['apps/mobile/**'],
    ignores: ['apps/mobile/src/device/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Identifier[name="EXPO_OS"]', message: noPlatform.message },
        noIteratorHelpers,
      ],
    },
  },
]);
