import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import {
  MAX_ATTACHMENT_COUNT,
  pickAttachmentFile,
  pickAttachmentPhoto,
} from '../utilities/attachments';
import { usePlatform } from './usePlatform';

/**
 * Holds the files that the user has picked but not yet sent. Each has its attachment `id`.
 * `addFile` and `addPhoto` reject with a DeviceError.
 */
export const useDraftFiles = () => {
  const platform = usePlatform();
  const [files, setFiles] = useState([]);
  const [isAdding, setIsAdding] = useState(false);

  const addPickedFile = async pickPromise => {
    setIsAdding(true);
    const file = await pickPromise.finally(() => setIsAdding(false));
    if (file) setFiles(current => [...current, { ...file, id: generateUuid() }]);
  };

  return {
    files,
    isAdding,
    isFull: files.length >= MAX_ATTACHMENT_COUNT,
    addFile: () => addPickedFile(pickAttachmentFile(platform)),
    addPhoto: source => addPickedFile(pickAttachmentPhoto(platform, source)),
    removeFile: file => setFiles(current => current.filter(({ id }) => id !== file.id)),
    clearFiles: () => setFiles([]),
  };
};
