import moment from 'moment-timezone';

/** "America/New York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

/** "UTC-06:00", at the current time. */
export function formatUtcOffset(timeZone: string, now = Date.now()): string {
  return moment.tz(now, timeZone).format('[UTC]Z');
}

/** `firstTimeZones`, then the zones that countries use, which leaves out deprecated aliases. */
export function listTimeZones(firstTimeZones: string[]): string[] {
  const countryZones = moment.tz
    .countries()
    .flatMap((country) => moment.tz.zonesForCountry(country));
  return [...new Set([...firstTimeZones, ...countryZones.sort(), 'UTC'])];
}
