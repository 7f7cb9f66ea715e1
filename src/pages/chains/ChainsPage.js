import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { chainApi } from '../../api/chainApi';
import { useFormat } from '../../hooks/useFormat';
import { usePermissions } from '../../hooks/useMembership';
import { usePagedList } from '../../hooks/useResource';
import { useSearch } from '../../hooks/useSearch';
import { ROUTES } from '../../navigation/routes';
import { Avatar } from '../../widgets/Avatar';
import { Chip, ChipBar } from '../../widgets/Chip';
import { EmptyState } from '../../widgets/EmptyState';
import { FloatingButton } from '../../widgets/FloatingButton';
import { ListRow } from '../../widgets/ListRow';
import { SearchField } from '../../widgets/SearchField';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';

export const ChainsPage = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { canEditChains, isSupplierStaff } = usePermissions();
  const { search, searchFieldProps } = useSearch();
  const [archived, setArchived] = useState(false);
  const currentChains = usePagedList(chainApi.endpoints.listChains, { search });
  const archivedChains = usePagedList(chainApi.endpoints.listChains, { search, archived: true });

  const list = archived ? archivedChains : currentChains;
  const hasArchivedChains = archived || archivedChains.items.length > 0;
  const canSearch = isSupplierStaff && Boolean(search || list.items.length > 0 || !list.data);
  const addChain = () => navigation.navigate(ROUTES.CHAIN_FORM);

  const toolbar = (
    <>
      {canSearch && <SearchField placeholder={t('chains.search')} {...searchFieldProps} />}
      {hasArchivedChains && (
        <ChipBar>
          <Chip
            label={t('chains.current')}
            isSelected={!archived}
            onPress={() => setArchived(false)}
          />
          <Chip
            label={t('chains.archivedFilter')}
            isSelected={archived}
            onPress={() => setArchived(true)}
          />
        </ChipBar>
      )}
    </>
  );

  const renderEmptyState = () => {
    const key = archived ? 'noArchived' : 'noCurrent';
    return hasArchivedChains ? (
      <EmptyState
        illustration="chains"
        title={t(`chains.${key}.title`)}
        message={t(`chains.${key}.message`)}
        actionLabel={canEditChains && !archived && t('chains.add')}
        onAction={addChain}
      />
    ) : (
      <EmptyState
        illustration="chains"
        title={t('chains.empty.title')}
        message={t(canEditChains ? 'chains.empty.message' : 'chains.empty.readerMessage')}
        actionLabel={canEditChains && t('chains.empty.action')}
        onAction={addChain}
      />
    );
  };

  return (
    <Page title={t('common.tabs.chains')} resource={list} toolbar={toolbar}>
      <PagedList
        list={list}
        search={search}
        emptyState={renderEmptyState()}
        hasFloatingButton={canEditChains}
        renderItem={({ id, name, activeStoreCount: count }) => (
          <ListRow
            leading={<Avatar name={name} tone={archived ? 'neutral' : 'info'} />}
            title={name}
            subtitle={t('chains.storeCount', { count, amount: format.number(count) })}
            onPress={() => navigation.navigate(ROUTES.CHAIN, { chainId: id })}
          />
        )}
      />
      {canEditChains && list.items.length > 0 && (
        <FloatingButton label={t('chains.add')} onPress={addChain} />
      )}
    </Page>
  );
};
