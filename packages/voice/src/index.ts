export { FIXED_COMMAND_PHRASES, matchCommand } from './intents/match-command.ts';
export type * from './input/listener-types.ts';
export { createUtteranceListener } from './input/utterance-listener.ts';
export { createPlayback } from './output/playback.ts';
export type * from './runtime/speech-engines.ts';
export type * from './input/speech-recognizer.ts';
export { getSpokenWords } from './locales/en/spoken-words.ts';
export type * from './output/media-platform.ts';
export type * from './output/sound-player.ts';
export * from './output/speech-synthesizer.ts';
export { superviseOutput } from './output/supervise-output.ts';
export { matchApprovalDecision, type ApprovalDecision } from './intents/approval-decision.ts';
export { matchConfirmation } from './intents/match-confirmation.ts';
export { classifyTurnEnd } from './intents/turn-end.ts';
export {
  hasLineCounts,
  isUnknownChange,
  overwritesFile,
} from './readout/approvals/describe-files.ts';
export { describeCommand } from './readout/commands/describe-command.ts';
export { parseMarkdown, type MarkdownToken } from './readout/markdown/markdown-parser.ts';
export { getReadoutSentences } from './readout/markdown/sentence-stream.ts';
export { correctTranscript } from './input/vocabulary/correct-transcript.ts';
export { splitName } from './input/vocabulary/name-index.ts';
export { DEVELOPER_PHRASES, OPENING_WORDS } from './locales/en/lexicon.ts';
export { COMMAND_GROUPS } from './locales/en/command-table.ts';
export type { ReviewFocus } from './dialogue/effects.ts';
export type { ScreenEvent } from './dialogue/events.ts';
export type { SessionNotification } from './dialogue/notifications.ts';
export type { PresentedApproval, PresentedRequest } from './dialogue/request.ts';
export type { DialogueSettings } from './dialogue/state.ts';
export type { DialoguePorts, VoiceStatus } from './runtime/ports.ts';
export { startDialogue, type Dialogue } from './runtime/runtime.ts';
export { MESSAGE_PHRASES } from './locales/en/dialogue/messages.ts';
