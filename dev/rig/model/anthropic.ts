import * as z from 'zod/mini'
import type { Dialect, Entry } from './dialect'
import type { Call } from './script'

const textsSchema = z.union([z.string(), z.array(z.object({ text: z.optional(z.string()) }))])
const blockSchema = z.object({
  text: z.optional(z.string()),
  tool_use_id: z.optional(z.string()),
  content: z.catch(textsSchema, ''),
  is_error: z.optional(z.boolean()),
})
const messageSchema = z.object({
  role: z.string(),
  content: z.union([z.string(), z.array(blockSchema)]),
})
const requestSchema = z.object({
  messages: z.array(messageSchema),
  system: z.optional(textsSchema),
  tools: z.optional(z.array(z.unknown())),
})

const REMINDER = /<system-reminder>[^]*?<\/system-reminder>\n*/g
const JOINED =
  /The user sent a new message while you were working:\n([^]*?)\n\n(?:IMPORTANT|This is)/g

function joinTexts(content: z.infer<typeof textsSchema> = ''): string {
  return typeof content === 'string' ? content : content.map(({ text }) => text ?? '').join('\n')
}

function joinedPrompts(text: string): Entry[] {
  return [...text.matchAll(JOINED)].map((match) => ({ kind: 'prompt', text: match[1] ?? '' }))
}

function readUserText(whole: string): Entry[] {
  if (whole.startsWith('[Request interrupted by user')) return [{ kind: 'interruption' }]
  const text = whole.replace(REMINDER, '')
  const joined = joinedPrompts(whole)
  return text.trim() && joined.length === 0 ? [{ kind: 'prompt', text }] : joined
}

function readMessage({ role, content }: z.infer<typeof messageSchema>): Entry[] {
  if (role === 'assistant') return [{ kind: 'reply' }]
  if (role !== 'user') return joinedPrompts(joinTexts(content))
  if (typeof content === 'string') return readUserText(content)
  return content.flatMap((block): Entry[] => {
    if (!block.tool_use_id) return readUserText(block.text ?? '')
    const text = joinTexts(block.content)
    const result = { callId: block.tool_use_id, text, failed: block.is_error ?? false }
    return [{ kind: 'result', result }, ...joinedPrompts(text)]
  })
}

function toolUse(call: Call): [name: string, input: unknown] {
  if ('run' in call) return ['Bash', { command: call.run, description: call.reason, ...call.input }]
  if ('read' in call) return ['Read', { file_path: call.read }]
  if ('write' in call) return ['Write', { file_path: call.write, content: call.content }]
  if ('tool' in call) return [call.tool, call.input]
  return ['Edit', { file_path: call.edit, old_string: call.from, new_string: call.to }]
}

export const anthropic: Dialect = {
  agent: 'claude',

  read(body) {
    const { messages, system, tools } = requestSchema.parse(body)
    const entries = messages.flatMap(readMessage)
    if (tools?.length) return { purpose: 'turn', entries }
    return { purpose: /\btitle\b/.test(joinTexts(system)) ? 'title' : 'side', entries }
  },

  startReply(id, send) {
    const usage = { input_tokens: 10, output_tokens: 10 }
    let index = 0
    let stopReason = 'end_turn'
    send('message_start', {
      message: { id, type: 'message', role: 'assistant', model: 'scripted', content: [], usage },
    })
    return {
      async text(pieces) {
        send('content_block_start', { index, content_block: { type: 'text', text: '' } })
        for await (const text of pieces) {
          send('content_block_delta', { index, delta: { type: 'text_delta', text } })
        }
        send('content_block_stop', { index: index++ })
      },
      call(callId, call) {
        const [name, input] = toolUse(call)
        const delta = { type: 'input_json_delta', partial_json: JSON.stringify(input) }
        const block = { type: 'tool_use', id: callId, name, input: {} }
        send('content_block_start', { index, content_block: block })
        send('content_block_delta', { index, delta })
        send('content_block_stop', { index: index++ })
        stopReason = 'tool_use'
      },
      end() {
        send('message_delta', { delta: { stop_reason: stopReason }, usage })
        send('message_stop')
      },
    }
  },
}
