import { createGate } from '../../dev/rig'
import { expect, test } from '../support/browser'
import { shareDesk } from '../support/browser-desk'

const button = (page, name) => page.getByRole('button', { name, exact: true })
const field = (page) => page.getByRole('textbox', { name: /^Message / })
/** A text in the conversation, as against the same text in the field. */
const said = (page, text) =>
  page.getByText(text, { exact: true }).and(page.locator(':not(textarea)'))

async function send(page, text, label) {
  await field(page).fill(text)
  await button(page, label).click()
  await expect(field(page)).toHaveValue('')
}

test.describe('Codex', () => {
  const desk = shareDesk('codex')

  test('Acceptance check 8: a message starts a turn, the next joins it, and Stop ends it', async ({
    page,
  }) => {
    const { model } = desk().computer
    const first = createGate()
    model.script('run tests', [{ say: ['Running the suite ', first, 'now.'] }])
    model.script('only the cart', [{ say: ['Narrowing it down ', createGate(), 'now.'] }])

    await send(page, 'run tests', 'Start turn')
    await expect(page.getByText('Running the suite')).toBeVisible()
    await send(page, 'only the cart', 'Add to turn')
    first.open()
    await expect(page.getByText('Narrowing it down')).toBeVisible()
    await expect(page.getByText(/^This phone · \d+s ago/)).toHaveCount(2)
    expect((await model.waitForRequest('only the cart')).prompts).toContain('run tests')

    await button(page, 'Stop').click()
    await expect(button(page, 'Start turn')).toBeVisible()
    await expect(button(page, 'Stop')).toBeHidden()
    await button(page, 'Back').click()
    await expect(page.getByRole('button', { name: 'Codex' })).toContainText('Idle')
  })

  test('Acceptance check 9: dictation fills the field, and only Send sends it', async ({
    page,
  }) => {
    const { model } = desk().computer
    await field(page).fill('Please')
    await button(page, 'Dictate').click()
    await page.getByRole('textbox', { name: 'What you say' }).fill('rename the basket')
    await button(page, 'Say it').click()
    await expect(field(page)).toHaveValue('Please rename the basket')
    await expect(button(page, 'Dictate')).toBeVisible()

    await page.reload()
    await page.getByRole('button', { name: 'Codex' }).click()
    await expect(field(page)).toHaveValue('Please rename the basket')
    expect(model.requests.filter(({ prompt }) => prompt.includes('basket'))).toEqual([])
    await button(page, 'Start turn').click()
    expect((await model.waitForRequest('basket')).prompt).toBe('Please rename the basket')
  })

  test('a chip inserts at the cursor, and Return adds a line', async ({ page }) => {
    await field(page).pressSequentially('First. Last.')
    for (let step = 0; step < 5; step++) await field(page).press('ArrowLeft')
    await button(page, 'Commit').click()
    await expect(field(page)).toHaveValue('First. Commit this work with a clear message. Last.')
    await field(page).press('Control+End')
    await field(page).press('Enter')
    await expect(field(page)).toHaveValue('First. Commit this work with a clear message. Last.\n')
  })

  test('a message with no acknowledgement settles on reconnect, and goes once when asked', async ({
    page,
    guard,
  }) => {
    guard.allowError(/WebSocket connection/)
    const { model, network } = desk().computer
    await field(page).fill('Are you there?')
    await expect(button(page, 'Start turn')).toBeEnabled()
    network.cut()
    await button(page, 'Start turn').click()
    await expect(page.getByText('Sending…')).toBeVisible()
    network.reset()
    await expect(page.getByText('Not confirmed')).toBeVisible()
    network.restore()
    await expect(page.getByText('Not delivered')).toBeVisible()
    expect(model.requests.filter(({ prompt }) => prompt === 'Are you there?')).toEqual([])

    await button(page, 'Send again').click()
    const { prompts } = await model.waitForRequest('Are you there?')
    expect(prompts.filter((prompt) => prompt === 'Are you there?')).toHaveLength(1)
    await expect(page.getByText(/Not delivered|Queued|Sending…/)).toBeHidden()
    await expect(said(page, 'Are you there?')).toHaveCount(1)
  })

  test('a message that Stop dropped can go back into the field', async ({ page }) => {
    await desk().begin({ run: 'touch waiting.txt' })
    await expect(button(page, 'Yes, proceed')).toBeVisible()
    await send(page, 'y', 'Add to turn')
    await expect(page.getByText('Queued')).toBeVisible()
    await button(page, 'Stop').click()
    await expect(page.getByText('Not delivered')).toBeVisible()
    await expect(page.getByText('No longer waiting')).toBeVisible()
    await button(page, 'Put back in the field').click()
    await expect(field(page)).toHaveValue('y')
    expect(await desk().repo.has('waiting.txt')).toBe(false)
  })
})

test.describe('Claude Code', () => {
  const desk = shareDesk('claude')

  test('three messages to a busy agent queue, and arrive in order with the phone away', async ({
    page,
  }) => {
    const { computer, begin } = desk()
    const gate = createGate()
    await begin({ wait: gate })
    await gate.reached
    const texts = ['first note', 'second note', 'third note']
    for (const text of texts) await send(page, text, 'Send')
    await expect(page.getByText('Queued')).toHaveCount(3)

    await page.goto('about:blank')
    gate.open()
    const { prompts } = await computer.model.waitForRequest('third note')
    expect(prompts.filter((prompt) => prompt.endsWith(' note'))).toEqual(texts)
    await page.goto('/')
    await page.getByRole('button', { name: 'Claude Code' }).click()
    await expect(page.getByText(/^This phone · /)).toHaveCount(3)
    await expect(page.getByText('Queued')).toBeHidden()
    await expect(page.getByText(/^At the keyboard · /)).toHaveCount(1)
    await expect(page.getByText('Turn running')).toBeHidden()
  })

  test('Markdown loads nothing, and a link shows its address first', async ({ page, baseURL }) => {
    const requested: string[] = []
    page.on('request', (request) => requested.push(request.url()))
    const leak = `${baseURL}/leak`
    const markdown = [
      '**Findings** for `total`',
      `![chart](${leak}-1.png)`,
      `- inline ![icon](${leak}-2.png) in a list`,
      `| a |\n| - |\n| ![cell](${leak}-3.png) |`,
      `<img src="${leak}-4.png">`,
      `<video src="${leak}-5.mp4"></video>`,
      `See [the docs](${leak}-6).`,
    ]
    await desk().begin({ say: markdown.join('\n\n') })
    await expect(page.locator('strong', { hasText: 'Findings' })).toBeVisible()
    await page.getByRole('link', { name: 'the docs' }).click()
    await expect(page.getByRole('dialog')).toContainText(`${leak}-6`)
    await expect(button(page, 'Open in the browser')).toBeVisible()
    expect(requested.filter((url) => url.includes('leak'))).toEqual([])
  })

  test('a run of tool calls folds to a line that opens down to the output', async ({ page }) => {
    const { repo, begin } = desk()
    await repo.write({ 'tax.ts': 'export const tax = 0.2\n' })
    const finished = await begin({ read: 'total.ts' }, { read: 'tax.ts' })
    await finished()
    await page.getByRole('button', { name: 'Read 2 files' }).click()
    await page.getByRole('button', { name: 'tax.ts' }).click()
    await expect(page.getByRole('dialog')).toContainText('export const tax = 0.2')
  })

  test('a request elsewhere shows a banner that opens its session', async ({ page }) => {
    await button(page, 'Back').click()
    const finished = await desk().begin({ run: 'touch elsewhere.txt' })
    await page.getByRole('button', { name: 'A session on Studio needs you' }).click()
    await button(page, 'Deny').click()
    await finished()
    await expect(page.getByText('A session on Studio needs you')).toBeHidden()
  })

  test('a long conversation opens at its end, pages back, and holds still for its reader', async ({
    page,
  }) => {
    const { begin, pane } = desk()
    await button(page, 'Back').click()
    const steps = Array.from({ length: 60 }, (_, step) => [
      { say: `Step ${step}.` },
      { read: 'total.ts' },
    ])
    const finished = await begin(...steps.flat(), Array(15).fill({ read: 'total.ts' }))
    await finished()
    await page.getByRole('button', { name: 'Claude Code' }).click()
    await expect(said(page, 'Step 59.')).toBeInViewport()
    await page.getByRole('button', { name: 'Read 16 files' }).click()
    await expect(button(page, 'Newest')).toBeVisible()
    await expect(said(page, 'Step 59.')).toBeInViewport()

    await page.mouse.move(195, 400)
    await expect(async () => {
      await page.mouse.wheel(0, -400)
      await expect(said(page, 'Step 3.')).toBeInViewport({ timeout: 100 })
    }).toPass({ intervals: [0], timeout: 60_000 })
    await said(page, 'Step 3.').hover()
    const place = await said(page, 'Step 3.').boundingBox()

    await begin({ say: 'Something new.' }, { run: 'touch new.txt' })
    await expect(button(page, 'A request is waiting')).toBeVisible()
    expect(await said(page, 'Step 3.').boundingBox()).toEqual(place)
    await button(page, 'A request is waiting').click()
    await expect(button(page, 'Deny')).toBeInViewport()
    await button(page, 'Deny').click()
    await expect(page.getByText('Turn running')).toBeHidden()

    await pane.enter('/clear')
    await expect(page.getByText(/^(Step \d+|Something new)\.$/)).toHaveCount(0)
  })
})
