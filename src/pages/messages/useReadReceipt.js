import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { useMarkConversationReadMutation } from '../../api/messageApi';
import { useMembership } from '../../hooks/useMembership';
import { selectIsOnline } from '../../selectors/session';

const subscribeToAppState = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

const getIsInForeground = () => AppState.currentState !== 'background';

/**
 * Marks `messages` (newest first) as read while the user can see the page. It waits if one beyond
 * the first `visibleCount` is unread, because a receipt covers every earlier message.
 */
export const useReadReceipt = (conversationId, messages, visibleCount = Infinity) => {
  const { uid } = useMembership();
  const [markRead] = useMarkConversationReadMutation();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToAppState, getIsInForeground);
  const isOnline = useSelector(selectIsOnline);

  const isUnread = ({ senderUid, readBy }) => senderUid !== uid && !readBy.includes(uid);
  const sequence = messages.find(isUnread)?.sequence;
  const hasHiddenUnread = messages.slice(visibleCount).some(isUnread);
  const canSend = isFocused && isInForeground && isOnline && !hasHiddenUnread;

  useEffect(() => {
    if (canSend && sequence) markRead({ id: conversationId, sequence });
  }, [canSend, conversationId, markRead, sequence]);
};
