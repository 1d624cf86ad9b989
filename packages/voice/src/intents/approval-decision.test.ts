import { expect, test } from 'vitest';
import { matchApprovalDecision } from './approval-decision.ts';

test.each([
  ['approve', 'approve'],
  [' Approve. ', 'approve'],
  ['APPROVE!\n', 'approve'],
  ['Reject,', 'reject'],
])('matches %j', (transcript, expected) => {
  expect(matchApprovalDecision(transcript)).toBe(expected);
});

test.each([
  '',
  'approve?',
  'approve...',
  'approved',
  'a proof',
  "don't approve",
  'approve it',
  'I approve',
  'disapprove',
  'approve approve',
  'approve reject',
  'rejected',
  'project',
  'yes',
])('returns null for %j', (transcript) => {
  expect(matchApprovalDecision(transcript)).toBeNull();
});
