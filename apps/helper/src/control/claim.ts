import { once } from 'node:events'
import { rm } from 'node:fs/promises'
import type { Server } from 'node:net'
import { errorCode, fileProblem } from '../problem'
import { connectIfListening } from './client'

/** The control socket is the one-helper lock. False means that another helper holds it. */
export async function claimSocket(server: Server, path: string): Promise<boolean> {
  if (await tryListening(server, path)) return true

  // Two starts after a crash must not each remove what they take for the dead socket.
  const { default: lockfile } = await import('proper-lockfile')
  const retries = { retries: 100, factor: 1, minTimeout: 150 }
  const unlock = await lockfile.lock(path, { realpath: false, retries }).catch((error: unknown) => {
    throw fileProblem('lock', path, error)
  })
  try {
    const other = await connectIfListening(path)
    other?.destroy()
    if (other) return false
    await rm(path, { force: true })
    return await tryListening(server, path)
  } finally {
    await unlock()
  }
}

async function tryListening(server: Server, path: string): Promise<boolean> {
  try {
    await once(server.listen(path), 'listening')
    return true
  } catch (error) {
    if (errorCode(error) === 'EADDRINUSE') return false
    throw fileProblem('create', path, error)
  }
}
