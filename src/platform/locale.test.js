import { PLATFORMS, loadAdapter } from '../../test/nativeModules';

test.each(PLATFORMS)('%s reports the first language with the regional settings', platform => {
  const RNLocalize = {
    getLocales: () => [
      { languageCode: 'es', countryCode: 'ES', languageTag: 'es-ES', isRTL: false },
      { languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB', isRTL: false },
    ],
    getCountry: () => 'AR',
    getTimeZone: () => 'America/Argentina/Buenos_Aires',
    getNumberFormatSettings: () => ({ decimalSeparator: ',', groupingSeparator: '.' }),
  };

  expect(loadAdapter('locale', platform, { RNLocalize }).getDeviceLocale()).toEqual({
    languageCode: 'es',
    countryCode: 'AR',
    timeZone: 'America/Argentina/Buenos_Aires',
    decimalSeparator: ',',
  });
});
