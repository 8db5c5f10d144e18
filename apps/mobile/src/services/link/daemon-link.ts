import type {
  Address,
  CallName,
  CallParams,
  CallResult,
  Fleet,
  Hello,
  LinkEvent,
} from '@farnod/shared/schema'

/** What pairing leaves the phone with, in hex. `secretKey` belongs in the key vault. */
export type Credentials = { fingerprint: string; helperKey: string; secretKey: string }

export type LinkFaultCode =
  | 'unreachable'
  | 'incompatible'
  | 'wrong_code'
  | 'no_code'
  /** The helper could not store the pairing. */
  | 'not_saved'
  | 'wrong_key'
  | 'unpaired'
  /** The link was not live, so the call never left the phone. */
  | 'not_sent'
  /** The link failed with the call on its way: the helper may or may not have acted. */
  | 'lost'

/** Its message says what happened and what to do. */
export class LinkFault extends Error {
  readonly code: LinkFaultCode

  constructor(code: LinkFaultCode, message: string) {
    super(message)
    this.code = code
  }
}

export type Snapshot = { address: Address; hello: Hello; fleet: Fleet }

/** One connection to one helper. It never retries a call. */
export interface DaemonLink {
  readonly snapshot: Snapshot
  /** Delivers every event after the snapshot, including those that came before this call. */
  listen(onEvent: (event: LinkEvent) => void, onClose: () => void): void
  /** Rejects with a `Refusal` or a `LinkFault`. */
  call<N extends CallName>(name: N, params: CallParams<N>): Promise<CallResult<N>>
  /** Calls that are on their way reject with `lost`. */
  close(): void
}

export type PairingRequest = {
  addresses: Address[]
  code: string
  /** From a scanned code. */
  fingerprint: string | null
  phoneName: string
}

/** Both try the addresses in order without waiting out dead ones, and reject with a `LinkFault`. */
export interface LinkOpener {
  pair(request: PairingRequest, signal: AbortSignal): Promise<Credentials & Omit<Snapshot, 'fleet'>>
  open(addresses: Address[], credentials: Credentials, signal: AbortSignal): Promise<DaemonLink>
}
