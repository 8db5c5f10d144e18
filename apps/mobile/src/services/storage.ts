import * as z from 'zod/mini'
import type { StoreApi } from 'zustand'
import type { KeyValueStore } from './device'

const CACHE_DELAY_MS = 2000

export type StoredFormat<T> = {
  key: string
  /** Names it in a sentence for the user: "your templates". */
  label: string
  version: number
  schema: z.ZodMiniType<T>
  /** What the user made is written at once. A cache of the computer's facts may wait a moment. */
  kind: 'user' | 'cache'
}

export type Slot<T> = {
  /** Null when nothing readable is stored. */
  stored: T | null
  /** False when the write was tried and failed, which the user has then been told. */
  save(value: T): boolean
  remove(): void
}

export type Storage = ReturnType<typeof createStorage>

function decode<T>(text: string, { version, schema }: StoredFormat<T>): T | null {
  try {
    const envelope = z.object({ version: z.literal(version), value: z.unknown() })
    return schema.parse(envelope.parse(JSON.parse(text)).value)
  } catch {
    return null
  }
}

export function createStorage(values: KeyValueStore, report: (message: string) => void) {
  const delayed = new Map<string, () => void>()
  const bindings: (() => void)[] = []
  let timer: ReturnType<typeof setTimeout> | undefined

  function flush() {
    clearTimeout(timer)
    timer = undefined
    delayed.forEach((write) => write())
    delayed.clear()
  }

  /** An unreadable value stays where it is, and the next key in line takes over. */
  function locate<T>(format: StoredFormat<T>): { key: string; stored: T | null } {
    for (let key = format.key; ; key += '+') {
      const text = values.read(key)
      const stored = text === null ? null : decode(text, format)
      if (text !== null && stored === null) continue
      if (text === null && key !== format.key) {
        report(
          `Farnod couldn't read ${format.label}, and starts afresh. The old data is kept on this phone.`,
        )
      }
      return { key, stored }
    }
  }

  function open<T>(format: StoredFormat<T>): Slot<T> {
    if (delayed.has(format.key)) flush()
    const { key, stored } = locate(format)
    const attempt = (change: () => void) => {
      try {
        change()
        return true
      } catch {
        report(`Farnod couldn't save ${format.label}. Free some space before you close the app.`)
        return false
      }
    }
    return {
      stored,
      save(value) {
        const write = () =>
          attempt(() => values.write(key, JSON.stringify({ version: format.version, value })))
        if (format.kind === 'cache') timer ??= setTimeout(flush, CACHE_DELAY_MS)
        else if (write()) {
          delayed.delete(format.key)
          return true
        }
        // A failed write waits here too, for another try when the app leaves the foreground.
        delayed.set(format.key, write)
        return format.kind === 'cache'
      },
      remove() {
        delayed.delete(format.key)
        attempt(() => values.remove(key))
      },
    }
  }

  /** Fills a store from what is stored, and stores each change of it. */
  function bind<T>(store: StoreApi<T>, format: StoredFormat<T>) {
    const slot = open(format)
    store.setState(slot.stored ?? store.getInitialState(), true)
    bindings.push(store.subscribe((state) => slot.save(state)))
  }

  function close() {
    bindings.forEach((unbind) => unbind())
    flush()
  }

  return { open, bind, flush, close }
}
