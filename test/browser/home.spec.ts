import { OFFLINE_AFTER_MS } from '@farnod/shared/link'
import type { Locator } from '@playwright/test'
import { aSession } from '../../dev/fake-link/samples'
import type { AgentPane } from '../../dev/rig'
import { expect, pair, test } from '../support/browser'
import { press, shareComputer, shown, storedText } from './machine-steps'

const TEN_MINUTES = 600_000

const shared = shareComputer()
let claude: AgentPane

// The tests stand in the order in which they use this request and the computer up.
test.beforeAll(async () => {
  const computer = shared()
  computer.model.script('add zod', [{ run: 'npm install zod' }, { say: 'Done.' }])
  claude = await computer.openClaude(await computer.makeRepo('storefront', { 'a.txt': 'a' }))
  await claude.prompt('add zod')
  await claude.waitForDialog()
})

async function secondsWaited(row: Locator) {
  const wait = await row.getByText(/^\d+[sm]$/).innerText()
  return parseInt(wait) * (wait.endsWith('m') ? 60 : 1)
}

async function expectRisingWait(row: Locator) {
  const before = await secondsWaited(row)
  await expect.poll(() => secondsWaited(row), { timeout: 65_000 }).toBeGreaterThan(before)
}

for (const [side, clockSkewMs] of [
  ['ahead', TEN_MINUTES],
  ['behind', -TEN_MINUTES],
] as const) {
  test(`a relaunch shows cached facts with true ages, with the phone's clock ten minutes ${side}`, async ({
    page,
    computer,
  }) => {
    await page.clock.setSystemTime(Date.now() + clockSkewMs)
    await pair(page, computer)
    await expect.poll(() => storedText(page)).toContain('npm install zod')

    computer.network.cut()
    await page.reload()
    const row = page.getByRole('button', { name: /Claude Code.*npm install zod/ })
    await expectRisingWait(row)
    expect(await secondsWaited(row)).toBeLessThan(300)
    await expect(shown(page, /^Connected/)).toHaveCount(0)

    await page.clock.fastForward(OFFLINE_AFTER_MS)
    await expect(
      shown(page, /^Can't reach the computer — last seen (\d+s|[12]m) ago$/),
    ).toBeVisible()
    computer.network.restore()
    await expect(shown(page, /^Connected/)).toBeVisible()
    expect(await secondsWaited(row)).toBeLessThan(300)
  })
}

test("Acceptance check 3: a waiting session's row shows its request and a rising wait", async ({
  page,
  computer,
}) => {
  async function idleInCodex() {
    computer.model.script('look around', [{ say: 'All in order.' }])
    const pane = await computer.openCodex(await computer.makeRepo('billing', { 'a.txt': 'a' }))
    await pane.prompt('look around')
  }
  await Promise.all([idleInCodex(), pair(page, computer)])

  const rows = page
    .getByRole('button', { name: /Claude Code|Codex/ })
    .filter({ hasText: 'updated' })
  await expect(rows).toHaveText([
    /^WriteClaude Code\d+[sm]npm install zod.+Waiting · updated \d+[sm] ago/,
    /^Codex.+Idle · updated \d+[sm] ago/,
  ])
  await expect(page.getByRole('heading', { level: 3 })).toHaveText(['storefront', 'billing'])
  await expect(page.getByRole('heading', { name: '1 needs you' })).toBeVisible()
  await expect(page.getByRole('tab', { name: 'Home, 1 waiting' })).toBeVisible()
  await expectRisingWait(rows.first())

  await claude.answer('no')
  await expect(page.getByRole('heading', { name: 'All clear' })).toBeVisible()
})

test('with 200 sessions Home draws only the rows in reach, and keeps its place under a session', async ({
  page,
  computer,
}) => {
  const { fingerprint } = await computer.helper.invite()
  await pair(page, computer)
  await computer.helper.stop()
  const sessions = Array.from({ length: 200 }, (_, id) =>
    aSession({ id: `${id}`, title: `Task ${id}.`, updatedAt: 0 }),
  )
  await page.addInitScript(
    (cache) => localStorage.setItem('farnod.store.sessions', cache),
    JSON.stringify({ version: 1, value: { [fingerprint]: { ...sessions } } }),
  )
  await page.reload()

  const row = page.getByRole('button', { name: 'Task 65.' })
  await expect(shown(page, "Can't reach the computer")).toBeVisible()
  await shown(page, '200 sessions on 1 computer').hover()
  await page.mouse.wheel(0, 4000)
  await row.click()
  await press(page, 'Back')

  await expect(row).toBeInViewport()
  expect(await page.getByRole('button', { name: 'Task' }).count()).toBeLessThan(50)
})
