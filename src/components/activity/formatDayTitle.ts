import { t } from 'i18next';
import moment from 'moment-timezone';

/** "Today", "Yesterday" or "Friday, January 8" in `timeZone`, with the year when it is not the current one. */
export function formatDayTitle(timestamp: string, timeZone: string, now = Date.now()): string {
  const day = moment.tz(timestamp, timeZone);
  if (day.isSame(now, 'day')) return t('activity.today');
  if (day.clone().add(1, 'day').isSame(now, 'day')) return t('activity.yesterday');
  return day.format(day.isSame(now, 'year') ? 'dddd, MMMM D' : 'dddd, LL');
}
