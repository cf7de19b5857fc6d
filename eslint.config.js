const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const { bans, zones } = require('./scripts/lib/importRules');

const SRC = 'apps/mobile/src';
const APP_CODE = ['apps/mobile/{app,src}/**/*.{ts,tsx}'];
const TEST_CODE = ['**/*.{test,fixture}.{ts,tsx}'];

/** Browser globals that React Native lacks, or that it has only in part. */
const DOM_GLOBALS = [
  'document',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'matchMedia',
  'navigator',
  'sessionStorage',
  'window',
  'DOMParser',
  'HTMLElement',
  'IntersectionObserver',
  'MutationObserver',
  'ResizeObserver',
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

const GESTURE_CALLBACK =
  'CallExpression[callee.property.name=/^on(Begin|Start|Update|Change|End|Finalize|Touches.+)$/] > :function';

const BARE_SPACE = {
  selector: 'JSXElement > JSXExpressionContainer > Literal[value=" "]',
  message: 'A phone takes no text outside a Text, and a browser hides the mistake.',
};

const ASSIGNS_IN_WORKLET = {
  selector: `${GESTURE_CALLBACK} :matches(AssignmentExpression > Identifier.left, UpdateExpression > Identifier)`,
  message:
    'Even with runOnJS this becomes a worklet, with its own copy of each variable. Assign to a field of an object.',
};

/** A later block replaces an earlier one's patterns, so each lists all that it bans. */
const banImports = (files, ...patterns) => ({
  files,
  ignores: TEST_CODE,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [bans.node, bans.testData, ...patterns] },
    ],
  },
});

module.exports = defineConfig([
  globalIgnores([
    '**/{.cache,.expo,dist,dist-native,playwright-report,test-results}/',
    'apps/mobile/{android,ios}/',
    '**/expo-env.d.ts',
  ]),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } },
      // The cycle check has no need to parse packages.
      'import/ignore': ['node_modules'],
    },
    rules: {
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-default-export': 'error',
      // tsc checks the same, much faster.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['bin/routeInHash.js'], languageOptions: { globals: globals.browser } },
  {
    files: [
      'apps/mobile/app/**',
      '**/*.config.{js,ts}',
      '**/*.d.ts',
      '**/global{Setup,Teardown}.ts',
    ],
    rules: { 'import/no-default-export': 'off' },
  },
  {
    // A Playwright fixture calls `use`, which is not React's, and must destructure its argument.
    files: ['tests/**', 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: APP_CODE,
    ignores: TEST_CODE,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-syntax': ['error', ASSIGNS_IN_WORKLET, BARE_SPACE],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((entry) => ({ ...entry, message: 'Hermes lacks it.' })),
      ],
    },
  },
  {
    files: APP_CODE,
    ignores: [...TEST_CODE, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...DOM_GLOBALS.map((name) => ({ name, message: 'A phone has no DOM. Use a .web twin.' })),
      ],
    },
  },
  banImports(APP_CODE, bans.three, bans.vendorSdks),
  banImports([`${SRC}/services/**/*.{ts,tsx}`], bans.three),
  banImports([`${SRC}/features/view3d/**/*.{ts,tsx}`], bans.vendorSdks),
  banImports([`${SRC}/domain/**/*.{ts,tsx}`], bans.impure),
  banImports(
    [`${SRC}/{theme,copy,config}/**/*.{ts,tsx}`],
    bans.three,
    bans.vendorSdks,
    bans.domainValues,
  ),
  {
    // The elements of @react-three/fiber are not HTML. tsc checks their props.
    files: [`${SRC}/features/view3d/**/*.tsx`],
    rules: { 'react/no-unknown-property': 'off' },
  },
]);
