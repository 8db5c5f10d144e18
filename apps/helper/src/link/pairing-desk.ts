import { acceptPairing, isMeantFor, writeGreeting } from '@farnod/shared/crypto'
import type { Greeting, GreetingKind, Identity, PhoneKeys } from '@farnod/shared/crypto'
import { encodeEnvelope, MAX_PHONE_NAME_LENGTH, type VerdictEnvelope } from '@farnod/shared/link'
import type { Hello, PhoneRef } from '@farnod/shared/schema'
import { reveal, shorten } from '@farnod/shared/text'
import { log } from '../log'
import { Problem } from '../problem'
import type { Phones } from '../storage/phones'
import type { Peer } from './server'

const CODE_LIFE_MS = 10 * 60_000
const MAX_TRIES = 5

export type PairingOutcome =
  | { result: 'paired'; phone: PhoneRef }
  | { result: 'expired' | 'exhausted' | 'replaced' | 'cancelled' }

const REFUSAL_AFTER: Record<PairingOutcome['result'], GreetingKind> = {
  paired: 'code_used',
  expired: 'code_expired',
  exhausted: 'code_exhausted',
  replaced: 'no_code',
  cancelled: 'no_code',
}

type Offer = {
  code: string
  expiresAt: number
  triesStarted: number
  triesEnded: number
  end(outcome: PairingOutcome): void
}

type Options = {
  identity: Identity
  phones: Phones
  now: () => number
  hello: (phone: PhoneRef) => Hello
}

/** Holds the one open code, and pairs the phone that proves to know it. */
export function createPairingDesk({ identity, phones, now, hello }: Options) {
  let current: Offer | null = null
  let refusal: GreetingKind = 'no_code'

  function open(code: string) {
    current?.end({ result: 'replaced' })
    let report: (outcome: PairingOutcome) => void
    const outcome = new Promise<PairingOutcome>((resolve) => (report = resolve))
    const timer = setTimeout(() => offer.end({ result: 'expired' }), CODE_LIFE_MS)
    const offer: Offer = {
      code,
      expiresAt: now() + CODE_LIFE_MS,
      triesStarted: 0,
      triesEnded: 0,
      end(ending) {
        if (current !== offer) return
        current = null
        refusal = REFUSAL_AFTER[ending.result]
        clearTimeout(timer)
        report(ending)
      },
    }
    current = offer
    return { expiresAt: offer.expiresAt, outcome, cancel: () => offer.end({ result: 'cancelled' }) }
  }

  /** Asks the clock, since timers stand still while the computer sleeps. */
  function liveOffer(): Offer | null {
    if (current && now() >= current.expiresAt) current.end({ result: 'expired' })
    return current
  }

  function enrol(offer: Offer, claims: PhoneKeys & { name: string }): VerdictEnvelope {
    if (liveOffer() !== offer) {
      const message =
        'That code is no longer valid. Run `farnod pair` on the computer for a new one.'
      return { error: 'closed', message }
    }
    const name = shorten(reveal(claims.name), MAX_PHONE_NAME_LENGTH) || 'Phone'
    try {
      const phone = { id: phones.add({ ...claims, name }).id, name }
      log(`Phone ${phone.id} paired`)
      offer.end({ result: 'paired', phone })
      return { hello: hello(phone) }
    } catch (error) {
      if (!(error instanceof Problem)) throw error
      return {
        error: 'failed',
        message: `The computer couldn't save the pairing. ${error.message}`,
      }
    }
  }

  function take(peer: Peer, request: Greeting): void {
    const offer = liveOffer()
    if (!isMeantFor(identity, request)) return peer.end(writeGreeting('other_helper'))
    if (!offer) return peer.end(writeGreeting(refusal))
    if (offer.triesStarted === MAX_TRIES) return peer.end(writeGreeting('code_exhausted'))

    offer.triesStarted++
    peer.onClose(() => {
      if (++offer.triesEnded === MAX_TRIES) offer.end({ result: 'exhausted' })
    })
    const { replies, sealer, finish } = acceptPairing(identity, offer.code, request)
    for (const reply of replies) peer.send(reply)
    peer.read((proof) => peer.end(sealer.seal(encodeEnvelope(enrol(offer, finish(proof))))))
  }

  return { open, take, close: () => current?.end({ result: 'cancelled' }) }
}
