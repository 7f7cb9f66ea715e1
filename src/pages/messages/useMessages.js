import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { messageApi } from '../../api/messageApi';
import { useMembership } from '../../hooks/useMembership';
import { usePagedList } from '../../hooks/useResource';
import { selectProfile } from '../../selectors/session';
import { selectWritesOfKind } from '../../selectors/writeQueue';

/** Returns the queued message writes of a conversation, newest first. */
export const useQueuedMessages = conversationId => {
  const writes = useSelector(state => selectWritesOfKind(state, 'message'));
  return useMemo(
    () => writes.filter(({ payload }) => payload.conversationId === conversationId).reverse(),
    [writes, conversationId]
  );
};

/**
 * Reads a conversation. `messages` are newest first: the queued ones, each with its `write`, then
 * the server's. `list` is the `usePagedList` result.
 */
export const useMessages = conversationId => {
  const list = usePagedList(messageApi.endpoints.listMessages, conversationId);
  const writes = useQueuedMessages(conversationId);
  const { uid } = useMembership();
  const senderName = useSelector(state => selectProfile(state).name ?? selectProfile(state).email);

  const messages = useMemo(() => {
    const storedIds = new Set(list.items.map(({ id }) => id));
    const queuedMessages = writes
      .filter(({ id }) => !storedIds.has(id))
      .map(write => ({
        ...write.payload,
        id: write.id,
        senderUid: uid,
        senderName,
        sentAt: write.createdAt,
        readBy: [],
        write,
      }));
    return [...queuedMessages, ...list.items];
  }, [list.items, writes, uid, senderName]);

  return { list, messages };
};
