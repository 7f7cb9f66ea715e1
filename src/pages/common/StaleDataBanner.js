import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../../hooks/useFormat';
import { selectIsOnline } from '../../selectors/session';
import { Banner } from '../../widgets/Banner';

/** Says when `resource` was fetched, while the app is offline or its refresh has failed. */
export const StaleDataBanner = ({ resource, offlineMessage }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useSelector(selectIsOnline);

  if (offlineMessage && !isOnline) {
    return <Banner isFullWidth tone="warning" message={offlineMessage} />;
  }
  if (resource?.data === undefined) return null;

  const time = format.timestamp(resource.fetchedAt);
  if (!isOnline) {
    return <Banner isFullWidth tone="warning" message={t('sync.offlineData', { time })} />;
  }
  return (
    Boolean(resource.error) && (
      <Banner
        isFullWidth
        tone="warning"
        message={t('sync.staleData', { time })}
        actionLabel={t('common.retry')}
        onAction={resource.refetch}
      />
    )
  );
};
