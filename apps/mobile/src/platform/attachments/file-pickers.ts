import { MAX_ATTACHMENT_COUNT } from '@voice-coding/protocol';
import { getImageAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { FilePicker, FileSource, ImageEncoding, PickedFile } from './picked-file.ts';

/** The subdirectories of the app's cache in which Expo's modules leave their files. */
const COPY_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

/** Deletes the copies that remain if the app ends while it prepares an attachment. */
export function clearPickerCache(): void {
  for (const name of COPY_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
}

async function encodeImage(
  uri: string,
  { mimeType, maxEdgeLength, quality }: ImageEncoding,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: maxEdgeLength,
    maxHeight: maxEdgeLength,
  });
  const image = await context.renderAsync().finally(() => context.release());
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const result = await image
    .saveAsync({ format, compress: quality })
    .finally(() => image.release());
  const file = new File(result.uri);
  return file.base64().finally(() => file.delete());
}

function toPickedFile(uri: string, name: string, mimeType = '', byteCount?: number): PickedFile {
  return {
    name,
    mimeType,
    byteCount,
    readBase64: () => new File(uri).base64(),
    encodeImage: (encoding) => encodeImage(uri, encoding),
    deleteCopy() {
      // Any other URI is the user's original, or a data URI.
      if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
    },
  };
}

function toPickedPhotos({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) =>
    toPickedFile(uri, fileName ?? 'Photo', mimeType ?? 'image/jpeg'),
  );
}

/** `data` is a PNG in Base64. */
export function openPng(data: string): Pick<PickedFile, 'mimeType' | 'encodeImage'> {
  return toPickedFile(`data:image/png;base64,${data}`, '', 'image/png');
}

/** The system's photo and document pickers need no permission. */
export const FILE_PICKERS: Partial<Record<FileSource, FilePicker>> = {
  photos: () =>
    launchImageLibraryAsync({
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: MAX_ATTACHMENT_COUNT,
    }).then(toPickedPhotos),
  async camera() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? toPickedPhotos(await launchCameraAsync()) : 'cameraDenied';
  },
  async clipboard() {
    const image = await getImageAsync({ format: 'png' });
    return image ? [toPickedFile(image.data, 'Pasted image', 'image/png')] : 'clipboardEmpty';
  },
  async files() {
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ uri, name, mimeType, size }) =>
      toPickedFile(uri, name, mimeType, size),
    );
  },
};
