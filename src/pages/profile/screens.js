import { ROUTES } from '../../navigation/routes';
import { DeletionPage } from './DeletionPage';
import { OrganisationFormPage } from './OrganisationFormPage';
import { ProfileFormPage } from './ProfileFormPage';
import { ProfilePage } from './ProfilePage';

export const DELETION_SCREEN = { name: ROUTES.DELETION, component: DeletionPage, isForm: true };

export const PROFILE_SCREENS = [
  { name: ROUTES.PROFILE, component: ProfilePage },
  { name: ROUTES.PROFILE_FORM, component: ProfileFormPage, isForm: true },
  { name: ROUTES.ORGANISATION_FORM, component: OrganisationFormPage, isForm: true },
  DELETION_SCREEN,
];
