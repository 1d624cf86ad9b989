import type { Environment } from '../processes/environment.ts';
import type { ToolCall } from './tool-call.ts';

/** The id of every agent's planning mode, which asks before it acts. */
export const PLANNING_MODE_ID = 'plan';

interface LaunchContext {
  /** The location of `cliCommand`, unless that is missing or too old. */
  cliPath: string | null;
  workDir: string;
  environment: Environment;
}

/** Everything that differs between agents. Other modules never test for a particular agent. */
export interface AgentProfile {
  id: string;
  name: string;
  /** The executable that speaks ACP on stdio: a path, or a name on the login shell's `PATH`. */
  command: string;
  args: string[];
  /** The executable of the agent's interactive CLI. */
  cliCommand?: string;
  /** The oldest CLI that the bundled adapter can run. It runs its own copy in place of an older one. */
  minimumCliVersion?: string;
  /** The command line that continues a conversation in the CLI, up to that conversation's id. */
  resumeCommand?: string[];
  /** While one process has a conversation open, the agent refuses to open it in another. */
  locksConversation?: boolean;
  /** Matches the error for a conversation that does not exist, if that lacks ACP's error code. */
  missingConversationPattern?: RegExp;
  /** A key that the CLI uses only with the user's consent, and that `command` uses whenever it is set. */
  optionalApiKey?: {
    variable: string;
    /** Whether the CLI would bill `apiKey`, or `undefined` if it would ask the user. */
    readConsent: (apiKey: string, environment: Environment) => Promise<boolean | undefined>;
  };
  /** Resolves to text for the user if the agent runs with fewer abilities in `workDir`. */
  findRestriction?: (workDir: string, environment: Environment) => Promise<string | undefined>;
  /** The token counts of a turn cover only its last model call. */
  hasPartialTokenCounts?: boolean;
  installCommand?: string;
  signInCommand?: string;
  /** The agent's usual instruction file in a project. Defaults to `AGENTS.md`. */
  memoryFileName?: string;
  /** The instruction files that the agent looks for in `workDir`, in order of precedence. */
  listMemoryFileNames?: (workDir: string, environment: Environment) => string[] | Promise<string[]>;
  /** The modes, besides planning, in which the agent asks before it acts. A session starts in the first. */
  askingModeIds?: string[];
  /** For an agent whose planning is a config option, not a mode. With the first asking mode, it forms the planning mode. */
  planningOption?: { configId: string; onValue: string; offValue: string };
  /** Any other major version is refused, because it is not known to ask before it acts. */
  majorVersion?: number;
  /** The `_meta` of each request that starts or continues a conversation. */
  conversationMeta?: Record<string, unknown>;
  /** Names of the files and directories that hold the agent's settings, such as its allow rules. */
  settingsNames?: string[];
  /** Removes protocol details from a message chunk. An empty result drops the chunk. */
  normalizeChunk?: (text: string) => string;
  /**
   * Corrects a permission request whose kind or input does not tell what approving it allows.
   * `waitForInput` resolves to the input of the call's `in_progress` update, or to `undefined` after a timeout.
   */
  normalizeRequest?: (
    toolCall: ToolCall,
    waitForInput: () => Promise<ToolCall['input'] | undefined>,
  ) => ToolCall | Promise<ToolCall>;
  /** The agent marks a diff as a deletion when it only empties the file. */
  marksEmptiedFileAsDeleted?: boolean;
  /** For an agent that reports a command as completed whatever its exit code. */
  readCommandResult?: (
    output: string,
    rawOutput: unknown,
  ) => { status: 'completed' | 'failed'; output: string };
  /** The tool argument that, when true, applies a reported replacement to every occurrence. */
  replaceAllArgument?: string;
  /** Returns variables to add to the environment of each agent process. */
  getVariables?: (context: LaunchContext) => Environment | Promise<Environment>;
}
