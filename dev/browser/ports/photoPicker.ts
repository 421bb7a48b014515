import type { PhotoPicker } from '../../../app/ports/photoPicker';
import type { BrowserFileStore } from './storage';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

function chooseImageFile(): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Only the pixels pass through the canvas, so the result has no metadata. */
async function encodeAsJpeg(file: File): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export function createPhotoPicker(files: BrowserFileStore): PhotoPicker {
  return {
    async pickPhoto() {
      const file = await chooseImageFile();
      return file && files.saveFile(await encodeAsJpeg(file));
    },
  };
}
