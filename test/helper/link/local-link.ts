import { mkdtempSync, renameSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { Address, LinkEvent } from '@farnod/shared/schema'
import { onTestFinished, vi } from 'vitest'
import WebSocket from 'ws'
import { startLink, type LinkOptions, type Served } from '../../../apps/helper/src/link/listener'
import { loadIdentity } from '../../../apps/helper/src/storage/identity'
import { openPhones } from '../../../apps/helper/src/storage/phones'
import type {
  Credentials,
  PairingRequest,
} from '../../../apps/mobile/src/services/link/daemon-link'
import { createLinkOpener } from '../../../apps/mobile/src/services/link/link-opener'

export const CODE = '482913'
export const opener = createLinkOpener(WebSocket)

type Options = Partial<LinkOptions & { fleet: Served['fleet']; routes: Partial<Served['routes']> }>

export function pairAt(addresses: Address[], changes: Partial<PairingRequest> = {}) {
  const request = { addresses, code: CODE, fingerprint: null, phoneName: 'Pixel', ...changes }
  return opener.pair(request, new AbortController().signal)
}

export async function connectAt(addresses: Address[], credentials: Credentials) {
  const link = await opener.open(addresses, credentials, new AbortController().signal)
  const events: LinkEvent[] = []
  const closed = new Promise<void>((resolve) =>
    link.listen((event) => event.name === 'heartbeat' || events.push(event), resolve),
  )
  onTestFinished(() => link.close())
  return Object.assign(link, { events, closed })
}

/** Sockets stay real, so the test decides when a timeout comes and still talks to the helper. */
export function takeOverTimers(): void {
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date', 'performance'],
  })
  onTestFinished(() => void vi.useRealTimers())
}

/** The helper's side of the link alone, in this process, until the test ends. */
export async function startLocalLink({
  routes,
  fleet = () => ({ sessions: [], approvals: [] }),
  ...options
}: Options = {}) {
  const log = vi.spyOn(console, 'error').mockImplementation(() => undefined)
  const folder = mkdtempSync(join(tmpdir(), 'farnod-link-'))
  const phones = openPhones(folder)
  const stopped: string[] = []
  const link = await startLink({
    settings: { host: '127.0.0.1', port: 0 },
    identity: loadIdentity(folder),
    phones,
    now: () => Date.now(),
    makeCode: () => CODE,
    advertise: (listening) => listening,
    facts: { version: '1.0.0', name: 'Studio', os: 'linux' },
    served: async () => ({
      fleet,
      routes: {
        'turn.stop'({ sessionId }) {
          stopped.push(sessionId)
          return {}
        },
        ...routes,
      } as Served['routes'],
    }),
    ...options,
  })
  onTestFinished(async () => {
    await link.close()
    log.mockClear()
    rmSync(folder, { recursive: true, force: true })
  })

  function pair() {
    link.openPairing()
    return pairAt(link.addresses())
  }

  return {
    ...link,
    folder,
    phones,
    /** The sessions that `turn.stop` has acted on. */
    stopped,
    logged: () => log.mock.calls.join('\n'),
    pair,
    connect: async (credentials?: Credentials) =>
      connectAt(link.addresses(), credentials ?? (await pair())),
    /** Makes every write fail, until the returned function is called. */
    breakDisk() {
      renameSync(folder, `${folder}-away`)
      return () => renameSync(`${folder}-away`, folder)
    },
  }
}
