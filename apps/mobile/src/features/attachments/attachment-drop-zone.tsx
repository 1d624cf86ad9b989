import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { applyOpacity, createStyles, radius, spacing, Text } from '../../design-system/index.ts';
import { FileDropTarget } from '../../platform/attachments/file-drop-target';
import { useSessionScope } from '../../services/index.ts';
import { attachFiles } from './prepare-attachments.ts';

/** A view that attaches the files that are dropped on it or pasted inside it. */
export function AttachmentDropZone({ children, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  const scope = useSessionScope();
  const [isDragging, setIsDragging] = useState(false);
  return (
    <FileDropTarget
      {...viewProps}
      onFiles={(files) => void attachFiles(scope, files)}
      onDragChange={setIsDragging}
    >
      {children}
      {isDragging && (
        <View style={styles.hint}>
          <Text variant="heading" color="accent">
            Drop to attach
          </Text>
        </View>
      )}
    </FileDropTarget>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hint: {
    position: 'absolute',
    inset: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radius.panel,
    backgroundColor: applyOpacity(colors.surface, 0.92),
    pointerEvents: 'none',
  },
}));
