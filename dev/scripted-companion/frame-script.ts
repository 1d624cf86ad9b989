import type {
  CommandInput,
  CommandResult,
  CommandType,
  ServerEvent,
  Snapshot,
} from '@voice-coding/protocol';

export interface FrameScript {
  /** Omitted collections are empty. */
  snapshot: Partial<Snapshot>;
  /** By command type: the frames to replay, and the result of the ack that follows them. */
  responses: {
    [Type in CommandType]?: (
      input: CommandInput<Type>,
      commandId: string,
    ) => { frames?: ServerEvent[]; result: CommandResult<Type> };
  };
}
