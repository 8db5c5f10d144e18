import { KEY_PATTERN } from '@farnod/shared/schema'

/** iOS turns quotes and a double hyphen into these as they are typed, which breaks a command. */
const AS_TYPED: Record<string, string> = { '‘': "'", '’': "'", '“': '"', '”': '"', '—': '--' }

/** Where a change that leaves one new character put it. Null for a paste or a deletion. */
function typedAt(before: string, after: string): number | null {
  const growth = after.length - before.length
  if (before === after || growth < 0 || growth > 1) return null
  let index = 0
  while (before[index] === after[index]) index += 1
  return index
}

/** Pasted text stays as it is. */
export function undoSmartPunctuation(before: string, after: string): string {
  const index = typedAt(before, after)
  if (index === null) return after
  const typed = after.charAt(index)
  return after.slice(0, index) + (AS_TYPED[typed] ?? typed) + after.slice(index + 1)
}

/** The key's name with Ctrl held, or null where that makes no key. */
export function withCtrl(key: string): string | null {
  const name = `C-${key === ' ' ? 'Space' : key}`
  return KEY_PATTERN.test(name) ? name : null
}

export function typedCtrlKey(before: string, after: string): string | null {
  const index = typedAt(before, after)
  return index === null ? null : withCtrl(after.charAt(index).toLowerCase())
}
