import { expect, hold, test } from '../support/browser'
import { shareDesk } from '../support/browser-desk'

const WORDS = {
  claude: { name: 'Claude Code', allow: 'Allow', hold: 'Hold to allow', deny: 'Deny' },
  codex: {
    name: 'Codex',
    allow: 'Yes, proceed',
    hold: 'Yes, proceed',
    deny: 'No, and tell Codex what to do differently',
  },
}

const button = (page, name) => page.getByRole('button', { name, exact: true })
const outcome = (page, words, command) =>
  page.getByRole('button').filter({ hasText: words }).filter({ hasText: command })

async function holdWhenReady(control, durationMs?) {
  await expect(control).toBeEnabled()
  await hold(control, durationMs)
}

for (const agent of ['claude', 'codex'] as const) {
  const words = WORDS[agent]

  test.describe(words.name, () => {
    const desk = shareDesk(agent)

    test('Acceptance check 4: a destructive command shows whole, and takes a hold and a check', async ({
      page,
    }) => {
      const { repo, begin } = desk()
      await repo.write({ 'build/out.txt': 'old' })
      const command = `rm -rf build && echo ${'a-long-argument-'.repeat(37)}`.slice(0, 597) + 'END'
      const finished = await begin({ run: command, reason: 'Start from a clean build' })

      await button(page, 'Open full screen').click()
      const card = page.getByRole('group', { name: 'Request' })
      await expect(card.getByText(command, { exact: true })).toBeVisible()
      const overflow = await card
        .getByText(command, { exact: true })
        .evaluate((text) => [
          text.scrollWidth - text.clientWidth,
          text.scrollHeight - text.clientHeight,
        ])
      expect(overflow).toEqual([0, 0])
      await expect(card).toContainText('Destructive')
      await expect(card).toContainText('Deletes build')
      await expect(card).toContainText(repo.path)
      await expect(card).toContainText(`${words.name}'s reason“Start from a clean build”`)

      const allow = button(page, words.hold)
      await allow.click()
      await holdWhenReady(allow, 700)
      await expect(button(page, 'Pass the check')).toBeHidden()

      await holdWhenReady(allow)
      await button(page, 'Fail the check').click()
      await expect(page.getByRole('alert')).toContainText('Nothing was answered.')
      expect(await repo.has('build/out.txt')).toBe(true)

      await holdWhenReady(allow)
      await button(page, 'Pass the check').click()
      await expect(page.getByRole('status').filter({ hasText: 'Answered' })).toContainText(
        'Answered from this phone · allowed',
      )
      await finished()
      expect(await repo.has('build/out.txt')).toBe(false)
    })

    test('Acceptance check 5: a read takes one tap', async ({ page }) => {
      const finished = await desk().begin({ run: 'git log -1 --oneline' })
      await expect(page.getByRole('group', { name: 'Request' })).toContainText('Read')
      await button(page, words.allow).click()
      await expect(outcome(page, 'Answered from this phone · allowed', 'git log')).toBeVisible()
      await finished()
    })

    test('a write takes a confirm that a double tap misses, and leaves its file', async ({
      page,
    }) => {
      const { repo, begin } = desk()
      const finished = await begin({ run: 'touch allowed.txt' })
      const allow = button(page, words.allow)
      await allow.dblclick()
      await expect(button(page, 'Confirm')).toBeEnabled()
      const first = (await allow.boundingBox())!
      const second = (await button(page, 'Confirm').boundingBox())!
      expect(second.y).toBeGreaterThanOrEqual(first.y + first.height)

      await button(page, 'Cancel').click()
      expect(await repo.has('allowed.txt')).toBe(false)
      await allow.click()
      await button(page, 'Confirm').click()
      await finished()
      expect(await repo.has('allowed.txt')).toBe(true)
    })

    test('denying takes one tap, and the command does not run', async ({ page }) => {
      const { repo, pane, begin } = desk()
      await begin({ run: 'rm total.ts' })
      await button(page, words.deny).click()
      await expect(outcome(page, 'Answered from this phone · denied', 'rm total.ts')).toBeVisible()
      await pane.waitForNoDialog()
      await expect(page.getByText('Turn running')).toBeHidden()
      expect(await repo.has('total.ts')).toBe(true)
    })

    test('an edit shows its diff', async ({ page }) => {
      const { repo, begin } = desk()
      const read = agent === 'claude' ? [{ read: 'total.ts' }] : []
      const edit = {
        edit: 'total.ts',
        from: 'export const total = 1',
        to: 'export const total = 2',
      }
      const finished = await begin(...read, edit)
      const card = page.getByRole('group', { name: 'Request' })
      await expect(card).toContainText('export const total = 1')
      await expect(card).toContainText('export const total = 2')
      await button(page, words.allow).click()
      await button(page, 'Confirm').click()
      await finished()
      expect(await repo.read('total.ts')).toBe('export const total = 2\n')
    })

    test('Acceptance check 7: an answer at the keyboard shows so, also after restarts', async ({
      page,
    }) => {
      const { computer, pane, begin } = desk()
      const finished = await begin({ run: 'touch keyboard.txt' })
      await expect(button(page, words.allow)).toBeEnabled()
      await pane.answer('yes')
      const line = outcome(page, 'Answered at the keyboard · allowed', 'touch keyboard.txt')
      await expect(line).toBeVisible()
      await expect(button(page, words.allow)).toBeHidden()
      await finished()

      await page.goto('about:blank')
      await computer.helper.restart()
      await page.goto('/')
      await page.getByRole('button', { name: words.name }).click()
      await expect(line).toBeVisible()
    })

    if (agent === 'codex') {
      test('Acceptance check 6: a cut network turns the actions off and says why', async ({
        page,
      }) => {
        const { computer, pane, repo, begin } = desk()
        const finished = await begin({ run: 'touch cut.txt' })
        await page.getByRole('textbox', { name: 'Message Codex' }).fill('hello')
        await button(page, words.allow).click()
        await expect(button(page, 'Confirm')).toBeEnabled()

        computer.network.cut()
        const reason = page.getByText(/No heartbeat for \d+ s/).filter({ visible: true })
        await expect(reason).toBeVisible({ timeout: 30_000 })
        await expect(page.getByText('Answer at the keyboard')).toBeVisible()
        await expect(button(page, 'Confirm')).toBeHidden()
        for (const name of [words.allow, words.deny, 'Stop', 'Add to turn']) {
          await expect(button(page, name)).toBeDisabled()
        }

        await pane.answer('yes')
        await finished()
        expect(await repo.has('cut.txt')).toBe(true)
        computer.network.restore()
        await expect(outcome(page, 'Answered at the keyboard', 'touch cut.txt')).toBeVisible()
      })

      test('an answer that the network holds back is neither taken late nor sent again', async ({
        page,
      }) => {
        const { computer, pane, begin } = desk()
        const finished = await begin({ run: 'git log -2' })
        await expect(button(page, words.allow)).toBeEnabled()
        computer.network.cut()
        await button(page, words.allow).click()
        await expect(page.getByText('Sending your answer…')).toBeVisible()
        await expect(page.getByText('Answer at the keyboard')).toBeVisible({ timeout: 30_000 })

        computer.network.restore()
        await expect(page.getByRole('alert')).toContainText('did not reach the agent')
        expect(await pane.hasDialog()).toBe(true)
        await button(page, words.allow).click()
        await finished()
      })

      test('only a full hold counts, and a phone with no lock is told why not', async ({
        page,
      }) => {
        const { repo, begin } = desk()
        await page.emulateMedia({ reducedMotion: 'reduce' })
        await page.reload()
        await page.getByRole('button', { name: words.name }).click()
        await begin({ run: 'rm -f total.ts' })
        const allow = button(page, words.hold)
        const check = button(page, 'Pass the check')

        await holdWhenReady(allow, 200)
        await page.mouse.down()
        await page.mouse.move(5, 5, { steps: 4 })
        await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 1700)))
        await page.mouse.up()
        await expect(check).toBeHidden()

        await holdWhenReady(allow)
        await button(page, 'This phone has no lock').click()
        await expect(page.getByRole('alert')).toContainText('needs biometrics or a passcode')

        await expect(allow).toBeEnabled()
        await allow.press('Enter')
        await button(page, 'Confirm').click()
        await expect(check).toBeVisible()
        await desk().pane.answer('no')
        await expect(page.getByText('If you deny')).toBeHidden()
        await check.click()
        await expect(outcome(page, 'Answered at the keyboard', 'rm -f total.ts')).toBeVisible()
        expect(await repo.has('total.ts')).toBe(true)
      })
    } else {
      test('a denial carries its note to the model', async ({ page }) => {
        const { computer, repo, begin } = desk()
        const finished = await begin({ run: 'touch noted.txt' })
        await button(page, 'Deny with a note').click()
        await page.getByRole('textbox', { name: 'Note' }).fill('Put it under docs instead')
        await button(page, 'Deny and send the note').click()
        await finished()
        const results = computer.model.requests.flatMap((request) => request.results)
        expect(results.at(-1)?.text).toContain('Put it under docs instead')
        expect(await repo.has('noted.txt')).toBe(false)
        await expect(page.getByText('Put it under docs instead')).toBeHidden()
      })

      test('questions take single, multiple and typed answers', async ({ page }) => {
        const { computer, begin } = desk()
        const ask = (question, labels, multiSelect = false) => ({
          question,
          header: 'Setup',
          multiSelect,
          options: labels.map((label) => ({ label, description: `Use ${label}` })),
        })
        const questions = [
          ask('Which runner?', ['Jest', 'Vitest']),
          ask('Which browsers?', ['Chromium', 'Firefox', 'WebKit'], true),
          ask('Which folder?', ['spec', 'tests']),
        ]
        const finished = await begin({ tool: 'AskUserQuestion', input: { questions } })
        await page.getByRole('radio', { name: 'Vitest' }).click()
        await page.getByRole('checkbox', { name: 'Chromium' }).click()
        await page.getByRole('checkbox', { name: 'WebKit' }).click()
        await button(page, 'Open full screen').click()
        await expect(button(page, 'Open full screen')).toBeHidden()
        const send = page.getByRole('button', { name: /^(Send answers?|Answer)$/ })
        await expect(send).toBeDisabled()
        await page
          .getByRole('group', { name: 'Which folder?' })
          .getByRole('textbox')
          .fill(' checks ')
        await send.click()
        await finished()
        const result = computer.model.requests.flatMap((request) => request.results).at(-1)?.text
        for (const reply of ['"Vitest"', '"Chromium, WebKit"', '"checks"']) {
          expect(result).toContain(reply)
        }
      })
    }

    test('with the helper killed mid-prompt, nothing is answered and the dialog works', async ({
      page,
      guard,
    }) => {
      guard.allowError(/WebSocket connection/)
      const { computer, pane, repo, begin } = desk()
      const finished = await begin({ run: 'touch killed.txt' })
      await expect(button(page, words.allow)).toBeEnabled()
      await computer.helper.kill()
      await expect(page.getByText('Answer at the keyboard')).toBeVisible()
      await expect(button(page, words.allow)).toBeDisabled()
      await pane.waitForDialog()
      expect(await repo.has('killed.txt')).toBe(false)

      await pane.answer('yes')
      await finished()
      expect(await repo.has('killed.txt')).toBe(true)
      await computer.helper.start()
      await expect(outcome(page, 'Answered at the keyboard', 'touch killed.txt')).toBeVisible()
    })
  })
}
