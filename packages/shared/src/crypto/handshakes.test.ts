import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import {
  acceptConnecting,
  badgeKeyOf,
  refuseAsUnpaired,
  startConnecting,
  wearsBadgeOf,
} from './connecting'
import { readGreeting, writeGreeting } from './greeting'
import { createIdentity, fingerprintOf } from './identity'
import { acceptPairing, isMeantFor, startPairing } from './pairing'
import { createSealer } from './sealing'

const [helper, otherHelper, phone, stranger] = Array.from({ length: 4 }, createIdentity)
const phoneKeys = { publicKey: phone.publicKey, badgeKey: badgeKeyOf(phone.secretKey) }
const message = Uint8Array.of(1, 2, 3)

const flip = (bytes, index) => bytes.map((byte, at) => (at === index ? byte ^ 1 : byte))
const bytesOf = (length) => fc.uint8Array({ minLength: length, maxLength: length })

function connect() {
  const { request, finish } = startConnecting(phone.secretKey, helper.publicKey)
  const { reply, keys } = acceptConnecting(helper, phoneKeys, readGreeting(request))
  return { request, reply, finish, keys }
}

function sealers() {
  const { reply, finish, keys } = connect()
  return { atPhone: createSealer(finish(readGreeting(reply))), atHelper: createSealer(keys) }
}

describe('connecting', () => {
  test('a change to any byte of the reply is noticed', () => {
    const { reply, finish } = connect()
    for (let index = 2; index < reply.length; index++) {
      expect(finish(readGreeting(flip(reply, index)))).toBe('wrong_key')
    }
  })

  test('a change to any byte of the request is noticed', () => {
    const { request } = connect()
    for (let index = 2; index < request.length; index++) {
      expect(() =>
        acceptConnecting(helper, phoneKeys, readGreeting(flip(request, index))),
      ).toThrow()
    }
  })

  test('a request is good for one helper, and a reply for one request', () => {
    const { request, reply } = connect()
    expect(() => acceptConnecting(otherHelper, phoneKeys, readGreeting(request))).toThrow()
    expect(connect().finish(readGreeting(reply))).toBe('wrong_key')
  })

  test('"unpaired" counts only when this helper signed it for this attempt', () => {
    const { request, finish } = connect()
    const refusalBy = (signer) => readGreeting(refuseAsUnpaired(signer, readGreeting(request)))
    expect(finish(refusalBy(helper))).toBe('unpaired')
    expect(finish(refusalBy(otherHelper))).toBe('wrong_key')
    expect(connect().finish(refusalBy(helper))).toBe('wrong_key')
  })

  test('only the helper can tell that two requests come from one phone', () => {
    const [first, second] = [connect().request, connect().request].map(readGreeting)
    const strangers = readGreeting(startConnecting(stranger.secretKey, helper.publicKey).request)
    expect([first, second, strangers].map((request) => wearsBadgeOf(phoneKeys, request))).toEqual([
      true,
      true,
      false,
    ])
    expect(first.body.filter((byte, index) => byte === second.body[index]).length).toBeLessThan(16)
  })
})

describe('sealed frames', () => {
  test('travel both ways, and never look the same twice', () => {
    const { atPhone, atHelper } = sealers()
    const frames = [atPhone.seal(message), atPhone.seal(message)]
    expect(frames[0]).not.toEqual(frames[1])
    expect(frames.map(atHelper.open)).toEqual([message, message])
    expect(atPhone.open(atHelper.seal(message))).toEqual(message)
  })

  test('open neither at their sender nor on another connection', () => {
    const { atPhone } = sealers()
    const frame = atPhone.seal(message)
    expect(() => atPhone.open(frame)).toThrow()
    expect(() => sealers().atHelper.open(frame)).toThrow()
  })
})

function pair(typedCode) {
  const { request, finish } = startPairing(typedCode, null)
  const atHelper = acceptPairing(helper, '482913', readGreeting(request))
  const [reply, proof] = atHelper.replies
  return { request, atHelper, atPhone: finish(readGreeting(reply), proof) }
}

describe('pairing', () => {
  test("the same code gives each side the other's key", () => {
    const { atPhone, atHelper } = pair('482913')
    expect(atPhone.helperKey).toBe(helper.publicKey)
    expect(atHelper.finish(atPhone.introduce(phone, 'Téléphone'))).toEqual({
      ...phoneKeys,
      name: 'Téléphone',
    })
  })

  test('another code gives nothing', () => {
    expect(pair('482914').atPhone).toBeNull()
  })

  test("a phone can't enrol a key that isn't its own", () => {
    const { atPhone, atHelper } = pair('482913')
    const proof = atPhone.introduce({ ...phone, publicKey: stranger.publicKey }, 'Phone')
    expect(() => atHelper.finish(proof)).toThrow()
  })

  test('a recorded pairing fails against the same code', () => {
    const { request, atPhone } = pair('482913')
    const again = acceptPairing(helper, '482913', readGreeting(request))
    expect(() => again.finish(atPhone.introduce(phone, 'Phone'))).toThrow()
  })

  test('a scanned code names its helper', () => {
    const request = readGreeting(startPairing('482913', fingerprintOf(helper.publicKey)).request)
    expect([isMeantFor(helper, request), isMeantFor(otherHelper, request)]).toEqual([true, false])
  })
})

describe('random input', () => {
  test('is a greeting only with the right version, kind and size', () => {
    const frames = fc.tuple(fc.nat(2), fc.nat(14), fc.uint8Array({ maxLength: 130, size: 'max' }))
    fc.assert(
      fc.property(frames, ([version, kind, body]) => {
        const frame = Uint8Array.of(version, kind, ...body)
        const greeting = readGreeting(frame)
        if (version !== 1) expect(greeting.kind).toBe('incompatible')
        else if (greeting) expect(writeGreeting(greeting.kind, greeting.body)).toEqual(frame)
      }),
      { seed: 1, numRuns: 2000 },
    )
  })

  test('convinces no phone', () => {
    const connecting = connect()
    const pairing = startPairing('482913', null)
    const greeting = (kind, body) => readGreeting(writeGreeting(kind, body))
    fc.assert(
      fc.property(bytesOf(96), (noise) => {
        expect(connecting.finish(greeting('accept', noise))).toBe('wrong_key')
        expect(connecting.finish(greeting('unpaired', noise.subarray(32)))).toBe('wrong_key')
        expect(pairing.finish(greeting('pair_share', noise.subarray(64)), noise)).toBeNull()
      }),
      { seed: 2, numRuns: 100, examples: [[new Uint8Array(96)], [new Uint8Array(96).fill(255)]] },
    )
  })
})
