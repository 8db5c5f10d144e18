import { Refusal } from '@farnod/shared/schema'
import { showValue, type ToolInput } from '../tools'
import type { Entry } from './entries'
import type { Follower } from './follower'
import { blocksOf, plainText } from './record'

const MAX_RESULT_DISTANCE_BYTES = 64 * 1024 * 1024
const MAX_HEAD_BYTES = 512 * 1024

function showInput({ command, description, ...others }: ToolInput): string {
  const shell = typeof command === 'string'
  const lines = Object.entries(shell ? others : { command, description, ...others })
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => [key, showValue(value)] as const)
    .map(([key, text]) => `${key}:${text.includes('\n') ? '\n' : ' '}${text}`)
  return (shell ? [`$ ${command}`, ...lines] : lines).join('\n')
}

async function readOutput({ file, end }: Follower, callId: string, from: number): Promise<string> {
  const row = await file.findRow(
    from,
    Math.min(from + MAX_RESULT_DISTANCE_BYTES, end),
    (entry) => entry.type === 'result' && entry.callId === callId,
  )
  const record = row && (await file.recordAt(row.start, end))
  const result = record && blocksOf(record).find((block) => block.tool_use_id === callId)
  return result ? plainText(result.content) : ''
}

/** The whole of a message, or a tool call's input and then its output. */
export async function readItemText(follower: Follower, itemId: string): Promise<string> {
  await follower.catchUp()
  const place = follower.file.locate(itemId)
  const record = place && (await follower.file.recordAt(place.start, follower.end))
  if (!place || !record) throw new Refusal('not_found', 'This is no longer in the conversation.')

  const blocks = blocksOf(record)
  if (record.type !== 'assistant') return plainText(record.attachment?.prompt ?? blocks)
  const { id, input = {}, text = '' } = blocks[place.block] ?? {}
  if (!id) return text
  const parts = [showInput(input), await readOutput(follower, id, place.start)]
  return parts.filter(Boolean).join('\n\n')
}

export async function readFirstPrompt({ file, end }: Follower): Promise<string | null> {
  const isPrompt = (entry: Entry) => entry.type === 'prompt'
  const row = await file.findRow(0, Math.min(MAX_HEAD_BYTES, end), isPrompt)
  return row?.entries.find(isPrompt)?.item.text ?? null
}
