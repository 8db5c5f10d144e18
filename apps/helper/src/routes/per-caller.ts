import type { Caller } from './route'

/** Gives each connection a value of its own, made when it is first needed. */
export function perCaller<Value>(create: (caller: Caller) => Value): (caller: Caller) => Value {
  const values = new WeakMap<Caller, Value>()
  return (caller) => {
    const value = values.get(caller) ?? create(caller)
    values.set(caller, value)
    return value
  }
}
