const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

const renderValue = value => {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false) return '';
  return value.markup ?? String(value).replace(/[&<>"']/g, character => ENTITIES[character]);
};

/**
 * A template tag that escapes every value, except the results of this tag and arrays of them.
 * `false` renders nothing.
 * @returns {{markup: string}}
 */
export const html = (strings, ...values) => ({
  markup: String.raw({ raw: strings }, ...values.map(renderValue)),
});
