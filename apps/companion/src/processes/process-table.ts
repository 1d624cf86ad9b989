import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { Environment } from './environment.ts';

/** Descendants inherit this variable, which identifies their tree after their parent has exited. */
export const TREE_TAG_VARIABLE = 'VOICE_CODING_PROCESS_TREE';
const TREE_TAG_PATTERN = new RegExp(`(?:^|[\\0 ])${TREE_TAG_VARIABLE}=([\\w-]+)`);
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** The operating system reuses a `pid`, but never with the same `startTime`. */
export interface ProcessIdentity {
  pid: number;
  /** In a unit that depends on the platform; a later process has a value at least as large. */
  startTime: number;
}

export interface ProcessEntry extends ProcessIdentity {
  parentPid: number;
  treeTag: string | undefined;
}

async function readOutput(
  command: string,
  args: string[],
  environment: Environment,
): Promise<string> {
  const options = { env: environment, maxBuffer: MAX_OUTPUT_BYTES, windowsHide: true };
  return (await promisify(execFile)(command, args, options)).stdout;
}

/** Resolves to an empty string if the process has exited or belongs to another user. */
function readProcFile(path: string): Promise<string> {
  return readFile(`/proc/${path}`, 'latin1').catch(() => '');
}

async function readLinuxEntry(pid: number): Promise<ProcessEntry | undefined> {
  const stat = await readProcFile(`${pid}/stat`);
  // The fields after the command name, starting with field 3 of proc_pid_stat(5).
  const fields = stat.slice(stat.lastIndexOf(')') + 2).split(' ');
  if (!stat || fields[0] === 'Z') return undefined;
  const treeTag = TREE_TAG_PATTERN.exec(await readProcFile(`${pid}/environ`))?.[1];
  return { pid, parentPid: Number(fields[1]), startTime: Number(fields[19]), treeTag };
}

async function readLinuxTable(): Promise<ProcessEntry[]> {
  const pids = (await readdir('/proc')).map(Number).filter(Number.isInteger);
  return (await Promise.all(pids.map(readLinuxEntry))).filter((entry) => entry !== undefined);
}

/** Parses the columns `pid`, `ppid`, `state`, `lstart` (in UTC) and `command` of BSD `ps -E`. */
export function parsePsOutput(output: string): ProcessEntry[] {
  return output
    .matchAll(/^ *(\d+) +(\d+) +[^Z\s]\S* +(\w{3} \w{3} +\d+ [\d:]{8} \d{4})(.*)$/gm)
    .map(([, pid, parentPid, startDate = '', command = '']) => ({
      pid: Number(pid),
      parentPid: Number(parentPid),
      startTime: Date.parse(`${startDate} UTC`),
      treeTag: TREE_TAG_PATTERN.exec(command)?.[1],
    }))
    .toArray();
}

async function readMacTable(): Promise<ProcessEntry[]> {
  const args = ['-axwwE', '-o', 'pid=,ppid=,state=,lstart=,command='];
  return parsePsOutput(await readOutput('/bin/ps', args, { LC_ALL: 'C', TZ: 'UTC' }));
}

/** Windows does not expose the environment of other processes, so entries have no `treeTag`. */
async function readWindowsTable(environment: Environment): Promise<ProcessEntry[]> {
  const script =
    "Get-CimInstance Win32_Process | Where-Object CreationDate | ForEach-Object { $_.ProcessId, $_.ParentProcessId, ([DateTimeOffset]$_.CreationDate).ToUnixTimeMilliseconds() -join ' ' }";
  const args = ['-NoProfile', '-NonInteractive', '-Command', script];
  return (await readOutput('powershell.exe', args, environment))
    .matchAll(/^(\d+) (\d+) (\d+)/gm)
    .map(([, pid, parentPid, startTime]) => ({
      pid: Number(pid),
      parentPid: Number(parentPid),
      startTime: Number(startTime),
      treeTag: undefined,
    }))
    .toArray();
}

/** Lists the running processes, without zombies. */
export function readProcessTable(environment: Environment): Promise<ProcessEntry[]> {
  if (process.platform === 'linux') return readLinuxTable();
  return process.platform === 'win32' ? readWindowsTable(environment) : readMacTable();
}

export async function findProcess(
  pid: number,
  environment: Environment,
): Promise<ProcessEntry | undefined> {
  if (process.platform === 'linux') return readLinuxEntry(pid);
  return (await readProcessTable(environment)).find((entry) => entry.pid === pid);
}

/** Linux counts `startTime` from boot, so it identifies a process only together with this id. */
export async function readBootId(): Promise<string> {
  return process.platform === 'linux' ? readProcFile('sys/kernel/random/boot_id') : '';
}
