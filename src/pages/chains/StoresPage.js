import { useTranslation } from 'react-i18next';

import { storeApi } from '../../api/storeApi';
import { usePagedList } from '../../hooks/useResource';
import { useSearch } from '../../hooks/useSearch';
import { EmptyState } from '../../widgets/EmptyState';
import { SearchField } from '../../widgets/SearchField';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { StoreRow } from './StoreRow';

export const StoresPage = ({ route }) => {
  const { chain } = route.params;
  const { t } = useTranslation();
  const { search, searchFieldProps } = useSearch();
  const list = usePagedList(storeApi.endpoints.listStores, { chainId: chain.id, search });

  return (
    <Page
      title={t('chains.stores')}
      subtitle={chain.name}
      resource={list}
      toolbar={<SearchField placeholder={t('chains.store.search')} {...searchFieldProps} />}
    >
      <PagedList
        list={list}
        search={search}
        renderItem={store => <StoreRow store={store} />}
        emptyState={
          <EmptyState
            illustration="chains"
            title={t('chains.noStores.title')}
            message={t('chains.noStores.message')}
          />
        }
      />
    </Page>
  );
};
