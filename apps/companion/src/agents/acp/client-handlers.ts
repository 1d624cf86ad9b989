import type {
  ClientApp,
  CreateElicitationRequest,
  CreateElicitationResponse,
  RequestPermissionRequest,
  RequestPermissionResponse,
} from '@agentclientprotocol/sdk';
import type { ApprovalState } from '@voice-coding/protocol';
import * as z from 'zod';
import { UPDATE_BATCH_METHOD } from './message-stream.ts';
import { toolCallUpdateSchema, type ToolCall } from './tool-call.ts';
import type { AgentUpdate, UpdateDecoder } from './update-decoder.ts';

/** Each `signal` aborts when the agent no longer waits for the answer. */
export interface ClientHandlers {
  applyUpdates: (updates: AgentUpdate[]) => void;
  requestPermission: (toolCall: ToolCall, signal: AbortSignal) => Promise<ApprovalState>;
  askQuestion: (
    request: CreateElicitationRequest,
    signal: AbortSignal,
  ) => Promise<CreateElicitationResponse>;
}

const updateBatchSchema = z.object({ updates: z.array(z.unknown()) });

/** A decision applies once. Options of the kind `allow_always` are never selected. */
const OPTION_KINDS: Partial<Record<ApprovalState, string>> = {
  approved: 'allow_once',
  rejected: 'reject_once',
};

export function addClientHandlers(
  app: ClientApp,
  decoder: UpdateDecoder,
  handlers: ClientHandlers,
): ClientApp {
  async function handlePermissionRequest(
    request: RequestPermissionRequest,
    signal: AbortSignal,
  ): Promise<RequestPermissionResponse> {
    // A request can omit what an earlier update of the same tool call carried, such as the diff.
    const update = decoder.updateToolCall(toolCallUpdateSchema.parse(request.toolCall));
    handlers.applyUpdates([update]);
    const state = await handlers.requestPermission(update.toolCall, signal);
    const option = request.options.find(({ kind }) => kind === OPTION_KINDS[state]);
    return {
      outcome: option
        ? { outcome: 'selected', optionId: option.optionId }
        : { outcome: 'cancelled' },
    };
  }

  return app
    .onNotification(UPDATE_BATCH_METHOD, updateBatchSchema, ({ params }) =>
      handlers.applyUpdates(decoder.decodeUpdates(params.updates)),
    )
    .onRequest('session/request_permission', ({ params, signal }) =>
      handlePermissionRequest(params, signal),
    )
    .onRequest('elicitation/create', ({ params, signal }) => handlers.askQuestion(params, signal));
}
