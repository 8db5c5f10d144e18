import type { Services } from '../services/services'
import type { RouteFamily } from './route'

export function timelineRoutes({ timelines }: Services): RouteFamily<'timeline'> {
  return {
    'timeline.open': ({ sessionId }, caller) => timelines.open(sessionId, caller),
    'timeline.close': ({ sessionId }, caller) => {
      timelines.close(sessionId, caller)
      return {}
    },
    'timeline.page': ({ sessionId, before }) => timelines.page(sessionId, before),
    'timeline.text': ({ sessionId, itemId, offset }) => timelines.text(sessionId, itemId, offset),
  }
}
