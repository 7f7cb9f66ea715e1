/** @typedef {{sortBy: string, sortOrder: 'asc' | 'desc'}} Sort */

const isMissing = value => value === null || value === undefined;

const compareValues = (first, second) =>
  typeof first === 'string'
    ? first.localeCompare(second, undefined, { numeric: true })
    : first - second;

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
