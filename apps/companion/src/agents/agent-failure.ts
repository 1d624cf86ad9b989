import { CommandError } from '@voice-coding/protocol';
import type { AgentProfile } from './agent-profile.ts';

const MAX_DETAIL_LENGTH = 300;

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
  | { kind: 'requestFailed'; detail: string };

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

function describeCause(profile: AgentProfile, cause: FailureCause): string {
  const { name, command, installCommand, signInCommand } = profile;
  const installHint = installCommand ? ` with "${installCommand}"` : '';
  switch (cause.kind) {
    case 'missingExecutable':
      return `${name} could not start because "${command}" was not found on your desktop. Install it${installHint}, then retry.`;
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
    case 'requestFailed':
      return `${name} reported an error: ${formatDetail(cause.detail)}. Retry, or check the agent on your desktop.`;
  }
}

/** A failure that affects only the session of one agent. `userMessage` gives cause and remedy. */
export class AgentFailure extends CommandError {
  readonly kind: FailureCause['kind'];

  constructor(profile: AgentProfile, cause: FailureCause) {
    super(
      'unavailable',
      `agentId ${profile.id} failed: ${cause.kind}`,
      describeCause(profile, cause),
    );
    this.kind = cause.kind;
  }
}
