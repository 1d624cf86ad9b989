import {
  client,
  type CreateElicitationRequest,
  type CreateElicitationResponse,
  type RequestPermissionResponse,
} from '@agentclientprotocol/sdk';
import type { ApprovalState } from '@voice-coding/protocol';
import * as z from 'zod';
import { toolCallUpdateSchema, type ToolCall } from '../tool-call.ts';
import type { AcpClient } from './agent-connection.ts';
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

const permissionRequestSchema = z.object({
  toolCall: toolCallUpdateSchema,
  options: z.array(z.object({ optionId: z.string(), kind: z.string() })),
});

/** A decision applies once. Options of the kind `allow_always` are never selected. */
const OPTION_KINDS: Partial<Record<ApprovalState, string>> = {
  approved: 'allow_once',
  rejected: 'reject_once',
};

export function createAcpClient(decoder: UpdateDecoder, handlers: ClientHandlers): AcpClient {
  async function handlePermissionRequest(
    request: z.infer<typeof permissionRequestSchema>,
    signal: AbortSignal,
  ): Promise<RequestPermissionResponse> {
    // A request can omit what an earlier update of the same tool call carried, such as the diff.
    const update = decoder.updateToolCall(request.toolCall);
    handlers.applyUpdates([update]);
    const state = await handlers.requestPermission(update.toolCall, signal);
    const option = request.options.find(({ kind }) => kind === OPTION_KINDS[state]);
    return {
      outcome: option
        ? { outcome: 'selected', optionId: option.optionId }
        : { outcome: 'cancelled' },
    };
  }

  const app = client()
    .onRequest('session/request_permission', permissionRequestSchema, ({ params, signal }) =>
      handlePermissionRequest(params, signal),
    )
    .onRequest('elicitation/create', ({ params, signal }) => handlers.askQuestion(params, signal));
  return {
    app,
    onUpdates: (notifications) => handlers.applyUpdates(decoder.decodeUpdates(notifications)),
  };
}
