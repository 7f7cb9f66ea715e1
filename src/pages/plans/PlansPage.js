import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { planApi } from '../../api/planApi';
import { usePermissions } from '../../hooks/useMembership';
import { useChainOptions } from '../../hooks/useOptions';
import { usePagedList } from '../../hooks/useResource';
import { useSearch } from '../../hooks/useSearch';
import { ROUTES } from '../../navigation/routes';
import { ChipBar } from '../../widgets/Chip';
import { EmptyState } from '../../widgets/EmptyState';
import { FloatingButton } from '../../widgets/FloatingButton';
import { OptionChip } from '../../widgets/OptionChip';
import { SearchField } from '../../widgets/SearchField';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { NoPlansState } from './NoPlansState';
import { PlanCard } from './PlanCard';

/** The Plans tab, or with `route.params` `{scope: {chainId} | {storeId}, name}`, their plans. */
export const PlansPage = ({ navigation, route }) => {
  const { scope, name } = route.params ?? {};
  const { t } = useTranslation();
  const { canEditPlans, isSupplierStaff } = usePermissions();
  const { search, searchFieldProps } = useSearch();
  const [status, setStatus] = useState();
  const [chainId, setChainId] = useState();
  const chains = useChainOptions();
  const list = usePagedList(planApi.endpoints.listPlans, { search, status, chainId, ...scope });

  const isFiltered = Boolean(status || chainId);
  const hasNoPlans = list.data?.items.length === 0 && !isFiltered && !search;
  const canCreate = canEditPlans && !scope;
  const statuses = canEditPlans ? ['active', 'draft', 'closed'] : ['active', 'closed'];

  const toolbar = !hasNoPlans && (
    <>
      <SearchField placeholder={t('plans.search')} {...searchFieldProps} />
      <ChipBar>
        <OptionChip
          title={t('plans.status')}
          allLabel={t('plans.allStatuses')}
          options={statuses.map(value => ({ value, label: t(`plans.statuses.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
        {isSupplierStaff && !scope && (
          <OptionChip
            title={t('chains.chain')}
            allLabel={t('plans.allChains')}
            options={chains.options}
            value={chainId}
            onChange={setChainId}
          />
        )}
      </ChipBar>
    </>
  );

  const emptyState = isFiltered ? (
    <EmptyState
      illustration="search"
      title={t('plans.noMatches.title')}
      message={t('plans.noMatches.message')}
      actionLabel={t('plans.noMatches.action')}
      actionIcon="filter-off-outline"
      onAction={() => {
        setStatus(undefined);
        setChainId(undefined);
      }}
    />
  ) : (
    <NoPlansState title={t('plans.empty.title')} />
  );

  return (
    <Page title={t('common.tabs.plans')} subtitle={name} resource={list} toolbar={toolbar}>
      <PagedList
        layout="cards"
        list={list}
        search={search}
        emptyState={emptyState}
        hasFloatingButton={canCreate}
        renderItem={plan => <PlanCard plan={plan} hasChain={!scope} />}
      />
      {canCreate && list.items.length > 0 && (
        <FloatingButton
          label={t('plans.new')}
          onPress={() => navigation.navigate(ROUTES.PLAN_FORM, { chainId })}
        />
      )}
    </Page>
  );
};
