import { isPlanRunning } from '../../utilities/plans';
import { FulfilmentBar } from '../../widgets/FulfilmentBar';

export const PlanBar = ({ plan }) => (
  <FulfilmentBar
    percent={plan.fulfilmentPercent}
    status={plan.progressStatus}
    expectedPercent={isPlanRunning(plan) ? plan.expectedPercent : undefined}
  />
);
