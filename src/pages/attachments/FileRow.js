import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { shareAttachment } from '../../actions/attachmentActions';
import { radius, spacing, tones, TOUCH_TARGET_SIZE } from '../../globalStyles';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { Icon } from '../../widgets/Icon';
import { IconButton } from '../../widgets/IconButton';
import { Text } from '../../widgets/Text';
import { Touchable } from '../../widgets/Touchable';

const APPEARANCES = [
  { pattern: /\.pdf$/i, icon: 'file-pdf-box', tone: 'error' },
  { pattern: /\.(xlsx|csv)$/i, icon: 'file-table', tone: 'success' },
  { pattern: /./, icon: 'file-document', tone: 'info' },
];

/** A file that opens in the share sheet. It shows its own error, since a sheet hides the snackbar. */
export const FileRow = ({ file, onRemove }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const [error, setError] = useState();
  const [openFile, isOpening] = useAction(() => {
    setError(undefined);
    return dispatch(shareAttachment(file)).catch(setError);
  });
  const { icon, tone } = APPEARANCES.find(({ pattern }) => pattern.test(file.name));
  const { color, backgroundColor } = tones[tone];

  return (
    <View style={styles.row}>
      <Touchable aria-busy={isOpening} onPress={openFile} style={styles.target}>
        <View style={[styles.tile, { backgroundColor }]}>
          {isOpening ? (
            <ActivityIndicator aria-hidden color={color} />
          ) : (
            <Icon name={icon} size={24} color={color} />
          )}
        </View>
        <View style={styles.text}>
          <Text variant="bodyMedium" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {format.fileSize(file.sizeBytes)}
          </Text>
          {error && (
            <Text role="alert" aria-live="polite" variant="caption" color="error">
              {format.error(error)}
            </Text>
          )}
        </View>
        {!onRemove && <Icon name="chevron-right" />}
      </Touchable>
      {onRemove && (
        <IconButton
          icon="close"
          label={t('attachments.remove', { name: file.name })}
          onPress={() => onRemove(file)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  target: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
  },
  tile: {
    alignItems: 'center',
    borderRadius: radius.control,
    height: 44,
    justifyContent: 'center',
    width: 44,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
