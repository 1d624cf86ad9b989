import { describeLineCounts, formatCount } from '../format.ts';
import { quoteCommand } from './quote-command.ts';

export const SESSION_PHRASES = {
  removed: 'This session is gone, so I have stopped listening.',
  outcome: (label: string, isFailure: boolean, summary: string | undefined): string =>
    `${label} ${isFailure ? 'failed' : 'finished'}${summary === undefined ? '.' : `: ${summary}`}`,
  attention: {
    approval: (label: string): string => `${label} is waiting for an approval.`,
    question: (label: string): string => `${label} has a question.`,
    error: (label: string): string => `${label} stopped with an error.`,
    heldQueue: (label: string): string => `${label} has messages on hold.`,
    result: (label: string): string => `${label} has an unread result.`,
  },
  noAttention: 'Nothing needs you.',
  noOtherAttention: 'No other session needs you.',
  unreachableHost: (name: string): string => `${name} is unreachable, so there may be more.`,
  loadingSessions: 'Older sessions are still loading, so there may be more.',
  outdated: 'The desktop is unreachable, so this may be out of date.',
  idle: (label: string): string => `${label} is idle.`,
  working: (label: string, activity: string): string => `${label} is working: ${activity}.`,
  waitingMessages: (count: number): string => `${formatCount(count, 'message')} waiting.`,
  heldMessages: (count: number): string => `${formatCount(count, 'message')} on hold.`,
  contextUse: (percent: number): string => `The context is ${percent} percent full.`,
  branch: (session: { branch: string; linesAdded: number; linesRemoved: number }): string =>
    `On branch ${session.branch}: ${describeLineCounts(session)}.`,
};

export const AGENT_PHRASES = {
  progress: (activity: string): string => `Still working: ${activity}.`,
  stopped: 'The agent has stopped.',
  confirmStop: 'Stop the agent?',
  confirmStopAndSend: 'Stop the agent and send that?',
  notRunning: 'The agent is not running.',
  mayBeRunning: 'The agent may still be running.',
  stillRunning: `Say ${quoteCommand('stopAgent')} to cancel its work too.`,
  heldQueueHint: `Say ${quoteCommand('resumeQueue')} or ${quoteCommand('clearQueue')} when you are ready.`,
  queueResumed: (count: number): string =>
    count === 0 ? 'No message is on hold.' : `Resumed ${formatCount(count, 'message')}.`,
  queueCleared: (count: number): string =>
    count === 0 ? 'The queue is empty.' : `Removed ${formatCount(count, 'message')}.`,
  confirmClear: (label: string): string => `Clear ${label}? The agent forgets the conversation.`,
  clearQueued: 'The session clears after this turn.',
  cleared: 'Session cleared.',
};

export const NAVIGATION_PHRASES = {
  projectName: (name: string, hostName?: string): string =>
    hostName ? `${name} on ${hostName}` : name,
  sessionName: (label: string, projectName?: string): string =>
    projectName ? `${label} in ${projectName}` : label,
  switched: (name: string): string => `Switched to ${name}.`,
  sessionRemoved: 'That session is gone.',
  confirmSwitch: (name: string): string => `Switch to ${name}?`,
  created: (label: string): string => `Started the session ${label}.`,
  unloadedSession: (name: string): string[] => [
    `Not all sessions have loaded, and none so far is called ${name}.`,
    'Send that to the agent instead?',
  ],
  unloadedProject: (name: string): string => `The sessions of ${name} have not loaded yet.`,
  emptyProject: (name: string): string => `${name} has no sessions. Start one?`,
};
