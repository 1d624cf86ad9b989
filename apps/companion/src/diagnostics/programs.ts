import { findChromium } from '../chromium/find-chromium.ts';
import { getInhibitCommand } from '../power/inhibit-command.ts';
import type { Environment } from '../processes/environment.ts';
import type { Finding } from './finding.ts';
import { readOutput } from '../processes/read-output.ts';

const MIN_NODE_VERSION = 24;

export function checkNode(): Finding {
  const finding = { name: 'Node', detail: process.versions.node };
  if (Number.parseInt(process.versions.node) >= MIN_NODE_VERSION)
    return { ...finding, status: 'ok' };
  return { ...finding, status: 'error', remedy: `Install Node ${MIN_NODE_VERSION} or later.` };
}

export async function checkGit(environment: Environment): Promise<Finding> {
  const name = 'git';
  const version = await readOutput(['git', '--version'], environment);
  if (version) return { name, status: 'ok', detail: version.replace('git version ', '') };
  const remedy = 'Install git to get diffs, branches and worktrees.';
  return { name, status: 'error', detail: 'not found', remedy };
}

export async function checkChromium(environment: Environment): Promise<Finding> {
  const name = 'Chromium';
  const path = await findChromium(environment);
  if (path) return { name, status: 'ok', detail: path };
  const remedy = 'Install Chromium, Chrome or Edge for the desktop window and the Browser panel.';
  return { name, status: 'warning', detail: 'not found', remedy };
}

export async function checkSleepPrevention(environment: Environment): Promise<Finding> {
  const name = 'Keep awake';
  const commandLine = getInhibitCommand('always', environment);
  const [command] = commandLine;
  if ((await readOutput(commandLine, environment)) !== null)
    return { name, status: 'ok', detail: command };
  const remedy = 'If this computer sleeps when idle, turn that off in its power settings.';
  return { name, status: 'warning', detail: `${command} is missing or was refused`, remedy };
}
