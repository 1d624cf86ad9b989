import { existsSync, realpathSync } from 'node:fs';
import type { Project } from '@voice-coding/protocol';
import type { Command } from 'commander';
import { resolveUserPath, selectItem } from './arguments.ts';
import type { CliContext } from './context.ts';
import { formatTable } from './format.ts';

function selectProject(projects: Project[], reference: string): Project {
  const typedPath = resolveUserPath(reference);
  const realPath = existsSync(typedPath) ? realpathSync.native(typedPath) : typedPath;
  return (
    projects.find(({ path }) => path === realPath) ?? selectItem(projects, reference, 'project')
  );
}

export function registerProjectCommand(program: Command, context: CliContext): void {
  const command = program.command('project').description('add, list or remove projects');

  command
    .command('add')
    .description('open a folder as a project')
    .argument('<path>', 'the project folder', resolveUserPath)
    .action(async (path: string) => {
      const result = await context.control.request('project.add', { path });
      context.printResult(result, `Added ${result.project.path}.`);
    });

  command
    .command('list')
    .description('list the projects')
    .action(async () => {
      const { projects } = await context.control.request('project.list', {});
      const rows = projects.map(({ name, active, path }) => [
        name,
        active ? 'active' : 'inactive',
        path,
      ]);
      context.printResult(
        { projects },
        formatTable(rows) || 'No projects. Add one with "project add <path>".',
      );
    });

  command
    .command('remove')
    .description('remove a project and its sessions; the folder stays on disk')
    .argument('<project>', 'its path, name or id')
    .action(async (reference: string) => {
      const { projects } = await context.control.request('project.list', {});
      const project = selectProject(projects, reference);
      await context.control.request('project.remove', { projectId: project.id });
      context.printResult({ project }, `Removed ${project.name}. Its folder is unchanged.`);
    });
}
