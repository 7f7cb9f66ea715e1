import { describeTimeZone } from './timeZones';

test('a zone is named by its city in the language', () => {
  expect(describeTimeZone('America/Mexico_City', 'es')).toBe('Ciudad de México (UTC-06:00)');
});

test('a city without a translation is named from its identifier', () => {
  expect(describeTimeZone('America/Mexico_City', 'en')).toBe('Mexico City (UTC-06:00)');
});
