const KB = 1024
const MB = 1024 * KB

export const HEARTBEAT_INTERVAL_MS = 3_000
export const STALE_AFTER_MS = 10_000
export const OFFLINE_AFTER_MS = 30_000
export const HANDSHAKE_TIMEOUT_MS = 10_000

export const MAX_FRAME_BYTES = 32 * KB
export const MAX_PHONE_MESSAGE_BYTES = 2 * MB
export const MAX_HELPER_MESSAGE_BYTES = 16 * MB
/** What one side holds for a peer that reads too slowly, before it closes the link. */
export const MAX_BACKLOG_BYTES = 32 * MB
export const MAX_PHONE_NAME_LENGTH = 60
