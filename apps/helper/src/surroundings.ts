import type { Address } from '@farnod/shared/schema'

/** What an entry point hands to the helper. */
export type Surroundings = {
  now: () => number
  /** Six digits. */
  makeCode: () => string
  computerName: string
  /** The addresses to give phones, from those that the helper listens on. */
  advertise: (listening: Address[]) => Address[]
}
