import { randomUUID } from 'node:crypto'
import type { TerminalInput } from '@farnod/shared/schema'
import type { ControlClient } from '../tmux/control-client'

const MAX_TYPED_BYTES = 1000
const PASTE_PIECE_BYTES = 4000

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
  // Copy mode would swallow keys, and strip a paste of its brackets.
  const leaveCopyMode = `copy-mode -q -t ${paneId}`
  const sendKeys = (keys: string) => tmux.run([leaveCopyMode, `send-keys -t ${paneId} ${keys}`])
  if ('key' in input) return void (await sendKeys(`'${input.key}'`))

  const text = toPlainText(input.text)
  const bytes = Buffer.from(text)
  if (bytes.length > MAX_TYPED_BYTES || /[\n\t]/.test(text)) {
    const name = `farnod-${randomUUID()}`
    // Pasting into a pane whose program has exited crashes tmux 3.3.
    const pasteUnlessDead = `if-shell -F -t ${paneId} '#{pane_dead}' 'delete-buffer -b ${name}' 'paste-buffer -p -d -b ${name} -t ${paneId}'`
    const commands = [leaveCopyMode, ...fillBuffer(name, bytes), pasteUnlessDead]
    await tmux.run(commands, commands.length + 1)
  } else if (text) {
    await sendKeys(`-H${bytes.toString('hex').replace(/../g, ' $&')}`)
  }
}
