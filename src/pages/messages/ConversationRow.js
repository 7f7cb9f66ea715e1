import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMembership } from '../../hooks/useMembership';
import { ROUTES } from '../../navigation/routes';
import { Avatar } from '../../widgets/Avatar';
import { CountBadge } from '../../widgets/CountBadge';
import { Text } from '../../widgets/Text';
import { Touchable } from '../../widgets/Touchable';
import { WriteStatusChip } from '../../widgets/WriteStatusChip';
import { useDraftText } from './useDraftText';
import { useQueuedMessages } from './useMessages';

/** Returns the line under the title: a draft, else a queued message, else the last one sent. */
const usePreview = ({ id, taskId, lastMessage }, write) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { uid } = useMembership();
  const [draftText] = useDraftText(id);
  const describeContent = (text, count) => text || t('messages.attachmentCount', { count });

  if (write) {
    const { text, attachments } = write.payload;
    return `${t('common.you')}: ${describeContent(text, attachments.length)}`;
  }
  if (draftText.trim()) return `${t('messages.draft')}: ${draftText}`;
  if (!lastMessage) return t('messages.noMessages.title');

  const content = describeContent(lastMessage.text, lastMessage.attachmentCount);
  if (lastMessage.senderUid === uid) return `${t('common.you')}: ${content}`;
  return taskId ? `${format.firstName(lastMessage.senderName)}: ${content}` : content;
};

export const ConversationRow = memo(({ conversation }) => {
  const { id, taskId, storeName, chainName, unreadCount, lastMessageAt } = conversation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const writes = useQueuedMessages(id);
  const write = writes.find(({ status }) => status === 'failed') ?? writes[0];
  const preview = usePreview(conversation, write);
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 2 : 1;

  const title = format.personName(conversation.title);
  const context = format.details(storeName, chainName);
  const isUnread = unreadCount > 0;
  const timestamp = write?.createdAt ?? lastMessageAt;
  const time = timestamp && format.timeOrDay(timestamp);
  const label = [
    title,
    context,
    isUnread && t('messages.unreadCount', { count: unreadCount }),
    write && write.status !== 'sent' && t(`sync.status.${write.status}`),
    preview,
    time,
  ];

  const openConversation = () =>
    navigation.navigate(ROUTES.CONVERSATION, { conversationId: id, title: conversation.title });

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={openConversation}
      style={styles.row}
    >
      <Avatar name={title} icon={taskId && 'clipboard-check-outline'} />
      <View style={styles.text}>
        <View style={!isLargeText && styles.line}>
          <Text
            variant={isUnread ? 'bodyStrong' : 'bodyMedium'}
            numberOfLines={lineCount}
            style={!isLargeText && styles.grow}
          >
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {time}
          </Text>
        </View>
        {Boolean(context) && (
          <Text variant="caption" color="secondaryText" numberOfLines={lineCount}>
            {context}
          </Text>
        )}
        <View style={styles.line}>
          <Text
            color={isUnread ? 'text' : 'secondaryText'}
            numberOfLines={lineCount}
            style={styles.grow}
          >
            {preview.replace(/\s+/g, ' ')}
          </Text>
          {!isLargeText && <WriteStatusChip status={write?.status} />}
          <CountBadge count={unreadCount} />
        </View>
        {isLargeText && <WriteStatusChip status={write?.status} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  grow: { flex: 1 },
});
