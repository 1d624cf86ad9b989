import type { ConversationContext } from './conversation-context.ts';
import type { HostedSession } from './hosted-session.ts';

/** Says whether the agent stopped or the desktop is unreachable. Never rejects. */
export async function cancelTurn(
  context: ConversationContext,
  { host, session }: HostedSession,
): Promise<void> {
  try {
    const { wasRunning } = await host.channel.request('session.cancel', {
      sessionId: session.id,
    });
    context.player.remove(
      (readout) => readout.priority === 'reply' && readout.sessionId === session.id,
    );
    context.sayFeedback(wasRunning ? 'The agent has stopped.' : 'The agent is not running.');
  } catch (error) {
    context.sayError(error);
    context.sayFeedback('The agent may still be running.');
  }
}
