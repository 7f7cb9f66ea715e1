import { pathToFileURL } from 'node:url';

import { PLATFORMS, loadAdapter, readDeviceFile, writeDeviceFile } from '../../test/nativeModules';

const JPEG_TYPES = { android: 'image/jpeg', ios: 'image/jpg' };

describe.each(PLATFORMS)('pickPhoto on %s', platform => {
  function pickPhoto(source, response) {
    const methodName = source === 'camera' ? 'launchCamera' : 'launchImageLibrary';
    const ImagePicker = { [methodName]: (_options, callback) => callback(response) };
    return loadAdapter('photoPicker', platform, { ImagePicker }).pickPhoto({ source });
  }

  test.each(['camera', 'library'])('returns the photo from the %s', async source => {
    const uri = pathToFileURL(writeDeviceFile('tmp/IMG 1.jpg', 'pixels')).href;
    const asset = {
      uri,
      fileName: 'IMG 1.jpg',
      type: JPEG_TYPES[platform],
      fileSize: 6,
      width: 4032,
      height: 3024,
    };

    const photo = await pickPhoto(source, { assets: [asset] });

    expect(photo).toMatchObject({ name: 'IMG 1.jpg', mime: 'image/jpeg', sizeBytes: 6 });
    expect(readDeviceFile(photo.uri)).toBe('pixels');
  });

  test('returns null on cancel', async () => {
    expect(await pickPhoto('camera', { didCancel: true })).toBeNull();
  });

  test.each([
    ['permission', 'permission_denied'],
    ['camera_unavailable', 'camera_unavailable'],
    ['others', 'picker_failed'],
  ])('rejects errorCode %s as %s', async (errorCode, code) => {
    await expect(pickPhoto('camera', { errorCode })).rejects.toMatchObject({ code });
  });
});
