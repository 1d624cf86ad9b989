import type { Command } from 'commander';
import { createWindowUrl, hasDisplay, openDesktopWindow } from '../window/desktop-window.ts';
import type { CliContext } from './context.ts';

export function registerOpenCommand(program: Command, context: CliContext): void {
  program
    .command('open')
    .description('open the desktop window; with --json or without a display, print its link')
    .action(async () => {
      const url = await createWindowUrl(context.control);
      if (!context.isJson && hasDisplay(context.environment)) await openDesktopWindow(url, context);
      else context.printResult({ url }, `Open this link within 2 minutes. It works once.\n${url}`);
    });
}
