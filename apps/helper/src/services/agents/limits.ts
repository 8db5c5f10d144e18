export const MAX_TITLE_LENGTH = 80
/** The one line by which the timeline names a tool call. */
export const MAX_CALL_LENGTH = 200
