import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { Menu, showToast } from '../../design-system/index.ts';
import { FILE_PICKERS } from '../../platform/attachments/file-pickers';
import type { FilePicker, FileSource } from '../../platform/attachments/picked-file.ts';
import { showErrorToast, useSessionScope } from '../../services/index.ts';
import { attachFiles } from './prepare-attachments.ts';

const SOURCES: { source: FileSource; label: string; icon: LucideIcon }[] = [
  { source: 'photos', label: 'Photos', icon: Images },
  { source: 'camera', label: 'Take a photo', icon: Camera },
  { source: 'clipboard', label: 'Paste an image', icon: ClipboardPaste },
  { source: 'files', label: 'Files', icon: FileText },
];

const PICKER_FAILURE_TEXTS = {
  cameraDenied: 'The camera is off for this app. Allow it in your phone’s settings.',
  clipboardEmpty: 'There is no image to paste. Copy one, and allow pasting if your phone asks.',
};

export function AttachMenu(): ReactNode {
  const scope = useSessionScope();

  async function runPicker(pickFiles: FilePicker): Promise<void> {
    const result = await pickFiles();
    if (typeof result === 'string') showToast(PICKER_FAILURE_TEXTS[result], 'warning');
    else await attachFiles(scope, result);
  }

  const items = SOURCES.flatMap(({ source, ...item }) => {
    const pickFiles = FILE_PICKERS[source];
    if (!pickFiles) return [];
    return { ...item, onSelect: () => void runPicker(pickFiles).catch(showErrorToast) };
  });
  return <Menu label="Attach" icon={Paperclip} items={items} />;
}
