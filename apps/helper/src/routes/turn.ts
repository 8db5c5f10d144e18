import type { Services } from '../services/services'
import type { RouteFamily } from './route'

export function turnRoutes({ sessions, messages }: Services): RouteFamily<'turn' | 'message'> {
  return {
    'turn.start': (message, { phone }) => messages.send(message, phone),
    'turn.join': (message, { phone }) => messages.send(message, phone),
    'turn.stop': async ({ sessionId }) => {
      await sessions.agentAbleTo('stop', sessionId).stopTurn(sessionId)
      return {}
    },
    'message.receipts': ({ ids }) => ids.flatMap((id) => messages.receiptOf(id) ?? []),
  }
}
