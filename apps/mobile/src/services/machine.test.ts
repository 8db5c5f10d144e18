import { addressesOf, factsOf, pairedMachine } from './machine'

const contactAt = (host) => ({
  address: { host, port: 1 },
  hello: { addresses: [{ host, port: 1 }] },
})

function hostsAfterVisits([first, ...later]) {
  let machine = pairedMachine(contactAt(first), undefined, 0)
  for (const host of later) machine = { ...machine, ...factsOf(contactAt(host), machine) }
  return addressesOf(machine).map(({ host }) => host)
}

test('a stored machine is still looked for on the networks where it has been', () => {
  expect(hostsAfterVisits(['home', 'office', 'cafe', 'home'])).toEqual(['home', 'cafe', 'office'])
})

test("it keeps the user's address and the newest sixteen", () => {
  const visits = Array.from({ length: 40 }, (_, number) => `network-${number}`)
  expect(hostsAfterVisits(visits).sort()).toEqual(['network-0', ...visits.slice(-16)])
})
