import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

export const SPEAKER_SINK = 'virtual_speaker';
export const MICROPHONE_SINK = 'microphone_input';
const STARTUP_TIMEOUT_MS = 30_000;

export interface AudioServers extends AsyncDisposable {
  /** Connects a client process to these servers, and to no other. */
  environment: Record<string, string>;
}

/** Starts a private PulseAudio with a virtual speaker and microphone, and a speech-dispatcher. */
export async function startAudioServers(): Promise<AudioServers> {
  await using resources = new AsyncDisposableStack();
  // TMPDIR can be longer than the 107 bytes of a Unix socket path.
  const directory = await mkdtemp('/tmp/virtual-audio-');
  resources.defer(() => rm(directory, { recursive: true, force: true }));
  const getPath = (fileName: string): string => join(directory, fileName);
  const environment = {
    PATH: process.env.PATH ?? '',
    HOME: directory,
    XDG_RUNTIME_DIR: directory,
    DBUS_SESSION_BUS_ADDRESS: 'disabled:',
    DBUS_SYSTEM_BUS_ADDRESS: 'disabled:',
    PULSE_SERVER: `unix:${getPath('pulse.socket')}`,
    SPEECHD_ADDRESS: `unix_socket:${getPath('speechd.socket')}`,
    // A client that cannot connect runs this command to start its own server.
    SPEECHD_CMD: '/bin/false',
  };

  async function startServer(command: string, args: string[], socketName: string): Promise<void> {
    const server = spawn(command, args, { env: environment, stdio: ['ignore', 'ignore', 'pipe'] });
    let errorOutput = '';
    server.stderr.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));
    await once(server, 'spawn');
    const exit = once(server, 'exit');
    resources.defer(async () => {
      server.kill('SIGKILL');
      await exit;
    });
    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    while (!existsSync(getPath(socketName))) {
      if (server.exitCode !== null || Date.now() > deadline) {
        throw new Error(`${command} did not create ${socketName}: ${errorOutput}`);
      }
      await setTimeout(50);
    }
  }

  // `norewinds` limits a null sink's buffer to 50 ms; the default of 2 s delays new streams.
  const pulseModules = [
    `module-null-sink sink_name=${SPEAKER_SINK} rate=48000 norewinds=1`,
    `module-null-sink sink_name=${MICROPHONE_SINK} rate=48000 channels=1 norewinds=1`,
    `module-remap-source source_name=virtual_microphone master=${MICROPHONE_SINK}.monitor`,
  ];
  const configFiles = {
    'server.pa': [
      ...pulseModules.map((module) => `load-module ${module}`),
      `set-default-sink ${SPEAKER_SINK}`,
      'set-default-source virtual_microphone',
      `load-module module-native-protocol-unix socket=${getPath('pulse.socket')} auth-anonymous=1`,
    ],
    'espeak-ng.conf': [],
    'speechd.conf': [
      'AudioOutputMethod "pulse"',
      `AddModule "espeak-ng" "sd_espeak-ng" "${getPath('espeak-ng.conf')}"`,
      'DefaultModule espeak-ng',
      'DefaultVolume 0',
    ],
  };
  for (const [fileName, lines] of Object.entries(configFiles)) {
    await writeFile(getPath(fileName), `${lines.join('\n')}\n`);
  }

  await startServer(
    'pulseaudio',
    [
      '-n',
      `--file=${getPath('server.pa')}`,
      '--exit-idle-time=-1',
      '--disable-shm',
      '--realtime=no',
    ],
    'pulse.socket',
  );
  await startServer(
    'speech-dispatcher',
    [
      '--run-single',
      '--timeout=0',
      '--communication-method=unix_socket',
      `--socket-path=${getPath('speechd.socket')}`,
      `--config-dir=${directory}`,
    ],
    'speechd.socket',
  );

  const servers = resources.move();
  return { environment, [Symbol.asyncDispose]: () => servers.disposeAsync() };
}
