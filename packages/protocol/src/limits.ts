const KIB = 1024;
const MIB = 1024 * KIB;

export const MAX_MESSAGE_TEXT_BYTES = 256 * KIB;
export const MAX_IMAGE_BYTES = 8 * MIB;
export const MAX_MEMORY_FILE_BYTES = MIB;
export const MAX_FILE_CONTENT_BYTES = 10 * MIB;
export const MAX_TERMINALS_PER_SESSION = 16;
export const MAX_SCROLLBACK_LINES = 10_000;
export const MAX_OUTBOX_LENGTH = 20;
export const MAX_LABEL_LENGTH = 80;
export const MAX_MESSAGE_PAGE_LENGTH = 1000;
