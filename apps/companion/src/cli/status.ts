import type { Command } from 'commander';
import type { ServerStatus } from '../control/control-server.ts';
import { getLogPath } from '../logging/file-logger.ts';
import type { CliContext } from './context.ts';
import { formatTable, toAddressRows } from './format.ts';

export function toListenerRows({ webUrl, publicOrigin, addresses }: ServerStatus): string[][] {
  return [
    ['Web app', publicOrigin ? `${webUrl} and ${publicOrigin}` : webUrl],
    ...toAddressRows(addresses),
  ];
}

export function registerStatusCommand(program: Command, context: CliContext): void {
  program
    .command('status')
    .description('show the addresses, projects and devices of the running companion')
    .action(async () => {
      const status = await context.control.getStatus();
      const { projects } = await context.control.request('project.list', {});
      const { devices } = await context.control.request('device.list', {});
      const connectedDeviceCount = devices.filter(({ isConnected }) => isConnected).length;
      context.printResult(
        {
          ...status,
          projectCount: projects.length,
          deviceCount: devices.length,
          connectedDeviceCount,
        },
        formatTable([
          ['Status', `running (process ${status.pid})`],
          ...toListenerRows(status),
          ['Projects', String(projects.length)],
          ['Devices', `${devices.length} paired, ${connectedDeviceCount} connected`],
          ['Data', status.dataDirectory],
          ['Log', getLogPath(status.dataDirectory)],
        ]),
      );
    });
}
