import { bytesToNumberLE } from '@noble/curves/utils.js'
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'
import { expect, test } from 'vitest'
import { cpaceKey, cpaceSecret, cpaceShare } from './cpace'
import { transcript } from './transcript'

// The figures are the ristretto255 test vector of draft-irtf-cfrg-cpace.
const session = {
  password: 'Password',
  channel: transcript('A_initiator', 'B_responder'),
  sessionId: hexToBytes('7e4b4791d6a8ef019b936c79fb7f2c57'),
}
const scalar = (hex) => bytesToNumberLE(hexToBytes(hex))
const ya = scalar('da3d23700a9e5699258aef94dc060dfda5ebb61f02a5ea77fad53f4ff0976d08')
const yb = scalar('d2316b454718c35362d83d69df6320f38578ed5984651435e2949762d900b80d')

test('gives the shares, secret and key of the draft', () => {
  const initiator = { share: cpaceShare(session, ya), data: 'ADa' }
  const responder = { share: cpaceShare(session, yb), data: 'ADb' }
  const secret = cpaceSecret(ya, responder.share)
  const key = cpaceKey(session.sessionId, secret, initiator, responder)

  expect([initiator.share, responder.share, secret, key].map(bytesToHex)).toEqual([
    'd6bac480f2c386c394efc7c47adb9925dcd2630b64f240c50f8d0eec482b9157',
    '3ea7e0b19560d7c0b0f5734f63b955286dfa8232b5ebe63324e2d9e7433f7258',
    '80b69a8a76457ab6a4d7f887a4bf6b55a2f80ac19c333f917a05fc9887c8b40f',
    'b69effbf61b51d56401c0f65601abe428de8206feaaf0e32198896dcae7b35cd' +
      '2b38950a39dfd5d4a79164614c2984f7daa460b588c1e80c3fa2068af7900447',
  ])
  expect(cpaceSecret(yb, initiator.share)).toEqual(secret)
})

test.each([
  ['no point', '2b3c6b8c4f3800e7aef6864025b4ed79bd599117e427c41bd47d93d654b4a51c'],
  ['the neutral element', '00'.repeat(32)],
])('refuses a share that is %s', (_, share) => {
  expect(() => cpaceSecret(ya, hexToBytes(share))).toThrow()
})

test('writes long lengths in LEB128', () => {
  expect([...transcript(new Uint8Array(130)).subarray(0, 3)]).toEqual([0x82, 0x01, 0])
})
