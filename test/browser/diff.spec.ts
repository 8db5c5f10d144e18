import { expect, hold, openSession, pair, test } from '../support/browser'

const FORM = 'src/checkout/form.ts'
const BEFORE = `export function submit(event) {
  const input = readForm(event)
  const order = input as Order

  if (order.total > 0) {
    charge(order)
  }
}
`

test('Acceptance check 10: a comment on a hunk reaches the agent, and the timeline ties it to its file', async ({
  page,
  computer,
}) => {
  const repo = await computer.makeRepo('storefront', { [FORM]: BEFORE })
  await computer.openClaude(repo)
  const rows = Array.from({ length: 600 }, (_, index) => `row ${index + 1};\n`)
  await repo.write({ [FORM]: BEFORE.replace('> 0', '>= 0'), 'src/table.ts': rows.join('') })
  await pair(page, computer)
  await openSession(page, /Claude Code/)
  await page.getByRole('tab', { name: 'Diff' }).click()
  await expect(page.getByText('2 files +601 −1')).toBeVisible()
  await expect(page.getByText(/^as of \d+s ago$/)).toBeVisible()
  await expect(page.getByText(/^Since the last commit: \w{7} Start the project$/)).toBeVisible()

  const comment = page.getByRole('textbox', { name: 'Comment' })
  await hold(page.getByText('order.total >= 0'), 900)
  await expect(page.getByRole('heading', { name: 'Comment to agent' }).last()).toBeVisible()
  await comment.fill("Don't charge a zero total.")

  await test.step('closing the sheet loses nothing, and a button opens it too', async () => {
    await page.getByRole('button', { name: 'Close' }).click()
    await page.getByRole('button', { name: 'Comment on lines 2–8' }).click()
    await expect(comment).toHaveValue("Don't charge a zero total.")
  })

  await page.getByRole('button', { name: 'Stage comment' }).click()
  const field = page.getByRole('textbox', { name: 'Message Claude Code' })
  await expect(field).toHaveValue("Don't charge a zero total.")
  await repo.write({ [FORM]: 'rewritten meanwhile\n' })
  await page.getByRole('button', { name: 'Send', exact: true }).click()

  const { prompt } = await computer.model.waitForRequest('zero total')
  expect(prompt).toContain(`${FORM}, lines 2-8`)
  expect(prompt).toContain('+  if (order.total >= 0) {')
  await expect(field).toHaveValue('')
  await expect(page.getByText(`${FORM} · lines 2–8`)).toBeVisible()
  await expect(page.getByText("Don't charge a zero total.", { exact: true })).toBeVisible()

  await test.step('a long file opens to its last line', async () => {
    await page.getByRole('tab', { name: 'Diff' }).click()
    await expect(page.getByText('rewritten meanwhile')).toBeVisible()
    await page.getByRole('button', { name: /src\/table\.ts/ }).click()
    await page.getByRole('button', { name: /Show more 450 changed lines/ }).click()
    await page.getByRole('button', { name: /Show more 150 changed lines/ }).click()
    await expect(page.getByText('600 + row 600;')).toBeVisible()
  })
})
