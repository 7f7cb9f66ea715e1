import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import { DeviceError, assertFileSize, runDeviceOperation } from '../utilities/DeviceError';
import { deletePath, getParentPath, moveToCache, sanitizeFileName, toPath } from './fileSystem';

const TYPES_BY_KIND = {
  // Some Android providers label a CSV file as plain text or as XLS.
  spreadsheet: [types.csv, types.xlsx, types.xls, types.plainText],
  attachment: [types.images, types.pdf, types.docx, types.xlsx, types.csv, types.plainText],
};
const DEFAULT_NAME = 'file';
const DEFAULT_MIME = 'application/octet-stream';
const CANCEL_CODES = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

async function pickDocument(kind) {
  try {
    const [document] = await pick({ type: TYPES_BY_KIND[kind] });
    return document;
  } catch (error) {
    // IN_PROGRESS answers the second call of a double tap; the first call gets the file.
    if (isErrorWithCode(error) && CANCEL_CODES.includes(error.code)) {
      return null;
    }
    throw new DeviceError('picker_failed', error.message, { cause: error });
  }
}

/** A picked URI is temporary, and on Android it is a content URI rather than a file. */
async function copyDocument(documentUri, name) {
  const [copy] = await keepLocalCopy({
    files: [{ uri: documentUri, fileName: sanitizeFileName(name) }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const copyPath = toPath(copy.localUri);
  const { size } = await stat(copyPath);
  const uri = await moveToCache(copyPath, name);
  // keepLocalCopy creates a directory for each call.
  await deletePath(getParentPath(copyPath));
  return { uri, sizeBytes: size };
}

export async function pickFile({ kind, maxBytes = Infinity }) {
  const document = await pickDocument(kind);
  if (!document) {
    return null;
  }
  const name = document.name ?? DEFAULT_NAME;
  // A provider may omit the size, so the copy is checked too.
  assertFileSize({ name, sizeBytes: document.size ?? 0 }, maxBytes);
  const copy = await runDeviceOperation('file_unreadable', () => copyDocument(document.uri, name));
  const file = { ...copy, name, mime: document.type ?? DEFAULT_MIME };
  assertFileSize(file, maxBytes);
  return file;
}
