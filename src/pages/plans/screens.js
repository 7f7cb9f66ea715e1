import { ROUTES } from '../../navigation/routes';
import { PlanPage } from './PlanPage';
import { PlansPage } from './PlansPage';

export const PLAN_SCREENS = [
  { name: ROUTES.PLAN, component: PlanPage },
  { name: ROUTES.SCOPED_PLANS, component: PlansPage },
];
