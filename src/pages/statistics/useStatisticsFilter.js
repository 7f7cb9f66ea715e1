import { useState } from 'react';

import { useToday } from '../../hooks/useFormat';
import { getPeriod } from '../../utilities/dates';
import { findPeriodError } from '../../utilities/plans';

// Each shortcut's arguments to `getPeriod`.
const PERIOD_SHORTCUTS = {
  thisMonth: ['month', 0],
  lastMonth: ['month', -1],
  thisQuarter: ['quarter', 0],
  thisYear: ['year', 0],
};

export const DEFAULT_PERIOD = 'thisMonth';
export const CUSTOM_PERIOD = 'custom';
export const PERIOD_KEYS = [...Object.keys(PERIOD_SHORTCUTS), CUSTOM_PERIOD];

/** Holds the period, chain and plan. A chosen chain or plan is kept as its picker option. */
export const useStatisticsFilter = () => {
  const today = useToday();
  const [periodKey, setPeriodKey] = useState(DEFAULT_PERIOD);
  const [customPeriod, setCustomPeriod] = useState();
  const [chain, setChain] = useState();
  const [plan, setPlan] = useState();
  const period =
    periodKey === CUSTOM_PERIOD ? customPeriod : getPeriod(today, ...PERIOD_SHORTCUTS[periodKey]);

  return {
    periodKey,
    period,
    chain,
    plan,
    selectPeriod: (key = DEFAULT_PERIOD) => {
      setCustomPeriod(period);
      setPeriodKey(key);
    },
    /** Sets `startDate` or `endDate`. The other follows if the period would be reversed or too long. */
    selectDate: (name, date) => {
      const nextPeriod = { ...period, [name]: date };
      setCustomPeriod(
        findPeriodError(nextPeriod) ? { startDate: date, endDate: date } : nextPeriod
      );
    },
    selectChain: option => {
      setChain(option);
      setPlan(undefined);
    },
    selectPlan: setPlan,
  };
};
