import type { PageImage } from '@voice-coding/protocol';
import { useMutation } from '@tanstack/react-query';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef, useState, type ReactNode } from 'react';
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
import { useSessionScope } from '../../services/index.ts';
import { attachDrawing } from '../attachments/prepare-attachments.ts';
import { selectTab } from '../panels/layout-store.ts';
import { DrawingCanvas, exportDrawing, type Stroke } from './drawing-canvas.tsx';
import { PEN_COLORS, PenPicker } from './pen-picker.tsx';

interface DrawModeProps {
  image: PageImage;
  pageUrl: string;
  onClose: () => void;
}

export function DrawMode({ image, pageUrl, onClose }: DrawModeProps): ReactNode {
  const scope = useSessionScope();
  const svgRef = useRef<Svg>(null);
  const [color, setColor] = useState(PEN_COLORS.Red);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function extendLastStroke(pathSegment: string): void {
    setStrokes((drawn) =>
      drawn.map((stroke) =>
        stroke === drawn.at(-1) ? { ...stroke, path: stroke.path + pathSegment } : stroke,
      ),
    );
  }

  const attach = useMutation({
    async mutationFn(svg: Svg) {
      if (!(await attachDrawing(scope, await exportDrawing(svg, image), pageUrl))) return;
      onClose();
      selectTab(scope.sessionId, 'chat');
    },
  });

  return (
    <>
      <View style={styles.toolbar}>
        <PenPicker value={color} onChange={setColor} />
        <IconButton
          label="Undo"
          icon={Undo2}
          disabled={strokes.length === 0}
          onPress={() => setStrokes(strokes.slice(0, -1))}
        />
      </View>
      <Divider />
      <DrawingCanvas
        svgRef={svgRef}
        image={image}
        strokes={strokes}
        onStrokeStart={(path) => setStrokes((drawn) => [...drawn, { color, path }])}
        onStrokeExtend={extendLastStroke}
      />
      <Divider />
      <View style={styles.footer}>
        <ButtonRow>
          <Button
            label="Cancel"
            variant="secondary"
            onPress={strokes.length === 0 ? onClose : () => setIsConfirmingDiscard(true)}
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
          onConfirm={onClose}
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
