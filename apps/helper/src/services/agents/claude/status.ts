import { join } from 'node:path'
import * as z from 'zod/mini'
import { parseJson, readSmallFile } from './files'
import type { Places } from './places'

const statusSchema = z.object({
  pid: z.int().check(z.positive()),
  sessionId: z.string().check(z.regex(/^[\w-]{1,100}$/)),
  cwd: z.string(),
  startedAt: z.number(),
  procStart: z.catch(z.string(), ''),
  version: z.catch(z.string(), 'of unknown version'),
  kind: z.catch(z.string(), 'interactive'),
  entrypoint: z.catch(z.string(), 'cli'),
  name: z.catch(z.string(), ''),
  nameSource: z.catch(z.string(), 'derived'),
  status: z.catch(z.enum(['idle', 'busy', 'waiting']), 'idle'),
  waitingFor: z.catch(z.string(), ''),
  statusUpdatedAt: z.catch(z.number(), 0),
})

/** What a running Claude Code says of itself, with or without the plugin. */
export type Status = z.infer<typeof statusSchema>

export const statusPath = (places: Places, pid: number) => join(places.statusFiles, `${pid}.json`)

/** Null for a file that is missing or half written. */
export function readStatus(places: Places, pid: number): Status | null {
  return parseJson(statusSchema, readSmallFile(statusPath(places, pid)))
}

/** Unlike `claude -p`, the SDK and background sessions. */
export const isInTerminal = ({ kind, entrypoint }: Status) =>
  kind === 'interactive' && entrypoint === 'cli'

/** A menu or notice, which belongs to no tool call. */
export const showsMenu = ({ status, waitingFor }: Status) =>
  status === 'waiting' && waitingFor === 'dialog open'

export const showsPrompt = (status: Status) => status.status === 'waiting' && !showsMenu(status)
