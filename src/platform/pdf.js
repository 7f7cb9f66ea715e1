import { generatePDF } from 'react-native-html-to-pdf';

import { colors } from '../globalStyles';
import { runDeviceOperation } from '../utilities/DeviceError';
import { moveToCache } from './fileSystem';

const A4_POINTS = { width: 595, height: 842 };
// iOS only. Its defaults are a beige page without CSS backgrounds, and a 10 pt margin, which is
// narrower than a printer's. WebKit may ignore the document's own `@page` margin.
const IOS_OPTIONS = { bgColor: colors.surface, shouldPrintBackgrounds: true, padding: 28 };

export function createPdf({ html, fileName }) {
  return runDeviceOperation('pdf_failed', async () => {
    // The library's own fileName option gets a random suffix on Android, so the file is renamed.
    const { filePath } = await generatePDF({ html, ...A4_POINTS, ...IOS_OPTIONS });
    return { uri: await moveToCache(filePath, `${fileName}.pdf`) };
  });
}
