'use dom';

import '@xterm/xterm/css/xterm.css';
import type { TerminalOutput, TerminalSize } from '@voice-coding/protocol';
import { limitRepeatCounts } from '@voice-coding/protocol/repeat-limit';
import { FitAddon } from '@xterm/addon-fit';
import { Terminal } from '@xterm/xterm';
import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef, type ReactNode, type Ref } from 'react';
import type { Colors } from '../../design-system/colors.ts';
import { enableTouchScrolling } from './touch-scrolling.ts';
import { writeOutput } from './write-output.ts';
import { createTerminalTheme, enableFocusEscape, suppressQueryReplies } from './xterm-setup.ts';

const MIN_CONTRAST_RATIO = 4.5;

export interface XtermHandle {
  showOutput: (output: TerminalOutput) => void;
  /** `finalByte` is A, B, C or D, for up, down, right and left. */
  pressArrowKey: (finalByte: string) => void;
  scrollToBottom: () => void;
}

/** On phones this component runs in a web view, so its props are JSON values or callbacks. */
interface XtermViewProps {
  ref: Ref<Partial<XtermHandle>>;
  dom?: DOMProps;
  colors: Colors;
  fontFamily: string;
  /** In CSS pixels. The default follows the browser's font size. */
  fontSize?: number;
  scrollback: number;
  onInput: (data: string) => void;
  /** The view is empty and ready for output. It recurs when a phone has ended the web view's process. */
  onReady: () => void;
  /** Reports the size that fills the view. */
  onMeasure: (size: TerminalSize) => void;
  onRender: (dataLength: number) => void;
  onScrollTopChange: (isAtTop: boolean) => void;
}

export default function XtermView({
  ref,
  colors,
  fontFamily,
  fontSize,
  scrollback,
  ...callbacks
}: XtermViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const terminalRef = useRef<Terminal>(null);
  const emitInput = useEffectEvent(callbacks.onInput);
  const emitReady = useEffectEvent(callbacks.onReady);
  const emitMeasure = useEffectEvent(callbacks.onMeasure);
  const emitScrollTopChange = useEffectEvent(callbacks.onScrollTopChange);

  const handle: XtermHandle = {
    showOutput(output) {
      if (terminalRef.current) writeOutput(terminalRef.current, output, callbacks.onRender);
    },
    pressArrowKey(finalByte) {
      const terminal = terminalRef.current;
      terminal?.input((terminal.modes.applicationCursorKeysMode ? '\x1bO' : '\x1b[') + finalByte);
    },
    scrollToBottom: () => terminalRef.current?.scrollToBottom(),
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
    limitRepeatCounts(terminal.parser);
    enableFocusEscape(terminal);
    terminal.onData((data) => emitInput(data));
    let wasAtTop = false;
    terminal.onScroll((topLineIndex) => {
      const isAtTop = topLineIndex === 0 && terminal.buffer.active.baseY > 0;
      if (isAtTop !== wasAtTop) emitScrollTopChange((wasAtTop = isAtTop));
    });
    terminal.open(container);
    enableTouchScrolling(terminal);
    emitReady();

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
    terminalRef.current.options = {
      theme: createTerminalTheme(colors),
      fontFamily,
      fontSize: fontSize ?? Number.parseFloat(getComputedStyle(containerRef.current).fontSize),
      scrollback,
    };
  }, [colors, fontFamily, fontSize, scrollback]);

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
