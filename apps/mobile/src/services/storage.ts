import * as z from 'zod/mini'
import type { StoreApi } from 'zustand'
import type { KeyValueStore } from './device'

const CACHE_DELAY_MS = 2000

type StoredFormat<T> = {
  key: string
  /** Names it in a sentence for the user: "your templates". */
  label: string
  version: number
  schema: z.ZodMiniType<T>
  /** What the user made is written at once. A cache of the computer's facts may wait a moment. */
  kind: 'user' | 'cache'
  /** The key that takes over this one's data. While that is unsaved, this stays as it was stored. */
  heir?: string
}

type Slot<T> = {
  /** Null when nothing readable is stored. */
  stored: T | null
  save(value: T): void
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
    const { key, stored } = locate(format)
    let isReported = false
    function write(value: T) {
      if (format.heir && delayed.has(format.heir)) return
      try {
        values.write(key, JSON.stringify({ version: format.version, value }))
        // A failed write stays in line, and is tried again at each flush.
        delayed.delete(format.key)
        isReported = false
      } catch {
        if (!isReported)
          report(`Farnod couldn't save ${format.label}. Free some space before you close the app.`)
        isReported = true
      }
    }
    return {
      stored,
      save(value) {
        delayed.set(format.key, () => write(value))
        if (format.kind === 'cache') {
          timer ??= setTimeout(flush, CACHE_DELAY_MS)
        } else {
          // Retries and heartbeats don't repeat a dismissed notice, but a new edit does.
          isReported = false
          write(value)
        }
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
