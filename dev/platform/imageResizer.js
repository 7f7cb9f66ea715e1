import { runDeviceOperation } from '../../src/utilities/DeviceError';
import { createBlobUri, getBlob } from './blobs';

export function resizeImage(uri, { maxSide, quality }) {
  return runDeviceOperation('image_unreadable', async () => {
    const bitmap = await createImageBitmap(getBlob(uri));
    const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale)
    );
    canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
    return { uri: createBlobUri(jpeg), sizeBytes: jpeg.size };
  });
}
