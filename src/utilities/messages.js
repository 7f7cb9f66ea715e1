/** @typedef {import('../api/schema').components['schemas']['Page_MessageOut_']} MessagePage */

/** Whoever has read a later message has also read `message`. */
const addReaders = (message, readerUids) => ({
  ...message,
  readBy: [...new Set([...message.readBy, ...readerUids])].filter(uid => uid !== message.senderUid),
});

/**
 * Returns the `latest` page followed by the `loaded` messages that are earlier than it. They are
 * dropped if messages are missing between the two. Both are newest first.
 *
 * @param {MessagePage} loaded
 * @param {MessagePage} latest
 */
export const mergeLatestMessages = (loaded, latest) => {
  const oldestSequence = latest.items.at(-1)?.sequence;
  const startIndex = loaded.items.findIndex(({ sequence }) => sequence === oldestSequence - 1);
  if (startIndex === -1) return latest;

  const readerUids = new Set(latest.items.flatMap(({ readBy }) => readBy));
  const earlierItems = loaded.items.slice(startIndex).map(item => addReaders(item, readerUids));
  return { items: [...latest.items, ...earlierItems], nextCursor: loaded.nextCursor };
};
