import { createStorages } from '../../src/platform/storage';
import { DatePicker } from './DatePicker';
import * as files from './files';
import * as imageResizer from './imageResizer';
import { limitValueSize } from './limitValueSize';
import * as locale from './locale';
import { createNetwork } from './network';
import { createPdf, shareFile } from './output';
import { pickFile, pickPhoto } from './pickers';

/**
 * The platform for the browser preview.
 *
 * In Playwright, the pickers raise `filechooser` and sharing a file raises `download`. A report
 * opens the print dialog instead. `window.sharedFiles` lists `{name, mime, sizeBytes, html}` for
 * every share, where `html` is null unless the file is a report.
 *
 * @returns {import('../../src/platform').Platform}
 */
export function createBrowserPlatform() {
  // AsyncStorage has its own browser build, on IndexedDB.
  const { sessionStorage, queueStorage, cacheStorage } = createStorages();
  window.sharedFiles = [];

  return {
    sessionStorage: limitValueSize(sessionStorage),
    queueStorage: limitValueSize(queueStorage),
    cacheStorage: limitValueSize(cacheStorage),
    network: createNetwork(),
    locale,
    DatePicker,
    filePicker: { pickFile },
    photoPicker: { pickPhoto },
    imageResizer,
    files,
    pdf: { createPdf },
    share: { shareFile },
  };
}
