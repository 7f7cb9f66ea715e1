import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { TOPICS } from './topics';

export const LANGUAGES = ['en', 'es'];

export const getSupportedLanguage = languageCode =>
  LANGUAGES.includes(languageCode) ? languageCode : LANGUAGES[0];

/** Spanish has a plural category for whole millions. Our strings read the same as for `other`. */
const addManyForms = strings =>
  Object.fromEntries(
    Object.entries(strings).flatMap(([key, value]) => {
      if (typeof value !== 'string') return [[key, addManyForms(value)]];
      const keys = key.endsWith('_other') ? [key, key.replace(/other$/, 'many')] : [key];
      return keys.map(name => [name, value]);
    })
  );

const buildTranslation = language => {
  const topics = Object.entries(TOPICS).map(([name, topic]) => [name, topic[language]]);
  const errors = Object.assign({}, ...topics.map(([, strings]) => strings.errors));
  return addManyForms({ ...Object.fromEntries(topics), errors });
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: LANGUAGES[0],
  fallbackLng: LANGUAGES[0],
  resources: Object.fromEntries(
    LANGUAGES.map(language => [language, { translation: buildTranslation(language) }])
  ),
  initAsync: false,
  // Text components never interpret markup. The PDF report escapes its own text.
  interpolation: { escapeValue: false },
});

// Spanish has no capital after a colon: "Guardado: hoy 9:14".
i18n.services.formatter.add('lowercase', text => text.toLowerCase());
