import type { EpochMs, IsoDateTime } from '@pairfold/domain';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { TFunction } from 'i18next';
import prettyBytes from 'pretty-bytes';

type Timestamp = IsoDateTime | EpochMs;

export interface Formatters {
  /** "1,284" */
  formatNumber: (value: number) => string;
  /** "62%" for 0.62 */
  formatPercent: (fraction: number) => string;
  /** "11.4 MB" */
  formatSize: (byteCount: number) => string;
  /** "45 s", "3 min" or "2 h" */
  formatDuration: (seconds: number) => string;
  /** "14:28" */
  formatTime: (timestamp: Timestamp) => string;
  /** "2 Jan", with the year unless it is the current one. */
  formatDate: (timestamp: Timestamp) => string;
  /** "M" for a Monday */
  formatWeekday: (timestamp: Timestamp) => string;
  /** "Today", "Yesterday" or the date. */
  formatDay: (timestamp: Timestamp) => string;
  /** "Today, 14:28" */
  formatDayAndTime: (timestamp: Timestamp) => string;
  /** "Just now", "4 min ago", "1 h ago" or the day. */
  formatAge: (timestamp: Timestamp) => string;
}

/** Constructing `Intl` objects is slow on Hermes, so the app shares one result per language. */
export function createFormatters(
  t: TFunction,
  locale: string,
  uses24HourClock: boolean,
): Formatters {
  const numberFormat = new Intl.NumberFormat(locale);
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: 'narrow' });
  const dayOfYearFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' });
  const fullDateFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  function formatDuration(seconds: number): string {
    if (seconds < secondsInMinute) {
      return t('common.time.seconds', { value: Math.ceil(seconds) });
    }
    if (seconds < secondsInHour) {
      return t('common.time.minutes', { value: Math.round(seconds / secondsInMinute) });
    }
    return t('common.time.hours', { value: Math.round(seconds / secondsInHour) });
  }

  function formatTime(timestamp: Timestamp): string {
    return timeFormat.format(new Date(timestamp));
  }

  function formatDate(timestamp: Timestamp): string {
    return (isThisYear(timestamp) ? dayOfYearFormat : fullDateFormat).format(new Date(timestamp));
  }

  function formatDay(timestamp: Timestamp): string {
    if (isToday(timestamp)) {
      return t('common.time.today');
    }
    return isYesterday(timestamp) ? t('common.time.yesterday') : formatDate(timestamp);
  }

  function formatAge(timestamp: Timestamp): string {
    const seconds = differenceInSeconds(Date.now(), timestamp);
    if (seconds < secondsInMinute) {
      return t('common.time.justNow');
    }
    if (seconds < secondsInHour || isToday(timestamp)) {
      return t('common.time.ago', { duration: formatDuration(seconds) });
    }
    return formatDay(timestamp);
  }

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatSize: (byteCount) => prettyBytes(byteCount, { locale, nonBreakingSpace: true }),
    formatDuration,
    formatTime,
    formatDate,
    formatWeekday: (timestamp) => weekdayFormat.format(new Date(timestamp)),
    formatDay,
    formatDayAndTime: (timestamp) =>
      t('common.time.dayAndTime', { day: formatDay(timestamp), time: formatTime(timestamp) }),
    formatAge,
  };
}
