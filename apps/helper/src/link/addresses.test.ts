import { expect, test } from 'vitest'
import { reachableHosts } from './addresses'

const external = (...addresses) => addresses.map((address) => ({ address, internal: false }))
const lo = [{ address: '127.0.0.1', internal: true }]

const linux = {
  lo,
  docker0: external('172.17.0.1'),
  'br-5f2a': external('172.18.0.1'),
  tailscale0: external('100.101.1.2', 'fd7a::2', 'fe80::3'),
  wlp3s0: external('fe80::1', '2001:db8::5', '2001:db8::6', '192.168.1.20'),
}

test('lists the LAN, the VPN, IPv6 and the host name before any bridge', () => {
  expect(reachableHosts('::', linux, 'Studio')).toEqual([
    '192.168.1.20',
    '100.101.1.2',
    'fd7a::2',
    '2001:db8::5',
    'studio.local',
    '172.17.0.1',
  ])
})

test('knows the interfaces of macOS', () => {
  const mac = {
    lo0: lo,
    bridge100: external('192.168.64.1'),
    utun4: external('10.8.0.2'),
    awdl0: external('fe80::9'),
    en5: external('169.254.3.4'),
    en0: external('10.0.0.7'),
  }
  expect(reachableHosts('::', mac, 'Air.local')).toEqual([
    '10.0.0.7',
    '10.8.0.2',
    'air.local',
    '192.168.64.1',
  ])
})

test('lists only what the server is bound to', () => {
  expect(reachableHosts('0.0.0.0', linux, 'localhost')).toEqual([
    '192.168.1.20',
    '100.101.1.2',
    '172.17.0.1',
  ])
  expect(reachableHosts('100.101.1.2', linux, 'studio')).toEqual(['100.101.1.2'])
})

test('has only loopback to offer without a network', () => {
  expect(reachableHosts('::', { lo }, 'studio')).toEqual(['127.0.0.1'])
})
