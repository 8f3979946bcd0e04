require('@shopify/flash-list/jestSetup');

// Tests get the device's globals, because Node's have members that Hermes and React Native lack.
// React Native installs these two classes from the same package.
const { AbortController, AbortSignal } = require('abort-controller');
Object.assign(globalThis, { AbortController, AbortSignal });
delete Intl.PluralRules;

require('./src/polyfills');

const EXPECTED_WARNINGS = [
  // The stack navigator and react-native-modal use InteractionManager, which warns on first access.
  /^InteractionManager has been deprecated/,
  // A test that simulates a new process registers its headless tasks again.
  /^registerHeadlessTask .* called multiple times/,
];
const writeWarning = console.warn;
console.warn = (message, ...details) => {
  if (!EXPECTED_WARNINGS.some((pattern) => pattern.test(message))) {
    writeWarning(message, ...details);
  }
};
