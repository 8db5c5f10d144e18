import { createServer } from 'node:net'
import { formatAddress } from '@farnod/shared/schema'
import type { Page } from '@playwright/test'
import axe from 'axe-core'
import type { AgentPane } from '../../dev/rig'
import { listenOnLoopback, LOOPBACK } from '../../dev/rig/loopback'
import { expect, openSession, pair, test } from '../support/browser'
import { field, press, shareComputer, shown } from './machine-steps'

const MIN_TARGET = 44
const SMALL_PHONE = { width: 320, height: 568 }
const LONG_NAME = 'ip-172-31-44-201.eu-central-1.compute.internal'

test.use({ viewport: SMALL_PHONE, hasTouch: true })

const shared = shareComputer({ name: LONG_NAME })
let claude: AgentPane

test.beforeAll(async () => {
  const repo = await shared().makeRepo('storefront', { 'total.ts': 'const total = 1\n' })
  await repo.write({ 'total.ts': 'const total = 2\n' })
  claude = await shared().openClaude(repo)
})

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).tap()

const findViolations = (page: Page, options: axe.RunOptions = {}) =>
  page.evaluate(async (given) => {
    const { violations } = await window.axe.run({ ...given, resultTypes: ['violations'] })
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)
  }, options)

const findMisfits = (page: Page) =>
  page
    .locator(
      'button, input:not([type=checkbox][aria-disabled=true]), textarea, [role=button], [role=tab], [role=radio]',
    )
    .filter({ visible: true })
    .evaluateAll((controls, least) => {
      const scrollsSideways = (box) =>
        box !== null &&
        (getComputedStyle(box).overflowX === 'auto' || scrollsSideways(box.parentElement))
      return controls
        .filter((control) => {
          const { left, right, width, height } = control.getBoundingClientRect()
          const isOff = (left < 0 || right > innerWidth) && !scrollsSideways(control.parentElement)
          return isOff || Math.round(Math.min(width, height)) < least
        })
        .map(
          (control) => `too small or off the screen: ${control.ariaLabel ?? control.textContent}`,
        )
    }, MIN_TARGET)

test('every screen suits a small phone and a screen reader, in light and dark', async ({
  page,
  computer,
}) => {
  test.slow()
  let isDark = false
  // Only colours differ between the themes, so the other one needs only their rule.
  async function check(screen: string) {
    const faults = [...(await findViolations(page)), ...(await findMisfits(page))]
    isDark = !isDark
    await page.emulateMedia({ colorScheme: isDark ? 'dark' : 'light' })
    await expect(page.locator('h1').last()).toHaveCSS('color', isDark ? /244/ : /25, 23/)
    faults.push(...(await findViolations(page, { runOnly: ['color-contrast'] })))
    expect.soft(faults, screen).toEqual([])
  }
  const options = ['Jest', 'Vitest'].map((label) => ({ label, description: `Use ${label}` }))
  const question = { question: 'Which runner?', header: 'Setup', multiSelect: false, options }
  computer.model.script('set up', [
    {
      say: `First, **one** question on a || b || c.\n\n- [x] Read it\n\n~~~\n${'total + '.repeat(9)}1\n~~~\n\n${'| Subtotal '.repeat(6)}|\n${'|-'.repeat(6)}|`,
    },
    { tool: 'AskUserQuestion', input: { questions: [question] } },
    { run: 'rm -rf dist', reason: 'Start afresh' },
    { say: 'All set up.' },
  ])
  await page.goto('/')
  await page.evaluate(axe.source)

  for (const text of ['A network path', 'Pair a computer']) {
    await expect(shown(page, text)).toBeInViewport({ ratio: 1 })
  }
  await check('the empty Home')
  await press(page, 'Pair a computer')
  await press(page, 'Pair')
  await expect(page.getByRole('alert')).toHaveCount(2)
  await check('Pairing')
  await press(page, 'Back')

  await Promise.all([pair(page, computer), claude.prompt('set up')])
  await expect(shown(page, 'Which runner?')).toBeVisible()
  await check('Home')

  await openSession(page, /Claude Code/)
  await page.getByRole('radio', { name: 'Vitest' }).tap()
  await check('a question')
  await expect(page.getByRole('paragraph').first()).toHaveText(
    'First, one question on a || b || c.',
  )
  await expect(page.getByRole('checkbox', { name: /Read it/ })).toBeDisabled()
  await press(page, 'Answer')
  const allow = page.getByRole('button', { name: 'Hold to allow' })
  await expect(allow).toBeEnabled()
  await check('a conversation with a card')
  await press(page, 'Open full screen')
  await expect(allow).toBeEnabled()
  await check('the full-screen card')
  await press(page, 'Deny')
  await press(page, 'Done')
  await claude.waitFor('All set up.')

  await openTab(page, 'Diff')
  await expect(shown(page, 'const total = 2')).toBeVisible()
  await check('the diff')
  await openTab(page, 'Terminal')
  await press(page, 'Take over')
  await field(page, 'Terminal input').tap()
  await check('the terminal')
  await page.setViewportSize({ ...SMALL_PHONE, height: 300 })
  await expect(shown(page, `Claude Code on ${LONG_NAME}`)).toHaveCount(0)
  expect.soft(await findMisfits(page), 'the terminal above a keyboard').toEqual([])
  await page.setViewportSize(SMALL_PHONE)
  await press(page, 'Back')

  await openTab(page, 'Settings')
  await check('Settings')
  await press(page, /^Notifications/)
  await check('Notifications')
  await press(page, 'Back')
  await press(page, /^Machines/)
  await check('Machines')
  computer.network.cut()
  computer.network.reset()
  await press(page, /Offline/)
  await check('a machine that is offline')
  await press(page, 'Rename')
  await field(page, 'Name').tap()
  await check('a sheet')
  computer.network.restore()
})

for (const layout of ['inline', 'full-screen']) {
  test(`the ${layout} card shows its field above the keyboard, and its Confirm`, async ({
    page,
    computer,
  }) => {
    const options = ['spec', 'tests'].map((label) => ({ label, description: `Use ${label}` }))
    const question = { question: 'Which folder?', header: 'Setup', multiSelect: false, options }
    computer.model.script(`ask ${layout}`, [
      { tool: 'AskUserQuestion', input: { questions: [question] } },
      { run: `touch ${layout}.txt`, reason: 'Leave a mark. '.repeat(20) },
      { say: `Made ${layout}.` },
    ])
    const button = (name) => page.getByRole('button', { name, exact: true })
    const isFull = layout === 'full-screen'
    await Promise.all([pair(page, computer), claude.prompt(`ask ${layout}`)])
    await openSession(page, /Claude Code/)

    if (isFull) await press(page, 'Open full screen')
    await field(page, 'Your own answer').tap()
    await page.setViewportSize({ ...SMALL_PHONE, height: 300 })
    await expect(field(page, 'Your own answer')).toBeInViewport({ ratio: 1 })
    await page.keyboard.type('checks')
    await page.setViewportSize(SMALL_PHONE)
    await press(page, 'Answer')
    if (isFull) await press(page, 'Done')

    await expect(button('Allow')).toBeEnabled()
    await expect(page.getByText(/call pending/)).toHaveCount(0)
    if (isFull) await press(page, 'Open full screen')
    await expect(button('Allow')).toBeEnabled()
    await button('Allow').evaluate((allow) => allow.scrollIntoView({ block: 'end' }))
    await button('Allow').tap()
    await expect(button('Confirm')).toBeInViewport({ ratio: 1 })
    await button('Confirm').tap()
    if (isFull) await press(page, 'Done')
    await expect(shown(page, `Made ${layout}.`)).toBeInViewport()
  })
}

test('the app contacts nothing but its paired computers, whatever an agent writes', async ({
  page,
  computer,
  baseURL,
}) => {
  let visits = 0
  const bystander = createServer((socket) => {
    visits += 1
    socket.destroy()
  })
  const lure = `http://${LOOPBACK}:${await listenOnLoopback(bystander.unref())}`
  computer.model.script('show me', [
    {
      say: `![a](${lure}/a.png) <img src="${lure}/b.png"> [c](${lure}/c) ${lure}/d\n\nThat is all.`,
    },
  ])
  const contacts = new Set<string>()
  const isOwnFile = (url) => url.startsWith(baseURL) && /(\/|\.(js|css|ttf|png))$/.test(url)
  const note = (contact) => isOwnFile(contact.url()) || contacts.add(contact.url())
  page.on('request', note).on('websocket', note)

  await Promise.all([pair(page, computer), claude.prompt('show me')])
  await openSession(page, /Claude Code/)
  await expect(page.getByRole('paragraph').filter({ hasText: 'That is all.' })).toBeVisible()
  await press(page, 'Back')

  expect([...contacts]).toEqual([`ws://${formatAddress(computer.helper.address)}/`])
  expect(visits).toBe(0)
})

test('a plan reads as prose, with all of it on the screen and no link', async ({
  page,
  computer,
}) => {
  const link = `[the guide](https://example.com/${'a'.repeat(80)})`
  const content = `# Add a cart\n\n1. Follow **all** of ${link}\u202e\n`
  computer.model.script('plan a cart', [
    { tool: 'ToolSearch', input: { query: 'select:ExitPlanMode' } },
    ({ raw }) => [
      { write: raw.match(/\/[^\s"`]+\/plans\/[\w-]+\.md/)![0], content },
      { tool: 'ExitPlanMode', input: {} },
    ],
  ])
  await claude.prompt('/plan')
  await claude.waitFor('plan mode on')
  await Promise.all([pair(page, computer), claude.prompt('plan a cart')])
  await openSession(page, /Claude Code/)

  const card = page.getByRole('group', { name: 'Request' })
  await expect(card.getByRole('heading', { name: 'Add a cart', exact: true })).toBeVisible()
  await expect(card.getByText(`Follow all of ${link}⟨U+202E⟩`)).toBeInViewport({ ratio: 1 })
  await expect(card.getByRole('link')).toHaveCount(0)
  await expect(page.getByText(/call pending/)).toHaveCount(0)
  await press(page, 'Allow')
  await press(page, 'Confirm')
  await claude.waitForGone('plan mode on')
})
