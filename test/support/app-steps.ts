import { formatAddress } from '@farnod/shared/schema'
import type { Locator, Page } from '@playwright/test'
import type { Computer } from '../../dev/rig'
import { guardOf } from './page-guard'

/** Pairs by typing the address and the code, from a blank page or Home, and ends on Home. */
export async function pair(page: Page, computer: Computer): Promise<void> {
  const invitation = await computer.helper.invite()
  const address = formatAddress(invitation)
  guardOf(page.context())?.allowHost(address)

  if (page.url() === 'about:blank') await page.goto('/')
  await page.getByRole('button', { name: /^Pair (a|another) computer/ }).click()
  const code = page.getByRole('textbox', { name: 'Pairing code' })
  await page.getByRole('textbox', { name: 'Address' }).fill(address)
  await code.fill(invitation.code)
  await page.getByRole('button', { name: 'Pair', exact: true }).click()
  await code.waitFor({ state: 'hidden' })
  await page.getByRole('heading', { name: computer.name }).first().waitFor()
}

/** Taps the row on Home whose name matches, by its title or its agent. */
export async function openSession(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).click()
}

/** Presses for that long, by the page's own clock, and lets go. */
export async function hold(control: Locator, durationMs = 1700): Promise<void> {
  const page = control.page()
  await control.hover()
  await page.mouse.down()
  await page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), durationMs)
  await page.mouse.up()
}
