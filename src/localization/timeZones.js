import moment from 'moment-timezone';

import { getCountryName } from './regions';

/** "America/Mexico_City" becomes "Mexico City (UTC-06:00)". */
export const describeTimeZone = timeZone => {
  const city = timeZone.split('/').at(-1).replaceAll('_', ' ');
  return `${city} (UTC${moment.tz(timeZone).format('Z')})`;
};

/** Returns every inhabited zone as a picker option, those of `homeCountry` first. */
export const getTimeZoneOptions = (homeCountry, language) => {
  const countries = [homeCountry, ...moment.tz.countries()];
  const timeZones = new Set(countries.flatMap(country => moment.tz.zonesForCountry(country) ?? []));
  return [...timeZones].map(timeZone => ({
    value: timeZone,
    label: describeTimeZone(timeZone),
    detail: moment.tz
      .zone(timeZone)
      .countries()
      .map(country => getCountryName(country, language))
      .join(', '),
  }));
};
