import { join } from 'node:path'
import {
  outgoingMessageSchema,
  phoneRefSchema,
  receiptSchema,
  type OutgoingMessage,
} from '@farnod/shared/schema'
import * as z from 'zod/mini'
import { Journal } from '../../storage/journal'

const sentMessageSchema = z.extend(outgoingMessageSchema, {
  ...receiptSchema.shape,
  phone: phoneRefSchema,
})
export type SentMessage = z.infer<typeof sentMessageSchema>

export function isQueued(message: SentMessage): boolean {
  return message.delivery.status === 'queued'
}

export function openMessageJournal(stateFolder: string): Journal<SentMessage> {
  const folder = join(stateFolder, 'messages')
  return new Journal(folder, sentMessageSchema, (message) => !isQueued(message))
}

/** A comment quotes its hunk, since the lines may have moved by the time the agent reads it. */
export function wordForAgent({ text, comment }: OutgoingMessage): string {
  if (!comment) return text
  const { path, firstLine, lastLine, excerpt } = comment
  const lines = firstLine === lastLine ? `line ${firstLine}` : `lines ${firstLine}-${lastLine}`
  const backtickRuns = excerpt.match(/`+/g) ?? []
  const fence = '`'.repeat(Math.max(2, ...backtickRuns.map((run) => run.length)) + 1)
  return [
    `Review comment on ${path}, ${lines}:`,
    text,
    `The hunk as I saw it:\n${fence}diff\n${excerpt}\n${fence}`,
  ].join('\n\n')
}
