import {
  sendNotification,
  subscribeToTerminal,
  type TerminalSubscription,
} from '@voice-coding/client';
import type { TerminalOutput, TerminalSize } from '@voice-coding/protocol';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { showErrorToast, useIsConnected, useSessionScope } from '../../services/index.ts';

interface TerminalConnection {
  hasOlderLines: boolean;
  /** Starts again from the current screen. */
  restartStream: () => void;
  setFittingSize: (size: TerminalSize) => void;
  sendInput: (data: string) => void;
  acknowledge: (dataLength: number) => void;
  loadOlderLines: () => void;
}

/**
 * Streams a terminal from the first time that it is visible. A PTY has one size, which follows the
 * device that last showed the terminal or typed in it.
 */
export function useTerminalConnection(
  terminalId: string,
  isVisible: boolean,
  showOutput: (output: TerminalOutput) => void,
): TerminalConnection {
  const { host, sessionId } = useSessionScope();
  const { channel } = host;
  const isConnected = useIsConnected(host);
  const [fittingSize, setFittingSize] = useState<TerminalSize>();
  const [isStreaming, setIsStreaming] = useState(false);
  const [restartCount, setRestartCount] = useState(0);
  const [hasOlderLines, setHasOlderLines] = useState(false);
  const subscriptionRef = useRef<TerminalSubscription>(null);
  const ptySizeRef = useRef<TerminalSize>(null);
  if (isVisible && fittingSize && !isStreaming) setIsStreaming(true);

  function resizePty(): void {
    if (!fittingSize || !isConnected || shallow(fittingSize, ptySizeRef.current)) return;
    ptySizeRef.current = fittingSize;
    sendNotification(channel, 'terminal.resize', { sessionId, terminalId, size: fittingSize });
  }

  const handleShown = useEffectEvent(resizePty);
  useEffect(() => {
    if (isVisible) handleShown();
  }, [isVisible, isConnected, fittingSize]);

  const handleOutput = useEffectEvent((output: TerminalOutput) => {
    if (output.kind !== 'data') ptySizeRef.current = output.size;
    if (output.kind === 'screen') setHasOlderLines(output.hasOlderLines);
    showOutput(output);
  });
  useEffect(() => {
    if (!isStreaming) return;
    subscriptionRef.current = subscribeToTerminal(channel, { sessionId, terminalId }, (output) =>
      handleOutput(output),
    );
    return subscriptionRef.current.dispose;
  }, [isStreaming, restartCount, channel, sessionId, terminalId]);

  return {
    hasOlderLines,
    restartStream: () => setRestartCount((count) => count + 1),
    setFittingSize,
    sendInput(data) {
      resizePty();
      channel.request('terminal.input', { sessionId, terminalId, data }).catch(showErrorToast);
    },
    acknowledge: (dataLength) => subscriptionRef.current?.acknowledge(dataLength),
    loadOlderLines: () => subscriptionRef.current?.loadOlderLines(),
  };
}
