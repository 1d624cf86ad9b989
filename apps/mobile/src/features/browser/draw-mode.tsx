import { getBase64ByteCount, MAX_IMAGE_BYTES, type PageImage } from '@voice-coding/protocol';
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
  showToast,
  spacing,
} from '../../design-system/index.ts';
import { showErrorToast, useSessionScope } from '../../services/index.ts';
import { selectTab } from '../panels/layout-store.ts';
import { DrawingCanvas, exportDrawing, type Stroke } from './drawing-canvas.tsx';
import { PEN_COLORS, PenPicker } from './pen-picker.tsx';

interface DrawModeProps {
  image: PageImage;
  pageUrl: string;
  onClose: () => void;
}

export function DrawMode({ image, pageUrl, onClose }: DrawModeProps): ReactNode {
  const { host, sessionId } = useSessionScope();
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

  async function attachDrawing(): Promise<void> {
    if (!svgRef.current) return;
    const data = await exportDrawing(svgRef.current, image);
    if (getBase64ByteCount(data) > MAX_IMAGE_BYTES) {
      showToast(
        `The snapshot is over ${MAX_IMAGE_BYTES / 1024 ** 2} MB, which is too large to send.`,
        'danger',
      );
      return;
    }
    host.attachments.setImage(sessionId, { mimeType: 'image/png', data, pageUrl });
    onClose();
    selectTab(sessionId, 'chat');
  }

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
            onPress={() => void attachDrawing().catch(showErrorToast)}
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
