import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { salesApi, useVoidEntryMutation } from '../../api/salesApi';
import { isAccessError } from '../../api/sendRequest';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { useNotify } from '../../hooks/useNotify';
import { useResource } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { ActionBar } from '../../widgets/ActionBar';
import { Banner } from '../../widgets/Banner';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { DetailRow } from '../../widgets/DetailRow';
import { Text } from '../../widgets/Text';
import { Page } from '../common/Page';
import { ResourceContent } from '../common/ScrollContent';
import { EntryHistory } from './EntryHistory';

const EntryDetails = ({ entry }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Text variant="headline" style={entry.isVoided && styles.voided}>
        {format.amount(entry.value, entry)}
      </Text>
      <DetailRow label={t('chains.store.title')} value={entry.storeName} />
      <DetailRow label={t('sales.entry.date')} value={format.date(entry.date, 'weekday')} />
      <DetailRow label={t('sales.entry.author')} value={format.personName(entry.authorName)} />
      <DetailRow label={t('sales.entry.source')} value={t(`sales.entry.sources.${entry.source}`)} />
    </Card>
  );
};

/** Shows the list's copy, `route.params.entry`, until the server's arrives with its history. */
export const EntryPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const { notify } = useNotify();
  const ids = { planId: route.params.entry.planId, entryId: route.params.entry.id };
  const resource = useResource(salesApi.endpoints.getEntry, ids);
  const entry = isAccessError(resource.error) ? undefined : (resource.data ?? route.params.entry);
  const [voidEntry] = useVoidEntryMutation();

  const [confirmAndVoid, isVoiding] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('sales.void.title'),
      message: t('sales.void.message', { amount: format.amount(entry.value, entry) }),
      confirmLabel: t('sales.void.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await voidEntry(ids).unwrap();
    notify(t('sales.void.done'));
  });

  const footer = entry?.canEdit && (
    <ActionBar>
      <Button
        variant="outlined"
        isDestructive
        icon="cancel"
        label={t('sales.void.action')}
        isLoading={isVoiding}
        onPress={confirmAndVoid}
      />
      <Button
        icon="pencil-outline"
        label={t('sales.correct.action')}
        onPress={() => navigation.navigate(ROUTES.ENTRY_CORRECTION, { entry })}
      />
    </ActionBar>
  );

  return (
    <Page
      title={t('sales.entry.title')}
      subtitle={entry?.product}
      resource={resource}
      footer={footer}
    >
      <ResourceContent resource={{ ...resource, data: entry }}>
        {() => (
          <>
            {entry.isVoided && <Banner icon="cancel" message={t('sales.entry.voidedNotice')} />}
            <EntryDetails entry={entry} />
            <EntryHistory resource={resource} />
          </>
        )}
      </ResourceContent>
    </Page>
  );
};

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});
