import type {
  CallerRole,
  CommandInput,
  CommandResult,
  CommandType,
  Dispose,
  ServerEvent,
} from '@voice-coding/protocol';

/** The authenticated socket of one device. */
export interface DeviceConnection {
  /** Sends `event` on this socket only. It has no `eventSeq` and is never replayed. */
  sendEvent: (event: ServerEvent) => void;
  onClose: (listener: () => void) => Dispose;
}

export interface Caller {
  role: CallerRole;
  /** Absent for the CLI. */
  device?: { id: string; connection: DeviceConnection };
}

export interface CommandContext extends Caller {
  commandId: string;
}

type Handler<Type extends CommandType, Result> = (
  input: CommandInput<Type>,
  context: CommandContext,
) => Result;
type AsyncHandler<Type extends CommandType> = Handler<
  Type,
  CommandResult<Type> | Promise<CommandResult<Type>>
>;

/** A handler refuses a command by throwing a `CommandError`. A refused command may be sent again. */
export interface CommandRegistry {
  /** For database changes. The changes and the result commit together; a repeat returns that result. */
  registerTransaction: <Type extends CommandType>(
    type: Type,
    handler: Handler<Type, CommandResult<Type>>,
  ) => void;
  /** For effects outside the database. The intent commits first; after a crash, a repeat fails with `interrupted`. */
  registerEffect: <Type extends CommandType>(type: Type, handler: AsyncHandler<Type>) => void;
  /** For reads and for input that is never sent twice, such as keystrokes. Nothing is recorded. */
  registerRequest: <Type extends CommandType>(type: Type, handler: AsyncHandler<Type>) => void;
}
