import ImageResizer from '@bam.tech/react-native-image-resizer';

import { runDeviceOperation } from '../utilities/DeviceError';
import { moveToCache } from './fileSystem';

// The library applies the EXIF orientation itself.
const ROTATION_DEGREES = 0;
// Null selects the cache directory; iOS places any other value under Documents.
const OUTPUT_PATH = null;
// Metadata includes the GPS position.
const KEEP_METADATA = false;

export function resizeImage(uri, { maxSide, quality }) {
  return runDeviceOperation('image_unreadable', async () => {
    const { path, size } = await ImageResizer.createResizedImage(
      uri,
      maxSide,
      maxSide,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      OUTPUT_PATH,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true }
    );
    return { uri: await moveToCache(path, 'photo.jpg'), sizeBytes: size };
  });
}
