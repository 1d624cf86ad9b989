import type { Approval, GrantOffer } from '@voice-coding/protocol';
import { APPROVAL_PHRASES } from '../../locales/en/readout/approvals.ts';
import { SEQUENCE_PHRASES } from '../../locales/en/readout/commands.ts';
import { GRANT_PHRASES } from '../../locales/en/readout/grants.ts';
import { describeCommand } from '../commands/describe-command.ts';
import { getReadoutSentences } from '../markdown/sentence-stream.ts';
import { verbalizeCommand, verbalizeNames } from '../spoken-code.ts';
import { describeFileRequest } from './describe-files.ts';
import { describeAgentPlan } from './describe-plan.ts';

/** Up to 200 characters, ending at a space where there is one. */
const VERBATIM_SEGMENT = /\S.{0,199}(?= |$)|\S{200}/g;
const CLAUSES_PER_SENTENCE = 3;

function readVerbatim({ command }: Approval): string[] {
  return verbalizeCommand(command ?? '').match(VERBATIM_SEGMENT) ?? [];
}

function describeClauses(clauses: string[], sessionLabel: string | null): string[] {
  return Array.from({ length: Math.ceil(clauses.length / CLAUSES_PER_SENTENCE) }, (_, index) => {
    const startIndex = index * CLAUSES_PER_SENTENCE;
    const text = clauses
      .slice(startIndex, startIndex + CLAUSES_PER_SENTENCE)
      .map(verbalizeNames)
      .join(', ');
    return index === 0
      ? APPROVAL_PHRASES.request(sessionLabel, text)
      : SEQUENCE_PHRASES.sentence(text);
  });
}

/** Reads the start of a tool's arguments, or of a command of which nothing was parsed. */
function describeVerbatimRequest(approval: Approval, sessionLabel: string | null): string[] {
  const [firstSegment, ...otherSegments] = readVerbatim(approval);
  const action =
    approval.action.type === 'command'
      ? APPROVAL_PHRASES.runVerbatim(firstSegment ?? approval.title)
      : APPROVAL_PHRASES.useTool(approval.title, firstSegment);
  const sentence = APPROVAL_PHRASES.request(sessionLabel, action);
  return otherSegments.length === 0
    ? [sentence]
    : [sentence, ...APPROVAL_PHRASES.incompleteCaution];
}

/** With cautions, and without the request for a decision. A null `sessionLabel` names no session. */
export function describeApproval(approval: Approval, sessionLabel: string | null): string[] {
  const { action, files, grantOffers } = approval;
  switch (action.type) {
    case 'files':
      return describeFileRequest(files, sessionLabel);
    case 'command': {
      const sentences = describeClauses(describeCommand(approval), sessionLabel);
      if (sentences.length === 0) return describeVerbatimRequest(approval, sessionLabel);
      return action.parsedCommand.isComplete
        ? sentences
        : [...sentences, ...APPROVAL_PHRASES.incompleteCaution];
    }
    case 'plan':
      return describeAgentPlan(action.markdown, sessionLabel);
    case 'tool':
      return describeVerbatimRequest(approval, sessionLabel);
    case 'grant':
      return describeGrantOffer(
        grantOffers?.edits ?? { scope: { kind: 'edits' }, letsAgentRunOwnCode: false },
        sessionLabel,
      );
  }
}

/** The whole plan, or the verbatim command or arguments. Any other approval has no longer form. */
export function describeApprovalInFull(approval: Approval): string[] {
  const { action } = approval;
  const sentences =
    action.type === 'plan' ? getReadoutSentences(action.markdown) : readVerbatim(approval);
  return sentences.length > 0 ? sentences : describeApproval(approval, null);
}

export function describeGrantOffer(
  offer: GrantOffer,
  sessionLabel: string | null = null,
): string[] {
  if ('refusal' in offer) return [offer.refusal];
  const { scope, letsAgentRunOwnCode } = offer;
  const sentence =
    scope.kind === 'edits'
      ? GRANT_PHRASES.edits(sessionLabel)
      : GRANT_PHRASES.commands(
          scope.prefixes.map((words) => verbalizeNames(words.join(' '))),
          sessionLabel,
        );
  return letsAgentRunOwnCode ? [sentence, GRANT_PHRASES.ownCode] : [sentence];
}
