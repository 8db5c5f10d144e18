import { join } from 'node:path'
import { fingerprintOf, keySchema, type PhoneKeys } from '@farnod/shared/crypto'
import { phoneRefSchema, timeSchema } from '@farnod/shared/schema'
import * as z from 'zod/mini'
import { logFault } from '../log'
import { readJsonFile, writeJsonFile } from './json-file'

/** A phone that never connects has most likely lost the pairing's last frame, and its key with it. */
const FIRST_CONNECTION_WITHIN_MS = 24 * 60 * 60_000
const LAST_SEEN_PRECISION_MS = 60_000

const phoneSchema = z.extend(phoneRefSchema, {
  publicKey: keySchema,
  badgeKey: keySchema,
  pairedAt: timeSchema,
  /** Null until it first connects. */
  lastSeenAt: z.nullable(timeSchema),
})
const fileSchema = z.object({ version: z.literal(1), phones: z.array(phoneSchema) })

type StoredPhone = z.infer<typeof phoneSchema>
export type Phone = Omit<StoredPhone, keyof PhoneKeys>

/** `add` and `remove` throw a `Problem`, and change nothing, when the file can't be written. */
export type Phones = {
  list(): Phone[]
  find(matches: (keys: PhoneKeys) => boolean): StoredPhone | undefined
  add(phone: PhoneKeys & { name: string }): Phone
  remove(id: string): void
  markSeen(id: string): void
}

export function openPhones(stateFolder: string, now: () => number = Date.now): Phones {
  const path = join(stateFolder, 'phones.json')
  let phones = readJsonFile(path, fileSchema)?.phones ?? []
  let saved = phones

  const current = () =>
    phones.filter(
      ({ lastSeenAt, pairedAt }) =>
        lastSeenAt !== null || now() - pairedAt < FIRST_CONNECTION_WITHIN_MS,
    )

  function save(changed: StoredPhone[]): void {
    writeJsonFile(path, { version: 1, phones: changed })
    phones = saved = changed
  }

  return {
    list: () => current().map(({ publicKey, badgeKey, ...phone }) => phone),
    find: (matches) => current().find(matches),
    add({ name, ...keys }) {
      const id = fingerprintOf(keys.publicKey).slice(0, 16)
      const phone = { id, name, pairedAt: now(), lastSeenAt: null }
      save([...current().filter((other) => other.id !== id), { ...phone, ...keys }])
      return phone
    },
    remove: (id) => save(current().filter((phone) => phone.id !== id)),
    markSeen(id) {
      const lastSeenAt = now()
      phones = phones.map((phone) => (phone.id === id ? { ...phone, lastSeenAt } : phone))
      const lastSaved = saved.find((phone) => phone.id === id)
      if (!lastSaved || lastSeenAt - (lastSaved.lastSeenAt ?? -Infinity) < LAST_SEEN_PRECISION_MS)
        return
      try {
        save(phones)
      } catch (error) {
        // A full disk must not keep a paired phone out.
        logFault('noting when a phone was last seen', error)
      }
    },
  }
}
