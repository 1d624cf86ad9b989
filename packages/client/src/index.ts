export { createPageInputQueue } from './browser/page-input-queue.ts';
export { parsePageAddress } from './browser/parse-page-address.ts';
export {
  subscribeToScreencast,
  type ScreencastSubscription,
} from './browser/screencast-subscription.ts';
export { serveWebView } from './browser/serve-web-view.ts';
export type { EventOrigin, HostChannel, RequestOptions } from './connection/host-channel.ts';
export { createFormSender, isOutcomeUnknown } from './connection/form-sender.ts';
export { sendNotification } from './connection/send-notification.ts';
export type { Collection, CollectionStore } from './stores/collection-store.ts';
export { groupByProject } from './stores/group-by-project.ts';
export type { HostStores } from './stores/host-stores.ts';
export type { PagedStore } from './stores/paged-store.ts';
export type { MessageHistory } from './stores/messages/message-history.ts';
export {
  subscribeToToolOutput,
  type ToolOutputState,
} from './stores/messages/tool-output-subscription.ts';
export type { ClientOptions, SocketFactory } from './client-context.ts';
export { createClient, type Client, type PairingResult } from './client.ts';
export type { ConnectionState, OutdatedSide } from './connection/connection-state.ts';
export { openSocketIoSocket } from './connection/socket-io-socket.ts';
export type { HostRecord } from './pairing/host-record.ts';
export type { Host } from './hosts/host.ts';
export { HostAddressError, parseHostAddress } from './hosts/parse-host-address.ts';
export {
  getFormDraft,
  getFormDraftKey,
  setFormDraft,
  type Drafts,
  type FormKey,
} from './outbox/drafts.ts';
export { getCommitDraftKey, type CommitDraft } from './outbox/commit-drafts.ts';
export { lockPrompt } from './outbox/lock-prompt.ts';
export type * from './outbox/outbox-entry.ts';
export type { Outbox } from './outbox/outbox.ts';
export type { PairingFailure } from './pairing/pairing-failure.ts';
export type { PairingCredential } from './pairing/pairing-initiator.ts';
export type { KeyValueStorage } from './storage/key-value-storage.ts';
export { sendMessage } from './hosts/send-message.ts';
export {
  subscribeToTerminal,
  type TerminalSubscription,
} from './terminals/terminal-subscription.ts';
