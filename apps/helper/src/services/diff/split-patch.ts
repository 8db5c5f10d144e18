import { setImmediate as nextTurn } from 'node:timers/promises'
import { Refusal } from '@farnod/shared/schema'
import type { GitOutput } from './git'

export const BYTE = { lineFeed: 0x0a, plus: 0x2b, minus: 0x2d, colon: 0x3a, at: 0x40, d: 0x64 }
const LINES_A_TURN = 20_000

/** A line of `git diff --raw`. */
type Entry = { status: string; oldMode: string; newMode: string; oldPath: string; path: string }
type Section = { body: Buffer; added: number; removed: number; binary: boolean }

/** `section` is null for a file that lay beyond the point where git was stopped. */
export type PatchFile = Entry & { section: Section | null }

export function lineEnd(bytes: Buffer, start: number): number {
  const end = bytes.indexOf(BYTE.lineFeed, start)
  return end < 0 ? bytes.length : end
}

function readEntries(bytes: Buffer): { entries: Entry[]; patch: Buffer } {
  const entries: Entry[] = []
  let position = 0
  const field = () => {
    const start = position
    position = bytes.indexOf(0, start) + 1 || bytes.length
    return bytes.toString('utf8', start, position - 1)
  }
  while (bytes[position] === BYTE.colon) {
    const [oldMode = '', newMode = '', , , score = ''] = field().slice(1).split(' ')
    const status = score.charAt(0)
    const oldPath = field()
    entries.push({ status, oldMode, newMode, oldPath, path: status === 'R' ? field() : oldPath })
  }
  return { entries, patch: bytes.subarray(position + 1) }
}

async function readSections(patch: Buffer): Promise<Section[]> {
  const sections: Section[] = []
  let position = 0
  let linesRead = 0
  const startsWith = (text: string) =>
    patch.toString('latin1', position, position + text.length) === text
  while (position < patch.length) {
    let binary = false
    do {
      binary ||= startsWith('Binary files ')
      position = lineEnd(patch, position) + 1
    } while (position < patch.length && patch[position] !== BYTE.at && !startsWith('diff '))

    const bodyStart = position
    let added = 0
    let removed = 0
    while (position < patch.length && patch[position] !== BYTE.d) {
      if (patch[position] === BYTE.plus) added += 1
      if (patch[position] === BYTE.minus) removed += 1
      position = lineEnd(patch, position) + 1
      if (++linesRead % LINES_A_TURN === 0) await nextTurn()
    }
    sections.push({ body: patch.subarray(bodyStart, position), added, removed, binary })
  }
  return sections
}

function joinSections(removal?: Section, addition?: Section): Section | undefined {
  if (!removal || !addition) return undefined
  return {
    body: Buffer.concat([removal.body, addition.body]),
    added: addition.added,
    removed: removal.removed,
    binary: removal.binary || addition.binary,
  }
}

/** Splits `git diff --raw -z --patch` by file. Paths come from the raw part, which quotes none. */
export async function splitPatch({ bytes, cut }: GitOutput): Promise<PatchFile[]> {
  const { entries, patch } = readEntries(bytes)
  const sections = await readSections(patch)
  if (cut) sections.pop()
  let taken = 0
  const take = () => sections[taken++]
  const files = entries.map((entry) => ({
    ...entry,
    // A change of type, as from a file to a link, is a removal and an addition.
    section: (entry.status === 'T' ? joinSections(take(), take()) : take()) ?? null,
  }))
  if (!cut && taken !== sections.length) {
    throw new Refusal('failed', 'The files changed while git was reading them. Try again.')
  }
  return files
}
