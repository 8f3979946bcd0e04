const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the version, Babel copies its newer helpers into every module that uses them.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
  env: {
    // Metro compiles `import()` itself; Jest does not.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
