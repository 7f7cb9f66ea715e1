import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radius, spacing, TOUCH_TARGET_SIZE } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { ActionBar } from '../../widgets/ActionBar';
import { Banner } from '../../widgets/Banner';
import { Button } from '../../widgets/Button';
import { Instruction } from '../../widgets/Instruction';
import { Text } from '../../widgets/Text';

/** A lost connection or a busy server, as opposed to a refusal of the file. */
export const canRetry = error => error.status === 0 || error.status >= 500;

const TransferStatus = ({ activity, progress }) => {
  const { t } = useTranslation();
  const percent = Math.floor(progress * 100);
  const label = t(percent < 100 ? 'imports.status.sending' : `imports.status.${activity}`, {
    percent,
  });
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.status}>
      <View style={styles.statusLine}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="bodyMedium" style={styles.statusText}>
          {label}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
};

const MainAction = ({ upload, hasChanges, onCommit }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { file, preview, previewError, activity, options } = upload;

  if (activity) return <TransferStatus activity={activity} progress={upload.progress} />;
  if (!file) {
    return (
      <Button icon="file-upload-outline" label={t('imports.choose')} onPress={upload.pickFile} />
    );
  }
  if (previewError && canRetry(previewError)) {
    return (
      <Button icon="refresh" label={t('common.retry')} onPress={() => upload.setOptions(options)} />
    );
  }
  if (previewError || preview?.rows?.acceptedCount === 0) {
    return <Button label={t('imports.chooseOther')} onPress={upload.pickFile} />;
  }
  if (!preview?.rows || hasChanges === undefined) {
    return <Instruction>{t('imports.answerFirst')}</Instruction>;
  }
  if (!hasChanges) return <Button label={t('common.done')} onPress={() => navigation.goBack()} />;

  const { acceptedCount: count, skippedCount } = preview.rows;
  const label = t(skippedCount > 0 ? 'imports.commitSkipping' : 'imports.commit', {
    count,
    amount: format.number(count),
    skipped: format.number(skippedCount),
  });
  return <Button label={label} onPress={onCommit} />;
};

/**
 * The upload's next step, or its progress.
 * @param {boolean} [props.hasChanges] Whether a commit would change anything; undefined if unknown.
 */
export const UploadFooter = ({ upload, hasChanges, onCommit }) => {
  const format = useFormat();
  // With no preview, the page itself shows the error.
  const error = upload.preview && (upload.previewError ?? upload.commitError);
  return (
    <>
      {error && (
        <Banner isFullWidth tone="error" icon="alert-circle" message={format.error(error)} />
      )}
      <ActionBar>
        <MainAction upload={upload} hasChanges={hasChanges} onCommit={onCommit} />
      </ActionBar>
    </>
  );
};

const styles = StyleSheet.create({
  status: { gap: spacing.sm, justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  statusLine: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  statusText: { flex: 1 },
  track: { backgroundColor: colors.mutedSurface, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { backgroundColor: colors.chartSeries, height: 6 },
});
