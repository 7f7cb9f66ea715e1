import { PLAN_SCREENS } from '../pages/plans/screens';
import { MESSAGE_SCREENS } from '../pages/messages/screens';
import { CHAIN_SCREENS } from '../pages/chains/screens';
import { CreateOrganisationPage } from '../pages/signIn/CreateOrganisationPage';
import { SignInCodePage } from '../pages/signIn/SignInCodePage';
import { SignInPage } from '../pages/signIn/SignInPage';
import { WriteQueuePage } from '../pages/sync/WriteQueuePage';
import { TASK_SCREENS } from '../pages/tasks/screens';
import { ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

const SIGN_IN_SCREENS = [
  { name: ROUTES.SIGN_IN, component: SignInPage },
  { name: ROUTES.SIGN_IN_CODE, component: SignInCodePage },
];

const NO_MEMBERSHIP_SCREENS = [
  { name: ROUTES.CREATE_ORGANISATION, component: CreateOrganisationPage },
];

const WORKSPACE_SCREENS = [
  { name: ROUTES.TABS, component: TabNavigator },
  { name: ROUTES.WRITE_QUEUE, component: WriteQueuePage },
  ...CHAIN_SCREENS,
  ...PLAN_SCREENS,
  ...TASK_SCREENS,
  ...MESSAGE_SCREENS,
];

/** Returns the screens that `profile` can reach. The first one opens. */
export const getScreens = profile => {
  if (!profile) return SIGN_IN_SCREENS;
  return profile.membership ? WORKSPACE_SCREENS : NO_MEMBERSHIP_SCREENS;
};
