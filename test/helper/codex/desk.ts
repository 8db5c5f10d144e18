import { randomUUID } from 'node:crypto'
import { realpath } from 'node:fs/promises'
import type { Session } from '@farnod/shared/schema'
import { Connection } from '../../../apps/helper/src/services/agents/codex/server/connection'
import { startComputer, type ComputerOptions, type Step } from '../../../dev/rig'
import { pairPhone } from '../../support/phone'

/** A computer with one Codex open in tmux, and a paired phone. */
export async function startDesk(options: ComputerOptions = {}) {
  const computer = await startComputer(options)
  const repo = await computer.makeRepo('shop', { 'a.txt': 'one\ntwo\n', 'old.txt': 'old\n' })
  const [pane, phone] = await Promise.all([
    computer.openCodex(repo, { columns: 160, rows: 50 }),
    pairPhone(computer),
  ])
  const { id: sessionId } = await phone.waitForSession({ agent: 'codex', tmuxTarget: pane.id })
  let scripts = 0

  /** Gives the prompt to which the model replies with these steps. */
  function script(steps: Step[]) {
    const prompt = `Task ${++scripts}.`
    computer.model.script(prompt, steps)
    return prompt
  }

  const send = (text: string, id: string = randomUUID()) =>
    phone.call('turn.start', { sessionId, id, text, comment: null })
  const settled = async ({ id }: { id: string }) =>
    (await phone.waitForEvent('message.settled', { id })).delivery
  const waitForState = (state: Session['state']) => phone.waitForSession({ id: sessionId, state })

  /** Starts a turn, and gives the first request that it raises. */
  async function raise(...steps: Step[]) {
    const known = new Set(phone.approvals().map(({ id }) => id))
    await send(script(steps))
    return phone.waitForApproval(({ id }) => !known.has(id))
  }

  return {
    computer,
    repo,
    pane,
    phone,
    sessionId,
    script,
    send,
    settled,
    deliver: async (text: string) => settled(await send(text)),
    raise,
    waitForState,
    /** The call that starts a sub-agent with these steps. */
    subAgent(steps: Step[]): Step {
      const name = `helper_${++scripts}`
      computer.model.script(`Task name: /root/${name}\n`, steps)
      const input = { message: 'Help out', task_name: name, fork_turns: 'none' }
      return { tool: 'spawn_agent', namespace: 'collaboration', input }
    },
    stateOf: ({ id }: { id: string }) => phone.approvals().find((one) => one.id === id)!.state,
    async rest() {
      await waitForState('idle')
      await pane.waitForNoDialog()
    },
    async startHelperAgain() {
      await computer.helper.start()
      await phone.reconnect()
    },
    /** Another client of the server, as an editor would be. */
    async joinServer() {
      const connection = new Connection(await realpath(computer.codexServer.socketPath), 'other')
      await connection.greet()
      return connection
    },
  }
}
export type Desk = Awaited<ReturnType<typeof startDesk>>

/** The choices of the dialog on a screen, without their shortcuts and descriptions. */
export function choicesOn(screen: string): string[] {
  const dialog = screen.slice(screen.lastIndexOf('› 1. '))
  return [...dialog.matchAll(/^[\s›]*\d\. (.+?)(?: \(\w+\))?(?: {2}.*)? *$/gm)].map(
    (row) => row[1]!,
  )
}
