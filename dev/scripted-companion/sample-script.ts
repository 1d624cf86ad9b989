import type { Message, ServerEvent, Session } from '@voice-coding/protocol';
import type { FrameScript } from './frame-script.ts';

const REPLY_CHUNKS = ['Added 3 tests ', 'to parser.spec.ts'];

const SESSION: Session = {
  id: 's1',
  projectId: 'p1',
  agentId: 'demo',
  label: 'Scripted session',
  workDir: '/scripted',
  hasWorktree: false,
  status: 'idle',
  statusText: null,
  unread: false,
  lastMessageAt: null,
  updatedAt: 0,
  branch: 'main',
  linesAdded: 0,
  linesRemoved: 0,
  tokensIn: 0,
  tokensOut: 0,
};

function getTurnFrames(message: Message): ServerEvent[] {
  const { id, sessionId, position, createdAt } = message;
  return [
    { type: 'message.update', sessionId, message },
    ...REPLY_CHUNKS.map((text, index): ServerEvent => ({
      type: 'agent.message',
      sessionId,
      messageId: `reply-${id}`,
      position: position + 1,
      createdAt,
      offset: REPLY_CHUNKS.slice(0, index).join('').length,
      text,
      isComplete: index === REPLY_CHUNKS.length - 1,
    })),
  ];
}

/** One session that answers every message with the same streamed reply, and keeps no history. */
export function createSampleScript(): FrameScript {
  let turnCount = 0;
  return {
    snapshot: {
      projects: [
        { id: SESSION.projectId, name: 'Scripted project', path: SESSION.workDir, active: true },
      ],
      sessions: [SESSION],
    },
    responses: {
      'session.open': () => ({ result: {} }),
      'message.list': () => ({ result: { messages: [], hasOlder: false } }),
      'user.message': ({ sessionId, text, spoken = false }, id) => ({
        frames: getTurnFrames({
          id,
          sessionId,
          position: 2 * turnCount++,
          role: 'user',
          text,
          imageRef: null,
          spoken,
          createdAt: Date.now(),
          detail: { kind: 'prompt', isInterrupted: false },
        }),
        result: { messageId: id, isQueued: false },
      }),
    },
  };
}
