import { addRecord, buildPage, getRecord, getTimestamp } from '../records';
import { claimAttachments } from './attachments';

const getUid = user => user.membership.uid;

/** Adds the conversation of `user` with `peer`, as `user` sees it. */
export const addDirectConversation = (db, user, peer, fields) =>
  addRecord(db.conversations, {
    kind: 'direct',
    taskId: null,
    title: peer.name,
    memberUids: [user, peer].map(getUid),
    ...fields,
  });

const getConversation = (db, id) => {
  const task = db.tasks.find(item => item.id === id);
  if (!task || db.conversations.some(item => item.id === id)) {
    return getRecord(db.conversations, id);
  }
  const { title, storeName, chainName } = task;
  return { id, kind: 'task', taskId: id, title, storeName, chainName, memberUids: [] };
};

const findMessages = (db, id) =>
  db.messages.filter(({ conversationId }) => conversationId === id).reverse();

export const addMessage = (db, conversationId, sender, fields) => {
  const conversation = getConversation(db, conversationId);
  if (!db.conversations.includes(conversation)) db.conversations.push(conversation);
  const message = addRecord(db.messages, {
    conversationId,
    sequence: findMessages(db, conversationId).length + 1,
    senderUid: getUid(sender),
    senderName: sender.name,
    text: '',
    attachmentIds: [],
    sentAt: getTimestamp(),
    readBy: [],
    ...fields,
  });
  return Object.assign(message, {
    attachments: claimAttachments(db, message.attachmentIds, message.id),
  });
};

const isUnread = (message, user) => ![message.senderUid, ...message.readBy].includes(getUid(user));

export const countUnreadMessages = ({ db, user }) =>
  db.messages.filter(message => isUnread(message, user)).length;

const presentConversation = ({ db, user }, conversation) => {
  const messages = findMessages(db, conversation.id);
  const [last] = messages;
  return {
    orgId: db.organisations[0].id,
    storeName: null,
    chainName: null,
    canSend: true,
    unreadCount: messages.filter(message => isUnread(message, user)).length,
    lastMessageAt: last?.sentAt ?? null,
    lastMessage: last ? { ...last, attachmentCount: last.attachments.length } : null,
    ...conversation,
  };
};

export const messageHandlers = {
  listConversations: ({ query, ...call }) =>
    buildPage(
      call.db.conversations
        .map(conversation => presentConversation(call, conversation))
        .filter(({ kind }) => kind === (query.kind ?? kind))
        .filter(({ unreadCount }) => unreadCount > 0 || query.isUnread !== 'true'),
      query
    ),
  getUnreadCount: call => ({ unreadCount: countUnreadMessages(call) }),
  openDirectConversation: ({ db, user, body: { memberUid } }) => {
    const peer = db.users.find(({ membership }) => membership?.uid === memberUid);
    const conversation =
      db.conversations.find(({ memberUids }) => memberUids.includes(memberUid)) ??
      addDirectConversation(db, user, peer);
    return presentConversation({ db, user }, conversation);
  },
  getConversation: call => presentConversation(call, getConversation(call.db, call.path.id)),
  listMessages: ({ db, path, query }) =>
    buildPage(findMessages(db, getConversation(db, path.id).id), query),
  sendMessage: ({ db, user, path, body }) =>
    db.messages.find(({ id }) => id === body.id) ?? addMessage(db, path.id, user, body),
  markConversationRead: ({ db, user, path, body }) =>
    findMessages(db, path.id)
      .filter(message => isUnread(message, user) && message.sequence <= body.sequence)
      .forEach(({ readBy }) => readBy.push(getUid(user))),
};
