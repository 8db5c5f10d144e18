import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { isClosed, type Approval, type ApprovalState } from '@farnod/shared/schema'
import { afterAll, beforeAll, expect } from 'vitest'
import { startComputer, waitUntil, type Computer } from '../../dev/rig'
import type { ClaudeOptions } from '../../dev/rig/claude'
import type { ComputerOptions } from '../../dev/rig/computer'
import type { Files } from '../../dev/rig/files'
import type { Step } from '../../dev/rig/model/script'
import { pairPhone, type Phone } from '../support/phone'

type Repo = Awaited<ReturnType<Computer['makeRepo']>>

let jobs = 0

/** A real Claude Code in tmux, as the person at the desk and a phone see it. */
export async function openDesk(
  computer: Computer,
  phone: Phone,
  repo: Repo,
  options?: ClaudeOptions,
) {
  const earlier = new Set(phone.sessions().map(({ id }) => id))
  const pane = await computer.openClaude(repo, options)
  const { id: sessionId } = await phone.waitForSession(({ id }) => !earlier.has(id))
  const pid = Number(sessionId.split('-')[1])
  const seen = new Set<string>()

  const status = () => {
    try {
      const path = join(computer.folders.claudeConfig, 'sessions', `${pid}.json`)
      return JSON.parse(readFileSync(path, 'utf8'))
    } catch {
      return {}
    }
  }

  /** Scripts the model, and gives the prompt that sets it off. */
  function script(steps: Step[]) {
    const prompt = `Do job ${++jobs} now`
    computer.model.script(prompt, steps)
    return prompt
  }

  async function nextCard(text = '') {
    const card = await phone.waitForApproval(
      ({ id, sessionId: from, body }) =>
        from === sessionId && !seen.has(id) && (!text || !!body?.command.includes(text)),
    )
    seen.add(card.id)
    return card
  }

  const idle = () => waitUntil(() => status().status === 'idle', 'Claude Code to be idle')

  /** Starts a turn at the keyboard. */
  async function begin(...steps: Step[]) {
    await idle()
    const prompt = script(steps)
    await pane.prompt(prompt)
    await computer.model.waitForRequest(prompt)
  }

  return {
    computer,
    phone,
    repo,
    pane,
    sessionId,
    pid,
    status,
    script,
    begin,
    nextCard,
    idle,
    async ask(...steps: Step[]) {
      await begin(...steps)
      return nextCard()
    },
    subAgent: (...steps: Step[]) => ({
      tool: 'Agent',
      input: { description: 'Help out', subagent_type: 'general-purpose', prompt: script(steps) },
    }),
    expectState: ({ id }: Approval, state: Partial<ApprovalState>) =>
      expect
        .poll(() => phone.approvals().find((card) => card.id === id)?.state)
        .toMatchObject(state),
    /** Every status that the phone was ever told for this card. */
    history: ({ id }: Approval) =>
      phone.events.flatMap(({ name, data }) =>
        (name === 'approval.answered' || name === 'approval.updated') && data.id === id
          ? [data.state.status]
          : [],
      ),
    openCards: () =>
      phone.approvals().filter((card) => card.sessionId === sessionId && !isClosed(card.state)),
    /** What the model was told of its last call. */
    async lastResult() {
      await idle()
      return computer.model.requests.findLast(({ results }) => results.length > 0)!.results.at(-1)!
    },
    async startHelper() {
      await computer.helper.start()
      await phone.reconnect()
    },
    async hookCount() {
      const { stdout } = await computer.run('ps', ['-A', '-ww', '-o', 'args='])
      const script = join(computer.folders.claudeConfig, 'skills/farnod/hook.sh')
      return stdout.split('\n').filter((line) => line.includes(`${script} ask`)).length
    },
    notes: () => readdirSync(join(computer.folders.farnodHome, 'claude')),
  }
}
export type Desk = Awaited<ReturnType<typeof openDesk>>

/** One computer, phone and session for all the tests of a file. */
export function shareDesk(
  options: ComputerOptions & { files?: Files; args?: string[] } = {},
): Desk {
  const { files, args } = options
  const desk = {} as Desk
  beforeAll(async () => {
    desk.computer = await startComputer(options)
    const repo = await desk.computer.makeRepo('shop', { 'README.md': '# Shop\n', ...files })
    const phone = await pairPhone(desk.computer)
    Object.assign(desk, await openDesk(desk.computer, phone, repo, { args }))
  })
  afterAll(async () => {
    desk.phone?.close()
    await desk.computer?.stop()
  })
  return desk
}
