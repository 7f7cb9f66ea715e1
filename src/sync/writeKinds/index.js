import { SALES_ENTRY_KIND, salesEntryKind } from './salesEntry';
import { taskStatusWriteKind } from './taskStatus';
import { messageWriteKind } from './message';

/**
 * @typedef {object} WriteKind
 * @property {string} icon
 * @property {(write: Write) => Function} send A thunk that resolves to `{data}` or `{error}`.
 *   It runs again after a lost response, so every request in it must be idempotent.
 * @property {(write: Write) => object[]} getTags The cache tags that the write changes.
 * @property {(write: Write, tools: {t, format}) => {title: string, subtitle: string}} describe
 * @property {(write: Write, laterWrite: Write, error: object) => boolean} [isDependent] Whether
 *   a later write of the same kind is void once `write` is refused with `error`.
 *
 * @typedef {import('../../reducers/writeQueueReducer').Write} Write
 */

/**
 * The keys are stored on the phone: never rename one.
 * @type {Record<string, WriteKind>}
 */
export const WRITE_KINDS = {
  [SALES_ENTRY_KIND]: salesEntryKind,
  taskStatus: taskStatusWriteKind,
  message: messageWriteKind,
};
