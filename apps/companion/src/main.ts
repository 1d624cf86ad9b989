import { registerAgentCommand } from './cli/agent.ts';
import { registerBackupCommand } from './cli/backup.ts';
import { createCli } from './cli/context.ts';
import { registerDeviceCommand } from './cli/device.ts';
import { registerDiagnoseCommand } from './cli/diagnose.ts';
import { registerOpenCommand } from './cli/open.ts';
import { registerPairCommand } from './cli/pair.ts';
import { registerProjectCommand } from './cli/project.ts';
import { registerStartCommand } from './cli/start.ts';
import { registerStatusCommand } from './cli/status.ts';

const { program, context, runProgram } = createCli(
  'companion',
  'voice-coding-assistant',
  process.env,
);
program.description('The desktop companion of Voice Coding Assistant.');
registerStartCommand(program, context);
registerPairCommand(program, context);
registerOpenCommand(program, context);
registerStatusCommand(program, context);
registerProjectCommand(program, context);
registerDeviceCommand(program, context);
registerAgentCommand(program, context);
registerBackupCommand(program, context);
registerDiagnoseCommand(program, context);
await runProgram();
