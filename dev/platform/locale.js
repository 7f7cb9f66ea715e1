export function getDeviceLocale() {
  const { language, region } = new Intl.Locale(navigator.language).maximize();
  const numberParts = new Intl.NumberFormat(navigator.language).formatToParts(1.5);
  return {
    languageCode: language,
    countryCode: region,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    decimalSeparator: numberParts.find(part => part.type === 'decimal').value,
  };
}
