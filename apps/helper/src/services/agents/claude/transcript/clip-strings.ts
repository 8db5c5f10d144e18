const QUOTE = 0x22
const BACKSLASH = 0x5c

export const CLIP_MARK = '\n[The rest is only in the transcript on the computer.]'

function oddBackslashesBefore(chunk: Buffer, index: number, oddBeforeChunk: boolean): boolean {
  let count = 0
  while (chunk[index - count - 1] === BACKSLASH) count++
  return (count % 2 === 1) !== (count === index && oddBeforeChunk)
}

function markAsClipped(start: Buffer): Buffer {
  // The cut may have fallen inside an escape, which is at most six bytes long.
  let end = start.length
  const lastBackslash = start.lastIndexOf(BACKSLASH)
  if (lastBackslash >= Math.max(end - 6, 0)) {
    end = lastBackslash - Number(oddBackslashesBefore(start, lastBackslash, false))
  }
  const kept = start.toString('utf8', 0, end).replace(/\ufffd$/, '')
  return Buffer.from(kept + JSON.stringify(CLIP_MARK).slice(1, -1))
}

/**
 * Reads JSON of any size in bounded memory, by cutting each long string short.
 * Null when even that leaves too much. A chunk's buffer may be reused for the next.
 */
export async function clipStrings(
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>,
  limits: { stringBytes: number; totalBytes: number },
): Promise<string | null> {
  const output = Buffer.allocUnsafe(limits.totalBytes)
  let length = 0
  let stringStart: number | null = null
  let clipped = false
  let oddBeforeChunk = false

  for await (const chunk of chunks) {
    for (let from = 0; from < chunk.length;) {
      let quote = chunk.indexOf(QUOTE, from)
      while (quote >= 0 && oddBackslashesBefore(chunk, quote, oddBeforeChunk)) {
        quote = chunk.indexOf(QUOTE, quote + 1)
      }
      const end = quote < 0 ? chunk.length : quote
      const room = stringStart === null ? Infinity : stringStart + limits.stringBytes - length
      clipped ||= end - from > room
      length += chunk.copy(output, length, from, Math.min(end, from + room))
      from = end + 1

      if (quote >= 0) {
        if (stringStart !== null && clipped) {
          const marked = markAsClipped(output.subarray(stringStart, length))
          length = stringStart + marked.copy(output, stringStart)
        }
        length += chunk.copy(output, length, quote, from)
        stringStart = stringStart === null ? length : null
        clipped = false
      }
      if (length === output.length) return null
    }
    oddBeforeChunk = oddBackslashesBefore(chunk, chunk.length, oddBeforeChunk)
  }
  return output.toString('utf8', 0, length)
}
