import { useTranslation } from 'react-i18next';

import { storeApi } from '../../api/storeApi';
import { usePermissions } from '../../hooks/useMembership';
import { useResource } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { Card } from '../../widgets/Card';
import { DetailRow } from '../../widgets/DetailRow';
import { IconButton } from '../../widgets/IconButton';
import { DetailPage } from '../common/DetailPage';
import { StoreTasksCard } from '../tasks/StoreTasksCard';
import { StoreStatusChip } from './StoreRow';
import { PlansCard } from '../plans/PlansCard';
import { EntriesCard } from '../sales/EntriesCard';

const TEXT_FIELDS = ['address', 'city', 'externalCode'];

export const StorePage = ({ navigation, route }) => {
  const { storeId } = route.params;
  const { t } = useTranslation();
  const permissions = usePermissions();
  const resource = useResource(storeApi.endpoints.getStore, storeId);
  const store = resource.data;

  const editButton = permissions.canEditChains && store && (
    <IconButton
      icon="pencil-outline"
      label={t('chains.store.edit')}
      onPress={() => navigation.navigate(ROUTES.STORE_FORM, { store })}
    />
  );

  return (
    <DetailPage
      kindTitle={t('chains.store.title')}
      name={store?.name}
      subtitle={store?.chainName}
      resource={resource}
      headerActions={editButton}
    >
      {() => (
        <>
          <Card>
            <DetailRow label={t('chains.store.status')}>
              <StoreStatusChip status={store.status} />
            </DetailRow>
            {TEXT_FIELDS.filter(field => store[field]).map(field => (
              <DetailRow key={field} label={t(`chains.store.${field}`)} value={store[field]} />
            ))}
          </Card>
          <StoreTasksCard store={store} />
          {permissions.canReadPlans && (
            <>
              <PlansCard scope={{ storeId }} name={store.name} />
              <EntriesCard store={store} />
            </>
          )}
        </>
      )}
    </DetailPage>
  );
};
