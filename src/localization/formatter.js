import { createDateFormats } from './dateFormats';
import { i18n } from './i18n';
import { createNumberFormats } from './numberFormats';

const DEFAULT_LOCALES = { en: 'en-GB', es: 'es-ES' };
// The name that the API gives to an erased member.
const FORMER_MEMBER_NAME = 'Former member';
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Returns the functions that turn values into text in `language`. Pages call `useFormat`. */
export const createFormatter = ({ language, deviceLocale, today }) => {
  const t = i18n.getFixedT(language);
  const { languageCode, countryCode, timeZone: deviceTimeZone } = deviceLocale;
  const locale =
    languageCode === language && countryCode
      ? `${language}-${countryCode}`
      : DEFAULT_LOCALES[language];
  const dateFormats = createDateFormats({ language, t, today, deviceTimeZone });
  const numberFormats = createNumberFormats({ locale, t });

  const formatPersonName = (name, text = name) =>
    name === FORMER_MEMBER_NAME ? t('common.formerMember') : text;

  const formatErrorParam = (name, value) => {
    if (name.endsWith('Bytes')) return numberFormats.fileSize(value);
    if (typeof value === 'number' && name !== 'count') return numberFormats.number(value);
    return DATE_PATTERN.test(value) ? dateFormats.date(value, 'long') : value;
  };

  return {
    ...dateFormats,
    ...numberFormats,
    locale,
    personName: name => formatPersonName(name),
    firstName: name => formatPersonName(name, name.split(' ')[0]),
    /** Joins the parts that are present: "North Line · Leeds". No line starts with the dot. */
    details: (...parts) => parts.filter(Boolean).join('\u00a0· '),
    /** Translates an API or device error by its code, or else gives the server's sentence. */
    error: ({ code, message, params = {}, status }) => {
      const values = Object.fromEntries(
        Object.entries(params).map(([name, value]) => [name, formatErrorParam(name, value)])
      );
      const key = `errors.${code}`;
      const options = { count: params.count, replace: values };
      if (i18n.exists(key, options)) return t(key, options);
      return status ? message : t('errors.unexpected');
    },
  };
};
