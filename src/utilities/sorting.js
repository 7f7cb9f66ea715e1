/** @typedef {{sortBy: string, sortOrder: 'asc' | 'desc'}} Sort */

const isMissing = value => value === null || value === undefined;

// `localeCompare` with options would create a collator for each comparison.
const collator = new Intl.Collator(undefined, { numeric: true });

const compareValues = (first, second) =>
  typeof first === 'string' ? collator.compare(first, second) : first - second;

/**
 * Returns `rows` ordered by the field `sortBy`. Equal rows keep their order, and missing values
 * come last in both directions.
 * @param {Sort} sort
 */
export const sortRows = (rows, { sortBy, sortOrder }) => {
  const sign = sortOrder === 'asc' ? 1 : -1;
  return [
    ...rows
      .filter(row => !isMissing(row[sortBy]))
      .sort((first, second) => sign * compareValues(first[sortBy], second[sortBy])),
    ...rows.filter(row => isMissing(row[sortBy])),
  ];
};
