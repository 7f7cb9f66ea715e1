import { ROUTES } from '../../navigation/routes';
import { EntriesPage } from '../sales/EntriesPage';
import { EntryCorrectionPage } from '../sales/EntryCorrectionPage';
import { EntryFormPage } from '../sales/EntryFormPage';
import { EntryPage } from '../sales/EntryPage';
import { PlanStorePage } from '../sales/PlanStorePage';
import { PlanStoresPage } from '../sales/PlanStoresPage';
import { PlanFormPage } from './PlanFormPage';
import { PlanPage } from './PlanPage';
import { PlansPage } from './PlansPage';

export const PLAN_SCREENS = [
  { name: ROUTES.PLAN, component: PlanPage },
  { name: ROUTES.PLAN_FORM, component: PlanFormPage, isForm: true },
  { name: ROUTES.SCOPED_PLANS, component: PlansPage },
  { name: ROUTES.PLAN_STORES, component: PlanStoresPage },
  { name: ROUTES.PLAN_STORE, component: PlanStorePage },
  { name: ROUTES.ENTRIES, component: EntriesPage },
  { name: ROUTES.ENTRY, component: EntryPage },
  { name: ROUTES.ENTRY_FORM, component: EntryFormPage, isForm: true },
  { name: ROUTES.ENTRY_CORRECTION, component: EntryCorrectionPage, isForm: true },
];
