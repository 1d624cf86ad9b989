'use dom';

import '@xterm/xterm/css/xterm.css';
import type { TerminalOutput, TerminalSize } from '@voice-coding/protocol';
import { FitAddon } from '@xterm/addon-fit';
import { Terminal } from '@xterm/xterm';
import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef, type ReactNode, type Ref } from 'react';
import type { Colors } from '../../design-system/colors.ts';
import { createTerminalTheme, enableFocusEscape, suppressQueryReplies } from './xterm-setup.ts';

const FULL_RESET_SEQUENCE = '\x1bc';
const MIN_CONTRAST_RATIO = 4.5;

export interface XtermHandle {
  showOutput: (output: TerminalOutput) => void;
  /** `finalByte` is A, B, C or D, for up, down, right and left. */
  pressArrowKey: (finalByte: string) => void;
}

/** On phones this component runs in a web view, so its props are JSON values or callbacks. */
interface XtermViewProps {
  ref: Ref<XtermHandle>;
  dom?: DOMProps;
  colors: Colors;
  fontFamily: string;
  fontScale: number;
  scrollback: number;
  onInput: (data: string) => void;
  /** Reports the size that fills the view, first when the view is ready for output. */
  onMeasure: (size: TerminalSize) => void;
  onRender: (dataLength: number) => void;
  onScrollTopChange: (isAtTop: boolean) => void;
}

export default function XtermView({
  ref,
  colors,
  fontFamily,
  fontScale,
  scrollback,
  ...callbacks
}: XtermViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const terminalRef = useRef<Terminal>(null);
  const emitInput = useEffectEvent(callbacks.onInput);
  const emitMeasure = useEffectEvent(callbacks.onMeasure);
  const emitScrollTopChange = useEffectEvent(callbacks.onScrollTopChange);

  const handle: XtermHandle = {
    showOutput(output) {
      const terminal = terminalRef.current;
      // Writes are parsed later, so a resize takes its turn in the same queue.
      if (output.kind !== 'data') {
        const { columnCount, rowCount } = output.size;
        terminal?.write(output.kind === 'screen' ? FULL_RESET_SEQUENCE : '', () =>
          terminal.resize(columnCount, rowCount),
        );
      }
      if (output.kind !== 'resize')
        terminal?.write(output.data, () => callbacks.onRender(output.data.length));
    },
    pressArrowKey(finalByte) {
      const terminal = terminalRef.current;
      terminal?.input((terminal.modes.applicationCursorKeysMode ? '\x1bO' : '\x1b[') + finalByte);
    },
  };
  useDOMImperativeHandle(
    ref as Ref<DOMImperativeFactory>,
    () => handle as unknown as DOMImperativeFactory,
    [],
  );

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const terminal = (terminalRef.current = new Terminal({
      minimumContrastRatio: MIN_CONTRAST_RATIO,
    }));
    const fitAddon = new FitAddon();
    terminal.loadAddon(fitAddon);
    suppressQueryReplies(terminal);
    enableFocusEscape(terminal);
    terminal.onData((data) => emitInput(data));
    let wasAtTop = false;
    terminal.onScroll((topLineIndex) => {
      if (wasAtTop !== (topLineIndex === 0)) emitScrollTopChange((wasAtTop = !wasAtTop));
    });
    terminal.open(container);

    const resizeObserver = new ResizeObserver(() => {
      const dimensions = fitAddon.proposeDimensions();
      if (dimensions?.cols)
        emitMeasure({ columnCount: dimensions.cols, rowCount: dimensions.rows });
    });
    resizeObserver.observe(container);
    return () => {
      resizeObserver.disconnect();
      terminal.dispose();
    };
  }, []);

  useEffect(() => {
    if (!terminalRef.current || !containerRef.current) return;
    const fontSize = Number.parseFloat(getComputedStyle(containerRef.current).fontSize) * fontScale;
    terminalRef.current.options = {
      theme: createTerminalTheme(colors),
      fontFamily,
      fontSize,
      scrollback,
    };
  }, [colors, fontFamily, fontScale, scrollback]);

  return (
    <div
      ref={containerRef}
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'auto',
        fontSize: '0.8125rem',
        background: colors.surface,
      }}
    />
  );
}
