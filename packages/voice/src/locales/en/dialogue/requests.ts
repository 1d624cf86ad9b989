import type { CommandId } from '../command-table.ts';
import { formatList } from '../format.ts';
import { quoteCommand } from './quote-command.ts';

// No sentence ends in a word that acts, so an echo of its end is no decision.
const DECISION_HINT = 'Say approve or reject to decide.';

export const REQUEST_PHRASES = {
  decisionPrompt: 'Approve or reject this?',
  approved: 'Approved.',
  rejected: 'Rejected.',
  notDecided: 'Nothing was decided.',
  noLongerWaiting: 'That request is no longer waiting.',
  narrationUnavailable: 'I could not load what the agent wrote before this.',
  tooEarly: 'Please wait a moment before you answer.',
  confirmDecision: (decision: string): string => `Did you say ${decision}?`,
  switchHint: (label: string): string =>
    `For the other request, say ${quoteCommand('switchSession', label)} first.`,
  switchOffer: (label: string): string => `Switch to ${label} to hear its request?`,
  noGrantOffer: 'This request can only be allowed once.',
  reminders: {
    approval: ['The approval is still waiting.', DECISION_HINT],
    question: ['The question is still waiting.'],
  },
  help: {
    approval: DECISION_HINT,
    question: 'Answer with the number or the name of an option, or in your own words.',
  },
  expiryReasons: {
    withdrawn: 'The request was withdrawn.',
    stopped: 'Stopping cancelled the request.',
    agentExited: 'The request expired, because the agent stopped.',
    companionRestarted: 'The request expired, because the desktop app restarted.',
    fileChanged: 'The request expired, because the file has changed since.',
  },
  questionIntroduction: (label: string | null): string => (label ? `${label} asks:` : 'Question:'),
  nextQuestion: 'Next question:',
  notAnswered: 'Nothing was answered.',
  skipped: 'Skipped.',
  answered: 'Answered.',
  chosen: (labels: readonly string[]): string => `You chose ${formatList(labels, 'and')}.`,
  confirmFreeText: 'Send that as your answer?',
  confirmAnswer: (labels: readonly string[]): string =>
    `Did you mean ${labels.length > 0 ? formatList(labels, 'and') : 'skip'}?`,
};

export const OPTION_PHRASES = {
  option: (number: number, label: string): string => `Option ${number}: ${label}.`,
  allowsMultiple: 'You can name several.',
};

export const FOLLOW_UP_PHRASES = {
  yesOrNo: 'Yes or no?',
  whichOne: 'Which one?',
  cancelled: 'Cancelled.',
  timedOut: 'I heard no answer, so I did nothing.',
  confirmCommand: (id: CommandId, argument: string): string[] => [
    `Did you mean ${quoteCommand(id, argument)}?`,
    // "Stop dictation" can also mean that the text is complete.
    ...(id === 'cancelDictation' ? ['That discards what you dictated.'] : []),
  ],
};

export const PERMISSION_PHRASES = {
  editsAlreadyAllowed: 'Edits are already allowed in this session.',
  noRequest: 'No request is waiting to be allowed.',
  asking: 'This session asks before every edit and command.',
  noAskingMode: 'I will allow nothing for you, but this agent may act without asking.',
  planning: 'Plan mode is on.',
  noPlanningMode: 'This agent has no plan mode.',
};
