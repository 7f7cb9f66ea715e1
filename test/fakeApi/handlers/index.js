import { authHandlers } from './auth';
import { chainHandlers } from './chains';
import { taskHandlers } from './tasks';
import { teamHandlers } from './team';

/** A function per `operationId`, from `{db, user, path, query, body}` to the response's body. */
export const HANDLERS = {
  ...authHandlers,
  ...chainHandlers,
  ...taskHandlers,
  ...teamHandlers,
};
