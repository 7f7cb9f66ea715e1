import { Buffer } from 'node:buffer';

/** Resolves to a 4000 × 3000 JPEG of several megabytes, like a phone camera's, for `chooseFile`. */
export const createCameraPhoto = async (page, name = 'shelf.jpg') => {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const context = canvas.getContext('2d');
    const tileSize = 25;
    for (let x = 0; x < canvas.width; x += tileSize) {
      for (let y = 0; y < canvas.height; y += tileSize) {
        context.fillStyle = `hsl(${(x * y) % 359} 55% ${40 + ((x + 3 * y) % 37)}%)`;
        context.fillRect(x, y, tileSize, tileSize);
      }
    }
    return canvas.toDataURL('image/jpeg', 0.95);
  });
  return { name, mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
};

/** Resolves to the `[width, height]` of a `GET /attachments/{id}` reply. */
export const measureImage = (page, { mime, data }) =>
  page.evaluate(async source => {
    const image = Object.assign(new Image(), { src: source });
    await image.decode();
    return [image.naturalWidth, image.naturalHeight];
  }, `data:${mime};base64,${data}`);
