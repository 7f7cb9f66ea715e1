import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { contactApi } from '../../api/contactApi';
import { colors } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { usePermissions } from '../../hooks/useMembership';
import { usePagedList } from '../../hooks/useResource';
import { useSearch } from '../../hooks/useSearch';
import { ROUTES } from '../../navigation/routes';
import { Avatar } from '../../widgets/Avatar';
import { EmptyState } from '../../widgets/EmptyState';
import { ListRow } from '../../widgets/ListRow';
import { SearchField } from '../../widgets/SearchField';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { useDirectConversation } from './useDirectConversation';

export const NewConversationPage = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { canInvite } = usePermissions();
  const { search, searchFieldProps } = useSearch();
  const list = usePagedList(contactApi.endpoints.listContacts, { search, excludeSelf: true });
  const [openConversation, openingUid] = useDirectConversation('replace');

  return (
    <Page
      isForm
      title={t('messages.new')}
      resource={list}
      offlineMessage={t('messages.offlineNew')}
      toolbar={<SearchField placeholder={t('messages.searchPeople')} {...searchFieldProps} />}
    >
      <PagedList
        list={list}
        search={search}
        keyExtractor={({ uid }) => uid}
        emptyState={
          <EmptyState
            illustration="people"
            title={t('messages.noContacts.title')}
            message={t('messages.noContacts.message')}
            actionLabel={canInvite && t('team.invite.action')}
            onAction={() => navigation.navigate(ROUTES.INVITE_FORM)}
          />
        }
        renderItem={({ uid, name, role, chainName }) => (
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            subtitle={format.details(t(`common.roles.${role}`), chainName)}
            trailing={
              openingUid === uid && <ActivityIndicator aria-hidden color={colors.primary} />
            }
            hasChevron={false}
            onPress={() => openConversation(uid)}
          />
        )}
      />
    </Page>
  );
};
