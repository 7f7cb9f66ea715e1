import { useTranslation } from 'react-i18next';

import { chainApi, useUpdateChainMutation } from '../../api/chainApi';
import { storeApi } from '../../api/storeApi';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { usePermissions } from '../../hooks/useMembership';
import { useNotify } from '../../hooks/useNotify';
import { usePagedList, useResource } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { ActionBar } from '../../widgets/ActionBar';
import { Banner } from '../../widgets/Banner';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { OverflowMenu } from '../../widgets/OverflowMenu';
import { SectionHeader } from '../../widgets/SectionHeader';
import { Text } from '../../widgets/Text';
import { DetailPage } from '../common/DetailPage';
import { PreviewCard } from '../common/PreviewCard';
import { ChainContactsCard } from '../team/ChainContactsCard';
import { StoreRow } from './StoreRow';
import { PlansCard } from '../plans/PlansCard';

const useToggleArchived = chain => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { notify } = useNotify();
  const [updateChain] = useUpdateChainMutation();

  const [toggleArchived] = useAction(async () => {
    const archived = !chain.archived;
    const question = {
      title: t('chains.archive.title', { name: chain.name }),
      message: t('chains.archive.message'),
      confirmLabel: t('chains.archive.confirm'),
      isDestructive: true,
    };
    if (archived && !(await confirm(question))) return;
    await updateChain({ id: chain.id, archived }).unwrap();
    notify(t(archived ? 'chains.archive.done' : 'chains.restore.done'));
  });
  return toggleArchived;
};

export const ChainPage = ({ navigation, route }) => {
  const { chainId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const permissions = usePermissions();
  const resource = useResource(chainApi.endpoints.getChain, chainId);
  const stores = usePagedList(storeApi.endpoints.listStores, { chainId });
  const chain = resource.data;
  const toggleArchived = useToggleArchived(chain);
  const canEdit = permissions.canEditChains && Boolean(chain);
  const count = chain?.activeStoreCount;

  const menu = canEdit && (
    <OverflowMenu
      title={chain.name}
      actions={[
        {
          label: t('chains.edit'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate(ROUTES.CHAIN_FORM, { chain }),
        },
        {
          label: t(chain.archived ? 'chains.restore.action' : 'chains.archive.action'),
          icon: chain.archived ? 'archive-arrow-up-outline' : 'archive-outline',
          isDestructive: !chain.archived,
          onPress: toggleArchived,
        },
      ]}
    />
  );

  const footer = canEdit && !chain.archived && (
    <ActionBar>
      <Button
        variant="outlined"
        icon="tray-arrow-up"
        label={t('imports.stores.title')}
        onPress={() => navigation.navigate(ROUTES.STORE_UPLOAD, { chain })}
      />
      <Button
        icon="plus"
        label={t('chains.store.add')}
        onPress={() => navigation.navigate(ROUTES.STORE_FORM, { chainId })}
      />
    </ActionBar>
  );

  return (
    <DetailPage
      kindTitle={t('chains.chain')}
      name={chain?.name}
      subtitle={chain && t('chains.storeCount', { count, amount: format.number(count) })}
      resource={resource}
      headerActions={menu}
      footer={footer}
    >
      {({ archived, contactNote }) => (
        <>
          {archived && (
            <Banner
              icon="archive-outline"
              message={t('chains.archivedNotice')}
              actionLabel={canEdit && t('chains.restore.short')}
              onAction={toggleArchived}
            />
          )}
          <PreviewCard
            title={t('chains.stores')}
            list={stores}
            renderItem={store => <StoreRow store={store} />}
            emptyMessage={t(canEdit ? 'chains.noStores.message' : 'chains.noStores.title')}
            onSeeAll={() => navigation.navigate(ROUTES.STORES, { chain })}
          />
          {permissions.canReadPlans && (
            <PlansCard
              scope={{ chainId }}
              name={chain.name}
              canCreate={permissions.canEditPlans && !archived}
            />
          )}
          <ChainContactsCard chain={chain} />
          {Boolean(contactNote) && (
            <Card>
              <SectionHeader title={t('chains.contactNote')} />
              <Text selectable>{contactNote}</Text>
            </Card>
          )}
        </>
      )}
    </DetailPage>
  );
};
