import { useTranslation } from 'react-i18next';

import { teamApi } from '../../api/teamApi';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { usePagedList } from '../../hooks/useResource';
import { useSearch } from '../../hooks/useSearch';
import { ROUTES } from '../../navigation/routes';
import { ActionBar } from '../../widgets/ActionBar';
import { Button } from '../../widgets/Button';
import { Chip, ChipBar } from '../../widgets/Chip';
import { EmptyState } from '../../widgets/EmptyState';
import { SearchField } from '../../widgets/SearchField';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { MemberRow } from './MemberRow';
import { SentInviteCard } from './SentInviteCard';

const formatCount = ({ items, hasNextPage }) =>
  items.length === 0 ? '' : ` ${items.length}${hasNextPage ? '+' : ''}`;

/** Shows the members, or the pending invites if `route.params.showsInvites`. */
export const TeamPage = ({ navigation, route }) => {
  const showsInvites = route.params?.showsInvites ?? false;
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const { canInvite } = usePermissions();
  const { search, searchFieldProps } = useSearch();
  const members = usePagedList(teamApi.endpoints.listMembers, { search });
  const invites = usePagedList(teamApi.endpoints.listInvites, { search });

  const toolbar = (
    <>
      <SearchField placeholder={t('team.search')} {...searchFieldProps} />
      <ChipBar>
        <Chip
          label={`${t('team.members')}${formatCount(members)}`}
          isSelected={!showsInvites}
          onPress={() => navigation.setParams({ showsInvites: false })}
        />
        <Chip
          label={`${t('team.invites')}${formatCount(invites)}`}
          isSelected={showsInvites}
          onPress={() => navigation.setParams({ showsInvites: true })}
        />
      </ChipBar>
    </>
  );

  const footer = canInvite && (
    <ActionBar>
      <Button
        icon="account-plus-outline"
        label={t('team.invite.action')}
        onPress={() => navigation.navigate(ROUTES.INVITE_FORM)}
      />
    </ActionBar>
  );

  const noInvites = (
    <EmptyState
      illustration="people"
      title={t('team.noInvites.title')}
      message={t(canInvite ? 'team.noInvites.message' : 'team.noInvites.readerMessage')}
    />
  );

  return (
    <Page
      title={t('team.title')}
      resource={showsInvites ? invites : members}
      toolbar={toolbar}
      footer={footer}
    >
      {showsInvites ? (
        <PagedList
          key="invites"
          list={invites}
          layout="cards"
          search={search}
          emptyState={noInvites}
          renderItem={invite => <SentInviteCard invite={invite} />}
        />
      ) : (
        <PagedList
          key="members"
          list={members}
          search={search}
          keyExtractor={({ uid }) => uid}
          getSectionTitle={({ chainName }) => chainName ?? organisation.name}
          renderItem={member => <MemberRow member={member} />}
        />
      )}
    </Page>
  );
};
