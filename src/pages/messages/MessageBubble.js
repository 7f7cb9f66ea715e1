import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { Avatar } from '../../widgets/Avatar';
import { Icon } from '../../widgets/Icon';
import { Text } from '../../widgets/Text';
import { getFailureStyle, MessageContent } from './MessageContent';

const AVATAR_SIZE = 32;

const ReadState = ({ isRead }) => {
  const { t } = useTranslation();
  const color = isRead ? 'info' : 'secondaryText';
  return (
    <View style={styles.readState}>
      <Icon name={isRead ? 'check-all' : 'check'} size={16} color={colors[color]} />
      <Text variant="caption" color={color}>
        {t(isRead ? 'messages.read' : 'messages.sent')}
      </Text>
    </View>
  );
};

/**
 * @param {string} [props.day] The day separator above the message.
 * @param {boolean} props.startsGroup Whether the previous message has another sender or day.
 */
export const MessageBubble = memo(({ message, isOwn, day, startsGroup }) => {
  const format = useFormat();
  const senderName = format.personName(message.senderName);
  const hasSender = startsGroup && !isOwn;
  const isDelivered = !message.write || message.write.status === 'sent';

  return (
    <View style={startsGroup ? styles.firstInGroup : styles.laterInGroup}>
      {Boolean(day) && (
        <Text role="heading" variant="captionMedium" color="secondaryText" style={styles.day}>
          {day}
        </Text>
      )}
      <View style={isOwn ? styles.ownRow : styles.row}>
        {!isOwn && (
          <View style={styles.avatar}>
            {hasSender && <Avatar name={senderName} size={AVATAR_SIZE} />}
          </View>
        )}
        <View
          style={[
            styles.bubble,
            isOwn && isDelivered && styles.ownBubble,
            getFailureStyle(message),
          ]}
        >
          {hasSender && (
            <Text variant="captionStrong" color="info" numberOfLines={1}>
              {senderName}
            </Text>
          )}
          <MessageContent message={message}>
            <Text variant="caption" color="secondaryText">
              {format.time(message.sentAt)}
            </Text>
            {isOwn && isDelivered && <ReadState isRead={message.readBy.length > 0} />}
          </MessageContent>
        </View>
      </View>
    </View>
  );
});

MessageBubble.displayName = 'MessageBubble';

const styles = StyleSheet.create({
  firstInGroup: { paddingTop: spacing.md },
  laterInGroup: { paddingTop: spacing.xs },
  day: { paddingBottom: spacing.md, paddingTop: spacing.xs, textAlign: 'center' },
  row: { flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.xl },
  ownRow: { flexDirection: 'row', justifyContent: 'flex-end', paddingLeft: 48 },
  avatar: { width: AVATAR_SIZE },
  bubble: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  ownBubble: { backgroundColor: colors.infoTint, borderColor: colors.illustration },
  readState: { alignItems: 'center', flexDirection: 'row', gap: 2 },
});
