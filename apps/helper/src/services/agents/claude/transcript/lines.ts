import type { FileHandle } from 'node:fs/promises'
import { clipStrings } from './clip-strings'

const NEWLINE = 0x0a
const CHUNK_BYTES = 64 * 1024
const SCAN_BYTES = 256 * 1024
const LIMITS = { stringBytes: 1024 * 1024, totalBytes: 5 * 1024 * 1024 }

/** `end` lies after the newline. The text is null when it is too large even with strings clipped. */
export type Line = { start: number; end: number; text: string | null }

async function readRange(
  file: FileHandle,
  start: number,
  end: number,
  buffer = Buffer.allocUnsafe(end - start),
): Promise<Buffer> {
  const { bytesRead } = await file.read(buffer, 0, Math.min(end - start, buffer.length), start)
  return buffer.subarray(0, bytesRead)
}

async function* scan(file: FileHandle, start: number, end: number): AsyncGenerator<Buffer> {
  const buffer = Buffer.allocUnsafe(SCAN_BYTES)
  for (let at = start; at < end; at += SCAN_BYTES) yield await readRange(file, at, end, buffer)
}

async function readLongLine(file: FileHandle, start: number, end: number): Promise<Line> {
  const text =
    end - start > LIMITS.stringBytes
      ? await clipStrings(scan(file, start, end), LIMITS)
      : (await readRange(file, start, end)).toString()
  return { start, end, text }
}

function wholeLines(chunk: Buffer, position: number, from: number): Line[] {
  const lines: Line[] = []
  for (let end; (end = chunk.indexOf(NEWLINE, from) + 1) > 0; from = end) {
    const text = chunk.toString('utf8', from, end)
    lines.push({ start: position + from, end: position + end, text })
  }
  return lines
}

/** Where the line that reaches up to `position` starts. */
export async function findLineStart(file: FileHandle, position: number): Promise<number> {
  const buffer = Buffer.allocUnsafe(Math.min(SCAN_BYTES, position))
  // Most often the very last byte is the newline.
  for (let end = position, step = 1; end > 0; end -= step, step = SCAN_BYTES) {
    const start = Math.max(end - step, 0)
    const newline = (await readRange(file, start, end, buffer)).lastIndexOf(NEWLINE)
    if (newline >= 0) return start + newline + 1
  }
  return 0
}

/** One or more lines that end at `end`, oldest first. */
export async function readLinesBefore(file: FileHandle, end: number): Promise<Line[]> {
  const position = Math.max(end - CHUNK_BYTES, 0)
  const chunk = await readRange(file, position, end)
  const lines = wholeLines(chunk, position, position === 0 ? 0 : chunk.indexOf(NEWLINE) + 1)
  if (lines.length > 0) return lines
  return [await readLongLine(file, await findLineStart(file, end - 1), end)]
}

/** Some lines from `start` on. None when the next one isn't whole before `limit`. */
export async function readLinesFrom(file: FileHandle, start: number, limit: number) {
  const first = await readRange(file, start, Math.min(start + CHUNK_BYTES, limit))
  const lines = wholeLines(first, start, 0)
  if (lines.length > 0) return lines

  let position = start + first.length
  for await (const chunk of scan(file, position, limit)) {
    const newline = chunk.indexOf(NEWLINE)
    if (newline >= 0) return [await readLongLine(file, start, position + newline + 1)]
    position += chunk.length
  }
  return []
}
