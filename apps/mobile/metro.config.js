const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists the dependencies to the workspace root, beside the source packages.
  watchFolders: [path.resolve(__dirname, '../..')],
  // The preview's device storage can hold thousands of files, and none of them is a module.
  resolver: { blockList: /[/\\](\.dev-data|__tests__)[/\\]/ },
});
