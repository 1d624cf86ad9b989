const KIB = 1024;
const MIB = 1024 * KIB;

export const MAX_MESSAGE_TEXT_BYTES = 256 * KIB;
/** Per message. */
export const MAX_ATTACHMENT_COUNT = 10;
/** The sum over one message's attachments. In Base64, with their thumbnails, it fits in one command. */
export const MAX_ATTACHMENT_BYTES = 8 * MIB;
export const MAX_ATTACHMENT_NAME_LENGTH = 255;
/** In Base64 characters. */
export const MAX_THUMBNAIL_LENGTH = 128 * KIB;
export const MAX_MEMORY_FILE_BYTES = MIB;
export const MAX_FILE_CONTENT_BYTES = 10 * MIB;
export const MAX_DISPLAYED_LINE_LENGTH = 2000;
export const MAX_UNTRACKED_FILES = 10_000;
export const MAX_FOUND_PATH_COUNT = 50;
export const MAX_TASK_TEXT_LENGTH = 10_000;
export const MAX_COMMIT_MESSAGE_LENGTH = 10_000;
export const MAX_SETUP_COMMAND_LENGTH = 2000;
export const MAX_TERMINALS_PER_SESSION = 16;
export const MAX_SCROLLBACK_LINES = 10_000;
export const MAX_OUTBOX_LENGTH = 20;
export const MAX_LABEL_LENGTH = 80;
export const MAX_MESSAGE_PAGE_LENGTH = 1000;
/** In UTF-16 code units. About 250,000 tokens. */
export const MAX_REPLY_LENGTH = MIB;
export const MAX_TOOL_OUTPUT_LENGTH = 8 * KIB;

export const PIN_LENGTH = 6;
/** Also the lifetime of a desktop token. */
export const PIN_LIFETIME_MS = 120_000;
export const MAX_PIN_ATTEMPTS = 5;
export const PAIRING_LOCK_MS = 300_000;
export const ACK_TIMEOUT_MS = 10_000;
export const HEARTBEAT_INTERVAL_MS = 10_000;
export const HEARTBEAT_TIMEOUT_MS = 25_000;
/** From opening a socket to the end of pairing, or to the first sealed frame. */
export const HANDSHAKE_TIMEOUT_MS = 10_000;
export const MAX_UNAUTHENTICATED_MESSAGE_BYTES = 8 * KIB;
export const MAX_UNAUTHENTICATED_SOCKETS = 32;
export const MAX_UNAUTHENTICATED_SOCKETS_PER_ADDRESS = 4;
/** Sealing 1 MiB at once would block Hermes for 0.3 s. */
export const CHUNK_BYTES = 16 * KIB;
/** A sealed chunk in Base64, with its envelope. */
export const MAX_FRAME_BYTES = 2 * CHUNK_BYTES;
/** A payload with longer JSON, in UTF-16 code units, is compressed and sent in chunks. */
export const MAX_UNCHUNKED_LENGTH = 2 * KIB;
/** A larger payload is not deflated, which bounds the receiver's memory and the sender's blocking time. */
export const MAX_INFLATED_BYTES = 4 * MIB;
export const RECEIPT_INTERVAL_BYTES = 2 * KIB;
/** Plaintext without a receipt, on a fast link. */
export const MAX_SEND_WINDOW_BYTES = 256 * KIB;
export const MAX_COMMAND_BYTES = 16 * MIB;
/** Unsent JSON, in UTF-16 code units, above which the companion disconnects a device. */
export const MAX_BACKLOG_LENGTH = 32 * MIB;
/** JSON of the latest events, in UTF-16 code units, from which `resume` selects its replay. */
export const MAX_REPLAY_BUFFER_LENGTH = 4 * MIB;
/** A longer replay would take more time than a snapshot. */
export const MAX_REPLAY_LENGTH = 128 * KIB;
/** A longer replay of one session's messages would take more time than their latest page. */
export const MAX_STREAM_REPLAY_LENGTH = 32 * KIB;
