const KIB = 1024;
const MIB = 1024 * KIB;

export const MAX_MESSAGE_TEXT_BYTES = 256 * KIB;
export const MAX_IMAGE_BYTES = 8 * MIB;
export const MAX_MEMORY_FILE_BYTES = MIB;
export const MAX_FILE_CONTENT_BYTES = 10 * MIB;
export const MAX_DISPLAYED_LINE_LENGTH = 2000;
export const MAX_UNTRACKED_FILES = 10_000;
export const MAX_TASK_TEXT_LENGTH = 10_000;
/** Includes the repository's commit hooks. */
export const COMMIT_TIMEOUT_MS = 300_000;
export const MAX_TERMINALS_PER_SESSION = 16;
export const MAX_SCROLLBACK_LINES = 10_000;
export const MAX_OUTBOX_LENGTH = 20;
export const MAX_LABEL_LENGTH = 80;
export const MAX_MESSAGE_PAGE_LENGTH = 1000;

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
