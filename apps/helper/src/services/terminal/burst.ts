import { setTimeout as delay } from 'node:timers/promises'

const BURST_MS = 200
/** A password prompt gives no sign that it has read anything. */
const LONGEST_READ_MS = 1500

/**
 * Codex takes text that comes at once for a paste, and an Enter soon after for a part of it. On a
 * busy computer it reads late, so the pause is counted from when the cursor moves.
 */
export class Burst {
  over: Promise<void> = Promise.resolve()
  private cursor = ''
  private onMove = () => {}

  begin(): void {
    const moved = new Promise<void>((resolve) => (this.onMove = resolve))
    this.over = Promise.race([moved, delay(LONGEST_READ_MS)]).then(() => delay(BURST_MS))
  }

  noteCursor({ x, y }: { x: number; y: number }): void {
    if (this.cursor !== `${x} ${y}`) this.onMove()
    this.cursor = `${x} ${y}`
  }
}
