import { CommandError } from '@voice-coding/protocol';
import type { AgentProfile } from './agent-profile.ts';

const MAX_DETAIL_LENGTH = 300;
const DAY_MS = 24 * 60 * 60_000;

export interface AgentExit {
  exitCode: number | null;
  signal: string | null;
  /** The end of the process's stderr. */
  errorOutput: string;
}

type FailureCause =
  | { kind: 'missingExecutable' }
  | { kind: 'missingDirectory'; workDir: string }
  | ({ kind: 'exited' } & AgentExit)
  | { kind: 'unsupportedVersion'; version: string }
  | { kind: 'unresponsive' }
  | { kind: 'signedOut' }
  | { kind: 'imageUnsupported' }
  | { kind: 'conversationInUse' }
  | { kind: 'usageLimit'; detail: string; resetsAt: number | undefined; now: number }
  | { kind: 'requestFailed' | 'notFound' | 'resumeFailed'; detail: string };

function formatDetail(detail: string): string {
  return detail.trim().slice(0, MAX_DETAIL_LENGTH).replace(/\.$/, '');
}

function describeExit({ exitCode, signal, errorOutput }: AgentExit): string {
  const lines = errorOutput.trim().split('\n');
  const detail = formatDetail(
    lines.findLast((line) => /error\b.*:/i.test(line)) ?? lines.at(-1) ?? '',
  );
  const status = exitCode === null ? `signal ${signal ?? 'unknown'}` : `exit code ${exitCode}`;
  return detail ? `${status}: ${detail}` : status;
}

/** In the desktop's time zone. The text is stored, so it names the day and no duration. */
function formatResetTime(resetsAt: number, now: number): string {
  const date = new Date(resetsAt);
  const time = date.toLocaleTimeString('en-US', { hour: 'numeric', minute: '2-digit' });
  const day = date.toLocaleDateString(
    'en-US',
    resetsAt - now < 6 * DAY_MS ? { weekday: 'long' } : { month: 'long', day: 'numeric' },
  );
  return `at ${time} on ${day}`;
}

function describeCause(profile: AgentProfile, cause: FailureCause): string {
  const { name, command, installCommand, signInCommand } = profile;
  const installHint = installCommand ? ` with "${installCommand}"` : '';
  switch (cause.kind) {
    case 'missingExecutable':
      return `${name} could not start because "${command}" was not found on your desktop. Install it${installHint} where your login shell finds it, then retry.`;
    case 'missingDirectory':
      return `${name} could not start because the folder ${cause.workDir} no longer exists. Restore it, then retry.`;
    case 'exited':
      return `${name} stopped unexpectedly (${describeExit(cause)}). Retry, or send a new message, to restart it.`;
    case 'unsupportedVersion':
      return `${name} version ${cause.version} is not supported, because it could edit files and run commands without asking. Uninstall it, install version ${String(profile.majorVersion)}${installHint}, then retry.`;
    case 'unresponsive':
      return `${name} stopped responding and was shut down. Retry, or send a new message, to restart it.`;
    case 'signedOut':
      return `${name} is signed out. Sign in on your desktop${signInCommand ? ` with "${signInCommand}"` : ''}, then retry.`;
    case 'imageUnsupported':
      return `${name} does not accept images. Send the message again without the image.`;
    case 'conversationInUse':
      return `This conversation is still open in ${name} on your desktop. Quit it there, then retry.`;
    case 'resumeFailed':
      return `${name} could not continue this conversation: ${formatDetail(cause.detail)}. Retry, or clear the session to start a new one.`;
    case 'usageLimit':
      return cause.resetsAt === undefined
        ? `${name} has reached its usage limit: ${formatDetail(cause.detail)}.`
        : `${name} has reached its usage limit. It resets ${formatResetTime(cause.resetsAt, cause.now)}.`;
    case 'notFound':
    case 'requestFailed':
      return `${name} reported an error: ${formatDetail(cause.detail)}. Retry, or check the agent on your desktop.`;
  }
}

/** A failure that affects only the session of one agent. `userMessage` gives cause and remedy. */
export class AgentFailure extends CommandError {
  readonly kind: FailureCause['kind'];
  /** The agent's own words, if it gave any. */
  readonly detail: string;

  constructor(profile: AgentProfile, cause: FailureCause) {
    super(
      'unavailable',
      `agentId ${profile.id} failed: ${cause.kind}`,
      describeCause(profile, cause),
    );
    this.kind = cause.kind;
    this.detail = 'detail' in cause ? cause.detail : '';
  }
}
