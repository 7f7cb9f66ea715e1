import { filterBySearch } from './textSearch';

const searchTexts = (texts, search) => filterBySearch(texts, search, text => text);

test('a search ignores case and accents', () => {
  expect(searchTexts(['Lucía', 'Tom'], 'LUCIA')).toEqual(['Lucía']);
});

test('a typed period matches its non-breaking form', () => {
  expect(searchTexts(['1–\u206031\u00a0March'], '1–31 March')).toHaveLength(1);
});
