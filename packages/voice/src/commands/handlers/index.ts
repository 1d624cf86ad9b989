import { createAgentCommands } from './agent-commands.ts';
import { createAppCommands } from './app-commands.ts';
import type { CommandContext, CommandHandlers } from './command-handler.ts';
import { createMessageCommands } from './message-commands.ts';
import { createReadoutCommands } from './readout-commands.ts';
import { createReviewCommands } from './review-commands.ts';
import { createSessionCommands } from './session-commands.ts';
import { createTaskCommands } from './task-commands.ts';

export function createCommandHandlers(context: CommandContext): CommandHandlers {
  return {
    ...createAgentCommands(context),
    ...createAppCommands(context),
    ...createMessageCommands(context),
    ...createReadoutCommands(context),
    ...createReviewCommands(context),
    ...createSessionCommands(context),
    ...createTaskCommands(context),
  };
}
