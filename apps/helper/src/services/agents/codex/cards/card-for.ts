import * as z from 'zod/mini'
import type { ServerRequest } from '../wire/events'
import { detail, keyboardCard, type Card, type Context } from './card'
import { commandCard, commandRequestSchema } from './command'
import { fileChangeCard, fileChangeRequestSchema } from './file-change'
import { mcpCard, mcpRequestSchema } from './mcp'
import { permissionsCard, permissionsRequestSchema } from './permissions'
import { questionsCard, questionsRequestSchema } from './questions'

function reader<Params>(
  schema: z.ZodMiniType<Params>,
  toCard: (params: Params, context: Context) => Card | null,
) {
  return (params: unknown, context: Context) => {
    const parsed = schema.safeParse(params)
    return parsed.success ? toCard(parsed.data, context) : null
  }
}

const READERS = new Map([
  ['item/commandExecution/requestApproval', reader(commandRequestSchema, commandCard)],
  ['item/fileChange/requestApproval', reader(fileChangeRequestSchema, fileChangeCard)],
  ['item/permissions/requestApproval', reader(permissionsRequestSchema, permissionsCard)],
  ['item/tool/requestUserInput', reader(questionsRequestSchema, questionsCard)],
  ['mcpServer/elicitation/request', reader(mcpRequestSchema, mcpCard)],
])

/** A request that can't be shown in full, with every choice, is left to the keyboard. */
export function cardFor(request: Pick<ServerRequest, 'name' | 'params'>, context: Context): Card {
  const { name, params } = request
  const card = READERS.get(name)?.(params, context)
  if (!card) {
    const legible = [params.command, params.message, params.url]
    const text = legible.filter((part) => typeof part === 'string').join('\n')
    return keyboardCard(name, text, context.cwd)
  }
  const { environmentId: place } = params
  const remote = typeof place === 'string' && place !== 'local' ? place : null
  return { ...card, details: [...detail('Environment', remote), ...(card.details ?? [])] }
}
