import { uploadAttachments } from '../../actions/attachmentActions';
import { buildChangeTags } from '../../api/api';
import { sendRequest } from '../../api/sendRequest';

/**
 * The payload is `{conversationId, title, text, attachments}`. `title` is the conversation's.
 * @type {import('.').WriteKind}
 */
export const messageWriteKind = {
  icon: 'message-outline',
  send: write => async dispatch => {
    const { conversationId: id, text } = write.payload;
    const { data: attachmentIds, error } = await dispatch(uploadAttachments(write, 'message'));
    if (error) return { error };
    /** @type {import('../../api/schema').components['schemas']['MessageCreate']} */
    const body = { id: write.id, text, attachmentIds };
    return dispatch(
      sendRequest({ method: 'POST', url: '/conversations/{id}/messages', path: { id }, body })
    );
  },
  getTags: ({ payload }) => buildChangeTags('conversation', payload.conversationId),
  describe: ({ payload: { title, text, attachments } }, { t, format }) => ({
    title: t('messages.queuedTitle', { title }),
    subtitle: format.details(text, ...attachments.map(({ name }) => name)),
  }),
};
