import { portablePrimitives } from '@voice-coding/protocol';
import { toPickedFile } from './browser-file.ts';
import type { FilePicker, FileSource, PickedFile } from './picked-file.ts';

/** Call during a user gesture. */
function chooseFiles(accept: string): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    hidden: true,
    accept,
  });
  // Safari sends no event to a detached input.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], toPickedFile));
      input.remove();
    };
    input.click();
  });
}

export function clearPickerCache(): void {
  // A browser reads a picked file in place.
}

/** `data` is a PNG in Base64. */
export function openPng(data: string): Pick<PickedFile, 'mimeType' | 'encodeImage'> {
  const bytes = new Uint8Array(portablePrimitives.decodeBase64(data));
  return toPickedFile(new File([bytes], '', { type: 'image/png' }));
}

/** A phone's browser offers its camera in the photo picker. `FileDropTarget` receives pastes. */
export const FILE_PICKERS: Partial<Record<FileSource, FilePicker>> = {
  photos: () => chooseFiles('image/*'),
  files: () => chooseFiles(''),
};
