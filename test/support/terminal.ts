import type { TerminalInput, TerminalRow } from '@farnod/shared/schema'
import { applyFrame, type TerminalScreen } from '../../apps/mobile/src/services/terminal-screen'
import { waitUntil, type Computer } from '../../dev/rig'
import type { Phone } from './phone'

export const rowText = (row: TerminalRow) =>
  row.map((run) => (typeof run === 'string' ? run : run.text)).join('')

/** A session whose agent has exited, which leaves its pane to the shell. */
export async function openShellSession(computer: Computer, phone: Phone, folder = 'shell') {
  const repo = await computer.makeRepo(folder)
  const pane = await computer.openClaude(repo, { columns: 80, rows: 24 })
  const { id } = await phone.waitForSession({ tmuxTarget: pane.id })
  await pane.prompt('/exit')
  await phone.waitForSession({ id, state: 'ended' })
  await pane.waitFor(new RegExp(`${folder} \\$\\s*$`))
  return { pane, repo, sessionId: id }
}

/** Attaches, and keeps the screen as the app does. */
export async function watchTerminal(phone: Phone, sessionId: string) {
  let screen: TerminalScreen | null = null
  const stop = phone.on('terminal.data', (frame) => {
    if (!screen && frame.frame !== 1) return
    screen = applyFrame(screen, frame)
    setImmediate(() =>
      phone.call('terminal.ack', { sessionId, frame: frame.frame }).catch(() => {}),
    )
  })
  const text = () => screen?.rows.map(rowText).join('\n') ?? ''
  const send = (input: TerminalInput, checked: string[] = []) =>
    phone.call('terminal.keys', { sessionId, checked, input })

  await phone.call('terminal.attach', { sessionId })
  await waitUntil(() => screen !== null, 'the first frame')
  return {
    screen: () => screen!,
    text,
    send,
    takeOver: (checked: string[] = []) => phone.call('terminal.control', { sessionId, checked }),
    enter: (line: string) => Promise.all([send({ text: line }), send({ key: 'Enter' })]),
    waitFor: (pattern: RegExp) =>
      waitUntil(
        () => pattern.test(text()),
        () => `${pattern} on the phone's screen:\n${text()}`,
      ),
    /** Stops drawing and acknowledging frames, and stays attached. */
    stop,
  }
}
export type WatchedTerminal = Awaited<ReturnType<typeof watchTerminal>>
