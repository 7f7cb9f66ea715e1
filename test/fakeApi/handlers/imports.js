// Reads only plain comma-separated files, with the columns in the template's order.

import { addRecord, buildPage, FakeApiError, getRecord, getTimestamp } from '../records';
import { addStore } from './chains';
import { computePercent } from './plans';

const TEMPLATE = { mime: 'application/vnd.ms-excel', data: btoa('template') };

const readTable = file => {
  const [header, ...rows] = file.text.trim().split('\n');
  if (rows.length === 0) throw new FakeApiError(422, 'file_empty');
  const names = header.split(',');
  const cells = rows.map(row => row.split(','));
  const columns = names.map((name, index) => ({ name, samples: [cells[0][index]] }));
  const description = { sheetName: null, sheetNames: [], encoding: 'windows-1252', columns };
  return { names, cells, file: { name: file.name, ...description } };
};

const buildRows = (acceptedCount, errors = []) => ({
  acceptedCount,
  ignoredCounts: {},
  invalidCount: errors.length,
  skippedCount: errors.length,
  errors,
});

const listImports = (db, planId) => {
  const uploads = db.imports.filter(upload => upload.planId === planId).reverse();
  const latest = uploads.find(({ undoneAt }) => !undoneAt);
  return uploads.map(upload => ({ ...upload, isLatest: upload === latest }));
};

export const addImport = (db, fields) =>
  addRecord(db.imports, {
    fileName: 'week 10.csv',
    mode: 'replace',
    firstDate: '2027-03-08',
    lastDate: '2027-03-14',
    storeCount: 1,
    entryCount: 7,
    replacedCount: 0,
    skippedRowCount: 0,
    actualChange: 70,
    uploadedByName: 'Maya Okafor',
    createdAt: getTimestamp(),
    undoneAt: null,
    ...fields,
  });

/** Treats every row of a known store as a new figure on an empty plan. */
const previewSalesImport = ({ db, path, body }) => {
  const { target } = getRecord(db.plans, path.id);
  const { names, cells, file } = readTable(body.file);
  const isKnown = ([store]) => db.stores.some(({ name }) => name === store);
  const accepted = cells.filter(isKnown);
  const errors = cells.flatMap((row, index) =>
    isKnown(row)
      ? []
      : { row: index + 2, code: 'unknown_store', message: '', params: { text: row[0] } }
  );
  const actual = accepted.reduce((sum, [, , value]) => sum + Number(value), 0);
  const outcome = {
    newCount: accepted.length,
    replacedCount: 0,
    addedCount: 0,
    unchangedCount: 0,
    overlapSum: 0,
    actual,
    fulfilmentPercent: computePercent(actual, target),
  };
  return {
    file,
    questions: [],
    storeColumn: body.storeColumn ?? names[0],
    dateColumn: body.dateColumn ?? names[1],
    valueColumn: body.valueColumn ?? names[2],
    productColumn: null,
    products: [],
    dateOrder: 'day_first',
    dateExample: null,
    decimalSeparator: '.',
    numberExample: null,
    rows: buildRows(accepted.length, errors),
    summary: {
      firstDate: accepted[0]?.[1] ?? null,
      lastDate: accepted.at(-1)?.[1] ?? null,
      storeCount: new Set(accepted.map(([store]) => store)).size,
      overlapCount: 0,
      overlapSumBefore: 0,
      actualBefore: 0,
      fulfilmentPercentBefore: 0,
      byDefault: outcome,
      ifReplaced: outcome,
      ifAdded: outcome,
    },
  };
};

const previewStoreImport = ({ db, body }) => {
  const { names, cells, file } = readTable(body.file);
  const newStores = cells
    .filter(([, name]) => !db.stores.some(store => store.name === name))
    .map(([externalCode, name]) => ({ externalCode, name, city: '', address: '' }));
  const newCount = newStores.length;
  return {
    file,
    questions: [],
    codeColumn: names[0],
    nameColumn: names[1],
    cityColumn: null,
    addressColumn: null,
    rows: buildRows(cells.length),
    summary: { newCount, updatedCount: 0, unchangedCount: cells.length - newCount },
    newStores,
    updatedStores: [],
  };
};

export const importHandlers = {
  previewSalesImport,
  createSalesImport: call => {
    const { db, path, body } = call;
    const { newCount: entryCount, actual: actualChange } =
      previewSalesImport(call).summary.byDefault;
    if (!db.imports.some(({ id }) => id === body.id)) {
      const fileName = body.file.name;
      addImport(db, { id: body.id, planId: path.id, fileName, entryCount, actualChange });
    }
    return { upload: listImports(db, path.id).find(({ id }) => id === body.id) };
  },
  listSalesImports: ({ db, path, query }) => buildPage(listImports(db, path.id), query),
  undoSalesImport: ({ db, path }) => {
    getRecord(db.imports, path.importId).undoneAt = getTimestamp();
  },
  getSalesTemplate: () => TEMPLATE,

  previewStoreImport,
  createStoreImport: call => {
    const { newStores, summary } = previewStoreImport(call);
    newStores.forEach(store => addStore(call.db, { chainId: call.path.id, ...store }));
    return summary;
  },
  getStoreTemplate: () => TEMPLATE,
};
