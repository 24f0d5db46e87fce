import moment from 'moment-timezone';

/** "America/New York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

/** "CST, UTC-06:00" at the current time, or the offset alone for a zone without an abbreviation. */
export function formatUtcOffset(timeZone: string, now = Date.now()): string {
  const time = moment.tz(now, timeZone);
  return time.format(/^[a-z]/i.test(time.zoneAbbr()) ? 'z, [UTC]Z' : '[UTC]Z');
}

/** `firstTimeZones`, then the zones that countries use, which leaves out deprecated aliases. */
export function listTimeZones(firstTimeZones: string[]): string[] {
  const countryZones = moment.tz
    .countries()
    .flatMap((country) => moment.tz.zonesForCountry(country));
  return [...new Set([...firstTimeZones, ...countryZones.sort(), 'UTC'])];
}

/** False for what a device with a manually set offset reports, such as "GMT+05:30". */
export function isIanaTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}
