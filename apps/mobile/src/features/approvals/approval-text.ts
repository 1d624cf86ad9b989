import type { Approval, ApprovalFile } from '@voice-coding/protocol';

export const WARNING_TEXTS: Record<NonNullable<ApprovalFile['warning']>, string> = {
  outsideProject: 'Outside this project',
  gitDirectory: 'Inside .git, where a change can run code',
  agentSettings: 'Changes the agent’s own settings',
};

const EXPIRY_TEXTS: Record<NonNullable<Approval['expiryReason']>, string> = {
  withdrawn: 'The agent withdrew it.',
  stopped: 'You stopped the agent.',
  agentExited: 'The agent stopped.',
  companionRestarted: 'The desktop app restarted.',
  fileChanged: 'The file changed after the agent asked, so the edit was not applied.',
};

export type ApprovalOutcome = Pick<Approval, 'state' | 'expiryReason' | 'decidedByDeviceId'>;

/** Says why the sheet closed. A decision by `ownDeviceId` needs no explanation. */
export function describeOutcome(outcome: ApprovalOutcome, ownDeviceId: string): string | null {
  if (outcome.expiryReason) return `This request expired. ${EXPIRY_TEXTS[outcome.expiryReason]}`;
  if (outcome.decidedByDeviceId === ownDeviceId) return null;
  return `This request was ${outcome.state} on another device.`;
}
