import { randomUUID } from 'node:crypto'
import { Refusal, type TerminalInput } from '@farnod/shared/schema'
import type { ControlClient } from '../tmux/control-client'

const MAX_TYPED_BYTES = 1000
const PASTE_PIECE_BYTES = 4000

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

/** Writes to tmux before it returns. Text travels as numbers, so none of it is read as a command. */
export async function sendInput(
  tmux: ControlClient,
  paneId: string,
  input: TerminalInput,
): Promise<void> {
  async function deliver(command: string, prepare: string[] = [], tidy: string[] = []) {
    const report = `display-message -p -t ${paneId} '${OBSTACLE}'`
    const commands = [
      // Copy mode would swallow keys, and strip a paste of its brackets.
      `copy-mode -q -t ${paneId}`,
      ...prepare,
      `if-shell -F -t ${paneId} '${OBSTACLE}' ${JSON.stringify(report)} ${JSON.stringify(command)}`,
      ...tidy,
    ]
    const [obstacle = ''] = (await tmux.run(commands, commands.length + 1)).flat()
    const reason = OBSTACLES[obstacle]
    if (reason) throw new Refusal('unavailable', reason)
  }

  if ('key' in input) return deliver(`send-keys -t ${paneId} '${input.key}'`)
  const text = toPlainText(input.text)
  const bytes = Buffer.from(text)
  if (bytes.length > MAX_TYPED_BYTES || /[\n\t]/.test(text)) {
    const name = `farnod-${randomUUID()}`
    await deliver(`paste-buffer -p -b ${name} -t ${paneId}`, fillBuffer(name, bytes), [
      `delete-buffer -b ${name}`,
    ])
  } else if (text) {
    await deliver(`send-keys -t ${paneId} -H${bytes.toString('hex').replace(/../g, ' $&')}`)
  }
}
