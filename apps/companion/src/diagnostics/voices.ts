import type { Environment } from '../processes/environment.ts';
import type { Finding } from './finding.ts';
import { readOutput } from '../processes/read-output.ts';

interface VoiceListing {
  commandLine: [string, ...string[]];
  remedy: string;
}

function getVoiceListing(): VoiceListing {
  switch (process.platform) {
    case 'darwin':
      return {
        commandLine: ['say', '-v', '?'],
        remedy: 'Download a voice in System Settings > Accessibility > Spoken Content.',
      };
    case 'win32':
      return {
        commandLine: [
          'powershell.exe',
          '-NoProfile',
          '-Command',
          '(New-Object -ComObject SAPI.SpVoice).GetVoices() | ForEach-Object { $_.GetDescription() }',
        ],
        remedy: 'Add a voice in Settings > Time & language > Speech.',
      };
    default:
      return {
        commandLine: ['spd-say', '--list-synthesis-voices'],
        remedy: 'To hear replies on this computer, install speech-dispatcher with espeak-ng.',
      };
  }
}

export async function checkVoices(environment: Environment): Promise<Finding> {
  const name = 'Speech voices';
  const { commandLine, remedy } = getVoiceListing();
  const lines = (await readOutput(commandLine, environment))?.split('\n') ?? [];
  const voiceCount = lines.filter((line) => line !== '' && !line.includes('LANGUAGE')).length;
  if (voiceCount > 0) return { name, status: 'ok', detail: `${voiceCount} installed` };
  return { name, status: 'warning', detail: 'none found', remedy };
}
