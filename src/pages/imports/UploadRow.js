import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUndoSalesImportMutation } from '../../api/importApi';
import { spacing } from '../../globalStyles';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat, useToday } from '../../hooks/useFormat';
import { useNotify } from '../../hooks/useNotify';
import { getPlanStatus } from '../../utilities/plans';
import { Avatar } from '../../widgets/Avatar';
import { Button } from '../../widgets/Button';
import { ListRow } from '../../widgets/ListRow';
import { StatusChip } from '../../widgets/StatusChip';
import { Text } from '../../widgets/Text';
import { describeCoverage } from './describeCoverage';

const UndoButton = ({ upload: { id, planId, fileName, entryCount, replacedCount } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const { notify } = useNotify();
  const [undoImport, { isLoading }] = useUndoSalesImportMutation();

  const [undoUpload] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('imports.undo.title', { name: fileName }),
      message: t(replacedCount > 0 ? 'imports.undo.restoring' : 'imports.undo.removing', {
        count: entryCount,
        amount: format.number(entryCount),
      }),
      confirmLabel: t('imports.undo.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await undoImport({ id: planId, importId: id }).unwrap();
    notify(t('imports.undo.done'));
  });

  return (
    <Button
      variant="text"
      icon="undo"
      label={t('imports.undo.action')}
      isLoading={isLoading}
      onPress={undoUpload}
      style={styles.undoButton}
    />
  );
};

export const UploadRow = ({ plan, upload }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { actualChange, undoneAt, skippedRowCount: count } = upload;
  const change = `${actualChange < 0 ? '−' : '+'}${format.amount(Math.abs(actualChange), plan)}`;
  const skipped =
    count > 0 && t('imports.history.skipped', { count, amount: format.number(count) });

  return (
    <ListRow
      leading={<Avatar icon="file-table-outline" tone={undoneAt ? 'neutral' : 'success'} />}
      title={upload.fileName}
      subtitle={format.details(...describeCoverage(upload, t, format), skipped)}
      style={styles.row}
    >
      <Text variant="caption" color="secondaryText">
        {format.details(
          format.timestamp(upload.createdAt),
          format.personName(upload.uploadedByName)
        )}
      </Text>
      <View style={styles.result}>
        {undoneAt ? (
          <StatusChip icon="undo" label={t('imports.history.undone')} />
        ) : (
          <Text variant="bodyStrong">{change}</Text>
        )}
        {upload.isLatest && getPlanStatus(plan, today) === 'active' && (
          <UndoButton upload={upload} />
        )}
      </View>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  result: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
  undoButton: { marginVertical: -spacing.md, paddingHorizontal: 0 },
});
