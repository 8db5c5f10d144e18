import { randomUUID } from 'node:crypto'
import { Refusal, type TerminalInput } from '@farnod/shared/schema'
import type { ControlClient } from '../tmux/control-client'

const MAX_TYPED_BYTES = 1000
const PASTE_PIECE_BYTES = 4000
/** Below it, plain text has only tabs and line ends. */
const SPACE = 0x20

/** By tmux's flags. It reports success with each, and a paste into a dead pane crashes 3.3. */
const OBSTACLES: Record<string, string> = {
  pane_dead: "This pane's program has exited, so nothing reads keys.",
  pane_input_off: 'Input to this pane is switched off in tmux, so nothing was sent.',
  pane_synchronized:
    "Nothing was sent: tmux's synchronize-panes is on, so keys would reach panes that you can't see.",
}
/** Gives the first of those flags that is set. */
const OBSTACLE = Object.keys(OBSTACLES).reduceRight(
  (rest, flag) => `#{?${flag},${flag},${rest}}`,
  '',
)

/** An escape character could end a paste early, and have the rest of it run. */
function toPlainText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n\t]/gu, '')
}

function fillBuffer(name: string, bytes: Buffer): string[] {
  return Array.from({ length: Math.ceil(bytes.length / PASTE_PIECE_BYTES) }, (_, index) => {
    const piece = bytes.subarray(index * PASTE_PIECE_BYTES, (index + 1) * PASTE_PIECE_BYTES)
    const escaped = Array.from(piece, (byte) => `\\${byte.toString(8).padStart(3, '0')}`).join('')
    return `set-buffer -a -b ${name} -- "${escaped}"`
  })
}

/** Types into one pane. Text travels as numbers, so none of it is read as a command. */
export class Keyboard {
  private readonly unlessObstructed: string

  constructor(
    private readonly tmux: ControlClient,
    private readonly paneId: string,
  ) {
    const report = `display-message -p -t ${paneId} '${OBSTACLE}'`
    this.unlessObstructed = `if-shell -F -t ${paneId} '${OBSTACLE}' { ${report} }`
  }

  /** Writes to tmux before it returns. */
  async send(input: TerminalInput): Promise<void> {
    if ('key' in input) return this.deliver(`send-keys -t ${this.paneId} '${input.key}'`)
    const bytes = Buffer.from(toPlainText(input.text))
    if (bytes.length > MAX_TYPED_BYTES) return this.paste(bytes)
    let numbers = ''
    for (const byte of bytes) {
      if (byte < SPACE) return this.paste(bytes)
      numbers += ` ${byte.toString(16)}`
    }
    if (numbers) return this.deliver(`send-keys -t ${this.paneId} -H${numbers}`)
  }

  private paste(bytes: Buffer): Promise<void> {
    const name = `farnod-${randomUUID()}`
    return this.deliver(`paste-buffer -p -b ${name} -t ${this.paneId}`, fillBuffer(name, bytes), [
      `delete-buffer -b ${name}`,
    ])
  }

  private async deliver(command: string, prepare: string[] = [], tidy: string[] = []) {
    const commands = [
      // Copy mode would swallow keys, and strip a paste of its brackets.
      `copy-mode -q -t ${this.paneId}`,
      ...prepare,
      `${this.unlessObstructed} { ${command} }`,
      ...tidy,
    ]
    const [obstacle = ''] = (await this.tmux.run(commands, commands.length + 1)).flat()
    const reason = OBSTACLES[obstacle]
    if (reason) throw new Refusal('unavailable', reason)
  }
}
