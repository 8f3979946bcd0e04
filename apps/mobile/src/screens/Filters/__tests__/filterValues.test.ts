import { DEFAULT_FILTERS } from '@pairfold/domain';

import { isValidMaxMegabytes, parsePatterns, toFilterValues, toPairFilters } from '../filterValues';

test.each([
  ['', null],
  [' ', null],
  ['500', 500_000_000],
  [' 2.5 ', 2_500_000],
  ['2,5', 2_500_000],
  ['.07', 70_000],
])('the size text %j is %s bytes', (maxMegabytesText, expectedBytes) => {
  const values = { ...toFilterValues(DEFAULT_FILTERS), maxMegabytesText };

  expect(isValidMaxMegabytes(maxMegabytesText)).toBe(true);
  expect(toPairFilters(values).maxFileSizeBytes).toBe(expectedBytes);
});

test.each(['0', '0,00', '-5', '1,000', '1.2.3', '.', '1e3', '5 MB', '9999999999'])(
  'the size text %j is invalid',
  (maxMegabytesText) => {
    expect(isValidMaxMegabytes(maxMegabytesText)).toBe(false);
  },
);

test('pasted patterns lose their BOM, CRLF, indentation and empty lines', () => {
  expect(parsePatterns('\uFEFF*.tmp\r\n\r\n  Old drafts/ \r\n')).toEqual(['*.tmp', 'Old drafts/']);
});
