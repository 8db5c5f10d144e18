import { logFault } from '../../../../log'
import type { Connection } from '../server/connection'
import { attempt, patiently } from '../server/errors'
import type { ThreadEvent } from '../wire/events'
import type { ThreadRecord } from '../wire/thread'
import { createThread, isTop, parentOf, type Thread } from './thread'

type Listener = {
  found(thread: Thread): void
  event(thread: Thread, event: ThreadEvent): void
}

function isUnloading({ method, params }: ThreadEvent): boolean {
  return (
    method === 'thread/closed' ||
    (method === 'thread/status/changed' && params.status === 'unloaded')
  )
}

/** The server's loaded threads. Events about an unknown one wait, in order, until it is read. */
export class Threads {
  private readonly known = new Map<string, Thread>()
  /** Codex's own errands, such as naming a session. */
  private readonly errands = new Set<string>()
  private readonly reading = new Map<string, { done: Promise<void>; held: ThreadEvent[] }>()

  constructor(
    private readonly connection: Connection,
    private readonly listener: Listener,
  ) {
    connection.on('event', (event) => this.route(event))
  }

  get(id: string): Thread | undefined {
    return this.known.get(id)
  }

  all(): Thread[] {
    return [...this.known.values()]
  }

  family(sessionId: string): Thread[] {
    return this.all().filter((thread) => thread.sessionId === sessionId)
  }

  async readLoaded(): Promise<void> {
    const { data } = await this.connection.call('thread/loaded/list', {})
    await Promise.all(data.map((id) => this.read(id)))
  }

  /** The top of a family stays known for as long as any sub-agent is loaded. */
  forgetUnloaded(sessionId: string): void {
    const family = this.family(sessionId)
    const unloaded = family.filter(({ status }) => status === 'unloaded')
    for (const thread of unloaded) {
      if (!isTop(thread) || unloaded.length === family.length) this.known.delete(thread.id)
    }
  }

  private route(event: ThreadEvent): void {
    const { threadId } = event.params
    const thread = this.known.get(threadId)
    if (thread) {
      try {
        this.listener.event(thread, event)
      } catch (error) {
        logFault('following a Codex session', error)
      }
    } else if (isUnloading(event) && !this.reading.has(threadId)) {
      this.errands.delete(threadId)
    } else {
      void this.read(threadId, event.method === 'thread/started' ? event.params.thread : null)
      this.reading.get(threadId)?.held.push(event)
    }
  }

  private async read(id: string, record: ThreadRecord | null = null): Promise<void> {
    if (this.known.has(id) || this.errands.has(id)) return
    if (!this.reading.has(id)) {
      const held: ThreadEvent[] = []
      const done = attempt('reading a Codex session', this.adopt(id, record)).then(() => {
        this.reading.delete(id)
        if (this.known.has(id)) held.forEach((event) => this.route(event))
      })
      this.reading.set(id, { done, held })
    }
    await this.reading.get(id)?.done
  }

  private async adopt(threadId: string, given: ThreadRecord | null): Promise<void> {
    const record =
      given ?? (await patiently(() => this.connection.call('thread/read', { threadId }))).thread
    const parentId = parentOf(record)
    if (parentId) await this.read(parentId)
    else if (record.ephemeral) return void this.errands.add(threadId)

    const parent = parentId ? this.known.get(parentId) : undefined
    // A side chat that is resumed by itself is a session like any other.
    const belongs = parent && (record.parentThreadId || parent.status !== 'unloaded')
    const thread = createThread(record, belongs ? parent.sessionId : threadId)
    this.known.set(threadId, thread)
    this.listener.found(thread)
  }
}
