import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { planApi } from '../../api/planApi';
import { useFormat, useToday } from '../../hooks/useFormat';
import { useStoreOptions } from '../../hooks/useOptions';
import { useResource } from '../../hooks/useResource';
import { clampDate, getPlanStatus } from '../../utilities/plans';
import { ActionBar } from '../../widgets/ActionBar';
import { Chip, ChipBar } from '../../widgets/Chip';
import { DateChip } from '../../widgets/DateChip';
import { EmptyState } from '../../widgets/EmptyState';
import { OptionChip } from '../../widgets/OptionChip';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { AddEntryButton } from './AddEntryButton';
import { getTitleField } from './EntriesCard';
import { EntryRow } from './EntryRow';
import { useEntries } from './useEntries';

/** `route.params` has `planId` or `store` (`{id, name}`) or both, and optionally a `period`. */
export const EntriesPage = ({ route }) => {
  const { planId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [store, setStore] = useState(route.params.store);
  const [period, setPeriod] = useState(route.params.period);
  const [includeVoided, setIncludeVoided] = useState();
  const plan = useResource(planApi.endpoints.getPlan, planId ?? skipToken).data;
  const canChooseStore = Boolean(plan) && !plan.storeId;
  const { options } = useStoreOptions(canChooseStore && plan.chainId);
  const { list, items } = useEntries({ planId, storeId: store?.id, ...period, includeVoided });
  const isFiltered = Boolean(period || (planId && store));
  const selectedDay = period?.startDate === period?.endDate ? period?.startDate : undefined;

  const selectStore = id =>
    setStore(id && { id, name: options.find(({ value }) => value === id).label });

  const toolbar = (
    <ChipBar>
      {canChooseStore && (
        <OptionChip
          title={t('chains.store.title')}
          allLabel={t('plans.allStores')}
          fallbackLabel={store?.name}
          options={options}
          value={store?.id}
          onChange={selectStore}
        />
      )}
      <DateChip
        title={t('sales.entries.pickDate')}
        emptyLabel={t('sales.entries.anyDate')}
        initialDate={plan ? clampDate(today, plan) : today}
        period={period}
        onChange={setPeriod}
      />
      <Chip
        label={t('sales.entries.includeVoided')}
        isSelected={Boolean(includeVoided)}
        onPress={() => setIncludeVoided(includeVoided ? undefined : true)}
      />
    </ChipBar>
  );

  const footer = plan && getPlanStatus(plan, today) === 'active' && (
    <ActionBar>
      <AddEntryButton planId={planId} store={store} date={selectedDay} />
    </ActionBar>
  );

  return (
    <Page
      title={t('sales.entries.title')}
      subtitle={planId ? format.details(plan?.product, plan?.chainName) : store.name}
      resource={list}
      toolbar={toolbar}
      footer={footer}
    >
      <PagedList
        list={list}
        skeleton="figureCard"
        items={items}
        renderItem={entry => (
          <EntryRow entry={entry} titleField={getTitleField({ planId, store })} />
        )}
        emptyState={
          <EmptyState
            illustration={isFiltered ? 'search' : 'plans'}
            title={t('sales.entries.empty.title')}
            message={t(`sales.entries.empty.${isFiltered ? 'filteredMessage' : 'message'}`)}
          />
        }
      />
    </Page>
  );
};
