import { digest } from '../../../../digest'
import type { AgentHost } from '../../agent'
import { detail, type Card } from '../cards/card'
import { cardFor } from '../cards/card-for'
import { askerName, type Thread } from '../threads/thread'
import type { ServerRequest } from '../wire/events'
import type { Memo } from './memo'

export type Shown = { key: string; card: Card; memo: Memo }

// A little under the TUI's two minutes, since its clock and ours start apart.
const QUESTION_LAPSE_MS = 118_000
const MAX_CARDS_PER_REQUEST = 20

export function toPrompt(card: Card, thread: Thread) {
  const { choices, witness, closesEarly, details = [], ...rest } = card
  return {
    ...rest,
    sessionId: thread.sessionId,
    details: [...detail('Asked by', askerName(thread)), ...details],
    options: choices.map(({ result, ...option }) => option),
  }
}

export function showRequest(
  request: ServerRequest,
  thread: Thread,
  serverId: string,
  host: AgentHost,
): Shown {
  const { threadId, turnId = null, startedAtMs, isBlocking } = request.params
  const running = thread.unrecorded.running.map(({ item }) => item)
  const card = cardFor(request, { cwd: thread.cwd, running })
  const openedAt = startedAtMs ?? thread.updatedAt
  const lapsesAt = isBlocking === false ? openedAt + QUESTION_LAPSE_MS : null
  const { witness } = card
  const memo: Memo = { version: 1, serverId, threadId, turnId, witness, openedAt, lapsesAt }
  const prompt = { ...toPrompt(card, thread), openedAt, memo: JSON.stringify(memo) }

  // A card that was given up while the server seemed gone stays closed, so its request gets another.
  let key = JSON.stringify([serverId, threadId, turnId, request.id])
  for (let cards = 0; cards < MAX_CARDS_PER_REQUEST; cards++) {
    key = digest(key)
    host.promptOpened({ ...prompt, key })
    if (host.unsettled(thread.sessionId).prompts.some((open) => open.key === key)) break
  }
  return { key, card, memo }
}
