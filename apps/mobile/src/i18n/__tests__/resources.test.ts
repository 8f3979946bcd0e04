import { resources } from '../resources';

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenTranslation(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [{ key: prefix + key, text: value }]
      : flattenTranslation(value, `${prefix}${key}.`),
  );
}

function listMessages(language) {
  return flattenTranslation(resources[language].translation);
}

function listBaseKeys(messages) {
  return [...new Set(messages.map(({ key }) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

function listPlaceholders(language) {
  return listMessages(language)
    .filter(({ key }) => !/_(one|many)$/.test(key))
    .flatMap(({ key, text }) => (text.match(/{{\w+/g) ?? []).map((name) => `${key} ${name}`))
    .sort();
}

describe.each(['es', 'zh-Hans'])('%s', (language) => {
  test('has the same keys as English', () => {
    expect(listBaseKeys(listMessages(language))).toEqual(listBaseKeys(listMessages('en')));
  });

  test('has the same placeholders as English', () => {
    expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
  });
});

test.each(Object.keys(resources))('%s has every plural form of its language', (language) => {
  const pluralMessages = listMessages(language).filter(({ key }) => PLURAL_SUFFIX.test(key));
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = listBaseKeys(pluralMessages).flatMap((baseKey) =>
    pluralCategories.map((category) => `${baseKey}_${category}`),
  );

  expect(pluralMessages.map(({ key }) => key).sort()).toEqual(expectedKeys.sort());
});
