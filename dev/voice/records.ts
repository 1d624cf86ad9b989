import type { ConnectionState } from '@voice-coding/client';
import type { Approval, QuestionField, Session, Turn } from '@voice-coding/protocol';
import type { DialogueSettings } from '@voice-coding/voice';
import { parseCommand } from '../../apps/companion/src/shell/parse-command.ts';

const DIFF = `--- a/src/parser.ts
+++ b/src/parser.ts
@@ -10,2 +10,2 @@ export function parseHeader(text: string) {
   const header = text.trim();
-  const timeout = 30;
+  const timeout = 60;
`;

export const SESSION_STATUSES = {
  running: 'running',
  finished: 'finished',
  cancelled: 'idle',
  failed: 'error',
  interrupted: 'error',
} as const;
export const CONNECTED: ConnectionState = {
  status: 'connected',
  address: { host: '127.0.0.1', port: 1 },
};
export const RECONNECTING: ConnectionState = { status: 'reconnecting', retryAt: null };

export const DEFAULT_SETTINGS: DialogueSettings = {
  microphone: true,
  readouts: true,
  briefReadouts: true,
  voiceCommands: true,
  quickReplies: false,
  summaries: true,
  chime: true,
  voiceInterruption: false,
  mediaButtons: true,
  notifications: true,
  backgroundRunning: false,
  speaksOnLoudspeaker: false,
  vadSensitivity: 'medium',
  speechRate: 1,
  language: 'en-US',
  voiceId: null,
};

export function createSession(id: string): Session {
  return {
    id,
    projectId: 'project',
    agentId: 'agent',
    label: id,
    workDir: '/project',
    hasWorktree: false,
    status: 'idle',
    statusText: null,
    unread: false,
    lastMessageAt: null,
    updatedAt: 0,
    branch: '',
    linesAdded: 0,
    linesRemoved: 0,
    tokensIn: 0,
    tokensOut: 0,
  };
}

export function createTurn(sessionId: string, firstPosition: number): Turn {
  return {
    id: `${sessionId}-turn-${firstPosition}`,
    sessionId,
    state: 'running',
    firstPosition,
    chainFirstPosition: firstPosition,
    startedAt: 0,
    endedAt: null,
    summary: null,
    notice: null,
    failedCommands: [],
    changes: null,
    checkpointFailure: null,
  };
}

export function createCommandFields(command: string): Partial<Approval> {
  const action = { type: 'command', parsedCommand: parseCommand(command) } as const;
  return { kind: 'command', action, title: command, command, filePath: '', files: [], diff: '' };
}

export function createApproval(changes: Partial<Approval>): Approval {
  return {
    id: 'approval',
    sessionId: 'session',
    kind: 'edit',
    action: { type: 'files' },
    title: 'Edit src/parser.ts',
    filePath: 'src/parser.ts',
    files: [
      {
        path: 'src/parser.ts',
        operation: 'edit',
        oldPath: null,
        isNew: false,
        linesAdded: 1,
        linesRemoved: 1,
        warning: null,
      },
    ],
    diff: DIFF,
    command: null,
    workDir: '/project',
    grantOffers: null,
    decidedByGrant: null,
    createdAt: 0,
    state: 'pending',
    expiryReason: null,
    decidedAt: null,
    decidedByDeviceId: null,
    ...changes,
  };
}

export function createQuestionField({
  labels = ['SQLite', 'PostgreSQL'],
  ...changes
}: Partial<QuestionField> & { labels?: string[] }): QuestionField {
  return {
    name: 'database',
    text: 'Which database?',
    options: labels.map((label) => ({ value: label, label, description: null })),
    allowsMultiple: false,
    allowsFreeText: false,
    valueType: 'text',
    isRequired: true,
    ...changes,
  };
}
