import type { ChangedFile } from '@voice-coding/protocol';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, IconButton, Touchable } from '../../design-system/index.ts';
import { useSessionScope } from '../../services/index.ts';
import {
  describeFileChange,
  FileSummary,
  useFileHeaderStyles,
} from '../../views/diff/file-summary.tsx';
import { openFile } from '../files/file-viewer-store.ts';

const CHEVRON_SIZE = 16;

/** False for a binary, oversized or empty file, and for a change of only the name or mode. */
export function hasChangedLines(file: ChangedFile): boolean {
  return file.linesAdded + file.linesRemoved > 0;
}

interface FileHeaderProps {
  file: ChangedFile;
  isExpanded: boolean;
  onToggle: () => void;
  /** Absent in a scope whose changes cannot be discarded. */
  onDiscard: (() => void) | undefined;
}

export function FileHeader({ file, isExpanded, onToggle, onDiscard }: FileHeaderProps): ReactNode {
  const styles = useFileHeaderStyles();
  const { sessionId } = useSessionScope();
  const summaryStyle = [styles.summary, { paddingRight: 0 }];
  const isRepository = file.note === 'submodule' || file.note === 'nestedRepository';
  const isText = !isRepository && (file.contentKind === 'text' || file.note === 'utf16');
  return (
    <View style={styles.header}>
      {hasChangedLines(file) ? (
        <Touchable
          label={describeFileChange(file)}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={summaryStyle}
        >
          <Icon
            icon={isExpanded ? ChevronDown : ChevronRight}
            color="textMuted"
            size={CHEVRON_SIZE}
          />
          <FileSummary file={file} />
        </Touchable>
      ) : (
        <View style={summaryStyle}>
          <View style={{ width: CHEVRON_SIZE }} />
          <FileSummary file={file} />
        </View>
      )}
      {onDiscard && (
        <IconButton
          label={`Discard ${file.path}`}
          icon={Undo2}
          disabled={isRepository}
          onPress={onDiscard}
        />
      )}
      <IconButton
        label={`Open ${file.path}`}
        icon={FileText}
        disabled={file.status === 'deleted' || !isText}
        onPress={() => openFile({ sessionId, path: file.path })}
      />
    </View>
  );
}
