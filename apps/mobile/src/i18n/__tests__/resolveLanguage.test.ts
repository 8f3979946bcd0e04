import { resolveFormatLocale, resolveLanguage } from '../resolveLanguage';

test.each([
  [['es-MX'], 'es'],
  [['zh-Hans-CN'], 'zh-Hans'],
  [['fr-FR', 'es-ES', 'en-US'], 'es'],
  [['fr-FR'], 'en'],
])('the system languages %j resolve to %s', (languageTags, expectedLanguage) => {
  expect(resolveLanguage('system', languageTags)).toBe(expectedLanguage);
});

test('an override takes precedence over the system languages', () => {
  expect(resolveLanguage('zh-Hans', ['es-ES'])).toBe('zh-Hans');
});

test("the format locale is the system's variant of the language", () => {
  expect(resolveFormatLocale('en', ['de-DE', 'en-GB'])).toBe('en-GB');
});

test('the format locale is the language itself when the system has no variant', () => {
  expect(resolveFormatLocale('es', ['en-GB'])).toBe('es');
});
