import type { Environment } from '../processes/environment.ts';

export type InhibitScope = 'always' | 'onMainsPower';

const APP_NAME = 'Voice Coding Assistant';
const REASON = 'Keeping your agents reachable';

/** Resets the idle timer (`ES_SYSTEM_REQUIRED` is 1) every 30 s until stdin ends. */
function getPowerShellScript(scope: InhibitScope): string {
  const condition =
    scope === 'always'
      ? '$true'
      : "[Windows.Forms.SystemInformation]::PowerStatus.PowerLineStatus -ne 'Offline'";
  return `
    Add-Type -AssemblyName System.Windows.Forms
    Add-Type -Namespace Win32 -Name Power -MemberDefinition '[DllImport("kernel32.dll")] public static extern uint SetThreadExecutionState(uint flags);'
    $endOfInput = [Console]::OpenStandardInput().CopyToAsync([IO.Stream]::Null)
    do { if (${condition}) { [Win32.Power]::SetThreadExecutionState(1) } } until ($endOfInput.Wait(30000))`;
}

/**
 * Returns a command that prevents idle sleep until its stdin ends, so that it cannot outlive the
 * companion. The Linux commands ignore `scope`.
 */
export function getInhibitCommand(
  scope: InhibitScope,
  environment: Environment,
): [string, ...string[]] {
  switch (process.platform) {
    case 'darwin':
      return ['caffeinate', scope === 'always' ? '-i' : '-s', 'cat'];
    case 'win32': {
      const encodedScript = Buffer.from(getPowerShellScript(scope), 'utf16le').toString('base64');
      return [
        'powershell.exe',
        '-NoProfile',
        '-InputFormat',
        'None',
        '-EncodedCommand',
        encodedScript,
      ];
    }
    default:
      // GNOME's idle suspend consults its session manager instead of logind.
      return environment.XDG_CURRENT_DESKTOP?.includes('GNOME')
        ? [
            'gnome-session-inhibit',
            '--inhibit',
            'suspend',
            '--app-id',
            APP_NAME,
            '--reason',
            REASON,
            'cat',
          ]
        : ['systemd-inhibit', '--what=sleep', `--who=${APP_NAME}`, `--why=${REASON}`, 'cat'];
  }
}
