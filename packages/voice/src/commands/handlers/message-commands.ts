import { getDraft } from '../../conversation/dictation.ts';
import { findSession, type HostedSession } from '../../conversation/hosted-session.ts';
import type { CommandContext, CommandHandlers } from './command-handler.ts';

/** Covers the tool calls of the interrupted turn, which follow its prompt. */
const SEARCHED_MESSAGE_COUNT = 200;

/** Returns false if the session has no undelivered message and its last prompt was not interrupted. */
async function retrySending({ host, session }: HostedSession): Promise<boolean> {
  const { channel, outbox } = host;
  const sessionId = session.id;
  const entries = outbox.entries
    .getState()
    .filter((entry) => entry.sessionId === sessionId && entry.state === 'notDelivered');
  for (const { id } of entries) outbox.retry(id);
  if (entries.length > 0) return true;

  const { messages } = await channel.request('message.list', {
    sessionId,
    limit: SEARCHED_MESSAGE_COUNT,
  });
  const prompt = messages.filter(({ role }) => role === 'user').at(-1);
  if (prompt?.detail.kind !== 'prompt' || !prompt.detail.isInterrupted) return false;
  await channel.request('prompt.retry', { sessionId, messageId: prompt.id });
  return true;
}

export function createMessageCommands(context: CommandContext): CommandHandlers {
  return {
    readBack({ previousUtterance }) {
      if (previousUtterance) context.sayAnswer([`I heard: ${previousUtterance.transcript}`]);
      else context.sayFeedback('I have not heard anything yet.');
    },
    send(request) {
      const { host, session, previousUtterance } = request;
      const draft = getDraft(request).trim();
      const commandTarget =
        previousUtterance?.wasCommand && findSession(context, previousUtterance.session);
      if (draft !== '') {
        host.drafts.setDraft(session.id, '');
        context.dictation.sendText(request, draft);
      } else if (commandTarget) {
        previousUtterance.wasCommand = false;
        context.dictation.sendText(commandTarget, previousUtterance.transcript);
      } else {
        context.sayFeedback('There is nothing to send.');
      }
    },
    async retry(request) {
      context.sayFeedback(
        (await retrySending(request)) ? 'Sending again.' : 'There is nothing to resend.',
      );
    },
  };
}
