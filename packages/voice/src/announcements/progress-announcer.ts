import type { Dispose, Message } from '@voice-coding/protocol';
import type { ConversationContext } from '../conversation/conversation-context.ts';
import { getVisibleSession } from '../conversation/hosted-session.ts';
import { hasId } from '../playback/readout-queue.ts';
import { describeUnreadableText } from '../readout/abbreviations.ts';
import { getFileName } from '../readout/file-names.ts';
import { getSessionNeed } from './session-summary.ts';

const READOUT_ID = 'progress';
const FIRST_INTERVAL_MS = 20_000;
const MAX_INTERVAL_MS = 300_000;
const MAX_TITLE_WORD_COUNT = 8;
const FILE_VERBS = new Map(
  Object.entries({ read: 'reading', edit: 'editing', delete: 'deleting', move: 'moving' }),
);

/** Returns what the session's agent is doing, such as "reading parser.ts". */
export type ActivityReader = (sessionId: string) => string;

function describeToolCall(message: Message | undefined): string {
  if (message?.detail.kind !== 'toolCall') return 'thinking';
  const { toolKind, filePath } = message.detail;
  const verb = FILE_VERBS.get(toolKind);
  if (verb) return `${verb} ${filePath ? getFileName(filePath) : 'a file'}`;
  if (toolKind === 'search') return 'searching';
  const words = describeUnreadableText(message.text).replaceAll('`', '').split(/\s+/);
  const title = words.slice(0, MAX_TITLE_WORD_COUNT).join(' ');
  return toolKind === 'execute' ? `running ${title.replace(/^run /i, '')}` : title;
}

/** Says what the visible session's agent is doing after a silence, at doubling intervals. */
export function startProgressAnnouncer(context: ConversationContext): ActivityReader {
  const { clock, player } = context;
  /** The latest tool call of each session's current turn. */
  const toolCalls = new Map<string, Message>();
  let runningSessionId: string | null = null;
  let cancelTimeout: Dispose | undefined;

  const getActivity: ActivityReader = (sessionId) => describeToolCall(toolCalls.get(sessionId));

  function scheduleAnnouncement(sessionId: string, intervalMs: number, delayMs = intervalMs): void {
    cancelTimeout = clock.setTimeout(() => {
      const remainingMs = player.output.getLastAudibleTime() + intervalMs - clock.now();
      if (remainingMs > 0) {
        scheduleAnnouncement(sessionId, intervalMs, remainingMs);
        return;
      }
      const parts = [`Still working: ${getActivity(sessionId)}.`];
      player.enqueue({ id: READOUT_ID, priority: 'progress', sessionId, parts });
      scheduleAnnouncement(sessionId, Math.min(intervalMs * 2, MAX_INTERVAL_MS));
    }, delayMs);
  }

  function reconcileProgress(): void {
    const target = getVisibleSession(context);
    const isWorking =
      target?.session.status === 'running' &&
      target.host.connection.getState().status === 'connected' &&
      getSessionNeed(target) === null;
    const sessionId = isWorking ? target.session.id : null;
    if (sessionId === runningSessionId) return;
    runningSessionId = sessionId;
    cancelTimeout?.();
    player.remove(hasId(READOUT_ID));
    if (sessionId !== null) scheduleAnnouncement(sessionId, FIRST_INTERVAL_MS);
  }

  context.observe(context.screen.visibleSession, reconcileProgress);
  context.observeHosts(({ connection, stores, channel }) => [
    ...[connection, stores.sessions, stores.questions, stores.approvals].map((store) =>
      store.subscribe(reconcileProgress),
    ),
    channel.onEvent((event) => {
      if (event.type === 'session.removed') toolCalls.delete(event.sessionId);
      if (event.type !== 'message.update') return;
      if (event.message.role === 'tool') toolCalls.set(event.sessionId, event.message);
      if (event.message.role === 'user') toolCalls.delete(event.sessionId);
    }),
  ]);
  context.onDispose(() => cancelTimeout?.());
  return getActivity;
}
