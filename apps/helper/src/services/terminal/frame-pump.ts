import type { TerminalFrame } from '@farnod/shared/schema'
import { PlainEcho } from './plain-echo'
import type { Screen, ScreenChange } from './screen'

const FRAME_GAP_MS = 33
const FLOOD_FRAME_GAP_MS = 100
const MAX_FLOOD_FRAME_GAP_MS = 400
const FLOOD_BYTES = 16_384
const MAX_FRAMES_AHEAD = 4
/** A program often answers one key in two writes. */
const PROMPT_READS_A_KEY = 2

type Outlets = {
  send(frame: TerminalFrame): void
  /** Stops or resumes the reports of the pane's output. The pane itself runs on. */
  setReports(state: 'pause' | 'continue'): void
  onFailure(error: unknown): void
}

/** Decides when the screen is read: at once after quiet, rarely in a flood, never far ahead. */
export class FramePump {
  private sent = 0
  private acknowledged = 0
  private due: 'nothing' | 'read' | 'frame' = 'nothing'
  private isReading = false
  private readAt = -Infinity
  private timer: NodeJS.Timeout | undefined
  private promptReads = 0
  private outputSinceRead = 0
  private floodSince: number | null = null
  private readonly echo = new PlainEcho()

  constructor(
    private readonly screen: Screen,
    private readonly outlets: Outlets,
  ) {}

  /** With `frame`, one is sent even if nothing has changed. */
  request(what: 'read' | 'frame'): void {
    if (this.due !== 'frame') this.due = what
    this.pump()
  }

  noteOutput(output: string): void {
    const echoed = this.echo.noteOutput(output)
    const isAtRest = this.due === 'nothing' && !this.isReading && !this.isAhead
    if (echoed && isAtRest && this.promptReads > 0) {
      this.promptReads--
      return this.send(this.screen.put(echoed))
    }
    this.outputSinceRead += output.length
    if (this.outputSinceRead > FLOOD_BYTES && this.floodSince === null) {
      this.floodSince = performance.now()
      this.outlets.setReports('pause')
    }
    this.request('read')
  }

  noteKeys(): void {
    this.promptReads = PROMPT_READS_A_KEY
    this.endFlood()
    this.cancelWait()
    this.pump()
  }

  acknowledge(frame: number): void {
    this.acknowledged = Math.max(this.acknowledged, Math.min(frame, this.sent))
    this.pump()
  }

  cancelWait(): void {
    clearTimeout(this.timer)
    this.timer = undefined
  }

  private get isAhead(): boolean {
    return this.sent - this.acknowledged >= MAX_FRAMES_AHEAD
  }

  private send(change: ScreenChange): void {
    this.outlets.send({ frame: ++this.sent, ...change })
  }

  private pump(): void {
    if (this.due === 'nothing' || this.isReading || this.timer || this.isAhead) return
    const wait = this.readAt + this.gap() - performance.now()
    const read = () => void this.read().catch(this.outlets.onFailure)
    if (wait > 0) this.timer = setTimeout(read, wait)
    else read()
  }

  /** Nobody can read a flood, so its frames thin out as it goes on. */
  private gap(): number {
    if (this.promptReads > 0) return 0
    if (this.floodSince === null) return FRAME_GAP_MS
    const lasted = performance.now() - this.floodSince
    return Math.min(FLOOD_FRAME_GAP_MS + lasted / 10, MAX_FLOOD_FRAME_GAP_MS)
  }

  private async read(): Promise<void> {
    const mustSend = this.due === 'frame'
    this.timer = undefined
    this.due = this.floodSince === null ? 'nothing' : 'read'
    this.readAt = performance.now()
    this.promptReads = Math.max(0, this.promptReads - 1)
    this.outputSinceRead = 0

    this.isReading = true
    const { change, isSame, cursorRow } = await this.screen.read()
    this.isReading = false
    // Output that came meanwhile may lie on either side of the read.
    this.echo.noteRead(this.due === 'nothing' ? cursorRow : null)

    if (mustSend || !isSame) this.send(change)
    if (isSame) this.endFlood()
    this.pump()
  }

  private endFlood(): void {
    if (this.floodSince === null) return
    this.floodSince = null
    this.outputSinceRead = 0
    this.outlets.setReports('continue')
    this.request('read')
  }
}
