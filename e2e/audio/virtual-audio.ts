import { execFile, spawn } from 'node:child_process';
import { promisify } from 'node:util';
import type { LaunchOptions } from '@playwright/test';
import { SAMPLE_RATE } from '../../apps/mobile/src/platform/speech/web/audio-format.ts';
import { getChromiumLaunchOptions } from '../fixtures/chromium.ts';
import { MICROPHONE_SINK, SPEAKER_SINK, startAudioServers } from './audio-servers.ts';

const runProgram = promisify(execFile);
const FORMAT_ARGS = ['--raw', '--format=float32le', '--channels=1', `--rate=${SAMPLE_RATE}`];
/** -40 dBFS. */
const AUDIBLE_AMPLITUDE = 0.01;

export interface SoundMonitor extends Disposable {
  /** `Date.now()` at the first and the last audible sample so far. */
  firstSoundAt: number | null;
  lastSoundAt: number | null;
  audibleDurationMs: number;
  /** The recording so far, and `Date.now()` at its first sample. */
  chunks: Float32Array[];
  startedAt: number;
}

interface VirtualDevice {
  /** Resolves when the playback has ended. */
  playSamples: (samples: Float32Array) => Promise<void>;
  startMonitor: () => SoundMonitor;
}

export interface VirtualAudio extends AsyncDisposable {
  /** Starts Chromium on the virtual devices, with the microphone permitted. */
  launchOptions: LaunchOptions;
  microphone: VirtualDevice;
  speaker: VirtualDevice;
  /** Feeds the speaker's output into the microphone. */
  startLoopback: (gainDb?: number) => Promise<AsyncDisposable>;
}

export async function startVirtualAudio(): Promise<VirtualAudio> {
  const { executablePath, args } = await getChromiumLaunchOptions();
  const servers = await startAudioServers();
  const env = servers.environment;

  const createDevice = (sinkName: string): VirtualDevice => ({
    async playSamples(samples) {
      const playback = runProgram('pacat', [`--device=${sinkName}`, ...FORMAT_ARGS], { env });
      playback.child.stdin?.end(samples);
      await playback;
    },
    startMonitor: () => startSoundMonitor(`${sinkName}.monitor`, env),
  });

  return {
    ...servers,
    launchOptions: {
      executablePath,
      env,
      ignoreDefaultArgs: ['--mute-audio'],
      args: [...args, '--enable-speech-dispatcher', '--use-fake-ui-for-media-stream'],
    },
    microphone: createDevice(MICROPHONE_SINK),
    speaker: createDevice(SPEAKER_SINK),
    async startLoopback(gainDb = 0) {
      const moduleArgs = [
        `source=${SPEAKER_SINK}.monitor`,
        `sink=${MICROPHONE_SINK}`,
        'latency_msec=60',
        'adjust_time=0',
      ];
      const { stdout } = await runProgram(
        'pactl',
        ['load-module', 'module-loopback', ...moduleArgs],
        { env },
      );
      const { stdout: streams } = await runProgram('pactl', ['list', 'short', 'sink-inputs'], {
        env,
      });
      const streamIndex = /^(\d+)\t.*module-loopback/m.exec(streams)?.[1] ?? '';
      const volume = (10 ** (gainDb / 20)).toFixed(4);
      await runProgram('pactl', ['set-sink-input-volume', streamIndex, volume], { env });
      return {
        async [Symbol.asyncDispose]() {
          await runProgram('pactl', ['unload-module', stdout.trim()], { env });
        },
      };
    },
  };
}

export function isAudible(sample: number): boolean {
  return Math.abs(sample) > AUDIBLE_AMPLITUDE;
}

function startSoundMonitor(sourceName: string, env: Record<string, string>): SoundMonitor {
  const recorder = spawn('parec', [`--device=${sourceName}`, '--latency-msec=10', ...FORMAT_ARGS], {
    env,
  });
  const monitor: SoundMonitor = {
    firstSoundAt: null,
    lastSoundAt: null,
    audibleDurationMs: 0,
    chunks: [],
    startedAt: Infinity,
    [Symbol.dispose]: () => void recorder.kill(),
  };
  let sampleCount = 0;
  recorder.stdout.on('data', (chunk: Buffer) => {
    const samples = new Float32Array(new Uint8Array(chunk).buffer);
    const getSampleTime = (index: number): number =>
      Date.now() - (1000 * (samples.length - index)) / SAMPLE_RATE;
    monitor.chunks.push(samples);
    // The chunk that was delayed least dates the start best.
    monitor.startedAt = Math.min(monitor.startedAt, getSampleTime(-sampleCount));
    sampleCount += samples.length;
    if (!samples.some(isAudible)) return;
    monitor.firstSoundAt ??= getSampleTime(samples.findIndex(isAudible));
    monitor.lastSoundAt = getSampleTime(samples.findLastIndex(isAudible));
    monitor.audibleDurationMs += (1000 * samples.length) / SAMPLE_RATE;
  });
  return monitor;
}
