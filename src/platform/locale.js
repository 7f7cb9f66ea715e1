import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
  getTimeZone,
} from 'react-native-localize';

export function getDeviceLocale() {
  return {
    languageCode: getLocales()[0].languageCode,
    countryCode: getCountry(),
    timeZone: getTimeZone(),
    decimalSeparator: getNumberFormatSettings().decimalSeparator,
  };
}
