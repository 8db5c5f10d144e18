import {
  createIdentity,
  createSealer,
  fingerprintOf,
  readGreeting,
  startConnecting,
  startPairing,
  type Greeting,
} from '@farnod/shared/crypto'
import { decodeEnvelope, MAX_PHONE_NAME_LENGTH, verdictEnvelopeSchema } from '@farnod/shared/link'
import type { Address } from '@farnod/shared/schema'
import { shorten } from '@farnod/shared/text'
import { raceAddresses } from './address-race'
import type { Credentials, LinkOpener, PairingRequest } from './daemon-link'
import { faults } from './faults'
import { openSealedLink } from './sealed-link'
import { openWire, type WebSocketConstructor, type Wire } from './wire'

// Each greeting uses one of the code's five tries, and many addresses can open at the same moment.
const PAIRING_PATIENCE_MS = 2_000

async function exchangeGreetings(wire: Wire, request: Uint8Array): Promise<Greeting> {
  wire.send(request)
  const reply = readGreeting(await wire.next())
  if (!reply) throw faults.notAHelper(wire.address)
  if (reply.kind === 'incompatible') throw faults.incompatible(reply.version)
  return reply
}

async function greetAsPaired(wire: Wire, { secretKey, helperKey }: Credentials) {
  const { request, finish } = startConnecting(secretKey, helperKey)
  const outcome = finish(await exchangeGreetings(wire, request))
  if (outcome === 'unpaired') throw faults.unpaired()
  if (outcome === 'wrong_key') throw faults.wrongKey(wire.address)
  return createSealer(outcome)
}

async function greetWithCode(wire: Wire, { code, fingerprint }: PairingRequest) {
  const { request, finish } = startPairing(code, fingerprint)
  const reply = await exchangeGreetings(wire, request)
  switch (reply.kind) {
    case 'pair_share':
      break
    case 'other_helper':
      throw faults.wrongFingerprint(wire.address)
    case 'no_code':
    case 'code_expired':
    case 'code_used':
    case 'code_exhausted':
      throw faults.noCode(reply.kind)
    default:
      throw faults.notAHelper(wire.address)
  }

  const exchange = finish(reply, await wire.next())
  if (!exchange) throw faults.wrongCode()
  if (fingerprint !== null && fingerprint !== fingerprintOf(exchange.helperKey)) {
    throw faults.wrongFingerprint(wire.address)
  }
  return exchange
}

async function introducePhone(
  wire: Wire,
  { helperKey, introduce, sealer }: Awaited<ReturnType<typeof greetWithCode>>,
  name: string,
) {
  const phone = createIdentity()
  wire.send(introduce(phone, shorten(name, MAX_PHONE_NAME_LENGTH)))
  const verdict = decodeEnvelope(verdictEnvelopeSchema, sealer.open(await wire.next()))
  wire.close()
  if (!verdict) throw faults.unreadable('incompatible')
  if ('error' in verdict) throw faults.notSaved(verdict.message)
  return {
    fingerprint: fingerprintOf(helperKey),
    helperKey,
    secretKey: phone.secretKey,
    address: wire.address,
    hello: verdict.hello,
  }
}

export function createLinkOpener(WebSocketClass: WebSocketConstructor): LinkOpener {
  const dial = (address: Address) => openWire(WebSocketClass, address)
  return {
    pair: (request, signal) =>
      raceAddresses(
        dial,
        request.addresses,
        {
          patienceMs: PAIRING_PATIENCE_MS,
          greet: (wire) => greetWithCode(wire, request),
          finish: (wire, exchange) => introducePhone(wire, exchange, request.phoneName),
        },
        signal,
      ),
    open: (addresses, credentials, signal) =>
      raceAddresses(
        dial,
        addresses,
        {
          patienceMs: 0,
          greet: (wire) => greetAsPaired(wire, credentials),
          finish: openSealedLink,
        },
        signal,
      ),
  }
}
