import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { ROUTES } from '../../navigation/routes';
import { Avatar } from '../../widgets/Avatar';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { CardNote } from '../../widgets/CardNote';
import { SectionHeader } from '../../widgets/SectionHeader';
import { Text } from '../../widgets/Text';
import { LoadState } from '../common/LoadState';
import { getFailureStyle, MessageContent } from './MessageContent';
import { useMessages } from './useMessages';
import { useReadReceipt } from './useReadReceipt';

const VISIBLE_COMMENT_COUNT = 3;

const Comment = ({ message }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwn = message.senderUid === useMembership().uid;
  const senderName = format.personName(message.senderName);

  return (
    <View style={styles.comment}>
      <Avatar name={senderName} size={36} />
      <View style={[styles.bubble, getFailureStyle(message)]}>
        <MessageContent message={message}>
          <Text variant="caption" color="secondaryText" style={styles.details}>
            {format.details(isOwn ? t('common.you') : senderName, format.timestamp(message.sentAt))}
          </Text>
        </MessageContent>
      </View>
    </View>
  );
};

/** The latest comments on `task`, as a card that leads to its whole conversation. */
export const TaskComments = ({ task: { id, title } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { list, messages } = useMessages(id);
  useReadReceipt(id, messages, VISIBLE_COMMENT_COUNT);

  const comments = messages.slice(0, VISIBLE_COMMENT_COUNT).reverse();
  const openConversation = isReplying =>
    navigation.navigate(ROUTES.CONVERSATION, {
      conversationId: id,
      title,
      isReplying,
      isOpenedFromTask: true,
    });

  return (
    <Card isFlush>
      <SectionHeader
        isInset
        title={t('messages.comments.title')}
        actionLabel={t(comments.length > 0 ? 'messages.comments.reply' : 'messages.comments.add')}
        onAction={() => openConversation(true)}
      />
      {!list.data && <LoadState isCompact resource={list} />}
      {list.data && comments.length === 0 && <CardNote>{t('messages.comments.empty')}</CardNote>}
      {messages.length > comments.length && (
        <Button
          variant="text"
          label={t('messages.comments.showEarlier')}
          onPress={() => openConversation(false)}
        />
      )}
      {comments.length > 0 && (
        <View style={styles.comments}>
          {comments.map(message => (
            <Comment key={message.id} message={message} />
          ))}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  comments: { gap: spacing.sm, paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
  comment: { flexDirection: 'row', gap: spacing.sm },
  bubble: {
    backgroundColor: colors.mutedSurface,
    borderRadius: radius.card,
    flex: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  details: { flexShrink: 1 },
});
