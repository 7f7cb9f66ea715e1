import { sumValues } from '../../../src/utilities/amounts';
import { addDays, getDateInZone } from '../../../src/utilities/dates';
import { sortRows } from '../../../src/utilities/sorting';
import {
  addRecord,
  buildPage,
  FakeApiError,
  getRecord,
  getTimestamp,
  matchesSearch,
} from '../records';
import { computePercent, findCountedEntries, findLastDate } from './plans';

/** Adds an entry: by default today's, by the first user, for the first plan and store. */
export const addEntry = (db, fields) =>
  addRecord(db.entries, {
    planId: db.plans[0].id,
    storeId: db.stores[0].id,
    date: getDateInZone(db.organisations[0].timeZone),
    enteredBy: db.users[0].membership.uid,
    authorName: db.users[0].name ?? db.users[0].email,
    source: 'manual',
    isCorrected: false,
    isVoided: false,
    createdAt: getTimestamp(),
    history: [],
    ...fields,
  });

const presentEntry = (db, entry) => {
  const { product, metric, currency, status } = getRecord(db.plans, entry.planId);
  const storeName = getRecord(db.stores, entry.storeId).name;
  const canEdit = status === 'active' && !entry.isVoided;
  return { product, metric, currency, storeName, canEdit, ...entry };
};

const listEntries = (db, { planId, storeId, startDate, endDate, includeVoided, ...query }) =>
  buildPage(
    db.entries
      .filter(
        entry =>
          (!planId || entry.planId === planId) &&
          (!storeId || entry.storeId === storeId) &&
          (!startDate || (entry.date >= startDate && entry.date <= endDate)) &&
          (includeVoided === 'true' || !entry.isVoided)
      )
      .map(entry => presentEntry(db, entry))
      .reverse(),
    query
  );

const reviseEntry = ({ db, path, user }, action, changes) => {
  const entry = getRecord(db.entries, path.entryId);
  entry.history.unshift({
    action,
    previousValue: entry.value,
    changedBy: user.membership.uid,
    authorName: user.name,
    createdAt: getTimestamp(),
  });
  return presentEntry(db, Object.assign(entry, changes));
};

const buildStoreTotal = (db, planId, store) => {
  const entries = findCountedEntries(db, planId, store.id);
  const planActual = sumValues(findCountedEntries(db, planId));
  const actual = entries.length > 0 ? sumValues(entries) : null;
  const lastEntryDate = findLastDate(entries);
  return {
    storeId: store.id,
    storeName: store.name,
    city: store.city,
    externalCode: store.externalCode,
    storeStatus: store.status,
    actual,
    sharePercent: actual && computePercent(actual, planActual),
    lastEntryDate,
    hasNoRecentFigures: !lastEntryDate || lastEntryDate <= addDays(getDateInZone('UTC'), -7),
  };
};

export const salesHandlers = {
  listDailyTotals: ({ db, path, query }) => {
    const entries = findCountedEntries(db, path.id, query.storeId);
    const dates = [...new Set(entries.map(({ date }) => date))].sort();
    return {
      items: dates.map(date => {
        const dayEntries = entries.filter(entry => entry.date === date);
        return { date, value: sumValues(dayEntries), entryCount: dayEntries.length };
      }),
    };
  },
  listStoreTotals: ({ db, path, query }) => {
    const { chainId } = getRecord(db.plans, path.id);
    const rows = db.stores
      .filter(store => store.chainId === chainId)
      .map(store => buildStoreTotal(db, path.id, store));
    const flaggedRows = rows.filter(({ hasNoRecentFigures }) => hasNoRecentFigures);
    const matches = (query.hasNoRecentFigures === 'true' ? flaggedRows : rows).filter(row =>
      matchesSearch(row.storeName, query.search)
    );
    return {
      ...buildPage(sortRows(matches, { sortBy: 'actual', sortOrder: 'desc', ...query }), query),
      storeCount: rows.length,
      noRecentFiguresCount: flaggedRows.length,
    };
  },
  listPlanEntries: ({ db, path, query }) => listEntries(db, { ...query, planId: path.id }),
  listStoreEntries: ({ db, path, query }) => listEntries(db, { ...query, storeId: path.id }),
  addEntry: ({ db, path, body, user }) => {
    const replayedEntry = db.entries.find(({ id }) => id === body.id);
    if (replayedEntry) return presentEntry(db, replayedEntry);
    if (getRecord(db.plans, path.id).status === 'closed') {
      throw new FakeApiError(409, 'plan_closed');
    }
    const fields = { ...body, planId: path.id, enteredBy: user.membership.uid };
    return presentEntry(db, addEntry(db, fields));
  },
  getEntry: ({ db, path }) => presentEntry(db, getRecord(db.entries, path.entryId)),
  correctEntry: call =>
    reviseEntry(call, 'corrected', { value: call.body.value, isCorrected: true }),
  voidEntry: call => reviseEntry(call, 'voided', { isVoided: true }),
};
