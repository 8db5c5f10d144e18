import { formatDuration } from '@farnod/shared/text'
import { Command } from 'commander'
import { readStatus } from '../control/client'
import { readSettings } from '../settings'
import { openPhones } from '../storage/phones'
import type { Surroundings } from '../surroundings'
import { asText, columns, say } from './output'

export const shortId = (phoneId: string) => phoneId.slice(0, 8)

export function phonesCommand({ now }: Surroundings): Command {
  return new Command('phones').description('list the paired phones').action(async () => {
    const settings = readSettings()
    const phones = openPhones(settings.stateFolder, now).list()
    if (phones.length === 0) return say('No phone is paired. Pair one with `farnod pair`.')

    const status = await readStatus(settings)
    const isConnected = (id: string) => status?.phones.find((phone) => phone.id === id)?.connected
    const ago = (time: number | null) => (time ? `${formatDuration(now() - time)} ago` : 'never')
    const rows = phones.map(({ id, name, pairedAt, lastSeenAt }) => [
      shortId(id),
      asText(name),
      ago(pairedAt),
      isConnected(id) ? 'connected now' : ago(lastSeenAt),
    ])
    say(...columns([['ID', 'NAME', 'PAIRED', 'LAST SEEN'], ...rows]))
  })
}
