import { createServer } from 'node:http'
import { formatAddress, PROTOCOL_VERSION } from '@farnod/shared/schema'
import type { Page } from '@playwright/test'
import { WebSocketServer } from 'ws'
import { listenOnLoopback, LOOPBACK } from '../../dev/rig/loopback'
import { expect, pair, test } from '../support/browser'
import { field, openMachines, press, shareComputer, shown, storedText } from './machine-steps'

shareComputer()

async function openPairing(page: Page) {
  await page.goto('/')
  await press(page, 'Pair a computer')
}

async function type(page: Page, address: string, code: string) {
  await field(page, 'Address').fill(address)
  await field(page, 'Pairing code').fill(code)
  await press(page, 'Pair')
}

async function scan(page: Page, payload: unknown) {
  await press(page, 'Scan the code')
  await field(page, 'Scanned text').fill(JSON.stringify(payload))
  await press(page, 'Scan this text')
}

test('Acceptance check 1: a fresh install shows the requirements and "Pair a computer"', async ({
  page,
}) => {
  await page.goto('/')
  for (const need of ['The Farnod helper', 'tmux', 'A network path']) {
    await expect(shown(page, need)).toBeInViewport()
  }
  await press(page, 'Pair a computer')
  await expect(field(page, 'Pairing code')).toBeVisible()
})

test('Acceptance check 2: a wrong code makes no machine, and the right one does', async ({
  page,
  computer,
}) => {
  const address = formatAddress(await computer.helper.invite())
  await openPairing(page)

  await type(page, address, '654321')
  await expect(page.getByRole('alert')).toContainText('Wrong code')
  expect(await storedText(page)).toBe('')

  await type(page, address, '123456')
  await expect(shown(page, /^Connected/)).toBeVisible()
  await openMachines(page)
  await expect(page.getByRole('button', { name: computer.name })).toContainText(
    /(Linux|macOS) · helper \d.* last seen \d+s ago.*Connected/,
  )
})

test('each way in which pairing fails has its own message, and stores nothing', async ({
  page,
  browser,
  computer,
  guard,
}) => {
  const alert = page.getByRole('alert')
  const server = createServer()
  new WebSocketServer({ server }).on('connection', (socket) =>
    socket.once('message', () => socket.send(Uint8Array.of(PROTOCOL_VERSION + 1, 0))),
  )
  const elsewhere = `${LOOPBACK}:${await listenOnLoopback(server.unref())}`
  guard.allowHost(elsewhere)
  await openPairing(page)

  await type(page, elsewhere, '123456')
  await expect(alert).toContainText('Update the app')

  await new Promise((resolve) => server.close(resolve))
  await type(page, elsewhere, '123456')
  await expect(alert).toContainText(`Can't reach the computer at ${elsewhere}`)

  await scan(page, { ssid: 'cafe' })
  await expect(alert).toContainText("isn't a Farnod pairing code")
  await press(page, 'Deny the camera')
  await expect(alert).toContainText("isn't allowed to use the camera")

  const invitation = await computer.helper.invite()
  await scan(page, { ...invitation, fingerprint: 'ab'.repeat(32) })
  await expect(alert).toContainText("doesn't have the fingerprint")

  await computer.helper.skewClock(11 * 60_000)
  await scan(page, invitation)
  await expect(alert).toContainText('has expired')

  const otherPhone = await browser.newPage()
  await pair(otherPhone, computer)
  await otherPhone.close()
  await type(page, formatAddress(invitation), invitation.code)
  await expect(alert).toContainText('already been used')

  expect(await storedText(page)).toBe('')
})

test('a scanned code pairs even when its first address is dead', async ({
  page,
  computer,
  guard,
}) => {
  const invitation = await computer.helper.invite()
  // A demo computer listens on IPv4 alone.
  const payload = { ...invitation, host: '::1', otherHosts: [invitation.host] }
  guard.allowHost(formatAddress(payload))
  await openPairing(page)
  await scan(page, payload)

  await press(page, new RegExp(`^${computer.name} Connected`))
  await expect(shown(page, invitation.fingerprint.replace(/(.{4})\B/g, '$1 '))).toBeVisible()
})

test('pairing again, typed as people type, keeps one machine and its name', async ({
  page,
  computer,
  guard,
}) => {
  const { port } = computer.helper.address
  const countPhones = async () => (await computer.helper.status()).phones.length
  const others = await countPhones()
  guard.allowHost(`localhost:${port}`)
  await pair(page, computer)
  await press(page, new RegExp(`^${computer.name} Connected`))
  await press(page, 'Rename')
  await field(page, 'Name').fill('Attic')
  await press(page, 'Save')
  await press(page, 'Back')

  for (const [address, code] of [
    [`  WS://127.0.0.1:${port}/ `, '123 456'],
    [`http://LocalHost : ${port}`, '123-456'],
  ] as const) {
    await computer.helper.invite()
    await press(page, 'Pair a computer')
    await type(page, address, code)
    await expect(page.getByRole('heading', { name: 'Attic Connected' })).toBeVisible()
    await expect(shown(page, '0 sessions on 1 computer')).toBeVisible()
    await expect.poll(countPhones).toBe(others + 1)
  }
})
