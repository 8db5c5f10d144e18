// The terminal gives its messages ids too.
const PREFIX = 'farnod:'

export const clientIdFor = (messageId: string) => PREFIX + messageId

/** The id of the phone's message that an item is, or null for any other item. */
export function messageIdOf({ clientId }: { type: string; clientId?: string | null }) {
  return clientId?.startsWith(PREFIX) ? clientId.slice(PREFIX.length) : null
}
