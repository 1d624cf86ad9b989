import { execFile, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

/** Debian's `python3-gi` serves only this interpreter. */
const PYTHON_PATH = '/usr/bin/python3';

interface DesktopNotification {
  id: number;
  title: string;
  body: string;
}

type ServerEvent = { type: 'ready' | 'posted' | 'closed' } & DesktopNotification;

interface DesktopSession extends AsyncDisposable {
  busAddress: string;
  /** Those that are posted and not closed. */
  listNotifications: () => DesktopNotification[];
  clickNotification: (notification: DesktopNotification) => void;
  /** Sends what a desktop sends to the active player for a media key. */
  pressMediaKey: (method: 'PlayPause' | 'Next') => Promise<void>;
}

/** Starts a private D-Bus session bus with a notification server. It can activate no service. */
export async function startDesktopSession(): Promise<DesktopSession> {
  await using resources = new AsyncDisposableStack();
  const directory = await mkdtemp('/tmp/desktop-session-');
  resources.defer(() => rm(directory, { recursive: true, force: true }));
  const busAddress = `unix:path=${join(directory, 'bus')}`;
  const env = { PATH: process.env.PATH, DBUS_SESSION_BUS_ADDRESS: busAddress };

  /** Resolves at the first line of output. */
  async function startServer(
    command: string,
    args: string[],
  ): Promise<ChildProcessWithoutNullStreams> {
    const server = spawn(command, args, { env });
    let errorOutput = '';
    server.stderr.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));
    resources.defer(() => void server.kill());
    await Promise.race([once(server.stdout, 'data'), once(server, 'exit')]);
    if (server.exitCode !== null) throw new Error(`${command} exited: ${errorOutput}`);
    return server;
  }

  async function callMethod(destination: string, path: string, method: string): Promise<string> {
    const args = ['--session', '--print-reply', `--dest=${destination}`, path, method];
    return (await promisify(execFile)('dbus-send', args, { env })).stdout;
  }

  const configPath = join(directory, 'bus.conf');
  await writeFile(
    configPath,
    `<busconfig><type>session</type><listen>${busAddress}</listen><policy context="default">
     <allow send_destination="*"/><allow receive_sender="*"/><allow own="*"/></policy></busconfig>`,
  );
  await startServer('dbus-daemon', [`--config-file=${configPath}`, '--print-address']);
  const server = await startServer(PYTHON_PATH, [
    join(import.meta.dirname, 'notification-server.py'),
  ]);
  const notifications = new Map<number, DesktopNotification>();
  createInterface(server.stdout).on('line', (line) => {
    const { type, ...notification } = JSON.parse(line) as ServerEvent;
    if (type === 'posted') notifications.set(notification.id, notification);
    else notifications.delete(notification.id);
  });

  const servers = resources.move();
  return {
    busAddress,
    listNotifications: () => [...notifications.values()],
    clickNotification: ({ id }) => void server.stdin.write(`${id}\n`),
    async pressMediaKey(method) {
      const names = await callMethod('org.freedesktop.DBus', '/', 'org.freedesktop.DBus.ListNames');
      const [player] = /org\.mpris\.MediaPlayer2\.[\w.]+/.exec(names) ?? [];
      if (!player) throw new Error(`no MPRIS player is on the bus: ${names}`);
      await callMethod(
        player,
        '/org/mpris/MediaPlayer2',
        `org.mpris.MediaPlayer2.Player.${method}`,
      );
    },
    [Symbol.asyncDispose]: () => servers.disposeAsync(),
  };
}
