export const HANDOFF_PHRASES = {
  started: (label: string): string =>
    `${label} is ready for the desk. Its resume command is in the chat, also in the desktop window.`,
  stoppedProcesses: 'What the agent had running in the background was stopped.',
  ended: 'Continuing here.',
};
