import { rm } from 'node:fs/promises'
import { formatAddress } from '@farnod/shared/schema'
import type { Page } from '@playwright/test'
import type { Computer } from '../../dev/rig'
import { startNetwork } from '../../dev/rig/network'
import { expect, pair, test } from '../support/browser'
import { field, openMachines, press, shown, storedText } from './machine-steps'

const phonesOf = async ({ helper }: Computer) => (await helper.status()).phones

const expectLink = (page: Page, { name }: Computer, state: string) =>
  expect(page.getByRole('heading', { name: `${name} ${state}` })).toBeVisible()

async function remove(page: Page, { name }: Computer) {
  await openMachines(page)
  await press(page, new RegExp(`^${name}`))
  await press(page, 'Remove')
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click()
  await expect(page.getByRole('heading', { name: 'Machines' })).toBeVisible()
}

test("Acceptance check 12: a removed machine's projects vanish from Home", async ({
  page,
  startComputer,
}) => {
  async function startWith(name: string, project: string) {
    const computer = await startComputer({ name })
    await computer.openClaude(await computer.makeRepo(project, { 'a.txt': 'a' }))
    return computer
  }
  const [studio, box] = await Promise.all([
    startWith('Studio', 'storefront'),
    startWith('Build box', 'ingest'),
  ])
  const { fingerprint } = await box.helper.invite()
  await pair(page, studio)
  await pair(page, box)
  const projects = page.getByRole('heading', { level: 3 })
  await expect(projects).toHaveText(['storefront', 'ingest'])

  await page.getByRole('button', { name: 'Claude Code' }).last().click()
  await field(page, 'Message Claude Code').fill('an unsent thought')
  await press(page, 'Back')
  await page.getByRole('tab', { name: 'Settings' }).click()
  await press(page, /^Notifications/)
  await page.getByRole('switch', { name: /Build box/ }).click()
  const registered = () => page.evaluate('window.standIns.push.registered')
  await expect.poll(registered).toEqual([fingerprint])
  expect(await storedText(page)).toContain('an unsent thought')
  await press(page, 'Back')

  await remove(page, box)
  await press(page, 'Back')
  await page.getByRole('tab', { name: 'Home' }).click()

  await expect(projects).toHaveText(['storefront'])
  expect(await storedText(page)).not.toMatch(new RegExp(`${fingerprint}|ingest|an unsent thought`))
  expect(await registered()).toEqual([])
  expect(await phonesOf(box)).toEqual([])
  expect(await phonesOf(studio)).toHaveLength(1)
})

test('either side can end a pairing without the other', async ({ page, computer }) => {
  await pair(page, computer)
  await expectLink(page, computer, 'Connected')

  await test.step('a phone that the computer unpairs says so, and can pair again', async () => {
    await computer.helper.cli(['unpair', 'Browser'])
    await expectLink(page, computer, 'Unpaired')
    await page.reload()
    await expect(page.getByRole('alert')).toContainText('The computer has unpaired this phone')
    await pair(page, computer)
    await expectLink(page, computer, 'Connected')
  })

  await test.step('removing an offline machine shows a command that finishes the job', async () => {
    await computer.helper.stop()
    await expectLink(page, computer, 'Offline')
    await remove(page, computer)
    const command = await shown(page, /^farnod unpair /).innerText()
    expect(await computer.helper.cli(command.split(' ').slice(1))).toMatchObject({ code: 0 })
    expect((await computer.helper.cli(['phones'])).stdout).toContain('No phone is paired')
  })
})

test('a computer is known by its key, so one that moved needs no new code', async ({
  page,
  computer,
  guard,
}) => {
  const vpn = await startNetwork(computer.helper.findPort)
  const inUse = page.getByText('In use').locator('../..')
  guard.allowHost(formatAddress(vpn.address))
  await pair(page, computer)

  await test.step('it takes an edited address', async () => {
    computer.network.cut()
    computer.network.reset()
    await press(page, `${computer.name} Offline`)
    await press(page, 'Edit the address')
    await field(page, 'Address').fill(formatAddress(vpn.address))
    await press(page, 'Save')
    await expect(inUse).toContainText(formatAddress(vpn.address))
  })

  await test.step('it is found at an address that it reported', async () => {
    await page.goto('about:blank')
    vpn.close()
    computer.network.restore()
    await page.goto('/')
    await press(page, new RegExp(`^${computer.name} Connected`))
    await expect(inUse).toContainText(formatAddress(computer.helper.address))
  })

  await test.step('another key at the old address is refused, and the app says so', async () => {
    await press(page, 'Back')
    await computer.helper.stop()
    await rm(computer.folders.farnodHome, { recursive: true })
    await computer.helper.start()
    await expect(page.getByRole('alert')).toContainText('A computer with another key answers')
    await expectLink(page, computer, 'Offline')
    await press(page, 'Edit its address')
    await expect(field(page, 'Address')).toHaveValue(formatAddress(vpn.address))
  })
})
