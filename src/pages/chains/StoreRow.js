import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { ROUTES } from '../../navigation/routes';
import { Avatar } from '../../widgets/Avatar';
import { ListRow } from '../../widgets/ListRow';
import { StatusChip } from '../../widgets/StatusChip';

const STATUS_APPEARANCES = {
  active: { icon: 'check-circle', tone: 'success' },
  closed: { icon: 'store-off-outline', tone: 'neutral' },
};

export const StoreStatusChip = ({ status }) => {
  const { t } = useTranslation();
  return (
    <StatusChip label={t(`chains.store.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />
  );
};

export const StoreRow = memo(({ store }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const isClosed = store.status === 'closed';

  return (
    <ListRow
      leading={<Avatar icon="store-outline" tone={isClosed ? 'neutral' : 'info'} />}
      title={store.name}
      subtitle={format.details(store.city, store.externalCode)}
      onPress={() => navigation.navigate(ROUTES.STORE, { storeId: store.id })}
    >
      {isClosed && <StoreStatusChip status={store.status} />}
    </ListRow>
  );
});
