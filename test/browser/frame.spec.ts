import type { Page } from '@playwright/test'
import axe from 'axe-core'
import { expect, pair, test } from '../support/browser'
import { field, press } from './machine-steps'

const MIN_TARGET = 44
const LONG_NAME = 'ip-172-31-44-201.eu-central-1.compute.internal'

test.use({ viewport: { width: 320, height: 568 }, hasTouch: true })

async function findFaults(page: Page) {
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()')
  const misfits = await page
    .getByRole('button')
    .or(page.getByRole('tab'))
    .or(page.getByRole('textbox'))
    .evaluateAll(
      (controls, least) =>
        controls.flatMap((control) => {
          const { left, right, width, height } = control.getBoundingClientRect()
          const fits =
            left >= 0 && right <= innerWidth && Math.round(Math.min(width, height)) >= least
          return fits
            ? []
            : [`too small or off the screen: ${control.ariaLabel ?? control.textContent}`]
        }),
      MIN_TARGET,
    )
  return [...violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`), ...misfits]
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Home, pairing and settings suit a small phone and a screen reader, in ${colorScheme}`, async ({
    page,
    startComputer,
  }) => {
    const check = async (screen: string) => expect.soft(await findFaults(page), screen).toEqual([])
    const computer = await startComputer({ name: LONG_NAME })
    await page.emulateMedia({ colorScheme })
    await page.addInitScript(axe.source)
    await page.goto('/')

    await expect(page.getByRole('button', { name: 'Pair a computer' })).toBeInViewport({ ratio: 1 })
    await check('the empty Home')
    await press(page, 'Pair a computer')
    await press(page, 'Pair')
    await expect(page.getByRole('alert')).toHaveCount(2)
    await check('Pairing')
    await press(page, 'Back')

    await pair(page, computer)
    await check('Home')
    await page.getByRole('tab', { name: 'Settings' }).tap()
    await check('Settings')
    await press(page, /^Machines/)
    await check('Machines')
    await computer.helper.stop()
    await press(page, /Offline/)
    await check('a machine that is offline')
    await press(page, 'Rename')
    await field(page, 'Name').tap()
    await check('a sheet')
  })
}
