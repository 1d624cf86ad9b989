const APPROVAL_DECISIONS = ['approve', 'reject'] as const;
export type ApprovalDecision = (typeof APPROVAL_DECISIONS)[number];

/** Exact by design: no synonym or near miss may authorize an edit or a command. */
export function matchApprovalDecision(transcript: string): ApprovalDecision | null {
  const word = transcript
    .trim()
    .replace(/[.,!]$/, '')
    .toLowerCase();
  return APPROVAL_DECISIONS.find((decision) => decision === word) ?? null;
}
