export type * from './endpointing/listener-types.ts';
export type * from './engines/speech-engines.ts';
export type * from './engines/speech-recognizer.ts';
export type * from './engines/speech-synthesizer.ts';
export { matchApprovalDecision, type ApprovalDecision } from './commands/approval-decision.ts';
export { parseMarkdown, type MarkdownToken } from './readout/markdown-parser.ts';
export { getReadoutSentences } from './readout/sentence-stream.ts';
export { correctTranscript } from './vocabulary/correct-transcript.ts';
