import { useTranslation } from 'react-i18next';

import { useFormat, useToday } from '../../hooks/useFormat';
import { countDaysBetween } from '../../utilities/dates';
import { getPlanStatus, roundEstimate } from '../../utilities/plans';

/** Returns the functions that describe a plan in words. */
export const usePlanText = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  const describePeriod = plan => format.nonBreakingPeriod(plan.startDate, plan.endDate);

  return {
    describePeriod,

    /** "North Line · All stores · 1–31 March" */
    describeScope: plan =>
      format.details(plan.chainName, plan.storeName ?? t('plans.allStores'), describePeriod(plan)),

    /** "13 days left", "Starts in 3 days", "Open until 9 Apr" or "Closed"; nothing for a draft. */
    describeTiming: plan => {
      const status = getPlanStatus(plan, today);
      if (status === 'draft') return null;
      if (status === 'closed') return t('plans.statuses.closed');
      if (today > plan.endDate) {
        return t('plans.timing.openUntil', { date: format.date(plan.closeDate) });
      }
      if (today === plan.endDate) return t('plans.timing.lastDay');
      const hasStarted = today >= plan.startDate;
      const count = countDaysBetween(today, hasStarted ? plan.endDate : plan.startDate);
      return t(hasStarted ? 'plans.timing.daysLeft' : 'plans.timing.startsIn', {
        count,
        amount: format.number(count),
      });
    },

    /** "6,240 of 12,000 units"; for a plan that cannot have sales yet, its target. */
    describeAmounts: plan => {
      const target = format.amount(plan.target, plan);
      return plan.status === 'draft'
        ? t('plans.targetAmount', { target })
        : `${format.value(plan.actual, plan)} ${t('plans.ofTarget', { target })}`;
    },

    /** "728 units behind pace", or the gap to the target once the result is known. */
    describeGap: plan => {
      const isDecided = ['target_reached', 'target_missed'].includes(plan.progressStatus);
      const gap = isDecided
        ? plan.actual - plan.target
        : roundEstimate(plan.varianceFromExpected, plan);
      const direction = ['under', 'level', 'over'][Math.sign(gap) + 1];
      return t(`plans.gap.${isDecided ? 'target' : 'pace'}.${direction}`, {
        amount: format.amount(Math.abs(gap), plan),
      });
    },
  };
};
