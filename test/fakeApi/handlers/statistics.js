import { addRecord } from '../records';

const buildFigures = (chain, { currency = null, target = 1000, actual = 450, ...fields }) => ({
  chainId: chain.id,
  chainName: chain.name,
  metric: currency ? 'revenue' : 'units',
  currency,
  target,
  actual,
  periodValue: actual,
  fulfilmentPercent: Math.round((actual / target) * 1000) / 10,
  expectedPercent: 58.1,
  progressStatus: 'behind',
  ...fields,
});

/** Adds a plan's row and an equal row for its chain. The server tests the adding up. */
export const addStatisticsRows = (db, chain, { id, product = 'Vitamin D3', ...fields } = {}) => {
  const figures = buildFigures(chain, fields);
  const plan = addRecord(db.planStatistics, {
    ...figures,
    ...(id && { id }),
    product,
    status: 'active',
    storeId: null,
    storeName: null,
    startDate: '2027-03-01',
    endDate: '2027-03-31',
    elapsedDays: 18,
    totalDays: 31,
    isCoveredByChainPlan: false,
  });
  db.chainStatistics.push({ planId: plan.id, row: { ...figures, planCount: 1 } });
  return plan;
};

const NO_TASKS = {
  taskCount: 0,
  approvedCount: 0,
  onTimeCount: 0,
  completionPercent: null,
  onTimePercent: null,
};

export const statisticsHandlers = {
  getStatistics: ({ db, query: { startDate, endDate, chainId, planId } }) => {
    const plans = db.planStatistics.filter(
      plan => (chainId ?? plan.chainId) === plan.chainId && (planId ?? plan.id) === plan.id
    );
    const chains = db.chainStatistics
      .filter(item => plans.some(({ id }) => id === item.planId))
      .map(({ row }) => row);
    return { startDate, endDate, chains, plans, tasks: db.taskStatistics[0] ?? NO_TASKS };
  },
};
