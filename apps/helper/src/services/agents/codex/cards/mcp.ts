import { isDeepStrictEqual } from 'node:util'
import * as z from 'zod/mini'
import type { Grant } from '../../../risk/subject'
import { choice, detail, type Card, type Choice, type Context } from './card'
import { formContent, formQuestions, formSchema } from './form'

export const mcpRequestSchema = z.object({
  mode: z.literal('form'),
  serverName: z.string(),
  message: z.string(),
  requestedSchema: formSchema,
  _meta: z.nullish(
    z.object({
      codex_approval_kind: z.optional(z.literal('mcp_tool_call')),
      persist: z.optional(z.union([z.string(), z.array(z.string())])),
      tool_name: z.optional(z.string()),
      tool_params: z.optional(z.unknown()),
    }),
  ),
})
type Request = z.infer<typeof mcpRequestSchema>

const reply = (action: string, meta: object | null = null) => ({
  action,
  content: null,
  _meta: meta,
})

const CANCEL = choice({ id: 'cancel', label: 'Cancel', effect: 'deny' }, reply('cancel'))
const DECLINE = choice({ id: 'decline', label: 'Deny', effect: 'deny' }, reply('decline'))

function allowChoices({ _meta: meta }: Request, covered: string, grant: Grant): Choice[] {
  const standing = [
    {
      id: 'session',
      label: 'Allow for this session',
      scope: `Allows ${covered} until the session ends.`,
    },
    {
      id: 'always',
      label: 'Always allow',
      scope: `Allows ${covered} from now on, wherever this server is used.`,
    },
  ].filter(({ id }) => [meta?.persist].flat().includes(id))
  return [
    choice({ id: 'accept', label: 'Allow', effect: 'allow' }, reply('accept')),
    ...standing.map((offer) =>
      choice(
        { ...offer, effect: 'allow', grants: [grant] },
        reply('accept', { persist: offer.id }),
      ),
    ),
  ]
}

/** The request names no item, and in older versions no tool, so both come from the running calls. */
function toolCard(request: Request, { cwd, running }: Context): Card | null {
  const { serverName: server, _meta: meta } = request
  const input = meta?.tool_params ?? {}
  const calls = running
    .filter((item) => item.type === 'mcpToolCall')
    .filter((call) => call.server === server && call.tool === (meta?.tool_name ?? call.tool))
    .filter((call) => isDeepStrictEqual(call.arguments ?? {}, input))
  const call = calls.length === 1 ? calls[0] : undefined
  const tool = meta?.tool_name ?? call?.tool
  if (!tool) return null
  const covered = `${tool} with any arguments`
  return {
    kind: 'tool',
    title: 'Use this tool?',
    command: `${server}.${tool} ${JSON.stringify(input, null, 2)}`,
    cwd,
    actions: [{ kind: 'tool', server, tool, input }],
    details: detail('Codex asks', request.message),
    choices: [...allowChoices(request, covered, { kind: 'tool', server, tool }), CANCEL],
    denyEffect: "The tool isn't called, and Codex carries on without it.",
    witness: call?.id ?? null,
  }
}

export function mcpCard(request: Request, context: Context): Card | null {
  const { serverName, message, requestedSchema: form } = request
  const questions = formQuestions(form)
  if (request._meta?.codex_approval_kind) {
    return questions.length === 0 ? toolCard(request, context) : null
  }

  const common = {
    command: message,
    cwd: context.cwd,
    details: detail('MCP server', serverName),
    denyEffect: 'The server is told no, and decides how to go on. The turn continues.',
    witness: null,
  }
  if (questions.length === 0) {
    const allow = allowChoices(request, 'such requests', { kind: 'unbounded' })
    return {
      ...common,
      kind: 'permission',
      title: "Allow this server's request?",
      // Only the server knows what a yes sets off.
      actions: [{ kind: 'unknown', name: serverName }],
      choices: [...allow, DECLINE, CANCEL],
    }
  }
  const result: Choice['result'] = (replies) => ({
    ...reply('accept'),
    content: formContent(form, replies),
  })
  const submit = choice({
    id: 'submit',
    label: 'Submit',
    effect: 'allow',
    input: 'replies',
    result,
  })
  return {
    ...common,
    kind: 'question',
    title: 'Fill in this form?',
    actions: [{ kind: 'question' }],
    questions,
    choices: [submit, CANCEL],
  }
}
