// What handlers share.

import { randomUUID } from 'node:crypto';

/** Thrown by a handler to answer `{code, message, params}` with `status`. */
export class FakeApiError extends Error {
  constructor(status, code, params = {}) {
    super(code);
    Object.assign(this, { status, code, params });
  }
}

export const getRecord = (records, id) => {
  const record = records.find(item => item.id === id);
  if (!record) throw new FakeApiError(404, 'not_found');
  return record;
};

export const addRecord = (records, fields) => {
  records.push({ id: randomUUID(), ...fields });
  return records.at(-1);
};

export const buildPage = (items, { cursor = 0, limit = 50 } = {}) => {
  const end = Number(cursor) + Number(limit);
  return {
    items: items.slice(Number(cursor), end),
    nextCursor: end < items.length ? `${end}` : null,
  };
};

export const matchesSearch = (text, search = '') =>
  text.toLowerCase().includes(search.toLowerCase());

export const getTimestamp = () => new Date().toISOString();
