// `npm run screenshots`: drives the app against the demo computers, for the README's picture.
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { palettes } from '@farnod/shared/theme'
import { chromium, expect, type Browser, type Page } from '@playwright/test'
import { Problem } from '../apps/helper/src/problem'
import { openSession, pair } from '../test/support/app-steps'
import { chromiumOptions } from '../test/support/chromium'
import { CASTS, DEMO_OPTIONS, stageComputer } from './demo/demo-computer'
import { startComputer, type Computer } from './rig'
import { CHECKOUT } from './rig/programs'
import { serveApp } from './rig/serve-app'

const PICTURE = 'docs/screenshots.png'
const PHONE = { width: 390, height: 844 }
const GAP = 20

const starting: Promise<Computer>[] = []

async function stage(cast: (typeof CASTS)[number]): Promise<Computer> {
  // Cards show the working directory, which must not give away where the checkout lies.
  const root = `/tmp/${cast.id}`
  if (existsSync(root)) throw new Problem(`${root} is in the way. Move it, and try again.`)
  const computer = startComputer({ ...DEMO_OPTIONS, name: cast.name, root })
  starting.push(computer)
  await stageComputer(await computer, cast)
  return computer
}

async function photograph(page: Page): Promise<Buffer[]> {
  const screens: Buffer[] = []
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click()
  async function keep(landmark: string) {
    await page.getByText(landmark).filter({ visible: true }).first().waitFor()
    // A card's buttons stay off until it has stopped moving.
    for (const allow of await page.getByRole('button', { name: /^(Hold to|Yes, proceed)/ }).all()) {
      await expect(allow).toBeEnabled({ timeout: 30_000 })
    }
    screens.push(await page.screenshot())
  }

  await keep('3 need you')

  await openSession(page, /Fix the stale prices/)
  await press('Open full screen')
  await keep('Why it is destructive')
  await press('Back')
  await press('Back')

  await openSession(page, /Validate the checkout form/)
  await page.getByText('which is not installed yet').waitFor()
  await keep('Yes, proceed')

  await page.getByRole('tab', { name: 'Diff' }).click()
  await press(/form\.js/)
  await keep('orderSchema.parse')

  await page.emulateMedia({ colorScheme: 'dark' })
  await page.getByRole('tab', { name: 'Terminal' }).click()
  await keep('Would you like to run')
  return screens
}

async function compose(browser: Browser, screens: Buffer[]) {
  const page = await browser.newPage({
    viewport: { width: screens.length * (PHONE.width + GAP) + GAP, height: PHONE.height + 2 * GAP },
  })
  await page.setContent(`
    <style>
      body { display: flex; gap: ${GAP}px; margin: ${GAP}px; background: ${palettes.dark.outline} }
      img { width: ${PHONE.width}px; border-radius: 24px }
    </style>
    ${screens.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`).join('')}`)
  await page.screenshot({ path: join(CHECKOUT, PICTURE) })
}

async function run(browser: Browser) {
  const [app, ...computers] = await Promise.all([
    serveApp({ purpose: 'test' }),
    ...CASTS.map(stage),
  ])
  const page = await browser.newPage({ baseURL: app.url, viewport: PHONE })
  for (const computer of computers) await pair(page, computer)
  await compose(browser, await photograph(page))
  console.log(`Wrote ${PICTURE}`)
}

try {
  const browser = await chromium.launch(chromiumOptions())
  await run(browser).finally(() => browser.close())
} catch (error) {
  console.error(error instanceof Problem ? error.message : error)
  process.exitCode = 1
}
await Promise.allSettled(starting.map(async (computer) => (await computer).stop()))
process.exit()
