import { OFFLINE_AFTER_MS, STALE_AFTER_MS } from '@farnod/shared/link'
import { uniqueAddresses } from '@farnod/shared/schema'
import type { Address, CallName, CallParams, CallResult, LinkEvent } from '@farnod/shared/schema'
import { linkBlockReason } from './block-reason'
import { LinkFault } from './daemon-link'
import type { Credentials, DaemonLink, LinkOpener, Snapshot } from './daemon-link'
import { faults } from './faults'
import type { LinkHealth } from './link-hub'

const MIN_RETRY_MS = 500
const MAX_RETRY_MS = 5_000
const CLOCK_SAMPLES = 4
const MAX_ADDRESSES = 24

type Timer = ReturnType<typeof setTimeout>

type Observer = {
  onOpened(snapshot: Snapshot): void
  onEvent(event: LinkEvent): void
  onHealth(health: LinkHealth): void
}

export type Target = { addresses: Address[]; credentials: Credentials }

function retryDelay(failures: number): number {
  const longest = Math.min(MAX_RETRY_MS, MIN_RETRY_MS * 1.5 ** (failures + 1))
  return MIN_RETRY_MS + Math.random() * (longest - MIN_RETRY_MS)
}

/** Keeps one machine connected, and knows how far to trust the connection. */
export class MachineLink {
  readonly target: Target
  private readonly opener: LinkOpener
  private readonly observer: Observer
  private addresses: Address[]
  private health: LinkHealth
  private link: DaemonLink | null = null
  private attempt: AbortController | null = null
  private clockSamples: number[] = []
  private failures = 0
  private retryTimer: Timer | undefined
  private silenceTimer: Timer | undefined

  constructor(opener: LinkOpener, target: Target, observer: Observer, previous?: MachineLink) {
    this.opener = opener
    this.target = target
    this.observer = observer
    this.addresses = uniqueAddresses(target.addresses)
    const { heardAt = null, clockOffset = null } = previous?.health ?? {}
    this.health = { state: 'connecting', heardAt, clockOffset, fault: null }
  }

  /** Drops whatever is open and connects at once. A known failure stays until it is disproved. */
  restart(): void {
    this.stop()
    this.failures = 0
    this.dial()
    const { state } = this.health
    if (state !== 'offline' && state !== 'unpaired') this.report({ state: 'connecting' })
  }

  stop(): void {
    clearTimeout(this.retryTimer)
    this.attempt?.abort()
    this.attempt = null
    this.dropLink()
  }

  call<N extends CallName>(name: N, params: CallParams<N>): Promise<CallResult<N>> {
    const { link, health } = this
    if (!link || linkBlockReason(health, Date.now())) return Promise.reject(faults.notSent())
    return link.call(name, params)
  }

  private dial(): void {
    const attempt = new AbortController()
    this.attempt = attempt
    this.opener.open(this.addresses, this.target.credentials, attempt.signal).then(
      (link) => (this.attempt === attempt ? this.adopt(link) : link.close()),
      (error: unknown) => {
        if (this.attempt !== attempt) return
        this.takeFailure(error instanceof LinkFault ? error : faults.unreachable())
      },
    )
  }

  private retryLater(): void {
    this.retryTimer = setTimeout(() => this.dial(), retryDelay(this.failures++))
  }

  private takeFailure(fault: LinkFault): void {
    this.attempt = null
    if (fault.code === 'unpaired') {
      this.dropLink()
      this.report({ state: 'unpaired', fault })
    } else if (this.health.state !== 'unpaired') {
      this.retryLater()
      this.report({ state: this.health.state === 'stale' ? 'stale' : 'offline', fault })
    }
  }

  private adopt(link: DaemonLink): void {
    const { address, hello } = link.snapshot
    this.attempt = null
    this.link = link
    this.clockSamples = []
    // Addresses from earlier networks stay at the end, for a laptop that goes back there.
    const known = [address, ...this.target.addresses, ...hello.addresses, ...this.addresses]
    this.addresses = uniqueAddresses(known).slice(0, MAX_ADDRESSES)
    this.hear(hello.at)
    if (this.link === link) this.observer.onOpened(link.snapshot)
    link.listen(
      (event) => this.link === link && this.takeEvent(event),
      () => this.link === link && this.goOffline(),
    )
  }

  private takeEvent(event: LinkEvent): void {
    if (event.name === 'heartbeat') {
      // Only now has the link lasted: one that opens and drops at once still backs off.
      this.failures = 0
      this.hear(event.data.at)
    }
    this.observer.onEvent(event)
  }

  private hear(helperTime: number): void {
    const heardAt = Date.now()
    const sample = helperTime - heardAt
    // Delay on the way only ever lowers a sample, so the highest is the truest. A drop that no live
    // link explains means that a clock was set.
    const comparable = this.clockSamples.filter((older) => older - sample < OFFLINE_AFTER_MS)
    this.clockSamples = [...comparable, sample].slice(-CLOCK_SAMPLES)
    const clockOffset = Math.max(...this.clockSamples)
    clearTimeout(this.silenceTimer)
    this.silenceTimer = setTimeout(() => this.goStale(), STALE_AFTER_MS)
    this.report({ state: 'connected', heardAt, clockOffset, fault: null })
  }

  /**
   * Gives the socket up, though it might yet recover: after a change of network only a new one
   * can, and only a snapshot settles what became of the calls that were on their way.
   */
  private goStale(): void {
    this.dropLink()
    const untilOffline = OFFLINE_AFTER_MS - STALE_AFTER_MS
    this.silenceTimer = setTimeout(() => this.report({ state: 'offline' }), untilOffline)
    this.dial()
    this.report({ state: 'stale' })
  }

  private goOffline(): void {
    this.dropLink()
    this.retryLater()
    this.report({ state: 'offline' })
  }

  private dropLink(): void {
    const { link } = this
    this.link = null
    clearTimeout(this.silenceTimer)
    link?.close()
  }

  private report(change: Partial<LinkHealth>): void {
    this.health = { ...this.health, ...change }
    this.observer.onHealth(this.health)
  }
}
