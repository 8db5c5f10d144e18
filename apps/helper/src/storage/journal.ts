import { readdirSync, rm } from 'node:fs'
import { join } from 'node:path'
import { compiled } from '@farnod/shared/schema'
import * as z from 'zod/mini'
import { digest } from '../digest'
import { log, logFault } from '../log'
import { Problem } from '../problem'
import { readJsonFile, writeJsonFile } from './json-file'
import { ensurePrivateFolder } from './private-folder'

const FORMAT_VERSION = 1
export const MAX_SETTLED_ENTRIES = 500

/** The newest entries of one kind. Each has a file, so a write is small and damage stays local. */
export class Journal<Entry extends { id: string }> {
  private readonly entries = new Map<string, Entry>()
  private readonly settledIds = new Set<string>()
  private readonly unreadable: string[] = []
  private writeProblem: string | null = null
  private sequence = 0

  constructor(
    private readonly folder: string,
    entrySchema: z.ZodMiniType<Entry>,
    private readonly isSettled: (entry: Entry) => boolean,
  ) {
    ensurePrivateFolder(folder)
    const fileSchema = compiled(
      z.object({
        version: z.literal(FORMAT_VERSION),
        sequence: z.number(),
        entry: entrySchema,
      }),
    )
    const files = readdirSync(folder)
      .filter((name) => name.endsWith('.json'))
      .flatMap((name) => {
        try {
          return readJsonFile(join(folder, name), fileSchema) ?? []
        } catch (error) {
          this.unreadable.push(report(error))
          return []
        }
      })
    for (const { sequence, entry } of files.sort((a, b) => a.sequence - b.sequence)) {
      this.sequence = sequence
      this.keep(entry)
    }
  }

  get(id: string): Entry | undefined {
    return this.entries.get(id)
  }

  list(): Entry[] {
    return [...this.entries.values()]
  }

  /** On a full disk the entry lives in memory alone: answering matters more than remembering. */
  save(entry: Entry): void {
    this.keep(entry)
    const file = { version: FORMAT_VERSION, sequence: ++this.sequence, entry }
    try {
      writeJsonFile(this.pathOf(entry.id), file, { fsync: false })
      this.writeProblem = null
    } catch (error) {
      this.writeProblem ??= report(error)
    }
  }

  problems(): string[] {
    return this.writeProblem ? [...this.unreadable, this.writeProblem] : this.unreadable
  }

  private keep(entry: Entry): void {
    this.entries.delete(entry.id)
    this.entries.set(entry.id, entry)
    this.settledIds.delete(entry.id)
    if (this.isSettled(entry)) this.settledIds.add(entry.id)
    for (const oldest of this.settledIds) {
      if (this.settledIds.size <= MAX_SETTLED_ENTRIES) break
      this.settledIds.delete(oldest)
      this.entries.delete(oldest)
      rm(this.pathOf(oldest), { force: true }, (error) => {
        if (error) logFault('trimming the journal', error)
      })
    }
  }

  private pathOf(id: string): string {
    return join(this.folder, `${digest(id)}.json`)
  }
}

function report(error: unknown): string {
  if (!(error instanceof Problem)) throw error
  log(error.message)
  return error.message
}
