import { randomUUID } from 'node:crypto';

import { addRecord, FakeApiError, getRecord, getTimestamp } from '../records';

export const SIGN_IN_CODE = '004217';

export const addUser = (db, fields) =>
  addRecord(db.users, {
    name: null,
    phone: null,
    language: 'en',
    deletionRequestedAt: null,
    erasureDueAt: null,
    pendingInviteCount: 0,
    membership: null,
    ...fields,
  });

export const addOrganisation = (db, fields) =>
  addRecord(db.organisations, { type: 'supplier', createdAt: getTimestamp(), ...fields });

export const buildMembership = (organisation, { role, chainId = null, storeIds = [] }) => ({
  uid: randomUUID(),
  orgId: organisation.id,
  organisation,
  role,
  chainId,
  storeIds,
});

export const startSession = (db, user) => addRecord(db.sessions, { user }).id;

export const authHandlers = {
  getHealth: () => ({ status: 'ok' }),
  requestCode: () => ({ expiresInSeconds: 600 }),
  verifyCode: ({ db, body: { email, code, language } }) => {
    if (code !== SIGN_IN_CODE) throw new FakeApiError(422, 'code_wrong', { field: 'code' });
    const user = db.users.find(item => item.email === email) ?? addUser(db, { email, language });
    return { token: startSession(db, user), membership: user.membership, profile: user };
  },
  endSession: ({ db, user }) => {
    db.sessions.splice(0, Infinity, ...db.sessions.filter(session => session.user !== user));
  },
  getProfile: ({ user }) => user,
  updateProfile: ({ user, body }) => Object.assign(user, body),
  createOrganisation: ({ db, user, body }) => {
    const organisation = addOrganisation(db, body);
    Object.assign(user, { membership: buildMembership(organisation, { role: 'manager' }) });
    return organisation;
  },
  updateOrganisation: ({ db, path, body }) =>
    Object.assign(getRecord(db.organisations, path.id), body),
};
