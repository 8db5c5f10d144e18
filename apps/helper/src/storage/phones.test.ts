import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterEach, beforeEach, describe, expect, test } from 'vitest'
import { Problem } from '../problem'
import { loadIdentity } from './identity'
import { openPhones } from './phones'

const HOUR = 3_600_000
const phoneWith = (digit) => ({
  name: `Phone ${digit}`,
  publicKey: digit.repeat(64),
  badgeKey: digit.repeat(64),
})

let folder
beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'farnod-keys-'))))
afterEach(() => rmSync(folder, { recursive: true }))

test('the identity and the phones outlive a restart, in private files', () => {
  const identity = loadIdentity(folder)
  const phones = openPhones(folder)
  const [kept, removed] = ['1', '2'].map((digit) => phones.add(phoneWith(digit)))
  phones.remove(removed.id)

  expect(loadIdentity(folder)).toEqual(identity)
  expect(openPhones(folder).list()).toEqual([kept])
  for (const name of ['identity.json', 'phones.json']) {
    expect(statSync(join(folder, name)).mode & 0o777).toBe(0o600)
  }
})

test('a phone is kept for good once it connects, and lapses after a day if it never does', () => {
  let time = 0
  const phones = openPhones(folder, () => time)
  const [seen] = ['1', '2'].map((digit) => phones.add(phoneWith(digit)))
  phones.markSeen(seen.id)

  time = 23 * HOUR
  expect(phones.list()).toHaveLength(2)
  time = 25 * HOUR
  expect(phones.find(({ publicKey }) => publicKey.startsWith('2'))).toBeUndefined()
  expect(openPhones(folder).list()).toEqual([{ ...seen, lastSeenAt: 0 }])
})

describe.each([
  ['identity.json', loadIdentity],
  ['phones.json', openPhones],
])('%s', (name, open) => {
  test.each([
    '',
    '{"version":1,"pho',
    '{"version":2,"phones":[]}',
    '{"version":1,"secretKey":"ab","publicKey":"cd"}',
  ])('is reported and kept when it holds %j', (content) => {
    writeFileSync(join(folder, name), content)
    expect(() => open(folder)).toThrow(Problem)
    expect(readFileSync(join(folder, name), 'utf8')).toBe(content)
  })
})

test('an identity whose halves do not belong together is damaged', () => {
  const changed = { version: 1, ...loadIdentity(folder), secretKey: '1'.repeat(64) }
  writeFileSync(join(folder, 'identity.json'), JSON.stringify(changed))
  expect(() => loadIdentity(folder)).toThrow('identity.json is damaged')
})
