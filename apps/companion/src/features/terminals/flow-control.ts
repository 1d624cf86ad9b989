import type { IPty } from '@lydell/node-pty';

/** node-pty discards unread output 200 ms after the exit, and reports the exit only then. */
const EXIT_POLL_INTERVAL_MS = 20;

export interface FlowControl {
  pause: () => void;
  resume: () => void;
}

function hasProcessExited(pid: number): boolean {
  try {
    process.kill(pid, 0);
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

/** Pauses the output of `pty`, but only as long as its process runs. */
export function createFlowControl(pty: IPty): FlowControl {
  let exitPollTimer: ReturnType<typeof setInterval> | undefined;
  let hasExited = false;

  function resume(): void {
    clearInterval(exitPollTimer);
    exitPollTimer = undefined;
    pty.resume();
  }

  function resumeIfExited(): void {
    hasExited = hasProcessExited(pty.pid);
    if (hasExited) resume();
  }

  return {
    pause() {
      if (hasExited) return;
      pty.pause();
      exitPollTimer ??= setInterval(resumeIfExited, EXIT_POLL_INTERVAL_MS);
    },
    resume,
  };
}
