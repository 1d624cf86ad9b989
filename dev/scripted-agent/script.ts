import { runDemo } from './demo/index.ts';
import { runCommand, scheduleCommand } from './steps/command.ts';
import { editFile } from './steps/edit.ts';
import {
  blockProcess,
  exceedQuota,
  exitProcess,
  failPrompt,
  requireSignIn,
  spawnChild,
} from './steps/faults.ts';
import { sendHistory } from './steps/history.ts';
import { callMcpTool } from './steps/mcp-tool.ts';
import { switchMode } from './steps/mode.ts';
import { sendPlan } from './steps/plan.ts';
import { askQuestion } from './steps/question.ts';
import { readProjectFile } from './steps/read.ts';
import { echoPrompt, recallPrompts, scheduleReply, sendReply } from './steps/reply.ts';
import { requestToolCall } from './steps/tool-request.ts';
import { sendUpdates } from './steps/updates.ts';
import { setUsage } from './steps/usage.ts';
import { waitForRelease } from './steps/wait.ts';
import type { ScriptedTurn } from './turn.ts';

/** A step's fields are its handler's second parameter. A handler returns `false` for a rejected approval. */
const STEP_HANDLERS = {
  demo: runDemo,
  reply: sendReply,
  backgroundReply: scheduleReply,
  echo: echoPrompt,
  recall: recallPrompts,
  history: sendHistory,
  read: readProjectFile,
  edit: editFile,
  command: runCommand,
  backgroundCommand: scheduleCommand,
  toolRequest: requestToolCall,
  question: askQuestion,
  plan: sendPlan,
  switchMode,
  usage: setUsage,
  updates: sendUpdates,
  mcpTool: callMcpTool,
  wait: waitForRelease,
  fail: failPrompt,
  usageLimit: exceedQuota,
  signedOut: requireSignIn,
  crash: exitProcess,
  hang: blockProcess,
  spawnChild,
};

type StepHandlers = typeof STEP_HANDLERS;
type StepFields<Handler> = Handler extends (turn: ScriptedTurn, fields: infer Fields) => unknown
  ? Fields
  : never;

export type Step = {
  [Type in keyof StepHandlers]: { type: Type } & StepFields<StepHandlers[Type]>;
}[keyof StepHandlers] & {
  /** Replaces the remaining steps when this step's approval is rejected or withdrawn. */
  onRejected?: Step[];
};

const DEFAULT_REJECTION_STEPS: Step[] = [{ type: 'reply', text: 'Understood. I changed nothing.' }];

export async function runSteps(turn: ScriptedTurn, steps: Step[]): Promise<void> {
  for (const step of steps) {
    turn.signal.throwIfAborted();
    const runStep = STEP_HANDLERS[step.type] as (turn: ScriptedTurn, step: Step) => unknown;
    if ((await runStep(turn, step)) === false) {
      return runSteps(turn, step.onRejected ?? DEFAULT_REJECTION_STEPS);
    }
  }
}

/** Returns the steps of the latest script whose trigger occurs in the prompt, ignoring case. */
export function findScript({ state, promptText }: ScriptedTurn): Step[] | undefined {
  const text = promptText.toLowerCase();
  const script = state.scripts
    .readAll()
    .findLast(({ trigger }) => text.includes(trigger.toLowerCase()));
  return script?.steps as Step[] | undefined;
}
