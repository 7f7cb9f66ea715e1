import { PLAN_SCREENS } from '../pages/plans/screens';
import { MESSAGE_SCREENS } from '../pages/messages/screens';
import { CHAIN_SCREENS } from '../pages/chains/screens';
import { IMPORT_SCREENS } from '../pages/imports/screens';
import { DeletionPendingPage } from '../pages/profile/DeletionPendingPage';
import { DELETION_SCREEN, PROFILE_SCREENS } from '../pages/profile/screens';
import { WelcomePage } from '../pages/profile/WelcomePage';
import { CreateOrganisationPage } from '../pages/signIn/CreateOrganisationPage';
import { SignInCodePage } from '../pages/signIn/SignInCodePage';
import { SignInPage } from '../pages/signIn/SignInPage';
import { StatisticsPage } from '../pages/statistics/StatisticsPage';
import { WriteQueuePage } from '../pages/sync/WriteQueuePage';
import { TASK_SCREENS } from '../pages/tasks/screens';
import { ACCEPT_INVITE_SCREEN, TEAM_SCREENS } from '../pages/team/screens';
import { ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

const SIGN_IN_SCREENS = [
  { name: ROUTES.SIGN_IN, component: SignInPage },
  { name: ROUTES.SIGN_IN_CODE, component: SignInCodePage },
];

const CREATE_ORGANISATION_SCREEN = {
  name: ROUTES.CREATE_ORGANISATION,
  component: CreateOrganisationPage,
};

const WRITE_QUEUE_SCREEN = { name: ROUTES.WRITE_QUEUE, component: WriteQueuePage };

const ACCOUNT_SCREENS = [DELETION_SCREEN, WRITE_QUEUE_SCREEN];

const INVITED_SCREENS = [ACCEPT_INVITE_SCREEN, CREATE_ORGANISATION_SCREEN, ...ACCOUNT_SCREENS];

const UNINVITED_SCREENS = [CREATE_ORGANISATION_SCREEN, ACCEPT_INVITE_SCREEN, ...ACCOUNT_SCREENS];

const WELCOME_SCREENS = [{ name: ROUTES.WELCOME, component: WelcomePage }, DELETION_SCREEN];

const DELETION_PENDING_SCREENS = [
  { name: ROUTES.DELETION_PENDING, component: DeletionPendingPage },
];

const WORKSPACE_SCREENS = [
  { name: ROUTES.TABS, component: TabNavigator },
  WRITE_QUEUE_SCREEN,
  { name: ROUTES.STATISTICS, component: StatisticsPage },
  ...CHAIN_SCREENS,
  ...IMPORT_SCREENS,
  ...PLAN_SCREENS,
  ...TASK_SCREENS,
  ...MESSAGE_SCREENS,
  ...TEAM_SCREENS,
  ...PROFILE_SCREENS,
];

/** Returns the screens that `profile` can reach. The first one opens. */
export const getScreens = profile => {
  if (!profile) return SIGN_IN_SCREENS;
  if (profile.deletionRequestedAt) return DELETION_PENDING_SCREENS;
  if (profile.membership) return profile.name ? WORKSPACE_SCREENS : WELCOME_SCREENS;
  return profile.pendingInviteCount > 0 ? INVITED_SCREENS : UNINVITED_SCREENS;
};
