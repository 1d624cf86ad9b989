import { Command } from 'commander';
import envPaths from 'env-paths';
import { createControlClient, type ControlClient } from '../control/control-client.ts';
import type { Environment } from '../processes/environment.ts';
import { getUserEnvironment } from '../server/user-environment.ts';
import { resolveUserPath } from './arguments.ts';

/** What every subcommand needs. Read it inside an action, after the options have been parsed. */
export interface CliContext {
  readonly environment: Environment;
  readonly dataDirectory: string;
  readonly isJson: boolean;
  readonly control: ControlClient;
  /** Prints `result` under `--json`, and `text` otherwise. */
  printResult: (result: object, text: string) => void;
}

function createCliContext(program: Command, environment: Environment): CliContext {
  const getOptions = (): { dataDirectory: string; json?: true } => program.opts();
  return {
    environment,
    get dataDirectory() {
      return getOptions().dataDirectory;
    },
    get isJson() {
      return getOptions().json ?? false;
    },
    get control() {
      return createControlClient(getOptions().dataDirectory);
    },
    printResult: (result, text) => console.log(getOptions().json ? JSON.stringify(result) : text),
  };
}

/** Creates a program with the options that all subcommands share. `appName` names its default data directory. */
export function createCli(
  programName: string,
  appName: string,
  environment: Environment,
): { program: Command; context: CliContext; runProgram: () => Promise<void> } {
  const program = new Command(programName)
    .option(
      '--data-directory <path>',
      'directory of the database, keys and logs',
      resolveUserPath,
      envPaths(appName, { suffix: '' }).data,
    )
    .option('--json', 'print the result as one line of JSON')
    .configureHelp({ showGlobalOptions: true });

  async function runProgram(): Promise<void> {
    try {
      await program.parseAsync();
    } catch (error) {
      program.error(`error: ${error instanceof Error ? error.message : String(error)}`);
    }
  }

  return {
    program,
    context: createCliContext(program, getUserEnvironment(environment)),
    runProgram,
  };
}
