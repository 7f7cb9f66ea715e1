import { Buffer } from 'node:buffer';

import { addRecord, FakeApiError, getRecord, getTimestamp } from '../records';

/** `fields` needs `uploadedBy`. `data` is base64. */
export const addAttachment = (db, { data = 'JVBERi0=', ...fields }) =>
  addRecord(db.attachments, {
    parentType: 'task',
    parentId: null,
    name: 'report.pdf',
    mime: 'application/pdf',
    sizeBytes: Buffer.from(data, 'base64').length,
    createdAt: getTimestamp(),
    data,
    ...fields,
  });

const presentAttachment = ({ data, ...metadata }) => metadata;

/** Links the uploads `ids` to `parentId`, and returns their metadata. */
export const claimAttachments = (db, ids, parentId) =>
  ids.map(id => {
    const attachment = db.attachments.find(item => item.id === id && !item.parentId);
    if (!attachment) throw new FakeApiError(422, 'attachment_unavailable');
    return presentAttachment(Object.assign(attachment, { parentId }));
  });

export const attachmentHandlers = {
  createAttachment: ({ db, user, body }) =>
    presentAttachment(
      db.attachments.find(({ id }) => id === body.id) ??
        addAttachment(db, { ...body, uploadedBy: user.membership.uid })
    ),
  getAttachment: ({ db, path }) => getRecord(db.attachments, path.id),
};
