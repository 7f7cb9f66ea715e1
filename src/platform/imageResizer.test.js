import { PLATFORMS, loadAdapter, readDeviceFile, writeDeviceFile } from '../../test/nativeModules';

const SOURCE_URI = 'file:///photo.heic';
const OPTIONS = { maxSide: 1600, quality: 80 };

describe.each(PLATFORMS)('resizeImage on %s', platform => {
  let createResizedImage;
  let resizeImage;

  beforeEach(() => {
    createResizedImage = jest.fn(async () => {
      const path = writeDeviceFile('Caches/1A2B.JPEG', 'pixels');
      return { path, uri: `file://${path}`, name: '1A2B.JPEG', size: 6, width: 1600, height: 1200 };
    });
    ({ resizeImage } = loadAdapter('imageResizer', platform, {
      ImageResizer: { createResizedImage },
    }));
  });

  test('returns the resized file and its size', async () => {
    const { uri, sizeBytes } = await resizeImage(SOURCE_URI, OPTIONS);

    expect(readDeviceFile(uri)).toBe('pixels');
    expect(sizeBytes).toBe(6);
  });

  test('requests a JPEG that is never enlarged and has no metadata', async () => {
    const onlyScaleDown = true;
    const keepMeta = false;

    await resizeImage(SOURCE_URI, OPTIONS);

    expect(createResizedImage).toHaveBeenCalledWith(
      SOURCE_URI,
      1600,
      1600,
      'JPEG',
      80,
      'contain',
      onlyScaleDown,
      0,
      null,
      keepMeta
    );
  });

  test('rejects a file that is not an image', async () => {
    createResizedImage.mockRejectedValue(new Error('Unable to load source image from path'));

    await expect(resizeImage(SOURCE_URI, OPTIONS)).rejects.toMatchObject({
      code: 'image_unreadable',
    });
  });
});
