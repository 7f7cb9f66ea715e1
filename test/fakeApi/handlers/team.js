import moment from 'moment-timezone';

import {
  addRecord,
  buildPage,
  FakeApiError,
  getRecord,
  getTimestamp,
  matchesSearch,
} from '../records';
import { addUser, authHandlers, buildMembership } from './auth';

const ERASURE_DELAY_DAYS = 28;

/** Adds a user with a membership, and returns the user. Their `uid` is in `membership`. */
export const addMember = (db, { name, role = 'rep', chainId, storeIds, ...fields }) =>
  addUser(db, {
    name,
    email: `${name.split(' ')[0].toLowerCase()}@example.com`,
    membership: buildMembership(db.organisations[0], { role, chainId, storeIds }),
    ...fields,
  });

const describeScope = (db, { chainId = null, storeIds = [] }) => ({
  chainId,
  chainName: chainId && getRecord(db.chains, chainId).name,
  storeIds,
  stores: storeIds.map(id => getRecord(db.stores, id)),
});

const updateInviteCounts = db =>
  db.users.forEach(user => {
    const pendingInviteCount = db.invites.filter(({ email }) => email === user.email).length;
    Object.assign(user, { pendingInviteCount });
  });

/** `db.invites` holds the pending invites only. */
export const addInvite = (db, fields) => {
  const [organisation] = db.organisations;
  const sender = db.users.find(({ membership }) => membership);
  const invite = addRecord(db.invites, {
    orgId: organisation.id,
    organisationName: organisation.name,
    role: 'rep',
    status: 'pending',
    createdBy: sender.membership.uid,
    createdByName: sender.name,
    createdAt: getTimestamp(),
    ...fields,
    ...describeScope(db, fields),
  });
  updateInviteCounts(db);
  return invite;
};

const removeInvite = (db, id) => {
  const [invite] = db.invites.splice(db.invites.indexOf(getRecord(db.invites, id)), 1);
  updateInviteCounts(db);
  return invite;
};

const getMemberUser = (db, uid) => {
  const user = db.users.find(({ membership }) => membership?.uid === uid);
  if (!user) throw new FakeApiError(404, 'not_found');
  return user;
};

const presentMember = (db, { membership: viewer }, { membership, ...user }) => ({
  email: user.email,
  phone: user.phone,
  deletionRequestedAt: user.deletionRequestedAt,
  erasureDueAt: user.erasureDueAt,
  ...membership,
  ...describeScope(db, membership),
  name: user.name ?? user.email,
  active: true,
  createdAt: membership.organisation.createdAt,
  canMessage: membership.uid !== viewer.uid && !user.deletionRequestedAt,
  canManage:
    viewer.role === 'manager' ||
    (viewer.role === 'chain_coordinator' && membership.role === 'store_employee'),
});

const isInChain = (member, chainId) => !chainId || [null, chainId].includes(member.chainId);

const findMembers = ({ db, user, query }) =>
  db.users
    .filter(({ membership }) => membership && isInChain(membership, user.membership.chainId))
    .map(member => presentMember(db, user, member))
    .filter(({ name }) => matchesSearch(name, query.search))
    .sort((first, second) => (first.chainName ?? '').localeCompare(second.chainName ?? ''));

const findContacts = ({ db, user, query }) =>
  findMembers({ db, user, query })
    .filter(member => !member.deletionRequestedAt && isInChain(member, query.chainId))
    .filter(({ role }) => role === (query.role ?? role))
    .filter(({ chainId }) => chainId || query.excludeSupplierStaff !== 'true')
    .filter(({ uid }) => uid !== user.membership.uid || query.excludeSelf !== 'true');

const countMembers = (db, role) => db.users.filter(user => user.membership?.role === role).length;

const canLeaveOrganisation = (db, user) =>
  user.membership?.role === 'manager' &&
  db.plans.length === 0 &&
  db.users.every(other => other === user || !other.membership);

const getErasureTime = () => moment().add(ERASURE_DELAY_DAYS, 'days').toISOString();

export const buildDeletionRequest = () => ({
  deletionRequestedAt: getTimestamp(),
  erasureDueAt: getErasureTime(),
});

export const teamHandlers = {
  listContacts: call => buildPage(findContacts(call), call.query),
  listMembers: call => buildPage(findMembers(call), call.query),
  getMember: ({ db, user, path }) => presentMember(db, user, getMemberUser(db, path.id)),
  updateMember: ({ db, user, path, body }) => {
    const member = getMemberUser(db, path.id);
    Object.assign(member.membership, body);
    return presentMember(db, user, member);
  },
  removeMember: ({ db, path }) => Object.assign(getMemberUser(db, path.id), { membership: null }),

  listInvites: ({ db, query }) =>
    buildPage(
      db.invites.filter(({ email }) => matchesSearch(email, query.search)),
      query
    ),
  createInvite: ({ db, body }) => addInvite(db, body),
  revokeInvite: ({ db, path }) => removeInvite(db, path.id),
  listReceivedInvites: ({ db, user, query }) => ({
    ...buildPage(
      db.invites.filter(({ email }) => email === user.email),
      query
    ),
    canLeaveOrganisation: canLeaveOrganisation(db, user),
  }),
  leaveOrganisation: ({ user }) => Object.assign(user, { membership: null }),
  acceptInvite: ({ db, user, path }) =>
    Object.assign(user, {
      membership: buildMembership(db.organisations[0], removeInvite(db, path.id)),
    }),

  previewDeletion: ({ db, user }) => {
    const isLastManager = user.membership?.role === 'manager' && countMembers(db, 'manager') === 1;
    const needsSuccessor = isLastManager && countMembers(db, 'rep') > 0;
    return { erasureDueAt: getErasureTime(), isLastManager, needsSuccessor };
  },
  requestDeletion: call => {
    Object.assign(call.user, buildDeletionRequest());
    authHandlers.endSession(call);
  },
  cancelDeletion: ({ user }) =>
    Object.assign(user, { deletionRequestedAt: null, erasureDueAt: null }),
};
