import { createBlobUri, getBlob } from './blobs';

const REPORT_TYPE = 'text/html';

/** A browser makes a PDF only in its print dialog, so the file holds HTML until it is shared. */
export async function createPdf({ html }) {
  return { uri: createBlobUri(new Blob([html], { type: REPORT_TYPE })) };
}

function printHtml(html) {
  const frame = Object.assign(document.createElement('iframe'), {
    hidden: true,
    sandbox: 'allow-modals allow-same-origin',
    srcdoc: html,
  });
  frame.addEventListener('load', () => {
    frame.contentWindow.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow.print();
  });
  document.body.append(frame);
}

function downloadFile(uri, name) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export async function shareFile({ uri, name, mime }) {
  const blob = getBlob(uri);
  const html = blob.type === REPORT_TYPE ? await blob.text() : null;
  window.sharedFiles.push({ name, mime, sizeBytes: blob.size, html });
  if (html) {
    printHtml(html);
  } else {
    downloadFile(uri, name);
  }
  return { isDismissed: false };
}
