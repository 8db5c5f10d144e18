import { once } from 'node:events'
import { statSync, watch } from 'node:fs'
import { rm } from 'node:fs/promises'
import type { Server } from 'node:net'
import { dirname } from 'node:path'
import { logFault } from '../log'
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

/** Calls back when the socket's file is gone, as when its folder is deleted or moved. */
export function onClaimLost(path: string, listener: () => void): void {
  const inode = () => statSync(path, { throwIfNoEntry: false })?.ino
  const claimed = inode()
  if (claimed === undefined) return listener()
  try {
    watch(dirname(path), () => inode() === claimed || listener())
  } catch (error) {
    logFault('watching the control socket', error)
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
