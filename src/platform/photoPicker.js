import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { DeviceError, runDeviceOperation } from '../utilities/DeviceError';
import { moveToCache, toPath } from './fileSystem';

const ERROR_CODES = { permission: 'permission_denied', camera_unavailable: 'camera_unavailable' };

export function pickPhoto({ source }) {
  return runDeviceOperation('picker_failed', async () => {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker({
      mediaType: 'photo',
    });
    if (didCancel) {
      return null;
    }
    if (errorCode) {
      throw new DeviceError(ERROR_CODES[errorCode] ?? 'picker_failed', errorMessage ?? errorCode);
    }
    const [{ uri, fileName, type, fileSize }] = assets;
    return {
      uri: await moveToCache(toPath(uri), fileName),
      name: fileName,
      // iOS reports the non-standard type image/jpg.
      mime: type === 'image/jpg' ? 'image/jpeg' : type,
      sizeBytes: fileSize,
    };
  });
}
