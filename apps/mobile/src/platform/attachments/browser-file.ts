import type { ImageEncoding, PickedFile } from './picked-file.ts';

const omitDataUrlHeader = (url: string): string => url.slice(url.indexOf(',') + 1);

function readBase64(blob: Blob): Promise<string> {
  // An empty blob's data URL has no comma in some browsers.
  if (blob.size === 0) return blob.text();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(omitDataUrlHeader(reader.result as string));
    reader.onerror = () => reject(new Error('FileReader failed', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

async function encodeImage(
  blob: Blob,
  { mimeType, maxEdgeLength, quality }: ImageEncoding,
): Promise<string> {
  const bitmap = await createImageBitmap(blob);
  const scale = Math.min(1, maxEdgeLength / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`no 2d context for a canvas of ${width} x ${height} pixels`);
  if (mimeType === 'image/jpeg') {
    // Transparent pixels would become black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return readBase64(await canvas.convertToBlob({ type: mimeType, quality }));
}

/** For the web build only. */
export function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    mimeType: file.type,
    byteCount: file.size,
    readBase64: () => readBase64(file),
    encodeImage: (encoding) => encodeImage(file, encoding),
  };
}
