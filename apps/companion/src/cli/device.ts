import type { Command } from 'commander';
import { selectItem } from './arguments.ts';
import type { CliContext } from './context.ts';
import { formatTable } from './format.ts';

export function registerDeviceCommand(program: Command, context: CliContext): void {
  const command = program.command('device').description('list or revoke paired devices');

  command
    .command('list')
    .description('list the paired devices')
    .action(async () => {
      const { devices } = await context.control.request('device.list', {});
      const rows = devices.map(({ name, isConnected, lastSeenAt, id }) => [
        name,
        isConnected ? 'connected' : `last seen ${new Date(lastSeenAt).toLocaleString()}`,
        id,
      ]);
      context.printResult({ devices }, formatTable(rows) || 'No devices. Pair one with "pair".');
    });

  command
    .command('revoke')
    .description('end the access of a device at once')
    .argument('<device>', 'its name or id')
    .action(async (reference: string) => {
      const { devices } = await context.control.request('device.list', {});
      const device = selectItem(devices, reference, 'device');
      await context.control.request('device.revoke', { deviceId: device.id });
      context.printResult({ device }, `Revoked ${reference}.`);
    });
}
