import type { Address } from '@farnod/shared/schema'
import { LinkFault, type LinkFaultCode } from './daemon-link'
import { faults } from './faults'
import type { Wire } from './wire'

/** The helper itself said so, and would say the same at its other addresses. */
const FINAL_FAULTS: LinkFaultCode[] = ['unpaired', 'wrong_code', 'no_code']

/** How long each address has to itself before the next one is dialled too. */
const HEAD_START_MS = 100

type Handshake<Proof, Result> = {
  /** How long an open socket waits for each greeting that is ahead of it. */
  patienceMs: number
  /** Makes sure that the right helper answers. It may run at several addresses at once. */
  greet(wire: Wire): Promise<Proof>
  /** Runs once, where `greet` succeeded first. */
  finish(wire: Wire, proof: Proof): Promise<Result>
}

/** Runs a handshake at the first address where the helper answers, and closes all other sockets. */
export function raceAddresses<Proof, Result>(
  dial: (address: Address) => Wire,
  addresses: Address[],
  handshake: Handshake<Proof, Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const wires: Wire[] = []
    const failures = new Map<number, LinkFault>()
    const greeting = new Set<number>()
    let started = 0
    let isRacing = true
    let timer: ReturnType<typeof setTimeout> | undefined

    function endRace(winner?: Wire): void {
      isRacing = false
      clearTimeout(timer)
      for (const wire of wires) if (wire !== winner) wire.close()
    }

    function fail(fault: LinkFault): void {
      signal.removeEventListener('abort', giveUp)
      endRace()
      reject(fault)
    }

    function giveUp(): void {
      const inOrder = addresses.flatMap((_, index) => failures.get(index) ?? [])
      const telling = inOrder.find(({ code }) => code !== 'unreachable')
      fail(telling ?? inOrder[0] ?? faults.unreachable(addresses[0]))
    }

    async function run(address: Address, index: number): Promise<void> {
      let hasWon = false
      try {
        const wire = dial(address)
        wires.push(wire)
        await wire.opened()
        const wait = greeting.size * handshake.patienceMs
        greeting.add(index)
        if (wait > 0) await new Promise<void>((resume) => setTimeout(resume, wait))
        if (!isRacing) return
        const proof = await handshake.greet(wire)
        if (!isRacing) return
        hasWon = true
        endRace(wire)
        resolve(await handshake.finish(wire, proof))
        signal.removeEventListener('abort', giveUp)
      } catch (error) {
        if (!isRacing && !hasWon) return
        const fault = error instanceof LinkFault ? error : faults.unreachable(address)
        if (hasWon || FINAL_FAULTS.includes(fault.code)) return fail(fault)
        greeting.delete(index)
        failures.set(index, fault)
        if (failures.size === addresses.length) giveUp()
        else startNext()
      }
    }

    function startNext(): void {
      clearTimeout(timer)
      const address = addresses[started]
      if (!address) return
      timer = setTimeout(startNext, HEAD_START_MS)
      void run(address, started++)
    }

    if (signal.aborted || addresses.length === 0) return giveUp()
    signal.addEventListener('abort', giveUp)
    startNext()
  })
}
