import { useRef, useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../hooks/usePlatform';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
// The plan or the chain has changed since the preview.
const STALE_PREVIEW_CODES = ['upload_question_open', 'upload_rows_invalid', 'upload_plan_changed'];

// A file picked again after fixing its rows keeps its columns and products. Saving it in a
// spreadsheet program can change how its dates and numbers are written, so those are asked anew.
const omitFormatAnswers = options => ({
  ...options,
  dateOrder: undefined,
  decimalSeparator: undefined,
});

/**
 * @typedef {object} Upload
 * @property {import('../../platform').LocalFile} [file]
 * @property {object} options The user's choices, as form fields.
 * @property {object} [preview] The latest preview of `file`.
 * @property {'preview' | 'commit'} [activity] The request in flight.
 * @property {number} progress The fraction of that request that has been sent.
 * @property {object} [previewError] While it is set, `preview` does not reflect `options`.
 * @property {object} [commitError]
 * @property {() => Promise} pickFile
 * @property {(options: object) => Promise} setOptions Previews the file again under `options`.
 * @property {(fields: object) => Promise} commit Resolves to the reply, or undefined on failure.
 */

/**
 * Picks a file, previews it and commits it. The server keeps nothing between the requests, so
 * each one sends the file.
 * @returns {Upload}
 */
export const useUpload = ({ id, previewEndpoint, commitEndpoint }) => {
  const { filePicker, files } = usePlatform();
  const [sendPreview] = previewEndpoint.useMutation();
  const [sendCommit] = commitEndpoint.useMutation();
  const [state, setState] = useState({ options: {}, progress: 0 });
  const latestRequestRef = useRef(0);
  const updateState = changes => setState(current => ({ ...current, ...changes }));

  /** Resolves to `{data}` or `{error}`, or to undefined once a later request has started. */
  const sendFile = async (send, activity, file, fields) => {
    latestRequestRef.current += 1;
    const requestNumber = latestRequestRef.current;
    const isLatest = () => requestNumber === latestRequestRef.current;
    const onProgress = progress => isLatest() && updateState({ progress });

    updateState({ activity, progress: 0, previewError: undefined, commitError: undefined });
    const result = await files.toFormPart(file).then(
      filePart => send({ id, filePart, fields, onProgress }),
      error => ({ error })
    );
    if (!isLatest()) return undefined;
    updateState({ activity: undefined });
    return result;
  };

  const loadPreview = async (file, options) => {
    // A retried commit repeats `commitId`, so the server applies it once.
    updateState({ file, options, commitId: generateUuid() });
    const result = await sendFile(sendPreview, 'preview', file, options);
    if (result)
      updateState(result.error ? { previewError: result.error } : { preview: result.data });
  };

  const [pickFile] = useAction(async () => {
    const file = await filePicker.pickFile({ kind: 'spreadsheet', maxBytes: MAX_FILE_BYTES });
    if (!file) return;
    const isSameFile = file.name === state.file?.name && !state.previewError;
    updateState({ preview: undefined });
    loadPreview(file, isSameFile ? omitFormatAnswers(state.options) : {});
  });

  const commit = async fields => {
    const { file, options, commitId } = state;
    const result = await sendFile(sendCommit, 'commit', file, {
      ...options,
      ...fields,
      id: commitId,
    });
    if (STALE_PREVIEW_CODES.includes(result?.error?.code)) await loadPreview(file, options);
    updateState({ commitError: result?.error });
    return result?.data;
  };

  return { ...state, pickFile, commit, setOptions: options => loadPreview(state.file, options) };
};
