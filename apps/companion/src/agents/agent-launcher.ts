import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { existsSync } from 'node:fs';
import type { Readable, Writable } from 'node:stream';
import { stripVTControlCharacters } from 'node:util';
import { findExecutable } from '../processes/environment.ts';
import type { ProcessSupervisor } from '../processes/index.ts';
import type { ProcessIdentity } from '../processes/process-table.ts';
import { AgentFailure, type AgentExit } from './agent-failure.ts';
import type { AgentProfile } from './agent-profile.ts';
import { checkCliVersion } from './cli-version.ts';

const MAX_ERROR_OUTPUT_LENGTH = 4096;
/** The exit code by which shells report a command that could not be executed. */
const SPAWN_FAILURE_EXIT_CODE = 127;

export interface AgentProcess {
  stdin: Writable;
  stdout: Readable;
  exited: Promise<AgentExit>;
  /** Texts for the user about how this process differs from the CLI at the desk. */
  warnings?: string[];
  /** The process and its descendants. */
  listProcesses?: () => Promise<ProcessIdentity[]>;
  /** Ends the process and its descendants. Never rejects. */
  terminate: () => Promise<void>;
}

interface LaunchRequest {
  profile: AgentProfile;
  /** `null` for a process that only reads conversations. */
  sessionId: string | null;
  workDir: string;
  /** A variable of the login shell that the process must not inherit. */
  omittedVariable?: string;
}

export type AgentLauncher = (request: LaunchRequest) => Promise<AgentProcess>;

function waitForExit(child: ChildProcessWithoutNullStreams): Promise<AgentExit> {
  let errorOutput = '';
  child.stderr.setEncoding('utf8').on('data', (chunk: string) => {
    errorOutput = (errorOutput + chunk).slice(-MAX_ERROR_OUTPUT_LENGTH);
  });
  return new Promise((resolve) => {
    child.on('error', ({ message }) =>
      resolve({ exitCode: SPAWN_FAILURE_EXIT_CODE, signal: null, errorOutput: message }),
    );
    child.on('exit', (exitCode, signal) =>
      resolve({ exitCode, signal, errorOutput: stripVTControlCharacters(errorOutput) }),
    );
  });
}

export function createProcessLauncher(processes: ProcessSupervisor): AgentLauncher {
  return async ({ profile, sessionId, workDir, omittedVariable }) => {
    const environment = await processes.getEnvironment();
    const executablePath = await findExecutable(profile.command, environment);
    if (!executablePath) throw new AgentFailure(profile, { kind: 'missingExecutable' });
    if (!existsSync(workDir)) {
      throw new AgentFailure(profile, { kind: 'missingDirectory', workDir });
    }
    // An adapter spawns the CLI without a shell, which on Windows excludes `.cmd` files.
    const cliPath = profile.cliCommand
      ? await findExecutable(profile.cliCommand, { ...environment, PATHEXT: '.EXE' })
      : null;
    const cliWarning = await checkCliVersion(profile, cliPath, environment);
    const restriction = await profile.findRestriction?.(workDir, environment);
    const variables = {
      ...(await profile.getVariables?.({
        cliPath: cliWarning ? null : cliPath,
        workDir,
        environment,
      })),
      ...(omittedVariable && { [omittedVariable]: undefined }),
    };

    // Unlike `node:child_process`, it can run the `.cmd` files that npm installs on Windows.
    const { default: spawn } = await import('cross-spawn');
    const tree = await processes.createProcessTree(sessionId);
    const child = spawn(executablePath, profile.args, {
      cwd: workDir,
      env: { ...tree.environment, PWD: workDir, ...variables },
      // Its own process group keeps Ctrl-C in the companion's terminal from reaching the agent.
      detached: process.platform !== 'win32',
      windowsHide: true,
    }) as ChildProcessWithoutNullStreams;
    if (child.pid !== undefined) tree.attachRoot(child.pid);
    return {
      stdin: child.stdin,
      stdout: child.stdout,
      exited: waitForExit(child),
      warnings: [cliWarning, restriction].flatMap((text) => text ?? []),
      listProcesses: tree.listMembers,
      terminate: tree.terminate,
    };
  };
}
