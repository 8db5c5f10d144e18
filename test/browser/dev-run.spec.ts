import { existsSync } from 'node:fs'
import { mkdtemp, rm, symlink } from 'node:fs/promises'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { listenOnLoopback, portOf } from '../../dev/rig/loopback'
import { descendantsOf, listLiveProcesses } from '../../dev/rig/processes'
import { findProgram } from '../../dev/rig/programs'
import { expect, openSession, test } from '../support/browser'
import { startDevRun } from '../support/dev-run'

test('npm run dev names a missing program in one line', async () => {
  const bin = await mkdtemp(join(tmpdir(), 'farnod-bin-'))
  for (const name of ['node', 'npm', 'sh', 'git', 'curl']) {
    await symlink(findProgram(name)!, join(bin, name))
  }
  const run = startDevRun({ PATH: bin })
  const exitCode = await run.ended
  await rm(bin, { recursive: true })
  expect(run.output()).toBe('Farnod needs tmux, which is not on PATH. Install it and try again.\n')
  expect(exitCode).toBe(1)
})

test.describe('npm run dev', () => {
  test.describe.configure({ mode: 'serial' })
  test.use({ viewport: { width: 1280, height: 900 } })

  const squatter = createServer()
  let run: ReturnType<typeof startDevRun>
  let url: string
  const addressOf = (name) => new RegExp(`${name} +(\\S+) +code 123456`).exec(run.output())![1]
  const button = (scope, name) => scope.getByRole('button', { name, exact: true })

  async function scan(page, name) {
    await button(page, 'Pair a computer').click()
    await button(page, 'Scan the code').click()
    await button(page, `Scan the code on ${name}`).click()
    await expect(page.getByRole('heading', { name: `${name} Connected` })).toBeVisible()
  }

  test.beforeAll(async () => {
    run = startDevRun({ PORT: String(await listenOnLoopback(squatter)) })
    url = await run.ready()
  })
  test.afterAll(async () => {
    squatter.close()
    await run.pressCtrlC()
  })
  test.beforeEach(({ guard }) => {
    for (const host of run.output().match(/127\.0\.0\.1:\d+/g)!) guard.allowHost(host)
  })

  test('takes another port when its own is busy', () => {
    expect(run.output()).toContain(`Port ${portOf(squatter)} is busy`)
    expect(new URL(url).port).not.toBe(String(portOf(squatter)))
  })

  test('refuses control from any other site', async ({ request }) => {
    const invite = async (headers) =>
      (await request.post(`${url}/demo/computers/studio/invitation`, { headers })).status()
    expect(await invite({ origin: url })).toBe(200)
    expect(await invite({ origin: 'http://127.0.0.1:1' })).toBe(403)
    expect(await invite({ 'sec-fetch-site': 'cross-site' })).toBe(403)
    expect(await invite({ host: `rebound.invalid:${new URL(url).port}` })).toBe(403)
  })

  test('pairs by a scan, shows the story, and replies to a message', async ({ page }) => {
    await page.goto(url)
    await scan(page, 'Studio')
    expect(await page.getByRole('main').boundingBox()).toMatchObject({ width: 390, height: 844 })
    for (const row of [
      /^Destructive Claude Code.*Waiting/,
      /^Write Codex.*Waiting/,
      /Retry failed webhooks.*Running/,
      /Tidy the invoice tests.*Idle/,
    ]) {
      await expect(button(page, row)).toBeVisible()
    }

    await openSession(page, /Tidy the invoice tests/)
    await page.getByRole('textbox', { name: 'Message Claude Code' }).fill('Run the tests, please')
    await button(page, 'Send').click()
    await expect(page.getByText('4 tests')).toBeVisible()
  })

  test('answers, raises and cuts from the panel', async ({ page }) => {
    await page.goto(url)
    await scan(page, 'Build box')
    const panel = page.getByRole('group', { name: 'Build box' })

    await expect(button(page, /^Read Codex.*Waiting/)).toBeVisible()
    await button(panel, 'Yes, at the keyboard').click()
    await expect(button(page, /Speed up the importer.*Idle/)).toBeVisible()

    await button(panel, 'Cut network').click()
    await button(panel, 'Raise a destructive request').click()
    await expect(button(panel, 'No, at the keyboard')).toBeEnabled()
    const request = button(page, /^Destructive Claude Code.*Waiting/)
    await expect(request).toBeHidden()
    await button(panel, 'Restore network').click()
    await expect(request).toBeVisible()

    await button(panel, 'No, at the keyboard').click()
    await expect(request).toBeHidden()
  })

  test('fills a narrow window, where the printed code still pairs', async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 740 })
    await page.goto(url)
    await button(page, 'Pair a computer').click()
    await page.getByRole('textbox', { name: 'Address' }).fill(addressOf('Studio'))
    await page.getByRole('textbox', { name: 'Pairing code' }).fill('123456')
    await button(page, 'Pair').click()
    await expect(page.getByRole('heading', { name: 'Studio Connected' })).toBeVisible()
    expect(await page.getByRole('main').boundingBox()).toMatchObject({ width: 360, height: 740 })
    await expect(page.getByRole('complementary')).toBeHidden()
  })

  test('leaves nothing behind after Ctrl-C', async () => {
    const commands = (await descendantsOf(run.pid!)).map(({ command }) => command).join('\n')
    const roots = [...new Set(commands.match(/\.rig\/\w+/g))]
    expect(roots.filter(existsSync)).toHaveLength(2)
    // The tmux servers detach themselves, and the agents run below those.
    const tops = (await listLiveProcesses()).filter(
      ({ pid, command }) => pid === run.pid || roots.some((root) => command.includes(root)),
    )
    const ours = [...tops, ...(await Promise.all(tops.map(({ pid }) => descendantsOf(pid)))).flat()]
    expect(ours.some(({ command }) => command.startsWith('claude'))).toBe(true)

    const printed = run.output()
    await run.pressCtrlC()
    expect(roots.filter(existsSync)).toEqual([])
    await expect
      .poll(async () =>
        (await listLiveProcesses()).filter((row) => ours.some(({ pid }) => pid === row.pid)),
      )
      .toEqual([])
    expect(run.output()).toBe(printed)
  })
})
