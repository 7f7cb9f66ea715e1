import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { receiveProfile } from '../../actions/sessionActions';
import { teamApi, useAcceptInviteMutation } from '../../api/teamApi';
import { useAction } from '../../hooks/useAction';
import { useNotify } from '../../hooks/useNotify';
import { usePagedList } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { selectProfile } from '../../selectors/session';
import { ActionBar } from '../../widgets/ActionBar';
import { Banner } from '../../widgets/Banner';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { AccountMenu } from '../profile/AccountMenu';
import { InviteCard } from './InviteCard';
import { LeaveOrganisationButton } from './LeaveOrganisationButton';
import { UnsentWritesBanner } from './UnsentWritesBanner';

const AcceptButton = ({ invite }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [acceptInvite] = useAcceptInviteMutation();
  const [handleAccept, isAccepting] = useAction(async () =>
    dispatch(receiveProfile(await acceptInvite(invite.id).unwrap()))
  );
  return (
    <Button
      icon="check"
      label={t('team.accept.action')}
      isLoading={isAccepting}
      onPress={handleAccept}
    />
  );
};

/** The invites addressed to the user. A member is told why they cannot accept one. */
export const AcceptInvitePage = ({ navigation }) => {
  const { t } = useTranslation();
  const { notify } = useNotify();
  const { email, membership } = useSelector(selectProfile);
  const invites = usePagedList(teamApi.endpoints.listReceivedInvites);

  const [checkInvites] = useAction(async () => {
    const { data, error } = await invites.refetch();
    if (error) throw error;
    if (data.pages[0].items.length === 0) notify(t('team.accept.stillEmpty'));
  });

  const isBlocked = Boolean(membership) && invites.items.length > 0;
  const canLeave = isBlocked && invites.data.canLeaveOrganisation;

  const notice = isBlocked ? (
    <Banner
      icon="information-outline"
      title={t('team.accept.alreadyMember.title', { organisation: membership.organisation.name })}
      message={t(`team.accept.alreadyMember.${canLeave ? 'canLeave' : 'message'}`)}
    />
  ) : undefined;

  const action = membership ? (
    canLeave && <LeaveOrganisationButton organisation={membership.organisation} />
  ) : (
    <Button
      variant="text"
      label={t('team.accept.createInstead')}
      onPress={() => navigation.navigate(ROUTES.CREATE_ORGANISATION, undefined, { pop: true })}
    />
  );

  return (
    <Page
      title={t('team.accept.title')}
      subtitle={email}
      resource={invites}
      hasConnectionStatus={Boolean(membership)}
      headerActions={!membership && <AccountMenu />}
      toolbar={!membership && <UnsentWritesBanner />}
      footer={action && <ActionBar>{action}</ActionBar>}
    >
      <PagedList
        list={invites}
        layout="cards"
        header={notice}
        emptyState={
          <EmptyState
            illustration="people"
            title={t('team.accept.empty.title')}
            message={t('team.accept.empty.message', { email })}
            actionLabel={t('team.accept.empty.action')}
            actionIcon="refresh"
            onAction={checkInvites}
          />
        }
        renderItem={invite => (
          <InviteCard invite={invite} title={invite.organisationName} icon="domain">
            {!membership && <AcceptButton invite={invite} />}
          </InviteCard>
        )}
      />
    </Page>
  );
};
