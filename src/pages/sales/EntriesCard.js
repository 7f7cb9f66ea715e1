import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../navigation/routes';
import { Card } from '../../widgets/Card';
import { SectionHeader } from '../../widgets/SectionHeader';
import { PreviewCard } from '../common/PreviewCard';
import { EntryRow } from './EntryRow';
import { useEntries } from './useEntries';
import { filterByWriteStatus, useQueuedEntries } from './useQueuedEntries';

const MAX_FAILED_ROW_COUNT = 10;

export const getTitleField = ({ planId, store }) => {
  if (!planId) return 'product';
  return store ? 'date' : 'store';
};

/** The latest entries of a plan, of a `store` (`{id, name}`), or of a store in a plan. */
export const EntriesCard = ({ planId, store, hasFailedEntries = true }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { list, items } = useEntries({ planId, storeId: store?.id });

  return (
    <PreviewCard
      title={t('sales.entries.title')}
      list={list}
      skeleton="figureRows"
      items={items.filter(({ write }) => hasFailedEntries || write?.status !== 'failed')}
      renderItem={entry => <EntryRow entry={entry} titleField={getTitleField({ planId, store })} />}
      emptyMessage={t('sales.entries.none')}
      onSeeAll={() => navigation.navigate(ROUTES.ENTRIES, { planId, store })}
    />
  );
};

/** The plan's refused entries, with their reason, Retry and Discard. Sync status lists them all. */
export const FailedEntriesCard = ({ planId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = filterByWriteStatus(useQueuedEntries({ planId }), 'failed');

  return (
    entries.length > 0 && (
      <Card isFlush>
        <SectionHeader
          isInset
          title={t('sales.entries.failedTitle')}
          actionLabel={entries.length > MAX_FAILED_ROW_COUNT && t('common.seeAll')}
          onAction={() => navigation.navigate(ROUTES.WRITE_QUEUE)}
        />
        {entries.slice(0, MAX_FAILED_ROW_COUNT).map(entry => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </Card>
    )
  );
};
