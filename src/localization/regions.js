// regions.json is generated from the Unicode CLDR by `npm run generate:regions`.

import regions from './regions.json';

const buildOptions = (records, language) =>
  Object.entries(records)
    .map(([code, record]) => ({ value: code, label: record[language] }))
    .sort((first, second) => first.label.localeCompare(second.label, language));

export const getCountryOptions = language => buildOptions(regions.countries, language);

export const getCurrencyOptions = language =>
  buildOptions(regions.currencies, language).map(option => ({ ...option, detail: option.value }));

export const getCountryName = (country, language) => regions.countries[country]?.[language];

export const getCountryCurrency = country => regions.countries[country]?.currency;

export const getCurrencyDecimals = currency => regions.currencies[currency]?.decimals ?? 2;

export const getCityName = (timeZone, language) =>
  regions.cities[language][timeZone] ?? timeZone.split('/').at(-1).replaceAll('_', ' ');
