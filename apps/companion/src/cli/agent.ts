import type { Agent } from '@voice-coding/protocol';
import type { Command } from 'commander';
import { resolveFileArgument, resolveUserPath, selectItem } from './arguments.ts';
import type { CliContext } from './context.ts';
import { formatTable } from './format.ts';

function describeAvailability({ isInstalled, installCommand }: Agent): string {
  if (isInstalled) return 'found';
  return installCommand ? `not found; install it with "${installCommand}"` : 'not found';
}

export function registerAgentCommand(program: Command, context: CliContext): void {
  const command = program.command('agent').description('add, list or remove coding agents');

  command
    .command('add')
    .description('register a program that speaks the Agent Client Protocol on stdio')
    .usage('[options] <name> -- <command> [args...]')
    .argument('<name>', 'the name to show in the app')
    .argument('<command>', 'a path, or a program on the PATH of your login shell')
    .argument('[args...]', 'its arguments; the agent runs in the project folder')
    .action(async (name: string, executable: string, args: string[]) => {
      const result = await context.control.request('agent.add', {
        name,
        command: /[/\\]/.test(executable) ? resolveUserPath(executable) : executable,
        // The agent starts in the project's directory.
        args: args.map(resolveFileArgument),
      });
      const warning = result.agent.isInstalled
        ? ''
        : ` It cannot start yet: ${executable} was not found.`;
      context.printResult(result, `Added ${result.agent.name}.${warning}`);
    });

  command
    .command('list')
    .description('list the agents and whether each is installed')
    .action(async () => {
      const { agents } = await context.control.request('agent.list', {});
      const rows = agents.map((agent) => [agent.name, describeAvailability(agent)]);
      context.printResult({ agents }, formatTable(rows));
    });

  command
    .command('remove')
    .description('remove an agent that "agent add" registered')
    .argument('<agent>', 'its name or id')
    .action(async (reference: string) => {
      const { agents } = await context.control.request('agent.list', {});
      const agent = selectItem(agents, reference, 'agent');
      await context.control.request('agent.remove', { agentId: agent.id });
      context.printResult({ agent }, `Removed ${agent.name}.`);
    });
}
