require('@shopify/flash-list/jestSetup');

// Tests get the device's globals, because Node's have members that Hermes and React Native lack.
// React Native installs these two classes from the same package.
const { AbortController, AbortSignal } = require('abort-controller');
Object.assign(globalThis, { AbortController, AbortSignal });
delete Intl.PluralRules;

require('./src/polyfills');
