import type { Page } from '@playwright/test'
import type { Computer } from '../../dev/rig'
import { expect, openSession, pair, test } from '../support/browser'

async function openTerminal(page: Page, computer: Computer) {
  const repo = await computer.makeRepo('storefront', { 'package.json': '{}', 'dist/app.js': '' })
  const pane = await computer.openClaude(repo)
  await pair(page, computer)
  await openSession(page, /Claude Code/)
  await page.getByRole('tab', { name: 'Terminal' }).click()
  return {
    repo,
    pane,
    screen: page.getByRole('group', { name: 'Terminal screen' }),
    field: page.getByRole('textbox', { name: 'Terminal input' }),
    press: (name: string) => page.getByRole('button', { name, exact: true }).click(),
  }
}

test('Acceptance check 11: after Take over, ls and Enter show output, and after Release keys are ignored', async ({
  page,
  computer,
}) => {
  const { repo, pane, screen, field, press } = await openTerminal(page, computer)
  const enter = async (line: string) => {
    await field.fill(line)
    await field.press('Enter')
  }
  await pane.prompt('/exit')
  await pane.waitFor(/storefront \$\s*$/)
  await expect(field).toBeHidden()

  await press('Take over')
  await expect(field).toBeFocused()
  await page.keyboard.type('ls\n')
  await expect(screen.getByText('package.json')).toBeVisible()

  await test.step('composed text and a paste arrive once and whole', async () => {
    await enter("echo WAIT''ING; cat > typed")
    await pane.waitFor('WAITING')
    const browser = await page.context().newCDPSession(page)
    await browser.send('Input.imeSetComposition', {
      text: 'nihao',
      selectionStart: 5,
      selectionEnd: 5,
    })
    await browser.send('Input.insertText', { text: '你好' })
    await page.keyboard.insertText(' one\n“two”')
    await press('Enter')
    await press('Ctrl')
    await page.keyboard.type('d')
    await pane.waitFor(/two”\s+storefront \$\s*$/)
    expect(await repo.read('typed')).toBe('你好 one\n“two”\n')
  })

  await test.step('columns align, the cursor stays in view, and the pane fits at a tap', async () => {
    await enter(String.raw`clear; printf '漢字⏺%s\nabcde\e[1m%s\e[0m\n%119s\n' wide narrow edge`)
    const left = async (text: string) =>
      (await screen.getByText(text, { exact: true }).boundingBox())!.x
    expect(await left('wide')).toBeCloseTo(await left('narrow'))
    await field.fill(`# ${'x'.repeat(90)}`)
    await press('Type without Enter')
    await expect(screen.getByText('x'.repeat(90))).toBeVisible()
    await expect(page.getByTestId('cursor')).toBeInViewport()
    await expect(screen.getByText('narrow')).not.toBeInViewport()
    await press('Fit to the screen')
    await expect(screen.getByText('edge')).toBeInViewport({ ratio: 0.95 })
    await press('Show at full size')
    await expect(screen.getByText('abcde')).not.toBeInViewport()
    await press('Ctrl')
    await field.press('u')
    await expect(screen.getByText('abcde')).toBeInViewport({ ratio: 1 })
  })

  await test.step('the scrollback reaches what has left the screen', async () => {
    await enter('seq 1001 1300')
    await expect(screen.getByText('1300', { exact: true })).toBeInViewport()
    await press('Show the scrollback')
    await screen.hover()
    await expect(async () => {
      await page.mouse.wheel(0, -400)
      await expect(screen.getByText('1001', { exact: true })).toBeVisible({ timeout: 100 })
    }).toPass({ intervals: [0] })
    await press('Back to the live screen')
  })

  await press('Release')
  await expect(field).toBeHidden()
  await screen.click()
  await page.keyboard.type('ignored')
  await pane.enter("echo from the de''sk")
  await expect(screen.getByText('from the desk', { exact: true })).toBeVisible()
  expect(await pane.screen()).not.toContain('ignored')
})

test('keys need the check while a destructive request is open', async ({ page, computer }) => {
  computer.model.script('clean up', [{ run: 'rm -rf dist' }, { say: 'All clean.' }])
  const { repo, pane, screen, field, press } = await openTerminal(page, computer)
  await press('Take over')
  await field.fill('clean up')
  await field.press('Enter')

  await press("Confirm it's you")
  await press('Fail the check')
  await pane.readDialog()
  await field.press('Enter')
  await expect(page.getByRole('button', { name: 'Enter', exact: true })).toBeDisabled()

  await press('Release')
  await press('Take over')
  await press('Pass the check')
  await expect(field).toBeVisible()
  expect(repo.has('dist')).toBe(true)
  await press('Enter')
  await expect(screen.getByText('All clean.')).toBeVisible()
  expect(repo.has('dist')).toBe(false)

  await test.step('leaving the screen ends control, and lets the pane go', async () => {
    await page.getByRole('tab', { name: 'Diff' }).click()
    await expect.poll(() => computer.tmux('list-clients')).toBe('')
    await page.getByRole('tab', { name: 'Terminal' }).click()
    await expect(page.getByText('Read-only')).toBeVisible()
  })
})
