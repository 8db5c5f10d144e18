import { addressSchema, formatAddress } from '@farnod/shared/schema'
import fc from 'fast-check'
import { parseAddress, parseCode, parseScan } from './pairing-input'

test.each([
  ['192.168.1.20:9000', '192.168.1.20:9000'],
  ['  192.168.1.20\r\n', '192.168.1.20:7463'],
  ['192. 168. 1. 20 : 9000', '192.168.1.20:9000'],
  ['１９２．１６８．１．２０：９０００', '192.168.1.20:9000'],
  ['\u202a192.168.1.20:\u202c', '192.168.1.20:7463'],
  ['Studio.Local', 'studio.local:7463'],
  ['WS://studio:9000/', 'studio:9000'],
  ['http://build–box.tail1234.ts.net.', 'build-box.tail1234.ts.net:7463'],
  ['[FD00::20]:9000', '[fd00::20]:9000'],
  ['ws://[::1]', '[::1]:7463'],
  ['fd00::20', '[fd00::20]:7463'],
])('reads the address %j', (text, address) => {
  expect(formatAddress(parseAddress(text).value)).toBe(address)
})

test.each([
  [' ', /Enter the computer's address/],
  [':7463', /Enter the computer's address/],
  ['192.168.1', /four numbers/],
  ['192.168.1.300', /four numbers/],
  ['192.168.010.20', /four numbers/],
  ['192,168,1,20', /four numbers/],
  ['482913', /four numbers/],
  ['192.168.1.20 7463', /no spaces/],
  ['studio:0', /port/],
  ['studio:70000', /port/],
  ['studio:ssh', /port/],
  ['[fd00::20', /IPv6/],
  ['me@studio', /host name/],
  ['ssh://studio', /only the host and port/],
  ['studio/path', /only the host and port/],
  ['a.'.repeat(200), /too long/],
])('says what is wrong with the address %j', (text, message) => {
  expect(parseAddress(text)).toEqual({ ok: false, message: expect.stringMatching(message) })
})

test.each([
  '012345',
  '012 345',
  '012-345',
  ' 012 – 345\n',
  '012\u00a0345',
  '０１２３４５',
  '٠١٢٣٤٥',
])('reads the code %j', (text) => {
  expect(parseCode(text)).toEqual({ ok: true, value: '012345' })
})

test.each([
  ['', /Enter the six-digit code/],
  ['12345', /this has 5/],
  ['123 4567', /this has 7/],
  ['O12345', /only digits/],
])('says what is wrong with the code %j', (text, message) => {
  expect(parseCode(text)).toEqual({ ok: false, message: expect.stringMatching(message) })
})

const invitation = {
  host: '192.168.1.20',
  port: 9000,
  fingerprint: 'ab'.repeat(32),
  code: '012345',
}

test('a scan gives every usable address once, and ignores unknown fields', () => {
  const otherHosts = ['fd00::20', 'a/b?', '192.168.1.20', 'Studio.local']
  const { value } = parseScan(JSON.stringify({ ...invitation, otherHosts, newer: true }))
  expect(value).toMatchObject({ code: invitation.code, fingerprint: invitation.fingerprint })
  expect(value.addresses.map(formatAddress)).toEqual([
    '192.168.1.20:9000',
    '[fd00::20]:9000',
    'studio.local:9000',
  ])
})

test.each([
  'WIFI:S:Home;;',
  'null',
  JSON.stringify({ ...invitation, fingerprint: undefined }),
  JSON.stringify({ ...invitation, host: 'a/b' }),
])('a scan of %j says what to scan instead', (text) =>
  expect(parseScan(text)).toEqual({ ok: false, message: expect.stringContaining('farnod pair') }),
)

test('random text gives a message, or an address that reads back the same', () => {
  const pieces = fc.constantFrom(
    '[',
    ']',
    ':',
    '::',
    '.',
    '/',
    ' ',
    'ws://',
    'a',
    'F',
    '0',
    '1',
    '255',
    '-',
    '%',
  )
  const texts = fc.oneof(fc.string({ unit: pieces }), fc.string({ unit: 'binary' }), fc.json())
  fc.assert(
    fc.property(texts, (text) => {
      expect(parseScan(text).ok).toBe(false)
      expect(parseCode(text).value ?? '000000').toMatch(/^\d{6}$/)
      const { ok, value } = parseAddress(text)
      if (ok) expect(parseAddress(formatAddress(addressSchema.parse(value))).value).toEqual(value)
    }),
    { seed: 11, numRuns: 3000 },
  )
})
