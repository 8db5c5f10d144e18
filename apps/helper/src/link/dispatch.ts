import {
  callRows,
  encodeEnvelope,
  isCallName,
  MAX_HELPER_MESSAGE_BYTES,
  type CallEnvelope,
} from '@farnod/shared/link'
import { Refusal, type CallName, type Lane } from '@farnod/shared/schema'
import { logFault } from '../log'
import { Problem } from '../problem'
import type { Caller, Routes } from '../routes/route'

export const MAX_OPEN_CALLS_A_LANE = 256

type Options = {
  routes: Routes
  caller: Caller
  isFresh: (beat: number | undefined) => boolean
  send: (lane: Lane, message: Uint8Array) => void
}

function toRefusal(name: CallName, error: unknown): Refusal {
  if (error instanceof Refusal) return error
  logFault(`serving ${name}`, error)
  if (error instanceof Problem) return new Refusal('failed', error.message)
  return new Refusal(
    'failed',
    'The helper ran into an error. Its log on the computer has the details.',
  )
}

/** Serves one connection's calls. Each starts as it arrives, and gets exactly one reply. */
export function createDispatcher({ routes, caller, isFresh, send }: Options) {
  const openCalls: Record<Lane, number> = { urgent: 0, bulk: 0 }

  function refuse(id: number, lane: Lane, { code, message }: Refusal): void {
    send(lane, encodeEnvelope({ id, error: code, message }))
  }

  function runRoute<N extends CallName>(name: N, { params, beat }: CallEnvelope): unknown {
    const row = callRows[name]
    if (row.timely && !isFresh(beat)) {
      throw new Refusal('stale', 'That reached the computer too late, so nothing was done.')
    }
    if (openCalls[row.lane] >= MAX_OPEN_CALLS_A_LANE) {
      throw new Refusal(
        'too_many',
        'The helper is busy with earlier requests. Try again in a moment.',
      )
    }
    const parsed = row.params.safeParse(params)
    if (parsed.success) return routes[name](parsed.data, caller)
    const [issue] = parsed.error.issues
    const field = String(issue?.path[0] ?? 'params')
    throw issue?.code === 'too_big'
      ? new Refusal('too_large', `The request's "${field}" is over the limit of ${issue.maximum}.`)
      : new Refusal('bad_request', `The helper can't read the request's "${field}".`)
  }

  function serve(name: CallName, envelope: CallEnvelope): void {
    const { id } = envelope
    const { lane } = callRows[name]
    const fail = (error: unknown) => refuse(id, lane, toRefusal(name, error))
    const succeed = (result: unknown) => {
      const reply = encodeEnvelope({ id, result })
      if (reply.length <= MAX_HELPER_MESSAGE_BYTES) return send(lane, reply)
      throw new Refusal(
        'too_large',
        'That is too large to send to the phone. Look at it on the computer.',
      )
    }
    try {
      const result = runRoute(name, envelope)
      if (!(result instanceof Promise)) return succeed(result)
      openCalls[lane]++
      void result
        .then(succeed)
        .catch(fail)
        .finally(() => openCalls[lane]--)
    } catch (error) {
      fail(error)
    }
  }

  return (envelope: CallEnvelope): void => {
    if (isCallName(envelope.call)) return serve(envelope.call, envelope)
    refuse(envelope.id, 'urgent', new Refusal('unknown_call', 'Update the helper on the computer.'))
  }
}
