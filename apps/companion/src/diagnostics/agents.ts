import type { Agent } from '@voice-coding/protocol';
import type { Finding } from './finding.ts';

export function checkAgent({
  name,
  isInstalled,
  hasCli,
  cliWarning,
  installCommand,
  signInCommand,
}: Omit<Agent, 'isCustom'>): Finding {
  if (cliWarning) return { name, status: 'warning', detail: cliWarning, remedy: `Update ${name}.` };
  const signInStep = signInCommand && `sign in with "${signInCommand}"`;
  if (isInstalled && (hasCli || !installCommand)) {
    return {
      name,
      status: 'ok',
      detail: signInStep ? `found; if signed out, ${signInStep}` : 'found',
    };
  }
  const installStep = installCommand
    ? `Run "${installCommand}"`
    : 'Correct its command with "agent add"';
  return {
    name,
    status: 'warning',
    detail: isInstalled ? 'built in, but its command-line tool was not found' : 'not found',
    remedy: `${[installStep, signInStep].filter(Boolean).join(', then ')}.`,
  };
}
