import type { NetworkInterfaceInfo } from 'node:os'

type Interfaces = Record<string, Pick<NetworkInterfaceInfo, 'address' | 'internal'>[] | undefined>

const BRIDGE_NAME =
  /^(docker|br-|veth|virbr|vmnet|vboxnet|vnic|bridge1|cni|flannel|podman|lx[cd]|incus)/
const TUNNEL_NAME = /^(tailscale|u?tun|tap|wg|wt|zt|feth|nebula|ppp|ipsec)/
const LINK_LOCAL = /^(169\.254\.|fe[89ab][0-9a-f]:)/i

// Bridges come last: a phone reaches them only when the computer shares its connection.
const KINDS = ['lan', 'vpn', 'ipv6', 'name', 'bridge'] as const
type Kind = (typeof KINDS)[number]
/** Keeps the QR code small enough for a terminal. */
const MAX_OF_KIND: Record<Kind, number> = { lan: 3, vpn: 3, ipv6: 2, name: 1, bridge: 1 }

function kindOf(interfaceName: string, host: string): Kind {
  if (BRIDGE_NAME.test(interfaceName)) return 'bridge'
  if (host.includes(':')) return 'ipv6'
  return TUNNEL_NAME.test(interfaceName) ? 'vpn' : 'lan'
}

/** The hosts that reach a server bound to `boundTo`, the most useful to a phone first. */
export function reachableHosts(
  boundTo: string,
  interfaces: Interfaces,
  hostName: string,
): string[] {
  if (boundTo !== '::' && boundTo !== '0.0.0.0') return [boundTo]

  const found = Object.entries(interfaces).flatMap(([name, entries = []]) => {
    const hosts = entries
      .filter(({ address, internal }) => !internal && !LINK_LOCAL.test(address))
      .map(({ address }) => address)
    // An interface's further IPv6 addresses are mostly temporary ones on the same network.
    const ipv6 = boundTo === '::' ? hosts.find((host) => host.includes(':')) : undefined
    return hosts
      .filter((host) => host === ipv6 || !host.includes(':'))
      .map((host) => ({ host, kind: kindOf(name, host) }))
  })
  if (found.length === 0) return ['127.0.0.1']

  const name = hostName.toLowerCase()
  if (!name.startsWith('localhost')) {
    found.push({ host: name.includes('.') ? name : `${name}.local`, kind: 'name' })
  }
  return KINDS.flatMap((kind) =>
    found.filter((entry) => entry.kind === kind).slice(0, MAX_OF_KIND[kind]),
  ).map(({ host }) => host)
}
