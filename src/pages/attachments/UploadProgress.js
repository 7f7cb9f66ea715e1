import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { colors, radius, spacing } from '../../globalStyles';
import { selectUploadProgress } from '../../selectors/writeQueue';
import { Text } from '../../widgets/Text';

/** Shown while the files of the queued write `writeId` are uploading. */
export const UploadProgress = ({ writeId }) => {
  const { t } = useTranslation();
  const fraction = useSelector(state => selectUploadProgress(state, writeId));
  if (fraction === null) return null;

  const percent = Math.round(fraction * 100);
  const label = t('attachments.uploading', { percent });
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.progress}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  track: { backgroundColor: colors.border, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { backgroundColor: colors.chartSeries, height: 4 },
});
