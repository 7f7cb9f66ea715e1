import { addRecord, buildPage, getRecord, matchesSearch } from '../records';

export const addChain = (db, fields) =>
  addRecord(db.chains, {
    orgId: db.organisations[0].id,
    contactNote: null,
    archived: false,
    ...fields,
  });

export const addStore = (db, fields) =>
  addRecord(db.stores, {
    orgId: db.organisations[0].id,
    chainName: getRecord(db.chains, fields.chainId).name,
    city: '',
    address: '',
    externalCode: null,
    status: 'active',
    ...fields,
  });

const findStores = (db, { chainId, status, search }) =>
  db.stores.filter(
    store =>
      (!chainId || store.chainId === chainId) &&
      (!status || store.status === status) &&
      matchesSearch(store.name, search)
  );

const presentChain = (db, chain) => ({
  ...chain,
  activeStoreCount: findStores(db, { chainId: chain.id, status: 'active' }).length,
});

export const chainHandlers = {
  listChains: ({ db, query, user }) =>
    buildPage(
      db.chains
        .filter(({ id }) => (user.membership.chainId ?? id) === id)
        .filter(({ archived }) => archived === (query.archived === 'true'))
        .filter(({ name }) => matchesSearch(name, query.search))
        .map(chain => presentChain(db, chain)),
      query
    ),
  createChain: ({ db, body }) => presentChain(db, addChain(db, body)),
  getChain: ({ db, path }) => presentChain(db, getRecord(db.chains, path.id)),
  updateChain: ({ db, path, body }) =>
    presentChain(db, Object.assign(getRecord(db.chains, path.id), body)),

  listStores: ({ db, query }) => buildPage(findStores(db, query), query),
  createStore: ({ db, body }) => addStore(db, body),
  getStore: ({ db, path }) => getRecord(db.stores, path.id),
  updateStore: ({ db, path, body }) => Object.assign(getRecord(db.stores, path.id), body),
};
