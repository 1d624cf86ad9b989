import { cancelTurn } from '../../conversation/cancel-turn.ts';
import { getDraft } from '../../conversation/dictation.ts';
import { hasActiveTurn } from '../../conversation/hosted-session.ts';
import type { CommandContext, CommandHandlers, CommandRequest } from './command-handler.ts';

const STOP_READOUT_WINDOW_MS = 3000;

function removeFromDraft(request: CommandRequest): boolean {
  const draft = getDraft(request);
  const transcript = request.previousUtterance?.transcript;
  if (transcript === undefined || !draft.endsWith(transcript)) return false;
  request.host.drafts.setDraft(request.session.id, draft.slice(0, -transcript.length).trimEnd());
  return true;
}

/** Returns false if the session's last message has already reached the agent. */
async function withdrawLastMessage(request: CommandRequest): Promise<boolean> {
  const { host, session, previousUtterance } = request;
  const entry = host.outbox.entries
    .getState()
    .filter(({ sessionId }) => sessionId === session.id)
    .at(-1);
  if (entry) host.outbox.discard(entry.id);
  if (entry?.state === 'queued') return true;
  const prompts = host.stores.promptQueues.getState().get(session.id)?.prompts ?? [];
  // A continuation is queued ahead of older messages.
  const prompt =
    prompts.find(({ text }) => text === previousUtterance?.transcript) ?? prompts.at(-1);
  const messageId = (entry ?? prompt)?.id;
  if (messageId === undefined) return false;
  const input = { sessionId: session.id, messageId };
  return (await host.channel.request('prompt.withdraw', input)).wasQueued;
}

export function createAgentCommands(context: CommandContext): CommandHandlers {
  const { player } = context;

  return {
    stopAgent: (request) => cancelTurn(context, request),
    async stop(request) {
      const readoutEndedAt = player.getLastReadout()?.endedAt ?? -Infinity;
      if (request.startedAt - readoutEndedAt > STOP_READOUT_WINDOW_MS) {
        await cancelTurn(context, request);
      } else if (player.getQueue().some(player.isControllable)) {
        player.remove(player.isControllable);
      } else if (hasActiveTurn(request.session)) {
        context.sayFeedback('To cancel its work too, say "stop the agent".');
      }
    },
    async scratch(request) {
      if (removeFromDraft(request)) context.sayFeedback('Removed from the draft.');
      else if (await withdrawLastMessage(request)) context.sayFeedback('Message withdrawn.');
      else await cancelTurn(context, request);
    },
  };
}
