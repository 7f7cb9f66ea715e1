import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { enqueueWriteWithFiles } from '../../actions/attachmentActions';
import { colors, fonts, radius, spacing, TOUCH_TARGET_SIZE } from '../../globalStyles';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDraftFiles } from '../../hooks/useDraftFiles';
import { useNotify } from '../../hooks/useNotify';
import { MAX_ATTACHMENT_COUNT } from '../../utilities/attachments';
import { MAX_LENGTHS } from '../../utilities/validation';
import { IconButton } from '../../widgets/IconButton';
import { AttachmentList } from '../attachments/AttachmentList';
import { useDraftText } from './useDraftText';

/** Queues a message with up to five files. `onSend` runs once it is on disk. */
export const Composer = ({ conversationId, title, autoFocus, onSend }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { notify } = useNotify();
  const [text, setText] = useDraftText(conversationId);
  const [isFocused, setIsFocused] = useState(false);
  const { files, isFull, isAdding, addFile, removeFile, clearFiles } = useDraftFiles();
  useDiscardGuard(files.length > 0);

  const latestTextRef = useRef(text);
  useEffect(() => {
    latestTextRef.current = text;
  }, [text]);

  const [attachFile] = useAction(() =>
    isFull ? notify(t('messages.attachmentLimit', { limit: MAX_ATTACHMENT_COUNT })) : addFile()
  );
  const [sendMessage] = useAction(async () => {
    const payload = { conversationId, title, text: text.trim() };
    await dispatch(enqueueWriteWithFiles({ kind: 'message', payload }, files));
    // Keeps what was typed while the message was being saved.
    setText(latestTextRef.current.replace(text, ''));
    clearFiles();
    onSend();
  });
  const canSend = !isAdding && (text.trim() !== '' || files.length > 0);

  return (
    <View style={styles.composer}>
      {files.length > 0 && (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.files}>
          <AttachmentList attachments={files} thumbnailSize={80} onRemove={removeFile} />
        </ScrollView>
      )}
      <View style={styles.row}>
        <IconButton
          icon="paperclip"
          color={colors.secondaryText}
          label={t('messages.attach')}
          disabled={isAdding}
          onPress={attachFile}
        />
        <TextInput
          multiline
          autoFocus={autoFocus}
          aria-label={t('messages.composer')}
          placeholder={t('messages.placeholder')}
          placeholderTextColor={colors.secondaryText}
          value={text}
          onChangeText={setText}
          maxLength={MAX_LENGTHS.longText}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isFocused && styles.focusedInput]}
        />
        <IconButton
          icon="send"
          color={colors.onPrimary}
          label={t('messages.send')}
          disabled={!canSend}
          onPress={sendMessage}
          style={styles.sendButton}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  composer: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  files: { marginLeft: spacing.gutter, marginRight: spacing.md, maxHeight: 176 },
  row: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  input: {
    borderColor: colors.inputOutline,
    borderRadius: radius.control,
    borderWidth: 1,
    color: colors.text,
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: 16,
    maxHeight: 132,
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
  focusedInput: { borderColor: colors.primary },
  sendButton: {
    backgroundColor: colors.primary,
    borderRadius: radius.control,
    marginLeft: spacing.sm,
  },
});
