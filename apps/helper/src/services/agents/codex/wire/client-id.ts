import type { Item } from './item'

// The terminal gives its messages ids too.
const PREFIX = 'farnod:'

export const clientIdFor = (messageId: string) => PREFIX + messageId

/** The id of the phone's message that an item is, or null for any other item. */
export function messageIdOf(item: Item): string | null {
  if (item.type !== 'userMessage' || !item.clientId?.startsWith(PREFIX)) return null
  return item.clientId.slice(PREFIX.length)
}
