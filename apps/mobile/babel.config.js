module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    // Metro compiles `import()` itself; Jest does not.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
