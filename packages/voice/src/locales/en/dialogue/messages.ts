import { formatCount } from '../format.ts';
import { quoteCommand } from './quote-command.ts';

export const MESSAGE_PHRASES = {
  queueLimit: `Three messages are waiting, so further speech goes to the draft. Say ${quoteCommand('send')} to send it.`,
  attachmentNotReady: `An attachment was not ready, so your words are in the draft. Say ${quoteCommand('send')} to send both.`,
  notDelivered: `Your message was not delivered. Say ${quoteCommand('retry')} to try again.`,
  uploading: 'An attachment is still uploading. Your message will follow.',
  resending: 'Sending again.',
  nothingToResend: 'There is nothing to resend.',
  nothingToSend: 'There is nothing to send.',
  nothingHeard: 'I have not heard anything yet.',
  heard: (text: string): string => `I heard: ${text}`,
};

export const RETRACTION_PHRASES = {
  discarded: 'Discarded.',
  nothing: 'There is nothing to take back.',
  messageWithdrawn: 'Message withdrawn.',
  mayBeDelivered: 'The agent may already have that message.',
  removedFromDraft: 'Removed from the draft.',
  taskRemoved: 'Task removed.',
  memoryRemoved: 'Removed from memory.',
  memoryChanged: 'That line is no longer in the memory file.',
  turnEnded: `The agent has already dealt with that. To take back its changes, say ${quoteCommand('undo')} instead.`,
  final: `The agent already has that. To cancel its work, say ${quoteCommand('stopAgent')} instead.`,
};

export const CONNECTION_PHRASES = {
  lost: (hostName = 'the desktop'): string => `Lost the connection to ${hostName}.`,
  restored: (hostName = 'the desktop'): string => `Connected to ${hostName} again.`,
};

export const TASK_PHRASES = {
  taskAdded: (description: string): string => `Added the task: ${description}.`,
  memoryAdded: (text: string): string => `Added to memory: ${text}.`,
  openTasks: (count: number): string =>
    count === 0 ? 'There are no open tasks.' : `${formatCount(count, 'open task')}.`,
  unloadedTasks: 'The tasks have not loaded yet.',
  outdatedTasks: 'The latest list has not loaded yet, so there may be more.',
  task: (number: number, description: string): string => `${number}: ${description}`,
};
