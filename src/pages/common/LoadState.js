import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isAccessError } from '../../api/sendRequest';
import { spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { ListRow } from '../../widgets/ListRow';
import { Skeleton } from '../../widgets/Skeleton';

const getErrorKind = error => {
  if (isAccessError(error)) return 'locked';
  return error.code === 'offline' ? 'offline' : 'error';
};

/**
 * What to show while `resource` has no data: a skeleton, or why it failed with Retry.
 * `isCompact` suits a flush card or a sheet.
 */
export const LoadState = ({ resource, skeleton, isCompact = false }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { error, isFetching, refetch } = resource;
  if (!error || isFetching)
    return <Skeleton shape={skeleton ?? (isCompact ? 'cardRows' : 'rows')} />;

  const kind = getErrorKind(error);
  const title = t(`common.loadFailure.${kind}.title`);
  const message = kind === 'error' ? format.error(error) : t(`common.loadFailure.${kind}.message`);
  const retryLabel = kind !== 'locked' && t('common.retry');

  return isCompact ? (
    <ListRow title={title} subtitle={message}>
      {retryLabel && (
        <Button variant="text" label={retryLabel} onPress={refetch} style={styles.retry} />
      )}
    </ListRow>
  ) : (
    <EmptyState
      illustration={kind}
      title={title}
      message={message}
      actionLabel={retryLabel}
      actionIcon="refresh"
      onAction={refetch}
    />
  );
};

const styles = StyleSheet.create({
  retry: { alignSelf: 'flex-start', marginBottom: -spacing.sm, marginLeft: -spacing.md },
});
