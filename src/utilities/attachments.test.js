import { createFakePlatform } from '../../test/fakePlatform';
import { pickAttachmentFile, pickAttachmentPhoto } from './attachments';

const pickFile = file => {
  const platform = createFakePlatform();
  platform.filePicker.enqueueResult(file);
  return pickAttachmentFile(platform);
};

const buildPdf = sizeBytes => ({ name: 'report.pdf', mime: 'application/pdf', sizeBytes });

test('a file of 716,800 bytes is accepted', async () => {
  await expect(pickFile(buildPdf(716_800))).resolves.toMatchObject(buildPdf(716_800));
});

test.each([716_801, 40_000_000])('a file of %d bytes is refused with the limit', async size => {
  await expect(pickFile(buildPdf(size))).rejects.toMatchObject({
    code: 'file_too_large',
    params: { sizeBytes: size, maxBytes: 716_800 },
  });
});

test('a cancelled pick resolves to null', async () => {
  await expect(pickFile(undefined)).resolves.toBeNull();
});

test('a small JPEG file is re-encoded, which removes its location', async () => {
  const file = await pickFile({ name: 'shelf.jpeg', mime: 'image/jpeg', sizeBytes: 1000 });

  expect(file).toMatchObject({ name: 'shelf.jpg', uri: expect.stringContaining('photo.jpg') });
});

test('a PNG file is re-encoded only if it is too large', async () => {
  const png = { name: 'logo.png', mime: 'image/png' };

  expect((await pickFile({ ...png, sizeBytes: 1000 })).mime).toBe('image/png');
  expect((await pickFile({ ...png, sizeBytes: 900_000 })).mime).toBe('image/jpeg');
});

test('a photo is compressed at the highest quality that fits', async () => {
  const platform = createFakePlatform();
  platform.photoPicker.enqueueResult({ name: 'IMG_1.HEIC', sizeBytes: 4_000_000 });

  const photo = await pickAttachmentPhoto(platform, 'camera');

  expect(photo).toMatchObject({ name: 'IMG_1.jpg', mime: 'image/jpeg', sizeBytes: 700_000 });
});
