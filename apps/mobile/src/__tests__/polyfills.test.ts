import { validate as isValidUuid, v4 as generateUuid } from 'uuid';

test('a query value keeps its equals signs', () => {
  const url = new URL('app.pairfold.auth://oauth?code=a=b==');

  expect(url.searchParams.get('code')).toBe('a=b==');
});

test('plural rules follow the locale', () => {
  expect(new Intl.PluralRules('es').select(1)).toBe('one');
  expect(new Intl.PluralRules('zh-Hans').select(1)).toBe('other');
});

test('uuid generates an ID', () => {
  expect(isValidUuid(generateUuid())).toBe(true);
});

test("tests use React Native's AbortSignal, which has no throwIfAborted", () => {
  expect(new AbortController().signal).not.toHaveProperty('throwIfAborted');
});
