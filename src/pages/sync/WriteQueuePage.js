import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { spacing } from '../../globalStyles';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useSyncNow } from '../../hooks/useSyncNow';
import {
  selectFailedWrites,
  selectPendingWrites,
  selectSyncStatus,
} from '../../selectors/writeQueue';
import { WRITE_KINDS } from '../../sync/writeKinds';
import { ActionBar } from '../../widgets/ActionBar';
import { Avatar } from '../../widgets/Avatar';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { EmptyState } from '../../widgets/EmptyState';
import { ListRow } from '../../widgets/ListRow';
import { SectionHeader } from '../../widgets/SectionHeader';
import { Text } from '../../widgets/Text';
import { SYNC_STATUS_APPEARANCES } from '../common/ConnectionStatusButton';
import { FailedWriteActions } from '../common/FailedWriteActions';
import { Page } from '../common/Page';

const SyncSummary = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const status = useSelector(selectSyncStatus);
  const lastSyncedAt = useSelector(state => state.connection.lastSyncedAt);

  return (
    <Card isFlush>
      <ListRow
        leading={<Avatar {...SYNC_STATUS_APPEARANCES[status]} />}
        title={t(`sync.state.${status}`)}
        subtitle={
          lastSyncedAt
            ? t('sync.lastSync', { time: format.timestamp(lastSyncedAt) })
            : t('sync.neverSynced')
        }
      />
    </Card>
  );
};

const WriteCard = ({ write }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, describe } = WRITE_KINDS[write.kind];
  const isFailed = write.status === 'failed';

  return (
    <Card isFlush>
      <ListRow
        leading={<Avatar icon={icon} tone={isFailed ? 'error' : 'neutral'} />}
        style={styles.writeRow}
        {...describe(write, { t, format })}
      >
        <Text variant="caption" color="secondaryText">
          {t('sync.savedAt', { time: format.timestamp(write.createdAt) })}
        </Text>
        {isFailed && <FailedWriteActions write={write} />}
      </ListRow>
    </Card>
  );
};

export const WriteQueuePage = () => {
  const { t } = useTranslation();
  const [syncNow, isSyncing] = useAction(useSyncNow());
  const sections = [
    { key: 'failed', data: useSelector(selectFailedWrites) },
    { key: 'pending', data: useSelector(selectPendingWrites) },
  ].filter(({ data }) => data.length > 0);

  const footer = (
    <ActionBar>
      <Button icon="sync" label={t('sync.syncNow')} isLoading={isSyncing} onPress={syncNow} />
    </ActionBar>
  );

  return (
    <Page title={t('sync.title')} hasConnectionStatus={false} footer={footer}>
      <SectionList
        sections={sections}
        renderItem={({ item }) => <WriteCard write={item} />}
        renderSectionHeader={({ section: { key, data } }) => (
          <SectionHeader title={t(`sync.status.${key}`)}>
            <Text color="secondaryText">{data.length}</Text>
          </SectionHeader>
        )}
        ListHeaderComponent={SyncSummary}
        ListEmptyComponent={
          <EmptyState
            illustration="synced"
            title={t('sync.empty.title')}
            message={t('sync.empty.message')}
          />
        }
        stickySectionHeadersEnabled={false}
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.sm },
  writeRow: { alignItems: 'flex-start' },
});
