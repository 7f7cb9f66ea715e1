// Removes accents and word joiners, and makes no-break spaces plain.
const normalizeText = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u2060]/g, '')
    .replace(/\s/g, ' ')
    .toLowerCase();

/** Keeps the items whose `getText(item)` contains `search`, ignoring case and accents. */
export const filterBySearch = (items, search, getText) => {
  const needle = normalizeText(search.trim());
  return needle ? items.filter(item => normalizeText(getText(item)).includes(needle)) : items;
};
