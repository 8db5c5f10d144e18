/** Some of a value's fields, at any depth. A RegExp stands for any string that it matches. */
export type Part<T> = T extends string
  ? T | RegExp
  : T extends object
    ? { [K in keyof T]?: Part<T[K]> }
    : T

export type Wanted<T> = Part<T> | ((value: T) => boolean)

function hasPart(value: unknown, part: unknown): boolean {
  if (typeof part === 'function') return part(value)
  if (part instanceof RegExp) return typeof value === 'string' && value.search(part) >= 0
  if (typeof part !== 'object' || part === null) return value === part
  if (typeof value !== 'object' || value === null) return false
  return Object.entries(part).every(([key, inner]) => hasPart(Reflect.get(value, key), inner))
}

export function fits<T>(value: T, wanted: Wanted<T> | undefined): boolean {
  return wanted === undefined || hasPart(value, wanted)
}
