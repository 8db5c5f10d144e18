import type { Duplex } from 'node:stream'
import { HANDSHAKE_TIMEOUT_MS } from '@farnod/shared/link'

export const MAX_STRANGERS = 128

/** Holds the sockets that no paired phone has claimed yet, and bounds their number and life. */
export function createLobby() {
  const waiting = new Map<Duplex, { source: string; timer: NodeJS.Timeout }>()

  function leave(socket: Duplex): void {
    clearTimeout(waiting.get(socket)?.timer)
    waiting.delete(socket)
  }

  function expel(socket: Duplex): void {
    leave(socket)
    socket.destroy()
  }

  /** A flood thus pushes out its own sockets, and a newcomer is never turned away. */
  function expelOldestOfBusiestSource(): void {
    const counts = new Map<string, number>()
    for (const { source } of waiting.values()) counts.set(source, (counts.get(source) ?? 0) + 1)
    const most = Math.max(...counts.values())
    for (const [socket, { source }] of waiting) {
      if (counts.get(source) === most) return expel(socket)
    }
  }

  return {
    enter(socket: Duplex, source: string): void {
      if (waiting.size >= MAX_STRANGERS) expelOldestOfBusiestSource()
      waiting.set(socket, { source, timer: setTimeout(expel, HANDSHAKE_TIMEOUT_MS, socket) })
      socket.once('close', () => leave(socket))
    },
    leave,
    close: () => waiting.forEach((_, socket) => expel(socket)),
  }
}
