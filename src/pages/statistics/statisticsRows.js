// The rows and headline figures that the screen and the PDF report both show.

import { sortRows } from '../../utilities/sorting';

/**
 * A chain's or a plan's figures from the API, with a `key`, `name` and `detail` to show.
 * Only a plan's row has `planId`.
 * @typedef {import('../../api/schema').components['schemas']['ChainStatistics'] &
 *   {key: string, name: string, detail: string, planId?: string}} StatisticsRow
 */

export const AMOUNT_COLUMNS = ['periodValue', 'actual', 'target'];
export const MISSING_VALUE = '–';

const getMeasureName = ({ currency }, t) => currency ?? t('statistics.units');

const describePlanScope = (plan, format) =>
  format.details(
    plan.chainName,
    plan.storeName,
    format.nonBreakingPeriod(plan.startDate, plan.endDate)
  );

/** @returns {StatisticsRow[]} */
const buildChainRows = ({ chains }, { t, format }) =>
  chains.map((chain, index) => ({
    ...chain,
    key: String(index),
    name: chain.chainName,
    detail: format.details(
      getMeasureName(chain, t),
      t('statistics.planCount', { count: chain.planCount, amount: format.number(chain.planCount) })
    ),
  }));

/** @returns {StatisticsRow[]} */
const buildPlanRows = ({ plans }, { t, format }) =>
  plans.map(plan => ({
    ...plan,
    key: plan.id,
    planId: plan.id,
    name: plan.product,
    detail: format.details(
      describePlanScope(plan, format),
      getMeasureName(plan, t),
      plan.isCoveredByChainPlan && t('statistics.covered')
    ),
  }));

/** Returns the task completion rate and the on-time rate as `{key, label, value, counts}`. */
const buildTaskRates = ({ tasks }, { t, format }) =>
  [
    ['completion', tasks.completionPercent, tasks.approvedCount, tasks.taskCount],
    ['onTime', tasks.onTimePercent, tasks.onTimeCount, tasks.approvedCount],
  ].map(([key, percent, part, whole]) => ({
    key,
    label: t(`statistics.${key}.label`),
    value: percent === null ? MISSING_VALUE : format.percent(percent),
    counts:
      percent === null
        ? t(`statistics.${key}.none`)
        : t(`statistics.${key}.counts`, { part: format.number(part), whole: format.number(whole) }),
  }));

/** @param {import('../../api/schema').components['schemas']['StatisticsOut']} statistics */
export const buildStatisticsView = (statistics, context) => ({
  rows: { chain: buildChainRows(statistics, context), plan: buildPlanRows(statistics, context) },
  taskRates: buildTaskRates(statistics, context),
});

export const buildPlanOptions = (statistics, format) =>
  statistics?.plans.map(plan => ({
    value: plan.id,
    label: plan.product,
    detail: describePlanScope(plan, format),
    chainName: plan.chainName,
  })) ?? [];

/** Sorts as `sortRows` does, but compares amounts only within units and within each currency. */
export const sortStatisticsRows = (rows, sort) => {
  const sortedRows = sortRows(rows, sort);
  if (!AMOUNT_COLUMNS.includes(sort.sortBy)) return sortedRows;
  const measuredRows = sortedRows.map(row => ({
    ...row,
    measure: row[sort.sortBy] === null ? null : (row.currency ?? ''),
  }));
  return sortRows(measuredRows, { sortBy: 'measure', sortOrder: 'asc' });
};
