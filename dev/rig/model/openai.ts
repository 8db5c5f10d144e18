import * as z from 'zod/mini'
import { quote } from '../host'
import type { Dialect, Entry } from './dialect'
import type { Call } from './script'

const textsSchema = z.catch(
  z.union([z.string(), z.array(z.object({ text: z.optional(z.string()) }))]),
  '',
)
const itemSchema = z.object({
  type: z.catch(z.string(), 'message'),
  role: z.optional(z.string()),
  call_id: z.nullish(z.string()),
  content: textsSchema,
  output: textsSchema,
})
const requestSchema = z.object({
  input: z.array(itemSchema),
  text: z.nullish(z.object({ format: z.optional(z.unknown()) })),
})

/** Codex passes its own context as user messages. */
const CONTEXT = /^(<(\w+_\w+)[ >][^]*<\/\2>\s*$|# AGENTS\.md)/
const FAILURE = /rejected|aborted|exited with code [1-9]|^\w+ failed/i

function texts(content: z.infer<typeof textsSchema>): string[] {
  return typeof content === 'string' ? [content] : content.map(({ text }) => text ?? '')
}

function readItem(item: z.infer<typeof itemSchema>): Entry[] {
  if (item.call_id && item.type.endsWith('_output')) {
    const text = texts(item.output).join('\n')
    return [{ kind: 'result', result: { callId: item.call_id, text, failed: FAILURE.test(text) } }]
  }
  if (item.call_id || item.role === 'assistant') return [{ kind: 'reply' }]
  const fromUser = item.role === 'user' || item.type === 'agent_message'
  return texts(item.content).flatMap((text): Entry[] => {
    if (text.startsWith('<turn_aborted>')) return [{ kind: 'interruption' }]
    return fromUser && text && !CONTEXT.test(text) ? [{ kind: 'prompt', text }] : []
  })
}

function patch(...lines: string[]) {
  const input = ['*** Begin Patch', ...lines, '*** End Patch'].join('\n')
  return toolCall({ tool: 'apply_patch', input })
}

const marked = (mark: string, text: string) => text.replace(/\n$/, '').replace(/^/gm, mark)

function toolCall(call: Call): object {
  if ('read' in call) return toolCall({ run: `cat ${quote(call.read)}`, ask: false })
  if ('write' in call) return patch(`*** Add File: ${call.write}`, marked('+', call.content))
  if ('edit' in call) {
    return patch(
      `*** Update File: ${call.edit}`,
      '@@',
      marked('-', call.from),
      marked('+', call.to),
    )
  }
  if ('run' in call) {
    const asking = { sandbox_permissions: 'require_escalated', justification: call.reason }
    const input = { cmd: call.run, ...(call.ask === false ? {} : asking), ...call.input }
    return toolCall({ tool: 'exec_command', input })
  }
  const { tool: name, input, namespace } = call
  return typeof input === 'string'
    ? { type: 'custom_tool_call', name, input }
    : { type: 'function_call', name, namespace, arguments: JSON.stringify(input) }
}

export const openai: Dialect = {
  agent: 'codex',

  read(body) {
    const { input, text } = requestSchema.parse(body)
    return { purpose: text?.format ? 'title' : 'turn', entries: input.flatMap(readItem) }
  },

  startReply(id, send) {
    let messages = 0
    send('response.created', { response: { id } })
    return {
      async text(pieces) {
        const item = { type: 'message', role: 'assistant', id: `${id}_${messages++}` }
        let text = ''
        send('response.output_item.added', { item: { ...item, content: [] } })
        for await (const delta of pieces) {
          text += delta
          send('response.output_text.delta', { delta })
        }
        const content = [{ type: 'output_text', text }]
        send('response.output_item.done', { item: { ...item, content } })
      },
      call(callId, call) {
        send('response.output_item.done', { item: { ...toolCall(call), call_id: callId } })
      },
      end: () => send('response.completed', { response: { id } }),
    }
  },
}
