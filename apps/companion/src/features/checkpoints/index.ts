export interface CheckpointService {
  /** Whether the checkpoint of the session's running turn can restore all of `absolutePaths`. */
  canRestore: (sessionId: string, absolutePaths: string[]) => Promise<boolean>;
}

export function registerCheckpoints(): CheckpointService {
  return { canRestore: () => Promise.resolve(false) };
}
