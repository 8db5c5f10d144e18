import type * as z from 'zod/mini'
import { calls, events } from '../schema'
import type { CallName, CallParams, CallResult, EventData, EventName, Lane } from '../schema'

/** The protocol's tables, typed so that a name of a generic type finds its own schemas. */
export const callRows: {
  [N in CallName]: {
    params: z.ZodMiniType<CallParams<N>>
    result: z.ZodMiniType<CallResult<N>>
    lane: Lane
    timely?: true
  }
} = calls

export const eventRows: { [N in EventName]: { data: z.ZodMiniType<EventData<N>>; lane: Lane } } =
  events

const callNames = new Set(Object.keys(calls))
const eventNames = new Set(Object.keys(events))

export function isCallName(name: string): name is CallName {
  return callNames.has(name)
}

export function isEventName(name: string): name is EventName {
  return eventNames.has(name)
}
