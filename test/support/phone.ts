import { EventEmitter, once } from 'node:events'
import { inspect } from 'node:util'
import {
  isClosed,
  type Address,
  type Answer,
  type Approval,
  type ApprovalState,
  type CallName,
  type CallParams,
  type EventData,
  type EventName,
  type LinkEvent,
  type Session,
} from '@farnod/shared/schema'
import { WebSocket } from 'ws'
import type { Credentials, DaemonLink } from '../../apps/mobile/src/services/link/daemon-link'
import { createLinkOpener } from '../../apps/mobile/src/services/link/link-opener'
import type { Computer } from '../../dev/rig'
import { fits, type Wanted } from './partial'

const PATIENCE_MS = 40_000

export const opener = createLinkOpener(WebSocket)

type Heard<N extends EventName> = { name: N; data: EventData<N>; at: number }

/** Pairs through the app's own link code, as a phone that scanned the code does. */
export async function pairPhone(computer: Computer, { name = 'Test phone' } = {}) {
  const { host, port, code, fingerprint } = await computer.helper.invite()
  const request = { addresses: [{ host, port }], code, fingerprint, phoneName: name }
  const credentials = await opener.pair(request, AbortSignal.timeout(PATIENCE_MS))
  return connectPhone({ host, port }, credentials)
}

/** A phone with no screens. It never reconnects by itself, so that a test sees every drop. */
export async function connectPhone(address: Address, credentials: Credentials) {
  const sessions = new Map<string, Session>()
  const approvals = new Map<string, Approval>()
  const events: (LinkEvent & { at: number })[] = []
  const news = new EventEmitter().setMaxListeners(0)
  const live = new Set<DaemonLink>()

  function setState({ id, state }: { id: string; state: ApprovalState }) {
    const approval = approvals.get(id)
    if (approval) approvals.set(id, { ...approval, state })
  }

  function hear(event: LinkEvent) {
    events.push({ ...event, at: performance.now() })
    if (event.name === 'session.updated') sessions.set(event.data.id, event.data)
    if (event.name === 'session.removed') sessions.delete(event.data.sessionId)
    if (event.name === 'approval.opened') approvals.set(event.data.id, event.data)
    if (event.name === 'approval.answered' || event.name === 'approval.updated')
      setState(event.data)
    news.emit(event.name, event.data)
    news.emit('change')
  }

  async function connect(to: Address) {
    const opened = await opener.open([to], credentials, AbortSignal.timeout(PATIENCE_MS))
    const { fleet } = opened.snapshot
    const stillOpen = new Set(fleet.approvals.map(({ id }) => id))
    const ids = [...approvals.values()]
      .filter(({ id, state }) => !isClosed(state) && !stillOpen.has(id))
      .map(({ id }) => id)
    sessions.clear()
    for (const session of fleet.sessions) sessions.set(session.id, session)
    for (const approval of fleet.approvals) approvals.set(approval.id, approval)
    live.add(opened)
    opened.listen(hear, () => live.delete(opened))
    if (ids.length > 0) (await opened.call('approval.states', { ids })).forEach(setState)
    news.emit('change')
    return opened
  }

  let link = await connect(address)

  function close() {
    live.delete(link)
    link.close()
  }

  /** Wakes on each event and never polls, so a benchmark can time it. */
  async function waitAmong<T>(list: () => T[], wanted: Wanted<T> | undefined): Promise<T> {
    const signal = AbortSignal.timeout(PATIENCE_MS)
    while (!signal.aborted) {
      const found = list().findLast((value) => fits(value, wanted))
      if (found) return found
      await once(news, 'change', { signal }).catch(() => {})
    }
    const what = typeof wanted === 'function' ? String(wanted) : inspect(wanted, { depth: 4 })
    throw new Error(`The phone never saw ${what} among ${inspect(list().slice(-8), { depth: 3 })}`)
  }

  const waitForApproval = (wanted?: Wanted<Approval>) =>
    waitAmong(() => [...approvals.values()], wanted)

  function heard<N extends EventName>(name: N): EventData<N>[] {
    const all: Heard<EventName>[] = events
    return all.filter((event): event is Heard<N> => event.name === name).map(({ data }) => data)
  }

  return {
    credentials,
    get hello() {
      return link.snapshot.hello
    },
    /** Every event so far. `at` is `performance.now()`. */
    events,
    /** The data of every event of that name so far. */
    heard,
    sessions: () => [...sessions.values()],
    /** Closed ones too, oldest first. */
    approvals: () => [...approvals.values()],
    isConnected: () => live.has(link),
    call: <N extends CallName>(name: N, params: CallParams<N>) => link.call(name, params),
    on<N extends EventName>(name: N, listener: (data: EventData<N>) => void) {
      news.on(name, listener)
      return () => void news.off(name, listener)
    },

    // Each gives the newest that fits, whether it came before the call or after.
    waitForSession: (wanted?: Wanted<Session>) => waitAmong(() => [...sessions.values()], wanted),
    waitForApproval,
    waitForState: async (id: string, status: ApprovalState['status']) =>
      (await waitForApproval((found) => found.id === id && found.state.status === status)).state,
    waitForEvent: <N extends EventName>(name: N, wanted?: Wanted<EventData<N>>) =>
      waitAmong(() => heard(name), wanted),

    /** `choice` is an option's id, or else `allow` or `deny` for the first with that effect. */
    async answer({ id, body }: Approval, choice: string, more?: Pick<Answer, 'note' | 'replies'>) {
      const { options } = body ?? (await link.call('approval.get', { id }))
      const option =
        options.find((offered) => offered.id === choice) ??
        options.find(({ effect }) => effect === choice)
      return link.call('approval.answer', { id, optionId: option?.id ?? choice, ...more })
    },
    async reconnect(to = address) {
      close()
      link = await connect(to)
    },
    close,
  }
}
export type Phone = Awaited<ReturnType<typeof connectPhone>>
