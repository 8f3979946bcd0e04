import { createFormatters } from '../createFormatters';
import { createI18n } from '../createI18n';

const english = createFormatters(createI18n('en').t, 'en-GB', true);
const spanish = createFormatters(createI18n('es').t, 'es', true);
const chinese = createFormatters(createI18n('zh-Hans').t, 'zh-Hans', true);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 14, 32) });
});

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  ['Just now', new Date(2027, 0, 10, 14, 31, 30)],
  ['4 min ago', new Date(2027, 0, 10, 14, 28)],
  ['2 h ago', new Date(2027, 0, 10, 12, 30)],
  ['Yesterday', new Date(2027, 0, 9, 21, 40)],
  ['2 Jan', new Date(2027, 0, 2)],
  ['18 Dec 2026', new Date(2026, 11, 18)],
])('formatAge returns "%s"', (expectedText, date) => {
  expect(english.formatAge(date.getTime())).toBe(expectedText);
});

test("formatTime follows the system's 12-hour clock", () => {
  const { formatTime } = createFormatters(createI18n('en').t, 'en-US', false);

  expect(formatTime(Date.now())).toMatch(/^2:32\sPM$/);
});

test("formatSize uses the locale's decimal separator", () => {
  expect(spanish.formatSize(11_400_000)).toBe('11,4\u00A0MB');
});

test("formatDayAndTime uses the locale's date order", () => {
  expect(chinese.formatDayAndTime(new Date(2027, 0, 3, 9, 15).getTime())).toBe('1月3日 09:15');
});
