import { readdirSync, readFileSync } from 'node:fs';

import { i18n, LANGUAGES } from './i18n';
import { TOPICS } from './topics';

const flattenStrings = (node, prefix = '') =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${name}`, value]]
      : flattenStrings(value, `${prefix}${name}.`)
  );

const getPlaceholdersByKey = strings =>
  Object.fromEntries(
    flattenStrings(strings).map(([key, text]) => [key, (text.match(/{{\w+/g) ?? []).sort()])
  );

/** Returns the first group of each match of `pattern` in the source files under `directory`. */
const findInSource = (directory, pattern) =>
  readdirSync(directory, { recursive: true })
    .filter(path => /(?<!\.test)\.(js|py)$/.test(path))
    .flatMap(path => [...readFileSync(`${directory}/${path}`, 'utf8').matchAll(pattern)])
    .map(match => match[1]);

const findMissingKeys = keys => keys.filter(key => !i18n.exists(key, { count: 2 }));

test.each(Object.keys(TOPICS))('%s has the same keys and placeholders in each language', name => {
  const [english, ...others] = LANGUAGES.map(language =>
    getPlaceholdersByKey(TOPICS[name][language])
  );

  expect(others).toEqual(others.map(() => english));
});

test('every literal key in the app has a string', () => {
  const keyPattern = new RegExp(`'((?:${Object.keys(TOPICS).join('|')})\\.[\\w.]+)'`, 'g');

  expect(findMissingKeys(findInSource('src', keyPattern))).toEqual([]);
});

test('every error code of the server has a string', () => {
  const codes = findInSource('server/pacewell', /Error\(\s*"([a-z]+_[a-z_]+)",/g);

  expect(findMissingKeys(codes.map(code => `errors.${code}`))).toEqual([]);
});

test('a Spanish million takes the plural', () => {
  const options = { lng: 'es', count: 1_000_000, amount: '1.000.000' };

  expect(i18n.t('common.units', options)).toBe('1.000.000 unidades');
});
