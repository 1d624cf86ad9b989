export * from './browser/execute-action.ts';
export * from './browser/page-tracker.ts';
export * from './byte-length.ts';
export type { Priority } from './channel/frame-sender.ts';
export { deriveId, PROTOCOL_VERSION } from './channel/handshake-fields.ts';
export { answerHello, createHello, type Hello } from './channel/hello.ts';
export * from './channel/message-socket.ts';
export type { ChannelKeys } from './channel/noise-ik.ts';
export * from './channel/payloads.ts';
export * from './channel/primitives.ts';
export * from './channel/secure-channel.ts';
export * from './clear-command.ts';
export * from './command-error.ts';
export * from './digest.ts';
export * from './emitter.ts';
export * from './host-address.ts';
export * from './json-length.ts';
export * from './limits.ts';
export * from './pairing-link.ts';
export type { KeyConfirmation, KeyExchange } from './pairing/key-exchange.ts';
export * from './pairing/load-key-exchange.ts';
export * from './pairing/messages.ts';
export * from './pairing/pin-attempts.ts';
export type * from './runtime.ts';
export type { Agent } from './schemas/agents.ts';
export type { Approval, ApprovalAction, ApprovalFile, ApprovalState } from './schemas/approvals.ts';
export type { BranchAction, BranchPlan } from './schemas/branches.ts';
export {
  findAttachmentRefusal,
  summarizeAttachment,
  type AnnotatedSnapshot,
  type Attachment,
  type AttachmentRefusal,
  type AttachmentSummary,
} from './schemas/attachments.ts';
export {
  browserActionParameters,
  isWebUrl,
  pageDialogSchema,
  type BrowserAction,
  type BrowserResult,
  type BrowserView,
  type DialogAnswer,
  type PageDialog,
  type PageImage,
  type PageInput,
  type PageState,
  type Viewport,
} from './schemas/browser.ts';
export type {
  KeptFile,
  RestorePlan,
  RestoreResult,
  RestoreTarget,
  TurnCheckpoint,
} from './schemas/checkpoints.ts';
export type { ModePurpose, SessionControls } from './schemas/controls.ts';
export { CALLER_ROLES, type CallerRole } from './schemas/define-command.ts';
export type { ContentKind, TextEncoding, TextPage } from './schemas/files.ts';
export type { GitOperation } from './schemas/git-operations.ts';
export { sortChangedFiles, type ChangedFile, type DiffScope } from './schemas/git.ts';
export type { Grant, GrantOffer, GrantOffers, GrantScope } from './schemas/grants.ts';
export type { Handoff } from './schemas/handoff.ts';
export type { MemoryFile, MemoryTarget } from './schemas/memory.ts';
export type { Message, MessageDetail, MessageSearchResult } from './schemas/messages.ts';
export type { PageRequest, ProjectDigest } from './schemas/paging.ts';
export type { Device, DeviceRole, ReportedAddress } from './schemas/pairing.ts';
export * from './schemas/parse-event.ts';
export type { Project } from './schemas/projects.ts';
export type { PromptQueue, QueuedPrompt } from './schemas/prompts.ts';
export type { Question, QuestionField } from './schemas/questions.ts';
export * from './schemas/registry.ts';
export type {
  AgentConversation,
  Session,
  SessionStats,
  SessionStatus,
} from './schemas/sessions.ts';
export type {
  ParsedCommand,
  Redirection,
  ShellConstruct,
  ShellWord,
  SimpleCommand,
} from './schemas/shell.ts';
export type { Task } from './schemas/tasks.ts';
export {
  TERMINAL_ACKNOWLEDGE_LENGTH,
  type Terminal,
  type TerminalKey,
  type TerminalOutput,
  type TerminalSize,
} from './schemas/terminals.ts';
export type { Turn } from './schemas/turns.ts';
export * from './system-runtime.ts';
export * from './task-queue.ts';
export * from './tool-output.ts';
export * from './uuid.ts';
