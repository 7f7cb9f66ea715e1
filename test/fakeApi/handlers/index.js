import { planHandlers } from './plans';
import { salesHandlers } from './sales';
import { messageHandlers } from './messages';
import { attachmentHandlers } from './attachments';
import { authHandlers } from './auth';
import { chainHandlers } from './chains';
import { importHandlers } from './imports';
import { taskHandlers } from './tasks';
import { statisticsHandlers } from './statistics';
import { teamHandlers } from './team';

/** A function per `operationId`, from `{db, user, path, query, body}` to the response's body. */
export const HANDLERS = {
  ...attachmentHandlers,
  ...authHandlers,
  ...chainHandlers,
  ...importHandlers,
  ...planHandlers,
  ...salesHandlers,
  ...messageHandlers,
  ...taskHandlers,
  ...statisticsHandlers,
  ...teamHandlers,
};
