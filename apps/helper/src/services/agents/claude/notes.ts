import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import * as z from 'zod/mini'
import { logFault } from '../../../log'
import { writeWholeFile } from '../../../storage/whole-file'
import type { Pane } from '../../tmux/pane'
import { listFolder, parseJson, readSmallFile, statOf } from './files'
import type { Places } from './places'
import { isRunning } from './process'
import type { Status } from './status'

// A session's first hook can run a little before the start that its status file names.
const START_SLACK_MS = 10_000

const announcementPath = (places: Places, pid: number) => join(places.notes, `${pid}.pane`)

/** The plugin announces itself on loading, and again as each hook begins. */
export const announcedAt = (places: Places, pid: number) =>
  statOf(announcementPath(places, pid))?.mtimeMs ?? 0

/** What the plugin wrote on loading. Null means that this session doesn't have the plugin. */
export function readAnnouncement(places: Places, status: Status): { pane: Pane | null } | null {
  if (announcedAt(places, status.pid) < status.startedAt - START_SLACK_MS) return null
  const lines = readSmallFile(announcementPath(places, status.pid))?.match(/^1\n(.*)\n([^]*)\n$/)
  if (!lines) return null
  const [, id = '', tmux = ''] = lines
  const socket = tmux.match(/^(\/[^]*),\d+,-?\d+$/)?.[1]
  return { pane: socket && /^%\d+$/.test(id) ? { socket, id } : null }
}

const handOverSchema = z.object({ version: z.literal(1), messageId: z.string(), at: z.number() })

/** The last message that went to the plugin, so that a restarted helper doesn't send it again. */
export type HandOver = Omit<z.infer<typeof handOverSchema>, 'version'>

export function handOverNote(places: Places, pid: number) {
  const path = join(places.notes, `${pid}.sent`)
  return {
    read: (): HandOver | null => parseJson(handOverSchema, readSmallFile(path)),
    write: (handOver: HandOver) =>
      writeWholeFile(path, JSON.stringify({ version: 1, ...handOver })),
  }
}

export function sweepNotes(places: Places): void {
  for (const name of listFolder(places.notes)) {
    const pid = Number.parseInt(name)
    if (!(pid > 0) || isRunning({ pid, procStart: '', startedAt: 0 })) continue
    rm(join(places.notes, name), { force: true }).catch((error) => logFault('tidying up', error))
  }
}
