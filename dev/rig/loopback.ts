import { once } from 'node:events'
import type { Server } from 'node:net'

export const LOOPBACK = '127.0.0.1'

export function portOf(server: Server | undefined): number {
  const address = server?.address()
  if (typeof address === 'string' || !address) throw new Error('The server has no port.')
  return address.port
}

/** Gives the port, which the system picks unless one is named. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK), 'listening')
  return portOf(server)
}
