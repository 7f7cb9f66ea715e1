import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { LoadState } from '../common/LoadState';
import { NextPageStatus } from '../common/PagedList';
import { MessageBubble } from './MessageBubble';

// A new message scrolls into view only if the reader is within 80 dp of the latest one.
const VISIBLE_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

/** Shows `messages` (newest first) from the bottom up, and pages `list` in on scroll. */
export const MessageList = ({ ref, list, messages }) => {
  const format = useFormat();
  const { uid } = useMembership();
  const formatDay = message => format.timestampDay(message.sentAt, 'weekday');

  const renderMessage = ({ item: message, index }) => {
    const previous = messages[index + 1];
    const day = formatDay(message);
    const startsDay = !previous || formatDay(previous) !== day;
    return (
      <MessageBubble
        message={message}
        isOwn={message.senderUid === uid}
        day={startsDay ? day : undefined}
        startsGroup={startsDay || previous.senderUid !== message.senderUid}
      />
    );
  };

  return (
    <FlatList
      ref={ref}
      inverted
      testID="message-list"
      data={messages}
      renderItem={renderMessage}
      ListFooterComponent={
        list.data ? <NextPageStatus list={list} /> : <LoadState isCompact resource={list} />
      }
      onEndReached={() => !list.error && list.fetchNextPage()}
      maintainVisibleContentPosition={VISIBLE_POSITION}
      initialNumToRender={15}
      windowSize={7}
      // Android cannot select text in a clipped list.
      removeClippedSubviews={false}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
