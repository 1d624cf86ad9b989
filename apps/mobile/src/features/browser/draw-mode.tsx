import type { PageImage } from '@voice-coding/protocol';
import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';
import {
  Button,
  ButtonRow,
  ConfirmDialog,
  Divider,
  IconButton,
  spacing,
} from '../../design-system/index.ts';
import { selectTab } from '../../navigation/layout-store.ts';
import { useDraft, useSessionScope } from '../../services/index.ts';
import { attachDrawing } from '../attachments/prepare-attachments.ts';
import { DrawingCanvas, exportDrawing, type Stroke } from './drawing-canvas.tsx';
import { PEN_COLORS, PenPicker } from './pen-picker.tsx';

export interface PageSnapshot {
  image: PageImage;
  pageUrl: string;
}

interface DrawModeProps extends PageSnapshot {
  isVisible: boolean;
  onClose: () => void;
}

export function DrawMode({ image, pageUrl, isVisible, onClose }: DrawModeProps): ReactNode {
  const scope = useSessionScope();
  const svgRef = useRef<Svg>(null);
  const [color, setColor] = useState(PEN_COLORS.Red);
  const [strokes = [], setStrokes] = useDraft<Stroke[]>(scope.host, {
    sessionId: scope.sessionId,
    name: 'strokes',
  });
  // It joins the draft when it ends, so that a pointer move writes nothing to storage.
  const [activeStroke, setActiveStroke] = useState<Stroke | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // The back gesture of iOS would take a stroke that starts at the screen's edge.
  const navigation = useNavigation();
  useEffect(() => {
    if (!isVisible) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isVisible]);

  function endStroke(): void {
    if (activeStroke) setStrokes([...strokes, activeStroke]);
    setActiveStroke(null);
  }

  function closeDrawing(): void {
    setStrokes(undefined);
    onClose();
  }

  const attach = useMutation({
    async mutationFn(svg: Svg) {
      if (!(await attachDrawing(scope, await exportDrawing(svg, image), pageUrl))) return;
      closeDrawing();
      selectTab(scope.sessionId, 'chat');
    },
  });

  return (
    <>
      <View style={styles.toolbar}>
        <PenPicker value={color} onChange={setColor} />
        <IconButton
          label="Undo"
          isRepeatable
          icon={Undo2}
          disabled={strokes.length === 0}
          onPress={() => setStrokes(strokes.slice(0, -1))}
        />
      </View>
      <Divider />
      <DrawingCanvas
        svgRef={svgRef}
        image={image}
        strokes={activeStroke ? [...strokes, activeStroke] : strokes}
        onStrokeStart={(path) => setActiveStroke({ color, path })}
        onStrokeExtend={(segment) =>
          setActiveStroke((stroke) => stroke && { ...stroke, path: stroke.path + segment })
        }
        onStrokeEnd={endStroke}
      />
      <Divider />
      <View style={styles.footer}>
        <ButtonRow>
          <Button
            label="Cancel"
            variant="secondary"
            onPress={strokes.length === 0 ? closeDrawing : () => setIsConfirmingDiscard(true)}
          />
          <Button
            label="Send"
            accessibilityLabel="Send with the next message"
            variant="primary"
            isLoading={attach.isPending}
            onPress={() => svgRef.current && attach.mutate(svgRef.current)}
          />
        </ButtonRow>
      </View>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard this drawing?"
          message="It hasn’t been attached to a message."
          confirmLabel="Discard"
          isDestructive
          onConfirm={closeDrawing}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    padding: spacing.xs,
  },
  footer: { padding: spacing.sm },
});
