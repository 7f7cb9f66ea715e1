import moment from 'moment-timezone';

import { getCityName, getCountryName } from './regions';

// A few zones span a dozen countries, which would swamp the picker.
const MAX_NAMED_COUNTRY_COUNT = 5;

/** "America/Mexico_City" becomes "Mexico City (UTC-06:00)". */
export const describeTimeZone = (timeZone, language) =>
  `${getCityName(timeZone, language)} (UTC${moment.tz(timeZone).format('Z')})`;

const buildOption = (timeZone, language) => {
  const countries = moment.tz.zone(timeZone).countries();
  const names = countries.map(country => getCountryName(country, language));
  const ellipsis = names.length > MAX_NAMED_COUNTRY_COUNT ? '…' : '';
  return {
    value: timeZone,
    label: describeTimeZone(timeZone, language),
    detail: `${names.slice(0, MAX_NAMED_COUNTRY_COUNT).join(', ')}${ellipsis}`,
  };
};

/** Returns every inhabited zone as a picker option: those of `homeCountry`, then the rest. */
export const getTimeZoneOptions = (homeCountry, language) => {
  const homeZones = new Set(moment.tz.zonesForCountry(homeCountry));
  const timeZones = new Set(moment.tz.countries().flatMap(code => moment.tz.zonesForCountry(code)));
  const { compare } = new Intl.Collator(language);
  const options = [...timeZones]
    .map(timeZone => buildOption(timeZone, language))
    .sort((first, second) => compare(first.label, second.label));
  return [
    ...options.filter(({ value }) => homeZones.has(value)),
    ...options.filter(({ value }) => !homeZones.has(value)),
  ];
};
