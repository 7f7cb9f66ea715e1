import { useTranslation } from 'react-i18next';

import { useSearch } from '../../hooks/useSearch';
import { EmptyState } from '../../widgets/EmptyState';
import { SearchField } from '../../widgets/SearchField';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { MemberRow } from './MemberRow';
import { useChainContacts } from './useChainContacts';

/** All the staff of `route.params.chain`. */
export const ContactsPage = ({ route }) => {
  const { chain } = route.params;
  const { t } = useTranslation();
  const { search, searchFieldProps } = useSearch();
  const contacts = useChainContacts(chain.id, search);
  const title = t('team.contacts.title');

  return (
    <Page
      title={title}
      subtitle={chain.name}
      resource={contacts}
      toolbar={<SearchField placeholder={t('team.contacts.search')} {...searchFieldProps} />}
    >
      <PagedList
        list={contacts}
        search={search}
        keyExtractor={({ uid }) => uid}
        emptyState={
          <EmptyState illustration="people" title={title} message={t('team.contacts.empty')} />
        }
        renderItem={contact => <MemberRow member={contact} />}
      />
    </Page>
  );
};
