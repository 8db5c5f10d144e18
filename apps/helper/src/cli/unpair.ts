import type { PhoneRef } from '@farnod/shared/schema'
import { Command } from 'commander'
import { askHelper, readStatus } from '../control/client'
import { doneSchema } from '../control/messages'
import { Problem } from '../problem'
import { readSettings } from '../settings'
import { openPhones } from '../storage/phones'
import type { Surroundings } from '../surroundings'
import { asText, say } from './output'
import { shortId } from './phones'

const MIN_ID_LENGTH = 4

export function unpairCommand({ now }: Surroundings): Command {
  return new Command('unpair')
    .description('revoke a phone, and cut it off at once')
    .argument('<phone...>', 'its id or name, from `farnod phones`')
    .action(async (words: string[]) => {
      const settings = readSettings()
      const stored = () => openPhones(settings.stateFolder, now)
      // A running helper knows whom it lets in, whatever has become of the file.
      const phones = (await readStatus(settings))?.phones ?? stored().list()
      const phone = findPhone(phones, words.join(' '))
      const exchange = await askHelper(settings, { do: 'unpair', phoneId: phone.id })
      if (exchange) await exchange.reply(doneSchema)
      else stored().remove(phone.id)
      say(`${asText(phone.name)} is unpaired, and can no longer reach this computer.`)
    })
}

function findPhone(phones: PhoneRef[], typed: string): PhoneRef {
  // Phones put a curly apostrophe in their names, and keyboards type a straight one.
  const fold = (text: string) => text.trim().replace(/\s+/g, ' ').replaceAll('’', "'").toLowerCase()
  const wanted = fold(typed)
  const byId = phones.filter(({ id }) => wanted.length >= MIN_ID_LENGTH && id.startsWith(wanted))
  const matches = byId.length > 0 ? byId : phones.filter(({ name }) => fold(name) === wanted)

  const [match, ...others] = matches
  if (!match) throw new Problem(`No paired phone is "${asText(typed)}". See \`farnod phones\`.`)
  if (others.length === 0) return match
  const ids = matches.map(({ id }) => shortId(id)).join(', ')
  throw new Problem(`"${asText(typed)}" fits several phones. Give one of these ids: ${ids}.`)
}
