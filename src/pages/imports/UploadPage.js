import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../globalStyles';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../hooks/useFormat';
import { useNotify } from '../../hooks/useNotify';
import { EmptyState } from '../../widgets/EmptyState';
import { Skeleton } from '../../widgets/Skeleton';
import { Page } from '../common/Page';
import { ScrollContent } from '../common/ScrollContent';
import { ColumnsCard } from './ColumnsCard';
import { FileCard } from './FileCard';
import { QuestionCard } from './QuestionCard';
import { canRetry, UploadFooter } from './UploadFooter';

/** The open questions first, then `children`, then the other choices. */
const PreviewContent = ({ upload, choices, children }) => {
  const { t } = useTranslation();
  const { questions } = upload.preview;
  const isAsked = choice => questions.includes(choice.key);
  const hasColumnQuestion = questions.includes('columns');
  const columnsCard = !questions.includes('sheet') && (
    <ColumnsCard
      choices={choices.filter(choice => !isAsked(choice))}
      isOpen={hasColumnQuestion}
      onChange={upload.setOptions}
    />
  );

  return (
    <View style={[styles.cards, upload.activity && styles.busy]}>
      {choices.filter(isAsked).map(({ key, example, options, applyValue }) => (
        <QuestionCard
          key={key}
          title={t(`imports.questions.${key}.title`, { example })}
          message={t(`imports.questions.${key}.message`)}
          options={options}
          onChange={value => upload.setOptions(applyValue(value))}
        />
      ))}
      {children}
      {columnsCard}
    </View>
  );
};

const PreviewFailure = ({ error }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <EmptyState
      illustration={error.code === 'offline' ? 'offline' : 'error'}
      title={t(canRetry(error) ? 'imports.failure.notSent' : 'imports.failure.refused')}
      message={format.error(error)}
    />
  );
};

/**
 * The steps that both uploads share: pick a file, check its preview, confirm.
 *
 * @param {import('./useUpload').Upload} props.upload
 * @param {import('./choices').Choice[]} [props.choices]
 * @param {string[]} [props.fileDetails] What the file covers, such as its period.
 * @param {object} [props.commitFields] Form fields that only the commit needs.
 * @param {(result: object) => string} props.describeResult The confirmation of a commit.
 */
export const UploadPage = ({
  title,
  subtitle,
  upload,
  intro,
  choices,
  fileDetails,
  hasChanges,
  commitFields,
  describeResult,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notify } = useNotify();
  const { file, preview, previewError, options } = upload;
  const markSaved = useDiscardGuard(hasChanges !== false && Object.keys(options).length > 0);

  // A change made at the bottom of the page shows its questions and its effect at the top.
  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0 });
  }, [preview]);

  const [commit] = useAction(async () => {
    // The button's label names the skipped rows, so pressing it is the user's consent.
    const skipInvalidRows = preview.rows.skippedCount > 0;
    const result = await upload.commit({ ...commitFields, skipInvalidRows });
    if (!result) return;
    notify(describeResult(result));
    markSaved();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Page
      isForm
      title={preview ? t('imports.check') : title}
      subtitle={subtitle}
      offlineMessage={t('imports.offline')}
      footer={<UploadFooter upload={upload} hasChanges={hasChanges} onCommit={commit} />}
    >
      <ScrollContent ref={scrollRef}>
        {file ? <FileCard upload={upload} details={fileDetails} /> : intro}
        {file && !preview && !previewError && <Skeleton shape="detail" />}
        {!preview && previewError && <PreviewFailure error={previewError} />}
        {preview && (
          <PreviewContent upload={upload} choices={choices}>
            {children}
          </PreviewContent>
        )}
      </ScrollContent>
    </Page>
  );
};

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  busy: { opacity: 0.6, pointerEvents: 'none' },
});
