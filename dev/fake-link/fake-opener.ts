import { formatAddress, type Address } from '@farnod/shared/schema'
import type { LinkOpener } from '../../apps/mobile/src/services/link/daemon-link'
import { faults } from '../../apps/mobile/src/services/link/faults'
import type { FakeComputer } from './fake-computer'

export function createFakeOpener(computers: FakeComputer[]): LinkOpener {
  function reach(addresses: Address[]): FakeComputer {
    const tried = addresses.map(formatAddress)
    const computer = computers.find(({ address }) => tried.includes(formatAddress(address)))
    if (!computer) throw faults.unreachable(addresses[0])
    if (computer.fault) throw computer.fault
    return computer
  }

  return {
    async pair({ addresses, code, fingerprint }) {
      const computer = reach(addresses)
      const { id, address } = computer
      if (fingerprint !== null && fingerprint !== id) throw faults.wrongFingerprint(address)
      if (code !== computer.code) throw faults.wrongCode()
      return {
        fingerprint: id,
        helperKey: id,
        secretKey: 'secret',
        address,
        hello: computer.hello(),
      }
    },
    async open(addresses, { fingerprint }) {
      const computer = reach(addresses)
      if (computer.id !== fingerprint) throw faults.wrongKey(computer.address)
      return computer.connect()
    },
  }
}
