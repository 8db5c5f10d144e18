import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { listFolder } from '../files'
import type { Places } from '../places'
import type { Status } from '../status'

/** Where the transcript is, or else where it will most likely appear with the first prompt. */
export function locateTranscript(places: Places, { cwd, sessionId }: Status): string {
  const inFolder = (folder: string) => join(places.transcripts, folder, `${sessionId}.jsonl`)
  const expected = inFolder(cwd.replace(/[^a-zA-Z0-9]/g, '-'))
  if (existsSync(expected)) return expected
  // A long path is shortened, and a session can be resumed from another folder.
  return listFolder(places.transcripts).map(inFolder).find(existsSync) ?? expected
}

export function subAgentTranscript(mainTranscript: string, agentId: string): string {
  return join(mainTranscript.replace(/\.jsonl$/, ''), 'subagents', `agent-${agentId}.jsonl`)
}
