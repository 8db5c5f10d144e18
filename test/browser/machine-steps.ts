import { formatAddress } from '@farnod/shared/schema'
import type { Page } from '@playwright/test'
import { startComputer, type Computer, type ComputerOptions } from '../../dev/rig'
import { test } from '../support/browser'

/** Makes `computer` the same one in every test of a file. Each test still has a new phone. */
export function shareComputer(options?: ComputerOptions) {
  let computer: Computer
  test.beforeAll(async () => {
    computer = await startComputer(options)
  })
  test.afterAll(() => computer.stop())
  test.use({
    computer: async ({ guard }, use) => {
      guard.allowHost(formatAddress(computer.helper.address))
      await use(computer)
    },
  })
  return () => computer
}

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click()

export const field = (page: Page, name: string) => page.getByRole('textbox', { name })

/** Screens that lie under the top one stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true })

export async function openMachines(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click()
  await press(page, /^Machines/)
}

/** Everything in the stand-ins for the key vault and the store. */
export const storedText = (page: Page) => page.evaluate(() => Object.entries(localStorage).join())
