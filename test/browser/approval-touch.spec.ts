import { expect, test } from '../support/browser'
import { shareDesk } from '../support/browser-desk'

test.use({ hasTouch: true })
const desk = shareDesk('codex')

const DENY = 'No, and tell Codex what to do differently'
const button = (scope, name) => scope.getByRole('button', { name, exact: true })
const cards = (page) => page.getByRole('group', { name: 'Request' })
const linger = (page) => page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 1700)))

/** Puts a finger on a control once it takes touches, and gives the way to lift it. */
async function touch(control) {
  await control.tap({ trial: true })
  const { x, y, width, height } = await control.boundingBox()
  const input = await control.page().context().newCDPSession(control.page())
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }]
  await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints })
  return () => input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

test("a hold doesn't pass to the card that takes its card's place", async ({ page }) => {
  const { repo, pane, begin } = desk()
  await repo.write({ 'one/file': '', 'two/file': '' })
  const finished = await begin([{ run: 'rm -r one' }, { run: 'rm -r two' }])
  await expect(cards(page)).toHaveCount(2)
  await pane.readDialog()
  const [first, second] = /\$ rm -r one/.test(await pane.waitForDialog())
    ? ['one', 'two']
    : ['two', 'one']

  const lift = await touch(
    button(cards(page).filter({ hasText: `rm -r ${first}` }), 'Yes, proceed'),
  )
  await pane.press('y')
  await expect(cards(page)).toHaveCount(1)
  await linger(page)
  await lift()
  // On a slow machine the hold may have run its time first. Its check is then for nothing.
  if (await button(page, 'Pass the check').isVisible()) await button(page, 'Pass the check').tap()

  await button(page, 'Open full screen').tap()
  await expect(page.getByRole('heading', { name: 'Run this command?' })).toBeVisible()
  const liftAgain = await touch(button(page, 'Yes, proceed'))
  await expect(button(page, 'Pass the check')).toBeVisible()
  expect(repo.has(second)).toBe(true)
  await liftAgain()
  await button(page, 'Pass the check').tap()
  await finished()
  expect(repo.has(second)).toBe(false)
})

test('an edit too large for a phone says so, and offers the terminal and a No', async ({
  page,
}) => {
  const { repo, pane, begin } = desk()
  await begin({ write: 'many.txt', content: 'x\n'.repeat(60_000) })
  await expect(cards(page)).toContainText('too large for a phone')
  await expect(button(page, 'Open the terminal')).toBeEnabled()
  await expect(button(page, 'Yes, proceed')).toBeHidden()
  await button(page, DENY).tap()
  await expect(page.getByText('Answered from this phone · denied')).toBeVisible()
  await pane.waitForNoDialog()
  expect(repo.has('many.txt')).toBe(false)
})
