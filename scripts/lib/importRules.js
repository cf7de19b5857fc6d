const { readdirSync, existsSync } = require('node:fs');
const path = require('node:path');

const APP = path.join(__dirname, '../../apps/mobile');
const SRC = path.join(APP, 'src');

const featuresDir = path.join(SRC, 'features');
const features = existsSync(featuresDir) ? readdirSync(featuresDir) : [];
const featureIndexes = features.map((name) => `features/${name}/index.ts`);
const featureLibs = features.map((name) => `features/${name}/lib`);
const FOR_LOGIC = ['domain', 'store', 'hooks', 'copy', 'config', 'theme'];

/** Each folder, what it may import from `src` besides itself, and where other code belongs. */
const LAYERS = [
  ['domain', [], 'domain imports only itself. Pass the value in as an argument.'],
  ...['theme', 'copy', 'config'].map((name) => [
    name,
    ['domain'],
    `${name} imports only domain types. Combine them in hooks or ui.`,
  ]),
  [
    'services',
    ['domain', 'config'],
    'services import only domain and config. Return data or a code, and let a hook use it.',
  ],
  [
    'store',
    ['domain', 'config', 'services/storage'],
    'store imports only domain, config and services/storage. Call other services from a hook.',
  ],
  [
    'ui',
    ['theme', 'copy', 'domain'],
    'Shared ui takes props only. Read stores and hooks in features/*/ui.',
  ],
  [
    'hooks',
    FOR_LOGIC,
    'hooks import no components, features or adapters. A service comes through its interface in domain.',
  ],
  ...features.flatMap((name) => [
    [
      `features/${name}/lib`,
      [...FOR_LOGIC, ...featureIndexes],
      "A feature's lib imports no components or adapters. Use a service's hook, or another feature's index.",
    ],
    [
      `features/${name}/ui`,
      [
        `features/${name}/lib`,
        'ui',
        'theme',
        'copy',
        'hooks',
        'domain',
        'store',
        ...featureIndexes,
      ],
      "A feature's ui reaches services and config through hooks or its lib, and another feature through its index.",
    ],
    [
      `features/${name}/index.ts`,
      [`features/${name}`],
      "A feature's index exports only its own lib and ui.",
    ],
  ]),
  [
    'providers',
    [...FOR_LOGIC, 'services', 'ui', ...featureLibs, ...featureIndexes],
    "providers import no feature's components. Compose those in app.",
  ],
];

/** The import table, as zones of `import/no-restricted-paths`. */
const zones = [
  ...LAYERS.map(([folder, allowed, message]) => ({
    target: path.join(SRC, folder),
    from: SRC,
    except: [...new Set([folder, ...allowed])],
    message,
  })),
  {
    target: path.join(APP, 'app'),
    from: SRC,
    except: ['providers', 'ui', 'theme', 'copy', ...featureIndexes],
    message: "Routes only compose screens. Put this in a feature and import the feature's index.",
  },
  { target: SRC, from: path.join(APP, 'app'), message: 'Nothing imports a route. Move it to src.' },
];

/** Patterns of `no-restricted-imports`. */
const bans = {
  three: {
    regex: '^(three|@react-three/[^/]+|expo-gl)(/|$)',
    message: 'Only features/view3d imports three, so that it loads on demand.',
  },
  vendorSdks: {
    regex:
      '^(home-assistant-js-websocket|@react-native-async-storage/|@react-native-community/netinfo|expo-(brightness|calendar|document-picker|file-system|keep-awake|location|secure-store|sharing))',
    message: 'A vendor SDK belongs in services, behind an interface in domain.',
  },
  node: { regex: '^node:', message: 'The app does not run on Node.' },
  impure: {
    regex: '^(?!\\.|@/|(clipper2-ts|moment|moment-timezone|polylabel|suncalc|valibot)(/|$))',
    message: 'domain takes only pure libraries. React belongs in hooks, and I/O in services.',
  },
  domainValues: {
    regex: '^(@|\\.\\.)/(.*/)?domain/',
    allowTypeImports: true,
    message: 'theme, copy and config take only types from domain. Pass values in as arguments.',
  },
  testData: { regex: '\\.(fixture|test)$', message: 'Only tests import test data.' },
};

module.exports = { zones, bans };
