import { AGENT_NAMES, type AgentKind } from '@farnod/shared/schema'
import { startComputer } from '../../dev/rig'
import { openSession, pair, test } from './browser'

async function openDesk(agent: AgentKind) {
  const computer = await startComputer({
    name: 'Studio',
    // Claude Code would run a read without asking.
    claudeSettings: { permissions: { ask: ['Bash(git log *)'] } },
  })
  const repo = await computer.makeRepo('storefront', { 'total.ts': 'export const total = 1\n' })
  const pane = await (agent === 'claude' ? computer.openClaude(repo) : computer.openCodex(repo))
  let turns = 0
  return {
    computer,
    repo,
    pane,
    /** Starts a turn at the keyboard, and gives a way to wait for its end. */
    async begin(...steps: Parameters<typeof computer.model.script>[1]) {
      const task = `task ${++turns}.`
      computer.model.script(task, [...steps, { say: `Finished ${task}` }])
      await pane.prompt(`Do ${task}`)
      return () => pane.waitFor(`Finished ${task}`)
    },
  }
}

/** One real agent for a group of tests. Each test starts in its session, on a newly paired phone. */
export function shareDesk(agent: AgentKind) {
  let desk: Awaited<ReturnType<typeof openDesk>>
  test.beforeAll(async () => {
    desk = await openDesk(agent)
  })
  test.afterAll(() => desk.computer.stop())
  test.beforeEach(async ({ page }) => {
    await pair(page, desk.computer)
    await openSession(page, new RegExp(AGENT_NAMES[agent]))
  })
  return () => desk
}
