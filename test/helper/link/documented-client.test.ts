// A second client, which follows docs/protocol.md and shares no code with the app. It pins the bytes.
import * as crypto from 'node:crypto'
import { ristretto255, ristretto255_hasher } from '@noble/curves/ed25519.js'
import { expect, test } from 'vitest'
import { CODE, startLocalLink, takeOverTimers } from './local-link'
import { openRawSocket } from './sockets'

const join = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)))
const leb128 = (length) => (length < 128 ? [length] : [(length % 128) + 128, length >> 7])
const lv = (...parts) => join(...parts.flatMap((part) => [leb128(join(part).length), part]))
const hash = (name, bytes) => crypto.createHash(name).update(bytes).digest()
const rawKey = ({ publicKey }) => publicKey.export({ format: 'der', type: 'spki' }).subarray(-32)
const importKey = (crv, bytes) =>
  crypto.createPublicKey({
    format: 'jwk',
    key: { kty: 'OKP', crv, x: bytes.toString('base64url') },
  })

function seal(socket, secret, request, reply) {
  const salt = hash('sha256', lv(request, reply))
  const keys = Buffer.from(crypto.hkdfSync('sha256', secret, salt, 'farnod keys', 64))
  const settings = (key, count) => [
    'chacha20-poly1305',
    key,
    join([0, 0, 0, 0, count], Buffer.alloc(7)),
    { authTagLength: 16 },
  ]
  let [sent, received] = [0, 0]
  return {
    send(...parts) {
      const cipher = crypto.createCipheriv(...settings(keys.subarray(0, 32), sent++))
      socket.send(join(cipher.update(join(...parts)), cipher.final(), cipher.getAuthTag()))
    },
    async next() {
      const frame = await socket.next()
      const cipher = crypto.createDecipheriv(...settings(keys.subarray(32), received++))
      cipher.setAuthTag(frame.subarray(-16))
      return join(cipher.update(frame.subarray(0, -16)), cipher.final())
    },
  }
}

async function greet(port, request, replyKind) {
  const socket = await openRawSocket(port)
  socket.send(request)
  const reply = await socket.next()
  expect([reply[0], reply[1]]).toEqual([1, replyKind])
  return { socket, reply }
}

const phone = crypto.generateKeyPairSync('ed25519')
const badgeKey = crypto.randomBytes(32)
const sign = (...parts) => crypto.sign(null, lv(...parts), phone.privateKey)
const verify = (key, signature, ...parts) =>
  crypto.verify(null, lv(...parts), importKey('Ed25519', key), signature)

async function pair(port) {
  const sid = crypto.randomBytes(16)
  const scalar = BigInt(`0x${crypto.randomBytes(31).toString('hex')}`)
  const seed = hash(
    'sha512',
    lv('CPaceRistretto255', CODE, Buffer.alloc(102), 'farnod pairing', sid),
  )
  const ya = ristretto255_hasher.deriveToCurve(seed).multiply(scalar).toBytes()
  const request = join([1, 4], sid, ya, Buffer.alloc(32))
  const { socket, reply } = await greet(port, request, 5)

  const yb = reply.subarray(2)
  const k = ristretto255.Point.fromBytes(yb).multiply(scalar).toBytes()
  const isk = hash('sha512', lv('CPaceRistretto255_ISK', sid, k, ya, 'phone', yb, 'helper'))
  const sealed = seal(socket, isk, request, reply)
  const proof = await sealed.next()
  const helperKey = proof.subarray(64)
  expect(
    verify(helperKey, proof.subarray(0, 64), 'farnod pair helper', request, reply, helperKey),
  ).toBe(true)

  const claims = join(rawKey(phone), badgeKey, 'Second client')
  sealed.send(sign('farnod pair phone', request, reply, claims), claims)
  expect(JSON.parse(await sealed.next())).toHaveProperty('hello.name', 'Studio')
  return helperKey
}

test('a client written from the protocol page pairs, connects and calls', async () => {
  takeOverTimers()
  const helper = await startLocalLink()
  helper.openPairing()
  const helperKey = await pair(helper.port)

  const fresh = crypto.generateKeyPairSync('x25519')
  const share = rawKey(fresh)
  const badge = crypto.createHmac('sha256', badgeKey).update(share).digest()
  const request = join(
    [1, 1],
    badge,
    share,
    sign('farnod connect', [1], hash('sha256', helperKey), badge, share),
  )
  const { socket, reply } = await greet(helper.port, request, 2)
  const helperShare = reply.subarray(2, 34)
  expect(verify(helperKey, reply.subarray(34), 'farnod accept', request, helperShare)).toBe(true)

  const secret = crypto.diffieHellman({ ...fresh, publicKey: importKey('X25519', helperShare) })
  const sealed = seal(socket, secret, request, reply)
  const snapshot = await sealed.next()
  expect(JSON.parse(snapshot.subarray(1)).fleet).toEqual({ sessions: [], approvals: [] })
  sealed.send([0, snapshot.length % 256, snapshot.length >> 8, 0, 0])

  const call = JSON.stringify({ id: 0, call: 'turn.stop', params: { sessionId: 's' }, beat: 0 })
  sealed.send([0x82], call.slice(0, 1).padEnd(16_383))
  sealed.send([2], call.slice(1))
  expect(await sealed.next()).toEqual(join([0, 0, 0x40, 0, 0]))
  expect(await sealed.next()).toEqual(join([2], '{"id":0,"result":{}}'))
  expect(helper.stopped).toEqual(['s'])
})
