import type { Command } from 'commander';
import type { Finding } from '../diagnostics/finding.ts';
import type { CliContext } from './context.ts';
import { formatTable } from './format.ts';

function toRows(finding: Finding): string[][] {
  const row = [finding.status, finding.name, finding.detail];
  return finding.status === 'ok' ? [row] : [row, ['', '', finding.remedy]];
}

export function registerDiagnoseCommand(program: Command, context: CliContext): void {
  program
    .command('diagnose')
    .description('check this computer and name the remedy for each problem')
    .action(async () => {
      const { runDiagnostics } = await import('../diagnostics/index.ts');
      const findings = await runDiagnostics(
        context.control,
        context.environment,
        context.dataDirectory,
      );
      context.printResult({ findings }, formatTable(findings.flatMap(toRows)));
      if (findings.some(({ status }) => status === 'error')) process.exitCode = 1;
    });
}
