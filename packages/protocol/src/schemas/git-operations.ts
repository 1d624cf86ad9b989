import * as z from 'zod';
import { defineCommand } from './define-command.ts';
import { id, timestamp } from './fields.ts';

/** A session's latest long action in git. It continues when its caller disconnects. */
const gitOperation = z.object({
  /** The `commandId` of the command that started it, if there was one. */
  id,
  sessionId: id,
  kind: z.enum(['setup', 'commit', 'push', 'update', 'merge', 'pullRequest']),
  /** `conflicted` has changed no file. `failed` includes an interruption by a restart. */
  state: z.enum(['running', 'succeeded', 'conflicted', 'failed', 'cancelled']),
  /** For the user: the current step, or else the outcome. */
  text: z.string(),
  /** The last line that the step has printed, or the end of a failed step's output. */
  output: z.string(),
  startedAt: timestamp,
  /** A message that asks the agent to resolve the conflict. */
  agentPrompt: z.string().optional(),
  /** Of a pull request. */
  url: z.string().optional(),
  /** Where a set-up command runs. */
  terminalId: id.optional(),
});
export type GitOperation = z.infer<typeof gitOperation>;

const operationKey = { sessionId: id, operationId: id };

export const commands = {
  /** Has no effect on an operation that has ended. */
  'gitOperation.cancel': defineCommand(operationKey, {}),
  /** Has no effect on a running operation. The session's next turn also removes an ended one. */
  'gitOperation.dismiss': defineCommand(operationKey, {}),
};

export const events = {
  'gitOperation.update': z.object({ sessionId: id, operation: gitOperation }),
  'gitOperation.removed': z.object({ sessionId: id }),
};

export const snapshot = { gitOperations: z.array(gitOperation) };
