import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../globalStyles';
import { Text } from '../../widgets/Text';
import { WriteStatusChip } from '../../widgets/WriteStatusChip';
import { AttachmentList } from '../attachments/AttachmentList';
import { UploadProgress } from '../attachments/UploadProgress';
import { FailedWriteActions } from '../common/FailedWriteActions';

const SINGLE_PHOTO_SIZE = 180;

const FAILED_BUBBLE_STYLE = {
  backgroundColor: colors.surface,
  borderColor: colors.error,
  borderWidth: 1,
};

/** Outlines a refused message. Its Retry button has too little contrast on a tint. */
export const getFailureStyle = ({ write }) => write?.status === 'failed' && FAILED_BUBBLE_STYLE;

/** A message's attachments and text. `children` go in its last line, beside the queue's badge. */
export const MessageContent = ({ message: { attachments, text, write }, children }) => (
  <>
    <AttachmentList
      attachments={attachments}
      thumbnailSize={attachments.length === 1 ? SINGLE_PHOTO_SIZE : undefined}
    />
    {Boolean(text) && <Text selectable>{text}</Text>}
    {write && <UploadProgress writeId={write.id} />}
    <View style={styles.footer}>
      {children}
      <WriteStatusChip status={write?.status} />
    </View>
    {write?.status === 'failed' && <FailedWriteActions write={write} />}
  </>
);

const styles = StyleSheet.create({
  footer: { alignItems: 'center', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
