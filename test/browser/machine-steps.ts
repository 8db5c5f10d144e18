import type { Page } from '@playwright/test'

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
