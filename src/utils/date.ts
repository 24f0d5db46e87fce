import { t } from 'i18next';
import moment from 'moment-timezone';

/** "Jan 7", with the year when it is not the current one. */
export function formatDate(timestamp: string, timeZone: string, now = Date.now()): string {
  const time = moment.tz(timestamp, timeZone);
  return time.format(time.isSame(now, 'year') ? 'MMM D' : 'll');
}

/** "9:41 AM". */
export function formatTime(timestamp: string, timeZone: string): string {
  return moment.tz(timestamp, timeZone).format('LT');
}

/** "today 9:41 AM", "yesterday 4:05 PM" or "Jan 7, 9:41 AM". */
export function formatTimestamp(timestamp: string, timeZone: string, now = Date.now()): string {
  const time = formatTime(timestamp, timeZone);
  const today = moment.tz(now, timeZone);
  if (today.isSame(timestamp, 'day')) return t('formats.today', { time });
  if (today.clone().subtract(1, 'day').isSame(timestamp, 'day')) {
    return t('formats.yesterday', { time });
  }
  return t('formats.dateAndTime', { date: formatDate(timestamp, timeZone, now), time });
}

/** "now", "4 min" or "3 h" within the last 24 hours, and the date before that. */
export function formatElapsedTime(timestamp: string, timeZone: string, now = Date.now()): string {
  const minuteCount = moment(now).diff(timestamp, 'minutes');
  const hourCount = moment(now).diff(timestamp, 'hours');
  if (minuteCount < 1) return t('formats.now');
  if (hourCount < 1) return t('formats.minutes', { count: minuteCount });
  if (hourCount < 24) return t('formats.hours', { count: hourCount });
  return formatDate(timestamp, timeZone, now);
}

/** The calendar date of an instant in `timeZone`, as YYYY-MM-DD. */
export function getCalendarDate(instant: string | number, timeZone: string): string {
  return moment.tz(instant, timeZone).format('YYYY-MM-DD');
}
