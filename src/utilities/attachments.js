import { assertFileSize } from './DeviceError';

export const MAX_ATTACHMENT_BYTES = 716_800;
export const MAX_ATTACHMENT_COUNT = 5;

const MAX_PHOTO_SIDE = 1600;
const JPEG_QUALITIES = [80, 70, 55, 40, 25];
// A photo may be this large before it is compressed.
const MAX_SOURCE_BYTES = 30 * 1024 * 1024;
const CAMERA_MIME_PATTERN = /^image\/(jpe?g|hei[cf])$/;

/** @typedef {import('../platform').LocalFile} LocalFile */

export const isImage = ({ mime }) => mime.startsWith('image/');

/**
 * Returns `photo` as a JPEG without metadata, at the highest quality that fits the size limit.
 * @returns {Promise<LocalFile>}
 */
const compressPhoto = async ({ imageResizer }, photo, qualities = JPEG_QUALITIES) => {
  const [quality, ...lowerQualities] = qualities;
  const result = await imageResizer.resizeImage(photo.uri, { maxSide: MAX_PHOTO_SIDE, quality });
  if (result.sizeBytes > MAX_ATTACHMENT_BYTES && lowerQualities.length > 0) {
    return compressPhoto({ imageResizer }, photo, lowerQualities);
  }
  const file = { ...result, name: `${photo.name.replace(/\.\w+$/, '')}.jpg`, mime: 'image/jpeg' };
  assertFileSize(file, MAX_ATTACHMENT_BYTES);
  return file;
};

/** Resolves to a file within the size limit, or to null on cancel. Rejects with a DeviceError. */
export const pickAttachmentFile = async platform => {
  const file = await platform.filePicker
    .pickFile({ kind: 'attachment', maxBytes: MAX_SOURCE_BYTES })
    .catch(error => {
      // The message must name the attachment limit, not `MAX_SOURCE_BYTES`.
      if (error.code === 'file_too_large') assertFileSize(error.params, MAX_ATTACHMENT_BYTES);
      throw error;
    });
  if (!file) return null;

  // A camera's file can hold its location, so it is re-encoded whatever its size.
  const isOversizedImage = isImage(file) && file.sizeBytes > MAX_ATTACHMENT_BYTES;
  if (CAMERA_MIME_PATTERN.test(file.mime) || isOversizedImage) return compressPhoto(platform, file);
  assertFileSize(file, MAX_ATTACHMENT_BYTES);
  return file;
};

/** Like `pickAttachmentFile`, from `source`: `camera` or `library`. */
export const pickAttachmentPhoto = async (platform, source) => {
  const photo = await platform.photoPicker.pickPhoto({ source });
  return photo && compressPhoto(platform, photo);
};
