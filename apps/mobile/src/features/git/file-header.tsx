import type { ChangedFile } from '@voice-coding/protocol';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, IconButton, Touchable } from '../../design-system/index.ts';
import { useSessionScope } from '../../services/index.ts';
import { openFile } from '../files/file-viewer-store.ts';
import { describeFileChange, FileSummary, useFileHeaderStyles } from './diff/file-summary.tsx';

interface FileHeaderProps {
  file: ChangedFile;
  isExpanded: boolean;
  onToggle: () => void;
}

export function FileHeader({ file, isExpanded, onToggle }: FileHeaderProps): ReactNode {
  const styles = useFileHeaderStyles();
  const { sessionId } = useSessionScope();
  return (
    <View style={styles.header}>
      <Touchable
        label={describeFileChange(file)}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={[styles.summary, { paddingRight: 0 }]}
      >
        <Icon icon={isExpanded ? ChevronDown : ChevronRight} color="textMuted" size={16} />
        <FileSummary file={file} />
      </Touchable>
      <IconButton
        label={`Open ${file.path}`}
        icon={FileText}
        disabled={file.status === 'deleted' || file.contentKind !== 'text'}
        onPress={() => openFile({ sessionId, path: file.path })}
      />
    </View>
  );
}
