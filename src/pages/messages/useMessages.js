import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { loadEarlierMessages, messageApi } from '../../api/messageApi';
import { useAction } from '../../hooks/useAction';
import { useMembership } from '../../hooks/useMembership';
import { useResource } from '../../hooks/useResource';
import { selectProfile } from '../../selectors/session';
import { selectWritesOfKind } from '../../selectors/writeQueue';

const NO_MESSAGES = [];

/** Returns the queued message writes of a conversation, newest first. */
export const useQueuedMessages = conversationId => {
  const writes = useSelector(state => selectWritesOfKind(state, 'message'));
  return useMemo(
    () => writes.filter(({ payload }) => payload.conversationId === conversationId).reverse(),
    [writes, conversationId]
  );
};

/** Reads the server's messages, in the shape of a `usePagedList` result. */
const useStoredMessages = conversationId => {
  const dispatch = useDispatch();
  const resource = useResource(messageApi.endpoints.listMessages, conversationId);
  const { items = NO_MESSAGES, nextCursor } = resource.data ?? {};
  const [fetchNextPage, isFetchingNextPage] = useAction(
    () => nextCursor && dispatch(loadEarlierMessages(conversationId, nextCursor))
  );

  return {
    ...resource,
    items,
    isFetching: resource.isFetching || isFetchingNextPage,
    hasNextPage: Boolean(nextCursor),
    fetchNextPage,
  };
};

/**
 * Reads a conversation. `messages` are newest first: the queued ones, each with its `write`, then
 * the server's. `list` is the `useStoredMessages` result.
 */
export const useMessages = conversationId => {
  const list = useStoredMessages(conversationId);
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
