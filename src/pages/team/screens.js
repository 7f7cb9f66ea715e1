import { ROUTES } from '../../navigation/routes';
import { AcceptInvitePage } from './AcceptInvitePage';
import { ContactsPage } from './ContactsPage';
import { InviteFormPage } from './InviteFormPage';
import { MemberFormPage } from './MemberFormPage';
import { MemberPage } from './MemberPage';
import { TeamPage } from './TeamPage';

export const ACCEPT_INVITE_SCREEN = { name: ROUTES.ACCEPT_INVITE, component: AcceptInvitePage };

export const TEAM_SCREENS = [
  { name: ROUTES.TEAM, component: TeamPage },
  { name: ROUTES.MEMBER, component: MemberPage },
  { name: ROUTES.MEMBER_FORM, component: MemberFormPage, isForm: true },
  { name: ROUTES.INVITE_FORM, component: InviteFormPage, isForm: true },
  { name: ROUTES.CONTACTS, component: ContactsPage },
  ACCEPT_INVITE_SCREEN,
];
