// Hermes has no `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';
// React Native's `URLSearchParams` cuts a value at its second `=`.
import 'react-native-url-polyfill/auto';
// Hermes has no `Intl.PluralRules`, which i18next needs.
import 'intl-pluralrules';
