import type { DeviceServices } from './device'
import type { LinkHub } from './link/link-hub'
import type { Storage } from './storage'

/** What a running app is made of. */
export type Runtime = { device: DeviceServices; hub: LinkHub; storage: Storage }
