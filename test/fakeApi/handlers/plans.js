import { sumValues } from '../../../src/utilities/amounts';
import { addDays, countDaysBetween, getDateInZone } from '../../../src/utilities/dates';
import { addRecord, buildPage, getRecord, getTimestamp, matchesSearch } from '../records';
import { countUnreadMessages } from './messages';
import { countTasks } from './tasks';

const getToday = db => getDateInZone(db.organisations[0].timeZone);

export const computePercent = (part, whole) => Math.round((part * 1000) / whole) / 10;

/**
 * Adds an active plan for 1,000 units on its day 10 of 31. `fields` can also fix any progress
 * field, since the fake derives only the simplest.
 */
export const addPlan = (db, fields) =>
  addRecord(db.plans, {
    orgId: db.organisations[0].id,
    chainId: db.chains[0].id,
    storeId: null,
    product: 'Vitamin D3',
    metric: 'units',
    target: 1000,
    currency: null,
    startDate: addDays(getToday(db), -9),
    endDate: addDays(getToday(db), 21),
    status: 'active',
    updatedAt: getTimestamp(),
    ...fields,
  });

export const findCountedEntries = (db, planId, storeId) =>
  db.entries.filter(
    entry => entry.planId === planId && !entry.isVoided && (!storeId || entry.storeId === storeId)
  );

export const findLastDate = entries =>
  entries
    .map(({ date }) => date)
    .sort()
    .at(-1) ?? null;

const getProgressStatus = (plan, { actual, elapsedDays, isOnTrack }) => {
  if (plan.status === 'draft') return null;
  if (actual >= plan.target) return 'target_reached';
  if (plan.status === 'closed') return 'target_missed';
  if (elapsedDays === 0) return 'not_started';
  return isOnTrack ? 'on_track' : 'behind';
};

const presentPlan = (db, plan) => {
  const entries = findCountedEntries(db, plan.id);
  const actual = sumValues(entries);
  const totalDays = countDaysBetween(plan.startDate, plan.endDate) + 1;
  const dayNumber = countDaysBetween(plan.startDate, getToday(db)) + 1;
  const elapsedDays = Math.min(Math.max(dayNumber, 0), totalDays);
  const varianceFromExpected = actual - (plan.target * elapsedDays) / totalDays;
  const isOnTrack = varianceFromExpected >= 0;
  return {
    chainName: getRecord(db.chains, plan.chainId).name,
    storeName: plan.storeId && getRecord(db.stores, plan.storeId).name,
    decimalPlaces: plan.currency ? 2 : 3,
    closeDate: plan.endDate,
    isReopened: plan.closeDate > plan.endDate,
    hasEntries: entries.length > 0,
    actual,
    lastEntryDate: findLastDate(entries),
    totalDays,
    elapsedDays,
    remainingDays: totalDays - elapsedDays,
    fulfilmentPercent: computePercent(actual, plan.target),
    expectedPercent: computePercent(elapsedDays, totalDays),
    isOnTrack,
    progressStatus: getProgressStatus(plan, { actual, elapsedDays, isOnTrack }),
    dailyTarget: plan.target / totalDays,
    varianceFromExpected,
    requiredDailyValue: null,
    averageDailyValue: null,
    forecastValue: null,
    forecastPercent: null,
    ...plan,
  };
};

const findPlans = (db, { status, chainId, storeId, search }) =>
  db.plans
    .filter(
      plan =>
        (!status || plan.status === status) &&
        (!chainId || plan.chainId === chainId) &&
        (!storeId || plan.chainId === getRecord(db.stores, storeId).chainId) &&
        matchesSearch(plan.product, search)
    )
    .map(plan => presentPlan(db, plan));

const getStatusChanges = (plan, status, today) => {
  if (plan.status === 'closed') {
    return { status, closeDate: [plan.endDate, addDays(today, 7)].sort()[1] };
  }
  return { status: plan.endDate < today ? 'closed' : status };
};

export const planHandlers = {
  getDashboard: ({ db, user }) => {
    const isEmployee = user.membership.role === 'store_employee';
    const { openCount, overdueCount } = countTasks({ db, user, query: {} });
    const plans = isEmployee ? [] : findPlans(db, { status: 'active' });
    return {
      today: getToday(db),
      hasChains: db.chains.length > 0,
      plans,
      activePlanCount: plans.length,
      onTrackPlanCount: plans.filter(({ progressStatus }) =>
        ['on_track', 'target_reached'].includes(progressStatus)
      ).length,
      notStartedPlanCount: plans.filter(plan => plan.progressStatus === 'not_started').length,
      openTaskCount: openCount,
      overdueTaskCount: overdueCount,
      unreadMessageCount: countUnreadMessages({ db, user }),
    };
  },
  listPlans: ({ db, query }) => buildPage(findPlans(db, query), query),
  createPlan: ({ db, body }) => presentPlan(db, addPlan(db, { ...body, status: 'draft' })),
  getPlan: ({ db, path }) => presentPlan(db, getRecord(db.plans, path.id)),
  updatePlan: ({ db, path, body: { expectedUpdatedAt: _expectedUpdatedAt, ...changes } }) =>
    presentPlan(db, Object.assign(getRecord(db.plans, path.id), changes)),
  deletePlan: ({ db, path }) => {
    db.plans.splice(db.plans.indexOf(getRecord(db.plans, path.id)), 1);
  },
  changePlanStatus: ({ db, path, body }) => {
    const plan = getRecord(db.plans, path.id);
    return presentPlan(db, Object.assign(plan, getStatusChanges(plan, body.status, getToday(db))));
  },
  listProducts: ({ db, query }) => {
    const names = new Set(findPlans(db, query).map(({ product }) => product));
    return buildPage(
      [...names].map(name => ({ name })),
      query
    );
  },
};
