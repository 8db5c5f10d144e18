import type { CallName, CallParams, CallResult, Emit, PhoneRef } from '@farnod/shared/schema'

/** One phone's connection. It is the same object for every call on that connection. */
export type Caller = {
  phone: PhoneRef
  emit: Emit
  /** Aborts when the connection closes or is replaced. */
  closed: AbortSignal
}

/** A route refuses by throwing a `Refusal`. */
export type Routes<Names extends CallName = CallName> = {
  [N in Names]: (params: CallParams<N>, caller: Caller) => CallResult<N> | Promise<CallResult<N>>
}

export type RouteFamily<Noun extends string> = Routes<Extract<CallName, `${Noun}.${string}`>>
