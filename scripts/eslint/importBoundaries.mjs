const BARRELS = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale)$',
  message: 'Import the single module: Metro bundles the whole barrel.',
};
const DEV_MODULES = {
  regex: '^@pairfold/dev|/dev/',
  message: 'Only tests and index.dev.js import dev/.',
};
const NODE_MODULES = { regex: '^node:', message: 'This code runs on Hermes, without Node.' };
const UI_LIBRARIES = {
  regex: '^(react|react-native.*|react-i18next|@react-navigation/.*)$',
  message: 'This layer does not depend on React.',
};
const NATIVE_LIBRARIES = {
  regex:
    '^(firebase|@dr\\.pogodin/|@notifee/|@react-native-community/netinfo|' +
    'react-native-(app-auth|background-fetch|blob-util|keychain|localize|share))|/specs/',
  message: 'Only adapters/ imports native I/O libraries and firebase.',
};

function restrictLayers(...directoryNames) {
  return {
    regex: `^(\\.\\./)+(${directoryNames.join('|')})/`,
    message: 'Imports run one way: screens → hooks → services → stores and ports → domain.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files: [files],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [BARRELS, DEV_MODULES, NODE_MODULES, ...patterns] },
      ],
    },
  };
}

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

// For one file, a later entry replaces an earlier one.
export const importBoundaries = [
  restrictImports('apps/mobile/index.js'),
  restrictImports('packages/*/src/**', UI_LIBRARIES, NATIVE_LIBRARIES, {
    regex: '^@pairfold/(?!domain$)',
    message: 'A package depends on no workspace except @pairfold/domain.',
  }),
  restrictImports('apps/mobile/src/**', NATIVE_LIBRARIES, restrictLayers('adapters')),
  restrictImports(
    'apps/mobile/src/{components,hooks,i18n}/**',
    NATIVE_LIBRARIES,
    restrictLayers('adapters', 'screens'),
  ),
  restrictImports(
    'apps/mobile/src/services/**',
    UI_LIBRARIES,
    NATIVE_LIBRARIES,
    restrictLayers('adapters', ...UI_LAYERS),
  ),
  restrictImports(
    'apps/mobile/src/{stores,ports}/**',
    NATIVE_LIBRARIES,
    restrictLayers('adapters', 'services', ...UI_LAYERS),
  ),
  restrictImports(
    'apps/mobile/src/adapters/**',
    restrictLayers('services', 'stores', ...UI_LAYERS),
  ),
];
