import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { discardWrites, retryWrite } from '../../actions/writeQueueActions';
import { spacing } from '../../globalStyles';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../../widgets/Button';
import { Text } from '../../widgets/Text';

/** Why the server refused `write`, with Retry and Discard. */
export const FailedWriteActions = ({ write }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const confirm = useConfirm();

  const [retry] = useAction(() => dispatch(retryWrite(write)));
  const [discard] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('sync.discard.title'),
      message: t('sync.discard.message'),
      confirmLabel: t('sync.discard.action'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(discardWrites([write]));
  });

  return (
    <View>
      <Text variant="caption" color="error">
        {format.error(write.error)}
      </Text>
      <View style={styles.actions}>
        <Button variant="text" label={t('common.retry')} onPress={retry} />
        <Button variant="text" isDestructive label={t('sync.discard.action')} onPress={discard} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: -spacing.sm,
    marginLeft: -spacing.md,
  },
});
