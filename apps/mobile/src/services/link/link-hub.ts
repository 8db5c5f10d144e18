import type {
  Address,
  CallName,
  CallParams,
  CallResult,
  EventData,
  EventName,
} from '@farnod/shared/schema'
import type { Credentials, LinkFault, Snapshot } from './daemon-link'

export type LinkHealth = {
  state: 'connecting' | 'connected' | 'stale' | 'offline' | 'unpaired'
  /** The last heartbeat, on the phone's clock. Null until this launch has had one. */
  heardAt: number | null
  /** The helper's clock less the phone's. Null until this launch has measured it. */
  clockOffset: number | null
  /** Why the last attempt to connect failed. */
  fault: LinkFault | null
}

export type HubEvents = { [N in EventName]: EventData<N> } & {
  /** A new connection. Its snapshot replaces what the app believed. */
  'link.opened': Snapshot
  /** Every change of state, and every heartbeat. */
  'link.changed': LinkHealth
  /** The machine was removed: drop everything that is kept about it. */
  'machine.forgotten': null
}

/** Keeps one link a machine alive for ever, and is the app's one way to talk to the helpers. */
export interface LinkHub {
  /** Starts a machine's link, or starts it afresh with other addresses or keys. */
  connect(machineId: string, addresses: Address[], credentials: Credentials): void
  forget(machineId: string): void
  /** The app is back from the background: trust no old socket, and reconnect at once. */
  wake(): void
  /** Rejects with `not_sent` unless connected, and with `lost` once the link goes stale or drops. */
  call<N extends CallName>(
    machineId: string,
    name: N,
    params: CallParams<N>,
  ): Promise<CallResult<N>>
  on<N extends keyof HubEvents>(
    name: N,
    listener: (machineId: string, data: HubEvents[N]) => void,
  ): () => void
  close(): void
}
