import { UPLOAD_TIMEOUT_MS } from '../api/client';
import { sendRequest } from '../api/sendRequest';
import { uploadProgressed } from '../reducers/writeQueueReducer';
import { enqueueWrite } from './writeQueueActions';

// The cache key is the attachment's id. The share sheet gets a copy under the real name.
const CACHE_FILE_NAME = 'attachment.data';
// A 4xx status moves the write to "Not sent": no retry brings a missing file back.
const MISSING_FILE_ERROR = { status: 400, code: 'attachment_missing' };

// Lets a retry resume after the last uploaded file. A restart uploads again, which is idempotent.
const uploadedAttachments = new WeakSet();

/** Copies `files` to lasting storage, then queues `write` with them as `payload.attachments`. */
export const enqueueWriteWithFiles =
  (write, files) =>
  async (dispatch, _getState, { platform }) => {
    const fileKeys = files.map(({ id }) => id);
    const attachments = files.map(({ id, name, mime, sizeBytes }) => ({
      id,
      name,
      mime,
      sizeBytes,
    }));
    try {
      for (const { uri, id } of files) await platform.files.keepFile(uri, id);
      const payload = { ...write.payload, attachments };
      await dispatch(enqueueWrite({ ...write, payload, fileKeys }));
    } catch (error) {
      await Promise.allSettled(fileKeys.map(key => platform.files.deleteKeptFile(key)));
      throw error;
    }
  };

const uploadAttachment =
  (attachment, parentType, onProgress) =>
  async (dispatch, _getState, { platform: { files } }) => {
    if (uploadedAttachments.has(attachment)) return {};
    const { id, name, mime } = attachment;
    const uri = await files.getKeptFileUri(id);
    if (!uri) return { error: MISSING_FILE_ERROR };

    const data = await files.readBase64(uri);
    /** @type {import('../api/schema').components['schemas']['AttachmentCreate']} */
    const body = { id, parentType, name, mime, data };
    const result = await dispatch(
      sendRequest({ method: 'POST', url: '/attachments', body, onProgress })
    );
    if (result.error) return result;
    uploadedAttachments.add(attachment);
    // The cached copy only saves a download, so a full disk must not block the queue.
    await files.writeCacheFile(id, CACHE_FILE_NAME, data).catch(() => {});
    return result;
  };

/** Uploads the files of a queued `write`. Resolves to `{data: attachmentIds}` or `{error}`. */
export const uploadAttachments = (write, parentType) => async dispatch => {
  const { attachments = [] } = write.payload;
  for (const [index, attachment] of attachments.entries()) {
    const reportProgress = fileFraction => {
      const fraction = (index + fileFraction) / attachments.length;
      dispatch(uploadProgressed({ writeId: write.id, fraction }));
    };
    const { error } = await dispatch(uploadAttachment(attachment, parentType, reportProgress));
    if (error) return { error };
  }
  return { data: attachments.map(({ id }) => id) };
};

/** Resolves to a local URI of a draft, queued or stored attachment, downloading it if needed. */
export const loadAttachmentUri =
  ({ id, uri }) =>
  async (dispatch, _getState, { platform: { files } }) => {
    const localUri =
      uri ?? (await files.findCacheFile(id, CACHE_FILE_NAME)) ?? (await files.getKeptFileUri(id));
    if (localUri) return localUri;

    const { data, error } = await dispatch(
      sendRequest({ url: '/attachments/{id}', path: { id }, timeoutMs: UPLOAD_TIMEOUT_MS })
    );
    if (error) throw error;
    return files.writeCacheFile(id, CACHE_FILE_NAME, data.data);
  };

export const shareAttachment =
  attachment =>
  async (dispatch, _getState, { platform }) => {
    const uri = await dispatch(loadAttachmentUri(attachment));
    await platform.share.shareFile({ uri, name: attachment.name, mime: attachment.mime });
  };
