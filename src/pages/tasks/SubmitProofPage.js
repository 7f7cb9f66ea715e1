import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '../../globalStyles';
import { useAction } from '../../hooks/useAction';
import { useDraftFiles } from '../../hooks/useDraftFiles';
import { useFormat } from '../../hooks/useFormat';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from '../../utilities/attachments';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { Field } from '../../widgets/form/Field';
import { TextField } from '../../widgets/form/TextField';
import { Icon } from '../../widgets/Icon';
import { Text } from '../../widgets/Text';
import { AttachmentList } from '../attachments/AttachmentList';
import { FormPage } from '../common/FormPage';
import { RejectionBanner } from './TaskNotices';
import { useStatusSubmit } from './useStatusSubmit';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-outline', file: 'paperclip' };
// At normal text size three buttons fit a 320 dp screen; larger text wraps them.
const MIN_SOURCE_WIDTH = 88;

const SourceButtons = ({ disabled, onPress }) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.sources}>
      {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
        <Card
          key={source}
          disabled={disabled}
          onPress={() => onPress(source)}
          style={[styles.source, { flexBasis: MIN_SOURCE_WIDTH * fontScale }]}
        >
          <Icon name={icon} size={26} color={colors.primary} />
          <Text variant="captionStrong" color="primary" style={styles.sourceLabel}>
            {t(`tasks.proof.${source}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
};

export const SubmitProofPage = ({ route }) => {
  const { task } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { files, isFull, isAdding, addFile, addPhoto, removeFile } = useDraftFiles();
  const [fileError, setFileError] = useState(null);
  const form = useForm({ defaultValues: { note: '' } });
  const { onSubmit, ...formPageProps } = useStatusSubmit(form, task, 'submitted', files);

  const [addProof] = useAction(async source => {
    setFileError(null);
    await (source === 'file' ? addFile() : addPhoto(source)).catch(setFileError);
  });

  const [openSettings] = useAction(() => Linking.openSettings());

  const submitProof = () => {
    if (isAdding) return;
    if (task.proofRequired && files.length === 0) setFileError({ code: 'proof_required' });
    else onSubmit();
  };

  const getHint = () => {
    if (isAdding) return t('tasks.proof.preparing');
    const limits = { limit: MAX_ATTACHMENT_COUNT, size: format.fileSize(MAX_ATTACHMENT_BYTES) };
    return t(isFull ? 'tasks.proof.full' : 'tasks.proof.limits', limits);
  };
  const filesLabel = t('tasks.proof.files');

  return (
    <FormPage
      {...formPageProps}
      title={t(task.proofRequired ? 'tasks.proof.open' : 'tasks.proof.openOptional')}
      submitLabel={t('tasks.proof.submit')}
      onSubmit={submitProof}
    >
      <RejectionBanner task={task} />
      <Field
        label={task.proofRequired ? filesLabel : t('common.optional', { label: filesLabel })}
        hint={getHint()}
        error={fileError && format.error(fileError)}
      >
        <SourceButtons disabled={isFull || isAdding} onPress={addProof} />
      </Field>
      {fileError?.code === 'permission_denied' && (
        <Button variant="outlined" label={t('tasks.proof.openSettings')} onPress={openSettings} />
      )}
      {files.length > 0 && (
        <Card>
          <AttachmentList attachments={files} onRemove={removeFile} />
        </Card>
      )}
      <TextField
        name="note"
        label={t('common.optional', { label: t('tasks.proof.note') })}
        multiline
      />
    </FormPage>
  );
};

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  source: { alignItems: 'center', flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
  sourceLabel: { textAlign: 'center' },
});
